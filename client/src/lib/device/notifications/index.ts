import type { Notification, NotificationKind } from '@crew/core/talkback/notifications';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { usePreferences } from '@/lib/device/preferences';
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

/** Returns a function that stops. */
export function onPermissionChange(listener: () => void): () => void {
  return useKnown.subscribe((known, previous) => known.permission !== previous.permission && listener());
}

/** Asks for permission if it has never been asked. Call it from a tap, as browsers require. */
export async function registerDevice(): Promise<void> {
  // Reading it blocks a browser for a moment, and every message that is sent comes through here.
  if ((useKnown.getState().permission ?? (await readPermission())) !== 'unasked') return;
  await notifier.askPermission();
  await readPermission();
}

export function targetOf({ showId, message }: Notification): Target {
  return { showId, threadId: message?.threadId, messageId: message?.id };
}

function isWanted(kind: NotificationKind): boolean {
  const toggle = NOTIFICATION_TOGGLES.find(({ kinds }) => kinds.includes(kind));
  return !toggle || usePreferences.getState().notifications[toggle.name] !== false;
}

const hushed: string[] = [];

/** Call while the foot of a thread is in view, where what arrives needs no notification. Returns a function that stops. */
export function hush(threadId: string): () => void {
  const stopInOtherWindows = notifier.hush?.(threadId);
  hushed.push(threadId);
  return () => {
    hushed.splice(hushed.indexOf(threadId), 1);
    stopInOtherWindows?.();
  };
}

export function isInView({ kind, message }: Notification): boolean {
  return kind !== 'nudge' && message !== undefined && hushed.includes(message.threadId);
}

/** Showing one takes a moment, and a dismissal that overtook it would leave it in the tray. */
let tray: Promise<unknown> = Promise.resolve();

/** The device's end of the server's `notify`. Resolves to whether it is in the tray. */
export async function raiseNotification(notification: Notification): Promise<boolean> {
  const { kind, alsoKind = kind, replacesId } = notification;
  const wanted = (isWanted(kind) || isWanted(alsoKind)) && !isInView(notification);
  if (replacesId) dismissNotifications((id) => id === replacesId);
  if (!wanted) return false;
  const shown = await inTurn(async () => {
    if ((await readPermission()) !== 'granted') return false;
    await notifier.show(notification, targetOf(notification));
    return true;
  });
  return shown === true;
}

export function dismissNotifications(chosen: (id: string, target: Target) => boolean): void {
  void inTurn(() => notifier.dismiss(chosen));
}

function inTurn(task: () => Promise<unknown>): Promise<unknown> {
  // The badges still tell of one that is not shown, and one that is not taken down is left for the user.
  return (tray = tray.then(task).catch(() => undefined));
}
