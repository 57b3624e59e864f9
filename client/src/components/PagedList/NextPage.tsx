import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Loading } from '@/components/QueryState/Loading';

export function loadMore(query: UseInfiniteQueryResult<unknown>): void {
  // A fetch that is under way carries on, and no second one starts.
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}

/** The foot of a list whose next page is on its way, or did not come. */
export function NextPage({ query }: { query: UseInfiniteQueryResult<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage) return <Loading />;
  if (!query.isFetchNextPageError) return null;
  return <Banner message="Could not load more" action={{ label: 'Retry', onPress: () => loadMore(query) }} />;
}
