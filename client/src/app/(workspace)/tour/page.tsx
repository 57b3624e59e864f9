import { dateOnTour } from '@crew/core/shows/over';
import { counted } from '@crew/core/counted';
import { addDays } from '@crew/core/time/dates';
import { formatTourDates } from '@crew/core/tours/groups';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Gone } from '@/components/QueryState/Gone';
import { Screen } from '@/components/Screen';
import { useBreakpoints } from '@/constants/layout';
import { useNow, useToday } from '@/lib/helpers/now';
import { PartySheet } from '@/components/tours/PartySheet';
import { useIsManager } from '@/lib/session';
import { tourShowsQuery } from '@/lib/subjects/shows';
import { toursQuery } from '@/lib/subjects/tours';
import { AddDatesSheet } from './components/AddDatesSheet';
import { DayCard } from './components/DayCard';
import { TourMenu } from './components/TourMenu';
import { TourTemplateSheet } from './components/TourTemplateSheet';
import { TourTable } from './table/TourTable';
import { useTourDays } from './use-tour-days';

export function TourPage({ route: { params }, navigation }: ScreenProps<'Tour'>): ReactElement {
  const { tourId } = params;
  const [now, todayHere] = [useNow(), useToday()];
  const isManager = useIsManager();
  const [sheet, setSheet] = useState<'dates' | 'template' | 'party' | null>(null);
  const tours = useQuery(toursQuery);
  const tour = tours.data?.find(({ id }) => id === tourId);
  const itinerary = useQuery(tourShowsQuery(tourId));
  const { days, keyTimes, schedules } = useTourDays(tourId, itinerary.data, isManager && Boolean(tour));
  const today = dateOnTour(itinerary.data ?? [], now) ?? todayHere;
  const asTable = useBreakpoints().wide && isManager && days.length > 0;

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

  const { threadId } = tour;
  const stops = itinerary.data ?? [];
  const shows = stops.filter(({ status }) => status !== 'cancelled');
  const lastDate = stops[stops.length - 1]?.date;
  const warnedShows = days.filter(({ warning }) => warning).length;
  const close = (): void => setSheet(null);

  return (
    <Screen
      back
      narrow={!asTable}
      title={tour.name}
      subtitle={`${formatTourDates(tour, today)} · ${counted(tour.showCount, 'show')}`}
      menu={
        isManager || threadId ? (
          <>
            {threadId && (
              <IconButton
                icon="message-square"
                label="Tour talkback"
                onPress={() => navigation.navigate('Thread', { threadId })}
              />
            )}
            {isManager && (
              <TourMenu tour={tour} nextDate={lastDate ? addDays(lastDate, 1) : tour.startDate} />
            )}
          </>
        ) : undefined
      }
      footer={
        isManager && (
          <>
            <Button
              grow={!asTable}
              label="Template"
              icon="bookmark"
              variant="secondary"
              disabled={shows.length === 0}
              onPress={() => setSheet('template')}
            />
            <Button
              grow={!asTable}
              label="Party"
              icon="users"
              variant="secondary"
              onPress={() => setSheet('party')}
            />
            <Button grow={!asTable} label="Add dates" icon="plus" onPress={() => setSheet('dates')} />
          </>
        )
      }
    >
      {warnedShows > 0 && !asTable && (
        <Banner message={`Crew are double-booked or short of rest on ${counted(warnedShows, 'show')}`} />
      )}
      {asTable ? (
        <QueryState query={schedules}>
          {() => <TourTable days={days} keyTimes={keyTimes} today={today} />}
        </QueryState>
      ) : (
        <CardList
          query={{ ...itinerary, data: itinerary.data && days }}
          renderItem={(day) => <DayCard day={day} keyTimes={keyTimes} today={today} />}
          empty={
            <EmptyState
              icon="calendar"
              title="No dates yet"
              hint="Add the dates, apply a template to give them a schedule, then set the party."
            />
          }
        />
      )}
      {sheet === 'dates' && <AddDatesSheet tour={tour} onClose={close} />}
      {sheet === 'template' && <TourTemplateSheet shows={shows} onClose={close} />}
      {sheet === 'party' && <PartySheet tourId={tourId} onClose={close} />}
    </Screen>
  );
}
