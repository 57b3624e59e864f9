import type { Show } from '@crew/core/shows/schemas';
import { itineraryOf, type Stop } from '@crew/core/tours/itinerary';
import type { TourDay } from '@crew/core/tours/schemas';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Loadable } from '@/components/QueryState';

/** Shows and tour days as one list by date, which is there once both are. */
export function useItinerary(
  showsQuery: UseQueryOptions<Show[]>,
  daysQuery: UseQueryOptions<TourDay[]>,
): Loadable<Stop[]> {
  const shows = useQuery(showsQuery);
  const days = useQuery(daysQuery);
  const data = useMemo(
    () => shows.data && days.data && itineraryOf(shows.data, days.data),
    [shows.data, days.data],
  );
  const { error, fetchStatus } = shows.data ? days : shows;
  return { data, error, fetchStatus, refetch: () => Promise.all([shows.refetch(), days.refetch()]) };
}
