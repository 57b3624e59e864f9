import { wholePage } from '@crew/core/paging';
import { reachRoutes } from '@crew/core/reach/routes';
import type { Reached } from '@crew/core/talkback/schemas';
import type { Context } from '../../../context';
import { serve, type Api } from '../../../http/api';
import type { Db } from '../../../store/store';
import { withReach } from '../../notifications/reach';
import { personColumns } from '../thread/people';
import { requireMessage } from '../thread/reads';
import type { MessageRow } from '../thread/rows';
import { writersOf } from '../writers';
import { listMissed } from './missed';

/** The active members who were sent a message's notification, each with their step. */
async function listReached(db: Db, message: MessageRow): Promise<Reached[]> {
  const notified = db.selectFrom('deliveries').select('memberId').where('notificationId', '=', message.id);
  const people = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select([...personColumns, 'users.phone'])
    .where('members.id', 'in', notified)
    .where('members.status', '=', 'active')
    .orderBy('members.sortName')
    .execute();
  return withReach(db, message, people);
}

export function serveReach(api: Api, context: Context): void {
  const { store, now } = context;
  const { receive } = writersOf(context);

  serve(api, reachRoutes, {
    'GET /notifications': async ({ actor }) =>
      wholePage(await store.snapshot((db) => listMissed(db, actor, now()))),

    'PUT /notifications/received': ({ claims, body }) => receive({ claims, ids: body.ids }),

    'GET /messages/:id/reach': async ({ actor, params }) =>
      wholePage(await listReached(store.db, await requireMessage(store.db, actor, params.id))),
  });
}
