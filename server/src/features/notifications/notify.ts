import { MERGE_WINDOW_MS } from '@crew/core/schedule/posts';
import type { Notification, NotificationKind } from '@crew/core/talkback/notifications';
import { later } from '@crew/core/time/instants';
import type { NotifyChannels } from '../../context';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import { dropQueuedMail, MAIL_RETRY_SECONDS, queueMail } from './mail-queue';

export const MAIL_HORIZON_HOURS = 48;

const NEVER_MAILED: NotificationKind[] = ['message', 'mention'];

// A second past the window, so that the last change that can merge still finds the mail queued.
const SETTLING_SECONDS = MERGE_WINDOW_MS / 1000 + 1;
const MAIL_WAITS_SECONDS: Partial<Record<NotificationKind, number>> = {
  'time-change': SETTLING_SECONDS,
  'call-change': SETTLING_SECONDS,
  // The nudge sends its own mail, to learn who got it. The queue steps in only if that never happens.
  nudge: MAIL_RETRY_SECONDS,
};

export interface Notice {
  notification: Notification;
  /** For a time or call change, its old and new times. It is mailed only if one of them is near. */
  affects?: string[];
  /** The whole text, where the notification has only its start. */
  mailText?: string;
  /** Members to whom this one is no news. */
  exceptIds?: string[];
}

/**
 * Every notification passes through here. It tells the members' connected devices, after the commit, and
 * queues mail for those who are away. Sockets in `exceptRooms` hear of it in some other way.
 */
export async function notify(
  tx: Tx,
  channels: NotifyChannels,
  memberIds: string[],
  notices: Notice[],
  exceptRooms: string[] = [],
): Promise<void> {
  tx.signal({
    type: 'emit-each',
    to: memberIds.map(rooms.member),
    except: exceptRooms,
    event: 'notification',
    each: notices.map(({ notification, exceptIds = [] }) => ({
      payload: notification,
      except: exceptIds.map(rooms.member),
    })),
  });
  if (!channels.mailer.configured) return;
  for (const notice of notices) {
    if (NEVER_MAILED.includes(notice.notification.kind)) continue;
    await mailThoseAway(
      tx,
      channels,
      memberIds.filter((id) => !notice.exceptIds?.includes(id)),
      notice,
    );
  }
}

async function mailThoseAway(
  tx: Tx,
  channels: NotifyChannels,
  memberIds: string[],
  { notification, affects = [], mailText = notification.body }: Notice,
): Promise<void> {
  const { kind } = notification;
  await dropQueuedMail(tx, notification.id, memberIds);
  const mayChangeAgain = kind === 'time-change' || kind === 'call-change';
  const horizon = later(tx.now, { hours: MAIL_HORIZON_HOURS });
  if (mayChangeAgain && !affects.some((time) => time >= tx.now && time <= horizon)) return;

  const away = memberIds.filter((memberId) => !channels.presence.isConnected(memberId));
  const dueAt = later(tx.now, { seconds: MAIL_WAITS_SECONDS[kind] ?? 0 });
  await queueMail(tx, away, { ...notification, body: mailText }, dueAt);
}
