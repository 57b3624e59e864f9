import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

interface Props extends ToggleProps {
  role: 'checkbox' | 'switch';
  /** Draws the value: before the label for a checkbox, after it for a switch. */
  mark: ReactNode;
}

/** The whole row is the control, since a box or a switch alone is too small for gloves. */
export function ToggleRow({ role, mark, label, hint, value, onChange, disabled }: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      onPress={() => onChange(!value)}
      disabled={disabled}
      style={[styles.row, styles[role], disabled && styles.off]}
    >
      {mark}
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
    alignItems: 'center',
    gap: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
  checkbox: { flexDirection: 'row', paddingHorizontal: space.xs },
  // In line with the fields around it, with room inside the shade of a press.
  switch: { flexDirection: 'row-reverse', marginHorizontal: -space.sm, paddingHorizontal: space.sm },
  text: { flex: 1 },
  off: { opacity: 0.55 },
});
