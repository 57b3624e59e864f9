import { wholePage } from '@crew/core/paging';
import { scheduleRoutes } from '@crew/core/schedule/routes';
import { writeAs, type MemberWrite } from '../../access/checked-write';
import { lockShow, lockShowOf } from '../../access/show-locks';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { openSchedule, type OpenSchedule } from './change';
import { saveEditRun } from './edit-runs';
import { listRevisions } from './history';
import { addItem, dragItem, editItem, removeItem, sortItems } from './items';
import { readItems, scheduleOf } from './rows';
import { pushItems, undoPush } from './shifts';
import { stampItem } from './stamps';
import { listViews, markScheduleSeen, readUnseenChanges } from './views';

const ofShow = (write: MemberWrite, id: string): Promise<OpenSchedule> =>
  lockShow(write, id).then(openSchedule);
const ofItem = (write: MemberWrite, id: string): Promise<OpenSchedule> =>
  lockShowOf(write, 'scheduleItems', id, 'schedule item').then(openSchedule);

export function serveSchedule(api: Api, context: Context): void {
  const { store } = context;

  serve(api, scheduleRoutes, {
    'GET /shows/:id/schedule-items': ({ actor, params }) =>
      store.snapshot(async (db) => {
        const show = await requireShow(db, actor, params);
        return scheduleOf({ show, items: await readItems(db, show.id) });
      }),

    'POST /shows/:id/schedule-items': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => addItem(await ofShow(write, params.id), body)),

    'PATCH /schedule-items/:id': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => editItem(await ofItem(write, params.id), params.id, body)),

    'DELETE /schedule-items/:id': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) =>
        removeItem(await ofItem(write, params.id), params.id, body ?? {}),
      ),

    'PATCH /schedule-items/:id/stamps': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => stampItem(await ofItem(write, params.id), params.id, body)),

    'PUT /schedule-items/:id/position': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => dragItem(await ofItem(write, params.id), params.id, body)),

    'POST /shows/:id/schedule-sort': ({ actor, params }) =>
      writeAs(context, actor, async (write) => sortItems(await ofShow(write, params.id))),

    'POST /shows/:id/schedule-shifts': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => pushItems(await ofShow(write, params.id), body)),

    'POST /schedule-shifts/:id/undo': ({ actor, params }) =>
      writeAs(context, actor, async (write) => {
        const locked = await lockShowOf(write, 'scheduleShifts', params.id, 'push');
        return undoPush(await openSchedule(locked), params.id);
      }),

    'POST /shows/:id/schedule-edits': ({ actor, params, body }) =>
      writeAs(context, actor, (write) => saveEditRun(write, params.id, body.edits)),

    'GET /shows/:id/schedule-history': async ({ actor, params, query }) =>
      listRevisions(store.db, (await requireShow(store.db, actor, params)).id, query),

    'GET /shows/:id/schedule-changes': ({ actor, params }) =>
      store.snapshot(async (db) =>
        readUnseenChanges(db, await requireShow(db, actor, params), actor.memberId),
      ),

    'PUT /shows/:id/schedule-view': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => {
        const locked = await lockShow(write, params.id);
        await markScheduleSeen(locked, body.revision);
        return readUnseenChanges(write.tx.db, locked.show, actor.memberId);
      }),

    'GET /shows/:id/schedule-views': async ({ actor, params }) =>
      wholePage(await listViews(store, actor, params.id)),
  });
}
