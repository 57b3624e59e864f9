import moment from 'moment-timezone';
import { zoneRulesFrom, type ZonePeriod, type ZoneRules } from './zone-rules';

/** The package counts minutes behind UTC, with fractions for the local mean times of the past. */
export function periodsOfPackage(zone: moment.UnpackedZone | null): ZonePeriod[] {
  if (!zone) return [];
  return zone.untils.map((until, index) => ({
    until,
    offset: 0 - Math.round(zone.offsets[index] ?? 0),
    abbreviation: zone.abbrs[index] ?? '',
  }));
}

/** The rules that this release ships. Only a relative import finds the web twin, so the client asks `zones`. */
export const builtInRules: ZoneRules | undefined = zoneRulesFrom(
  moment.tz.dataVersion,
  moment.tz.names(),
  (name) => periodsOfPackage(moment.tz.zone(name)),
);
