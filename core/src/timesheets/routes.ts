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
import {
  approvalInput,
  approvalQuery,
  approvalSummarySchema,
  crewDaySchema,
  dateRange,
  exportQuery,
  overtimeOutlookSchema,
  timeRulesPatch,
  timeRulesSchema,
  timeSheetSchema,
} from './sheet-schemas';

export const timesheetRoutes = {
  'GET /time-entries': { query: timeEntryQuery, reply: pageOf(timeEntrySchema) },
  'POST /time-entries': { body: timeEntryInput, reply: timeEntrySchema },
  'PATCH /time-entries/:id': { body: timeEntryPatch, reply: timeEntrySchema },
  'DELETE /time-entries/:id': {},
  'POST /time-entries/:id/review': { access: 'manager', body: reviewInput, reply: timeEntrySchema },
  'GET /time-totals': { query: totalsQuery, reply: pageOf(timeTotalSchema) },
  'GET /worked-shows': { query: pageQuery, reply: pageOf(workedShowSchema) },
  'GET /me/recent-days': { reply: pageOf(crewDaySchema), description: 'My shifts, two weeks either way.' },
  'GET /time-rules': { reply: timeRulesSchema },
  'PATCH /time-rules': { access: 'manager', body: timeRulesPatch, reply: timeRulesSchema },
  'GET /time-sheet': {
    query: dateRange,
    reply: timeSheetSchema,
    description: 'Crew get only their own line. A range of over 31 days has totals alone.',
  },
  'GET /time-approvals': { access: 'manager', query: approvalQuery, reply: approvalSummarySchema },
  'POST /time-approvals': {
    access: 'manager',
    body: approvalInput,
    description: 'Approves all of these entries at these versions, or none.',
  },
  'GET /time-exports': { query: exportQuery, reply: 'bytes', description: 'Crew get only their own hours.' },
  'GET /shows/:id/overtime-outlook': { access: 'manager', reply: overtimeOutlookSchema },
} satisfies RouteTable;
