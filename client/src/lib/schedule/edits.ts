import { Refusal } from '@crew/core/refusal';
import type {
  ItemPatch,
  NewItemInput,
  PositionInput,
  ScheduleItem,
  Shift,
  ShiftInput,
  UnseenChanges,
} from '@crew/core/schedule/schemas';
import { api } from '@/lib/api';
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
  return changeSchedule(showId, api.post<ScheduleItem>(`/shows/${showId}/schedule-items`, input));
}

export function editItem({ id, showId }: ScheduleItem, patch: ItemPatch): Promise<ScheduleItem> {
  return changeSchedule(showId, api.patch<ScheduleItem>(`/schedule-items/${id}`, patch));
}

export function removeItem({ id, showId, version }: ScheduleItem): Promise<void> {
  return changeSchedule(showId, api.delete(`/schedule-items/${id}`, { version }));
}

export function placeItem(showId: string, itemId: string, position: PositionInput): Promise<void> {
  return changeSchedule(showId, api.put(`/schedule-items/${itemId}/position`, position));
}

export function sortByTime(showId: string): Promise<void> {
  return changeSchedule(showId, api.post(`/shows/${showId}/schedule-sort`));
}

export function pushItems(showId: string, input: ShiftInput): Promise<Shift> {
  return changeSchedule(showId, api.post<Shift>(`/shows/${showId}/schedule-shifts`, input));
}

export function undoPush(showId: string, shiftId: string): Promise<Shift> {
  return changeSchedule(showId, api.post<Shift>(`/schedule-shifts/${shiftId}/undo`));
}

export async function markSeen(showId: string, revision: number): Promise<void> {
  const unseen = await api.put<UnseenChanges>(`/shows/${showId}/schedule-view`, { revision });
  // A later change may have been fetched while this answer was on its way.
  queryClient.setQueryData<UnseenChanges>(unseenChangesQuery(showId).queryKey, (known) =>
    known && known.revision > unseen.revision ? known : unseen,
  );
}
