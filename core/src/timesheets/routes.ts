import type { RouteTable } from '../contract';
import { pageOf, pageQuery } from '../paging';
import {
  reviewInput,
  timeEntryInput,
  timeEntryPatch,
  timeEntryQuery,
  timeEntrySchema,
  timeTotalSchema,
  totalsQuery,
  workedShowSchema,
} from './schemas';

export const timesheetRoutes = {
  'GET /time-entries': { query: timeEntryQuery, reply: pageOf(timeEntrySchema) },
  'POST /time-entries': { body: timeEntryInput, reply: timeEntrySchema },
  'PATCH /time-entries/:id': { body: timeEntryPatch, reply: timeEntrySchema },
  'DELETE /time-entries/:id': {},
  'POST /time-entries/:id/review': { access: 'manager', body: reviewInput, reply: timeEntrySchema },
  'GET /time-totals': { query: totalsQuery, reply: pageOf(timeTotalSchema) },
  'GET /worked-shows': { query: pageQuery, reply: pageOf(workedShowSchema) },
} satisfies RouteTable;
