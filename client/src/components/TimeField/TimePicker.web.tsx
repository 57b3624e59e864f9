import type { ReactElement } from 'react';
import 'react-datepicker/dist/react-datepicker.css';
import { pickerCode } from '@/components/Field/picker-code';
import { usePickerPalette } from '@/components/Field/picker-palette';
import { WithCode } from '@/components/WithCode';
import { fromPickerTime, toPickerTime, type TimePickerProps } from './picker';
import './times.css';

/** Opens in place, so that no sheet can clip it. */
export function TimePicker({ clock, cycle, onPick, onClose }: TimePickerProps): ReactElement {
  const palette = usePickerPalette();

  function pick(date: Date | null): void {
    onClose();
    if (date) onPick(fromPickerTime(date));
  }

  return (
    <div className="times" style={palette}>
      <WithCode code={pickerCode}>
        {({ DatePicker }) => (
          <DatePicker
            inline
            showTimeSelect
            showTimeSelectOnly
            showTimeCaption={false}
            timeIntervals={15}
            timeFormat={cycle === 24 ? 'HH:mm' : 'h:mm aa'}
            selected={toPickerTime(clock)}
            onChange={pick}
          />
        )}
      </WithCode>
    </div>
  );
}
