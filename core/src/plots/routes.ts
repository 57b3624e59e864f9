import type { RouteTable } from '../contract';
import { pageOf, pageQuery } from '../paging';
import { homeInput } from '../tours/homes';
import { plotInput, plotPatch, plotSchema } from './schemas';

export const plotRoutes = {
  'GET /shows/:id/plots': { query: pageQuery, reply: pageOf(plotSchema) },
  'POST /shows/:id/plots': { access: 'manager', body: plotInput, reply: plotSchema },
  'GET /plots/:id': { reply: plotSchema },
  'GET /plots/:id/pdf': {
    reply: 'bytes',
    description: 'The drawing, its lists, its contact and its revision, on A4 pages.',
  },
  'PATCH /plots/:id': { access: 'manager', body: plotPatch, reply: plotSchema },
  'PUT /plots/:id/home': { access: 'manager', body: homeInput, reply: plotSchema },
  'DELETE /plots/:id': { access: 'manager' },
} satisfies RouteTable;
