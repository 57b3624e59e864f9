import { wholePage } from '@crew/core/paging';
import { tourRoutes } from '@crew/core/tours/routes';
import { checkedWrite, writeAs } from '../../access/checked-write';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { deleteShow } from '../shows/service';
import { assignTourCrew } from './crew';
import { addTourDates } from './dates';
import { addTourDay, changeTourDay, lockTourDay } from './days';
import { listTourOverview } from './overview';
import { listTourDays, listTours, readTour } from './queries';
import { changeTour, createTour, deleteTour } from './service';
import { listTourWarnings } from './warnings';

export function serveTours(api: Api, context: Context): void {
  const { store } = context;

  serve(api, tourRoutes, {
    'GET /tours': ({ actor, query }) => listTours(store.db, actor, query),

    'POST /tours': ({ actor, body }) => checkedWrite(store, actor, (tx) => createTour(tx, actor, body)),

    'GET /tours/:id': ({ actor, params }) => readTour(store.db, actor, params.id),

    'PATCH /tours/:id': ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => changeTour(tx, actor, params.id, body)),

    'DELETE /tours/:id': ({ actor, params }) =>
      writeAs(context, actor, (write) => deleteTour(write, params.id)),

    'GET /tour-days': ({ actor, query }) => listTourDays(store.db, actor, query),

    'POST /tours/:id/days': ({ actor, params, body }) =>
      writeAs(context, actor, (write) => addTourDay(write, params.id, body)),

    'PATCH /tour-days/:id': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => changeTourDay(await lockTourDay(write, params.id), body)),

    'DELETE /tour-days/:id': ({ actor, params }) =>
      writeAs(context, actor, async (write) => deleteShow(await lockTourDay(write, params.id))),

    'POST /tours/:id/shows': async ({ actor, params, body }) =>
      wholePage(await addTourDates(context, actor, params.id, body)),

    'POST /tours/:id/assignments': ({ actor, params, body }) =>
      assignTourCrew(context, actor, params.id, body),

    'GET /tours/:id/overview': ({ actor, params, query }) =>
      listTourOverview(store.db, actor, params.id, query),

    'GET /tours/:id/crew-warnings': async ({ actor, params }) =>
      wholePage(await listTourWarnings(context.store.db, actor, params.id, context.now())),
  });
}
