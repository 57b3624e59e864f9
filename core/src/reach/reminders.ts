import type { Show } from '../shows/schemas';
import { dayTitle } from '../talkback/description';
import { formatDayAndTime, type HourCycle } from '../time/format';
import { addMinutes } from '../time/instants';
import { zoneAbbreviation } from '../time/zones';

/** How long before a call its calendar alarm sounds, and its reminder unless the person chooses otherwise. */
export const CALL_REMINDER_MINUTES = 60;

export interface Reminder {
  /** Changes with the call, so that a reminder of a call that has moved can be told from a true one. */
  id: string;
  showId: string;
  at: string;
  title: string;
  body: string;
}

/** One for each of my calls, the earliest first. Each gives the call in full, since a phone may show it late. */
export function remindersOf(shows: readonly Show[], minutesBefore: number, cycle: HourCycle): Reminder[] {
  return shows
    .flatMap((show) => {
      const { id: showId, myCallTime: call, timezone } = show;
      if (!call || show.status === 'cancelled') return [];
      return {
        id: `${showId}:${call}`,
        showId,
        at: addMinutes(call, -minutesBefore),
        title: dayTitle(show),
        body: `Your call is ${formatDayAndTime(call, timezone, cycle)} ${zoneAbbreviation(call, timezone)}`,
      };
    })
    .sort((first, second) => first.at.localeCompare(second.at));
}
