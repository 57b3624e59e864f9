import { cellOf, positionOf } from '../tables/columns';
import type { Column, ColumnChoice } from '../tables/schemas';
import { textOfRow, type SourceRow } from '../tables/source';
import { splitLine } from '../typed-time/line';
import type { WrittenTime } from '../typed-time/notation';
import { dayTableOf, isHeader, parseTimeCell, rivalFor, secondTableAt, type DayTable } from './columns';
import { findDate, type DateContext } from './dates';
import { hasWords, parseDuration, type Entry } from './entries';
import type { Findings } from './findings';
import { LineReader } from './lines';
import type { DayField, Guess } from './schemas';

const NO_END = /^(?:tbc|tba|tbd|n\/a|late|close|[^a-z\d]*)$/i;
const NO_TIME = 'has no time that can be read';
const SIDE_BY_SIDE = 'heads tables side by side, and only the first was read. Put one below the other';
const LINE_SAMPLE = 80;

type Timing = Pick<Entry, 'range' | 'duration' | 'endDate' | 'typed'> & { date: string | null; tbc: boolean };

/** A row as a line of text, where only AM or PM can keep a time cell exact. */
export function lineOfRow(row: SourceRow): string {
  const withHalf = (_: string, hour: string, minute: string): string =>
    `${Number(hour) % 12 || 12}:${minute} ${Number(hour) < 12 ? 'AM' : 'PM'}`;
  const cells = row.cells.map((cell, position) =>
    row.typed?.includes(position) ? cell.replace(/(\d\d?):(\d\d)$/, withHalf) : cell,
  );
  return textOfRow({ ...row, cells });
}

/** The row's times, or why they cannot be read. */
function timingOf(row: SourceRow, { columns }: DayTable, dates: DateContext): Timing | string {
  const cell = (name: DayField): string => cellOf(row, columns, name);
  const isTyped = (name: DayField): boolean => Boolean(row.typed?.includes(positionOf(columns, name)));
  const exactly = (time: WrittenTime, name: DayField): WrittenTime =>
    isTyped(name) ? { ...time, clock: 24 } : time;
  const start = parseTimeCell(cell('start'), dates);
  const end = parseTimeCell(cell('end'), dates);
  const duration = parseDuration(cell('duration'));
  if (!start && (cell('start') || !duration)) return NO_TIME;
  if (!end && !NO_END.test(cell('end'))) return 'has an end that cannot be read';
  if (!duration && !end && /[1-9]/.test(cell('duration'))) return 'has a duration that cannot be read';
  return {
    range: start && {
      start: exactly(start.range.start, 'start'),
      end: end ? exactly(end.range.start, 'end') : start.range.end,
    },
    duration,
    endDate: end?.date ?? null,
    typed: isTyped('start'),
    date: start?.date ?? null,
    tbc: Boolean(start?.tbc),
  };
}

const nameOf = ({ heading, position }: Column): string =>
  heading ? `“${heading}”` : `Column ${position + 1}`;

/** A time and a name alone leave nothing to guess. */
function columnGuesses(table: DayTable): Guess[] {
  if (table.columns.length <= 2) return [];
  const parts = { start: 'start', end: 'end', duration: 'length', label: 'name', stage: 'stage' };
  const guessed = Object.entries(parts).flatMap(([name, part]) => {
    const column = table.columns.find(({ field }) => field === name);
    const hasRival =
      column?.basis === 'heading' && (name === 'start' || name === 'label') && rivalFor(table, name);
    return column && (column.basis === 'contents' || hasRival) ? `${nameOf(column)} as the ${part}` : [];
  });
  return guessed.length > 0 ? [{ about: 'column', message: `Taken: ${guessed.join(', ')}` }] : [];
}

/** A column that is not headed as notes keeps its heading, so that "Monitors" still says what it is. */
function noteOf({ cells }: SourceRow, columns: Column[]): string {
  const notes = columns.filter(({ field, position }) => field === 'note' && cells[position]);
  const withHeading = ({ heading, basis, position }: Column): string =>
    `${heading && basis === 'contents' ? `${heading}: ` : ''}${cells[position]}`;
  return notes.map(withHeading).join('\n');
}

function readBody(table: DayTable, findings: Findings, lines: LineReader, dates: DateContext): void {
  const { columns } = table;
  const fields = new Map(columns.map(({ position, field }) => [position, field]));
  const labelColumns = columns.filter(({ field }) => field === 'label');
  const isGrid = labelColumns.length > 1;
  const guesses = columnGuesses(table);
  // A date is often written once, on the first row of its day.
  let columnDate: string | null = null;

  for (const row of table.body) {
    const { line, cells } = row;
    const text = textOfRow(row);
    if (!hasWords(text) || lines.takeAsChosen(text, line)) continue;
    const choice = findings.choices.get(line);
    const named = labelColumns.filter(({ position }) => cells[position]);
    const filled = cells.filter(Boolean);
    const note = noteOf(row, columns);
    const read = timingOf(row, table, dates);

    if (isGrid && named.length === 0 && filled.length === 1 && typeof read !== 'string') {
      findings.passOver(line, 'An empty slot');
      continue;
    }
    if (filled.length === 1 && note && !choice && findings.entries.at(-1)?.line === line - 1) {
      findings.addNote(line, note);
      continue;
    }
    if (filled.length === 1 || (choice && named.length === 0)) {
      const isUnderway = table.header !== null || findings.entries.length > 0;
      const dateBefore = findings.date;
      lines.read(lineOfRow(row), line, { isListed: isUnderway && named.length > 0 });
      if (findings.date !== dateBefore) columnDate = null;
      continue;
    }

    const dateCell = cellOf(row, columns, 'date');
    const ownDate = findDate(dateCell.slice(0, LINE_SAMPLE), dates)?.date;
    columnDate = ownDate ?? (dateCell ? null : columnDate);
    const timing = typeof read === 'string' && choice?.start !== undefined ? null : read;
    if (typeof timing === 'string' || named.length === 0) {
      const [first = '', ...others] = filled;
      const labelled = `${first.replace(/:$/, '')}: ${others.join(', ')}`;
      const isTaken =
        timing === NO_TIME &&
        !choice &&
        (lines.takeDate(text, line) || lines.takeDetail(labelled, line, false));
      if (!isTaken) findings.report(line, text, typeof timing === 'string' ? timing : 'has no name');
      continue;
    }

    const { date = null, tbc = false, ...times } = timing ?? { range: null };
    const unreadDate: Guess[] =
      dateCell && !ownDate && !date
        ? [
            {
              about: 'day',
              message: `“${dateCell.slice(0, LINE_SAMPLE)}” is not a date, so it was put on this day`,
            },
          ]
        : [];
    findings.fields.set(line, fields);
    for (const { position, heading } of named) {
      findings.addEntry({
        ...times,
        line,
        text,
        label: `${cells[position]}${tbc ? ' TBC' : ''}`,
        stage: (isGrid ? heading : cellOf(row, columns, 'stage')) || null,
        note: note || null,
        dated: date ? { date, by: 'time' } : columnDate ? { date: columnDate, by: 'column' } : null,
        guesses: [...guesses, ...unreadDate],
        choice,
      });
    }
  }
}

function timedRowCount(table: DayTable, dates: DateContext): number {
  const hasName = ({ cells }: SourceRow): boolean =>
    table.columns.some(({ field, position }) => field === 'label' && cells[position]);
  return table.body.filter((row) => hasName(row) && typeof timingOf(row, table, dates) !== 'string').length;
}

/** Rows without headings are a table when most have a time in one column. A list with a comma or two is not. */
function looksLikeTable(table: DayTable, timed: number): boolean {
  const several = table.body.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const plainLines = table.body.filter(
    ({ cells }) => cells.length === 1 && splitLine(cells[0]?.slice(0, LINE_SAMPLE) ?? ''),
  );
  return plainLines.length <= several.length && timed * 2 > several.length;
}

export interface Layout {
  /** Each row of headings starts one. The first has what is above them all. */
  sections: { table: DayTable; isTable: boolean }[];
  /** The one with the most items, whose columns a person can choose. */
  main: DayTable;
  timedRows: number;
}

/** Null when the rows are not a table of times. */
export function layoutOf(
  rows: SourceRow[],
  dates: DateContext,
  choices: readonly ColumnChoice[] = [],
): Layout | null {
  const parts: { header: SourceRow | null; body: SourceRow[] }[] = [{ header: null, body: [] }];
  for (const row of rows) {
    if (isHeader(row)) parts.push({ header: row, body: [] });
    else parts.at(-1)?.body.push(row);
  }
  const proposed = parts.map(({ header, body }) => {
    const table = dayTableOf(header, body, dates);
    const timed = timedRowCount(table, dates);
    const hasTimes = body.some((row) => parseTimeCell(cellOf(row, table.columns, 'start'), dates));
    const isTable = header ? hasTimes || timed > 0 : parts.length === 1 && looksLikeTable(table, timed);
    return { table, timed, isTable };
  });
  const [main] = proposed.filter(({ isTable }) => isTable).sort((a, b) => b.timed - a.timed);
  if (!main) return null;
  const sections = proposed.map(({ table, isTable }) =>
    choices.length > 0 && table.key === main.table.key
      ? { table: dayTableOf(table.header, table.body, dates, choices), isTable: true }
      : { table, isTable },
  );
  const timedRows = proposed.reduce((sum, { timed, isTable }) => sum + (isTable ? timed : 0), 0);
  return { sections, main: sections[proposed.indexOf(main)]?.table ?? main.table, timedRows };
}

export function readLayout({ sections }: Layout, findings: Findings, dates: DateContext): void {
  const lines = new LineReader(findings, dates);
  for (const { table, isTable } of sections) {
    const { header, body } = table;
    if (!isTable) {
      for (const row of header ? [header, ...body] : body) lines.read(lineOfRow(row), row.line);
      continue;
    }
    if (header) {
      findings.addHeading(header.line, 'The names of the columns');
      findings.fields.set(
        header.line,
        new Map(table.columns.map(({ position, field }) => [position, field])),
      );
      if (secondTableAt(table) >= 0) findings.report(header.line, textOfRow(header), SIDE_BY_SIDE);
    }
    readBody(table, findings, lines, dates);
  }
}
