import { earliestInstant, resolveClockTime, type ClockTime, type ShowDay } from '../time/clock';
import { later } from '../time/instants';
import { offsetMinutes, zoneAbbreviation, zoneLabel, zonesDiffer } from '../time/zones';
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

/** Vancouver, Edmonton and Winnipeg have since left their regions' clocks, and people there keep the old names. */
const BEFORE_PARTING = '2025-07-01T12:00:00.000Z';

const ZONE_BY_NAME = new Map(
  Object.entries(NAMES_BY_ZONE).flatMap(([zone, names]) => names.map((name) => [name, zone] as const)),
);

// These are never converted, since a name may have several meanings or its date may differ. Each is the show's own
// where one of its zones has the show's clocks. Elsewhere it is refused, so that it cannot pass for part of a label.
const OTHER_NAMES_BY_ZONE = Object.entries({
  'America/Anchorage': 'AKT AKST AKDT',
  'America/Argentina/Buenos_Aires': 'ART',
  'America/Asuncion': 'PYT',
  'America/Bogota': 'COT',
  'America/Caracas': 'VET',
  'America/Halifax': 'AST ADT',
  'America/Lima': 'PET',
  'America/Montevideo': 'UYT',
  'America/Puerto_Rico': 'AST',
  'America/Santiago': 'CLT CLST',
  'America/Sao_Paulo': 'BRT BRST',
  'America/St_Johns': 'NST NDT',
  'America/Toronto': 'HNE HAE',
  'Africa/Johannesburg': 'SAST CAT',
  'Africa/Lagos': 'WAT',
  'Africa/Nairobi': 'EAT',
  'Asia/Bangkok': 'ICT WIB',
  'Asia/Dubai': 'GST',
  'Asia/Jerusalem': 'IST IDT',
  'Asia/Karachi': 'PKT',
  'Asia/Kathmandu': 'NPT',
  'Asia/Kolkata': 'IST',
  'Asia/Riyadh': 'AST',
  'Asia/Singapore': 'SGT HKT MYT PHT WITA AWST',
  'Asia/Tokyo': 'JST KST',
  'Australia/Adelaide': 'ACST ACDT',
  'Australia/Brisbane': 'AEST',
  'Australia/Sydney': 'AET AEST AEDT',
  'Europe/Athens': 'EET EEST',
  'Europe/Berlin': 'MEZ MESZ',
  'Europe/Lisbon': 'WET WEST',
  'Europe/Moscow': 'MSK TRT',
  'Pacific/Auckland': 'NZT NZST NZDT',
  'Pacific/Honolulu': 'HST HAST',
}).map(([zone, names]) => ({ zone, names: names.split(' ') }));

/** Names that are also words, as in "9PM WET LEG". */
export const WORDLIKE_NAMES = new Set(['ART', 'CAT', 'COT', 'EAT', 'PET', 'VET', 'WAT', 'WEST', 'WET']);
const ALL_NAMES = new Set([...ZONE_BY_NAME.keys(), ...OTHER_NAMES_BY_ZONE.flatMap(({ names }) => names)]);
/** The names that can mean nothing but a zone when they follow a time in capitals. */
export const ZONE_NAMES = new Set([...ALL_NAMES].filter((name) => !WORDLIKE_NAMES.has(name)));

const OFFSET = String.raw`(?:UTC|GMT) ?[+-]\d[\d:]*`;
/** A regular expression source whose one group is a zone's name, in brackets or not. */
export const ZONE_PATTERN = String.raw`\(?(${OFFSET}|${[...ALL_NAMES].join('|')})\b\)?`;

const REGION = '(eastern|central|mountain|pacific)';
const TIME_WORD = String.raw`(?: standard| daylight)? time\b`;
// Without "time" after it, a region must end its line and not be all of a label: "9pm Mountain" is an act.
const SPELLED_OUT = [
  String.raw`(\d ?(?:[ap]\.?m?\.?)? \(?)${REGION}${TIME_WORD}`,
  String.raw`([a-z]:? \d[\d:. -]{0,12}[ap]\.?m\.? \(?)${REGION}(?=\)|$)`,
  String.raw`(\btimes (?:(?:are|in|shown|listed) ){0,3}\(?)${REGION}(?:${TIME_WORD}|(?=[).]|$))`,
].map((source) => new RegExp(source, 'gi'));

/** "Stream 7pm Eastern" as "Stream 7pm ET". Spaces must be single. */
export function withShortZoneNames(text: string): string {
  const shorten = (_: string, before: string, region: string): string =>
    `${before}${region.charAt(0).toUpperCase()}T`;
  return SPELLED_OUT.reduce((shortened, pattern) => shortened.replace(pattern, shorten), text);
}

const aheadOf = (zone: string, instant: string, day: ShowDay): number =>
  offsetMinutes(instant, day.timezone) - offsetMinutes(instant, zone);

/** How the show's clocks stand to those of a zone that a time names. */
export interface NamedZone {
  /** Minutes that the show's clocks are ahead, by day. */
  shift: number;
  /** False while only one of the two has changed its clocks. */
  holdsAt: (clock: ClockTime) => boolean;
}

/** Whether people at the show would call its own clocks by this name. */
function isOwnName(name: string, timezone: string, midday: string): boolean {
  const seasons = [midday, later(midday, { months: 6 })];
  const standard = Math.min(...seasons.map((instant) => offsetMinutes(instant, timezone)));
  const region = ZONE_BY_NAME.get(name);
  const wasInRegion =
    region !== undefined &&
    zoneAbbreviation(BEFORE_PARTING, timezone) === zoneAbbreviation(BEFORE_PARTING, region) &&
    !zonesDiffer(BEFORE_PARTING, timezone, region);
  return (
    wasInRegion ||
    OTHER_NAMES_BY_ZONE.some(
      ({ zone, names }) => names.includes(name) && !zonesDiffer(midday, timezone, zone),
    ) ||
    Boolean(STANDARD_OFFSETS[name]?.includes(standard)) ||
    seasons.some((instant) => zoneAbbreviation(instant, timezone) === name)
  );
}

/** Undefined for a name that cannot be converted. */
export function zoneNamed(name: string, day: ShowDay): NamedZone | undefined {
  const midday = earliestInstant(HALF_DAY, day);
  const zone = isOwnName(name, day.timezone, midday) ? day.timezone : ZONE_BY_NAME.get(name);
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
