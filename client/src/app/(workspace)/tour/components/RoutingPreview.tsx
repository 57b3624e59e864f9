import { counted } from '@crew/core/counted';
import { checkRouting, MISSING_MESSAGES } from '@crew/core/routings/check';
import { isZoneGuess } from '@crew/core/routings/guesses';
import { ROUTING_FIELDS } from '@crew/core/routings/fields';
import type { DateOrder, ReadDay, RoutingDay, RoutingPreview as Preview } from '@crew/core/routings/schemas';
import { nameOfDay } from '@crew/core/shows/names';
import type { ShowStatus } from '@crew/core/shows/schemas';
import { formatDayWithYear } from '@crew/core/time/dates';
import { zoneLabel } from '@crew/core/time/zones';
import type { Tour } from '@crew/core/tours/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import type { ListReading } from '@/components/ListImport';
import type { EntryView } from '@/components/ListImport/EntryCard';
import { ListReview } from '@/components/ListImport/ListReview';
import { useCorrections } from '@/components/ListImport/use-corrections';
import { Row } from '@/components/Row';
import { describeZoneChoice } from '@/components/TimeZoneField';
import { useChangeIds } from '@/lib/helpers/forms';
import { importRouting } from '@/lib/subjects/lists';
import { SHOW_STATUSES, tourShowsQuery } from '@/lib/subjects/shows';
import { allVenuesQuery } from '@/lib/subjects/venues';
import { RoutingDaySheet } from './RoutingDaySheet';

const STATUSES = (['confirmed', 'draft'] as const).map((value) => ({
  value,
  label: SHOW_STATUSES[value].label,
}));
const ORDERS: Record<DateOrder, { message: string; label: string; other: DateOrder }> = {
  'month-first': {
    message: 'Dates were read month first: 3/4 is March 4',
    label: 'Day first',
    other: 'day-first',
  },
  'day-first': {
    message: 'Dates were read day first: 3/4 is 3 April',
    label: 'Month first',
    other: 'month-first',
  },
};

const hasNewVenue = ({ kind, venueId, venueName }: RoutingDay): boolean =>
  kind === 'show' && !venueId && venueName !== null;

function viewOf(day: RoutingDay, correct: (change: Partial<ReadDay>) => void): EntryView {
  const { similarVenue: similar, missing, timezone } = day;
  const runnerUp = day.guesses.some(isZoneGuess) && hasNewVenue(day) ? day.zoneChoices.slice(1, 2) : [];
  const zones =
    missing === 'zone' ? day.zoneChoices : runnerUp.filter((choice) => choice.timezone !== timezone);
  return {
    title: `${formatDayWithYear(day.date)} · ${nameOfDay(day)}`,
    details: [day.city, timezone && zoneLabel(timezone), day.note && `Note: ${day.note}`],
    badge: day.repeated
      ? { label: 'Already there' }
      : hasNewVenue(day) && { label: 'New venue', status: 'blue' },
    question: missing && MISSING_MESSAGES[missing],
    warnings: day.warnings,
    guesses: day.guesses,
    answers: (similar || zones.length > 0) && (
      <Row wrap>
        {similar && (
          <Chip
            label={`Use ${similar.name}`}
            onPress={() => correct({ venueName: similar.name, city: similar.city })}
          />
        )}
        {zones.map((choice) => (
          <Chip
            key={choice.timezone}
            label={describeZoneChoice(choice)}
            onPress={() =>
              correct({
                timezone: choice.timezone,
                guesses: day.guesses.filter((guess) => !isZoneGuess(guess)),
              })
            }
          />
        ))}
      </Row>
    ),
  };
}

export function RoutingPreview({
  tour,
  reading,
}: {
  tour: Tour;
  reading: ListReading<Preview>;
}): ReactElement {
  const { preview } = reading;
  const [status, setStatus] = useState<ShowStatus>('confirmed');
  const venues = useQuery(allVenuesQuery).data;
  const booked = useQuery(tourShowsQuery(tour.id)).data;
  const corrections = useCorrections<ReadDay>(preview.days);
  const { entries, isChanged } = corrections;
  const days = useMemo(
    () =>
      isChanged ? checkRouting(entries, { tour, venues: venues ?? [], booked: booked ?? [] }) : preview.days,
    [isChanged, entries, tour, venues, booked, preview],
  );
  const adding = days.filter(({ repeated }) => !repeated);
  const newVenues = new Set(adding.filter(hasNewVenue).map(({ venueName, city }) => `${venueName}/${city}`));

  const withClientId = useChangeIds();
  const save = useMutation({
    mutationFn: () => importRouting(tour.id, withClientId({ days: adding, status })),
    onSuccess: reading.onClose,
  });
  const order = preview.dateOrder && ORDERS[preview.dateOrder];

  return (
    <ListReview
      reading={reading}
      corrections={corrections}
      views={days.map((day, index) => viewOf(day, (change) => corrections.set(index, { ...day, ...change })))}
      fields={ROUTING_FIELDS}
      summary={`${counted(adding.length, 'new date')} · ${counted(newVenues.size, 'new venue')}`}
      options={(readAgain) => (
        <>
          {order && (
            <Banner
              message={order.message}
              action={{ label: order.label, onPress: () => readAgain({ dateOrder: order.other }) }}
            />
          )}
          <Field label="Status of the new shows">
            <ChipRow label="Status of the new shows" options={STATUSES} value={status} onChange={setStatus} />
          </Field>
        </>
      )}
      save={save}
      saveLabel={adding.length > 0 ? `Add ${counted(adding.length, 'date')}` : null}
      renderEditor={(editing) => <RoutingDaySheet {...editing} />}
    />
  );
}
