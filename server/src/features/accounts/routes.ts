import {
  accountDeletionInput,
  addressProofInput,
  codeRequestInput,
  installationSchema,
  meSchema,
  passwordChangeInput,
  profilePatch,
  renewInput,
  signInInput,
  signUpInput,
  tokenSchema,
  type TokenClaims,
} from '@crew/core/accounts/schemas';
import { accountWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { anyone, noContent, signedIn, type Api } from '../../http/api';
import { isLoopbackOnly, isOpenToAnyone } from '../../settings';
import { mayCreateOrganisation } from '../members/organisations';
import { proveAddress, sendCode, signInByCode } from './codes';
import { deleteAccount } from './deletion';
import { CODES_BY_NETWORK, SIGN_INS_BY_NETWORK, SIGN_UPS_BY_NETWORK } from './limits';
import { networkOf, rememberNetwork } from './networks';
import { changePassword, requireCurrentPassword, signInByPassword, signUp } from './passwords';
import { changeProfile, readMe } from './profile';
import { endSessions, forgetExpired, renewSession } from './sessions';

export function accountRoutes(api: Api, context: Context): void {
  const { store, limiter, settings } = context;
  const issue = async (claims: TokenClaims): Promise<{ token: string }> => ({
    token: await context.tokens.sign(claims),
  });
  const response = { 200: tokenSchema };
  context.jobs.every(3_600, () => forgetExpired(context));

  api.get(
    '/installation',
    { config: anyone, schema: { response: { 200: installationSchema } } },
    async () => ({
      mailConfigured: context.mailer.configured,
      newOrganisations: await mayCreateOrganisation(store.db, settings),
      invitedOnly: !isOpenToAnyone(settings),
      loopbackOnly: isLoopbackOnly(settings),
      publicUrl: settings.publicUrl ?? null,
      sentryDsn: settings.sentryDsn ?? null,
    }),
  );

  api.post(
    '/auth/sign-up',
    { config: anyone, schema: { body: signUpInput, response } },
    async ({ ip, body }) => {
      const network = networkOf(context, ip);
      await limiter.take(SIGN_UPS_BY_NETWORK, network);
      return issue(await signUp(context, body, network));
    },
  );

  api.post(
    '/auth/code',
    { config: anyone, schema: { body: codeRequestInput, response: noContent } },
    async ({ ip, body }, reply) => {
      const network = networkOf(context, ip);
      await limiter.take(CODES_BY_NETWORK, network);
      await sendCode(context, body.email, network);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/sign-in',
    { config: anyone, schema: { body: signInInput, response } },
    async ({ ip, body }) => {
      const network = networkOf(context, ip);
      await limiter.take(SIGN_INS_BY_NETWORK, network);
      const { email, password, code = '' } = body;
      return issue(
        await (password
          ? signInByPassword(context, email, password, network)
          : signInByCode(context, email, code, network)),
      );
    },
  );

  api.post(
    '/auth/renew',
    { config: signedIn, schema: { body: renewInput.nullish(), response } },
    ({ claims, body, ip }) =>
      accountWrite(store, claims, async (tx) => {
        await rememberNetwork(tx, claims.sub, networkOf(context, ip));
        return renewSession(tx, claims, body?.orgId ?? claims.orgId);
      }).then(issue),
  );

  api.post(
    '/auth/sign-out',
    { config: signedIn, schema: { response: noContent } },
    async ({ claims }, reply) => {
      await accountWrite(store, claims, (tx) => endSessions(tx, claims.sub, { only: claims.sid }));
      return reply.code(204).send();
    },
  );

  api.get('/me', { config: signedIn, schema: { response: { 200: meSchema } } }, ({ claims }) =>
    readMe(context, claims),
  );

  api.patch(
    '/me',
    { config: signedIn, schema: { body: profilePatch, response: { 200: meSchema } } },
    async ({ claims, body }) => {
      await changeProfile(context, claims, body);
      return readMe(context, claims);
    },
  );

  api.put(
    '/me/password',
    { config: signedIn, schema: { body: passwordChangeInput, response: noContent } },
    async ({ claims, body, ip }, reply) => {
      await changePassword(context, claims, body, networkOf(context, ip));
      return reply.code(204).send();
    },
  );

  api.post(
    '/me/address-proof',
    { config: signedIn, schema: { body: addressProofInput, response: noContent } },
    async ({ claims, body, ip }, reply) => {
      await proveAddress(context, claims, body.code, networkOf(context, ip));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me',
    { config: signedIn, schema: { body: accountDeletionInput.nullish(), response: noContent } },
    async ({ claims, body, ip }, reply) => {
      await requireCurrentPassword(context, claims, body?.currentPassword, networkOf(context, ip));
      await accountWrite(store, claims, (tx) => deleteAccount(tx, claims));
      return reply.code(204).send();
    },
  );
}
