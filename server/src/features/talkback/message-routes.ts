import { idParams as params } from '@crew/core/fields';
import { pageOf, wholePage } from '@crew/core/paging';
import {
  arrivalSchema,
  changesQuery,
  changesReplySchema,
  confirmationSchema,
  messageInput,
  messageSchema,
  nudgeSchema,
  personSchema,
  threadPageSchema,
  threadQuery,
} from '@crew/core/talkback/schemas';
import { requireShow } from '../../access/shows';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { managersOnly, noContent, type Api } from '../../http/api';
import { listPeople } from '../notifications/audience';
import { listConfirmations, requireAnnouncement } from './announcements';
import { listArrivals } from './arrivals';
import { deleteMessage } from './deletion';
import { nudge } from './nudge';
import { setPinned } from './pins';
import { readChanges, readPage, requireMessage, requireThread } from './reads';
import { toOwnMessage } from './rows';
import { writersOf } from './writers';

export function messageRoutes(api: Api, context: Context): void {
  const { store } = context;
  const { send, mark } = writersOf(context);
  const schema = { params, response: { 200: messageSchema } };

  api.get(
    '/threads/:id/messages',
    { schema: { params, querystring: threadQuery, response: { 200: threadPageSchema } } },
    ({ actor, params, query }) => store.snapshot((db) => readPage(db, actor, params.id, query)),
  );

  api.get(
    '/threads/:id/changes',
    { schema: { params, querystring: changesQuery, response: { 200: changesReplySchema } } },
    ({ actor, params, query }) => store.snapshot((db) => readChanges(db, actor, params.id, query.since)),
  );

  api.post(
    '/threads/:id/messages',
    { schema: { ...schema, body: messageInput } },
    ({ claims, params, body }) => send({ claims, input: { ...body, threadId: params.id } }),
  );

  api.get(
    '/threads/:id/people',
    { schema: { params, response: { 200: pageOf(personSchema) } } },
    async ({ actor, params }) =>
      wholePage(await listPeople(store.db, (await requireThread(store.db, actor, params.id)).showId)),
  );

  api.get('/messages/:id', { schema }, async ({ actor, params }) =>
    toOwnMessage(await requireMessage(store.db, actor, params.id)),
  );

  api.delete(
    '/messages/:id',
    { schema: { params, response: noContent } },
    async ({ actor, params }, reply) => {
      await deleteMessage(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  api.put('/messages/:id/pin', { config: managersOnly, schema }, ({ actor, params }) =>
    checkedWrite(store, actor, (tx) => setPinned(tx, actor, params.id, true)),
  );

  api.delete('/messages/:id/pin', { config: managersOnly, schema }, ({ actor, params }) =>
    checkedWrite(store, actor, (tx) => setPinned(tx, actor, params.id, false)),
  );

  api.put('/messages/:id/confirmation', { schema }, ({ claims, params }) =>
    mark({ claims, messageId: params.id, confirm: true }),
  );

  api.get(
    '/messages/:id/confirmations',
    { config: managersOnly, schema: { params, response: { 200: pageOf(confirmationSchema) } } },
    async ({ actor, params }) => {
      const message = await requireMessage(store.db, actor, params.id);
      requireAnnouncement(message);
      return wholePage(await listConfirmations(store.db, message.showId, message.id));
    },
  );

  api.post(
    '/messages/:id/nudges',
    { config: managersOnly, schema: { params, response: { 200: nudgeSchema } } },
    ({ actor, params }) => nudge(context, actor, params.id),
  );

  api.get(
    '/shows/:id/arrivals',
    { schema: { params, response: { 200: pageOf(arrivalSchema) } } },
    async ({ actor, params }) =>
      wholePage(await listArrivals(store.db, await requireShow(store.db, actor, params))),
  );
}
