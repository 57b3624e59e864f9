import { accountRoutes } from '@crew/core/accounts/routes';
import { type TokenClaims } from '@crew/core/accounts/schemas';
import { accountWrite } from '../../access/checked-write';
import { networkOf, rememberNetwork } from '../../access/networks';
import { endSessions, forgetExpired, renewSession } from '../../access/sessions';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { isLoopbackOnly, isOpenToAnyone } from '../../settings';
import { mayCreateOrganisation } from '../members/organisations';
import { proveAddress, sendCode, signInByCode } from './codes';
import { deleteAccount } from './deletion';
import { CODES_BY_NETWORK, SIGN_INS_BY_NETWORK, SIGN_UPS_BY_NETWORK } from './limits';
import { changePassword, requireCurrentPassword, signInByPassword, signUp } from './passwords';
import { changeProfile, readMe } from './profile';

export function serveAccounts(api: Api, context: Context): void {
  const { store, limiter, settings } = context;
  const issue = async (claims: TokenClaims): Promise<{ token: string }> => ({
    token: await context.tokens.sign(claims),
  });
  context.jobs.every(3_600, () => forgetExpired(context));

  serve(api, accountRoutes, {
    'GET /installation': async () => ({
      mailConfigured: context.mailer.configured,
      newOrganisations: await mayCreateOrganisation(store.db, settings),
      invitedOnly: !isOpenToAnyone(settings),
      loopbackOnly: isLoopbackOnly(settings),
      publicUrl: settings.publicUrl ?? null,
      sentryDsn: settings.sentryDsn ?? null,
    }),

    'POST /auth/sign-up': async ({ ip, body }) => {
      const network = networkOf(context, ip);
      await limiter.take(SIGN_UPS_BY_NETWORK, network);
      return issue(await signUp(context, body, network));
    },

    'POST /auth/code': async ({ ip, body }) => {
      const network = networkOf(context, ip);
      await limiter.take(CODES_BY_NETWORK, network);
      await sendCode(context, body.email, network);
    },

    'POST /auth/sign-in': async ({ ip, body }) => {
      const network = networkOf(context, ip);
      await limiter.take(SIGN_INS_BY_NETWORK, network);
      const { email, password, code = '' } = body;
      return issue(
        await (password
          ? signInByPassword(context, email, password, network)
          : signInByCode(context, email, code, network)),
      );
    },

    'POST /auth/renew': ({ claims, body, ip }) =>
      accountWrite(store, claims, async (tx) => {
        await rememberNetwork(tx, claims.sub, networkOf(context, ip));
        return renewSession(tx, claims, body?.orgId ?? claims.orgId);
      }).then(issue),

    'POST /auth/sign-out': ({ claims }) =>
      accountWrite(store, claims, (tx) => endSessions(tx, claims.sub, { only: claims.sid })),

    'GET /me': ({ claims }) => readMe(context, claims),

    'PATCH /me': async ({ claims, body }) => {
      await changeProfile(context, claims, body);
      return readMe(context, claims);
    },

    'PUT /me/password': ({ claims, body, ip }) =>
      changePassword(context, claims, body, networkOf(context, ip)),

    'POST /me/address-proof': ({ claims, body, ip }) =>
      proveAddress(context, claims, body.code, networkOf(context, ip)),

    'DELETE /me': async ({ claims, body, ip }) => {
      await requireCurrentPassword(context, claims, body?.currentPassword, networkOf(context, ip));
      await accountWrite(store, claims, (tx) => deleteAccount(tx, claims));
    },
  });
}
