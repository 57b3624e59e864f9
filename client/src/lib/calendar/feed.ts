import type { CalendarFeedStatus } from '@crew/core/schedule/schemas';
import { queryOptions } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/queries';

export const feedQuery = queryOptions({
  queryKey: ['calendar-feed'],
  queryFn: () => api.get<CalendarFeedStatus>('/calendar-feed'),
});

/** Resolves to the new address. Any earlier one stops working. */
export async function replaceFeed(): Promise<string> {
  const { url } = await api.post<{ url: string }>('/calendar-feed');
  await queryClient.invalidateQueries({ queryKey: feedQuery.queryKey });
  return url;
}

export async function endFeed(): Promise<void> {
  await api.delete('/calendar-feed');
  await queryClient.invalidateQueries({ queryKey: feedQuery.queryKey });
}
