import { formatDayWithYear } from '@crew/core/time/dates';
import { zoneLabel } from '@crew/core/time/zones';
import type { HoursForm } from '@crew/core/timesheets/form';
import type { TimeEntryValues, WorkedShow } from '@crew/core/timesheets/schemas';
import { timeContexts } from '@crew/core/timesheets/times';
import { useMemo, type ReactElement } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { NumberField } from '@/components/NumberField';
import { PickField } from '@/components/PickField';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { useHourCycle } from '@/lib/device/preferences';

const TIMES = [
  { name: 'start', label: 'Start', hint: 'Such as 8a or 10:00' },
  { name: 'end', label: 'End', hint: 'A time before the start means the next day' },
] as const;

interface Props {
  form: UseFormReturn<HoursForm, unknown, TimeEntryValues>;
  shows: WorkedShow[];
  onSubmit: () => void;
}

export function HoursFields({ form, shows, onSubmit }: Props): ReactElement {
  const { control } = form;
  const cycle = useHourCycle();
  const [showId, start, end] = useWatch({ control, name: ['showId', 'start', 'end'] });
  const show = shows.find(({ id }) => id === showId);
  const options = useMemo(
    () =>
      shows.map(({ id, date, venueName, city }) => ({
        value: id,
        label: `${formatDayWithYear(date)} · ${venueName}`,
        detail: city ?? undefined,
      })),
    [shows],
  );

  // Saved times are instants on the old show's day. As text they are read again on the new one's.
  function readTimesAgain(): void {
    for (const { name } of TIMES) form.setValue(name, { text: form.getValues(name).text });
  }

  return (
    <>
      <PickField
        control={control}
        name="showId"
        label="Show"
        hint={show && `Times are in ${zoneLabel(show.timezone)}`}
        options={options}
        onPicked={(picked) => picked !== showId && readTimesAgain()}
      />
      {show &&
        TIMES.map(({ name, ...words }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: form.formState.isSubmitted ? ['start', 'end', 'breakMinutes'] : undefined }}
            render={({ field, fieldState }) => (
              <TimeField
                {...words}
                value={field.value}
                onChange={field.onChange}
                context={timeContexts(show, { start, end }, cycle)[name]}
                error={fieldState.error?.message}
                onSubmit={onSubmit}
              />
            )}
          />
        ))}
      <NumberField
        control={control}
        name="breakMinutes"
        label="Break in minutes"
        placeholder="0"
        onSubmitEditing={onSubmit}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
