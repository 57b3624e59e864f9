import { z } from 'zod';
import { DETAIL_LIMIT, detailValues } from '../details/schemas';
import { clientId, id } from '../fields';
import { ITEM_LIMIT, itemInput } from '../schedule/schemas';
import { columnChoicesSchema, tableSchema } from '../tables/schemas';
import { DAY_MINUTES } from '../time/dates';
import { settledTimes } from '../time/settle';

export const MEGABYTE = 1024 * 1024;
export const SCHEDULE_FILE_BYTE_LIMIT = 5 * MEGABYTE;
export const SCHEDULE_FILE_UNPACKED_LIMIT = 50 * MEGABYTE;
export const SCHEDULE_FILE_ROW_LIMIT = 5_000;
export const PROBLEM_LIMIT = 500;
export const SCHEDULE_FILE_TOO_LARGE = `A schedule file can be at most ${SCHEDULE_FILE_BYTE_LIMIT / MEGABYTE} MB`;

const CLOCK_LIMIT = 366 * DAY_MINUTES;
const clockTime = z.int().min(-CLOCK_LIMIT).max(CLOCK_LIMIT);

/** A schedule item that belongs to no date or zone yet: its times are minutes from midnight. */
export const dayRow = itemInput
  .omit({ startsAt: true, endsAt: true })
  .extend({ start: clockTime, end: clockTime.nullish() });
export type DayRow = z.infer<typeof dayRow>;

export const dayRows = z.array(dayRow).max(ITEM_LIMIT, `A show can have at most ${ITEM_LIMIT} items`);

const problemSchema = z.object({ line: z.number(), message: z.string() });
export type Problem = z.infer<typeof problemSchema>;

const halfDay = z.enum(['am', 'pm']);
export type HalfDay = z.infer<typeof halfDay>;

export const previewQuery = z.object({
  /** How to read the first time of a file that makes sense either way. */
  assume: halfDay.optional(),
});

export const tableQuery = z.object({
  /** What its rows hold, which tells them from the titles above them. Times, unless given. */
  holds: z.enum(['times', 'text']).optional(),
});
export type TableQuery = z.infer<typeof tableQuery>;

/** What a day sheet's column can be. Several can be notes. */
export const DAY_FIELDS = ['start', 'end', 'duration', 'date', 'label', 'stage', 'note'] as const;
export type DayField = (typeof DAY_FIELDS)[number];

const lineChoice = z.object({
  line: z.int().min(1),
  /** A `note` joins the item above it. */
  role: z.enum(['item', 'note', 'detail', 'left-out']),
  /** For an item: its start, and its end if it has one, in place of what the line says. */
  start: clockTime.optional(),
  end: clockTime.nullish(),
});
export type LineChoice = z.infer<typeof lineChoice>;

/** A person's corrections of an earlier preview of the same file. */
export const readingChoices = z.object({
  /** Counted from 0. */
  tab: z.int().min(0).optional(),
  columns: columnChoicesSchema.optional(),
  lines: z.array(lineChoice).max(SCHEDULE_FILE_ROW_LIMIT).optional(),
});
export type ReadingChoices = z.infer<typeof readingChoices>;

const guessSchema = z.object({
  about: z.enum(['half', 'day', 'column', 'time', 'name', 'stage']),
  message: z.string(),
});
export type Guess = z.infer<typeof guessSchema>;

const sourceLineSchema = z.object({
  line: z.number(),
  /** A table's row has its filled cells, and any other line is one cell. A null field gave nothing to an item. */
  cells: z.array(z.object({ position: z.number(), text: z.string(), field: z.enum(DAY_FIELDS).nullable() })),
  /** A `heading` names the columns, or the day or stage of what follows. */
  role: z.enum(['item', 'note', 'detail', 'heading', 'left-out']),
  /** The positions in `rows` of the items that it gave or added to. */
  rows: z.array(z.number()),
  /** The position in `details` of the detail that it gave or added to. */
  detail: z.number().nullable(),
  /** Why it was left out, or what it heads. */
  reason: z.string().nullable(),
  /** It was left out because it is dated on another day. */
  otherDay: z.boolean(),
});
export type SourceLine = z.infer<typeof sourceLineSchema>;

const foundDetail = z.object({ label: z.string(), text: z.string() });
export type FoundDetail = z.infer<typeof foundDetail>;

export const previewSchema = z.object({
  /** The rows that have one meaning in the show's zone. One in a clock change is among the problems. */
  items: z.array(
    z.object({
      label: z.string(),
      startsAt: z.string(),
      endsAt: z.string().nullable(),
      stage: z.string().nullable(),
      note: z.string().nullable(),
    }),
  ),
  problems: z.array(problemSchema),
  /** Every row that was read, as an import takes them. */
  rows: dayRows,
  /** Set when nothing in the file says whether it starts in the morning or the afternoon. */
  assumed: halfDay.nullable(),
  /** Lines about the day, such as its Wi-Fi, hotel and contacts. */
  details: z.array(foundDetail),
  /** For each of `rows`, what the file left open and the reader guessed. */
  guesses: z.array(z.array(guessSchema)),
  /** Every line of the tab that is not blank, and what became of it. */
  source: z.array(sourceLineSchema),
  /** Null when the tab was read as lines of text. */
  table: tableSchema.nullable(),
  /** A text file is one tab with an empty name. */
  tabs: z.array(
    z.object({
      name: z.string(),
      itemCount: z.number(),
      /** Those that its name, headings or rows put items on. */
      dates: z.array(z.string()),
    }),
  ),
  /** The position in `tabs` of the one that was read. */
  tab: z.number(),
});
export type Preview = z.infer<typeof previewSchema>;

export const storedFileQuery = z.object({ fileId: id });

const importedDetail = detailValues.pick({ label: true, text: true }).extend({
  /** The text of the day's detail of this label that it takes the place of. */
  replaces: z.string().optional(),
});
export type ImportedDetail = z.infer<typeof importedDetail>;

export const importInput = z.object({
  rows: dayRows,
  /** Items that the rows leave out stay, unless they are listed here. */
  removeIds: z.array(id).max(ITEM_LIMIT).optional(),
  /** With the schedule's revision, a schedule that has changed since is left alone. */
  revision: z.int().min(0).optional(),
  settled: settledTimes.optional(),
  source: z.enum(['import', 'template']).default('import'),
  /** Each fills a blank detail of its label or is added for the party, unless the day has it already. */
  details: z
    .array(importedDetail)
    .max(DETAIL_LIMIT, `A day can have at most ${DETAIL_LIMIT} details`)
    .optional(),
  /** A template's. Each becomes a blank detail, unless the day has that label. */
  detailLabels: z
    .array(detailValues.pick({ label: true, audience: true }))
    .max(DETAIL_LIMIT)
    .optional(),
  clientId: clientId.optional(),
});
export type ImportInput = z.infer<typeof importInput>;

export const importResultSchema = z.object({ added: z.number(), changed: z.number(), removed: z.number() });
export type ImportResult = z.infer<typeof importResultSchema>;
