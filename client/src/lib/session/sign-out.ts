import type { OutboxEntry } from '@crew/core/outbox/entry';
import { OUTBOX_KEY_PREFIX } from '@crew/core/outbox/queue';
import { api } from '@/lib/api';
import { askToConfirm } from '@/lib/overlays';
import { clearAccountData, valuesAcross } from '@/lib/storage';
import { setToken, useSession } from './store';

const SERVER_WAIT_MS = 3_000;

async function countUnsent(scopePrefix: string): Promise<number> {
  // A store that cannot be read must not keep anyone from signing out.
  const queued = await valuesAcross(scopePrefix, OUTBOX_KEY_PREFIX).catch(() => []);
  return queued.filter((entry) => !(JSON.parse(entry) as OutboxEntry).quiet).length;
}

function agreesToLose(unsent: number): Promise<boolean> {
  return askToConfirm({
    title: unsent === 1 ? '1 item has not been sent' : `${unsent} items have not been sent`,
    message:
      'Signing out clears this device, and whatever is unsent is lost. Stay signed in to send it first.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    danger: true,
  });
}

/** Clears the account from this device, in every organisation, whether or not the server can be told. */
export async function askToSignOut(): Promise<void> {
  const { claims } = useSession.getState();
  if (!claims) return;
  const everyOrganisation = `${claims.sub}/`;
  const unsent = await countUnsent(everyOrganisation);
  if (unsent > 0 && !(await agreesToLose(unsent))) return;

  await api.post('/auth/sign-out', undefined, { timeout: SERVER_WAIT_MS }).catch(() => undefined);
  setToken(undefined);
  await clearAccountData(everyOrganisation);
}
