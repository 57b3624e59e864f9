import { SESSION_DAYS, type Me } from '@crew/core/accounts/schemas';
import { DAY_MS } from '@crew/core/time/dates';
import { deviceStorage } from '@/lib/device/storage/device';
import { queryClient } from '@/lib/sync/queries';
import { meQuery, renewToken } from './account';
import { dropOrganisation, openAccount, resumeOrganisation } from './open-account';
import { forgetLostOrganisations } from './organisations';
import { restoreServerUrl } from './server-address';
import { openWithoutToken, scopeOf, setToken, useSession } from './store';
import { tokenStorage } from './token-storage';

/** Holds the session's id, a slash and the organisation that was opened offline. */
const OPENED_OFFLINE_KEY = 'opened-offline';

function followServer(me: Me): void {
  const { claims } = useSession.getState();
  if (!claims) return;
  // What could not be cleared is tried again with the next answer.
  forgetLostOrganisations(me).catch(() => undefined);
  if (claims.orgId && !me.member) return dropOrganisation();
  resumeOrganisation();
  const overADayOld = claims.exp * 1000 - Date.now() < (SESSION_DAYS - 1) * DAY_MS;
  if (overADayOld || claims.role !== me.member?.role) {
    // The current token still works, and the next answer from /me tries again.
    renewToken().catch(() => undefined);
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
    if (scopeOf(state.claims) !== scopeOf(previous.claims)) void openAccount(previous.me);
  });

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const me = event.query.queryKey[0] === 'me' && queryClient.getQueryData(meQuery.queryKey);
    if (!me) return;
    useSession.setState({ me });
    if (!event.action.manual) followServer(me);
  });

  await openAccount();
}
