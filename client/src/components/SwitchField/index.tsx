import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { FieldProps } from '@/components/Field';
import { ToggleRow, type ToggleProps } from '@/components/ToggleRow';
import { radius } from '@/constants/layout';
import { useColors } from '@/constants/theme';

export function SwitchRow(props: ToggleProps): ReactElement {
  const { value } = props;
  const colors = useColors();
  const track = (
    <View
      style={[
        styles.track,
        value && styles.on,
        { backgroundColor: value ? colors.action : colors.inputBorder },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onAction }]} />
    </View>
  );
  return <ToggleRow role="switch" mark={track} {...props} />;
}

export function SwitchField<Values extends FieldValues, Parsed>(
  props: Omit<FieldProps<Values, Parsed>, 'style'>,
): ReactElement {
  const { control, name, ...row } = props;
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={Boolean(field.value)} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
