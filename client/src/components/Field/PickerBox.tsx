import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { inputBox } from '@/components/Input';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/layout';
import { useColors } from '@/constants/theme';

interface Props {
  label: string;
  chosen: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  invalid?: boolean;
  disabled?: boolean;
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  chosen,
  placeholder,
  icon,
  onPress,
  invalid,
  disabled,
}: Props): ReactElement {
  const colors = useColors();
  const paint = {
    backgroundColor: disabled ? colors.inset : colors.surface,
    borderColor: invalid ? colors.danger : colors.inputBorder,
  };
  return (
    <Touchable
      aria-label={`${label}: ${chosen ?? placeholder}`}
      onPress={onPress}
      disabled={disabled}
      style={[inputBox, styles.box, paint]}
    >
      <Label color={chosen ? 'strong' : 'muted'} numberOfLines={2} style={styles.text}>
        {chosen ?? placeholder}
      </Label>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
