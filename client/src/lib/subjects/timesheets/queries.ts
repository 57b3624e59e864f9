import type { Subject } from '@crew/core/changes';
import type { ReviewInput, TimeEntry, TimeEntryQuery, WorkedShow } from '@crew/core/timesheets/schemas';
import type { CrewDay, OvertimeOutlook } from '@crew/core/timesheets/sheet-schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll, pagedQuery, type PagedQuery } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

/** What logged and planned hours depend on. */
export const OF_HOURS: Subject[] = ['time-entries', 'shows', 'schedule', 'crew'];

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

/** My calls and ends around today, for the form to start from and for the reminders. */
export function recentDaysQuery(): UseQueryOptions<CrewDay[]> {
  return {
    ...declareQuery(['time-entries', 'recent-days'], {
      showField: 'showId',
      subjects: [...OF_HOURS, 'me'],
      version: 1,
    }),
    queryFn: () => fetchAll('GET /me/recent-days'),
  };
}

/** What the preview of a push needs to say whom it takes into overtime. For production managers. */
export function overtimeOutlookQuery(showId: string): UseQueryOptions<OvertimeOutlook> {
  return {
    ...declareQuery(['time-entries', 'outlook', showId], {
      showId,
      subjects: ['names', 'members'],
      ofAnyShow: OF_HOURS,
      version: 1,
    }),
    queryFn: () => call('GET /shows/:id/overtime-outlook', { id: showId }),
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
