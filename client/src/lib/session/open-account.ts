import type { Me } from '@crew/core/accounts/schemas';
import { accountScope, accountStorage, clearOrganisationData } from '@/lib/device/storage';
import { followLastSync } from '@/lib/sync/connection';
import { queryClient } from '@/lib/sync/queries';
import { openDeviceCopy, type DeviceCopy } from '@/lib/sync/queries/device-copy';
import { openSharedReads } from '@/lib/sync/shared-reads';
import { readPlaces } from '@/lib/sync/unsent/places';
import { isInOrganisation } from '.';
import { meQuery } from './account';
import { useSession } from './store';

// The one owner of what an account has open in an organisation: its cache, its socket and its outbox.

let copy: DeviceCopy | undefined;
let stopFollowingSync: (() => void) | undefined;

function stopKeepingCopy(): void {
  copy?.close();
  stopFollowingSync?.();
  copy = undefined;
}

function keepCopy(): Promise<void> {
  stopFollowingSync = followLastSync(accountStorage());
  copy = openDeviceCopy(accountStorage());
  return copy.restored;
}

/** Closes what was open, and reads the device's copy for the session's account and organisation. */
export async function openAccount(earlier?: Me): Promise<void> {
  stopKeepingCopy();
  queryClient.clear();
  openSharedReads(() => isInOrganisation(useSession.getState().me));
  const scope = accountScope();
  const [places] = await Promise.all([
    readPlaces(scope).catch(() => undefined),
    useSession.getState().token && keepCopy(),
  ]);
  if (scope !== accountScope()) return;
  if (places?.removed && !earlier)
    queryClient.setQueryData(meQuery.queryKey, (saved) => saved ?? places.removed);
  // The copy may be from before the account joined the organisation that it has just come from.
  queryClient.setQueryData(meQuery.queryKey, (saved) =>
    saved && saved.user.id === earlier?.user.id ? { ...saved, memberships: earlier.memberships } : undefined,
  );
  useSession.setState({ restored: true });
}

/** After a removal. What is unsent stays. */
export function dropOrganisation(): void {
  stopKeepingCopy();
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
  clearOrganisationData(accountScope()).catch(() => undefined);
}

/** After being invited back. */
export function resumeOrganisation(): void {
  if (!copy) void keepCopy();
}

/**
 * From now on the socket and the outbox are open exactly while a member's copy is. They are handed in, because
 * a browser fetches their code after the first screen.
 */
export function keepAccountConnected(connect: () => () => void): void {
  let disconnect: (() => void) | undefined;
  function follow(): void {
    const { restored, me } = useSession.getState();
    if (restored && isInOrganisation(me)) return void (disconnect ??= connect());
    disconnect?.();
    disconnect = undefined;
  }
  useSession.subscribe(follow);
  follow();
}
