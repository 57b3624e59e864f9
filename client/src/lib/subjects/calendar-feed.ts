import { queryOptions } from '@tanstack/react-query';
import { call } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

export const feedQuery = queryOptions({
  ...declareQuery(['calendar-feed'], { subjects: ['calendar-feed'], version: 1 }),
  queryFn: () => call('GET /calendar-feed'),
});

/** Resolves to the new address. Any earlier one stops working. */
export async function replaceFeed(): Promise<string> {
  const { url } = await call('POST /calendar-feed');
  return url;
}

export async function endFeed(): Promise<void> {
  await call('DELETE /calendar-feed');
}
