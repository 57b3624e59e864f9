import { queryOptions } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { queryClient } from '@/lib/queries';

export const feedQuery = queryOptions({
  queryKey: ['calendar-feed'],
  queryFn: () => call('GET /calendar-feed'),
});

/** Resolves to the new address. Any earlier one stops working. */
export async function replaceFeed(): Promise<string> {
  const { url } = await call('POST /calendar-feed');
  await queryClient.invalidateQueries({ queryKey: feedQuery.queryKey });
  return url;
}

export async function endFeed(): Promise<void> {
  await call('DELETE /calendar-feed');
  await queryClient.invalidateQueries({ queryKey: feedQuery.queryKey });
}
