import type { Notification, NotificationKind } from '@crew/core/talkback/notifications';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { usePreferences } from '@/lib/preferences';
import { notifier } from './notifier';
import type { Permission, Target } from './types';

interface Toggle {
  name: string;
  label: string;
  kinds: NotificationKind[];
}

/** A nudge has no toggle, since the PM is told that it was sent. */
export const NOTIFICATION_TOGGLES: Toggle[] = [
  { name: 'messages', label: 'Messages', kinds: ['message'] },
  { name: 'mentions', label: 'Mentions', kinds: ['mention'] },
  { name: 'announcements', label: 'Announcements', kinds: ['announcement'] },
  {
    name: 'changes',
    label: 'Time changes and cancellations',
    kinds: ['time-change', 'call-change', 'cancellation'],
  },
];

const useKnown = create<{ permission?: Permission }>(() => ({}));

async function readPermission(): Promise<Permission> {
  const permission = await notifier.permission();
  useKnown.setState({ permission });
  return permission;
}

/** Read again on coming to the front, since it is changed outside the app. */
export function usePermission(): Permission | undefined {
  useEffect(() => {
    void readPermission();
    return focusManager.subscribe(() => void readPermission());
  }, []);
  return useKnown((known) => known.permission);
}

/** Asks for permission if it has never been asked. Call it from a tap, as browsers require. */
export async function registerDevice(): Promise<void> {
  // Reading it blocks a browser for a moment, and every message that is sent comes through here.
  if ((useKnown.getState().permission ?? (await readPermission())) !== 'unasked') return;
  await notifier.askPermission();
  await readPermission();
}

export function targetOf({ showId, message }: Notification): Target {
  return { showId, messageId: message?.id };
}

function isWanted(kind: NotificationKind): boolean {
  const toggle = NOTIFICATION_TOGGLES.find(({ kinds }) => kinds.includes(kind));
  return !toggle || usePreferences.getState().notifications[toggle.name] !== false;
}

/** The device's end of the server's `notify`. */
export async function raiseNotification(notification: Notification): Promise<void> {
  const { kind, replacesId } = notification;
  if ((await readPermission()) !== 'granted') return;
  if (replacesId) await notifier.dismiss((id) => id === replacesId);
  if (isWanted(kind)) await notifier.show(notification, targetOf(notification));
}

export function dismissNotifications(chosen: (id: string, target: Target) => boolean): void {
  // One that cannot be taken down is left for the user to clear.
  notifier.dismiss(chosen).catch(() => undefined);
}
