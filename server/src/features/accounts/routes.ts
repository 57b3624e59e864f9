import {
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
import type { Context } from '../../context';
import { anyone, noContent, signedIn, type Api } from '../../http/api';
import { isLoopbackOnly } from '../../settings';
import { mayCreateOrganisation } from '../members/organisations';
import { sendCode, signInByCode } from './codes';
import { CODES_BY_NETWORK, SIGN_INS_BY_NETWORK, SIGN_UPS_BY_NETWORK } from './limits';
import { changePassword, signInByPassword, signUp } from './passwords';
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
      loopbackOnly: isLoopbackOnly(settings),
      publicUrl: settings.publicUrl ?? null,
      sentryDsn: settings.sentryDsn ?? null,
    }),
  );

  api.post(
    '/auth/sign-up',
    { config: anyone, schema: { body: signUpInput, response } },
    async ({ ip, body }) => {
      await limiter.take(SIGN_UPS_BY_NETWORK, ip);
      return issue(await signUp(context, body));
    },
  );

  api.post(
    '/auth/code',
    { config: anyone, schema: { body: codeRequestInput, response: noContent } },
    async ({ ip, body }, reply) => {
      await limiter.take(CODES_BY_NETWORK, ip);
      await sendCode(context, body.email);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/sign-in',
    { config: anyone, schema: { body: signInInput, response } },
    async ({ ip, body }) => {
      await limiter.take(SIGN_INS_BY_NETWORK, ip);
      const { email, password, code = '' } = body;
      return issue(
        await (password ? signInByPassword(context, email, password) : signInByCode(context, email, code)),
      );
    },
  );

  api.post(
    '/auth/renew',
    { config: signedIn, schema: { body: renewInput.nullish(), response } },
    async ({ claims, body }) =>
      issue(await store.write((tx) => renewSession(tx, claims, body?.orgId ?? claims.orgId))),
  );

  api.post(
    '/auth/sign-out',
    { config: signedIn, schema: { response: noContent } },
    async ({ claims }, reply) => {
      await store.write((tx) => endSessions(tx, claims.sub, { only: claims.sid }));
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
      await changeProfile(context, claims.sub, body);
      return readMe(context, claims);
    },
  );

  api.put(
    '/me/password',
    { config: signedIn, schema: { body: passwordChangeInput, response: noContent } },
    async ({ claims, body }, reply) => {
      await changePassword(context, claims, body);
      return reply.code(204).send();
    },
  );
}
