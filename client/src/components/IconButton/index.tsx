import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { buttonPaint, type ButtonVariant } from '@/components/Button/paint';
import { Icon, type IconName } from '@/components/Icon';
import { ButtonTouchable } from '@/components/Touchable/ButtonTouchable';
import { radius, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
  style,
}: Props): ReactElement {
  const { ink, box } = buttonPaint(variant, useColors(), disabled);
  return (
    <ButtonTouchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, box, style]}
    >
      <Icon name={icon} size={22} color={variant === 'plain' ? 'strong' : ink} />
    </ButtonTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: target.normal,
    height: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
