import { wholePage } from '@crew/core/paging';
import { messageRoutes } from '@crew/core/talkback/message-routes';
import { checkedWrite } from '../../access/checked-write';
import { requireThread } from '../../access/threads';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { listConfirmations, requireAnnouncement } from './announcements/counts';
import { nudge } from './announcements/nudge';
import { deleteMessage } from './changing/deletion';
import { setPinned } from './changing/pins';
import { listPeople } from './thread/people';
import { readChanges, readPage, requireMessage } from './thread/reads';
import { toOwnMessage } from './thread/rows';
import { writersOf } from './writers';

export function serveMessages(api: Api, context: Context): void {
  const { store } = context;
  const { send, mark } = writersOf(context);

  serve(api, messageRoutes, {
    'GET /threads/:id/messages': ({ actor, params, query }) =>
      store.snapshot((db) => readPage(db, actor, params.id, query)),

    'GET /threads/:id/changes': ({ actor, params, query }) =>
      store.snapshot((db) => readChanges(db, actor, params.id, query.since)),

    'POST /threads/:id/messages': ({ claims, params, body }) =>
      send({ claims, input: { ...body, threadId: params.id } }),

    'GET /threads/:id/people': async ({ actor, params }) => {
      await requireThread(store.db, actor, params.id);
      return wholePage(await listPeople(store.db, params.id));
    },

    'GET /messages/:id': async ({ actor, params }) =>
      toOwnMessage(await requireMessage(store.db, actor, params.id)),

    'DELETE /messages/:id': ({ actor, params }) => deleteMessage(context, actor, params.id),

    'PUT /messages/:id/pin': ({ actor, params }) =>
      checkedWrite(store, actor, (tx) => setPinned(tx, actor, params.id, true)),

    'DELETE /messages/:id/pin': ({ actor, params }) =>
      checkedWrite(store, actor, (tx) => setPinned(tx, actor, params.id, false)),

    'PUT /messages/:id/confirmation': ({ claims, params }) =>
      mark({ claims, messageId: params.id, confirm: true }),

    'PUT /messages/:id/answer': ({ claims, params, body }) =>
      mark({ ...body, claims, messageId: params.id, confirm: true }),

    'GET /messages/:id/confirmations': async ({ actor, params }) => {
      const message = await requireMessage(store.db, actor, params.id);
      requireAnnouncement(message);
      return wholePage(await listConfirmations(store.db, message.threadId, message.id));
    },

    'POST /messages/:id/nudges': ({ actor, params }) => nudge(context, actor, params.id),
  });
}
