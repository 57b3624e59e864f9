import type { Revision, Schedule, ScheduleView, UnseenChanges } from '@crew/core/schedule/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { api, fetchAll, pagedQuery, type PagedQuery } from '@/lib/api';

export function scheduleQuery(showId: string): UseQueryOptions<Schedule> {
  return {
    queryKey: ['schedule', showId],
    queryFn: () => api.get<Schedule>(`/shows/${showId}/schedule-items`),
  };
}

/** What has changed since I last looked. */
export function unseenChangesQuery(showId: string): UseQueryOptions<UnseenChanges> {
  return {
    queryKey: ['schedule', showId, 'unseen'],
    queryFn: () => api.get<UnseenChanges>(`/shows/${showId}/schedule-changes`),
  };
}

/** Who has seen the schedule as it stands. For production managers. */
export function scheduleViewsQuery(showId: string): UseQueryOptions<ScheduleView[]> {
  return {
    queryKey: ['schedule-views', showId],
    queryFn: () => fetchAll<ScheduleView>(`/shows/${showId}/schedule-views`),
  };
}

export function scheduleHistoryQuery(showId: string): PagedQuery<Revision> {
  return {
    ...pagedQuery<Revision>(['schedule', showId, 'history'], `/shows/${showId}/schedule-history`, {
      limit: 30,
    }),
    meta: { persist: false },
  };
}
