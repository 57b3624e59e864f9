import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';

interface CalendarEntry {
  /** `refused` lasts until the permission is given in the device's settings. */
  state: 'offered' | 'added' | 'refused';
  /** Resolves to what to tell the person, if anything. */
  add: () => Promise<string | undefined>;
}

export type UseCalendarEntry = (show: Show, item: ScheduleItem) => CalendarEntry;
