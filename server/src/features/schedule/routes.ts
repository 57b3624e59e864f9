import { idParams as params } from '@crew/core/fields';
import { pageOf, pageQuery, wholePage } from '@crew/core/paging';
import {
  itemPatch,
  itemRemovalInput,
  newItemInput,
  positionInput,
  revisionSchema,
  scheduleItemSchema,
  scheduleSchema,
  scheduleViewInput,
  scheduleViewSchema,
  shiftInput,
  shiftSchema,
  unseenChangesSchema,
} from '@crew/core/schedule/schemas';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { managersOnly as config, noContent, type Api } from '../../http/api';
import { lockShow, lockShowOf, writeAs, type Work } from '../shows/lock';
import { openSchedule, type OpenSchedule } from './change';
import { listRevisions } from './history';
import { addItem, dragItem, editItem, removeItem, sortItems } from './items';
import { readItems, scheduleOf } from './rows';
import { pushItems, undoPush } from './shifts';
import { listViews, markSeen, readUnseenChanges } from './views';

const ofShow = (work: Work, id: string): Promise<OpenSchedule> => lockShow(work, id).then(openSchedule);
const ofItem = (work: Work, id: string): Promise<OpenSchedule> =>
  lockShowOf(work, 'scheduleItems', id, 'schedule item').then(openSchedule);

function itemRoutes(api: Api, context: Context): void {
  const item = { 200: scheduleItemSchema };
  const schedule = { 200: scheduleSchema };

  api.get('/shows/:id/schedule-items', { schema: { params, response: schedule } }, ({ actor, params }) =>
    context.store.snapshot(async (db) => {
      const show = await requireShow(db, actor, params);
      return scheduleOf({ show, items: await readItems(db, show.id) });
    }),
  );

  api.post(
    '/shows/:id/schedule-items',
    { config, schema: { params, body: newItemInput, response: item } },
    ({ actor, params, body }) =>
      writeAs(context, actor, async (work) => addItem(await ofShow(work, params.id), body)),
  );

  api.patch(
    '/schedule-items/:id',
    { config, schema: { params, body: itemPatch, response: item } },
    ({ actor, params, body }) =>
      writeAs(context, actor, async (work) => editItem(await ofItem(work, params.id), params.id, body)),
  );

  api.delete(
    '/schedule-items/:id',
    { config, schema: { params, body: itemRemovalInput, response: noContent } },
    async ({ actor, params, body }, reply) => {
      await writeAs(context, actor, async (work) =>
        removeItem(await ofItem(work, params.id), params.id, body?.version),
      );
      return reply.code(204).send();
    },
  );

  api.put(
    '/schedule-items/:id/position',
    { config, schema: { params, body: positionInput, response: schedule } },
    ({ actor, params, body }) =>
      writeAs(context, actor, async (work) => dragItem(await ofItem(work, params.id), params.id, body)),
  );

  api.post(
    '/shows/:id/schedule-sort',
    { config, schema: { params, response: schedule } },
    ({ actor, params }) => writeAs(context, actor, async (work) => sortItems(await ofShow(work, params.id))),
  );
}

function shiftRoutes(api: Api, context: Context): void {
  const response = { 200: shiftSchema };

  api.post(
    '/shows/:id/schedule-shifts',
    { config, schema: { params, body: shiftInput, response } },
    ({ actor, params, body }) =>
      writeAs(context, actor, async (work) => pushItems(await ofShow(work, params.id), body)),
  );

  api.post('/schedule-shifts/:id/undo', { config, schema: { params, response } }, ({ actor, params }) =>
    writeAs(context, actor, async (work) => {
      const locked = await lockShowOf(work, 'scheduleShifts', params.id, 'push');
      return undoPush(await openSchedule(locked), params.id);
    }),
  );
}

function historyRoutes(api: Api, context: Context): void {
  const { store } = context;
  const unseen = { 200: unseenChangesSchema };

  api.get(
    '/shows/:id/schedule-history',
    { config, schema: { params, querystring: pageQuery, response: { 200: pageOf(revisionSchema) } } },
    async ({ actor, params, query }) =>
      listRevisions(store.db, (await requireShow(store.db, actor, params)).id, query),
  );

  api.get('/shows/:id/schedule-changes', { schema: { params, response: unseen } }, ({ actor, params }) =>
    store.snapshot(async (db) => readUnseenChanges(db, await requireShow(db, actor, params), actor.memberId)),
  );

  api.put(
    '/shows/:id/schedule-view',
    { schema: { params, body: scheduleViewInput, response: unseen } },
    ({ actor, params, body }) =>
      writeAs(context, actor, async (work) => {
        const locked = await lockShow(work, params.id);
        await markSeen(locked, body.revision);
        return readUnseenChanges(work.tx.db, locked.show, actor.memberId);
      }),
  );

  api.get(
    '/shows/:id/schedule-views',
    { config, schema: { params, response: { 200: pageOf(scheduleViewSchema) } } },
    async ({ actor, params }) => wholePage(await listViews(store, actor, params.id)),
  );
}

export function scheduleRoutes(api: Api, context: Context): void {
  itemRoutes(api, context);
  shiftRoutes(api, context);
  historyRoutes(api, context);
}
