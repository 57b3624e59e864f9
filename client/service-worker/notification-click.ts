import type { Target } from '../src/lib/device/notifications/types';

declare const self: ServiceWorkerGlobalScope;

function pathOf({ showId, threadId, messageId }: Target): string {
  const query = messageId ? `?messageId=${messageId}` : '';
  if (!showId) return `/threads/${threadId}${query}`;
  return `/shows/${showId}/${messageId ? 'talkback' : 'schedule'}${query}`;
}

async function open(target: Target): Promise<void> {
  const [window] = await self.clients.matchAll({ type: 'window' });
  if (window) {
    window.postMessage({ opened: target });
    await window.focus();
  } else {
    await self.clients.openWindow(pathOf(target));
  }
}

/** A tap leads to the message, in the window used last or else in a new one. */
export function handleNotificationClicks(): void {
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(open(event.notification.data as Target));
  });
}
