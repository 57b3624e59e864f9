// Written by hand because Intl's output differs between engines, and some put U+202F before AM.
import { DAY_MINUTES, formatDay, MINUTE_MS } from './dates';
import { minutesBetween, type Moment } from './instants';
import { dateIn, deviceZone, wallMilliseconds, zoneAbbreviation, zonesDiffer } from './zones';

export type HourCycle = 12 | 24;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "1:00 AM" or "01:00", from minutes after midnight. The day is left out: see `dayMark`. */
export function formatClock(clock: number, cycle: HourCycle = 12): string {
  const minutes = ((Math.floor(clock) % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
  const hour = Math.floor(minutes / 60);
  if (cycle === 24) return `${twoDigits(hour)}:${twoDigits(minutes % 60)}`;
  return `${hour % 12 || 12}:${twoDigits(minutes % 60)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "+1" for the morning after the show's date, "-1" for the day before, and "" for the date itself. */
function dayMark(clock: number): string {
  const days = Math.floor(clock / DAY_MINUTES);
  if (days === 0) return '';
  return days > 0 ? `+${days}` : String(days);
}

/** "1:00 AM +1" */
export function formatMarkedClock(clock: number, cycle: HourCycle = 12): string {
  return `${formatClock(clock, cycle)} ${dayMark(clock)}`.trimEnd();
}

/** "1:00 AM" in that zone. */
export function formatTime(moment: Moment, zone: string, cycle: HourCycle = 12): string {
  return formatClock(wallMilliseconds(moment, zone) / MINUTE_MS, cycle);
}

/** "1:00 AM +1": a time as a show's screens give it. */
export function formatShowTime(
  moment: Moment,
  day: { date: string; timezone: string },
  cycle: HourCycle = 12,
): string {
  return formatMarkedClock(
    (wallMilliseconds(moment, day.timezone) - Date.parse(day.date)) / MINUTE_MS,
    cycle,
  );
}

/** As `formatShowTime`, with the zone where this device's clock reads otherwise: "1:00 AM +1 CST". */
export function formatTimeAway(
  moment: Moment,
  day: { date: string; timezone: string },
  cycle: HourCycle,
): string {
  return formatShowTime(moment, day, cycle) + zoneIfAway(moment, day.timezone);
}

/** " CST" where this device's clock reads otherwise, to follow a time. */
export function zoneIfAway(moment: Moment, zone: string): string {
  return zonesDiffer(moment, zone, deviceZone()) ? ` ${zoneAbbreviation(moment, zone)}` : '';
}

/** "Fri Mar 12, 1:00 AM" */
export function formatDayAndTime(moment: Moment, zone: string, cycle: HourCycle = 12): string {
  return `${formatDay(dateIn(moment, zone))}, ${formatTime(moment, zone, cycle)}`;
}

/** "45 min", "2 h" or "1 h 30 min" */
export function formatMinutes(minutes: number): string {
  const whole = Math.round(minutes);
  const hours = Math.floor(whole / 60);
  if (hours === 0) return `${whole} min`;
  return whole % 60 === 0 ? `${hours} h` : `${hours} h ${whole % 60} min`;
}

function roughDuration(minutes: number): string {
  return minutes < 2 * DAY_MINUTES ? formatMinutes(minutes) : `${Math.round(minutes / DAY_MINUTES)} days`;
}

/** "in 1 h 5 min", "in 3 days", "now" or "10 min ago". It agrees with a clock that shows no seconds. */
export function formatCountdown(target: Moment, now: Moment): string {
  const minutes = Math.ceil(minutesBetween(now, target));
  if (minutes === 0) return 'now';
  return minutes > 0 ? `in ${roughDuration(minutes)}` : `${roughDuration(-minutes)} ago`;
}
