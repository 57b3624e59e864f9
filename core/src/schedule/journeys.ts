// A journey may start or end in another zone than its day's, so times are read through `startDayOf` and `endDayOf`.
import { clockTimeOf, resolveClockTime, type ShowDay } from '../time/clock';
import { formatExactTime } from '../time/exact-time';
import { formatMinutes, formatShowTime, type HourCycle } from '../time/format';
import { minutesBetween } from '../time/instants';
import { zoneAbbreviation, zonesDiffer } from '../time/zones';
import type { ItemFields } from './schemas';

type Places = Pick<ItemFields, 'from' | 'to'>;
export type ItemZones = Pick<ItemFields, 'startTimezone' | 'endTimezone'>;
export type ZonedStart = Pick<ItemFields, 'startsAt' | 'startTimezone'>;
type ZonedTimes = ZonedStart & ItemZones & { endsAt?: string | null };

const REGIONS = {
  ET: 'America/New_York',
  CT: 'America/Chicago',
  MT: 'America/Denver',
  PT: 'America/Los_Angeles',
};

export function isJourney({ from, to }: Places): boolean {
  return Boolean(from || to);
}

/** "JFK to ORD", or "" for an item that is no journey. */
export function formatRoute({ from, to }: Places): string {
  if (from && to) return `${from} to ${to}`;
  if (from) return `From ${from}`;
  return to ? `To ${to}` : '';
}

/** The day's date, on the clocks at the item's start. */
export function startDayOf({ startTimezone }: Pick<ItemFields, 'startTimezone'>, day: ShowDay): ShowDay {
  return { date: day.date, timezone: startTimezone ?? day.timezone };
}

/** The day's date, on the clocks at the item's end. */
export function endDayOf({ endTimezone }: Pick<ItemFields, 'endTimezone'>, day: ShowDay): ShowDay {
  return { date: day.date, timezone: endTimezone ?? day.timezone };
}

/** "ET" as a ticket has it, but "MST" for Phoenix in summer and "CDT" for an hour that happens twice. */
export function zoneName(instant: string, day: ShowDay): string {
  const exact = zoneAbbreviation(instant, day.timezone);
  if (resolveClockTime(clockTimeOf(instant, day), day).kind === 'repeated') return exact;
  const region = Object.entries(REGIONS).find(
    ([, zone]) => zoneAbbreviation(instant, zone) === exact && !zonesDiffer(instant, zone, day.timezone),
  );
  return region?.[0] ?? exact;
}

export function formatWithZone(instant: string, day: ShowDay, cycle: HourCycle): string {
  return `${formatShowTime(instant, day, cycle)} ${zoneName(instant, day)}`;
}

/** Whether the clocks at its start read otherwise than the day's. */
export function startsElsewhere({ startsAt, startTimezone }: ZonedStart, day: ShowDay): boolean {
  return Boolean(startTimezone && zonesDiffer(startsAt, startTimezone, day.timezone));
}

/** Whether the clocks at either end read otherwise than the day's. */
export function crossesZones(item: ZonedTimes, day: ShowDay): boolean {
  const { endsAt, endTimezone } = item;
  return (
    startsElsewhere(item, day) ||
    Boolean(endsAt && endTimezone && zonesDiffer(endsAt, endTimezone, day.timezone))
  );
}

/** A start that stands alone: "7:00 AM PT" in another zone, or else as `format` gives it. */
export function formatOwnStart(
  item: ZonedStart,
  day: ShowDay,
  cycle: HourCycle,
  format: typeof formatWithZone = formatShowTime,
): string {
  return startsElsewhere(item, day)
    ? formatWithZone(item.startsAt, startDayOf(item, day), cycle)
    : format(item.startsAt, day, cycle);
}

/** "10:15 AM", with "ET" after it where either end is in another zone. */
export function formatItemStart(item: ZonedTimes, day: ShowDay, cycle: HourCycle): string {
  return (crossesZones(item, day) ? formatWithZone : formatExactTime)(
    item.startsAt,
    startDayOf(item, day),
    cycle,
  );
}

/** "12:32 PM", with "CT" after it where either end is in another zone, or "" without an end. */
export function formatItemEnd(item: ZonedTimes, day: ShowDay, cycle: HourCycle): string {
  if (!item.endsAt) return '';
  return (crossesZones(item, day) ? formatWithZone : formatExactTime)(
    item.endsAt,
    endDayOf(item, day),
    cycle,
  );
}

/** Whether its times are given whole, by `formatItemTimes`, and not as a start and an "until". */
export function readsAsJourney(item: ZonedTimes & Places, day: ShowDay): boolean {
  return isJourney(item) || crossesZones(item, day);
}

/**
 * "8:00 AM to 9:00 AM", or for a journey "10:15 AM ET to 12:32 PM CT, 3 h 17 min". A journey always names its
 * zones, since whoever flies in reads its departure on other clocks than the day's.
 */
export function formatItemTimes(item: ZonedTimes & Places, day: ShowDay, cycle: HourCycle): string {
  const { startsAt, endsAt } = item;
  const travels = readsAsJourney(item, day);
  const format = travels ? formatWithZone : formatExactTime;
  const start = format(startsAt, startDayOf(item, day), cycle);
  if (!endsAt) return start;
  const range = `${start} to ${format(endsAt, endDayOf(item, day), cycle)}`;
  return travels ? `${range}, ${formatMinutes(minutesBetween(startsAt, endsAt))}` : range;
}
