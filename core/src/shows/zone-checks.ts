import { z } from 'zod';
import { id } from '../fields';
import { dayLabelSchema, showSchema } from './schemas';

const MOVE_LIMIT = 5_000;

const doubtfulTimeSchema = z.object({
  /** Of the item or the assignment. */
  id: z.string(),
  /** "Load In" or "Sam's call" */
  name: z.string(),
  instant: z.string(),
  /** The other time that may have been meant. */
  alternative: z.string(),
});
export type DoubtfulTime = z.infer<typeof doubtfulTimeSchema>;

/** A coming show whose times a change of time zone rules has left in doubt. */
export const zoneCheckSchema = showSchema
  .pick({ id: true, date: true, timezone: true })
  .extend({ ...dayLabelSchema.shape, times: z.array(doubtfulTimeSchema) });
export type ZoneCheck = z.infer<typeof zoneCheckSchema>;

/** The times that take their alternative. The rest are right as they are. */
export const zoneCheckAnswer = z.object({ move: z.array(id).max(MOVE_LIMIT) });

/** Each time as it now stands, by id. Another production manager may have answered first. */
export const checkedTimesSchema = z.object({ instants: z.record(z.string(), z.string()) });
export type CheckedTimes = z.infer<typeof checkedTimesSchema>;
