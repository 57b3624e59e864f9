import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

/**
 * Keeps the files that the app can start without. A first visit leaves them until the app asks. A new version stores
 * them before it may take over, so an update never loses what worked offline.
 */
export function keepLaterFiles(files: PrecacheEntry[]): void {
  const later = new PrecacheController({ cacheName: 'later-files' });
  later.addToCacheList(files);
  registerRoute(new PrecacheRoute(later));

  /** Gives true if none was missing. */
  async function storeNext(event: ExtendableEvent): Promise<boolean> {
    for (const [url, cacheKey] of later.getURLsToCacheKeys()) {
      if (await later.matchPrecache(url)) continue;
      // Workbox stores a missing file that it fetches, if it is given the file's hash to check.
      const params = { cacheKey, integrity: later.getIntegrityForCacheKey(cacheKey) };
      await Promise.all(later.strategy.handleAll({ event, request: url, params }));
      return false;
    }
    return true;
  }

  self.addEventListener('install', (event) => {
    if (self.registration.active) void later.install(event);
  });
  self.addEventListener('activate', (event) => void later.activate(event));
  self.addEventListener('message', (event) => {
    if ((event.data as { type?: string } | null)?.type !== 'STORE_NEXT') return;
    const outcome = storeNext(event).catch(() => 'failed');
    event.waitUntil(outcome.then((complete) => event.ports[0]?.postMessage(complete)));
  });
}
