import { z } from 'zod';
import { DETAIL_LIMIT, detailValues } from '../details/schemas';
import { clientId, id } from '../fields';
import { ITEM_LIMIT, itemInput } from '../schedule/schemas';
import { DAY_MINUTES } from '../time/dates';
import { settledTimes } from '../time/settle';

export const MEGABYTE = 1024 * 1024;
export const SCHEDULE_FILE_BYTE_LIMIT = 5 * MEGABYTE;
export const SCHEDULE_FILE_UNPACKED_LIMIT = 50 * MEGABYTE;
export const SCHEDULE_FILE_ROW_LIMIT = 5_000;
export const SCHEDULE_FILE_COLUMN_LIMIT = 100;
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
});
export type Preview = z.infer<typeof previewSchema>;

export const importInput = z.object({
  rows: dayRows,
  /** Items that the rows leave out stay, unless they are listed here. */
  removeIds: z.array(id).max(ITEM_LIMIT).optional(),
  /** With the schedule's revision, a schedule that has changed since is left alone. */
  revision: z.int().min(0).optional(),
  settled: settledTimes.optional(),
  source: z.enum(['import', 'template']).default('import'),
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
