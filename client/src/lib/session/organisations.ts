import type { Me } from '@crew/core/accounts/schemas';
import { NoAnswer } from '@/lib/answer';
import { isOnline } from '@/lib/connection';
import { mayLeave } from '@/lib/leave-guard';
import { hasSavedCopy } from '@/lib/queries/device-copy';
import { clearOrganisationData, storageOf, storedScopes } from '@/lib/storage';
import { requestToken } from './account';
import { openWithoutToken, scopeOf, useSession } from './store';

/** Asks about unsaved changes first. With no connection, it opens what the device has saved. */
export async function switchOrganisation(orgId: string): Promise<void> {
  const { claims, me } = useSession.getState();
  if (!claims || orgId === me?.organisation?.id || !(await mayLeave())) return;

  const saved = await hasSavedCopy(storageOf(scopeOf({ ...claims, orgId })));
  if (saved && !isOnline()) return openWithoutToken(orgId);
  try {
    await requestToken('/auth/renew', { orgId });
  } catch (error) {
    if (!(error instanceof NoAnswer)) throw error;
    if (saved) return openWithoutToken(orgId);
    throw new Error('That organisation is not saved on this device. Open it when you have a signal.', {
      cause: error,
    });
  }
}

/** Clears what the device holds of every organisation that the account no longer belongs to. */
export async function forgetLostOrganisations({ user, memberships }: Me): Promise<void> {
  for (const { scope, orgId } of await storedScopes(user.id)) {
    if (orgId && !memberships.some((kept) => kept.orgId === orgId)) await clearOrganisationData(scope);
  }
}
