import { NAME_LIMIT } from '../fields';
import type { Gazetteer } from '../places/schemas';
import { readColumns, type ListPreview } from '../tables/lists';
import type { Tab } from '../tables/source';
import { formatDayWithYear } from '../time/dates';
import { dateIn } from '../time/zones';
import { isOnWrongWeekday, placeDates } from './dates';
import { entriesOf, type Entry } from './entries';
import { zoneGuess } from './guesses';
import type { ReadDay, RoutingPreview, RoutingQuery } from './schemas';
import type { Lookups } from './wording';

export interface RoutingReading
  extends Pick<ListPreview, 'source' | 'table'>, Pick<RoutingPreview, 'dateOrder'> {
  days: ReadDay[];
}

const CALLED_OFF = /\b(?:cancell?ed|postponed|abgesagt)\b/i;
const NOTE_LIMIT = 500;

/** The countries of the cities that leave no doubt, which settle those that do. */
function countriesOf(entries: Entry[], gazetteer: Gazetteer): Set<string> {
  const places = entries.map(({ wording }) => gazetteer.find(wording.city ?? ''));
  return new Set(places.flatMap((place) => (place?.kind === 'town' && place.timezone ? place.country : [])));
}

function reasonToLeaveOut({ source, wording }: Entry, dates: string[]): string | null {
  if (dates.length === 0) return 'Its date is not in the calendar, or its dates do not run forward';
  if (CALLED_OFF.test(source.text)) return 'It says that it is called off';
  if (wording.kind === 'show' && !wording.venueName && !wording.city) return 'It has only a date';
  const isLong = [wording.venueName, wording.city].some((text) => text && text.length > NAME_LIMIT);
  if (isLong) return `A name can be at most ${NAME_LIMIT} characters`;
  return wording.notes.join('. ').length > NOTE_LIMIT
    ? `Its notes can be at most ${NOTE_LIMIT} characters`
    : null;
}

/** Proposes a day for each date of a routing. Whatever gives none is in `source`, with the reason. */
export function readRouting(
  tab: Tab,
  lookups: Lookups,
  tourStart: string,
  query: RoutingQuery = {},
): RoutingReading {
  const { entries, source, table } = entriesOf(tab, lookups, readColumns(query.columns));
  const placed = placeDates(
    entries.map(({ written }) => written),
    tourStart,
    query.dateOrder,
  );
  const countries = countriesOf(entries, lookups.gazetteer);

  const instants = new Map(tab.rows.map(({ line, instant }) => [line, instant]));

  const days = entries.flatMap((entry, index): ReadDay[] => {
    const written = placed.dates[index] ?? [];
    entry.source.leftOut = reasonToLeaveOut(entry, written);
    if (entry.source.leftOut) return [];
    const { notes, guesses, ...wording } = entry.wording;
    // A travel day's times are those of where it starts.
    const place =
      wording.kind === 'travel' ? undefined : lookups.gazetteer.find(wording.city ?? '', countries);
    const isUnplaced = ['off', 'work'].includes(wording.kind) && wording.city && !place?.timezone;
    const instant = instants.get(entry.source.line);
    const dates = instant && place?.timezone ? [dateIn(instant, place.timezone)] : written;
    const [first = ''] = dates;
    return dates.map((date) => ({
      ...wording,
      line: entry.source.line,
      date,
      timezone: place?.timezone ?? null,
      zoneFollows: wording.kind !== 'show' && !place?.timezone,
      note: notes.filter(Boolean).join('. ') || null,
      zoneChoices: place?.choices ?? [],
      guesses: [
        ...(isOnWrongWeekday(entry.written, dates)
          ? [`The line names another weekday than ${formatDayWithYear(first)}`]
          : []),
        ...(dates.length > 1 ? [`One of ${dates.length} dates on this line`] : []),
        ...(instant?.endsWith('Z') && !place?.timezone
          ? ['Its date is the one in UTC, and may be a day out']
          : []),
        ...guesses,
        ...zoneGuess(place),
        ...(isUnplaced ? ['Its city does not settle its zone, so it has that of the days around it'] : []),
      ],
    }));
  });
  return {
    days,
    source,
    table: table && { columns: table.columns, key: table.key },
    dateOrder: placed.guessed,
  };
}
