import { MINUTE_MS } from './dates';
import type { PackedRules, PackedZone } from './packed-rules-schema';
import { END_OF_RULES, zoneRulesFrom, type ZonePeriod, type ZoneRules } from './zone-rules';

const RADIX = 36;

function packZone(all: ZonePeriod[]): Omit<PackedZone, 'names'> {
  const clocks: PackedZone['clocks'] = [];
  const periods: string[] = [];
  let start = 0;
  for (const { until, ...clock } of all.filter(({ until }) => until > 0)) {
    const known = clocks.findIndex(
      ({ offset, abbreviation }) => offset === clock.offset && abbreviation === clock.abbreviation,
    );
    const place = (known < 0 ? clocks.push(clock) - 1 : known).toString(RADIX);
    if (until >= END_OF_RULES) return { clocks, periods: [...periods, place].join(' ') };
    const end = Math.round(until / MINUTE_MS);
    periods.push(place + (end - start).toString(RADIX));
    start = end;
  }
  throw new Error('A time zone has no last period');
}

function unpackZone({ clocks, periods }: PackedZone): ZonePeriod[] {
  let until = 0;
  return periods.split(' ').flatMap((period) => {
    until += period.length > 1 ? parseInt(period.slice(1), RADIX) * MINUTE_MS : Infinity;
    const clock = clocks[parseInt(period.charAt(0), RADIX)];
    return clock ? { ...clock, until } : [];
  });
}

export function packRules({ version, names, periodsOf }: ZoneRules): PackedRules {
  const zones = new Map<string, PackedZone>();
  for (const name of names) {
    const zone = packZone(periodsOf(name, 'once') ?? []);
    const key = JSON.stringify(zone);
    zones.set(key, { names: [...(zones.get(key)?.names ?? []), name], ...zone });
  }
  return { version, zones: [...zones.values()] };
}

export function unpackRules({ version, zones }: PackedRules): ZoneRules {
  const byName = new Map(zones.flatMap((zone) => zone.names.map((name) => [name, zone] as const)));
  return zoneRulesFrom(version, [...byName.keys()], (name) => {
    const zone = byName.get(name);
    return zone ? unpackZone(zone) : [];
  });
}
