import { isMentioned } from '@crew/core/talkback/mentions';
import type { Notification, NotificationKind } from '@crew/core/talkback/notifications';
import { excerpt } from '@crew/core/talkback/rules';
import type { Message, Person } from '@crew/core/talkback/schemas';
import type { NotifyChannels } from '../../context';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import type { Audience } from '../notifications/audience';
import { notify } from '../notifications/notify';
import { publishOwed } from './announcements';
import type { LockedThread } from './threads';

export function notificationOf(kind: NotificationKind, audience: Audience, message: Message): Notification {
  const { id, threadId, position, senderName } = message;
  const { showId, title } = audience;
  return {
    id,
    kind,
    showId,
    title,
    body: `${senderName}: ${excerpt(message)}`,
    message: { id, threadId, position },
  };
}

export function mailTextOf(message: Message): string {
  return `${message.senderName}: ${message.body || excerpt(message)}`;
}

/** A new message, with the people that it may mention. */
export interface Sent {
  message: Message;
  people: Person[];
}

/**
 * A plain message reaches those in the room by its event, and the rest by a notification, or by `unread` where
 * the show is muted. Mentions and announcements get through a mute, and go to the room too: only a device
 * knows whether the foot of its thread is in view.
 */
export async function notifyOfMessages(
  tx: Tx,
  channels: NotifyChannels,
  thread: LockedThread,
  sent: Sent[],
): Promise<void> {
  const { id: threadId, audience } = thread;
  const except = [rooms.thread(threadId)];
  const plain: { message: Message; told: string[] }[] = [];

  for (const { message, people } of sent) {
    const isAnnouncement = message.kind === 'announcement';
    const called = isAnnouncement
      ? audience.memberIds
      : people.filter((one) => isMentioned(message.mentions, one)).map((one) => one.memberId);
    const others = called.filter((memberId) => memberId !== message.senderId);
    if (others.length > 0) {
      const notification = notificationOf(isAnnouncement ? 'announcement' : 'mention', audience, message);
      await notify(tx, channels, others, notification, { mailText: mailTextOf(message) });
    }
    if (isAnnouncement) publishOwed(tx, thread, audience.crewIds);
    else plain.push({ message, told: others.concat(message.senderId ?? []).map(rooms.member) });
  }

  function tellOfPlain(isMuted: boolean, event: string, payloadOf: (message: Message) => object): void {
    const to = audience.memberIds
      .filter((id) => audience.mutedIds.includes(id) === isMuted)
      .map(rooms.member);
    if (to.length === 0) return;
    const each = plain.map(({ message, told }) => ({ payload: payloadOf(message), except: told }));
    tx.signal({ type: 'emit-each', to, except, event, each });
  }
  tellOfPlain(false, 'notification', (message) => notificationOf('message', audience, message));
  tellOfPlain(true, 'unread', () => ({ threadId }));
}

export function publishUnread(tx: Tx, threadId: string, memberIds: string[]): void {
  tx.signal({ type: 'emit', to: memberIds.map(rooms.member), event: 'unread', payload: { threadId } });
}
