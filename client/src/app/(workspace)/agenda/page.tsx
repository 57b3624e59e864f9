import { addDays } from '@crew/core/time/dates';
import { lanesOf } from '@crew/core/tours/agenda';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ShowCard } from '@/components/shows/ShowCard';
import { useToday } from '@/lib/helpers/now';
import { useIsManager } from '@/lib/session';
import { showsBetweenQuery, useRunningShows } from '@/lib/subjects/shows';
import { toursQuery } from '@/lib/subjects/tours';
import { AgendaControls, type Span } from './components/AgendaControls';
import { AgendaGrid } from './components/AgendaGrid';
import { AgendaLegend } from './components/AgendaLegend';

export function AgendaPage({ navigation }: ScreenProps<'Agenda'>): ReactElement {
  const today = useToday();
  const isManager = useIsManager();
  const start = useRunningShows()[0]?.date ?? today;
  // Until another date is chosen it starts at the present, which a show still running is part of.
  const [{ from = start, length }, setSpan] = useState<Partial<Span> & { length: number }>({ length: 15 });
  const to = addDays(from, length - 1);
  const dates = Array.from({ length }, (_, index) => addDays(from, index));

  const tours = useQuery(toursQuery).data ?? [];
  const itinerary = useQuery(showsBetweenQuery(from, to));
  const lanes = lanesOf(tours, itinerary.data ?? [], from, to);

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
                <AgendaGrid
                  lanes={lanes}
                  dates={dates}
                  today={today}
                  onOpen={({ id }) => navigation.navigate('Show', { showId: id })}
                />
              </>
            )}
          </>
        }
        renderItem={(show) => <ShowCard show={show} today={today} />}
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
    </Screen>
  );
}
