import { columnLetter } from '../tables/choices';
import { cellOf, positionOf } from '../tables/columns';
import type { Column } from '../tables/schemas';
import { textOfRow, type SourceRow } from '../tables/source';
import { splitLine } from '../typed-time/line';
import type { WrittenRange, WrittenTime } from '../typed-time/notation';
import { parseTimeCell, rivalOf, type DayTable } from './columns';
import { findDate, type DateContext } from './dates';
import { detailIn, HOTEL_HOURS } from './detail-lines';
import { hasWords, parseDuration, type Entry, type ReadGuess } from './entries';
import { NO_TIME, type Findings } from './findings';
import type { LineReader } from './lines';
import type { DayField, Guess } from './schemas';

const NO_END = /^(?:tbc|tba|tbd|n\/a|late|close|[^a-z\d]*)$/i;
const ONLY_TIMES = /^\d\d?:\d\d ?[\u2013-] ?\d\d?:\d\d$/;
const DATE_CELL_LIMIT = 80;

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
export function timingOf(row: SourceRow, { columns }: DayTable, dates: DateContext): Timing | string {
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
  heading ? `“${heading}”` : `Column ${columnLetter(position)}`;

/** A time and a name alone leave nothing to guess. */
function columnGuesses(table: DayTable): ReadGuess[] {
  if (table.columns.length <= 2) return [];
  const parts = { start: 'start', end: 'end', duration: 'length', label: 'name', stage: 'stage' };
  let instead: ReadGuess['instead'];
  const guessed = Object.entries(parts).flatMap(([name, part]) => {
    const column = table.columns.find(({ field }) => field === name);
    if (!column || column.basis === 'chosen') return [];
    const rival = name === 'start' || name === 'label' ? rivalOf(table, column) : undefined;
    // The name is the likelier to be wrong, and comes later.
    if (rival)
      instead = {
        is: 'column',
        name: rival.heading || `Column ${columnLetter(rival.position)}`,
        choice: { position: rival.position, field: name },
      };
    return column.basis === 'contents' || rival ? `${nameOf(column)} as the ${part}` : [];
  });
  return guessed.length > 0 ? [{ about: 'column', message: `Taken: ${guessed.join(', ')}`, instead }] : [];
}

/** The other column is offered by what it says on this row. */
function withOwnCell(guess: ReadGuess, cells: string[]): ReadGuess {
  const { instead } = guess;
  const cell = instead?.is === 'column' && cells[instead.choice.position];
  return cell ? { ...guess, instead: { ...instead, name: cell } } : guess;
}

/** A column that is not headed as notes keeps its heading, so that "Monitors" still says what it is. */
function noteOf({ cells }: SourceRow, columns: Column[]): string {
  const notes = columns.filter(({ field, position }) => field === 'note' && cells[position]);
  const withHeading = ({ heading, basis, position }: Column): string =>
    `${heading && basis === 'contents' ? `${heading}: ` : ''}${cells[position]}`;
  return notes.map(withHeading).join('\n');
}

/** In a sheet that is drawn like a calendar, the first column is only a ruler, and each act has its own times. */
function ownTimeGuess(
  label: string,
  below: string,
  range: WrittenRange | null,
  dates: DateContext,
): ReadGuess[] {
  const inLabel = splitLine(label);
  const own = inLabel?.range.end && !inLabel.onlyDigits ? inLabel.range : parseTimeCell(below, dates)?.range;
  if (!range || !own?.end || own.start.minutes === range.start.minutes) return [];
  const instead = { is: 'time', range: own, name: own === inLabel?.range ? inLabel.rest : label } as const;
  return [{ about: 'time', message: 'Its name has other times with it', instead }];
}

export function readBody(table: DayTable, findings: Findings, lines: LineReader, dates: DateContext): void {
  const { columns } = table;
  const fields = new Map(columns.map(({ position, field }) => [position, field]));
  const labelColumns = columns.filter(({ field }) => field === 'label');
  const isGrid = labelColumns.length > 1;
  const guesses = columnGuesses(table);
  // A date is often written once, on the first row of its day.
  let columnDate: string | null = null;

  for (const [index, row] of table.body.entries()) {
    const { line, cells } = row;
    const text = textOfRow(row);
    if (!hasWords(text) || lines.takeAsChosen(text, line)) continue;
    const choice = findings.choices.get(line);
    const named = labelColumns.filter(({ position }) => cells[position] && !ONLY_TIMES.test(cells[position]));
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

    const isLabelFirst = positionOf(columns, 'label') < positionOf(columns, 'start');
    if (
      !table.header &&
      !choice &&
      isLabelFirst &&
      HOTEL_HOURS.test(text) &&
      detailIn(text) &&
      lines.takeDetail(text, line)
    )
      continue;

    const dateCell = cellOf(row, columns, 'date');
    const ownDate = findDate(dateCell.slice(0, DATE_CELL_LIMIT), dates)?.date;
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
              message: `“${dateCell.slice(0, DATE_CELL_LIMIT)}” is not a date, so it was put on this day`,
            },
          ]
        : [];
    findings.fields.set(line, fields);
    for (const { position, heading } of named) {
      const [label = '', below = ''] = [cells[position], table.body[index + 1]?.cells[position]];
      findings.addEntry({
        ...times,
        line,
        text,
        label: `${label}${tbc ? ' TBC' : ''}`,
        stage: (isGrid ? heading : cellOf(row, columns, 'stage')) || null,
        note: note || null,
        dated: date ? { date, by: 'time' } : columnDate ? { date: columnDate, by: 'column' } : null,
        guesses: [
          ...guesses.map((guess) => withOwnCell(guess, cells)),
          ...unreadDate,
          ...ownTimeGuess(label, below, times.range, dates),
        ],
        choice,
      });
    }
  }
}
