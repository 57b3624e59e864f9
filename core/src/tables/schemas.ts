import { z } from 'zod';
import type { Tab } from './source';

export const COLUMN_LIMIT = 100;

/** The columns that a person has named. A null field means that the column is not read. */
export const columnChoicesSchema = z
  .array(z.object({ position: z.int().min(0).max(COLUMN_LIMIT), field: z.string().max(40).nullable() }))
  .max(COLUMN_LIMIT);
export type ColumnChoice = z.infer<typeof columnChoicesSchema>[number];

const columnSchema = z.object({
  /** Counted from 0. A column with nothing in it is not listed. */
  position: z.number(),
  /** Empty when it has none. */
  heading: z.string(),
  /** Its first few values. */
  examples: z.array(z.string()),
  field: z.string().nullable(),
  /** What gave it its field. `contents` is a guess. */
  basis: z.enum(['chosen', 'heading', 'contents', 'none']),
});
export type Column<Name extends string = string> = Omit<z.infer<typeof columnSchema>, 'field'> & {
  field: Name | null;
};

export const tableSchema = z.object({
  columns: z.array(columnSchema),
  /** The same for every table with these headings, to remember choices by. Null without headings. */
  key: z.string().nullable(),
});
export type TableSummary = z.infer<typeof tableSchema>;

const sourceRowSchema = z.object({
  line: z.number(),
  cells: z.array(z.string()),
  typed: z.array(z.number()).optional(),
});

/** A file as rows of cells, before anything is made of them. */
export const tabsSchema = z.object({
  tabs: z.array(
    z.object({
      rows: z.array(sourceRowSchema),
      lines: z.array(z.string()),
      name: z.string().optional(),
      omitted: z.array(z.string()).optional(),
    }) satisfies z.ZodType<Tab>,
  ),
});
