import { cellOf } from '../tables/columns';
import type { ColumnChoice } from '../tables/schemas';
import { textOfRow, type SourceRow } from '../tables/source';
import { splitLine } from '../typed-time/line';
import { dayTableOf, isHeader, parseTimeCell, secondTableAt, type DayTable } from './columns';
import type { DateContext } from './dates';
import type { Findings } from './findings';
import { LineReader } from './lines';
import { lineOfRow, readBody, timingOf } from './table';

const SIDE_BY_SIDE = 'heads tables side by side, and only the first was read. Put one below the other';
const LINE_SAMPLE = 80;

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
      findings.headerLine = header.line;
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
