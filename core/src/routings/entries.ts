// A routing's tab as entries: each is a line or row with its dates as written and what its words say.
import { weekdayNamed } from '../schedule-files/dates';
import { cellOf, positionOf, readTable, type Field, type Table } from '../tables/columns';
import { LIST_LINE_LIMIT, shownAs, tidyRows, type SourceLine } from '../tables/lists';
import type { ColumnChoice } from '../tables/schemas';
import { tidy, type SourceRow, type Tab } from '../tables/source';
import type { RoutingField } from './fields';
import { otherDayIn, readWording, withoutMarks, type Lookups, type Wording } from './wording';
import { findDates, monthHeading, takeDates, type WrittenDates } from './written-dates';

export interface Entry {
  /** Its `leftOut` is set if the entry comes to nothing. */
  source: SourceLine;
  written: WrittenDates;
  wording: Wording;
}

export interface Entries {
  entries: Entry[];
  source: SourceLine[];
  table: Table<RoutingField> | null;
}

const NO_DATE = 'It has no date with a day and a month';
const TOO_LONG = `A line can be at most ${LIST_LINE_LIMIT} characters`;
/** How many lines under a date that stands alone can belong to it. */
const MOST_STACKED = 3;

const isDate = (cell: string): boolean => {
  const found = takeDates(cell.slice(0, LIST_LINE_LIMIT));
  return Boolean(found?.dates.some(({ month }) => month)) && !/\p{L}{3}/u.test(found?.rest ?? '');
};

function fieldsFor({ gazetteer }: Lookups): Field<RoutingField>[] {
  const isCity = (cell: string): boolean => {
    const place = gazetteer.find(cell.slice(0, LIST_LINE_LIMIT));
    return place?.kind === 'town' && (place.qualified || place.population >= 20_000);
  };
  const isName = (cell: string): boolean => /\p{L}{3}/u.test(cell) && weekdayNamed(cell) < 0;
  const headings = (list: string): string[] => list.split('|');
  return [
    {
      name: 'date',
      headings: headings('date|dates|show date|event date|start date|datum|fecha|when|day'),
      holds: isDate,
      required: true,
    },
    {
      name: 'kind',
      headings: headings('day type|type|kind|activity'),
      holds: (cell) => /^show(?: day)?$/i.test(cell),
    },
    {
      name: 'city',
      headings: headings(
        'city|town|city state|city st|city country|market|stadt|ort|ville|ciudad|location|place|where',
      ),
      holds: isCity,
    },
    {
      name: 'area',
      headings: headings('state|st|province|prov|state province|region|country|land|pays|pais'),
      holds: (cell) => gazetteer.isArea(cell),
      repeats: true,
    },
    {
      name: 'venue',
      headings: headings(
        'venue|hall|club|theatre|theater|building|room|festival|salle|lieu|sala|location|event',
      ),
      holds: isName,
      required: true,
    },
    {
      name: 'note',
      headings: headings('notes|note|comments|comment|remarks|info|support|status'),
      repeats: true,
    },
  ];
}

function wordingOfRow(row: SourceRow, { columns }: Table<RoutingField>, lookups: Lookups): Wording {
  const cellsOf = (name: RoutingField): string[] =>
    columns.flatMap(
      ({ field, position }) => (field === name && withoutMarks(row.cells[position] ?? '')) || [],
    );
  const [[venue = ''], [town = ''], [kind = '']] = [cellsOf('venue'), cellsOf('city'), cellsOf('kind')];
  const city = [town, ...cellsOf('area')].filter(Boolean).join(', ');
  const notes = cellsOf('note');
  const marked = [kind, venue, town, ...(venue ? [] : notes)].find((cell) =>
    otherDayIn(cell.split(/,| [-–(]/)[0] ?? ''),
  );
  const hasBoth = positionOf(columns, 'venue') >= 0 && positionOf(columns, 'city') >= 0;
  if (hasBoth && !marked) {
    const kindNote = /^(?:show(?: day)?|gig|concert|)$/i.test(kind) ? [] : [kind];
    const show = { venueName: venue || null, city: town ? city : null, notes: [...kindNote, ...notes] };
    return { ...show, kind: 'show', title: null, guesses: [] };
  }
  const texts = [marked, venue !== marked && venue, town !== marked && town && city];
  const wording = readWording(texts.filter(Boolean).join('\t'), lookups);
  return { ...wording, notes: [...wording.notes, ...notes.filter((note) => note !== marked)] };
}

/** Days under a heading such as "March" take its month. */
function underHeadings(): (text: string, found?: WrittenDates) => WrittenDates | 'heading' | undefined {
  let heading: ReturnType<typeof monthHeading>;
  return (text, found) => {
    const named = monthHeading(text);
    heading = named ?? heading;
    if (named) return 'heading';
    if (found?.dates.some(({ month }) => month)) return found;
    return found && heading && { ...found, dates: found.dates.map((date) => ({ ...date, ...heading })) };
  };
}

function entriesOfTable(rows: SourceRow[], table: Table<RoutingField>, lookups: Lookups): Entries {
  const dated = underHeadings();
  const entries: Entry[] = [];
  const source = rows
    .filter((row) => row !== table.header)
    .map((whole): SourceLine => {
      const row = { ...whole, cells: whole.cells.map((cell) => cell.slice(0, LIST_LINE_LIMIT)) };
      const line = { line: row.line, text: shownAs(row), leftOut: null };
      if (row.line < (table.header?.line ?? 0)) return { ...line, leftOut: 'It is above the headings' };
      const written = dated(line.text, takeDates(cellOf(row, table.columns, 'date')));
      if (written === 'heading') return { ...line, isHeading: true };
      if (!written) return { ...line, leftOut: NO_DATE };
      const [first] = written.dates;
      const weekday = row.cells.map((cell) => weekdayNamed(cell)).find((each) => each >= 0);
      if (first) first.weekday ??= weekday;
      const wording = wordingOfRow(row, table, lookups);
      const notes = [withoutMarks(written.rest), ...wording.notes];
      entries.push({ source: line, written, wording: { ...wording, notes } });
      return line;
    });
  return { entries, source, table };
}

function entriesOfLines(lines: string[], lookups: Lookups): Entries {
  const dated = underHeadings();
  const source: SourceLine[] = [];
  const found: { source: SourceLine; written: WrittenDates; opensLine: boolean; stacked: string[] | null }[] =
    [];
  for (const [index, whole] of lines.entries()) {
    const cells = whole
      .slice(0, LIST_LINE_LIMIT)
      .split(/\t|\s\s/)
      .map(tidy)
      .filter(Boolean);
    if (cells.length === 0) continue;
    const line: SourceLine = { line: index + 1, text: cells.join(' · '), leftOut: null };
    source.push(line);
    if (whole.trimEnd().length > LIST_LINE_LIMIT) {
      line.leftOut = TOO_LONG;
      continue;
    }
    const text = cells
      .join('\t')
      .replace(/^[-*•·>]+\s*/, '')
      .replace(/^(\p{L}+\.?|\d\d?)\t(?=\d|\p{L}+\t)/u, '$1 ');
    const dates = findDates(text);
    const written = dated(text, dates);
    const above = found.at(-1);
    if (written === 'heading') line.isHeading = true;
    else if (written) {
      const stacked = withoutMarks(written.rest) ? null : [];
      found.push({ source: line, written, opensLine: dates?.opensLine ?? true, stacked });
    } else if (above?.stacked && above.stacked.length < MOST_STACKED) {
      above.stacked.push(text);
      above.source.text += ` · ${line.text}`;
      source.pop();
    } else line.leftOut = NO_DATE;
  }
  const entries = found.flatMap(({ opensLine, stacked, ...entry }): Entry[] => {
    const wording = readWording(stacked?.join('\t') ?? entry.written.rest, lookups);
    if (stacked?.length) wording.guesses.push('The lines under the date were taken to belong to it');
    const isPlace = wording.kind !== 'show' || lookups.gazetteer.find(wording.city ?? '');
    if (opensLine || isPlace) return [{ ...entry, wording }];
    entry.source.leftOut = 'It mentions a date, but no city';
    return [];
  });
  return { entries, source, table: null };
}

export function entriesOf(tab: Tab, lookups: Lookups, choices?: ColumnChoice[]): Entries {
  const rows = tidyRows(tab);
  const table = readTable(rows, fieldsFor(lookups), choices);
  const has = (name: RoutingField): boolean => positionOf(table.columns, name) >= 0;
  // Commas are also how people write a list, so without headings they make no table.
  const isDivided = tab.name !== undefined || tab.lines.some((line) => /[\t;]|,"|",/.test(line));
  const dated = rows.filter(({ cells }) => cells.some(isDate));
  const isEven = new Set(dated.map(({ cells }) => cells.findIndex(isDate))).size === 1;
  const isTable =
    has('date') &&
    (table.header ? has('venue') || has('city') : isDivided && isEven && has('venue') && has('city'));
  return choices || isTable ? entriesOfTable(rows, table, lookups) : entriesOfLines(tab.lines, lookups);
}
