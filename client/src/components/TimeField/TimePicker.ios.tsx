import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { fromPickerTime, toPickerTime, type TimePickerProps } from './picker';

/** The wheels report every turn, so they stay until the field's button hides them. */
export function TimePicker({ clock, cycle, onPick }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      // iOS takes its hour cycle from a locale.
      locale={cycle === 24 ? 'en-GB' : 'en-US'}
      themeVariant={useTheme().dark ? 'dark' : 'light'}
      value={toPickerTime(clock)}
      onValueChange={(_event, date) => onPick(fromPickerTime(date))}
    />
  );
}
