import type { ViewStyle } from 'react-native';
import type { ColorName, Colors } from '@/constants/colors';

/** `plain` has no box, so it belongs on a card or sheet and never on the gradient. */
export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export function buttonPaint(
  variant: ButtonVariant,
  colors: Colors,
  disabled = false,
): { ink: ColorName; box: ViewStyle } {
  const outlined = { backgroundColor: colors.card, borderColor: colors.controlLine };
  // Opaque, since a faded button turns muddy over the gradient.
  if (disabled && variant !== 'plain')
    return { ink: 'muted', box: { backgroundColor: colors.line, borderColor: colors.line } };
  switch (variant) {
    case 'primary':
      return { ink: 'onAction', box: { backgroundColor: colors.action, borderColor: colors.action } };
    case 'secondary':
      return { ink: 'actionText', box: outlined };
    case 'danger':
      return { ink: 'danger', box: outlined };
    case 'plain':
      return { ink: 'actionText', box: { borderColor: 'transparent', opacity: disabled ? 0.45 : 1 } };
  }
}
