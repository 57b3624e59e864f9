import type { ShowDay } from '../time/clock';
import { formatDay, MINUTE_MS } from '../time/dates';
import { formatTime, type HourCycle } from '../time/format';
import { millisecondsOf, minutesBetween, type Moment } from '../time/instants';
import { dateIn, offsetMinutes, zoneAbbreviation } from '../time/zones';
import { startDayOf, startsElsewhere, type ZonedStart, zoneName } from './journeys';

const MERGE_WINDOW_MS = 10_000;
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

/** The zone's name, as in "(CT)", for a start that is not on the day's clocks. */
function zoneSuffix(item: ZonedStart, day: ShowDay): string {
  return startsElsewhere(item, day) ? ` (${zoneName(item.startsAt, startDayOf(item, day))})` : '';
}

/** How an item came to its start, on its own clocks: "12:00 PM to 12:20 PM (CT)" for a departure in another zone. */
export function describeStartChange(
  from: string,
  item: ZonedStart,
  day: ShowDay,
  cycle: HourCycle = 12,
): string {
  const { timezone } = startDayOf(item, day);
  const change = describeTimeChange(from, item.startsAt, timezone, cycle);
  const namesZones = offsetMinutes(from, timezone) !== offsetMinutes(item.startsAt, timezone);
  return namesZones ? change : change + zoneSuffix(item, day);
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
  items: readonly (ZonedStart & { id: string; label: string })[],
  day: ShowDay,
): TimeChangePost {
  const moved: string[] = [];
  const back: string[] = [];
  for (const item of items) {
    const { id, label, startsAt } = item;
    const origin = origins[id];
    if (!origin) continue;
    if (sameMinute(origin, startsAt)) {
      const time = formatTime(startsAt, startDayOf(item, day).timezone);
      back.push(`${label} is back at ${time}${zoneSuffix(item, day)}`);
    } else moved.push(`${label} moved ${describeStartChange(origin, item, day)}`);
  }
  return { body: moved.join('\n') || null, notice: [...moved, ...back].join('\n') };
}
