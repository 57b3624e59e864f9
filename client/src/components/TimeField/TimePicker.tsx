import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { fromPickerTime, toPickerTime, type TimePickerProps } from './picker';

/** Android's clock dialog. The library's component would reopen it, losing the dial, at each render of the form. */
export function TimePicker({ clock, cycle, onPick, onClose }: TimePickerProps): null {
  const pick = useEffectEvent((date: Date) => {
    onClose();
    onPick(fromPickerTime(date));
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: cycle === 24,
      value: toPickerTime(clock),
      onValueChange: (_event, date) => pick(date),
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}
