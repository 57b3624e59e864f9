import { DAY_MS, HOUR_MS } from '@crew/core/time/dates';
import { hashKey, type FetchQueryOptions, type QueryKey } from '@tanstack/react-query';
import type { PagedQuery } from '@/lib/sync/api';
import { queryClient } from '@/lib/sync/queries';
import { isFollowingChanges } from '@/lib/sync/socket';

/** The `staleTime` of an answer that the clock alone can change, such as which shows are still to come. */
export const BY_THE_CLOCK = HOUR_MS;

/** While the socket tells of every change, a copy that none has touched is current at any age. */
export function untilChanged({ queryKey }: { queryKey: QueryKey }): number {
  if (!isFollowingChanges()) return HOUR_MS;
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  const isOld = query?.state.data !== undefined && Date.now() - query.state.dataUpdatedAt > DAY_MS;
  // The device drops its oldest copies first, and this one is still needed.
  if (isOld && !query.state.isInvalidated) query.setState({ dataUpdatedAt: Date.now() });
  return Infinity;
}

export function prefetch<Data, Key extends QueryKey>(
  options: FetchQueryOptions<Data, Error, Data, Key>,
  staleTime: number = untilChanged(options),
): Promise<void> {
  return queryClient.prefetchQuery({ ...options, staleTime });
}

export function prefetchPaged<Item>(
  options: PagedQuery<Item>,
  staleTime: number = untilChanged(options),
): Promise<void> {
  return queryClient.prefetchInfiniteQuery({ ...options, staleTime });
}
