import type { Revision, Schedule, ScheduleView, UnseenChanges } from '@crew/core/schedule/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll, pagedQuery, type PagedQuery } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

export function scheduleQuery(showId: string): UseQueryOptions<Schedule> {
  return {
    ...declareQuery(['schedule', showId], { showId, subjects: ['schedule'], version: 1 }),
    queryFn: () => call('GET /shows/:id/schedule-items', { id: showId }),
  };
}

/** What has changed since I last looked. */
export function unseenChangesQuery(showId: string): UseQueryOptions<UnseenChanges> {
  return {
    ...declareQuery(['schedule', showId, 'unseen'], { showId, subjects: ['schedule'], version: 1 }),
    queryFn: () => call('GET /shows/:id/schedule-changes', { id: showId }),
  };
}

/** Who has seen the schedule as it stands. For production managers. */
export function scheduleViewsQuery(showId: string): UseQueryOptions<ScheduleView[]> {
  return {
    ...declareQuery(['schedule-views', showId], { showId, subjects: ['schedule-views', 'crew'], version: 1 }),
    queryFn: () => fetchAll('GET /shows/:id/schedule-views', { id: showId }),
  };
}

export function scheduleHistoryQuery(showId: string): PagedQuery<Revision> {
  return pagedQuery(
    declareQuery(['schedule', showId, 'history'], { showId, subjects: ['schedule', 'names'], version: null }),
    'GET /shows/:id/schedule-history',
    {
      id: showId,
      query: { limit: 30 },
    },
  );
}
