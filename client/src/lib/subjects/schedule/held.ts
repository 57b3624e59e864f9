import type { Schedule, ScheduleItem } from '@crew/core/schedule/schemas';
import { queryClient } from '@/lib/sync/queries';
import { scheduleQuery } from './queries';

/** The device's copy of a day's items, if it was fetched after this moment. */
export function heldItemsSince(showId: string, moment: number): ScheduleItem[] | undefined {
  const held = queryClient.getQueryState<Schedule>(scheduleQuery(showId).queryKey);
  return held && held.dataUpdatedAt > moment ? held.data?.items : undefined;
}
