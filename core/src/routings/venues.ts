import { groupedBy } from '../grouped-by';
import { placeKey } from '../places/names';
import { cityParts, townOf } from '../places/town';
import { zonesDiffer } from '../time/zones';
import type { KnownVenue, ReadDay } from './schemas';

type Named = Pick<ReadDay, 'venueName' | 'city' | 'timezone' | 'date'>;

const COMMON_WORDS =
  /\b(?:theatre|hall|club|arena|centre|ballroom|room|bar|lounge|music|live|auditorium|at|of)\b/g;
const ALIKE = 0.7;

function pairsIn(key: string): Set<string> {
  const letters = key.replace(/ /g, '');
  return new Set([...letters].slice(1).map((_, index) => letters.slice(index, index + 2)));
}

/** "Ryman" and "Ryman Auditorium", or one with a slip in it. */
function areAlike(name: string, other: string): boolean {
  const [a = '', b = ''] = [name, other].map((each) =>
    placeKey(each).replace(COMMON_WORDS, '').replace(/ +/g, ' ').trim(),
  );
  if (!a || !b) return false;
  if (` ${a} `.includes(` ${b} `) || ` ${b} `.includes(` ${a} `)) return true;
  const [ours, theirs] = [pairsIn(a), pairsIn(b)];
  return 2 * [...ours].filter((pair) => theirs.has(pair)).length >= ALIKE * (ours.size + theirs.size);
}

function isInCity(venue: KnownVenue, { city, timezone, date }: Named): boolean {
  const [ours, theirs] = [cityParts(venue.city), cityParts(city ?? '')];
  if (ours.join(' ') === theirs.join(' ')) return true;
  // Springfield, IL is not Springfield, MO, and a saved "Portland" on Pacific time is not Portland, ME.
  const isOtherState = ours[1] && theirs[1] && ours[1] !== theirs[1];
  const isOtherClock =
    timezone && venue.timezone && zonesDiffer(`${date}T12:00:00Z`, timezone, venue.timezone);
  return townOf(venue.city) === townOf(city) && !isOtherState && !isOtherClock;
}

/** The saved venues, and those that a routing adds as it goes. */
export class VenueIndex {
  private readonly byName: Map<string, KnownVenue[]>;
  private readonly byTown: Map<string, KnownVenue[]>;

  constructor(venues: readonly KnownVenue[]) {
    this.byName = groupedBy(venues, ({ name }) => placeKey(name));
    this.byTown = groupedBy(venues, ({ city }) => townOf(city));
  }

  add(venue: KnownVenue): void {
    for (const [index, key] of [
      [this.byName, placeKey(venue.name)],
      [this.byTown, townOf(venue.city)],
    ] as const)
      index.set(key, [...(index.get(key) ?? []), venue]);
  }

  /** Without a city, a name must be that of one venue only. */
  same(day: Named): KnownVenue | undefined {
    const named = this.byName.get(placeKey(day.venueName ?? '')) ?? [];
    if (!day.city) return named.length === 1 ? named[0] : undefined;
    const exact = named.find(({ name, city }) => name === day.venueName && city === day.city);
    return exact ?? named.find((venue) => isInCity(venue, day));
  }

  similar({ venueName, city }: Named): KnownVenue | undefined {
    return this.byTown.get(townOf(city))?.find(({ name }) => areAlike(name, venueName ?? ''));
  }
}
