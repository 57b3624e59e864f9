import { counted } from '@crew/core/counted';
import type { ShowStatus } from '@crew/core/shows/schemas';
import { readRouting } from '@crew/core/tours/routing';
import { SHOW_BATCH_LIMIT, type Tour } from '@crew/core/tours/schemas';
import type { Venue } from '@crew/core/venues/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { PasteField } from '@/components/PasteField';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { NewVenueSheet } from '@/components/venues/NewVenueSheet';
import { SHOW_STATUSES } from '@/lib/subjects/shows';
import { useChangeIds } from '@/lib/helpers/forms';
import { addTourDates } from '@/lib/subjects/tours';
import { allVenuesQuery } from '@/lib/subjects/venues';
import { RoutingPreview } from './RoutingPreview';

const EXAMPLE = 'Mar 12 Harbour Hall\nMar 13 The Foundry, Detroit\nMar 14 Travel to Toronto\nMar 15 Day off';
const STATUSES = (['confirmed', 'draft'] as const).map((value) => ({
  value,
  label: SHOW_STATUSES[value].label,
}));

export function AddDatesSheet({ tour, onClose }: { tour: Tour; onClose: () => void }): ReactElement {
  const [text, setText] = useState('');
  const [status, setStatus] = useState<ShowStatus>('confirmed');
  const [newVenue, setNewVenue] = useState<Pick<Venue, 'name' | 'city'> | null>(null);
  const venues = useQuery(allVenuesQuery);
  const lines = useMemo(
    () => readRouting(text, venues.data ?? [], tour.startDate),
    [text, venues.data, tour.startDate],
  );

  const shows = lines.flatMap((line) =>
    line.kind === 'show' ? { date: line.date, venueId: line.venue.id, status } : [],
  );
  const days = lines.flatMap((line) => (line.kind === 'day' ? line.day : []));
  const tooMany = lines.length > SHOW_BATCH_LIMIT;
  const unread = lines.filter(({ kind }) => kind !== 'show' && kind !== 'day');
  const withClientId = useChangeIds();
  const add = useMutation({
    mutationFn: () => addTourDates(tour.id, withClientId({ shows, days })),
    onSuccess: onClose,
  });

  return (
    <Sheet
      title="Add dates"
      onClose={onClose}
      dirty={text.trim() !== ''}
      footer={(dismiss) => (
        <>
          <Button label="Cancel" variant="secondary" onPress={dismiss} />
          <Button
            label={lines.length > 0 ? `Add ${counted(lines.length, 'date')}` : 'Add'}
            loading={add.isPending}
            disabled={lines.length === 0 || unread.length > 0 || tooMany}
            onPress={add.mutate}
          />
        </>
      )}
    >
      {add.error && <Banner tone="danger" message={add.error.message} />}
      <PasteField
        label="Dates"
        hint="Type or paste a line for each day: the date, then a venue, Travel, Day off or Work day."
        error={tooMany ? `Add at most ${SHOW_BATCH_LIMIT} dates at a time` : undefined}
        example={EXAMPLE}
        value={text}
        onChange={setText}
      />
      <Field label="Status of the new shows">
        <ChipRow label="Status of the new shows" options={STATUSES} value={status} onChange={setStatus} />
      </Field>
      {!tooMany && (
        <QueryState query={venues}>
          {() =>
            [...new Set([...unread, ...lines])].map((line) => (
              <RoutingPreview key={line.line} line={line} onAddVenue={setNewVenue} />
            ))
          }
        </QueryState>
      )}
      {newVenue !== null && (
        <NewVenueSheet
          name={newVenue.name}
          city={newVenue.city}
          onCreated={() => void venues.refetch()}
          onClose={() => setNewVenue(null)}
        />
      )}
    </Sheet>
  );
}
