import { getInitialURL } from 'expo-linking';
import { followLinks, pathOf } from '@/lib/device/links';
import { restorePreferences } from '@/lib/device/preferences';
import { listenForShares } from '@/lib/device/share-in/listen';
import { onAccountCleared } from '@/lib/device/storage';
import { webAppHost } from '@/lib/device/web-app/host';
import { useWebApp } from '@/lib/device/web-app/store';
import { afterPaint } from '@/lib/helpers/after-paint';
import { startSession } from '@/lib/session/lifecycle';
import { keepAccountConnected } from '@/lib/session/open-account';
import { tokenStorage } from '@/lib/session/token-storage';
import { clearKeptFiles } from '@/lib/subjects/uploads/clearing';
import { watchConnection } from '@/lib/sync/connection/watch';
import { watchUnsent } from '@/lib/sync/unsent';
import { entryCode } from './deferred/code';
import type * as entry from './deferred/entry';
import { routeAt } from './navigation/linking';

let starting: Promise<void> | undefined;

/** The installed web app has all its code at hand, so a link's screen is drawn without a spinner first. */
async function loadLinkedScreen(): Promise<void> {
  if (!useWebApp.getState().startsOffline) return;
  const [token, link] = await Promise.all([tokenStorage.read(), getInitialURL()]);
  const route = routeAt(pathOf(link ?? ''));
  if (token && route && route.name !== 'Shows') await entryCode.load();
}

function startEntry({ connectAccount, stopSending, clearDownloads, warmUp }: typeof entry): void {
  keepAccountConnected(connectAccount);
  onAccountCleared(stopSending);
  onAccountCleared(clearDownloads);
  if (webAppHost) afterPaint(() => warmUp());
}

async function readDevice(): Promise<void> {
  watchConnection();
  watchUnsent();
  onAccountCleared((scopePrefix, unsentToo) => (unsentToo ? clearKeptFiles(scopePrefix) : undefined));
  // The first to subscribe, so that it runs before any of the entry's screens is drawn.
  entryCode.useState.subscribe(({ loaded }, previous) => loaded && !previous.loaded && startEntry(loaded));
  const { loaded } = entryCode.useState.getState();
  if (loaded) startEntry(loaded);
  await Promise.all([loadLinkedScreen(), restorePreferences().catch(() => undefined), startSession()]);
  await followLinks();
  listenForShares();
}

/** Reads what the device remembers. It never waits on the network. */
export function startApp(): Promise<void> {
  return (starting ??= readDevice());
}
