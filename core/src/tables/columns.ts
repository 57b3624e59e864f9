import { fold } from '../fold';
import { COLUMN_LIMIT, type Column, type ColumnChoice } from './schemas';
import type { SourceRow } from './source';

const HEADING_LIMIT = 80;
const EXAMPLES = 3;
const ROWS_SAMPLED = 200;
const FILLER = /^(?:heure de|time) | ?(?:time|name|at)$/g;

/** Something that a column can hold. Of two fields with the same heading, the first listed has it. */
export interface Field<Name extends string> {
  name: Name;
  /** In lower case and without accents or punctuation, the likeliest first. */
  headings: readonly string[];
  /** Whether a cell looks like one of its values. This finds its column in a table without headings. */
  holds?: (cell: string) => boolean;
  /** It is looked for by `holds` under unknown headings too. */
  required?: boolean;
  /** Several columns can have it, as with notes. */
  repeats?: boolean;
}

export interface Table<Name extends string> {
  header: SourceRow | null;
  /** The rows below the header. */
  body: SourceRow[];
  columns: Column<Name>[];
  key: string | null;
}

/** "# Start time (local)" is "start time", and then "start". */
function spellingsOf(cell: string): string[] {
  const words = fold(cell.slice(0, HEADING_LIMIT))
    .replace(/\(.*\)|[^\p{L}]+/gu, ' ')
    .replace(/ +/g, ' ')
    .trim();
  return [words, words.replace(FILLER, '')];
}

/** The fields that a row's cells name. A row with an address, or a cell that opens on a digit, holds values, and names none. */
export function fieldsNamedBy<Name extends string>(row: SourceRow, fields: readonly Field<Name>[]): Name[] {
  if (row.cells.some((cell) => /^\d\d?(?:[:./h]\d| ?[ap]m?\b|$)|^\d{4}|\w@\w/i.test(cell))) return [];
  const spellings = new Set(row.cells.filter(Boolean).flatMap(spellingsOf));
  return fields
    .filter(({ headings }) => headings.some((each) => spellings.has(each)))
    .map(({ name }) => name);
}

/** The first row of several cells that names two fields, or one that is required. */
export function findHeader<Name extends string>(
  rows: SourceRow[],
  fields: readonly Field<Name>[],
): SourceRow | null {
  const isHeader = (row: SourceRow): boolean => {
    const named = row.cells.filter(Boolean).length > 1 ? fieldsNamedBy(row, fields) : [];
    return named.length > 1 || fields.some(({ name, required }) => required && named.includes(name));
  };
  return rows.find(isHeader) ?? null;
}

/** Each column's first values, without the blank ones. */
export function valuesByPosition(rows: SourceRow[]): string[][] {
  const values: string[][] = [];
  for (const { cells } of rows) {
    cells.slice(0, COLUMN_LIMIT).forEach((cell, position) => {
      const column = (values[position] ??= []);
      if (cell && column.length < ROWS_SAMPLED) column.push(cell);
    });
  }
  return values;
}

export const mostly = (values: string[] | undefined, test: (value: string) => unknown): boolean =>
  values !== undefined && values.filter(test).length * 2 > values.length;

/** Gives each column a field: the one chosen for it, else the one that its heading names, else by what it holds. */
export function proposeColumns<Name extends string>(
  header: SourceRow | null,
  body: SourceRow[],
  fields: readonly Field<Name>[],
  choices: readonly ColumnChoice[] = [],
): Table<Name> {
  const values = valuesByPosition(body);
  const headings = header?.cells.slice(0, COLUMN_LIMIT) ?? [];
  const spellings = headings.map(spellingsOf);
  const written = new Set(spellings.flat());
  const columns = Array.from(
    { length: Math.max(values.length, headings.length) },
    (_, position): Column<Name> => {
      const examples = (values[position] ?? [])
        .slice(0, EXAMPLES)
        .map((each) => each.slice(0, HEADING_LIMIT));
      const heading = (headings[position] ?? '').slice(0, HEADING_LIMIT);
      return { position, heading, examples, field: null, basis: 'none' };
    },
  ).filter(({ heading, examples }) => heading || examples.length > 0);

  const isOpen = ({ name, repeats }: Field<Name>): boolean =>
    Boolean(repeats) || !columns.some(({ field }) => field === name);
  const give = (field: Field<Name>, basis: Column['basis'], fits: (position: number) => unknown): void => {
    for (const column of columns) {
      if (column.basis === 'none' && isOpen(field) && fits(column.position)) {
        Object.assign(column, { field: field.name, basis });
      }
    }
  };

  for (const { position, field: name } of choices) {
    const column = columns.find((each) => each.position === position);
    const field = fields.find((each) => each.name === name && isOpen(each));
    if (column) Object.assign(column, { field: field?.name ?? null, basis: 'chosen' });
  }
  for (const field of fields) {
    // Of "Set" with numbers under it and "Time" with times, the one that looks the part is meant.
    const looksRight = (position: number): boolean => !field.holds || mostly(values[position], field.holds);
    for (const suits of [looksRight, () => true]) {
      for (const heading of field.headings.filter((each) => written.has(each))) {
        give(field, 'heading', (position) => spellings[position]?.includes(heading) && suits(position));
      }
    }
  }
  for (const field of fields) {
    const { holds, required } = field;
    if (holds && (required || !header))
      give(field, 'contents', (position) => mostly(values[position], holds));
  }
  return { header, body, columns, key: header && spellings.map(([words]) => words).join('|') };
}

/** Finds the header, wherever it is, and proposes the columns of what is below it. The cells must be tidy. */
export function readTable<Name extends string>(
  rows: SourceRow[],
  fields: readonly Field<Name>[],
  choices?: readonly ColumnChoice[],
): Table<Name> {
  const header = findHeader(rows, fields);
  return proposeColumns(header, rows.slice(header ? rows.indexOf(header) + 1 : 0), fields, choices);
}

export const positionOf = <Name extends string>(columns: Column<Name>[], name: Name): number =>
  columns.find(({ field }) => field === name)?.position ?? -1;

/** Empty when no column has the field. */
export const cellOf = <Name extends string>(row: SourceRow, columns: Column<Name>[], name: Name): string =>
  row.cells[positionOf(columns, name)] ?? '';
