import { formatInTimeZone } from 'date-fns-tz';
import { enUS } from 'date-fns/locale/en-US';
import { DAY_MS, HOUR_MS, MINUTE_MS, utcDate } from './dates';
import { millisecondsOf, type Moment } from './instants';

const REMEMBERED_LIMIT = 20_000;

function remembered<Value>(memory: Map<string, Value>, key: string, compute: () => Value): Value {
  const known = memory.get(key);
  if (known !== undefined) return known;
  if (memory.size >= REMEMBERED_LIMIT) memory.clear();
  const value = compute();
  memory.set(key, value);
  return value;
}

// The library's getTimezoneOffset and toZonedTime go through the device's own zone and are an hour out
// around clock changes. Its offset token is computed from the instant itself.
function lookUpOffset(milliseconds: number, zone: string): number {
  const offset = formatInTimeZone(milliseconds, zone, 'xxx');
  const minutes = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4, 6));
  return offset.startsWith('-') ? -minutes : minutes;
}

const offsets = new Map<string, number>();

function rememberedOffset(milliseconds: number, zone: string): number {
  return remembered(offsets, `${zone} ${milliseconds}`, () => lookUpOffset(milliseconds, zone));
}

/** Minutes ahead of UTC. Long lists call this per row, so only the hour of a clock change is looked up each time. */
export function offsetMinutes(moment: Moment, zone: string): number {
  const milliseconds = millisecondsOf(moment);
  for (const span of [DAY_MS, HOUR_MS]) {
    const start = Math.floor(milliseconds / span) * span;
    const offset = rememberedOffset(start, zone);
    if (offset === rememberedOffset(start + span, zone)) return offset;
  }
  return lookUpOffset(milliseconds, zone);
}

/** What the zone's clocks read, counted as if it were UTC. */
export function wallMilliseconds(moment: Moment, zone: string): number {
  return millisecondsOf(moment) + offsetMinutes(moment, zone) * MINUTE_MS;
}

/** The calendar date in that zone, as `YYYY-MM-DD`. */
export function dateIn(moment: Moment, zone: string): string {
  return utcDate(wallMilliseconds(moment, zone));
}

const abbreviations = new Map<string, string>();

/** "CST", or "GMT+2" where the zone has no short name. */
export function zoneAbbreviation(moment: Moment, zone: string): string {
  const key = `${zone} ${dateIn(moment, zone)} ${offsetMinutes(moment, zone)}`;
  return remembered(abbreviations, key, () =>
    formatInTimeZone(millisecondsOf(moment), zone, 'zzz', { locale: enUS }),
  );
}

/** "Chicago" for America/Chicago. */
export function zoneCity(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** "Chicago time" */
export function zoneLabel(zone: string): string {
  return `${zoneCity(zone)} time`;
}

const deviceZones = new Map<string, string>();

/** Asking is slow and lists ask for each row, so it is asked again only each hour or once the clock has shifted. */
export function deviceZone(): string {
  const now = new Date();
  const key = `${Math.floor(now.getTime() / HOUR_MS)} ${now.getTimezoneOffset()}`;
  return remembered(deviceZones, key, () => new Intl.DateTimeFormat().resolvedOptions().timeZone);
}

/** Whether clocks in the two zones read differently at that moment, so that the screen must name the zone. */
export function zonesDiffer(moment: Moment, zone: string, otherZone: string): boolean {
  return offsetMinutes(moment, zone) !== offsetMinutes(moment, otherZone);
}
