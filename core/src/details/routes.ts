import type { RouteTable } from '../contract';
import { pageOf } from '../paging';
import { dayDetailsQuery, dayDetailsSchema, detailInput, detailPatch, detailSchema } from './schemas';

export const detailRoutes = {
  'GET /shows/:id/details': {
    reply: pageOf(detailSchema),
    description: 'Those that the caller may see, with any hotel from an earlier night.',
  },
  'GET /day-details': {
    query: dayDetailsQuery,
    reply: pageOf(dayDetailsSchema),
    description: 'The same for each day of a tour, or of a list, that the caller can open.',
  },
  'GET /shows/:id/last-visit-details': {
    access: 'manager',
    reply: pageOf(detailSchema),
    description: 'The details of the latest earlier day at the same venue that has any.',
  },
  'POST /shows/:id/details': { access: 'manager', body: detailInput, reply: detailSchema },
  'PATCH /details/:id': { access: 'manager', body: detailPatch, reply: detailSchema },
  'DELETE /details/:id': { access: 'manager' },
} satisfies RouteTable;
