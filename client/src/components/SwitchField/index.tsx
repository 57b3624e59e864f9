import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ToggleProps } from '@/components/CheckRow';
import type { FieldProps } from '@/components/Field';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';

/** The whole row is the switch, since a platform switch alone is too small for gloves. */
export function SwitchRow({ label, hint, value, onChange, disabled }: ToggleProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      disabled={disabled}
      style={[styles.row, disabled && styles.off]}
    >
      <View style={styles.text}>
        <Label color="strong">{label}</Label>
        {hint && <Label variant="meta">{hint}</Label>}
      </View>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.action : colors.inputBorder },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onAction }]} />
      </View>
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues, Parsed>(
  props: Omit<FieldProps<Values, Parsed>, 'style'>,
): ReactElement {
  const { control, name, ...row } = props;
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={Boolean(field.value)} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: target.normal,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
  text: { flex: 1 },
  off: { opacity: 0.55 },
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
