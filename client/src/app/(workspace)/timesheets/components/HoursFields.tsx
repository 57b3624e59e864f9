import { formatDayWithYear } from '@crew/core/time/dates';
import { zoneLabel } from '@crew/core/time/zones';
import { suggestedTimes, type HoursForm } from '@crew/core/timesheets/form';
import type { TimeEntryValues, WorkedShow } from '@crew/core/timesheets/schemas';
import type { CrewDay } from '@crew/core/timesheets/sheet-schemas';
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
  /** For new hours: where their suggested times come from. */
  days?: CrewDay[];
  onSubmit: () => void;
}

export function HoursFields({ form, shows, days, onSubmit }: Props): ReactElement {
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

  // A time that is still as suggested follows the show. Any other is read again, as text, on the new show's day.
  function followShow(picked: string | null): void {
    const [before, after] = [show, shows.find(({ id }) => id === picked)].map(
      (each) => days && suggestedTimes(each, days, cycle),
    );
    for (const { name } of TIMES) {
      const { text } = form.getValues(name);
      form.setValue(name, after && before?.[name].text === text ? after[name] : { text });
    }
  }

  return (
    <>
      <PickField
        control={control}
        name="showId"
        label="Show"
        hint={show && `Times are in ${zoneLabel(show.timezone)}`}
        options={options}
        onPicked={(picked) => picked !== showId && followShow(picked)}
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
