import { formatDayWithYear } from '@crew/core/time/dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useState, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { PickerBox } from '@/components/Field/PickerBox';
import { useSteadyCallback } from '@/lib/helpers/steady-callback';
import { fromPickerDate, toPickerDate } from './device-date';
import type { DateInputProps } from './types';

export function DateInput({ label, value, onChange, invalid, disabled }: DateInputProps): ReactElement {
  const { dark } = useTheme();
  const [open, setOpen] = useState(false);
  const [today] = useState(() => new Date());
  const chosen = toPickerDate(value);

  // Android reopens its dialog, back at `value`, whenever a handler changes, so these never do.
  const close = useCallback(() => setOpen(false), []);
  const pick = useSteadyCallback((_event: unknown, date: Date) => {
    setOpen(false);
    onChange(fromPickerDate(date));
  });

  return (
    <>
      <PickerBox
        label={label}
        chosen={chosen ? formatDayWithYear(value) : undefined}
        placeholder="Choose a date"
        icon="calendar"
        invalid={invalid}
        disabled={disabled}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          // iOS draws its calendar in place; Android knows no such style and opens its dialog.
          display="inline"
          themeVariant={dark ? 'dark' : 'light'}
          value={chosen ?? today}
          onValueChange={pick}
          onDismiss={close}
        />
      )}
    </>
  );
}
