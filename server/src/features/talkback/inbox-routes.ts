import { wholePage } from '@crew/core/paging';
import { inboxRoutes } from '@crew/core/talkback/inbox-routes';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { listInbox, listOwed } from './inbox/lists';
import { searchMessages } from './inbox/search';
import { listUnread, readThreadDetail, setMuted } from './inbox/unread';

export function serveInbox(api: Api, { store, now }: Context): void {
  serve(api, inboxRoutes, {
    'GET /threads/:id': ({ actor, params }) => readThreadDetail(store.db, actor, params.id),

    'PUT /threads/:id/mute': ({ actor, params }) =>
      checkedWrite(store, actor, (tx) => setMuted(tx, actor, params.id, true)),

    'DELETE /threads/:id/mute': ({ actor, params }) =>
      checkedWrite(store, actor, (tx) => setMuted(tx, actor, params.id, false)),

    'GET /inbox': ({ actor, query }) => store.snapshot((db) => listInbox(db, actor, query)),

    'GET /inbox/unread': async ({ actor }) => wholePage(await listUnread(store.db, actor)),

    'GET /inbox/owed': ({ actor, query }) => listOwed(store.db, actor, query, now()),

    'GET /search': ({ actor, query }) => searchMessages(store.db, actor, query),
  });
}
