import type {
  ItemPatch,
  NewItemInput,
  Schedule,
  ScheduleItem,
  Shift,
  ShiftInput,
  UnseenChanges,
} from '@crew/core/schedule/schemas';
import { call, WITHOUT_WAITING } from '@/lib/sync/api';
import { queryClient } from '@/lib/sync/queries';
import { unseenChangesQuery } from './queries';

export function addItem(showId: string, input: NewItemInput): Promise<ScheduleItem> {
  return call('POST /shows/:id/schedule-items', { id: showId, body: input });
}

export function editItem({ id }: ScheduleItem, patch: ItemPatch): Promise<ScheduleItem> {
  return call('PATCH /schedule-items/:id', { id, body: patch });
}

export function removeItem({ id, version }: ScheduleItem): Promise<void> {
  return call('DELETE /schedule-items/:id', { id, body: { version } });
}

export function sortByTime(showId: string): Promise<Schedule> {
  return call('POST /shows/:id/schedule-sort', { id: showId });
}

export function pushItems(showId: string, input: ShiftInput): Promise<Shift> {
  return call('POST /shows/:id/schedule-shifts', { id: showId, body: input });
}

export function undoPush(shiftId: string): Promise<Shift> {
  return call('POST /schedule-shifts/:id/undo', { id: shiftId });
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
