import { fieldsOf } from '@crew/core/edits';
import type { ScheduleItem, StampPatch, Stamps } from '@crew/core/schedule/schemas';
import { STAMP_NAMES, withStamps } from '@crew/core/schedule/stamps';
import { useMemo } from 'react';
import { newId } from '@/lib/helpers/ids';
import { stampQueue } from './stamp-queue';

/** `text` is what its writer knows it by: "Doors started 7:12 PM". */
export function queueStamps(item: ScheduleItem, stamps: Stamps, text: string): Promise<void> {
  const basedOn = Object.fromEntries(fieldsOf(STAMP_NAMES).map((field) => [field, item[field] ?? null]));
  const body: StampPatch = { ...stamps, basedOn, clientId: newId() };
  return stampQueue.add(newId(), { showId: item.showId, itemId: item.id, body, text });
}

/** The items with my unsent stamps on them. */
export function useStamped(showId: string, items: ScheduleItem[]): ScheduleItem[] {
  const entries = stampQueue.useEntries((stamp) => stamp.showId === showId);
  return useMemo(
    () =>
      entries
        .filter(({ refusal }) => !refusal)
        .reduce(
          (all, { payload }) =>
            all.map((item) => (item.id === payload.itemId ? withStamps(item, payload.body) : item)),
          items,
        ),
    [entries, items],
  );
}
