import type { Schedule, UnseenChanges } from '@crew/core/schedule/schemas';
import { call, WITHOUT_WAITING } from '@/lib/sync/api';
import { queryClient } from '@/lib/sync/queries';
import { unseenChangesQuery } from './queries';

export function sortByTime(showId: string): Promise<Schedule> {
  return call('POST /shows/:id/schedule-sort', { id: showId });
}

export async function markSeen(showId: string, revision: number): Promise<void> {
  const unseen = await call(
    'PUT /shows/:id/schedule-view',
    { id: showId, body: { revision } },
    WITHOUT_WAITING,
  );
  // A later change may have been fetched while this answer was on its way.
  queryClient.setQueryData<UnseenChanges>(unseenChangesQuery(showId).queryKey, (known) =>
    known && known.revision > unseen.revision ? known : unseen,
  );
}
