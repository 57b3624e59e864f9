// What the words after a date say: the kind of day, its venue and its city, in whichever order they come.
import { placeKey } from '../places/names';
import type { Gazetteer } from '../places/schemas';
import type { ReadDay } from './schemas';

export interface Wording extends Pick<ReadDay, 'kind' | 'title' | 'venueName' | 'city' | 'guesses'> {
  notes: string[];
}

export interface Lookups {
  gazetteer: Gazetteer;
  /** The `placeKey` of each saved venue's name. */
  venueKeys: ReadonlySet<string>;
}

/** The text between two separators. A comma or a bracket continues its phrase, and the others start a new one. */
interface Part {
  text: string;
  /** What stood before it. */
  joint: string;
  startsPhrase: boolean;
}

const SEPARATOR = /(\s*(?:[\t;|•·@–—]|\s-+|-+\s|\s\/+\s|:\s|\s\s)[\s;|@–—-]*|\s*,\s*|\s*(?=\([^()]*\)))/;
const MOST_PARTS = 12;
const MOST_WORDS = 12;
/** A town's name with nothing beside it is believed from this size. */
const CITY = 20_000;
const FOOTNOTE_MARKS = /^[\s*^#+~†‡§%=:,.-]+|[\s*^#+~†‡§%=:,-]+$/g;
const ASIDE =
  /^(?:\(.*\)$|\[.*\]$|w\/|with |feat\b|tix$|(?:buy |get )?tickets\b|sold out|https?:|\d\d?(?:[:.]\d\d)? ?(?:[ap]\.?m\.?)?$)/i;
const SUPPORT = /\s(?=w\/|\[|\*{0,3}sold out)/gi;

const OTHER_DAYS: [ReadDay['kind'], RegExp][] = [
  [
    'travel',
    /^((?:travel(?:l?ing)?|drive|driving|fly|flight|ferry|transit)(?: day| home)?)(?:$| to (.+))|^(travel(?: day)?) (.+)/i,
  ],
  [
    'off',
    /^(day off|off day|off|dark|(?:rest|free|dark) day|no show)(?:$| in (.+))|^(day off|off day) (.+)/i,
  ],
  [
    'work',
    /^((?:work|press|promo|production|tech|build|rehearsal) days?|rehearsals?|press|promo|load[ -]in(?: day)?|pre-?(?:production|rig))(?:$| in (.+))/i,
  ],
];

export function otherDayIn(text: string): { kind: ReadDay['kind']; name: string; where: string } | undefined {
  for (const [kind, pattern] of OTHER_DAYS) {
    const [whole, name, where, looseName = '', looseWhere = ''] = pattern.exec(text) ?? [];
    if (whole) return { kind, name: name ?? looseName, where: where ?? looseWhere };
  }
  return undefined;
}

export const withoutMarks = (text: string): string => text.replace(FOOTNOTE_MARKS, '');

function partsOf(text: string): Part[] {
  const pieces = `\t${text.replace(SUPPORT, '\t').replace(/\) (?=[\p{L}\d])/gu, ')\t')}`.split(SEPARATOR);
  const parts: Part[] = [];
  for (let index = 1; index < pieces.length; index += 2) {
    const [joint = '', piece = ''] = [pieces[index], withoutMarks(pieces[index + 1] ?? '')];
    // "Austin, Texas, at Moody Center". A venue's own "At" has a capital.
    if (piece.startsWith('at ')) parts.push({ text: piece.slice(3), joint: ' @ ', startsPhrase: true });
    else if (piece) parts.push({ text: piece, joint, startsPhrase: !/^(?: ?, ?| ?)$/.test(joint) });
  }
  return parts;
}

const joined = (parts: Part[]): string =>
  parts.map(({ text, joint }, index) => (index > 0 ? joint.replace(/\s+/g, ' ') + text : text)).join('');

function phrasesOf(parts: Part[]): Part[][] {
  const phrases: Part[][] = [];
  for (const part of parts) {
    const last = phrases.at(-1);
    if (last && !part.startsPhrase && !ASIDE.test(part.text)) last.push(part);
    else phrases.push([part]);
  }
  return phrases;
}

interface CityReading {
  city: string;
  /** The town's size, which a state or country beside it outweighs. */
  weight: number;
  isListed: boolean;
  others: Part[];
}

const QUALIFIED = 1e9;

/** Each part that could be the city, with the states and countries beside it. Likeliest first. */
function cityReadings(parts: Part[], { gazetteer, venueKeys }: Lookups): CityReading[] {
  const bare = parts.map(({ text }) => text.replace(/^\((.*)\)$/, '$1'));
  const isArea = bare.map((text, index) => index < MOST_PARTS && gazetteer.isArea(text));
  const readings = bare.slice(0, MOST_PARTS).flatMap((town, index): CityReading[] => {
    // "Tampa (Ybor City), FL"
    const skipped = Number(!isArea[index + 1] && parts[index + 1]?.text !== bare[index + 1]);
    const next = index + 1 + skipped;
    const after = isArea[next] ? (isArea[next + 1] ? [next, next + 1] : [next]) : [];
    const choices = [after, after.slice(0, 1), isArea[index - 1] ? [index - 1] : [], []];
    const distinct = [...new Map(choices.map((areas) => [areas.join(), areas])).values()];
    return distinct.flatMap((areas): CityReading[] => {
      const city = [town, ...areas.map((each) => bare[each])].join(', ');
      const place = gazetteer.find(city);
      if (!place || place.kind === 'area' || (place.kind === 'lost' && areas[0] !== next)) return [];
      const isListed = place.kind === 'town';
      if (!isListed && (isArea[index] || ASIDE.test(town))) return [];
      const isQualified = areas.length > 0 || (isListed && place.qualified);
      if (!isQualified && venueKeys.has(placeKey(town)) && parts.length === 1) return [];
      // An unlisted town beside a name such as New York or Luxembourg is more likely a venue in that city.
      const isBesideCity =
        !isListed && (bare[next]?.length ?? 0) > 3 && gazetteer.find(bare[next] ?? '')?.kind === 'town';
      const size = isListed ? place.population : 0;
      const weight = isBesideCity
        ? 0
        : size + (isQualified ? QUALIFIED * (1 + Number(isListed) + areas.length) : 0);
      const others = parts.flatMap((part, each) => {
        if (each === index || areas.includes(each)) return [];
        return each === (areas.at(-1) ?? index) + 1 ? { ...part, startsPhrase: true } : part;
      });
      return [{ city, weight, isListed, others }];
    });
  });
  return readings.sort((a, b) => b.weight - a.weight);
}

const namesIn = (parts: Part[]): Part[][] => phrasesOf(parts).filter((phrase) => !ASIDE.test(joined(phrase)));

/** For "Dallas, TX House of Blues" and "The Roxy in Boston", where only the gazetteer says where one ends. */
function readRunTogether(parts: Part[], lookups: Lookups): CityReading | undefined {
  const readings = parts.slice(0, 3).flatMap((part, index) => {
    const words = part.text.split(' ');
    return words.slice(1, MOST_WORDS).flatMap((_, cut) => {
      const head = {
        ...part,
        text: words
          .slice(0, cut + 1)
          .join(' ')
          .replace(/ (?:in|at)$/, ''),
      };
      const tail = {
        text: words
          .slice(cut + 1)
          .join(' ')
          .replace(/^(?:in|at) /, ''),
        joint: ' ',
        startsPhrase: true,
      };
      return cityReadings([...parts.slice(0, index), head, tail, ...parts.slice(index + 1, 4)], lookups)
        .slice(0, 1)
        .map((reading) => ({ ...reading, others: [...reading.others, ...parts.slice(4)] }));
    });
  });
  const isSound = ({ isListed, weight, others }: CityReading): boolean =>
    isListed && weight >= CITY * 5 && namesIn(others).length === 1;
  return readings.filter(isSound).sort((a, b) => b.city.length - a.city.length)[0];
}

function readPlace(parts: Part[], lookups: Lookups): Omit<Wording, 'kind' | 'title'> {
  if (lookups.venueKeys.has(placeKey(joined(parts))))
    return { venueName: joined(parts), city: null, notes: [], guesses: [] };
  const guesses: string[] = [];
  const [best, ...rivals] = cityReadings(parts, lookups);
  const isBare = !best || namesIn(best.others).length === 0;
  const hasStrayCode = best?.others.some(
    ({ joint, text }) => joint.includes(',') && /^[A-Z]{2,3} /.test(text),
  );
  const together = isBare || hasStrayCode ? readRunTogether(parts, lookups) : undefined;
  const split = isBare || together?.city.startsWith(`${best?.city},`) ? together : undefined;
  const reading = split ?? best;
  if (split) guesses.push('Nothing separates the venue from the city');
  const rival = rivals.find(
    ({ city, weight }) => weight >= CITY && !best?.city.includes(city.split(',')[0] ?? ''),
  );
  if (best && !split && best.weight < QUALIFIED && rival) guesses.push(`${rival.city} is a city too`);

  let [city, others] = [reading?.city ?? null, reading?.others ?? parts];
  const last = others.filter(({ text }) => !ASIDE.test(text)).slice(1)[0];
  if (!city && last) {
    [city, others] = [last.text, others.filter((part) => part !== last)];
    guesses.push('No city that is known was found, so the venue was taken to come first');
  }
  const names = namesIn(others);
  const whole = joined(names.flat());
  const isSaved = (text: string): boolean => lookups.venueKeys.has(placeKey(text));
  const venue = isSaved(whole)
    ? names.flat()
    : (names.find((name) => isSaved(joined(name)) || name[0]?.joint.includes('@')) ?? names[0] ?? []);
  if (names.length > 1 && !isSaved(whole))
    guesses.push('The line has more than one name that could be the venue');
  const notes = phrasesOf(others.filter((part) => !venue.includes(part))).map(joined);
  return { venueName: joined(venue) || null, city, notes, guesses };
}

export function readWording(text: string, lookups: Lookups): Wording {
  const parts = partsOf(text);
  const named = parts.find((part) => otherDayIn(part.text) && !lookups.venueKeys.has(placeKey(part.text)));
  const other = named && otherDayIn(named.text);
  if (!other) return { ...readPlace(parts, lookups), kind: 'show', title: null };

  const rest = parts.flatMap((part) => (part === named ? partsOf(other.where) : part));
  // Of "Dallas - Austin" on a travel day, the last is where it ends.
  const [reading] = cityReadings(rest, lookups);
  const lastPhrase =
    other.kind === 'travel' ? cityReadings(phrasesOf(rest).at(-1) ?? [], lookups)[0] : undefined;
  const [first = [], ...later] = phrasesOf(rest);
  const found = lastPhrase
    ? { city: lastPhrase.city, others: [...phrasesOf(rest).slice(0, -1).flat(), ...lastPhrase.others] }
    : (reading ??
      (other.where ? { city: joined(first), others: later.flat() } : { city: null, others: rest }));
  return {
    kind: other.kind,
    title: other.kind === 'work' && !/^work/i.test(other.name) ? other.name : null,
    venueName: null,
    city: found.city,
    notes: phrasesOf(found.others).map(joined),
    guesses: [],
  };
}
