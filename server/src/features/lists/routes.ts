import { wholePage } from '@crew/core/paging';
import { listRoutes } from '@crew/core/tables/list-routes';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { PREVIEWS, receiveFile } from '../schedule-files/routes';
import { runInWorker } from '../schedule-files/workers';
import { importCrewList, readRoster } from './crew-lists';
import { importRouting, readKnown } from './routings';

export function serveLists(api: Api, context: Context): void {
  const { db } = context.store;

  serve(api, listRoutes, {
    'POST /tours/:id/routing-previews': async (request) => {
      const { actor, params, query } = request;
      const known = await readKnown(db, actor, params.id);
      await context.limiter.take(PREVIEWS, actor.memberId);
      const { bytes } = await receiveFile(request);
      return runInWorker(actor.orgId, 'routing', { bytes, query: { ...query }, known, now: context.now() });
    },

    'POST /tours/:id/routing-imports': async ({ actor, params, body }) =>
      wholePage(await importRouting(context, actor, params.id, body)),

    'POST /crew-list-previews': async (request) => {
      const { actor, query } = request;
      await context.limiter.take(PREVIEWS, actor.memberId);
      const { bytes } = await receiveFile(request);
      const roster = await readRoster(db, actor.orgId);
      return runInWorker(actor.orgId, 'crewList', { bytes, query: { ...query }, roster });
    },

    'POST /crew-list-imports': ({ actor, body }) => importCrewList(context, actor, body),
  });
}
