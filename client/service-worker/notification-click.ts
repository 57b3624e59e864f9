import type { Target } from '../src/lib/device/notifications/types';

declare const self: ServiceWorkerGlobalScope;

async function open(target: Target): Promise<void> {
  const [window] = await self.clients.matchAll({ type: 'window' });
  if (window) {
    window.postMessage({ opened: target });
    await window.focus();
  } else {
    const tab = target.messageId ? `talkback?messageId=${target.messageId}` : 'schedule';
    await self.clients.openWindow(`/shows/${target.showId}/${tab}`);
  }
}

/** A tap leads to the message, in the window used last or else in a new one. */
export function handleNotificationClicks(): void {
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(open(event.notification.data as Target));
  });
}
