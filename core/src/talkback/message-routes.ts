import { z } from 'zod';
import type { RouteTable } from '../contract';
import { pageOf } from '../paging';
import {
  answerInput,
  changesQuery,
  changesReplySchema,
  confirmationSchema,
  messageInput,
  messageSchema,
  nudgeSchema,
  personSchema,
  threadPageSchema,
  threadQuery,
} from './schemas';

/** Someone who only follows a thread can be mentioned in it, but confirms nothing. */
const threadPersonSchema = personSchema.extend({ confirms: z.boolean() });
export type ThreadPerson = z.infer<typeof threadPersonSchema>;

export const messageRoutes = {
  'GET /threads/:id/messages': { query: threadQuery, reply: threadPageSchema },
  'GET /threads/:id/changes': { query: changesQuery, reply: changesReplySchema },
  'POST /threads/:id/messages': { body: messageInput, reply: messageSchema },
  'GET /threads/:id/people': { reply: pageOf(threadPersonSchema) },
  'GET /messages/:id': { reply: messageSchema },
  'DELETE /messages/:id': {},
  'PUT /messages/:id/pin': { access: 'manager', reply: messageSchema },
  'DELETE /messages/:id/pin': { access: 'manager', reply: messageSchema },
  'PUT /messages/:id/confirmation': { reply: messageSchema },
  'PUT /messages/:id/answer': { body: answerInput, reply: messageSchema },
  'GET /messages/:id/confirmations': { access: 'manager', reply: pageOf(confirmationSchema) },
  'POST /messages/:id/nudges': { access: 'manager', reply: nudgeSchema },
} satisfies RouteTable;
