import { fold } from '../fold';
import { findHeader, positionOf, proposeColumns, type Table } from '../tables/columns';
import {
  readColumns,
  shownAs,
  tidyRows,
  type ListPreview,
  type ListQuery,
  type SourceLine,
} from '../tables/lists';
import type { ColumnChoice } from '../tables/schemas';
import { tidy, type SourceRow, type Tab } from '../tables/source';
import type { OnRoster } from './check';
import { addressesIn, DEPARTMENT, FIELDS, peopleOfLine, personOfRow, phoneIn, type Person } from './people';
import type { CrewListField, ReadPerson } from './schemas';

type CrewTable = Table<CrewListField>;

/** Room for the recipients of a mail, which come on one line. */
const LONGEST_LINE = 10_000;
const MOST_STACKED = 5;

interface Listed {
  row: SourceRow;
  /** Null for a line of text, and for what is above the first headings. */
  table: CrewTable | null;
  /** It was written on several lines. */
  isStacked?: boolean;
}

const hasAddress = ({ cells }: SourceRow): boolean => cells.some((cell) => /\S@\S/.test(cell));

/** Each row of headings starts a table. A production's sheet has other matter under its crew, which must not sway the columns. */
function tablesOf(
  rows: SourceRow[],
  choices: ColumnChoice[] | undefined,
): { tables: CrewTable[]; main: CrewTable } {
  const parts: Pick<CrewTable, 'header' | 'body'>[] = [{ header: null, body: [] }];
  for (const row of rows) {
    if (findHeader([row], FIELDS)) parts.push({ header: row, body: [] });
    else parts.at(-1)?.body.push(row);
  }
  const propose = ({ header, body }: (typeof parts)[number], chosen?: ColumnChoice[]): CrewTable => {
    const position = positionOf(
      proposeColumns(header, body.filter(hasAddress), FIELDS, chosen).columns,
      'email',
    );
    const contacts = body.filter(({ cells }) => cells[position]?.includes('@'));
    return { ...proposeColumns(header, contacts.length > 0 ? contacts : body, FIELDS, chosen), body };
  };
  const proposed = (parts.length > 1 ? parts.slice(1) : parts).map((part) => propose(part));
  const sizeOf = ({ body }: CrewTable): number => body.filter(hasAddress).length;
  const fullest = proposed.reduce((best, each) => (sizeOf(each) > sizeOf(best) ? each : best));
  const tables = proposed.map((table) => (table.key === fullest.key ? propose(table, choices) : table));
  return { tables, main: tables[proposed.indexOf(fullest)] ?? fullest };
}

/** A few lines between blank ones, of which one is only an address, are one person. */
function listedLines(lines: string[]): Listed[] {
  const blocks: SourceRow[][] = [[]];
  lines.forEach((text, index) => {
    const cells = text
      .split(/\t|\s\s/)
      .map(tidy)
      .filter(Boolean);
    if (cells.length > 0) blocks.at(-1)?.push({ line: index + 1, cells });
    else blocks.push([]);
  });
  return blocks.flatMap((block): Listed[] => {
    const cells = block.flatMap((row) => row.cells);
    const [first, second] = block;
    const own = block.find(hasAddress)?.cells.join('\t') ?? '';
    const isStacked =
      block.length <= MOST_STACKED &&
      cells.join().length <= LONGEST_LINE &&
      addressesIn(cells.join(' ')).length === 1 &&
      !peopleOfLine(own)[0]?.displayName;
    return first && second && isStacked
      ? [{ row: { line: first.line, cells }, table: null, isStacked }]
      : block.map((row) => ({ row, table: null }));
  });
}

/** Proposes a person for each line. A department on a line of its own is that of the people under it. */
export function readCrewList(
  tab: Tab,
  roster: readonly OnRoster[],
  query: ListQuery = {},
): Pick<ListPreview, 'source' | 'table'> & { people: ReadPerson[] } {
  const rows = tidyRows(tab);
  const { tables, main } = tablesOf(rows, readColumns(query.columns));
  const contacts = rows.filter(hasAddress);
  const emailColumn = positionOf(main.columns, 'email');
  const isEven =
    contacts.length > 0 && contacts.every(({ cells }) => /^[^\s<]+@\S+$/.test(cells[emailColumn] ?? ''));
  const isDivided = tab.name !== undefined || tab.lines.some((line) => line.includes('\t'));
  const isTable = query.columns !== undefined || main.header !== null || (isEven && isDivided);
  const firstLine = isTable ? (tables[0]?.header?.line ?? 0) : 0;
  const listed: Listed[] = isTable
    ? [
        ...rows.filter(({ line }) => line < firstLine).map((row) => ({ row, table: null })),
        ...tables.flatMap((table) => table.body.map((row) => ({ row, table }))),
      ]
    : listedLines(tab.lines);

  const names = new Set(roster.map(({ displayName }) => fold(displayName)));
  const people: ReadPerson[] = [];
  let heading: string | undefined;
  // The last line of a run of people, headings and departments. A role alone makes a person only in such a run.
  let runEnd = 0;
  const source = listed.map(({ row, table, isStacked }): SourceLine => {
    const line = { line: row.line, text: shownAs(row), leftOut: null };
    const text = row.cells.join('\t');
    if (text.length > LONGEST_LINE) return { ...line, leftOut: 'It is too long to be read' };
    const title = line.text.replace(/:$/, '');
    const isInRun = table !== null && (row === table.body[0] || row.line === runEnd + 1);
    if (DEPARTMENT.test(title)) {
      [heading, runEnd] = [title, row.line];
      return { ...line, isHeading: true };
    }
    const isPerson = ({ email, phone, displayName, job }: Person): boolean =>
      Boolean(email?.includes('@')) ||
      (displayName !== null &&
        (Boolean(phoneIn(phone ?? '') || (isInRun && (job || email || phone))) ||
          names.has(fold(displayName))));
    const isAbove = row.line < firstLine;
    const found = isAbove ? [] : (table ? [personOfRow(row, table)] : peopleOfLine(text)).filter(isPerson);
    if (found.length === 0) {
      // It may head another department, which the people below would then be wrongly put in.
      heading = undefined;
      const isElsewhere = table && hasAddress(row) ? 'Its address is not in the column of addresses' : null;
      return {
        ...line,
        leftOut: isAbove
          ? 'It is above the headings'
          : (isElsewhere ?? 'It has no email address or phone number'),
      };
    }
    // A department is often written once, on the row of its first person.
    const isGrouped = isInRun && row !== table.body[0] && table.columns[0]?.field === 'department';
    const above = heading ?? (isGrouped ? people.at(-1)?.department : null);
    for (const person of found) {
      const isHeaded = Boolean(above) && !person.department;
      const guesses = [
        ...person.guesses,
        ...(isStacked ? ['Several lines were taken as one person'] : []),
        ...(isHeaded ? [`The department is the ${heading ? 'heading' : 'one'} above`] : []),
      ];
      people.push({
        ...person,
        department: person.department ?? above ?? null,
        guesses,
        line: row.line,
        role: 'crew',
      });
    }
    runEnd = row.line;
    return line;
  });
  return { people, source, table: isTable ? { columns: main.columns, key: main.key } : null };
}
