import { getInitialURL } from 'expo-linking';
import { watchConnection } from '@/lib/connection/watch';
import { followLinks, pathOf } from '@/lib/links';
import { restorePreferences } from '@/lib/preferences';
import { startSession } from '@/lib/session/lifecycle';
import { keepAccountConnected } from '@/lib/session/open-account';
import { tokenStorage } from '@/lib/session/token-storage';
import { listenForShares } from '@/lib/share-in/listen';
import { onAccountCleared } from '@/lib/storage';
import { watchUnsent } from '@/lib/unsent';
import { clearKeptFiles } from '@/lib/uploads/clearing';
import { useWebApp } from '@/lib/web-app/store';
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
