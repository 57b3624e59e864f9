import type { RouteTable } from '../contract';
import { crewImportInput, crewImportResultSchema, crewListPreviewSchema } from '../crew-lists/schemas';
import { pageOf } from '../paging';
import { routingImportInput, routingPreviewSchema, routingQuery } from '../routings/schemas';
import { showSchema } from '../shows/schemas';
import { listQuery } from './lists';

export const listRoutes = {
  'POST /tours/:id/routing-previews': {
    access: 'manager',
    query: routingQuery,
    body: 'file',
    reply: routingPreviewSchema,
  },
  'POST /tours/:id/routing-imports': {
    access: 'manager',
    body: routingImportInput,
    reply: pageOf(showSchema),
  },
  'POST /crew-list-previews': {
    access: 'manager',
    query: listQuery,
    body: 'file',
    reply: crewListPreviewSchema,
  },
  'POST /crew-list-imports': { access: 'manager', body: crewImportInput, reply: crewImportResultSchema },
} satisfies RouteTable;
