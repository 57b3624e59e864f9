import type { Show } from '@crew/core/shows/schemas';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';

export function showQuery(showId: string): UseQueryOptions<Show> {
  return {
    queryKey: ['shows', showId],
    queryFn: () => api.get<Show>(`/shows/${encodeURIComponent(showId)}`),
  };
}

export function useShow(showId: string): UseQueryResult<Show> {
  return useQuery(showQuery(showId));
}
