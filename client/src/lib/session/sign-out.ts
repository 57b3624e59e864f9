import type { TokenClaims } from '@crew/core/accounts/schemas';
import { counted } from '@crew/core/counted';
import { clearAccountData } from '@/lib/device/storage';
import { mayLeave } from '@/lib/helpers/leave-guard';
import { askToConfirm } from '@/lib/helpers/overlays';
import { call } from '@/lib/sync/api';
import { isOnline } from '@/lib/sync/connection';
import { readUnsent } from '@/lib/sync/unsent/stored';
import { setToken, useSession } from './store';

const BRIEFLY = { timeout: 3_000 };

async function agreesToLose({ sub: userId, role }: TokenClaims): Promise<boolean> {
  const [{ length: unsent }] = await Promise.all([
    // A store that cannot be read must not keep anyone from signing out.
    readUnsent(userId).catch(() => []),
    // The signal may have gone since the last call.
    isOnline() && call('GET /health', {}, BRIEFLY).catch(() => undefined),
  ]);
  const losesPass = role === 'local' && Boolean(useSession.getState().me?.member);
  if (unsent === 0 && isOnline() && !losesPass) return true;

  const losses = [
    losesPass && 'A day pass cannot sign in again, so log your hours first.',
    unsent > 0 && 'Signing out clears this device, and whatever is unsent is lost. Unsent lists it.',
    !isOnline() && 'Your saved schedules are erased, and you cannot sign in again until you have a signal.',
  ];
  return askToConfirm({
    title:
      unsent > 0
        ? `${counted(unsent, 'item')} ${unsent === 1 ? 'has' : 'have'} not been sent`
        : `Sign out${isOnline() ? '' : ' while offline'}?`,
    message: losses.filter(Boolean).join(' '),
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    danger: true,
  });
}

/** Clears the account from this device, in every organisation, whether or not the server can be told. */
export async function askToSignOut(): Promise<void> {
  const { claims } = useSession.getState();
  if (!claims || !(await mayLeave()) || !(await agreesToLose(claims))) return;

  const telling = call('POST /auth/sign-out', {}, BRIEFLY).catch(() => undefined);
  if (isOnline()) await telling;
  setToken(undefined);
  await clearAccountData(`${claims.sub}/`);
}
