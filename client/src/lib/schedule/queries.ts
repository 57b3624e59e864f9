import type { Revision, Schedule, ScheduleView, UnseenChanges } from '@crew/core/schedule/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll, pagedQuery, type PagedQuery } from '@/lib/api';

export function scheduleQuery(showId: string): UseQueryOptions<Schedule> {
  return {
    queryKey: ['schedule', showId],
    queryFn: () => call('GET /shows/:id/schedule-items', { id: showId }),
  };
}

/** What has changed since I last looked. */
export function unseenChangesQuery(showId: string): UseQueryOptions<UnseenChanges> {
  return {
    queryKey: ['schedule', showId, 'unseen'],
    queryFn: () => call('GET /shows/:id/schedule-changes', { id: showId }),
  };
}

/** Who has seen the schedule as it stands. For production managers. */
export function scheduleViewsQuery(showId: string): UseQueryOptions<ScheduleView[]> {
  return {
    queryKey: ['schedule-views', showId],
    queryFn: () => fetchAll('GET /shows/:id/schedule-views', { id: showId }),
  };
}

export function scheduleHistoryQuery(showId: string): PagedQuery<Revision> {
  return {
    ...pagedQuery(['schedule', showId, 'history'], 'GET /shows/:id/schedule-history', {
      id: showId,
      query: {
        limit: 30,
      },
    }),
    meta: { persist: false },
  };
}
