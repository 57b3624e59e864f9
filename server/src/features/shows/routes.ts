import { idParams as params } from '@crew/core/fields';
import { pageOf, wholePage } from '@crew/core/paging';
import {
  duplicateInput,
  newShowInput,
  showIdsQuery,
  showPatch,
  showQuery,
  showSchema,
} from '@crew/core/shows/schemas';
import { z } from 'zod';
import type { Context } from '../../context';
import { managersOnly as config, noContent, type Api } from '../../http/api';
import { duplicateShow } from './duplicate';
import { lockShow, writeAs } from './lock';
import { listShows, readShow, visibleAmong } from './queries';
import { changeShow, createShow, deleteShow, setFollowing } from './service';

export function showRoutes(api: Api, context: Context): void {
  const { db } = context.store;
  const response = { 200: showSchema };

  api.get(
    '/shows',
    { schema: { querystring: showQuery, response: { 200: pageOf(showSchema) } } },
    ({ actor, query }) => listShows(db, actor, query, context.now()),
  );

  api.get(
    '/me/show-ids',
    { schema: { querystring: showIdsQuery, response: { 200: pageOf(z.string()) } } },
    async ({ actor, query }) => wholePage(await visibleAmong(db, actor, query.among)),
  );

  api.post('/shows', { config, schema: { body: newShowInput, response } }, ({ actor, body }) =>
    writeAs(context, actor, async (work) => {
      const { show } = await createShow(work, body);
      return readShow(work.tx.db, actor, show.id);
    }),
  );

  api.post(
    '/shows/:id/duplicates',
    { config, schema: { params, body: duplicateInput, response } },
    ({ actor, params, body }) =>
      writeAs(context, actor, async (work) => duplicateShow(await lockShow(work, params.id), body)),
  );

  api.get('/shows/:id', { schema: { params, response } }, ({ actor, params }) =>
    readShow(db, actor, params.id),
  );

  api.patch(
    '/shows/:id',
    { config, schema: { params, body: showPatch, response } },
    ({ actor, params, body }) =>
      writeAs(context, actor, async (work) => changeShow(await lockShow(work, params.id), body)),
  );

  api.delete(
    '/shows/:id',
    { config, schema: { params, response: noContent } },
    async ({ actor, params }, reply) => {
      await writeAs(context, actor, async (work) => deleteShow(await lockShow(work, params.id)));
      return reply.code(204).send();
    },
  );

  for (const method of ['put', 'delete'] as const) {
    api[method]('/shows/:id/follow', { config, schema: { params, response } }, ({ actor, params }) =>
      writeAs(context, actor, async (work) => {
        await setFollowing(await lockShow(work, params.id), method === 'put');
        return readShow(work.tx.db, actor, params.id);
      }),
    );
  }
}
