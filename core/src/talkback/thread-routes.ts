import { z } from 'zod';
import type { RouteTable } from '../contract';
import { pageOf, pageQuery } from '../paging';
import { idsQuery } from '../shows/schemas';
import { personSchema } from './schemas';
import { groupInput, groupNameInput, newcomersInput, removalInput, threadSummarySchema } from './threads';

export const threadRoutes = {
  'GET /threads': {
    query: pageQuery,
    reply: pageOf(threadSummarySchema),
    description: 'Your groups, and the threads of your current tours. The latest activity comes first.',
  },
  'POST /threads': {
    body: groupInput,
    reply: threadSummarySchema,
    description: 'With one other person and no title, it answers with the one thread that you two have.',
  },
  'PUT /threads/:id/title': { body: groupNameInput, reply: threadSummarySchema },
  'POST /threads/:id/people': { body: newcomersInput, reply: threadSummarySchema },
  'POST /threads/:id/removals': {
    body: removalInput,
    reply: threadSummarySchema,
    description:
      'Takes someone out of a group. Whoever started it may, and so may a production manager in it.',
  },
  'DELETE /threads/:id/membership': {
    description: 'Leaves a group. It is deleted when the last person leaves.',
  },
  'GET /me/contacts': {
    query: pageQuery,
    reply: pageOf(personSchema),
    description: 'The people whom you may write to, or add to a group.',
  },
  'GET /me/thread-ids': { query: idsQuery('threads'), reply: pageOf(z.string()) },
} satisfies RouteTable;
