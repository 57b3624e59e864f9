import type { SourceRow } from '../tables/source';
import {
  columnsByContents,
  columnsNamedBy,
  parseTimeCell,
  repeatsStart,
  withTextColumns,
  type Columns,
} from './columns';
import { findDate, type DateContext } from './dates';
import { hasWords, parseDuration, problemAt, type Entry, type Findings } from './entries';
import { LineReader } from './lines';

const NO_END = /^(?:tbc|tba|tbd|n\/a|late|close|[^a-z\d]*)$/i;
const SIDE_BY_SIDE = 'heads tables side by side, and only the first was read. Put one below the other';

const textOf = ({ cells }: SourceRow): string => cells.filter(Boolean).join(' ');

/** The entry, or why the row is not one. */
function readRow(
  row: SourceRow,
  columns: Columns,
  dates: DateContext,
  dated: Entry['dated'],
): Entry | string {
  const cell = (part: keyof Columns): string => row.cells[columns[part] ?? -1] ?? '';
  const start = parseTimeCell(cell('start'), dates);
  const end = parseTimeCell(cell('end'), dates);
  const duration = parseDuration(cell('duration'));
  if (!start && (cell('start') || !duration)) return 'has no time that can be read';
  if (!end && !NO_END.test(cell('end'))) return 'has an end that cannot be read';
  if (!duration && !end && /[1-9]/.test(cell('duration'))) return 'has a duration that cannot be read';
  if (!cell('label')) return 'has no name';

  return {
    line: row.line,
    text: textOf(row),
    label: start?.tbc ? `${cell('label')} TBC` : cell('label'),
    stage: cell('stage') || null,
    note: cell('note') || null,
    range: start && { start: start.range.start, end: end?.range.start ?? start.range.end },
    duration,
    dated: start?.date ? { date: start.date, by: 'time' } : dated,
    endDate: end?.date ?? null,
  };
}

/** Null when the rows are not a table of times. */
export function readTable(rows: SourceRow[], dates: DateContext): Findings | null {
  const headings = rows.map(columnsNamedBy);
  const headingIndex = headings.findIndex(Boolean);
  const named = headings[headingIndex];
  const firstColumns = named
    ? withTextColumns(named, rows.slice(headingIndex + 1), dates)
    : columnsByContents(rows, dates);
  if (!firstColumns) return null;

  const findings: Findings = { entries: [], problems: [] };
  const lines = new LineReader(findings, dates);
  let columns = firstColumns;
  // A date is often written once, on the first row of its day.
  let columnDate: string | null = null;

  rows.forEach((row, index) => {
    const text = textOf(row);
    const heading = headings[index];
    if (heading?.label !== undefined) columns = heading;
    if (heading && repeatsStart(row, heading)) {
      findings.problems.push(problemAt({ line: row.line, text }, SIDE_BY_SIDE));
    }
    if (heading || !hasWords(text)) return;

    const filled = row.cells.filter(Boolean).length;
    const isUnderway = Boolean(named) || findings.entries.length > 0;
    const isLoneLabel = isUnderway && Boolean(row.cells[columns.label ?? -1]) && !text.startsWith('```');
    if (index < headingIndex || (filled === 1 && !isLoneLabel)) return lines.read(text, row.line);
    if (filled === 1 && lines.takeHeading(text)) return;

    columnDate = findDate(row.cells[columns.date ?? -1] ?? '', dates)?.date ?? columnDate;
    const date = columnDate ?? lines.date;
    const entry = readRow(row, columns, dates, date ? { date, by: columnDate ? 'column' : 'heading' } : null);
    if (typeof entry !== 'string') findings.entries.push(entry);
    else if (!lines.takeHeading(text)) findings.problems.push(problemAt({ line: row.line, text }, entry));
  });
  return findings;
}
