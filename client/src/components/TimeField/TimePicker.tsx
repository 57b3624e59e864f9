import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { fromPickerTime, toPickerTime, type TimePickerProps } from './picker';

/** Android's clock dialog, which answers once. */
export function TimePicker({ clock, cycle, onPick, onClose }: TimePickerProps): ReactElement {
  function pick(date: Date): void {
    onClose();
    onPick(fromPickerTime(date));
  }

  return (
    <DateTimePicker
      mode="time"
      is24Hour={cycle === 24}
      value={toPickerTime(clock)}
      onValueChange={(_event, date) => pick(date)}
      onDismiss={onClose}
    />
  );
}
