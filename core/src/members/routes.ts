import type { RouteTable } from '../contract';
import { pageOf, pageQuery } from '../paging';
import {
  acceptInviteInput,
  addressInput,
  listedInput,
  inviteInput,
  invitePreviewSchema,
  inviteSchema,
  joinedSchema,
  memberPatch,
  memberSchema,
  organisationDeletionInput,
  organisationInput,
} from './schemas';

export const memberRoutes = {
  'POST /organisations': { access: 'account', body: organisationInput, reply: joinedSchema },
  'DELETE /organisations/:id': { access: 'manager', body: organisationDeletionInput },
  'DELETE /me/inherited-organisations/:id': { access: 'account' },
  'POST /invites/preview': { access: 'public', body: acceptInviteInput, reply: invitePreviewSchema },
  'POST /invites/accept': { access: 'account', body: acceptInviteInput, reply: joinedSchema },
  'GET /members': { access: 'manager', query: pageQuery, reply: pageOf(memberSchema) },
  'POST /members': { access: 'manager', body: inviteInput, reply: inviteSchema },
  'POST /listed-members': {
    access: 'manager',
    body: listedInput,
    reply: memberSchema,
    description: 'Someone who will never sign in, such as a driver. They can be given calls and hours.',
  },
  'POST /members/:id/address': {
    access: 'manager',
    body: addressInput,
    reply: inviteSchema,
    description: 'Invites a listed member or a pass holder. Their hours are kept.',
  },
  'POST /members/:id/invite': { access: 'manager', reply: inviteSchema },
  'PATCH /members/:id': { access: 'manager', body: memberPatch, reply: memberSchema },
  'POST /members/:id/ownership': { access: 'manager', reply: memberSchema },
  'DELETE /members/:id': { access: 'manager' },
} satisfies RouteTable;
