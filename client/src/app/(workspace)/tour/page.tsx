import { counted } from '@crew/core/counted';
import { TOUR_WARNINGS_A_SHOW } from '@crew/core/crew/warnings';
import { addDays } from '@crew/core/time/dates';
import { formatTourDates } from '@crew/core/tours/groups';
import type { TourWarning } from '@crew/core/tours/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Gone } from '@/components/QueryState/Gone';
import { Screen } from '@/components/Screen';
import { ShowCard } from '@/components/shows/ShowCard';
import { useToday } from '@/lib/helpers/now';
import { PartySheet } from '@/components/tours/PartySheet';
import { useIsManager } from '@/lib/session';
import { tourShowsQuery } from '@/lib/subjects/shows';
import { toursQuery, tourWarningsQuery } from '@/lib/subjects/tours';
import { AddDatesSheet } from './components/AddDatesSheet';
import { TourMenu } from './components/TourMenu';
import { TourTemplateSheet } from './components/TourTemplateSheet';

function warningFor(showId: string, warnings: TourWarning[]): string | undefined {
  const [first, ...others] = warnings.filter((warning) => warning.showId === showId);
  const more = others.length + 1 < TOUR_WARNINGS_A_SHOW ? others.length : `at least ${others.length}`;
  return first && others.length > 0 ? `${first.message}, and ${more} more` : first?.message;
}

export function TourPage({ route: { params } }: ScreenProps<'Tour'>): ReactElement {
  const { tourId } = params;
  const today = useToday();
  const isManager = useIsManager();
  const [sheet, setSheet] = useState<'dates' | 'template' | 'party' | null>(null);
  const tours = useQuery(toursQuery);
  const tour = tours.data?.find(({ id }) => id === tourId);
  const itinerary = useQuery(tourShowsQuery(tourId));
  const warnings = useQuery({ ...tourWarningsQuery(tourId), enabled: isManager && Boolean(tour) }).data ?? [];

  const [seen, setSeen] = useState(false);
  if (tour && !seen) setSeen(true);

  if (!tour) {
    return (
      <Screen title="Tour" back>
        <QueryState query={tours}>
          {() => <Gone thing="tour" because={seen && isManager ? 'deleted' : undefined} />}
        </QueryState>
      </Screen>
    );
  }

  const stops = itinerary.data ?? [];
  const shows = stops.filter(({ status }) => status !== 'cancelled');
  const lastDate = stops[stops.length - 1]?.date;
  const warnedShows = new Set(warnings.map(({ showId }) => showId)).size;
  const close = (): void => setSheet(null);

  return (
    <Screen
      back
      narrow
      title={tour.name}
      subtitle={`${formatTourDates(tour, today)} · ${counted(tour.showCount, 'show')}`}
      menu={
        isManager ? (
          <TourMenu tour={tour} nextDate={lastDate ? addDays(lastDate, 1) : tour.startDate} />
        ) : undefined
      }
      footer={
        isManager && (
          <>
            <Button
              grow
              label="Template"
              icon="bookmark"
              variant="secondary"
              disabled={shows.length === 0}
              onPress={() => setSheet('template')}
            />
            <Button grow label="Party" icon="users" variant="secondary" onPress={() => setSheet('party')} />
            <Button grow label="Add dates" icon="plus" onPress={() => setSheet('dates')} />
          </>
        )
      }
    >
      {warnedShows > 0 && (
        <Banner message={`Crew are double-booked or short of rest on ${counted(warnedShows, 'show')}`} />
      )}
      <CardList
        query={itinerary}
        renderItem={(stop) => <ShowCard show={stop} today={today} warning={warningFor(stop.id, warnings)} />}
        empty={
          <EmptyState
            icon="calendar"
            title="No dates yet"
            hint="Add the dates, apply a template to give them a schedule, then set the party."
          />
        }
      />
      {sheet === 'dates' && <AddDatesSheet tour={tour} onClose={close} />}
      {sheet === 'template' && <TourTemplateSheet shows={shows} onClose={close} />}
      {sheet === 'party' && <PartySheet tourId={tourId} onClose={close} />}
    </Screen>
  );
}
