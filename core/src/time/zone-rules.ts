/** A stretch of time in which a zone's clocks do not change. */
export interface ZonePeriod {
  /** When the next one begins, in milliseconds since 1970. Infinity for the last. */
  until: number;
  /** Minutes ahead of UTC. */
  offset: number;
  /** As IANA writes it: "CST", or "+03" where there is no short name. */
  abbreviation: string;
}

/** One release of the IANA time zone database. */
export interface ZoneRules {
  /** Such as "2026f". */
  version: string;
  names: string[];
  /** In order, for a name in any letter case. Ask `once` when going through every zone: all of them fill 15 MB. */
  periodsOf: (zone: string, once?: 'once') => ZonePeriod[] | undefined;
}

/** Dates run from 1970 to 2199, and the last night a little longer. */
export const END_OF_RULES = Date.UTC(2200, 1);

/** The header in which every answer of the server names its rules' version. */
export const ZONE_RULES_HEADER = 'zone-rules';

/** A zone is read when it is first asked for, since a tour needs a handful of the six hundred. */
export function zoneRulesFrom(
  version: string,
  names: string[],
  read: (name: string) => ZonePeriod[],
): ZoneRules {
  const spellings = new Map(names.map((name) => [name.toLowerCase(), name]));
  const alreadyRead = new Map<string, ZonePeriod[]>();
  function periodsOf(zone: string, once?: 'once'): ZonePeriod[] | undefined {
    const name = spellings.get(zone.toLowerCase());
    if (name === undefined) return undefined;
    if (once) return read(name);
    if (!alreadyRead.has(name)) alreadyRead.set(name, read(name));
    return alreadyRead.get(name);
  }
  return { version, names, periodsOf };
}

export function periodAt(rules: ZoneRules, zone: string, milliseconds: number): ZonePeriod {
  const periods = rules.periodsOf(zone) ?? [];
  let [low, high] = [0, periods.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((periods[middle]?.until ?? Infinity) <= milliseconds) low = middle + 1;
    else high = middle;
  }
  const period = periods[low];
  if (!period) throw new Error(`There are no rules for the time zone ${zone}`);
  return period;
}

/** Whether the two sets ever put a zone's clocks differently, from a moment on. */
export function rulesDiffer(a: ZoneRules, b: ZoneRules, zone: string, from: number): boolean {
  const [first, second] = [a.periodsOf(zone), b.periodsOf(zone)];
  if (!first || !second) return false;
  const changes = [...first, ...second].map(({ until }) => until);
  return [from, ...changes.filter((until) => until > from && until < END_OF_RULES)].some(
    (moment) => periodAt(a, zone, moment).offset !== periodAt(b, zone, moment).offset,
  );
}
