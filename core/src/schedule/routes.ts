import type { RouteTable } from '../contract';
import { pageOf, pageQuery } from '../paging';
import { editRunInput, editRunSchema } from './edit-runs';
import {
  itemPatch,
  itemRemovalInput,
  newItemInput,
  positionInput,
  revisionSchema,
  scheduleItemSchema,
  scheduleSchema,
  scheduleViewInput,
  scheduleViewSchema,
  shiftInput,
  shiftSchema,
  stampPatch,
  unseenChangesSchema,
} from './schemas';

export const scheduleRoutes = {
  'GET /shows/:id/schedule-items': { reply: scheduleSchema },
  'POST /shows/:id/schedule-items': { access: 'manager', body: newItemInput, reply: scheduleItemSchema },
  'PATCH /schedule-items/:id': { access: 'manager', body: itemPatch, reply: scheduleItemSchema },
  'DELETE /schedule-items/:id': { access: 'manager', body: itemRemovalInput },
  'PATCH /schedule-items/:id/stamps': { access: 'manager', body: stampPatch, reply: scheduleItemSchema },
  'PUT /schedule-items/:id/position': { access: 'manager', body: positionInput, reply: scheduleSchema },
  'POST /shows/:id/schedule-sort': { access: 'manager', reply: scheduleSchema },
  'POST /shows/:id/schedule-shifts': { access: 'manager', body: shiftInput, reply: shiftSchema },
  'POST /schedule-shifts/:id/undo': { access: 'manager', reply: shiftSchema },
  'POST /shows/:id/schedule-edits': { access: 'manager', body: editRunInput, reply: editRunSchema },
  'GET /shows/:id/schedule-history': { access: 'manager', query: pageQuery, reply: pageOf(revisionSchema) },
  'GET /shows/:id/schedule-changes': { reply: unseenChangesSchema },
  'PUT /shows/:id/schedule-view': { body: scheduleViewInput, reply: unseenChangesSchema },
  'GET /shows/:id/schedule-views': { access: 'manager', reply: pageOf(scheduleViewSchema) },
} satisfies RouteTable;
