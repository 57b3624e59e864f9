import { z } from 'zod';
import type { RouteTable } from '../contract';
import { pageOf } from '../paging';
import { notificationSchema } from '../talkback/notifications';
import { reachedSchema } from '../talkback/schemas';
import { receivedInput } from './schemas';

export const reachRoutes = {
  'GET /notifications': {
    reply: pageOf(notificationSchema),
    description: 'Those that still matter to the caller, oldest first, for a device that was away.',
  },
  'PUT /notifications/received': { body: receivedInput },
  'GET /messages/:id/reach': { access: 'manager', reply: pageOf(reachedSchema) },
} satisfies RouteTable;

const params = z.object({ secret: z.string() });

/** The pages behind the link in an announcement's mail. Only the POST confirms. */
export const confirmLinkRoutes = {
  'GET /confirm/:secret': { access: 'public', params, reply: 'page' },
  'POST /confirm/:secret': {
    access: 'public',
    params,
    query: z.object({ answer: z.string().max(200).optional() }),
    reply: 'page',
  },
} satisfies RouteTable;
