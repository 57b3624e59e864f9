import { isUpcoming } from '@crew/core/shows/over';
import type { Show } from '@crew/core/shows/schemas';
import { inDayOrder } from '@crew/core/tours/itinerary';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { showListQuery } from '@/lib/subjects/shows';
import { itemsOf } from '@/lib/sync/api';

export type When = 'upcoming' | 'past';

interface ShowList {
  query: UseInfiniteQueryResult<unknown>;
  shows: Show[];
  /** The days that are not over, whichever list is shown. */
  ahead: Show[];
  /** Whether the other list is known to have something in it. */
  hasOthers: boolean;
}

/** The device decides when a show is over, so one moves to Past on time without a connection. */
export function useShowList(when: When, now: number): ShowList {
  const upcoming = useInfiniteQuery(showListQuery('upcoming'));
  const nothingAhead = upcoming.data?.pages[0]?.items.length === 0;
  const past = useInfiniteQuery({ ...showListQuery('past'), enabled: when === 'past' || nothingAhead });

  const lists = useMemo(() => {
    const known = new Map([...itemsOf(past.data), ...itemsOf(upcoming.data)].map((show) => [show.id, show]));
    const byDate = inDayOrder([...known.values()]);
    return {
      upcoming: byDate.filter((show) => isUpcoming(show, now)),
      past: byDate.filter((show) => !isUpcoming(show, now)).reverse(),
    };
  }, [upcoming.data, past.data, now]);

  return {
    query: when === 'past' ? past : upcoming,
    shows: lists[when],
    ahead: lists.upcoming,
    hasOthers: lists[when === 'past' ? 'upcoming' : 'past'].length > 0,
  };
}
