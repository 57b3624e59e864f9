import { calendarDate } from '@crew/core/fields';
import { formatDayWithYear } from '@crew/core/time/dates';
import { useState, type CSSProperties, type ReactElement } from 'react';
import DatePicker from 'react-datepicker';
import 'react-datepicker/dist/react-datepicker.css';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { useColors } from '@/constants/theme';
import './calendar.css';
import { fromPickerDate, toPickerDate } from './device-date';
import type { DateInputProps } from './types';

/** Typed, or picked from a calendar that opens in place so that no sheet can clip it. */
export function DateInput({ label, value, onChange, invalid, disabled }: DateInputProps): ReactElement {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const palette: CSSProperties & Record<`--${string}`, string> = {
    '--surface': colors.inset,
    '--text': colors.strong,
    '--muted': colors.muted,
    '--hover': colors.pressed,
    '--action': colors.action,
    '--on-action': colors.onAction,
  };

  function pick(date: Date | null): void {
    setOpen(false);
    if (date) onChange(fromPickerDate(date));
  }

  return (
    <>
      <Row>
        <Input
          aria-label={label}
          placeholder="YYYY-MM-DD"
          value={value}
          onChangeText={onChange}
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
          <DatePicker inline selected={toPickerDate(value)} onChange={pick} />
        </div>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
