import { z } from 'zod';
import type { RouteTable } from '../contract';
import { READS_PER_CALL } from './limits';

const path = z
  .string()
  .max(8_000)
  .regex(/^\/[!-~]*$/, 'Give a path such as /shows, with its query encoded');

const answerSchema = z.object({ status: z.number(), body: z.string() });
export type ReadAnswer = z.output<typeof answerSchema>;

const readsReply = z.object({ answers: z.array(answerSchema.nullable()) });
export type ReadsReply = z.output<typeof readsReply>;

export const readRoutes = {
  'POST /reads': {
    access: 'account',
    body: z.object({
      paths: z.array(path).max(READS_PER_CALL, `Ask for at most ${READS_PER_CALL} reads in one call`),
    }),
    reply: readsReply,
    description:
      'Makes many GET calls in one, and lists their answers in the same order. ' +
      'An answer that is null did not fit, so ask for it alone.',
  },
} satisfies RouteTable;
