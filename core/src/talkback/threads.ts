// The threads that are not a day's: a tour's, a group's, and the one between two people.
import { z } from 'zod';
import { clientId, id, optionalLine } from '../fields';
import { personSchema } from './schemas';

/** Counting whoever started it. */
export const GROUP_LIMIT = 200;
export const GROUP_TOO_LARGE = `A group can have at most ${GROUP_LIMIT} people`;

/** How a list that spans threads names one. A group without a title is named after its other people. */
export const threadLabelSchema = z.object({
  id: z.string(),
  kind: z.enum(['tour', 'group', 'direct']),
  title: z.string(),
});

/** As one member sees it. */
export const threadSummarySchema = threadLabelSchema.extend({
  /** The others in a group, by name. A tour's are at `/threads/:id/people`. */
  people: z.array(personSchema),
  revision: z.number(),
  readOnlyReason: z.string().nullable(),
  asksMeToConfirm: z.boolean(),
  /** In a group, for whoever started it and for its production managers. */
  mayRemovePeople: z.boolean(),
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

const memberIds = z.array(id, 'Choose someone').min(1, 'Choose someone').max(GROUP_LIMIT, GROUP_TOO_LARGE);

/** The caller is always in it. */
export const groupInput = z.object({ clientId: clientId.optional(), memberIds, title: optionalLine('Name') });
export type GroupInput = z.infer<typeof groupInput>;

export const newcomersInput = z.object({ clientId: clientId.optional(), memberIds });
export type NewcomersInput = z.infer<typeof newcomersInput>;

export const removalInput = z.object({ clientId: clientId.optional(), memberId: id });
export type RemovalInput = z.infer<typeof removalInput>;

/** Without a title, a group is named after its people again. */
export const groupNameInput = z.object({
  clientId: clientId.optional(),
  title: optionalLine('Name').unwrap(),
});
export type GroupNameInput = z.infer<typeof groupNameInput>;
