import { idParams as params } from '@crew/core/fields';
import { pageOf, pageQuery } from '@crew/core/paging';
import { plotInput, plotPatch, plotSchema } from '@crew/core/plots/schemas';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { managersOnly, noContent, type Api } from '../../http/api';
import { listPlots, readPlot } from './queries';
import { createPlot, deletePlot, savePlot } from './service';

export function plotRoutes(api: Api, { store }: Context): void {
  const response = { 200: plotSchema };

  api.get(
    '/shows/:id/plots',
    { schema: { params, querystring: pageQuery, response: { 200: pageOf(plotSchema) } } },
    ({ actor, params, query }) => listPlots(store.db, actor, params.id, query),
  );

  api.post(
    '/shows/:id/plots',
    { config: managersOnly, schema: { params, body: plotInput, response } },
    ({ actor, params, body }) => checkedWrite(store, actor, (tx) => createPlot(tx, actor, params.id, body)),
  );

  api.get('/plots/:id', { schema: { params, response } }, ({ actor, params }) =>
    readPlot(store.db, actor, params.id),
  );

  api.patch(
    '/plots/:id',
    { config: managersOnly, schema: { params, body: plotPatch, response } },
    ({ actor, params, body }) => checkedWrite(store, actor, (tx) => savePlot(tx, actor, params.id, body)),
  );

  api.delete(
    '/plots/:id',
    { config: managersOnly, schema: { params, response: noContent } },
    async ({ actor, params }, reply) => {
      await checkedWrite(store, actor, (tx) => deletePlot(tx, actor, params.id));
      return reply.code(204).send();
    },
  );
}
