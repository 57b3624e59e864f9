import { idParams as params } from '@crew/core/fields';
import { pageOf, pageQuery, wholePage } from '@crew/core/paging';
import {
  inboxQuery,
  inboxThreadSchema,
  messageInShowSchema,
  searchQuery,
  threadStatusSchema,
} from '@crew/core/talkback/inbox';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { listInbox, listOwed } from './inbox';
import { searchMessages } from './search';
import { listUnread, readStatus, setMuted } from './unread';

export function inboxRoutes(api: Api, { store, now }: Context): void {
  const schema = { params, response: { 200: threadStatusSchema } };
  const messagesInShows = { 200: pageOf(messageInShowSchema) };

  api.get('/threads/:id', { schema }, ({ actor, params }) => readStatus(store.db, actor, params.id));

  api.put('/threads/:id/mute', { schema }, ({ actor, params }) =>
    checkedWrite(store, actor, (tx) => setMuted(tx, actor, params.id, true)),
  );

  api.delete('/threads/:id/mute', { schema }, ({ actor, params }) =>
    checkedWrite(store, actor, (tx) => setMuted(tx, actor, params.id, false)),
  );

  api.get(
    '/inbox',
    { schema: { querystring: inboxQuery, response: { 200: pageOf(inboxThreadSchema) } } },
    ({ actor, query }) => store.snapshot((db) => listInbox(db, actor, query)),
  );

  api.get('/inbox/unread', { schema: { response: { 200: pageOf(threadStatusSchema) } } }, async ({ actor }) =>
    wholePage(await listUnread(store.db, actor)),
  );

  api.get(
    '/inbox/owed',
    { schema: { querystring: pageQuery, response: messagesInShows } },
    ({ actor, query }) => listOwed(store.db, actor, query, now()),
  );

  api.get(
    '/search',
    { schema: { querystring: searchQuery, response: messagesInShows } },
    ({ actor, query }) => searchMessages(store.db, actor, query),
  );
}
