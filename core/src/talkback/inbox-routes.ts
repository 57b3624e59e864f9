import type { RouteTable } from '../contract';
import { pageOf, pageQuery } from '../paging';
import {
  inboxQuery,
  inboxThreadSchema,
  messageInShowSchema,
  searchQuery,
  threadDetailSchema,
  threadStatusSchema,
} from './inbox';

export const inboxRoutes = {
  'GET /threads/:id': { reply: threadDetailSchema },
  'PUT /threads/:id/mute': { reply: threadStatusSchema },
  'DELETE /threads/:id/mute': { reply: threadStatusSchema },
  'GET /inbox': { query: inboxQuery, reply: pageOf(inboxThreadSchema) },
  'GET /inbox/unread': { reply: pageOf(threadStatusSchema) },
  'GET /inbox/owed': { query: pageQuery, reply: pageOf(messageInShowSchema) },
  'GET /search': { query: searchQuery, reply: pageOf(messageInShowSchema) },
} satisfies RouteTable;
