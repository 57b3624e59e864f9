import type { Notification } from '@crew/core/talkback/notifications';

export type Permission = 'granted' | 'refused' | 'unasked' | 'unavailable';

/** Where a tap on a notification leads: to a day, or without one to a tour's or a group's thread. */
export type Target = { showId?: string; threadId?: string; messageId?: string };

/** Raises notifications on this device. Nothing wakes a closed app, since no push service is used. */
export interface Notifier {
  /** How to allow notifications after refusing them. */
  hint: string;
  permission(): Promise<Permission>;
  askPermission(): Promise<unknown>;
  /** One with the same id takes the place of the one shown. */
  show(notification: Notification, target: Target): Promise<unknown>;
  /** Those still in the tray. */
  shown(): Promise<Target[]>;
  dismiss(chosen: (id: string, target: Target) => boolean): Promise<unknown>;
  /** Keeps this device's other windows, if it can have any, quiet about a thread that is on screen. */
  hush?(threadId: string): () => void;
  /** Returns a function that stops. */
  onOpen(listener: (target: Target) => void): () => void;
}
