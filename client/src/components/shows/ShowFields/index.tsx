import { DAY_KIND_NAMES, nounOfDay } from '@crew/core/shows/names';
import { dayInput, dayKind, showStatus, type DayInput, type Show } from '@crew/core/shows/schemas';
import { formatTourDates } from '@crew/core/tours/groups';
import type { TourInput } from '@crew/core/tours/schemas';
import type { Venue } from '@crew/core/venues/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { ChoiceField } from '@/components/ChoiceField';
import { DateField } from '@/components/DateField';
import { PickField } from '@/components/PickField';
import { TextField } from '@/components/TextField';
import { TimeZoneField } from '@/components/TimeZoneField';
import { TourSheet } from '@/components/tours/TourSheet';
import { useToday } from '@/lib/helpers/now';
import { SHOW_STATUSES } from '@/lib/subjects/shows';
import { toursQuery } from '@/lib/subjects/tours';
import { VenueField } from './VenueField';

const STATUS_OPTIONS = showStatus.options.map((value) => ({ value, label: SHOW_STATUSES[value].label }));
const FIRST_STATUSES = STATUS_OPTIONS.filter(({ value }) => value !== 'cancelled');

const KINDS = dayKind.options.map((value) => ({ value, label: DAY_KIND_NAMES[value] }));
const OTHER_KINDS = KINDS.filter(({ value }) => value !== 'show');

const dayForm = dayInput.refine(({ kind, venueId }) => kind !== 'show' || venueId, {
  error: 'Choose a venue',
  path: ['venueId'],
  when: () => true,
});

export function useShowForm(values: Partial<DayInput>): UseFormReturn<DayInput> {
  const { kind = 'show', title = null, city = null, tourId = null, venueId = null } = values;
  const { date, timezone, status = 'confirmed' } = values;
  return useForm<DayInput>({
    resolver: zodResolver(dayForm),
    defaultValues: { kind, title, city, tourId, venueId, date, timezone, status },
  });
}

interface Props {
  form: UseFormReturn<DayInput>;
  /** The show that the form starts from. */
  show?: Show;
  /** That show itself is being changed, not a new one made. */
  editing?: boolean;
}

/** The fields of a day of any kind. A new show is asked for no more than it needs. */
export function ShowFields({ form: { control, setValue }, show, editing }: Props): ReactElement {
  const today = useToday();
  const tours = useQuery(toursQuery).data ?? [];
  const [kind = 'show', date, venueId] = useWatch({ control, name: ['kind', 'date', 'venueId'] });
  const isShow = kind === 'show';
  const [newTour, setNewTour] = useState<TourInput | null>(null);
  const tourOptions = tours.map((tour) => ({
    value: tour.id,
    label: tour.name,
    detail: formatTourDates(tour, today),
  }));

  function takePlaceOf({ timezone, city }: Venue): void {
    setValue('timezone', timezone, { shouldDirty: true });
    setValue('city', city, { shouldDirty: true });
  }

  return (
    <>
      {(editing ? Boolean(show?.tourId) : !isShow) && (
        <ChoiceField
          control={control}
          name="kind"
          label="Kind of day"
          options={editing ? KINDS : OTHER_KINDS}
        />
      )}
      {!isShow && !venueId && (
        <TextField
          control={control}
          name="city"
          label="City"
          hint={kind === 'travel' ? 'Where the day ends.' : undefined}
          autoCapitalize="words"
        />
      )}
      {(isShow || kind === 'work' || Boolean(venueId)) && (
        <VenueField
          control={control}
          name="venueId"
          label="Venue"
          optional={!isShow}
          initialName={show?.venueName ?? undefined}
          onChosen={takePlaceOf}
        />
      )}
      <DateField control={control} name="date" label="Date" />
      {isShow && (
        <PickField
          control={control}
          name="tourId"
          label="Tour"
          options={[{ value: null, label: 'No tour', detail: 'A one-off' }, ...tourOptions]}
          chosenLabel={show?.tourName ?? undefined}
          create={{
            label: 'New tour',
            onPress: (name) => setNewTour({ name, startDate: date, endDate: date }),
          }}
        />
      )}
      {(!isShow || Boolean(venueId)) && (
        <TimeZoneField
          control={control}
          name="timezone"
          label="Time zone"
          hint={
            kind === 'travel'
              ? 'Where the day starts. A journey can end in another zone.'
              : `Every time of this ${nounOfDay({ kind })} is entered and shown in this zone.`
          }
        />
      )}
      {(show !== undefined || !isShow) && (
        <TextField
          control={control}
          name="title"
          label="Title"
          hint={`Optional. It is shown in place of ${isShow ? 'the venue’s name' : `“${DAY_KIND_NAMES[kind]}”`}.`}
        />
      )}
      {(show !== undefined || isShow) && (
        <ChoiceField
          control={control}
          name="status"
          label="Status"
          options={editing ? STATUS_OPTIONS : FIRST_STATUSES}
        />
      )}
      {newTour && (
        <TourSheet
          tour={newTour}
          onSaved={({ id }) => setValue('tourId', id, { shouldDirty: true })}
          onClose={() => setNewTour(null)}
        />
      )}
    </>
  );
}
