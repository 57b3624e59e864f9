import type { CrewDay } from '@crew/core/timesheets/sheet-schemas';
import { useQuery } from '@tanstack/react-query';
import { recentDaysQuery } from '@/lib/subjects/timesheets/queries';
import { hoursQueue } from '@/lib/subjects/timesheets/queue';

/** My days around today. One whose hours wait in the outbox is no longer due. */
export function useRecentDays(): CrewDay[] | undefined {
  const waiting = hoursQueue.useEntries(({ personName }) => !personName);
  const isWaiting = ({ showId }: CrewDay): boolean =>
    waiting.some(({ payload }) => payload.input.showId === showId);
  return useQuery(recentDaysQuery()).data?.map((day) => (isWaiting(day) ? { ...day, dueAt: null } : day));
}
