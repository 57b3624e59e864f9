// What a routing and a crew list share: each is read from one tab, and each of its lines is accounted for.
import { z } from 'zod';
import { invalid } from '../refusal';
import { tableSchema, type ColumnChoice } from './schemas';
import { tidy, type SourceRow, type Tab } from './source';

export const LIST_LINE_LIMIT = 300;
const LIST_ROW_LIMIT = 1_000;

export const listQuery = z.object({
  /** Counted from 0. Without it, the tab that gives the most is read. */
  tab: z.coerce.number().int().min(0).optional(),
  /** Each column's field, in order and with commas between. A blank one is not read. */
  columns: z.string().max(2_000).optional(),
});
export type ListQuery = z.infer<typeof listQuery>;

export function writeColumns(choices: readonly ColumnChoice[]): string {
  const fields: string[] = [];
  for (const { position, field } of choices) fields[position] = field ?? '';
  return fields.join(',');
}

export const readColumns = (columns: string | undefined): ColumnChoice[] | undefined =>
  columns?.split(',').map((field, position) => ({ position, field: field || null }));

const sourceLineSchema = z.object({
  line: z.number(),
  text: z.string(),
  /** Why nothing was made of it. Null when something was. */
  leftOut: z.string().nullable(),
  /** It names the month or the department of the lines under it. */
  isHeading: z.boolean().optional(),
});
export type SourceLine = z.infer<typeof sourceLineSchema>;

export const listPreviewSchema = z.object({
  /** Every line that is not blank, other than a table's headings. */
  source: z.array(sourceLineSchema),
  /** The parts of the file that could not be turned into lines, in sentences. */
  omitted: z.array(z.string()),
  /** What was left out, needs an answer before it can be saved, or has a warning. */
  problems: z.array(z.object({ line: z.number(), message: z.string() })),
  /** Null when it was read line by line. */
  table: tableSchema.nullable(),
  /** The names of a workbook's tabs, and which was read. */
  tabs: z.array(z.string()),
  tab: z.number(),
});
export type ListPreview = z.infer<typeof listPreviewSchema>;

export const tidyRows = ({ rows }: Tab): SourceRow[] =>
  rows.map((row) => ({ ...row, cells: row.cells.map(tidy) })).filter(({ cells }) => cells.some(Boolean));

export const shownAs = ({ cells }: SourceRow): string =>
  cells.filter(Boolean).join(' · ').slice(0, LIST_LINE_LIMIT);

export function problemsOf<Missing extends string>(
  { source, omitted }: Pick<ListPreview, 'source' | 'omitted'>,
  entries: { line: number; missing: Missing | null; warnings: string[] }[],
  messages: Record<Missing, string>,
): ListPreview['problems'] {
  return [
    ...omitted.map((message) => ({ line: 1, message })),
    ...source.flatMap(({ line, text, leftOut }) =>
      leftOut ? { line, message: `“${text}”: ${leftOut}` } : [],
    ),
    ...entries.flatMap(({ line, missing }) => (missing ? { line, message: messages[missing] } : [])),
    ...entries.flatMap(({ line, warnings }) => warnings.map((message) => ({ line, message }))),
  ].sort((a, b) => a.line - b.line);
}

export function refuseLongList(tabs: Tab[]): void {
  if (tabs.reduce((sum, tab) => sum + tidyRows(tab).length, 0) > LIST_ROW_LIMIT)
    throw invalid(
      `A list can have at most ${LIST_ROW_LIMIT.toLocaleString('en-US')} lines. Keep only the part you need`,
    );
}

/** Reads the chosen tab, or else the one that `sizeOf` puts first. */
export function readBestTab<Reading>(
  tabs: Tab[],
  chosen: number | undefined,
  read: (tab: Tab) => Reading,
  sizeOf: (reading: Reading) => number,
): Reading & Pick<ListPreview, 'tabs' | 'tab' | 'omitted'> {
  const candidates = [...tabs.entries()].filter(([index]) => chosen === undefined || index === chosen);
  refuseLongList(candidates.map(([, tab]) => tab));
  const [best] = candidates
    .map(([index, tab]) => ({ ...read(tab), tab: index, omitted: tab.omitted ?? [] }))
    .sort((a, b) => sizeOf(b) - sizeOf(a));
  if (!best) throw invalid('That file has no such tab');
  return { ...best, tabs: tabs.flatMap(({ name }) => name ?? []) };
}
