import { formatOwnStart } from '@crew/core/schedule/journeys';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatExactTime } from '@crew/core/time/exact-time';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useHourCycle } from '@/lib/device/preferences';
import { nonBreaking } from '@/lib/helpers/non-breaking';
import { scheduleQueue } from '@/lib/subjects/schedule/queue';
import { useOnline } from '@/lib/sync/connection';

/** Most edits are saved sooner, and are never mentioned. */
const SLOW_MS = 2_000;

/** How many of my edits are waiting, once there is no signal or they are slow to be saved. */
export function useWaitingCount(showId: string): number {
  const waiting = scheduleQueue
    .useEntries((edit) => edit.showId === showId)
    .filter(({ refusal }) => !refusal);
  const [slowId] = useDebounce(waiting[0]?.id, SLOW_MS);
  return !useOnline() || waiting.some(({ id }) => id === slowId) ? waiting.length : 0;
}

/** By item id: what the crew have in place of what my waiting edits show. */
export function useUnsentNotes(
  show: Show,
  saved: ScheduleItem[],
  shown: ScheduleItem[],
): Map<string, string> {
  const cycle = useHourCycle();
  const waiting = useWaitingCount(show.id) > 0;
  return useMemo(() => {
    const savedById = new Map(saved.map((item) => [item.id, item]));
    const notes = new Map<string, string>();
    for (const { id, startsAt } of waiting ? shown : []) {
      const item = savedById.get(id);
      if (item?.startsAt === startsAt) continue;
      const time = item && nonBreaking(formatOwnStart(item, show, cycle, formatExactTime));
      notes.set(id, time ? `The crew still see ${time}` : 'The crew do not see this yet');
    }
    return notes;
  }, [waiting, saved, shown, show, cycle]);
}
