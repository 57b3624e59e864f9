import { isUpcoming } from '@crew/core/shows/over';
import type { Show } from '@crew/core/shows/schemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import { itemsOf } from '@/lib/api';
import { useNow } from '@/lib/now';
import { showListQuery } from '@/lib/shows';
import { useToday } from '@/lib/today';

/** Shows of an earlier date than this device's that are not over: past midnight, or further west. Earliest first. */
export function useRunningShows(): Show[] {
  const [now, today] = [useNow(), useToday()];
  const { data } = useInfiniteQuery(showListQuery('upcoming'));
  return itemsOf(data).filter(
    (show) => show.date < today && show.status !== 'cancelled' && isUpcoming(show, now),
  );
}
