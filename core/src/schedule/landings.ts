// A day keeps one zone, so what follows a journey into another is not on the clocks that the crew then see.
import type { DayLabel } from '../shows/schemas';
import type { ShowDay } from '../time/clock';
import type { HourCycle } from '../time/format';
import { zonesDiffer } from '../time/zones';
import { isForEveryone } from './audience';
import { endDayOf, formatWithZone, readsAsJourney, type ZonedStart } from './journeys';
import type { ItemFields } from './schemas';

export interface Landing {
  at: string;
  day: ShowDay;
}

/**
 * Where and when each journey for everyone ends, latest first. A travel day does not come back, so there one that
 * names no zone, such as the van from the airport, stays in the last.
 */
export function landingsOf(items: readonly ItemFields[], day: ShowDay & Pick<DayLabel, 'kind'>): Landing[] {
  return items
    .filter((item) => readsAsJourney(item, day) && isForEveryone(item))
    .filter((item) => item.startTimezone || item.endTimezone || day.kind !== 'travel')
    .flatMap((item) => (item.endsAt ? { at: item.endsAt, day: endDayOf(item, day) } : []))
    .sort((a, b) => b.at.localeCompare(a.at));
}

/** "7:00 PM MT" after a landing on other clocks than the day's. Or else "". */
export function formatLanded(
  instant: string,
  landings: readonly Landing[],
  day: ShowDay,
  cycle: HourCycle,
): string {
  const landed = landings.find(({ at }) => at <= instant)?.day;
  return landed && zonesDiffer(instant, landed.timezone, day.timezone)
    ? formatWithZone(instant, landed, cycle)
    : '';
}

/** "Starts 7:00 PM MT local time" after a landing on other clocks than the day's, unless it has its own zone. Or else "". */
export function formatLocalStart(
  { startsAt, startTimezone }: ZonedStart,
  landings: readonly Landing[],
  day: ShowDay,
  cycle: HourCycle,
): string {
  const local = startTimezone ? '' : formatLanded(startsAt, landings, day, cycle);
  return local && `Starts ${local} local time`;
}
