import type { RouteTable } from '../contract';
import { pageOf } from '../paging';
import { partyInput, partyMemberSchema, tourCallsInput, tourCallsSchema } from './schemas';

export const partyRoutes = {
  'GET /tours/:id/party': { reply: pageOf(partyMemberSchema) },
  'PUT /tours/:id/party': { access: 'manager', body: partyInput, reply: pageOf(partyMemberSchema) },
  'GET /tours/:id/calls': { access: 'manager', reply: tourCallsSchema },
  'PUT /tours/:id/calls': { access: 'manager', body: tourCallsInput, reply: tourCallsSchema },
} satisfies RouteTable;
