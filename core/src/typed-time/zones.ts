import { earliestInstant, resolveClockTime, type ClockTime, type ShowDay } from '../time/clock';
import { later } from '../time/instants';
import { offsetMinutes, zoneLabel } from '../time/zones';
import { HALF_DAY } from './notation';

// People write EST all year, so a name stands for its region's clocks and not for one offset.
const NAMES_BY_ZONE = {
  'America/New_York': ['ET', 'EST', 'EDT'],
  'America/Chicago': ['CT', 'CST', 'CDT'],
  'America/Denver': ['MT', 'MST', 'MDT'],
  'America/Los_Angeles': ['PT', 'PST', 'PDT'],
  'Europe/Berlin': ['CET', 'CEST'],
  'Europe/London': ['BST'],
  UTC: ['UTC', 'GMT'],
};
/** Where a show's standard time has one of these offsets, the name means its own clocks, as MST does in Phoenix. */
const STANDARD_OFFSETS: Record<string, number[]> = { EST: [-300], CST: [-360, 480], MST: [-420], GMT: [0] };

/** The zones that a time can name, whose rules are needed whatever the show's own zone. */
export const NAMED_ZONES = Object.keys(NAMES_BY_ZONE);

const ZONE_BY_NAME = new Map(
  Object.entries(NAMES_BY_ZONE).flatMap(([zone, names]) => names.map((name) => [name, zone] as const)),
);
export const ZONE_NAMES = new Set(ZONE_BY_NAME.keys());

// Recognised only so that they are refused, and never pass for part of a label.
const OTHER_NAMES = String.raw`(?:UTC|GMT) ?[+-]\d[\d:]*|A[CEW]?[SD]T|(?:AK|NZ|N)[SD]T|[HIJK]ST|EES?T|SGT|HKT`;
/** A regular expression source whose one group is a zone's name, in brackets or not. */
export const ZONE_PATTERN = String.raw`\(?(${OTHER_NAMES}|${[...ZONE_NAMES].join('|')})\b\)?`;

const aheadOf = (zone: string, instant: string, day: ShowDay): number =>
  offsetMinutes(instant, day.timezone) - offsetMinutes(instant, zone);

/** How the show's clocks stand to those of a zone that a time names. */
export interface NamedZone {
  /** Minutes that the show's clocks are ahead, by day. */
  shift: number;
  /** False while only one of the two has changed its clocks. */
  holdsAt: (clock: ClockTime) => boolean;
}

/** Undefined for a name that cannot be converted. */
export function zoneNamed(name: string, day: ShowDay): NamedZone | undefined {
  const midday = earliestInstant(HALF_DAY, day);
  const seasons = [midday, later(midday, { months: 6 })];
  const standard = Math.min(...seasons.map((instant) => offsetMinutes(instant, day.timezone)));
  const zone = STANDARD_OFFSETS[name]?.includes(standard) ? day.timezone : ZONE_BY_NAME.get(name);
  if (!zone) return undefined;
  const shift = aheadOf(zone, midday, day);
  const holdsAt = (clock: ClockTime): boolean =>
    (shift === 0 || resolveClockTime(clock, day).kind === 'exact') &&
    aheadOf(zone, earliestInstant(clock, day), day) === shift;
  return { shift, holdsAt };
}

export function zoneAdvice(day: ShowDay): string {
  return `Use ${zoneLabel(day.timezone)}`;
}
