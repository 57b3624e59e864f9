import { ANSWER_HEADER } from '@crew/core/answer-header';
import { NOTICES_FILE } from '@crew/core/notices';
import {
  addPlugins,
  cleanupOutdatedCaches,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { keepLaterFiles } from './later-files';
import { handleNotificationClicks } from './notification-click';
import { handleSharedFiles } from './share-target';

declare const self: ServiceWorkerGlobalScope;

/**
 * What crew can start and work without: PDF.js, the extras, the date pickers with their styles, the icon's pictures,
 * and the zone rules for an app that was updated offline.
 */
const LATER = /^pdf\/|\/(extras-chunk|pickers)-\w+\.js$|\.(css|png)$|^zone-rules\.json$/;

interface RoutingInstallEvent extends ExtendableEvent {
  addRoutes?(routes: object[]): Promise<void>;
}

// A portal's page must never be kept as the app. The other files are checked against their hashes, and a
// failed check leaves the version that is installed in place.
addPlugins([
  {
    cacheWillUpdate: async ({ request, response }) =>
      response.ok && (request.integrity || response.headers.has(ANSWER_HEADER)) ? response : null,
  },
]);

// Only the app's own files are cached here. Its data belongs to an account, and the app keeps that.
const files = self.__WB_MANIFEST as PrecacheEntry[];
precacheAndRoute(files.filter(({ url }) => !LATER.test(url)));
keepLaterFiles(files.filter(({ url }) => LATER.test(url)));
cleanupOutdatedCaches();
const denylist = [/^\/api\//, new RegExp(`^/${NOTICES_FILE}`)];
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist }));

// Where the browser allows it, calls go straight past the worker. Each one would otherwise wake it, and
// Chromium does not let a new version take over from a worker that is kept awake.
self.addEventListener('install', (event: RoutingInstallEvent) => {
  const routes = ['/api/*', '/socket.io/*'].map((urlPattern) => ({
    condition: { urlPattern },
    source: 'network',
  }));
  // Without the routes the worker still lets those calls through.
  event.waitUntil(Promise.resolve(event.addRoutes?.(routes)).catch(() => undefined));
});

handleSharedFiles();
handleNotificationClicks();

// A new version waits until someone chooses Reload or every window has closed.
self.addEventListener('message', (event) => {
  if ((event.data as { type?: string } | null)?.type === 'SKIP_WAITING') void self.skipWaiting();
});
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
