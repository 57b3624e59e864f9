import type { RouteTable } from '../contract';
import { pageOf, pageQuery } from '../paging';
import { showSchema } from '../shows/schemas';
import {
  dayOverviewSchema,
  overviewQuery,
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
} from './schemas';

export const tourRoutes = {
  'GET /tours': { query: pageQuery, reply: pageOf(tourSchema) },
  'POST /tours': { access: 'manager', body: newTourInput, reply: tourSchema },
  'GET /tours/:id': { reply: tourSchema },
  'PATCH /tours/:id': { access: 'manager', body: tourPatch, reply: tourSchema },
  'DELETE /tours/:id': { access: 'manager' },
  'GET /tour-days': { query: tourDayQuery, reply: pageOf(tourDaySchema) },
  'POST /tours/:id/days': { access: 'manager', body: newTourDayInput, reply: tourDaySchema },
  'PATCH /tour-days/:id': { access: 'manager', body: tourDayPatch, reply: tourDaySchema },
  'DELETE /tour-days/:id': { access: 'manager' },
  'POST /tours/:id/shows': { access: 'manager', body: tourDatesInput, reply: pageOf(showSchema) },
  'POST /tours/:id/assignments': { access: 'manager', body: tourCrewInput, reply: tourCrewResultSchema },
  'GET /tours/:id/crew-warnings': { access: 'manager', reply: pageOf(tourWarningSchema) },
  'GET /tours/:id/overview': { access: 'manager', query: overviewQuery, reply: pageOf(dayOverviewSchema) },
} satisfies RouteTable;
