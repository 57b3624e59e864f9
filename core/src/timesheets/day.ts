import { atWorkplace } from '../shows/names';
import { clockTimeOf } from '../time/clock';
import { DAY_MINUTES } from '../time/dates';
import { formatShowTime, type HourCycle } from '../time/format';
import type { WorkedDay } from './schemas';

/** Whether work that began then can belong to this day: on its date, or the date after. */
export function startsOn(start: string, { showDate, timezone }: WorkedDay): boolean {
  const clock = clockTimeOf(start, { date: showDate, timezone });
  return clock >= 0 && clock < 2 * DAY_MINUTES;
}

/** "10:00 AM to 6:10 PM at Harbour Hall on Fri Mar 12" */
export function describeShift(
  shift: WorkedDay & { start: string; end: string },
  cycle: HourCycle = 12,
): string {
  const day = { date: shift.showDate, timezone: shift.timezone };
  const times = [shift.start, shift.end].map((time) => formatShowTime(time, day, cycle));
  return `${times.join(' to ')} ${atWorkplace(shift.venueName, day.date)}`;
}
