import { MERGE_WINDOW_MS } from '@crew/core/schedule/posts';
import type { Notification, NotificationKind } from '@crew/core/talkback/notifications';
import { later } from '@crew/core/time/instants';
import type { NotifyChannels } from '../../context';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import { dropQueuedMail, MAIL_RETRY_SECONDS, queueMail } from './mail-queue';

export const MAIL_HORIZON_HOURS = 48;

// A second past the window, so that the last change that can merge still finds the mail queued.
const SETTLING_SECONDS = MERGE_WINDOW_MS / 1000 + 1;
const MAIL_WAITS_SECONDS: Partial<Record<NotificationKind, number>> = {
  'time-change': SETTLING_SECONDS,
  'call-change': SETTLING_SECONDS,
  // The nudge sends its own mail, to learn who got it. The queue steps in only if that never happens.
  nudge: MAIL_RETRY_SECONDS,
};

interface NotifyOptions {
  /** For a time or call change, its old and new times. It is mailed only if one of them is near. */
  affects?: string[];
  /** The whole text, where the notification has only its start. */
  mailText?: string;
  /** Sockets in these rooms are left out. */
  except?: string[];
}

/** Tells the members' connected devices, after the commit, and queues mail for those who are away. */
export async function notify(
  tx: Tx,
  channels: NotifyChannels,
  memberIds: string[],
  notification: Notification,
  { affects = [], mailText = notification.body, except }: NotifyOptions = {},
): Promise<void> {
  const { kind } = notification;
  tx.signal({
    type: 'emit',
    to: memberIds.map(rooms.member),
    except,
    event: 'notification',
    payload: notification,
  });
  if (kind === 'message' || kind === 'mention' || !channels.mailer.configured) return;

  await dropQueuedMail(tx, notification.id, memberIds);
  const mayChangeAgain = kind === 'time-change' || kind === 'call-change';
  const horizon = later(tx.now, { hours: MAIL_HORIZON_HOURS });
  if (mayChangeAgain && !affects.some((time) => time >= tx.now && time <= horizon)) return;

  const away = memberIds.filter((memberId) => !channels.presence.isConnected(memberId));
  const dueAt = later(tx.now, { seconds: MAIL_WAITS_SECONDS[kind] ?? 0 });
  await queueMail(tx, away, { ...notification, body: mailText }, dueAt);
}
