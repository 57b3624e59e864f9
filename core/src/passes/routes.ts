import { z } from 'zod';
import type { RouteTable } from '../contract';
import {
  acceptPassInput,
  admittedSchema,
  dayPassInput,
  dayPassSchema,
  headcountInput,
  headcountPatch,
  headcountSchema,
  localsSchema,
} from './schemas';

export const passRoutes = {
  'GET /shows/:id/locals': { access: 'manager', reply: localsSchema },
  'POST /shows/:id/day-passes': {
    access: 'manager',
    body: dayPassInput.nullish(),
    reply: dayPassSchema,
    description: 'A day has one code, so this replaces any earlier one. Those who have joined stay.',
  },
  'DELETE /day-passes/:id': { access: 'manager', description: 'Those who have joined stay.' },
  'POST /day-passes/accept': { access: 'public', body: acceptPassInput, reply: admittedSchema },
  'GET /pass/:code': { access: 'public', params: z.object({ code: z.string() }), reply: 'page' },
  'GET /shows/:id/schedule-page': {
    reply: 'page',
    description: 'The schedule as plain HTML, which a pass holder reads while the app downloads.',
  },
  'POST /shows/:id/headcounts': { access: 'manager', body: headcountInput, reply: headcountSchema },
  'PATCH /headcounts/:id': { access: 'manager', body: headcountPatch, reply: headcountSchema },
  'DELETE /headcounts/:id': { access: 'manager' },
} satisfies RouteTable;
