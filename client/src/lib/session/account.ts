import type {
  AccountDeletionInput,
  Installation,
  PasswordChangeInput,
  ProfilePatch,
  SignUpInput,
} from '@crew/core/accounts/schemas';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { call } from '@/lib/sync/api';
import type { InputOf } from '@/lib/sync/api.types';
import { queryClient } from '@/lib/sync/queries';
import { declareQuery } from '@/lib/sync/queries/declaration';
import { useServerAddress } from './server-address';
import { setToken } from './store';

export const meQuery = queryOptions({
  ...declareQuery(['me'], { subjects: ['me'], version: 1 }),
  queryFn: () => call('GET /me'),
});

/** Undefined until a server is known and has answered. */
export function useInstallation(): Installation | undefined {
  const url = useServerAddress((state) => state.url);
  return useQuery({
    ...declareQuery(['installation', url], { subjects: [], version: 1 }),
    queryFn: () => call('GET /installation'),
    enabled: url !== '',
  }).data;
}

/** Carries on with the token that a route answered with. */
export function adoptToken({ token }: { token: string }): void {
  setToken(token);
}

export async function signUp(account: SignUpInput): Promise<void> {
  adoptToken(await call('POST /auth/sign-up', { body: account }));
}

export async function signIn(credentials: InputOf<'POST /auth/sign-in'>['body']): Promise<void> {
  adoptToken(await call('POST /auth/sign-in', { body: credentials }));
}

/** For the organisation that is open, unless another is given. */
export async function renewToken(orgId?: string): Promise<void> {
  adoptToken(await call('POST /auth/renew', { body: { orgId } }));
}

export async function refreshMe(): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
}

export async function saveProfile(patch: ProfilePatch): Promise<void> {
  await call('PATCH /me', { body: patch });
  await refreshMe();
}

export function changePassword(passwords: PasswordChangeInput): Promise<void> {
  return call('PUT /me/password', { body: passwords });
}

export function mailCode(email: string): Promise<void> {
  return call('POST /auth/code', { body: { email } });
}

export function proveAddress(code: string): Promise<void> {
  return call('POST /me/address-proof', { body: { code } });
}

export async function deleteAccount(proof: AccountDeletionInput): Promise<void> {
  await call('DELETE /me', { body: proof });
  setToken(undefined);
}
