import { wholePage } from '@crew/core/paging';
import { partyRoutes } from '@crew/core/party/routes';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { readParty, readTourCalls } from './queries';
import { setParty, setTourCalls } from './service';

export function serveParty(api: Api, context: Context): void {
  const { db } = context.store;

  serve(api, partyRoutes, {
    'GET /tours/:id/party': async ({ actor, params }) => wholePage(await readParty(db, actor, params.id)),

    'PUT /tours/:id/party': async ({ actor, params, body }) => {
      await setParty(context, actor, params.id, body);
      return wholePage(await readParty(db, actor, params.id));
    },

    'GET /tours/:id/calls': ({ actor, params }) => readTourCalls(db, actor, params.id, context.now()),

    'PUT /tours/:id/calls': async ({ actor, params, body }) => {
      await setTourCalls(context, actor, params.id, body);
      return readTourCalls(db, actor, params.id, context.now());
    },
  });
}
