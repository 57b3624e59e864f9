import { clockTimeOf } from '@crew/core/time/clock';
import { DAY_MINUTES } from '@crew/core/time/dates';
import { formatClock } from '@crew/core/time/format';
import {
  describeInstant,
  onOtherDay,
  readField,
  type FieldContext,
  type TypedTime,
} from '@crew/core/typed-time/field';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { useTypedText } from '@/lib/helpers/leave-guard/interrupted';
import { DaySwitch } from './DaySwitch';
import { TimeChoices } from './TimeChoices';
import { TimePicker } from './TimePicker';

const NOON = 12 * 60;

interface Props {
  label: string;
  value: TypedTime;
  onChange: (value: TypedTime) => void;
  context: FieldContext;
  /** Shown while the field is empty. */
  hint?: string;
  error?: string;
  disabled?: boolean;
  autoFocus?: boolean;
  onBlur?: () => void;
  onSubmit?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A time of a show, typed any way or picked. It says how it read the text before anything is saved. */
export function TimeField(props: Props): ReactElement {
  const { label, value, onChange, context, hint, disabled, onBlur, onSubmit, style } = props;
  const { cycle = 12, day } = context;
  const [typing, setTyping] = useState(false);
  const [picking, setPicking] = useState(false);
  useTypedText(label, value.text);
  const reading = readField(value, context);
  const clock = 'clock' in reading ? reading.clock : null;

  const nearby = context.endOf ? clockTimeOf(context.endOf, day) : (context.near ?? context.after);
  // Half-typed text is not yet a mistake.
  const error = props.error ?? (reading.kind === 'unreadable' && !typing ? reading.message : undefined);
  const said = reading.kind === 'set' ? describeInstant(reading.instant, day, cycle) : reading.message;

  function leave(): void {
    setTyping(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      <Field label={label} error={error} hint={reading.kind === 'empty' ? (hint ?? said) : said}>
        <Row>
          <Input
            aria-label={label}
            value={value.text}
            onChangeText={(text) => onChange({ text })}
            onFocus={() => setTyping(true)}
            onBlur={leave}
            onSubmitEditing={onSubmit}
            invalid={Boolean(error)}
            readOnly={disabled}
            autoFocus={props.autoFocus}
            selectTextOnFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            style={styles.input}
          />
          {!context.endOf && (
            <DaySwitch
              on={clock !== null && clock >= DAY_MINUTES}
              disabled={disabled || clock === null}
              onPress={() => onChange(onOtherDay(value, context))}
            />
          )}
          <IconButton
            icon="clock"
            label={picking ? 'Hide the time picker' : 'Pick a time'}
            variant="secondary"
            disabled={disabled}
            onPress={() => setPicking(!picking)}
          />
        </Row>
      </Field>
      {reading.kind === 'open' && (
        <TimeChoices choices={reading.choices} onChoose={(choice) => onChange(choice.value)} />
      )}
      {picking && (
        <TimePicker
          clock={clock ?? nearby ?? NOON}
          cycle={cycle}
          onPick={(minutes) => onChange({ text: formatClock(minutes, cycle) })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: { flex: 1 },
});
