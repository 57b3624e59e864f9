import { formatDay, MINUTE_MS } from '../time/dates';
import { formatTime, type HourCycle } from '../time/format';
import { millisecondsOf, minutesBetween, type Moment } from '../time/instants';
import { dateIn, offsetMinutes, zoneAbbreviation } from '../time/zones';

export const MERGE_WINDOW_MS = 10_000;
const DAY_SUFFIX_MINUTES = 12 * 60;

/** "9:00 AM to 8:00 AM", followed by the days or the zone names where the bare times would mislead. */
export function describeTimeChange(from: string, to: string, zone: string, cycle: HourCycle = 12): string {
  const parts = [`${formatTime(from, zone, cycle)} to ${formatTime(to, zone, cycle)}`];
  const [fromDate, toDate] = [dateIn(from, zone), dateIn(to, zone)];
  if (fromDate !== toDate && Math.abs(minutesBetween(from, to)) >= DAY_SUFFIX_MINUTES) {
    parts.push(`(${formatDay(fromDate)} to ${formatDay(toDate)})`);
  }
  if (offsetMinutes(from, zone) !== offsetMinutes(to, zone)) {
    parts.push(`(${zoneAbbreviation(from, zone)} to ${zoneAbbreviation(to, zone)})`);
  }
  return parts.join(' ');
}

/** Seconds are never shown, so a change within one minute is no change to tell anyone of. */
export function sameMinute(a: string, b: string): boolean {
  return Math.floor(Date.parse(a) / MINUTE_MS) === Math.floor(Date.parse(b) / MINUTE_MS);
}

/** Where each item, by id, started before the present run of changes. */
export type Origins = Record<string, string>;

/** A run of changes, each within the merge window of the one before, that shares one post. */
export interface Burst {
  lastChangeAt: string;
  origins: Origins;
}

export function continuesBurst(burst: Burst, now: Moment): boolean {
  return millisecondsOf(now) - Date.parse(burst.lastChangeAt) <= MERGE_WINDOW_MS;
}

interface TimeChangePost {
  /** Null when every item is back where it began. */
  body: string | null;
  /** The notification, which replaces the last one and so also says what went back. */
  notice: string;
}

/** One line for each item that is away from its origin. `items` are the whole schedule, in order. */
export function timeChangePost(
  origins: Origins,
  items: readonly { id: string; label: string; startsAt: string }[],
  zone: string,
): TimeChangePost {
  const moved: string[] = [];
  const back: string[] = [];
  for (const { id, label, startsAt } of items) {
    const origin = origins[id];
    if (!origin) continue;
    if (sameMinute(origin, startsAt)) back.push(`${label} is back at ${formatTime(startsAt, zone)}`);
    else moved.push(`${label} moved ${describeTimeChange(origin, startsAt, zone)}`);
  }
  return { body: moved.join('\n') || null, notice: [...moved, ...back].join('\n') };
}
