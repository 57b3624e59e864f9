import type { OrganisationInput } from '@crew/core/members/schemas';
import type { Me } from '@crew/core/accounts/schemas';
import { clearOrganisationData, storageOf, storedScopes } from '@/lib/device/storage';
import { mayLeave } from '@/lib/helpers/leave-guard';
import { NoAnswer } from '@/lib/sync/answer';
import { call } from '@/lib/sync/api';
import { isOnline } from '@/lib/sync/connection';
import { hasSavedCopy } from '@/lib/sync/queries/device-copy';
import { adoptToken, refreshMe, renewToken } from './account';
import { openWithoutToken, scopeOf, useSession } from './store';

export async function createOrganisation(body: OrganisationInput): Promise<void> {
  adoptToken(await call('POST /organisations', { body }));
}

/** `name` is what the owner typed to confirm it. */
export async function deleteOrganisation(id: string, name: string): Promise<void> {
  await call('DELETE /organisations/:id', { id, body: { name } });
  await refreshMe();
}

/** Asks about unsaved changes first. With no connection, it opens what the device has saved. */
export async function switchOrganisation(orgId: string): Promise<void> {
  const { claims, me } = useSession.getState();
  if (!claims || orgId === me?.organisation?.id || !(await mayLeave())) return;

  const saved = await hasSavedCopy(storageOf(scopeOf({ ...claims, orgId })));
  if (saved && !isOnline()) return openWithoutToken(orgId);
  try {
    await renewToken(orgId);
  } catch (error) {
    if (!(error instanceof NoAnswer)) throw error;
    if (saved) return openWithoutToken(orgId);
    throw new Error('That organisation is not saved on this device. Open it when you have a signal.', {
      cause: error,
    });
  }
}

export async function leaveInherited(orgId: string): Promise<void> {
  await call('DELETE /me/inherited-organisations/:id', { id: orgId });
  await refreshMe();
}

/** Clears what the device holds of every organisation that the account no longer belongs to. */
export async function forgetLostOrganisations({ user, memberships }: Me): Promise<void> {
  for (const { scope, orgId } of await storedScopes(user.id)) {
    if (orgId && !memberships.some((kept) => kept.orgId === orgId)) await clearOrganisationData(scope);
  }
}
