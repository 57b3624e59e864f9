import { HOUR_MS } from '@crew/core/time/dates';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { isOnline } from '@/lib/sync/connection';
import { useWebApp } from './store';

/** Storing the whole app competes with the first screen for the network, so it starts after it. */
const FIRST_CHECK_MS = 1_500;

const reloadPage = (): void => window.location.reload();

function offerWaitingVersion(registration: ServiceWorkerRegistration): void {
  // Without an active worker, this is the first version and takes over by itself.
  if (!registration.waiting || !registration.active) return;
  useWebApp.setState({
    reload() {
      if (!registration.waiting) return reloadPage();
      navigator.serviceWorker.addEventListener('controllerchange', reloadPage);
      registration.waiting.postMessage({ type: 'SKIP_WAITING' });
      // After a hard reload no worker controls the page, so none would tell it.
      if (!navigator.serviceWorker.controller) reloadPage();
    },
  });
}

async function checkForVersion(): Promise<void> {
  const known = await navigator.serviceWorker.getRegistration();
  if (known) offerWaitingVersion(known);
  if (!isOnline()) return;

  const registration = known ?? (await navigator.serviceWorker.register('/sw.js'));
  const followInstall = (): void =>
    registration.installing?.addEventListener('statechange', () => offerWaitingVersion(registration));
  registration.onupdatefound = followInstall;
  followInstall();
  await known?.update();
}

/** Registers the service worker and offers each new version. Nothing reloads until the person asks. */
export function keepUpToDate(): void {
  const workers = navigator.serviceWorker;
  useWebApp.setState({ startsOffline: workers.controller !== null });
  workers.addEventListener('controllerchange', () => {
    // If this window had a version already, another window has just moved on to a newer one.
    useWebApp.setState(({ startsOffline }) => ({
      startsOffline: true,
      reload: startsOffline ? reloadPage : undefined,
    }));
  });

  // A download that a poor signal cut short is tried again by the next check.
  const check = (): void => void checkForVersion().catch(() => undefined);
  setTimeout(check, FIRST_CHECK_MS);
  setInterval(check, HOUR_MS);
  focusManager.subscribe((focused) => focused && check());
  onlineManager.subscribe(check);
}
