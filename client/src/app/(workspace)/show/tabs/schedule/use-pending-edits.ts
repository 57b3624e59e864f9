import { pendingEdit, pendingPlace, withPendingEdits } from '@crew/core/schedule/pending';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { addMinutes } from '@crew/core/time/instants';
import { useEffect, useMemo, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useHourCycle } from '@/lib/device/preferences';
import { newId } from '@/lib/helpers/ids';
import { showFailure } from '@/lib/helpers/overlays';
import { useSteadyCallback } from '@/lib/helpers/steady-callback';
import { adoptUnsavedLines, queueEdit, scheduleQueue, type QueuedEdit } from '@/lib/subjects/schedule/queue';
import { describeEdit } from '@/lib/subjects/schedule/edit-wording';

const BURST_ENDS_MS = 900;

export interface PendingEdits {
  /** Every item, as it will be once my edits are saved. */
  items: ScheduleItem[];
  /** Whether an edit that adds the item or changes its fields is still on its way. */
  isSaving: (item: ScheduleItem) => boolean;
  /** Puts an item in the place of another, which gives way. */
  moveTo: (item: ScheduleItem, other: ScheduleItem) => void;
  /** Moves a start. A burst of steps is one edit, queued when they stop or at `endSteps`. */
  step: (item: ScheduleItem, minutes: number) => void;
  endSteps: () => void;
}

/** The saved schedule with my queued edits shown at once. A refused one springs back. */
export function usePendingEdits(show: Show, saved: ScheduleItem[]): PendingEdits {
  const cycle = useHourCycle();
  const entries = scheduleQueue.useEntries(({ showId }) => showId === show.id);
  const [burst, setBurst] = useState<{ from: ScheduleItem; edit: QueuedEdit }>();
  const edits = useMemo(() => {
    const queued = entries.filter(({ refusal }) => !refusal).map(({ payload }) => payload);
    return burst ? [...queued, burst.edit] : queued;
  }, [entries, burst]);
  const items = useMemo(() => withPendingEdits(saved, edits), [saved, edits]);

  // Lines that cannot be moved now stay where they are, and are still listed under Unsent.
  useEffect(() => void adoptUnsavedLines(show.id).catch(() => undefined), [show.id]);

  const queueSoon = useDebouncedCallback(
    (edit: QueuedEdit) => {
      queueEdit(edit, edit.text).catch(showFailure);
      setBurst(undefined);
    },
    BURST_ENDS_MS,
    { flushOnExit: true },
  );

  function step(item: ScheduleItem, minutes: number): void {
    // Based on the item at the first tap, so that a change made by someone else meanwhile is not overwritten.
    const from = burst?.from.id === item.id ? burst.from : item;
    const startsAt = addMinutes(item.startsAt, minutes);
    const text = describeEdit(item, { startsAt }, { day: show, cycle });
    const edit = { ...pendingEdit(from, { startsAt }, newId()), text };
    setBurst({ from, edit });
    queueSoon(edit);
  }

  const moveTo = useSteadyCallback((item: ScheduleItem, other: ScheduleItem) => {
    queueSoon.flush();
    queueEdit(pendingPlace(items, item, other, newId()), `Reorder ${item.label}`).catch(showFailure);
  });

  return {
    items,
    isSaving: ({ id }) => edits.some(({ kind, itemId }) => kind !== 'place' && itemId === id),
    moveTo,
    step,
    endSteps: useSteadyCallback(() => void queueSoon.flush()),
  };
}
