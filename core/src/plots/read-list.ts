// Reads an input list or a mix list out of a rider.
import { cellOf, fieldsNamedBy, positionOf, proposeColumns, type Field } from '../tables/columns';
import { shownAs, tidyRows } from '../tables/lists';
import type { ColumnChoice, TableSummary } from '../tables/schemas';
import type { SourceRow, Tab } from '../tables/source';
import { LISTS, nextChannel, type Line, type LineField, type ListKind } from './lists';
import { CELL_LIMIT, CHANNEL_LIMIT, LINE_LIMITS, LINE_NOTE_LIMIT, LIST_FULL_MESSAGES } from './schemas';

const CHANNEL_WORD = /^(?:ch(?:an(?:nel)?)?|mix|aux|input|#)[ .]*(?=\d)/i;
const CHANNEL = /^[a-z]?\d{1,3}[a-z]?(?: ?[-–/+&] ?[a-z]?\d{1,3})?$/i;
const YES = /^(?:y|yes|x|true|oui|ja|s[ií]|on|1|\+? ?48 ?v?|p48|phantom|[✓✔√•●*+])$/i;
const NO = /^(?:|n|no|non|nein|false|off|0|n\/a|\/)$/i;

const channelIn = (cell: string): string => cell.replace(CHANNEL_WORD, '').replace(/[.):]$/, '');
const isChannel = (cell: string): boolean => CHANNEL.test(channelIn(cell));
const hasLetters = (cell: string): boolean => /\p{L}/u.test(cell);
const isDash = (cell: string): boolean => /^:?[-–—]+:?$/.test(cell);
const hasSeveralCells = ({ cells }: SourceRow): boolean => cells.filter(Boolean).length > 1;

const NOTE: Field<LineField> = {
  name: 'note',
  headings: [
    'note',
    'notes',
    'comment',
    'comments',
    'remarks',
    'remarques',
    'insert',
    'inserts',
    'position',
    'wants',
  ],
  holds: hasLetters,
  repeats: true,
};

const FIELDS: Record<ListKind, Field<LineField>[]> = {
  inputs: [
    {
      name: 'channel',
      headings: ['channel', 'ch', 'chan', 'ch no', 'no', 'nr', 'canal', 'kanal', 'input'],
      holds: isChannel,
      required: true,
    },
    {
      name: 'phantom',
      headings: ['phantom', 'phantom power', 'ph'],
      holds: (cell) => YES.test(cell) || NO.test(cell),
    },
    {
      name: 'stand',
      headings: ['stand', 'stands', 'mic stand', 'pied', 'stativ'],
      holds: (cell) => /boom|tall|short|clip|clamp|straight/i.test(cell),
    },
    {
      name: 'source',
      headings: [
        'source',
        'instrument',
        'instruments',
        'instrument source',
        'source instrument',
        'input',
        'description',
        'signal',
        'channel',
      ],
      holds: hasLetters,
      required: true,
    },
    {
      name: 'mic',
      headings: [
        'mic or di',
        'mic di',
        'mic',
        'mics',
        'microphone',
        'microphone di',
        'mic type',
        'micro',
        'mikrofon',
        'di',
        'input',
      ],
      holds: hasLetters,
    },
    NOTE,
  ],
  mixes: [
    {
      name: 'channel',
      headings: ['mix', 'aux', 'send', 'output', 'mix no', 'channel', 'ch'],
      holds: isChannel,
      required: true,
    },
    {
      name: 'listener',
      headings: ['for', 'who', 'musician', 'performer', 'artist', 'position', 'description'],
      holds: hasLetters,
      required: true,
    },
    {
      name: 'monitor',
      headings: ['monitor', 'monitors', 'type', 'wedge', 'wedge iem', 'speaker', 'equipment'],
      holds: hasLetters,
    },
    NOTE,
  ],
};

export interface ListReading {
  lines: Line[];
  table: TableSummary;
  /** Whatever was left out, shortened or guessed, in sentences. */
  remarks: string[];
}

/** A list without separators has its cells between wide gaps or dashes, after its number. */
function rowsOf(tab: Tab, list: ListKind): SourceRow[] {
  const given = tidyRows(tab);
  const numbered = given.filter(({ cells }) => cells.some((cell) => /^\D{0,8}\d/.test(cell)));
  const inCells = numbered.filter(({ cells }) => cells.some(isChannel)).length;
  // The rest of a rider can have more figures than its table.
  const isTable =
    inCells * 2 >= numbered.length || (inCells > 0 && given.some((row) => listHeadedBy(row, list)));
  const hasNumbers = tab.lines.some((line) => /^\s*(?:ch\D{0,6}|mix ?)?\d/i.test(line));
  if (isTable || !hasNumbers) return given;
  const rows = tab.lines.map((text, index) => {
    const marked = text
      .trim()
      .replace(/^((?:ch\D{0,6}|mix ?)?\d{1,3}(?:[-–/+]\d{1,3})?)[.):]? (?:[-–] )?/i, '$1\t');
    return { line: index + 1, cells: marked.split(/\t\s*|\s{2,}| [-–|] /) };
  });
  return tidyRows({ ...tab, rows });
}

/** A dash stands for an empty cell, and a row of them for a rule. */
const withoutDashes = (rows: SourceRow[]): SourceRow[] =>
  rows
    .map((row) => ({ ...row, cells: row.cells.map((cell) => (isDash(cell) ? '' : cell)) }))
    .filter(({ cells }) => cells.some(Boolean));

/** The table reader knows a heading by its letters, and these have none of their own. */
const spelledOut = (row: SourceRow): SourceRow => ({
  ...row,
  cells: row.cells.map((cell) =>
    cell === '#' ? 'Channel' : /^[+p]? ?48 ?v?$/i.test(cell) ? 'Phantom' : cell,
  ),
});

/** The list that a row is the header of. */
function listHeadedBy(row: SourceRow, wanted: ListKind): ListKind | undefined {
  if (!hasSeveralCells(row) || isChannel(row.cells.find(Boolean) ?? '')) return undefined;
  const other = wanted === 'inputs' ? 'mixes' : 'inputs';
  const [own = 0, others = 0] = [wanted, other].map(
    (list) => fieldsNamedBy(spelledOut(row), FIELDS[list as ListKind]).length,
  );
  if (Math.max(own, others) < 2) return undefined;
  return own >= others ? wanted : other;
}

/** The rows under this list's headers, since a rider has both lists and repeats a header on each page. */
function sectionOf(
  rows: SourceRow[],
  list: ListKind,
): { header: SourceRow | null; body: SourceRow[]; outside: SourceRow[] } {
  const headed = rows.map((row) => listHeadedBy(row, list));
  const header = rows[headed.indexOf(list)];
  const [body, outside]: [SourceRow[], SourceRow[]] = [[], []];
  let isInside = !header;
  rows.forEach((row, index) => {
    if (headed[index]) isInside = headed[index] === list;
    if (headed[index] !== list) (isInside ? body : outside).push(row);
  });
  return { header: header ? spelledOut(header) : null, body, outside };
}

/**
 * Undoes what a printed page does to a table. A long number runs into the name beside it, and a cell that wraps
 * leaves its end on a row with neither.
 */
function mended(
  body: SourceRow[],
  numberAt: number,
  nameAt: number,
): { rows: SourceRow[]; ends: SourceRow[] } {
  const [rows, ends]: [SourceRow[], SourceRow[]] = [[], []];
  for (const row of body) {
    const cells = [...row.cells];
    const above = rows.at(-1)?.cells ?? [];
    const [, number = '', name = ''] = /^(\S+) (.+)$/.exec(cells[numberAt] ?? '') ?? [];
    if (!cells[nameAt] && hasSeveralCells(row) && isChannel(number) && !isChannel(cells[numberAt] ?? ''))
      Object.assign(cells, { [numberAt]: number, [nameAt]: name });
    const isEnd =
      isChannel(above[numberAt] ?? '') &&
      cells.every((cell, at) => !cell || (at > Math.max(numberAt, nameAt) && above[at]));
    if (isEnd) {
      cells.forEach((cell, at) => cell && (above[at] += ` ${cell}`));
      ends.push(row);
    } else rows.push({ ...row, cells });
  }
  return { rows, ends };
}

export function readList(tab: Tab, list: ListKind, choices?: readonly ColumnChoice[]): ListReading {
  const { header, body, outside } = sectionOf(withoutDashes(rowsOf(tab, list)), list);
  // Sentences under a table say nothing of its columns.
  const sample = header ? body.filter(hasSeveralCells) : body;
  const { columns, key } = proposeColumns(header, sample, FIELDS[list], choices);
  const numberAt = positionOf(columns, 'channel');
  const nameAt = positionOf(columns, list === 'inputs' ? 'source' : 'listener');
  const isNumbered = numberAt >= 0;
  const { rows, ends } =
    isNumbered && nameAt >= 0 ? mended(body, numberAt, nameAt) : { rows: body, ends: [] };
  const lines: Line[] = [];
  const remarks: { line: number; text: string }[] = [];
  const leaveOut = (row: SourceRow, why: string): void =>
    void remarks.push({ line: row.line, text: `Left out “${shownAs(row)}”. ${why}.` });

  function lineOf(row: SourceRow, channel: string): Line {
    const fitted = (text: string, limit: number): string => {
      if (text.length <= limit) return text;
      remarks.push({ line: row.line, text: `Shortened “${text.slice(0, 30)}…” to ${limit} characters.` });
      return text.slice(0, limit).replace(/[\ud800-\udbff]$/, '');
    };
    const line: Line = { channel: fitted(channel, CHANNEL_LIMIT) };
    const notes = columns.filter(({ field }) => field === 'note').map(({ position }) => row.cells[position]);
    for (const { name } of LISTS[list].columns) {
      const text = cellOf(row, columns, name);
      if (name === 'phantom') {
        line.phantom = YES.test(text);
        if (!line.phantom && !NO.test(text)) notes.push(`48 V: ${text}`);
      } else if (name !== 'channel' && name !== 'note') line[name] = fitted(text, CELL_LIMIT);
    }
    return { ...line, note: fitted(notes.filter(Boolean).join('; '), LINE_NOTE_LIMIT) };
  }

  for (const row of outside) leaveOut(row, 'It is not under this list’s headings');
  for (const row of ends)
    remarks.push({ line: row.line, text: `Joined “${shownAs(row)}” to the line above it.` });
  for (const row of rows) {
    const written = cellOf(row, columns, 'channel');
    if (isNumbered && !isChannel(written)) leaveOut(row, `It has no ${LISTS[list].lineName} number`);
    else if (lines.length >= LINE_LIMITS[list]) leaveOut(row, LIST_FULL_MESSAGES[list]);
    else lines.push(lineOf(row, isNumbered ? channelIn(written) : nextChannel(lines)));
  }
  const guesses =
    isNumbered || lines.length === 0 ? [] : ['The lines have no numbers, so they are numbered in order.'];
  const unread = columns
    .filter(({ field, basis, examples }) => field === null && basis !== 'chosen' && examples.length > 0)
    .map(
      ({ heading, examples }) =>
        `Left out the column “${heading || examples.join(', ')}”. Choose what it holds to keep it.`,
    );
  const byLine = remarks.sort((a, b) => a.line - b.line).map(({ text }) => text);
  return {
    lines,
    table: { columns, key },
    remarks: [...guesses, ...unread, ...(tab.omitted ?? []), ...byLine],
  };
}

/** Of a workbook's tabs, the one to read: one with this list's headings, or else the one that gives the most. */
export function bestTab(tabs: Tab[], list: ListKind): number {
  const scores = tabs.map((tab) => {
    const { lines, table } = readList(tab, list);
    return lines.length + (table.key ? LINE_LIMITS[list] : 0);
  });
  return scores.indexOf(Math.max(...scores));
}
