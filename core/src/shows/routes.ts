import { z } from 'zod';
import type { RouteTable } from '../contract';
import { pageOf } from '../paging';
import { duplicateInput, newShowInput, showIdsQuery, showPatch, showQuery, showSchema } from './schemas';

export const showRoutes = {
  'GET /shows': { query: showQuery, reply: pageOf(showSchema) },
  'GET /me/show-ids': { query: showIdsQuery, reply: pageOf(z.string()) },
  'POST /shows': { access: 'manager', body: newShowInput, reply: showSchema },
  'POST /shows/:id/duplicates': { access: 'manager', body: duplicateInput, reply: showSchema },
  'GET /shows/:id': { reply: showSchema },
  'PATCH /shows/:id': { access: 'manager', body: showPatch, reply: showSchema },
  'DELETE /shows/:id': { access: 'manager' },
  'PUT /shows/:id/follow': { access: 'manager', reply: showSchema },
  'DELETE /shows/:id/follow': { access: 'manager', reply: showSchema },
} satisfies RouteTable;
