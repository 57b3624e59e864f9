// A file or a plot belongs to one day, or to a tour and so to each of its days.
import { z } from 'zod';
import { id } from '../fields';

/** One of the two is null. */
export const homeSchema = z.object({ showId: z.string().nullable(), tourId: z.string().nullable() });
export type Home = z.infer<typeof homeSchema>;

/** Names a day that it is on. It then belongs to that day alone, or to that day's tour. */
export const homeInput = z.object({
  showId: id,
  wholeTour: z.boolean('Say whether it is for the whole tour'),
});
export type HomeInput = z.infer<typeof homeInput>;
