import { showInput, showStatus, type DayInput, type Show, type ShowInput } from '@crew/core/shows/schemas';
import { formatTourDates } from '@crew/core/tours/groups';
import type { TourInput } from '@crew/core/tours/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { ChoiceField } from '@/components/ChoiceField';
import { DateField } from '@/components/DateField';
import { PickField } from '@/components/PickField';
import { TimeZoneField } from '@/components/TimeZoneField';
import { TourSheet } from '@/components/tours/TourSheet';
import { useToday } from '@/lib/helpers/now';
import { SHOW_STATUSES } from '@/lib/subjects/shows';
import { toursQuery } from '@/lib/subjects/tours';
import { VenueField } from './VenueField';

const STATUS_OPTIONS = showStatus.options.map((value) => ({ value, label: SHOW_STATUSES[value].label }));
const FIRST_STATUSES = STATUS_OPTIONS.filter(({ value }) => value !== 'cancelled');

export function useShowForm(values: Partial<DayInput>): UseFormReturn<ShowInput> {
  const { tourId = null, venueId, date, timezone, status = 'confirmed' } = values;
  return useForm<ShowInput>({
    resolver: zodResolver(showInput, {
      error: ({ path }) => (path?.[0] === 'venueId' ? 'Choose a venue' : undefined),
    }),
    defaultValues: { tourId, venueId: venueId ?? undefined, date, timezone, status },
  });
}

interface Props {
  form: UseFormReturn<ShowInput>;
  /** The show that the form starts from. */
  show?: Show;
  /** That show itself is being changed, not a new one made. */
  editing?: boolean;
}

export function ShowFields({ form: { control, setValue }, show, editing }: Props): ReactElement {
  const today = useToday();
  const tours = useQuery(toursQuery).data ?? [];
  const [date, venueId] = useWatch({ control, name: ['date', 'venueId'] });
  const [newTour, setNewTour] = useState<TourInput | null>(null);
  const tourOptions = tours.map((tour) => ({
    value: tour.id,
    label: tour.name,
    detail: formatTourDates(tour, today),
  }));

  return (
    <>
      <VenueField
        control={control}
        name="venueId"
        label="Venue"
        initialName={show?.venueName ?? undefined}
        onChosen={({ timezone }) => setValue('timezone', timezone, { shouldDirty: true })}
      />
      <DateField control={control} name="date" label="Date" />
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
      {Boolean(venueId) && (
        <TimeZoneField
          control={control}
          name="timezone"
          label="Time zone"
          hint="Every time of this show is entered and shown in this zone."
        />
      )}
      <ChoiceField
        control={control}
        name="status"
        label="Status"
        options={editing ? STATUS_OPTIONS : FIRST_STATUSES}
      />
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
