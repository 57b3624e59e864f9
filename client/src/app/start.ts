import { getInitialURL } from 'expo-linking';
import { followLinks, pathOf } from '@/lib/device/links';
import { restorePreferences } from '@/lib/device/preferences';
import { listenForShares } from '@/lib/device/share-in/listen';
import { onAccountCleared } from '@/lib/device/storage';
import { useWebApp } from '@/lib/device/web-app/store';
import { startSession } from '@/lib/session/lifecycle';
import { keepAccountConnected } from '@/lib/session/open-account';
import { tokenStorage } from '@/lib/session/token-storage';
import { clearKeptFiles } from '@/lib/subjects/uploads/clearing';
import { watchConnection } from '@/lib/sync/connection/watch';
import { watchUnsent } from '@/lib/sync/unsent';
import { loadDeferred, onDeferredLoaded } from './deferred/store';
import { routeAt } from './navigation/linking';

let starting: Promise<void> | undefined;

/** The installed web app has all its code at hand, so a link's screen is drawn without a spinner first. */
async function loadLinkedScreen(): Promise<void> {
  if (!useWebApp.getState().startsOffline) return;
  const [token, link] = await Promise.all([tokenStorage.read(), getInitialURL()]);
  const route = routeAt(pathOf(link ?? ''));
  if (token && route && route.name !== 'Shows') await loadDeferred();
}

async function readDevice(): Promise<void> {
  watchConnection();
  watchUnsent();
  onAccountCleared((scopePrefix, unsentToo) => (unsentToo ? clearKeptFiles(scopePrefix) : undefined));
  onDeferredLoaded(({ connectAccount, stopSending, clearDownloads }) => {
    keepAccountConnected(connectAccount);
    onAccountCleared(stopSending);
    onAccountCleared(clearDownloads);
  });
  await Promise.all([loadLinkedScreen(), restorePreferences().catch(() => undefined), startSession()]);
  await followLinks();
  listenForShares();
}

/** Reads what the device remembers. It never waits on the network. */
export function startApp(): Promise<void> {
  return (starting ??= readDevice());
}
