import { SESSION_DAYS, type Me } from '@crew/core/accounts/schemas';
import { DAY_MS } from '@crew/core/time/dates';
import { followLastSync } from '@/lib/connection/last-sync';
import { queryClient } from '@/lib/queries';
import { openDeviceCopy, type DeviceCopy } from '@/lib/queries/device-copy';
import { accountScope, accountStorage, clearAccountData } from '@/lib/storage';
import { meQuery, requestToken } from './account';
import { restoreServerUrl } from './server-address';
import { scopeOf, setToken, useSession } from './store';
import { tokenStorage } from './token-storage';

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

async function openScope(): Promise<void> {
  stopKeepingCopy();
  queryClient.clear();
  const scope = accountScope();
  if (useSession.getState().token) await keepCopy();
  if (scope === accountScope()) useSession.setState({ restored: true });
}

function dropOrganisation(): void {
  stopKeepingCopy();
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
  void clearAccountData(accountScope());
}

function followServer(me: Me): void {
  const { claims } = useSession.getState();
  if (!claims) return;
  if (claims.orgId && !me.member) return dropOrganisation();
  // Invited back after a removal.
  if (!copy) void keepCopy();
  const overADayOld = claims.exp * 1000 - Date.now() < (SESSION_DAYS - 1) * DAY_MS;
  if (overADayOld || claims.role !== me.member?.role) {
    // The current token still works, and the next answer from /me tries again.
    requestToken('/auth/renew', {}).catch(() => undefined);
  }
}

/** Reads the stored session, then keeps token storage and the device's copy in step with it. */
export async function startSession(): Promise<void> {
  const [token] = await Promise.all([tokenStorage.read(), restoreServerUrl()]);
  setToken(token);
  tokenStorage.watch?.(setToken);

  useSession.subscribe((state, previous) => {
    if (state.token !== previous.token) void tokenStorage.write(state.token);
    if (scopeOf(state.claims) !== scopeOf(previous.claims)) void openScope();
  });

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const me = event.query.queryKey[0] === 'me' && queryClient.getQueryData(meQuery.queryKey);
    if (!me) return;
    useSession.setState({ me });
    if (!event.action.manual) followServer(me);
  });

  await openScope();
}
