import { CODE_MINUTES } from '@crew/core/accounts/schemas';
import { later } from '@crew/core/time/instants';
import { create } from 'zustand';
import { deviceStorage } from '@/lib/device/storage/device';
import { mailCode, signIn } from '@/lib/session/account';

/** Holds when the code expires, a space and the address. A phone often reloads the page while its mail is read. */
const REQUEST_KEY = 'code-request';

interface SignInCode {
  /** The address that is waiting for a code. */
  sentTo?: string;
  /** A code has just been used, perhaps because the password was forgotten. */
  offersPassword: boolean;
}

export const useSignInCode = create<SignInCode>(() => ({ offersPassword: false }));

export async function requestCode(email: string): Promise<void> {
  await mailCode(email);
  useSignInCode.setState({ sentTo: email });
  const expiresAt = later(new Date(), { minutes: CODE_MINUTES });
  deviceStorage.set(REQUEST_KEY, `${expiresAt} ${email}`).catch(() => undefined);
}

export async function restoreCodeRequest(): Promise<void> {
  const stored = await deviceStorage.get(REQUEST_KEY).catch(() => undefined);
  const [expiresAt = '', sentTo] = stored?.split(' ') ?? [];
  if (expiresAt > new Date().toISOString()) useSignInCode.setState({ sentTo });
  else if (stored) forgetCodeRequest();
}

export function forgetCodeRequest(): void {
  useSignInCode.setState({ sentTo: undefined });
  deviceStorage.remove(REQUEST_KEY).catch(() => undefined);
}

export async function signInByCode(credentials: { email: string; code: string }): Promise<void> {
  await signIn(credentials);
  useSignInCode.setState({ offersPassword: true });
  forgetCodeRequest();
}

export function endPasswordOffer(): void {
  useSignInCode.setState({ offersPassword: false });
}
