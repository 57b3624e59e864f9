import { linesOf, type Line as TextLine, type Piece, type Span } from './pdf-lines';
import { panelsOf } from './pdf-panels';

// Distances are in ems of the text.
const ALIGNED = 0.25;
const WIDEST_LINE_SPACING = 1.5;
/** Lines within a cell are closer than this share of the distance between rows. */
const CLOSER_THAN_ROWS = 0.92;
const SMALLER_PRINT = 0.95;
const TIME = /\d[:.h]\d\d|\d ?[ap]m?\b/i;
const LABELLED = /^\p{L}[^:\d]{0,24}:(?: |$)/u;

interface Line extends TextLine {
  panel: number;
  /** The columns of the table that it is part of. */
  columns?: Span[];
}

const overlap = (a: Span, b: Span): boolean => a.left < b.right && b.left < a.right;

/** The column that a cell starts in line with, or else the only one that it touches. */
function columnOf(cell: Piece, columns: Span[]): Span | undefined {
  const touched = columns.filter((column) => overlap(cell, column));
  const aligned = touched.find(({ left }) => Math.abs(left - cell.left) < ALIGNED * cell.size);
  return aligned ?? (touched.length === 1 ? touched[0] : undefined);
}

/** How many of a line's cells fall in these columns, or 0 if any lies across two or shares one. */
function fitOf({ cells }: Line, columns: Span[]): number {
  const touching = cells.filter((cell) => columns.some((column) => overlap(cell, column)));
  const found = new Set(touching.flatMap((cell) => columnOf(cell, columns) ?? []));
  return found.size === touching.length ? found.size : 0;
}

function stretch(column: Span, over: Span): void {
  column.left = Math.min(column.left, over.left);
  column.right = Math.max(column.right, over.right);
}

function widen(columns: Span[], { cells }: Line): void {
  for (const cell of cells) {
    const column = columnOf(cell, columns);
    if (!column) columns.push({ left: cell.left, right: cell.right });
    else if (columns.every((other) => other === column || !overlap(cell, other))) stretch(column, cell);
  }
  columns.sort((a, b) => a.left - b.left);
}

/** A heading that is centred over short values touches none of them, and so starts as a column of its own. */
function joinHeadings(columns: Span[], lines: Line[]): void {
  const [header, ...body] = lines;
  const cellIn = (line: Line | undefined, column: Span): Piece | undefined =>
    line?.cells.find((cell) => columnOf(cell, columns) === column);
  for (const column of [...columns]) {
    const heading = cellIn(header, column)?.text;
    if (!heading || body.some((line) => (cellIn(line, column)?.text ?? heading) !== heading)) continue;
    const position = columns.indexOf(column);
    const values = [columns[position - 1], columns[position + 1]].find(
      (each) => each && !cellIn(header, each),
    );
    if (!values) continue;
    stretch(values, column);
    columns.splice(position, 1);
  }
}

/** The fullest lines go first, since they show all of a table's columns. A lone cell joins its neighbour's table. */
function findTables(lines: Line[]): void {
  const tables: Span[][] = [];
  const several = lines.filter(({ cells }) => cells.length > 1);
  for (const line of several.sort((a, b) => b.cells.length - a.cells.length)) {
    const fits = tables.map((columns) => fitOf(line, columns));
    const best = Math.max(0, ...fits);
    const closest = best > 0 ? tables[fits.indexOf(best)] : undefined;
    // Values can miss the headings that are centred over them, and still be as many.
    const isAsWide = line.cells.length > 2 && line.cells.length === closest?.length;
    const found = best > 1 || isAsWide ? closest : undefined;
    line.columns = found ?? [];
    if (!found) tables.push(line.columns);
    widen(line.columns, line);
  }
  for (const columns of tables)
    joinHeadings(
      columns,
      lines.filter((line) => line.columns === columns),
    );
  for (const order of [lines, [...lines].reverse()]) {
    order.forEach((line, index) => {
      const columns = order[index - 1]?.columns;
      if (!line.columns && columns && fitOf(line, columns) > 0) line.columns = columns;
    });
  }
}

function textsOf({ cells, columns }: Line): string[] {
  const texts: string[] = [];
  for (const cell of cells) {
    const column = columns && columnOf(cell, columns);
    const position = column ? columns.indexOf(column) : texts.length;
    texts[position] = [texts[position], cell.text].filter(Boolean).join(' ');
  }
  return Array.from(texts, (text = '') => text);
}

const gapBetween = (above: Line, below: Line): number =>
  above.panel === below.panel ? (below.baseline - above.baseline) / below.size : Infinity;

/** The usual distance between two rows of one line each. */
function rowSpacing(lines: Line[], texts: string[][]): number {
  const isWholeRow = (index: number): boolean => Boolean(texts[index]?.[0]) && texts[index]?.length !== 1;
  const gaps = lines.flatMap((line, index) => {
    const above = lines[index - 1];
    return above && isWholeRow(index) && isWholeRow(index - 1) ? gapBetween(above, line) : [];
  });
  return gaps.sort((a, b) => a - b)[Math.floor(gaps.length / 2)] ?? Infinity;
}

/** "Venue: The Foundry" beside "Hotel: The Larch" are two lines. */
function splitAtLabels(cells: string[]): string[][] {
  const filled = cells.filter(Boolean);
  const starts = filled.flatMap((cell, index) => (LABELLED.test(cell) ? index : []));
  if (starts.length < 2 || starts[0] !== 0) return [cells];
  return starts.map((start, index) => filled.slice(start, starts[index + 1]));
}

/** The rows of each page in turn. Text that wraps in its cell is joined, but a second time never is. */
export function rowsOfPages(pages: Piece[][]): string[][] {
  const lines = pages
    .flatMap((pieces) => panelsOf(linesOf(pieces)))
    .flatMap((each, panel) => each.map((line): Line => ({ ...line, panel })));
  findTables(lines);
  const texts = lines.map(textsOf);
  const spacing = rowSpacing(lines, texts);
  const rows: string[][] = [];
  lines.forEach((line, index) => {
    const [above, row, own = []] = [lines[index - 1], rows.at(-1), texts[index]];
    const gap = above && line.columns && above.columns === line.columns ? gapBetween(above, line) : Infinity;
    const runsOn = own.every((text) => !text || /^\p{Ll}/u.test(text));
    // Smaller print under a name is a note on it.
    const isSmaller = above !== undefined && line.size < above.size * SMALLER_PRINT;
    const wraps =
      row &&
      gap < WIDEST_LINE_SPACING &&
      (runsOn || gap < spacing * CLOSER_THAN_ROWS) &&
      !own.some(
        (text, position) => text && row[position] && (position === 0 || isSmaller || TIME.test(text)),
      );
    if (!wraps) rows.push(own);
    else {
      rows[rows.length - 1] = Array.from({ length: Math.max(row.length, own.length) }, (_, position) =>
        [row[position], own[position]].filter(Boolean).join(' '),
      );
    }
  });
  return rows.flatMap(splitAtLabels);
}
