import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { ButtonTouchable } from '@/components/Touchable/ButtonTouchable';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { buttonPaint, type ButtonVariant } from './paint';

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Tall enough for gloves. */
  large?: boolean;
  /** Shares its row's width with the other growing buttons. */
  grow?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'primary', icon, large, grow, loading, disabled, style } = props;
  const colors = useColors();
  const { ink, box } = buttonPaint(variant, colors, disabled);
  return (
    <ButtonTouchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-label={props.accessibilityLabel}
      aria-busy={loading}
      style={[styles.button, box, large && styles.large, grow && styles.grow, style]}
    >
      {loading && <ActivityIndicator size={18} color={colors[ink]} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={18} color={ink} />}
      <Label variant="button" color={ink} style={styles.label}>
        {label}
      </Label>
    </ButtonTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: target.normal,
    minWidth: target.normal,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  large: { minHeight: target.glove },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
