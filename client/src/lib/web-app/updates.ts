import { HOUR_MS } from '@crew/core/time/dates';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { Workbox } from 'workbox-window';
import { useWebApp } from './store';

/** Storing the whole app competes with the first screen for the network, so it starts after it. */
const REGISTER_AFTER_MS = 1_500;

/** Registers the service worker and offers each new version. Nothing reloads until the person asks. */
export function keepUpToDate(): void {
  const workbox = new Workbox('/sw.js');
  const reloadPage = (): void => window.location.reload();
  let controlled = navigator.serviceWorker.controller !== null;
  useWebApp.setState({ startsOffline: controlled });

  workbox.addEventListener('waiting', () => {
    useWebApp.setState({
      reload() {
        workbox.addEventListener('controlling', reloadPage);
        workbox.messageSkipWaiting();
      },
    });
  });

  workbox.addEventListener('controlling', () => {
    // If this window had a version already, another window has just moved on to a newer one.
    useWebApp.setState({ startsOffline: true, reload: controlled ? reloadPage : undefined });
    controlled = true;
  });

  // Offline there is no new version to find, and the next check tries again.
  const check = (): void => void workbox.update().catch(() => undefined);

  function watch(): void {
    setInterval(check, HOUR_MS);
    focusManager.subscribe((focused) => focused && check());
    onlineManager.subscribe((online) => online && check());
  }

  function register(): void {
    workbox.register().then(watch, () => undefined);
  }
  setTimeout(register, controlled ? 0 : REGISTER_AFTER_MS);
}
