import { addDays } from '@crew/core/time/dates';
import { lanesOf } from '@crew/core/tours/agenda';
import type { Stop } from '@crew/core/tours/itinerary';
import type { TourDay } from '@crew/core/tours/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StopCard } from '@/components/tours/StopCard';
import { TourDaySheet } from '@/components/tours/TourDaySheet';
import { useToday } from '@/lib/helpers/now';
import { useIsManager } from '@/lib/session';
import { useItinerary } from '@/lib/subjects/itinerary';
import { showsBetweenQuery, useRunningShows } from '@/lib/subjects/shows';
import { tourDaysQuery, toursQuery } from '@/lib/subjects/tours';
import { AgendaControls, type Span } from './components/AgendaControls';
import { AgendaGrid } from './components/AgendaGrid';
import { AgendaLegend } from './components/AgendaLegend';

export function AgendaPage({ navigation }: ScreenProps<'Agenda'>): ReactElement {
  const today = useToday();
  const isManager = useIsManager();
  const start = useRunningShows()[0]?.date ?? today;
  // Until another date is chosen it starts at the present, which a show still running is part of.
  const [{ from = start, length }, setSpan] = useState<Partial<Span> & { length: number }>({ length: 15 });
  const [day, setDay] = useState<TourDay | null>(null);
  const to = addDays(from, length - 1);
  const dates = Array.from({ length }, (_, index) => addDays(from, index));

  const tours = useQuery(toursQuery).data ?? [];
  const itinerary = useItinerary(showsBetweenQuery(from, to), tourDaysQuery({ from, to }));
  const lanes = lanesOf(tours, itinerary.data ?? [], from, to);

  function open(stop: Stop): void {
    if ('show' in stop) navigation.navigate('Show', { showId: stop.id });
    else if (isManager) setDay(stop.day);
    else navigation.navigate('Tour', { tourId: stop.day.tourId });
  }

  return (
    <Screen title="Agenda">
      <CardList
        query={itinerary}
        header={
          <>
            <AgendaControls
              span={{ from, length }}
              today={start}
              onChange={(span) => setSpan(span.from === start ? { length: span.length } : span)}
            />
            {lanes.length > 0 && (
              <>
                <AgendaLegend />
                <AgendaGrid lanes={lanes} dates={dates} today={today} onOpen={open} />
              </>
            )}
          </>
        }
        renderItem={(stop) => <StopCard stop={stop} today={today} onEditDay={setDay} />}
        empty={
          <EmptyState
            icon="calendar"
            title={`Nothing in these ${length} days`}
            hint="Use the arrows to look at other dates."
            action={
              isManager
                ? {
                    label: 'New show',
                    icon: 'plus',
                    onPress: () => navigation.navigate('NewShow', { date: from }),
                  }
                : undefined
            }
          />
        }
      />
      {day && <TourDaySheet day={day} onClose={() => setDay(null)} />}
    </Screen>
  );
}
