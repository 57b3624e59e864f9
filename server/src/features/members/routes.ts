import { memberRoutes } from '@crew/core/members/routes';
import { accountWrite, checkedWrite, rightsWrite } from '../../access/checked-write';
import { listMembers } from '../../access/members';
import { networkOf } from '../../access/networks';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { followDepartment } from '../party/service';
import { acceptInvite, invite, inviteAgain, previewInvite } from './invites';
import { addAddress, addListed } from './listed';
import { deleteOrganisation, eraseClosedOrganisations } from './organisation-deletion';
import { createOrganisation } from './organisations';
import { changeMember, handOverOwnership, leaveInherited, removeMember } from './roster';

export function serveMembers(api: Api, context: Context): void {
  const { store } = context;
  context.jobs.every(3_600, () => eraseClosedOrganisations(context));

  serve(api, memberRoutes, {
    'POST /organisations': ({ claims, body }) => createOrganisation(context, claims, body),

    'DELETE /organisations/:id': ({ actor, params, body }) =>
      deleteOrganisation(context, actor, params.id, body.name),

    'DELETE /me/inherited-organisations/:id': ({ claims, params }) =>
      accountWrite(store, claims, (tx) => leaveInherited(tx, claims.sub, params.id)),

    'POST /invites/preview': ({ body, ip }) => previewInvite(context, body.code, networkOf(context, ip)),

    'POST /invites/accept': ({ claims, body }) => acceptInvite(context, claims, body.code),

    'GET /members': ({ actor, query }) => listMembers(store.db, actor.orgId, query),

    'POST /members': ({ actor, body }) => invite(context, actor, body),

    'POST /listed-members': ({ actor, body }) =>
      checkedWrite(store, actor, (tx) => addListed(tx, actor, body)),

    'POST /members/:id/address': ({ actor, params, body }) => addAddress(context, actor, params.id, body),

    'POST /members/:id/invite': ({ actor, params }) => inviteAgain(context, actor, params.id),

    'PATCH /members/:id': async ({ actor, params, body }) => {
      const member = await rightsWrite(store, actor, (tx) => changeMember(tx, actor, params.id, body));
      if (body.department !== undefined) await followDepartment(context, actor, member.id);
      return member;
    },

    'POST /members/:id/ownership': ({ actor, params }) =>
      rightsWrite(store, actor, (tx) => handOverOwnership(tx, actor, params.id)),

    'DELETE /members/:id': ({ actor, params }) =>
      rightsWrite(store, actor, (tx) => removeMember(tx, actor, params.id)),
  });
}
