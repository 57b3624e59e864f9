import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName, Colors } from '@/constants/colors';
import { filled, outlined } from '@/constants/paints';

/** `plain` has no box, so it belongs on a card or sheet and never on the gradient. */
export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export function buttonPaint(
  variant: ButtonVariant,
  colors: Colors,
  disabled = false,
): { ink: ColorName; box: StyleProp<ViewStyle> } {
  const card = [filled(colors.card), outlined(colors.controlLine)];
  // Opaque, since a faded button turns muddy over the gradient.
  if (disabled && variant !== 'plain')
    return { ink: 'muted', box: [filled(colors.line), outlined(colors.line)] };
  switch (variant) {
    case 'primary':
      return { ink: 'onAction', box: [filled(colors.action), outlined(colors.action)] };
    case 'secondary':
      return { ink: 'actionText', box: card };
    case 'danger':
      return { ink: 'danger', box: card };
    case 'plain':
      return { ink: 'actionText', box: [outlined('transparent'), disabled && { opacity: 0.45 }] };
  }
}
