import { wholePage } from '@crew/core/paging';
import { threadRoutes } from '@crew/core/talkback/thread-routes';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { listContacts } from './groups/contacts';
import { addPeople, leaveGroup, removePerson, renameGroup, startGroup } from './groups/membership';
import { listSummaries, openThreadsAmong } from './groups/summaries';

export function serveThreads(api: Api, context: Context): void {
  const { store, now } = context;

  serve(api, threadRoutes, {
    'GET /threads': ({ actor, query }) => listSummaries(store.db, actor, query, now()),

    'POST /threads': ({ actor, body }) => checkedWrite(store, actor, (tx) => startGroup(tx, actor, body)),

    'PUT /threads/:id/title': ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => renameGroup(tx, actor, params.id, body)),

    'POST /threads/:id/people': ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => addPeople(tx, actor, params.id, body)),

    'POST /threads/:id/removals': ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => removePerson(tx, actor, params.id, body)),

    'DELETE /threads/:id/membership': ({ actor, params }) => leaveGroup(context, actor, params.id),

    'GET /me/contacts': ({ actor, query }) => listContacts(store.db, actor, query),

    'GET /me/thread-ids': async ({ actor, query }) =>
      wholePage(await openThreadsAmong(store.db, actor, query.among)),
  });
}
