import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import type { FieldProps } from '@/components/Field';
import { ToggleRow, type ToggleProps } from '@/components/ToggleRow';
import { useColors } from '@/constants/theme';

// The row is the control, so the switch in it takes no touch, focus or screen reader of its own.
const ONLY_DRAWN = { 'aria-hidden': true, ...Platform.select({ web: { inert: true } }) };

export function SwitchRow(props: ToggleProps): ReactElement {
  const { action, onAction, inputBorder } = useColors();
  const mark = (
    <View {...ONLY_DRAWN} style={styles.untouchable}>
      <Switch
        value={props.value}
        focusable={false}
        color={onAction}
        thumbColor={onAction}
        trackColor={{ true: action, false: inputBorder }}
        ios_backgroundColor={inputBorder}
        style={styles.switch}
      />
    </View>
  );
  return <ToggleRow role="switch" mark={mark} {...props} />;
}

export function SwitchField<Values extends FieldValues, Parsed>(
  props: Omit<FieldProps<Values, Parsed>, 'style'>,
): ReactElement {
  const { control, name, ...row } = props;
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={Boolean(field.value)} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  switch: Platform.select({ web: { height: 24 }, default: {} }),
});
