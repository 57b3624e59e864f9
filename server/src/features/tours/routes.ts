import { idParams as params } from '@crew/core/fields';
import { pageOf, pageQuery, wholePage } from '@crew/core/paging';
import { showSchema } from '@crew/core/shows/schemas';
import {
  newTourDayInput,
  newTourInput,
  tourCrewInput,
  tourCrewResultSchema,
  tourDayPatch,
  tourDayQuery,
  tourDaySchema,
  tourPatch,
  tourSchema,
  tourDatesInput,
  tourWarningSchema,
} from '@crew/core/tours/schemas';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { managersOnly as config, noContent, type Api } from '../../http/api';
import { assignTourCrew } from './crew';
import { addTourDates } from './dates';
import { addTourDay, changeTourDay, deleteTourDay } from './days';
import { listTourDays, listTours, readTour } from './queries';
import { changeTour, createTour, deleteTour } from './service';
import { listTourWarnings } from './warnings';

function recordRoutes(api: Api, { store }: Context): void {
  const response = { 200: tourSchema };

  api.get(
    '/tours',
    { schema: { querystring: pageQuery, response: { 200: pageOf(tourSchema) } } },
    ({ actor, query }) => listTours(store.db, actor, query),
  );

  api.post('/tours', { config, schema: { body: newTourInput, response } }, ({ actor, body }) =>
    checkedWrite(store, actor, (tx) => createTour(tx, actor, body)),
  );

  api.get('/tours/:id', { schema: { params, response } }, ({ actor, params }) =>
    readTour(store.db, actor, params.id),
  );

  api.patch(
    '/tours/:id',
    { config, schema: { params, body: tourPatch, response } },
    ({ actor, params, body }) => checkedWrite(store, actor, (tx) => changeTour(tx, actor, params.id, body)),
  );

  api.delete(
    '/tours/:id',
    { config, schema: { params, response: noContent } },
    async ({ actor, params }, reply) => {
      await checkedWrite(store, actor, (tx) => deleteTour(tx, actor, params.id));
      return reply.code(204).send();
    },
  );
}

function dayRoutes(api: Api, { store }: Context): void {
  const response = { 200: tourDaySchema };

  api.get(
    '/tour-days',
    { schema: { querystring: tourDayQuery, response: { 200: pageOf(tourDaySchema) } } },
    ({ actor, query }) => listTourDays(store.db, actor, query),
  );

  api.post(
    '/tours/:id/days',
    { config, schema: { params, body: newTourDayInput, response } },
    ({ actor, params, body }) => checkedWrite(store, actor, (tx) => addTourDay(tx, actor, params.id, body)),
  );

  api.patch(
    '/tour-days/:id',
    { config, schema: { params, body: tourDayPatch, response } },
    ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => changeTourDay(tx, actor, params.id, body)),
  );

  api.delete(
    '/tour-days/:id',
    { config, schema: { params, response: noContent } },
    async ({ actor, params }, reply) => {
      await checkedWrite(store, actor, (tx) => deleteTourDay(tx, actor, params.id));
      return reply.code(204).send();
    },
  );
}

function wholeTourRoutes(api: Api, context: Context): void {
  api.post(
    '/tours/:id/shows',
    { config, schema: { params, body: tourDatesInput, response: { 200: pageOf(showSchema) } } },
    async ({ actor, params, body }) => wholePage(await addTourDates(context, actor, params.id, body)),
  );

  api.post(
    '/tours/:id/assignments',
    { config, schema: { params, body: tourCrewInput, response: { 200: tourCrewResultSchema } } },
    ({ actor, params, body }) => assignTourCrew(context, actor, params.id, body),
  );

  api.get(
    '/tours/:id/crew-warnings',
    { config, schema: { params, response: { 200: pageOf(tourWarningSchema) } } },
    async ({ actor, params }) =>
      wholePage(await listTourWarnings(context.store.db, actor, params.id, context.now())),
  );
}

export function tourRoutes(api: Api, context: Context): void {
  recordRoutes(api, context);
  dayRoutes(api, context);
  wholeTourRoutes(api, context);
}
