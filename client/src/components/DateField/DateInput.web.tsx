import { calendarDate } from '@crew/core/fields';
import { formatDayWithYear } from '@crew/core/time/dates';
import { useState, type ReactElement } from 'react';
import 'react-datepicker/dist/react-datepicker.css';
import { StyleSheet } from 'react-native';
import { pickerCode } from '@/components/Field/picker-code';
import { usePickerPalette } from '@/components/Field/picker-palette';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import './calendar.css';
import { WithCode } from '@/components/WithCode';
import { useToday } from '@/lib/helpers/now';
import { fromPickerDate, toPickerDate } from './device-date';
import { readTypedDate } from './typed-date';
import type { DateInputProps } from './types';

/** Typed, or picked from a calendar that opens in place so that no sheet can clip it. */
export function DateInput({ label, value, onChange, invalid, disabled }: DateInputProps): ReactElement {
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const today = useToday();
  const palette = usePickerPalette();

  function type(text: string): void {
    setTyped(text);
    onChange(readTypedDate(text, today));
  }

  function pick(date: Date | null): void {
    setOpen(false);
    if (date) onChange(fromPickerDate(date));
  }

  return (
    <>
      <Row>
        <Input
          aria-label={label}
          placeholder="Mar 12, or YYYY-MM-DD"
          value={readTypedDate(typed, today) === value ? typed : value}
          onChangeText={type}
          selectTextOnFocus
          invalid={invalid}
          readOnly={disabled}
          style={styles.input}
        />
        <IconButton
          icon="calendar"
          label={open ? 'Hide calendar' : 'Show calendar'}
          variant="secondary"
          disabled={disabled}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {calendarDate.safeParse(value).success && <Label variant="meta">{formatDayWithYear(value)}</Label>}
      {open && (
        <div className="calendar" style={palette}>
          {/* This locale names a day “28”, as it is shown, for someone who taps by voice. */}
          <WithCode code={pickerCode}>
            {({ DatePicker, enGB }) => (
              <DatePicker
                inline
                locale={enGB}
                calendarStartDay={0}
                selected={toPickerDate(value)}
                onChange={pick}
              />
            )}
          </WithCode>
        </div>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
