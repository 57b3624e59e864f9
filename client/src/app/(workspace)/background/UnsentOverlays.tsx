import { groupedBy } from '@crew/core/grouped-by';
import { withPendingEdits } from '@crew/core/schedule/pending';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { useEffect } from 'react';
import { scheduleQueue } from '@/lib/subjects/schedule/queue';
import { useUnsentOverlays } from '@/lib/subjects/schedule/unsent-overlays';

/** Keeps `useUnsentOverlays` in step with the schedule's queue. */
export function UnsentOverlays(): null {
  const entries = scheduleQueue.useEntries();
  useEffect(() => {
    const waiting = entries.flatMap(({ refusal, payload }) => (refusal ? [] : payload));
    const overlays = [...groupedBy(waiting, ({ showId }) => showId)].map(
      ([showId, edits]) => [showId, (saved: ScheduleItem[]) => withPendingEdits(saved, edits)] as const,
    );
    useUnsentOverlays.setState({ overlays: new Map(overlays) });
    return () => useUnsentOverlays.setState({ overlays: new Map() });
  }, [entries]);
  return null;
}
