import { MAIL_AFTER_SECONDS } from '@crew/core/reach/schemas';
import type { Notification, NotificationKind } from '@crew/core/talkback/notifications';
import { later } from '@crew/core/time/instants';
import type { NotifyChannels } from '../../context';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import { recordSending } from './deliveries';
import { dropQueuedMail, queueMail } from './mail-queue';

export const MAIL_HORIZON_HOURS = 48;
/** How long a notification that a device missed is still worth raising. */
export const MATTERS_HOURS = 48;

/** These are never mailed or recorded. A device that missed one learns of it from what is unread. */
const CHATTER: NotificationKind[] = ['message', 'mention'];

export interface Notice {
  notification: Notification;
  /** For a time or call change, its old and new times. It is mailed only if one of them is near. */
  affects?: string[];
  /** The whole text, where the notification has only its start. */
  mailText?: string;
  /** Members to whom this one is no news. */
  exceptIds?: string[];
  /** The only members to mail, where the others lose nothing by missing it. */
  mailOnlyIds?: string[];
}

/**
 * Every notification passes through here. It tells the members' connected devices, after the commit, and
 * queues mail that a device's acknowledgement calls off. Sockets in `exceptRooms` hear of it in some other way.
 */
export async function notify(
  tx: Tx,
  channels: NotifyChannels,
  memberIds: string[],
  notices: Notice[],
  exceptRooms: string[] = [],
): Promise<void> {
  const each = [];
  for (const notice of notices) {
    const { notification, exceptIds = [] } = notice;
    const isChatter = CHATTER.includes(notification.kind);
    each.push({
      payload: isChatter ? notification : await startLadder(tx, channels, memberIds, notice),
      except: exceptIds.map(rooms.member),
    });
  }
  const to = memberIds.map(rooms.member);
  tx.signal({ type: 'emit-each', to, except: exceptRooms, event: 'notification', each });
}

async function startLadder(
  tx: Tx,
  channels: NotifyChannels,
  notifiedIds: string[],
  { notification, affects, exceptIds, mailOnlyIds, mailText = notification.body }: Notice,
): Promise<Notification> {
  const memberIds = notifiedIds.filter((id) => !exceptIds?.includes(id));
  if (memberIds.length === 0) return notification;
  const longest = later(tx.now, { hours: MATTERS_HOURS });
  // A change stops mattering once its old and new times have all gone by.
  const lastTime = affects?.toSorted().at(-1) ?? longest;
  const sending = await recordSending(tx, memberIds, notification, lastTime < longest ? lastTime : longest);
  if (!channels.mailer.configured) return sending;

  const mailIds = mailOnlyIds ? memberIds.filter((id) => mailOnlyIds.includes(id)) : memberIds;
  await dropQueuedMail(tx, notification.id, mailIds);
  if (notification.replacesId) await dropQueuedMail(tx, notification.replacesId, mailIds);
  const isOfTimes = notification.kind === 'time-change' || notification.kind === 'call-change';
  const horizon = later(tx.now, { hours: MAIL_HORIZON_HOURS });
  if (isOfTimes && !affects?.some((time) => time >= tx.now && time <= horizon)) return sending;

  // The wait is longer than the window in which time changes merge, so only a settled one is mailed.
  const dueAt = later(tx.now, { seconds: MAIL_AFTER_SECONDS });
  await queueMail(tx, mailIds, { ...sending, body: mailText }, dueAt);
  return sending;
}
