import { fold } from '../fold';
import { groupedBy } from '../grouped-by';
import { dateContextFor, findDate, type DateContext, type FoundDate } from '../schedule-files/dates';
import { tidy } from '../tables/source';
import type { Venue } from '../venues/schemas';
import type { TourDayInput, TourDayKind } from './schemas';

type KnownVenue = Pick<Venue, 'id' | 'name' | 'city'>;

export type RoutingLine = { line: number; text: string } & (
  | { kind: 'show'; date: string; venue: KnownVenue }
  | { kind: 'day'; day: TourDayInput }
  | { kind: 'unknown-venue'; date: string; name: string; city: string }
  | { kind: 'problem'; message: string }
);

/** Room for a date, a venue and its city. */
export const ROUTING_LINE_LIMIT = 300;

const SEPARATORS = /[\t,;|]| [-–] /;
const OTHER_DAYS: [TourDayKind, RegExp][] = [
  ['travel', /^travel(?: day)?(?: to)?(?:$|[ ,]+(.*))/i],
  ['off', /^(?:day off|off(?=$|,| in ))(?: in)?(?:$|[ ,]+(.*))/i],
  ['work', /^work day(?: in)?(?:$|[ ,]+(.*))/i],
];

const cellsOf = (text: string): string[] => text.split(SEPARATORS).map(tidy).filter(Boolean);
const wordsOf = (text: string): string => fold(cellsOf(text).join(' '));

function waysToName(venue: KnownVenue): { words: string; venue: KnownVenue }[] {
  const { name, city } = venue;
  return [...new Set([name, `${name} ${city}`, `${city} ${name}`].map(wordsOf))].map((words) => ({
    words,
    venue,
  }));
}

function dateOfLine(written: string, context: DateContext): FoundDate | null {
  const text = cellsOf(written).join(', ');
  // A short date such as 3/12 only counts as one when it stands alone.
  const [, short = '', rest = ''] = /^(\d\d?\/\d\d?)[ ,]+(.*)$/.exec(text) ?? [];
  const found = findDate(short, context);
  return found ? { ...found, rest } : findDate(text, context);
}

/** Reads a routing list: a line for each date, with a venue, "Travel", "Day off" or "Work day". */
export function readRouting(text: string, venues: readonly KnownVenue[], tourStart: string): RoutingLine[] {
  const byWords = groupedBy(venues.flatMap(waysToName), ({ words }) => words);

  const lines = text.split(/\r\n?|\n/);
  const context = dateContextFor(
    lines.map((line) => line.trim().split(/[\s,;]/, 1)[0] ?? ''),
    tourStart,
  );
  return lines.flatMap((written, index): RoutingLine[] => {
    const source = { line: index + 1, text: tidy(written.slice(0, ROUTING_LINE_LIMIT)) };
    const problem = (message: string): RoutingLine[] => [{ ...source, kind: 'problem', message }];
    if (written.trimEnd().length > ROUTING_LINE_LIMIT) {
      return problem(`A line can be at most ${ROUTING_LINE_LIMIT} characters`);
    }
    if (!source.text) return [];
    const found = dateOfLine(written.trimEnd(), context);
    if (!found) return problem('Start the line with a date, such as Mar 12');

    const { date } = found;
    // A year that is left out follows on from the line before, however long the tour.
    context.showDate = date;
    const place = cellsOf(found.rest.replace(/^[ :–-]+/, '')).join(', ');
    if (!place) return problem('Add a venue, Travel or Day off');

    const [named, namesake] = byWords.get(wordsOf(place)) ?? [];
    if (namesake) return problem('More than one venue has that name. Add the city');
    if (named) return [{ ...source, kind: 'show', date, venue: named.venue }];
    for (const [kind, wording] of OTHER_DAYS) {
      const match = wording.exec(place);
      if (match) return [{ ...source, kind: 'day', day: { kind, date, city: match[1] || null } }];
    }
    const [name = place, city = ''] = cellsOf(place);
    return [{ ...source, kind: 'unknown-venue', date, name, city }];
  });
}
