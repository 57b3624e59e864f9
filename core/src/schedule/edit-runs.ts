// The edits that a device queued for one schedule, sent in one call so that they make one post.
import { z } from 'zod';
import { id } from '../fields';
import { refusalBodySchema } from '../refusal';
import { itemPatch, itemRemovalInput, newItemInput, positionInput, shiftInput } from './schemas';

export const RUN_LIMIT = 50;

/** Each body is that of the route which makes the same change alone. */
const runEdit = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('add'), body: newItemInput }),
  z.object({ kind: z.literal('edit'), itemId: id, body: itemPatch }),
  z.object({ kind: z.literal('remove'), itemId: id, body: itemRemovalInput }),
  z.object({ kind: z.literal('place'), itemId: id, body: positionInput }),
  z.object({ kind: z.literal('push'), body: shiftInput }),
  z.object({ kind: z.literal('undo'), shiftId: id }),
]);
export type RunEdit = z.infer<typeof runEdit>;

export const editRunInput = z.object({
  edits: z.array(runEdit).min(1, 'Send an edit').max(RUN_LIMIT, `Send at most ${RUN_LIMIT} edits at a time`),
});

export const editRunSchema = z.object({
  /** In order: null for an edit that is saved. A large schedule gets fewer than were sent; send the rest again. */
  refusals: z.array(refusalBodySchema.extend({ status: z.number() }).nullable()),
});
export type EditRun = z.infer<typeof editRunSchema>;
