import type { Notifier, Target } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'refused', default: 'unasked' } as const;

// Missing on plain HTTP, and in Safari on a phone until the app is installed.
const worker =
  'Notification' in globalThis ? (navigator.serviceWorker as ServiceWorkerContainer | undefined) : undefined;

const onScreen = (threadId: string): string => `thread-on-screen:${threadId}`;

async function isHushed(threadId: string): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name === onScreen(threadId));
}

async function inTray(): Promise<Notification[]> {
  return (await (await worker?.ready)?.getNotifications()) ?? [];
}

export const notifier: Notifier = {
  hint: 'Allow them in this browser’s settings for this site.',

  permission: async () => (worker ? PERMISSIONS[Notification.permission] : 'unavailable'),

  askPermission: () => Notification.requestPermission(),

  hush(threadId) {
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    // A lock, because the browser frees it even if this window crashes.
    if (worker) void navigator.locks.request(onScreen(threadId), { mode: 'shared' }, () => released);
    return release;
  },

  async show({ id, kind, title, body, message }, target) {
    if (message && kind !== 'nudge' && (await isHushed(message.threadId))) return;
    const registration = await worker?.ready;
    await registration?.showNotification(title, {
      body,
      tag: id,
      data: target,
      icon: '/icons/icon-192.png',
      badge: '/icons/monochrome-96.png',
    });
  },

  shown: async () => (await inTray()).map(({ data }) => data as Target),

  async dismiss(chosen) {
    for (const shown of await inTray()) if (chosen(shown.tag, shown.data as Target)) shown.close();
  },

  onOpen(listener) {
    function receive({ data }: MessageEvent<{ opened?: Target } | null>): void {
      if (data?.opened) listener(data.opened);
    }
    worker?.addEventListener('message', receive);
    return () => worker?.removeEventListener('message', receive);
  },
};
