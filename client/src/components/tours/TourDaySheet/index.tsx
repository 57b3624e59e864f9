import { deviceZone } from '@crew/core/time/zones';
import { likelyZone } from '@crew/core/tours/likely-zone';
import { tourDayKind } from '@crew/core/tours/schemas';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { ShowFields, useShowForm } from '@/components/shows/ShowFields';
import { useSubmit } from '@/lib/helpers/forms';
import { tourShowsQuery } from '@/lib/subjects/shows';
import { addTourDay } from '@/lib/subjects/tours';

interface Props {
  tourId: string;
  date: string;
  onClose: () => void;
}

/** Adds a travel day, a day off or a work day. A saved one is edited as a show is. */
export function TourDaySheet({ tourId, date: firstDate, onClose }: Props): ReactElement {
  const form = useShowForm({ tourId, date: firstDate, kind: 'travel' });
  const [kind = 'travel', date, city = null, venueId] = useWatch({
    control: form.control,
    name: ['kind', 'date', 'city', 'venueId'],
  });
  const days = useQuery(tourShowsQuery(tourId)).data?.filter(({ status }) => status !== 'cancelled');
  const guess = likelyZone({ kind, date, city }, days ?? []) ?? deviceZone();

  // The zone follows the date and the city until a person, or a venue, gives another.
  const lastGuess = useRef<string>(undefined);
  useEffect(() => {
    if (venueId || form.getValues('timezone') !== lastGuess.current) return;
    form.resetField('timezone', { defaultValue: guess });
    lastGuess.current = guess;
  }, [form, guess, venueId]);

  const submit = useSubmit(form, async (input, repeatable) => {
    await addTourDay(tourId, repeatable({ ...input, kind: tourDayKind.parse(input.kind) }));
    onClose();
  });

  return (
    <FormSheet title="New day" control={form.control} onSubmit={submit} onClose={onClose}>
      <ShowFields form={form} />
    </FormSheet>
  );
}
