import { SESSION_DAYS, type Me } from '@crew/core/accounts/schemas';
import { DAY_MS } from '@crew/core/time/dates';
import { followLastSync } from '@/lib/connection/last-sync';
import { queryClient } from '@/lib/queries';
import { openDeviceCopy, type DeviceCopy } from '@/lib/queries/device-copy';
import { accountScope, accountStorage, clearOrganisationData } from '@/lib/storage';
import { deviceStorage } from '@/lib/storage/device';
import { meQuery, requestToken } from './account';
import { forgetLostOrganisations } from './organisations';
import { restoreServerUrl } from './server-address';
import { openWithoutToken, scopeOf, setToken, useSession } from './store';
import { tokenStorage } from './token-storage';

/** Holds the session's id, a slash and the organisation that was opened offline. */
const OPENED_OFFLINE_KEY = 'opened-offline';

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

async function openScope(earlier?: Me): Promise<void> {
  stopKeepingCopy();
  queryClient.clear();
  const scope = accountScope();
  if (useSession.getState().token) await keepCopy();
  if (scope !== accountScope()) return;
  // The copy may be from before the account joined the organisation that it has just come from.
  queryClient.setQueryData(meQuery.queryKey, (saved) =>
    saved && saved.user.id === earlier?.user.id ? { ...saved, memberships: earlier.memberships } : undefined,
  );
  useSession.setState({ restored: true });
}

function dropOrganisation(): void {
  stopKeepingCopy();
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
  clearOrganisationData(accountScope()).catch(() => undefined);
}

function followServer(me: Me): void {
  const { claims } = useSession.getState();
  if (!claims) return;
  // What could not be cleared is tried again with the next answer.
  forgetLostOrganisations(me).catch(() => undefined);
  if (claims.orgId && !me.member) return dropOrganisation();
  // Invited back after a removal.
  if (!copy) void keepCopy();
  const overADayOld = claims.exp * 1000 - Date.now() < (SESSION_DAYS - 1) * DAY_MS;
  if (overADayOld || claims.role !== me.member?.role) {
    // The current token still works, and the next answer from /me tries again.
    requestToken('/auth/renew', {}).catch(() => undefined);
  }
}

function rememberOpenedOffline(): Promise<void> {
  const { claims, needsToken } = useSession.getState();
  return needsToken
    ? deviceStorage.set(OPENED_OFFLINE_KEY, `${claims?.sid}/${claims?.orgId}`)
    : deviceStorage.remove(OPENED_OFFLINE_KEY);
}

/** Reads the stored session, then keeps token storage and the device's copy in step with it. */
export async function startSession(): Promise<void> {
  const [token, openedOffline] = await Promise.all([
    tokenStorage.read(),
    deviceStorage.get(OPENED_OFFLINE_KEY).catch(() => undefined),
    restoreServerUrl(),
  ]);
  setToken(token);
  const [sessionId, orgId] = openedOffline?.split('/') ?? [];
  if (orgId && sessionId === useSession.getState().claims?.sid) openWithoutToken(orgId);
  tokenStorage.watch?.(setToken);

  useSession.subscribe((state, previous) => {
    if (state.token !== previous.token) void tokenStorage.write(state.token);
    if (state.claims !== previous.claims) rememberOpenedOffline().catch(() => undefined);
    if (scopeOf(state.claims) !== scopeOf(previous.claims)) void openScope(previous.me);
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
