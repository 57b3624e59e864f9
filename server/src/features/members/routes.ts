import { idParams as params } from '@crew/core/fields';
import {
  acceptInviteInput,
  inviteInput,
  invitePreviewSchema,
  inviteSchema,
  joinedSchema,
  memberPatch,
  memberSchema,
  organisationDeletionInput,
  organisationInput,
} from '@crew/core/members/schemas';
import { pageOf, pageQuery } from '@crew/core/paging';
import { rightsWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { anyone, managersOnly, noContent, signedIn, type Api } from '../../http/api';
import { networkOf } from '../accounts/networks';
import { acceptInvite, invite, inviteAgain, previewInvite } from './invites';
import { deleteOrganisation, eraseClosedOrganisations } from './organisation-deletion';
import { createOrganisation } from './organisations';
import { listMembers } from './queries';
import { changeMember, handOverOwnership, removeMember } from './roster';

export function memberRoutes(api: Api, context: Context): void {
  const { store } = context;
  context.jobs.every(3_600, () => eraseClosedOrganisations(context));

  api.post(
    '/organisations',
    { config: signedIn, schema: { body: organisationInput, response: { 200: joinedSchema } } },
    ({ claims, body }) => createOrganisation(context, claims, body),
  );

  api.delete(
    '/organisations/:id',
    { config: managersOnly, schema: { params, body: organisationDeletionInput, response: noContent } },
    async ({ actor, params, body }, reply) => {
      await deleteOrganisation(context, actor, params.id, body.name);
      return reply.code(204).send();
    },
  );

  api.post(
    '/invites/preview',
    { config: anyone, schema: { body: acceptInviteInput, response: { 200: invitePreviewSchema } } },
    ({ body, ip }) => previewInvite(context, body.code, networkOf(context, ip)),
  );

  api.post(
    '/invites/accept',
    { config: signedIn, schema: { body: acceptInviteInput, response: { 200: joinedSchema } } },
    ({ claims, body }) => acceptInvite(context, claims, body.code),
  );

  api.get(
    '/members',
    { config: managersOnly, schema: { querystring: pageQuery, response: { 200: pageOf(memberSchema) } } },
    ({ actor, query }) => listMembers(store.db, actor.orgId, query),
  );

  api.post(
    '/members',
    { config: managersOnly, schema: { body: inviteInput, response: { 200: inviteSchema } } },
    ({ actor, body }) => invite(context, actor, body),
  );

  api.post(
    '/members/:id/invite',
    { config: managersOnly, schema: { params, response: { 200: inviteSchema } } },
    ({ actor, params }) => inviteAgain(context, actor, params.id),
  );

  api.patch(
    '/members/:id',
    { config: managersOnly, schema: { params, body: memberPatch, response: { 200: memberSchema } } },
    ({ actor, params, body }) => rightsWrite(store, actor, (tx) => changeMember(tx, actor, params.id, body)),
  );

  api.post(
    '/members/:id/ownership',
    { config: managersOnly, schema: { params, response: { 200: memberSchema } } },
    ({ actor, params }) => rightsWrite(store, actor, (tx) => handOverOwnership(tx, actor, params.id)),
  );

  api.delete(
    '/members/:id',
    { config: managersOnly, schema: { params, response: noContent } },
    async ({ actor, params }, reply) => {
      await rightsWrite(store, actor, (tx) => removeMember(tx, actor, params.id));
      return reply.code(204).send();
    },
  );
}
