import type { RouteTable } from '../contract';
import { pageOf } from '../paging';
import {
  guestChoices,
  guestLinkInput,
  guestLinkSchema,
  guestPageQuery,
  guestParams,
  guestRecordParams,
  guestVersionSchema,
} from './schemas';

const list = { access: 'manager', reply: pageOf(guestLinkSchema) } as const;
const create = { access: 'manager', body: guestLinkInput.nullish(), reply: guestLinkSchema } as const;

export const guestLinkRoutes = {
  'GET /shows/:id/guest-links': list,
  'POST /shows/:id/guest-links': create,
  'GET /tours/:id/guest-links': list,
  'POST /tours/:id/guest-links': create,
  'PUT /guest-links/:id': { access: 'manager', body: guestChoices, reply: guestLinkSchema },
  'DELETE /guest-links/:id': { access: 'manager' },
} satisfies RouteTable;

const page = { access: 'public', params: guestParams, query: guestPageQuery } as const;

/** All that a guest can call. The secret in the address is their only right, and opens no other route. */
export const guestRoutes = {
  'GET /guest/:secret': { ...page, reply: 'page' },
  'GET /guest/:secret/version': { ...page, reply: guestVersionSchema },
  'GET /guest/:secret/schedule.ics': { access: 'public', params: guestParams, reply: 'calendar' },
  'GET /guest/:secret/files/:id': { access: 'public', params: guestRecordParams, reply: 'bytes' },
  'GET /guest/:secret/plots/:id': { access: 'public', params: guestRecordParams, reply: 'bytes' },
  'GET /guest/:secret/plots/:id/pdf': { access: 'public', params: guestRecordParams, reply: 'bytes' },
} satisfies RouteTable;
