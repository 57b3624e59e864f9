import type {
  ReviewInput,
  TimeEntry,
  TimeEntryQuery,
  TimeTotal,
  TotalsQuery,
  WorkedShow,
} from '@crew/core/timesheets/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll, pagedQuery, type PagedQuery } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

export function timeEntriesQuery(filter: Pick<TimeEntryQuery, 'mine' | 'status'>): PagedQuery<TimeEntry> {
  return pagedQuery(
    declareQuery(['time-entries', 'list', filter], {
      subjects: ['time-entries', 'shows', 'names'],
      version: 1,
    }),
    'GET /time-entries',
    { query: filter },
  );
}

export function timeTotalsQuery(period: Pick<TotalsQuery, 'from' | 'to'>): UseQueryOptions<TimeTotal[]> {
  return {
    ...declareQuery(['time-entries', 'totals', period], {
      subjects: ['time-entries', 'shows', 'names'],
      version: 1,
    }),
    queryFn: () => fetchAll('GET /time-totals', { query: period }),
  };
}

/** All of them, latest first, so that hours for any can be logged offline. */
export function workedShowsQuery(): UseQueryOptions<WorkedShow[]> {
  return {
    ...declareQuery(['shows', 'worked'], { showField: 'id', subjects: ['shows'], version: 1 }),
    queryFn: () => fetchAll('GET /worked-shows'),
  };
}

/** Applies only to the values in `entry`. Refused or not, the lists then show how it stands. */
export function reviewEntry(entry: TimeEntry, review: Omit<ReviewInput, 'version'>): Promise<TimeEntry> {
  return call('POST /time-entries/:id/review', {
    id: entry.id,
    body: { ...review, version: entry.version },
  });
}

export async function deleteEntry(entryId: string): Promise<void> {
  await call('DELETE /time-entries/:id', { id: entryId });
}
