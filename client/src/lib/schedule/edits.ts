import { Refusal } from '@crew/core/refusal';
import type {
  ItemPatch,
  NewItemInput,
  PositionInput,
  Schedule,
  ScheduleItem,
  Shift,
  ShiftInput,
  UnseenChanges,
} from '@crew/core/schedule/schemas';
import { call } from '@/lib/api';
import { queryClient } from '@/lib/queries';
import { applyChange } from '@/lib/queries/changes';
import { unseenChangesQuery } from './queries';

/** Settles once the list shows the outcome. A refusal often means that the list was behind, so it is fetched too. */
async function changeSchedule<Result>(showId: string, call: Promise<Result>): Promise<Result> {
  const refresh = (): Promise<void> => applyChange({ subject: 'schedule', showId });
  try {
    const result = await call;
    await refresh();
    return result;
  } catch (error) {
    if (error instanceof Refusal) await refresh();
    throw error;
  }
}

export function addItem(showId: string, input: NewItemInput): Promise<ScheduleItem> {
  return changeSchedule(showId, call('POST /shows/:id/schedule-items', { id: showId, body: input }));
}

export function editItem({ id, showId }: ScheduleItem, patch: ItemPatch): Promise<ScheduleItem> {
  return changeSchedule(showId, call('PATCH /schedule-items/:id', { id, body: patch }));
}

export function removeItem({ id, showId, version }: ScheduleItem): Promise<void> {
  return changeSchedule(showId, call('DELETE /schedule-items/:id', { id, body: { version } }));
}

export function placeItem(showId: string, itemId: string, position: PositionInput): Promise<Schedule> {
  return changeSchedule(showId, call('PUT /schedule-items/:id/position', { id: itemId, body: position }));
}

export function sortByTime(showId: string): Promise<Schedule> {
  return changeSchedule(showId, call('POST /shows/:id/schedule-sort', { id: showId }));
}

export function pushItems(showId: string, input: ShiftInput): Promise<Shift> {
  return changeSchedule(showId, call('POST /shows/:id/schedule-shifts', { id: showId, body: input }));
}

export function undoPush(showId: string, shiftId: string): Promise<Shift> {
  return changeSchedule(showId, call('POST /schedule-shifts/:id/undo', { id: shiftId }));
}

export async function markSeen(showId: string, revision: number): Promise<void> {
  const unseen = await call('PUT /shows/:id/schedule-view', { id: showId, body: { revision } });
  // A later change may have been fetched while this answer was on its way.
  queryClient.setQueryData<UnseenChanges>(unseenChangesQuery(showId).queryKey, (known) =>
    known && known.revision > unseen.revision ? known : unseen,
  );
}
