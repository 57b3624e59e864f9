import { NAME_LIMIT } from '../fields';
import { ITEM_NOTE_LIMIT } from '../schedule/schemas';
import { COLUMN_LIMIT, type TableSummary } from '../tables/schemas';
import { tidy, type SourceRow, type Tab } from '../tables/source';
import type { ClockTime, ShowDay } from '../time/clock';
import { addDays, DAY_MINUTES, formatDay } from '../time/dates';
import { splitTbc } from '../typed-time/line';
import type { ClockSpan } from '../typed-time/readings';
import { dateContextFor, findDate, type DateContext } from './dates';
import { onShowClock, placeEntries } from './day';
import { problemAt, type Entry, type ReadRow } from './entries';
import { Findings } from './findings';
import { timeGuesses } from './guesses';
import { layoutOf, readLayout } from './layout';
import { readLines } from './lines';
import { NamedZones } from './named-zones';
import {
  dayRow,
  type FoundDetail,
  type Guess,
  type HalfDay,
  type Problem,
  type ReadingChoices,
  type SourceLine,
} from './schemas';
import { doubtClashingBlocks, withoutRepeats } from './repeats';
import { clipped, sourceLinesOf } from './source';
import { assignStages, namesAStage } from './stages';
import { lineOfRow } from './table';

export interface Choices extends Omit<ReadingChoices, 'tab'> {
  assume?: HalfDay;
}

export interface FileReading {
  rows: ReadRow[];
  problems: Problem[];
  assumed: HalfDay | null;
  details: FoundDetail[];
  source: SourceLine[];
  table: TableSummary | null;
  dates: string[];
  /** The date of each line that gave an item with one, on any day. */
  lineDates: Map<number, string>;
}

const OPENS_ON_TIME = /^\d\d?(?:[:.h]\d\d| ?[ap]\.?m\b)/i;

const withCells = (rows: SourceRow[], change: (cells: string[]) => string[]): SourceRow[] =>
  rows.map((row) => ({ ...row, cells: change(row.cells) }));

/** Cells past the last column are kept in it, so that they are still shown. */
const withinLimit = (cells: string[]): string[] =>
  cells.length > COLUMN_LIMIT
    ? [...cells.slice(0, COLUMN_LIMIT), cells.slice(COLUMN_LIMIT).join(' ')]
    : cells;

/** Reads the tab as a table or else as lines, and gives its rows as they were taken. */
function findEntries(
  tab: Tab,
  findings: Findings,
  day: ShowDay,
  { columns }: Choices,
): { shown: SourceRow[]; table: TableSummary | null; dates: DateContext } {
  const zones = new NamedZones(day);
  const written = withCells(tab.rows, (cells) => withinLimit(cells).map(tidy));
  const rows = withCells(written, (cells) => cells.map((cell) => cell && zones.onShowClock(cell)));
  const dates = dateContextFor(
    rows.flatMap(({ cells }) => cells),
    day.date,
  );
  let layout = layoutOf(rows, dates, columns);
  let shown = written;

  // Tabs that only line text up make empty cells that mean nothing.
  if (tab.lines.some((line) => line.includes('\t\t'))) {
    const closeUp = (cells: string[]): string[] => cells.filter(Boolean);
    const closed = layoutOf(withCells(rows, closeUp), dates, columns);
    if (closed && closed.timedRows > (layout?.timedRows ?? 0))
      [layout, shown] = [closed, withCells(written, closeUp)];
  }

  if (layout) readLayout(layout, findings, dates);
  else {
    const lines = tab.lines.map(tidy);
    for (const row of written) if (row.typed?.length) lines[row.line - 1] = lineOfRow(row);
    const indents = tab.lines.map((line) => line.slice(0, 40).replace(/\t/g, '  ').search(/\S/));
    readLines(
      lines.map((line) => zones.onShowClock(line)),
      indents,
      findings,
      dates,
    );
    shown = lines.map((line, index) => ({ line: index + 1, cells: [line] }));
  }
  zones.check(findings, rows);
  return { shown, table: layout && { columns: layout.main.columns, key: layout.main.key }, dates };
}

function rowOf(entry: Entry, times: ClockSpan, guesses: Guess[]): ReadRow | string {
  const { label: whole, tbc } = splitTbc(entry.label);
  // A long name after its time, or a sentence that a person wants as an item, is kept whole in the note.
  const label = entry.choice || OPENS_ON_TIME.test(entry.text) ? clipped(whole, NAME_LIMIT) : whole;
  const written = [label !== whole && whole, entry.note].filter(Boolean).join('\n') || null;
  const note = written && clipped(written, ITEM_NOTE_LIMIT);
  const parsed = dayRow.safeParse({ label, tbc, ...times, stage: entry.stage, note });
  if (!parsed.success) return `was left out. ${parsed.error.issues[0]?.message}`;
  const cut: Guess[] = note === written ? [] : [{ about: 'column', message: 'Its note was cut to fit' }];
  if (label !== whole && !entry.choice)
    cut.push({ about: 'name', message: 'Its name was cut to fit, and goes on in its note' });
  const stillOpen = entry.guesses.filter(({ about }) => about !== 'time' || !entry.choice);
  return { row: parsed.data, entry, guesses: [...stillOpen, ...guesses, ...cut] };
}

function placeRows(
  findings: Findings,
  day: ShowDay,
  assume?: HalfDay,
): Pick<FileReading, 'rows' | 'assumed'> {
  const { runs, assumed } = placeEntries(findings.entries, day, assume);
  const guesses = runs.flatMap(timeGuesses);
  const rows: ReadRow[] = [];
  let previous: ClockTime | null = null;
  runs.flat().forEach((placed, index) => {
    const { entry, start } = placed;
    const report = (reason: string): void => {
      findings.report(entry.line, entry.text, reason);
      for (const line of entry.otherLines) findings.passOver(line, `It belongs to line ${entry.line}`);
    };
    if (start === null) return report('has only a duration, and the row before it has no end');
    const times = onShowClock({ ...placed, start }, previous, day);
    previous = times?.start ?? null;
    if (!times) {
      const date = addDays(entry.dated?.date ?? day.date, Math.floor(start / DAY_MINUTES));
      for (const line of [entry.line, ...entry.otherLines]) findings.otherDayLines.add(line);
      return report(`is on ${formatDay(date)}, outside this show's day`);
    }
    const row = rowOf(entry, times, guesses[index] ?? []);
    if (typeof row === 'string') report(row);
    else rows.push(row);
  });
  const asListed = withoutRepeats(
    rows.sort((a, b) => a.entry.line - b.entry.line),
    findings,
  );
  doubtClashingBlocks(asListed);
  return { rows: asListed, assumed };
}

/** Reads a tab into rows on the show's clock, and accounts for each of its lines. It never throws. */
export function readScheduleFile(tab: Tab, day: ShowDay, choices: Choices = {}): FileReading {
  const findings = new Findings(new Map(choices.lines?.map((choice) => [choice.line, choice])));
  const { shown, table, dates } = findEntries(tab, findings, day, choices);
  assignStages(findings);

  const name = tidy(tab.name ?? '');
  const tabDate = findDate(name, dates)?.date;
  for (const entry of findings.entries) {
    if (tabDate) entry.dated ??= { date: tabDate, by: 'heading' };
    else if (namesAStage(name)) entry.stage ??= name;
  }
  const { rows, assumed } = placeRows(findings, day, choices.assume);
  return {
    rows,
    assumed,
    table,
    dates: [...new Set(findings.entries.flatMap(({ dated }) => dated?.date ?? []))].sort(),
    lineDates: new Map(
      findings.entries.flatMap(({ dated, line, otherLines }) =>
        dated ? [line, ...otherLines].map((each) => [each, dated.date] as const) : [],
      ),
    ),
    details: findings.details,
    problems: [
      ...(tab.omitted ?? []).map((message) => ({ line: 1, message })),
      ...findings.troubles.map((trouble) => problemAt(trouble, trouble.reason)),
    ],
    source: sourceLinesOf(
      shown,
      findings,
      rows.map(({ entry }) => entry),
    ),
  };
}
