import { z } from 'zod';
import type { RouteTable } from '../contract';
import { id } from '../fields';
import { KEPT_READS, READS_PER_CALL } from './kept-list';

const read = z.object({
  path: z
    .string()
    .max(8_000)
    .regex(/^\/[!-~]*$/, 'Give a path such as /shows, with its query encoded'),
  tag: z.string().max(40).optional(),
});

const readsInput = z
  .object({
    listId: id.optional(),
    again: z
      .string()
      .max(KEPT_READS)
      .regex(/^[01]*$/, 'Use only 0 and 1')
      .default(''),
    reads: z.array(read).max(READS_PER_CALL).default([]),
  })
  .refine(({ again, reads }) => again.replaceAll('0', '').length + reads.length <= READS_PER_CALL, {
    message: `Ask for at most ${READS_PER_CALL} reads in one call`,
  });
export type ReadsInput = z.output<typeof readsInput>;

const answerSchema = z.object({ status: z.number(), tag: z.string(), body: z.string() });
export type ReadAnswer = z.output<typeof answerSchema>;

const readsReply = z.object({
  listId: z.string().nullable(),
  changed: z.array(z.object({ path: z.string(), answer: answerSchema.optional() })),
});
export type ReadsReply = z.output<typeof readsReply>;

export const readRoutes = {
  'POST /reads': {
    access: 'account',
    body: readsInput,
    reply: readsReply,
    description:
      'Makes many GET calls in one, and lists those whose answer differs from the tag given. ' +
      'One that is listed without an answer did not fit, so ask for it alone. ' +
      'A null listId means that the list in the request is no longer kept, and nothing was read.',
  },
} satisfies RouteTable;
