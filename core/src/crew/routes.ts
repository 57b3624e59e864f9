import type { RouteTable } from '../contract';
import { pageOf } from '../paging';
import { arrivalSchema } from '../talkback/schemas';
import {
  assignmentBatchInput,
  assignmentPatch,
  assignmentSchema,
  crewWarningSchema,
  dutyInContextSchema,
  newAssignmentInput,
} from './schemas';

export const crewRoutes = {
  'GET /shows/:id/assignments': { reply: pageOf(assignmentSchema) },
  'POST /shows/:id/assignments': { access: 'manager', body: newAssignmentInput, reply: assignmentSchema },
  'POST /shows/:id/assignment-batches': {
    access: 'manager',
    body: assignmentBatchInput,
    reply: pageOf(assignmentSchema),
  },
  'PATCH /assignments/:id': { access: 'manager', body: assignmentPatch, reply: assignmentSchema },
  'DELETE /assignments/:id': { access: 'manager' },
  'GET /shows/:id/arrivals': { reply: pageOf(arrivalSchema) },
  'GET /shows/:id/crew-warnings': { access: 'manager', reply: pageOf(crewWarningSchema) },
  'GET /shows/:id/duties': { access: 'manager', reply: pageOf(dutyInContextSchema) },
} satisfies RouteTable;
