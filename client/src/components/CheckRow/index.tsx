import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function CheckRow({ label, hint, value, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      disabled={disabled}
      style={[styles.row, disabled && styles.off]}
    >
      <Icon name={value ? 'check-square' : 'square'} size={24} color={value ? 'actionText' : 'muted'} />
      <View style={styles.text}>
        <Label color="strong">{label}</Label>
        {hint && <Label variant="meta">{hint}</Label>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: target.normal,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    padding: space.xs,
    borderRadius: radius.input,
  },
  text: { flex: 1 },
  off: { opacity: 0.55 },
});
