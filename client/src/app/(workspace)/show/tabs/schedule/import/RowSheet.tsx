import { endDayOf, startDayOf } from '@crew/core/schedule/journeys';
import { dayRow, type DayRow } from '@crew/core/schedule-files/schemas';
import { earliestInstant, type ClockTime, type ShowDay } from '@crew/core/time/clock';
import { formatMarkedClock } from '@crew/core/time/format';
import { NO_TIME, readField, type FieldReading, type TypedTime } from '@crew/core/typed-time/field';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { useHourCycle } from '@/lib/device/preferences';
import { useSubmit } from '@/lib/helpers/forms';

const wordingSchema = dayRow.pick({ label: true, stage: true, note: true });

// A time in a clock change is kept as typed, and settled with the others when the rows are applied.
const clockOf = (reading: FieldReading): ClockTime | null => ('clock' in reading ? reading.clock : null);

interface Props {
  /** Left out to add a row. */
  row?: DayRow;
  /** What a new row starts with, when it is a line that lacks only a time. */
  wording?: Partial<DayRow>;
  day: ShowDay;
  onSave: (row: DayRow) => void;
  onClose: () => void;
}

export function RowSheet({ row, wording, day, onSave, onClose }: Props): ReactElement {
  const cycle = useHourCycle();
  const typed = (clock?: ClockTime | null): TypedTime =>
    typeof clock === 'number' ? { text: formatMarkedClock(clock, cycle) } : NO_TIME;
  const form = useForm({
    resolver: zodResolver(wordingSchema),
    defaultValues: { label: '', ...wording, ...row },
  });
  const [typedStart, setTypedStart] = useState<TypedTime | null>(null);
  const [typedEnd, setTypedEnd] = useState<TypedTime | null>(null);

  const startDay = startDayOf(row ?? {}, day);
  const startContext = { day: startDay, cycle, near: row?.start };
  const startValue = typedStart ?? typed(row?.start);
  const start = clockOf(readField(startValue, startContext));
  // Until an end is typed, moving the start keeps the length.
  const keptEnd = row && typeof row.end === 'number' ? row.end + (start ?? row.start) - row.start : null;
  const endValue = typedEnd ?? typed(keptEnd);
  const endContext = {
    day: endDayOf(row ?? {}, day),
    cycle,
    endOf: earliestInstant(start ?? row?.start ?? 0, startDay),
  };
  const endReading = readField(endValue, endContext);

  const submit = useSubmit(form, (words) => {
    if (start === null) throw new Error('Give this row a start time');
    if (endReading.kind === 'unreadable') throw new Error(endReading.message);
    onSave({ ...row, ...words, start, end: clockOf(endReading) });
    onClose();
  });

  return (
    <FormSheet
      title={row ? 'Edit row' : wording ? 'Give it a time' : 'Add a row'}
      control={form.control}
      dirty={form.formState.isDirty || typedStart !== null || typedEnd !== null}
      submitLabel="Done"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="label"
        label="Label"
        autoFocus={!row && !wording}
        onSubmitEditing={submit}
      />
      <TimeField
        label="Start"
        autoFocus={Boolean(wording)}
        value={startValue}
        context={startContext}
        onChange={setTypedStart}
        onSubmit={submit}
      />
      <TimeField
        label="End"
        hint="Optional"
        value={endValue}
        context={endContext}
        onChange={setTypedEnd}
        onSubmit={submit}
      />
      <TextField control={form.control} name="stage" label="Stage or place" onSubmitEditing={submit} />
      <TextField control={form.control} name="note" label="Note" multiline />
    </FormSheet>
  );
}
