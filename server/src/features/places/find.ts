import { mayBeAirportCode } from '@crew/core/places/airport-code';
import type { Gazetteer, Place } from '@crew/core/places/schemas';
import { DAY_MS } from '@crew/core/time/dates';
import { isKnownZone, offsetMinutes } from '@crew/core/time/zones';
import { areasNamed, townsNamed, type Entry } from './gazetteer';

/** A town is taken for granted over namesakes on other clocks when it is this many times their size. */
const CLEAR_LEAD = 10;
/** At this many times, it is not even called a guess. */
const BEYOND_DOUBT = 100;
/** How much larger a town counts in a country that the routing visits. */
const ON_THE_ROUTE = 100;
/** The gazetteer lacks many places this small, so a name alone may mean one that it does not list. */
const SMALL_TOWN = 20_000;
/** A name that may be an airport's code is believed only of a town this large. */
const METROPOLIS = 1_000_000;
const LONGEST_AREA_NAME = 3;
const MOST_CHOICES = 5;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

const isIn = (entry: Entry, areas: Entry[]): boolean =>
  areas.some(({ country, region }) => country === entry.country && (!region || region === entry.region));

const within = (entries: Entry[], areaNames: string[]): Entry[] =>
  areaNames.map(areasNamed).reduce((left, areas) => left.filter((entry) => isIn(entry, areas)), entries);

interface Candidates {
  kind: Place['kind'];
  entries: Entry[];
  /** A state or country was given. */
  qualified: boolean;
}

/** Each way to take the text as a town and its areas, since "Dallas TX" has no comma. */
function splitsOf(city: string): string[][] {
  const [town = '', ...areas] = city
    .split(/[,()]/)
    .map((part) => part.trim())
    .filter(Boolean);
  const words = town.split(/[ /]+/);
  const cuts = Array.from(
    { length: Math.min(LONGEST_AREA_NAME, words.length - 1) },
    (_, count) => -count - 1,
  );
  return [
    [town, ...areas],
    ...cuts.map((cut) => [words.slice(0, cut).join(' '), words.slice(cut).join(' '), ...areas]),
    // "Minneapolis/St. Paul"
    ...(town.includes('/') ? [[town.slice(0, town.indexOf('/')), ...areas]] : []),
  ];
}

function candidatesFor(city: string): Candidates | undefined {
  const splits = splitsOf(city);
  const [first = '', ...rest] = splits[0] ?? [];
  const area = within(areasNamed(first), rest);
  for (const [town = '', ...areas] of splits) {
    const entries = within(townsNamed(town), areas);
    // "Germany" and "Texas" are villages too.
    const isVillage = entries.every(({ population }) => population < SMALL_TOWN);
    if (isVillage && areas.length === 0 && area.length > 0) break;
    if (entries.length > 0) return { kind: 'town', entries, qualified: areas.length > 0 };
  }
  if (area.length > 0) return { kind: 'area', entries: area, qualified: false };
  const [nearest, ...wider] = rest.filter((name) => areasNamed(name).length > 0);
  return nearest ? { kind: 'lost', entries: within(areasNamed(nearest), wider), qualified: true } : undefined;
}

function describe({ name, region, country }: Entry, kind: Place['kind']): string {
  const countryName = countryNames.of(country) ?? country;
  const parts = [
    name,
    kind === 'town' && country !== 'GB' && !name.includes(',') && region,
    !(country === 'US' && kind === 'town') && countryName,
  ];
  return [...new Set(parts)].filter(Boolean).join(', ');
}

/** Zones that read the same through the coming year count as one, so Portland, ME and Portland, MI need no question. */
export function gazetteerAt(now: Date): Gazetteer {
  const clocks = new Map<string, string>();
  function clockOf(zone: string): string {
    const weeks = (): number[] =>
      Array.from({ length: 53 }, (_, week) => offsetMinutes(now.getTime() + week * 7 * DAY_MS, zone));
    const clock = clocks.get(zone) ?? weeks().join();
    clocks.set(zone, clock);
    return clock;
  }

  return {
    isArea: (text) => areasNamed(text).length > 0,

    find(city, countries = new Set()) {
      const { kind = 'lost', entries = [], qualified = false } = candidatesFor(city) ?? {};
      const weight = ({ population, country }: Entry): number =>
        (population + 1) * (countries.has(country) ? ON_THE_ROUTE : 1);
      // CO is Colorado on a tour of the United States, whatever the size of Colombia.
      const onRoute = kind === 'town' ? [] : entries.filter(({ country }) => countries.has(country));
      const ranked = (onRoute.length > 0 ? onRoute : entries)
        .filter(({ zone }) => isKnownZone(zone))
        .sort((a, b) => weight(b) - weight(a));
      const leaders = ranked.filter(
        (entry) => entry === ranked.find(({ zone }) => clockOf(zone) === clockOf(entry.zone)),
      );
      const [best, rival] = leaders;
      if (!best) return undefined;
      // The size of a state's zones says nothing about where an unlisted town is.
      const isClear = !rival || (kind === 'town' && weight(best) >= CLEAR_LEAD * weight(rival));
      // In "Modugno (BA)" the code is a province that is not listed, and not Bosnia.
      const isOffRoute = kind === 'lost' && countries.size > 0 && onRoute.length === 0;
      const mayBeAirport = mayBeAirportCode(city) && (kind !== 'town' || weight(best) < METROPOLIS);
      const isDoubtful =
        isOffRoute || mayBeAirport || (kind === 'town' && !qualified && weight(best) < SMALL_TOWN);
      const hasNamesake = rival !== undefined && best.population < BEYOND_DOUBT * rival.population;
      const timezone = isClear && !isDoubtful ? best.zone : null;
      return {
        kind,
        qualified,
        timezone,
        guessed:
          timezone !== null &&
          (hasNamesake || kind !== 'town' || (!qualified && best.population < SMALL_TOWN)),
        choices: leaders
          .slice(0, MOST_CHOICES)
          .map((entry) => ({ timezone: entry.zone, place: describe(entry, kind) })),
        country: best.country,
        population: best.population,
      };
    },
  };
}
