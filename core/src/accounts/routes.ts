import type { RouteTable } from '../contract';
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
} from './schemas';

export const accountRoutes = {
  'GET /installation': { access: 'public', reply: installationSchema },
  'POST /auth/sign-up': { access: 'public', body: signUpInput, reply: tokenSchema },
  'POST /auth/code': { access: 'public', body: codeRequestInput },
  'POST /auth/sign-in': { access: 'public', body: signInInput, reply: tokenSchema },
  'POST /auth/renew': { access: 'account', body: renewInput.nullish(), reply: tokenSchema },
  'POST /auth/sign-out': { access: 'account' },
  'GET /me': { access: 'account', reply: meSchema },
  'PATCH /me': { access: 'account', body: profilePatch, reply: meSchema },
  'PUT /me/password': { access: 'account', body: passwordChangeInput },
  'POST /me/address-proof': { access: 'account', body: addressProofInput },
  'DELETE /me': { access: 'account', body: accountDeletionInput.nullish() },
} satisfies RouteTable;
