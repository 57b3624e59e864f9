import { plotRoutes } from '@crew/core/plots/routes';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { sendPdf } from './pdf';
import { listPlots, readPlot } from './queries';
import { createPlot, deletePlot, movePlot, savePlot } from './service';

export function servePlots(api: Api, context: Context): void {
  const { store } = context;
  serve(api, plotRoutes, {
    'GET /shows/:id/plots': ({ actor, params, query }) => listPlots(store.db, actor, params.id, query),

    'POST /shows/:id/plots': ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => createPlot(tx, actor, params.id, body)),

    'GET /plots/:id': ({ actor, params }) => readPlot(store.db, actor, params.id),

    'GET /plots/:id/pdf': async ({ actor, params }, reply) =>
      sendPdf(context, reply, await readPlot(store.db, actor, params.id)),

    'PATCH /plots/:id': ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => savePlot(tx, actor, params.id, body)),

    'PUT /plots/:id/home': ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => movePlot(tx, actor, params.id, body)),

    'DELETE /plots/:id': ({ actor, params }) =>
      checkedWrite(store, actor, (tx) => deletePlot(tx, actor, params.id)),
  });
}
