import { builtInRules } from './built-in-rules';
import { HOUR_MS, MINUTE_MS, utcDate } from './dates';
import { millisecondsOf, type Moment } from './instants';
import { periodAt, type ZoneRules } from './zone-rules';

// A runtime's own rules are as old as the runtime, so no two agree. Everything here uses the product's.
let rulesInUse = builtInRules;

/** For a device, which follows its server's rules. */
export function setZoneRules(rules: ZoneRules): void {
  rulesInUse = rules;
}

/** A browser starts with none. */
export function loadedZoneRules(): ZoneRules | undefined {
  return rulesInUse;
}

export function zoneRules(): ZoneRules {
  if (!rulesInUse) throw new Error('The time zone rules have not been loaded');
  return rulesInUse;
}

export function isKnownZone(zone: string): boolean {
  return zoneRules().periodsOf(zone) !== undefined;
}

/** Minutes ahead of UTC. */
export function offsetMinutes(moment: Moment, zone: string, rules: ZoneRules = zoneRules()): number {
  return periodAt(rules, zone, millisecondsOf(moment)).offset;
}

/** What the zone's clocks read, counted as if it were UTC. */
export function wallMilliseconds(moment: Moment, zone: string): number {
  return millisecondsOf(moment) + offsetMinutes(moment, zone) * MINUTE_MS;
}

/** The calendar date in that zone, as `YYYY-MM-DD`. */
export function dateIn(moment: Moment, zone: string): string {
  return utcDate(wallMilliseconds(moment, zone));
}

/** "CST", or "GMT+3" where the zone has no short name. */
export function zoneAbbreviation(moment: Moment, zone: string): string {
  const { abbreviation, offset } = periodAt(zoneRules(), zone, millisecondsOf(moment));
  if (/^[A-Z]/.test(abbreviation)) return abbreviation;
  if (offset === 0) return 'GMT';
  const [hours, minutes] = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  return `GMT${offset < 0 ? '-' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** "Chicago" for America/Chicago. */
export function zoneCity(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** "Chicago time" */
export function zoneLabel(zone: string): string {
  return `${zoneCity(zone)} time`;
}

/** For a name that the rules lack, such as "GMT+05:30": a zone at that offset, and a fixed one if possible. */
export function zoneAtOffset(moment: Moment, offset: number): string {
  const { names } = zoneRules();
  const fixedFirst = [...names.filter((name) => name.startsWith('Etc/')), ...names];
  return fixedFirst.find((name) => offsetMinutes(moment, name) === offset) ?? 'UTC';
}

/** Intl's first use loads its locale data, which takes a slow phone a tenth of a second. */
function runtimeZone(): string | undefined {
  const { Temporal } = globalThis as { Temporal?: { Now: { timeZoneId(): string } } };
  return Temporal ? Temporal.Now.timeZoneId() : new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

let here = { key: '', zone: '' };

/** Asking is slow and lists ask for each row, so it is asked again only each hour or once the clock has shifted. */
export function deviceZone(): string {
  const now = new Date();
  const offset = -now.getTimezoneOffset();
  const key = `${Math.floor(now.getTime() / HOUR_MS)} ${offset} ${zoneRules().version}`;
  if (here.key !== key) {
    const named = runtimeZone();
    here = { key, zone: named && isKnownZone(named) ? named : zoneAtOffset(now, offset) };
  }
  return here.zone;
}

/** Whether clocks in the two zones read differently at that moment, so that the screen must name the zone. */
export function zonesDiffer(moment: Moment, zone: string, otherZone: string): boolean {
  return offsetMinutes(moment, zone) !== offsetMinutes(moment, otherZone);
}
