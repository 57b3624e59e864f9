import { signedWords } from '@crew/core/passes/names';
import { isMentioned } from '@crew/core/talkback/mentions';
import type { Notification, NotificationKind } from '@crew/core/talkback/notifications';
import { ARRIVAL_REPLIES } from '@crew/core/talkback/quick-replies';
import { excerpt } from '@crew/core/talkback/rules';
import type { Message, Person } from '@crew/core/talkback/schemas';
import type { Audience } from '../../../access/threads';
import type { NotifyChannels } from '../../../context';
import { publish } from '../../../realtime/publish';
import { rooms } from '../../../realtime/signals';
import type { Tx } from '../../../store/store';
import { notify, type Notice } from '../../notifications/notify';
import { listAddressed } from '../announcements/addressees';
import { publishOwed } from '../announcements/counts';
import type { LockedThread } from '../thread/locked-thread';

export function notificationOf(kind: NotificationKind, audience: Audience, message: Message): Notification {
  const { id, threadId, position, senderName } = message;
  return {
    id,
    kind,
    threadId,
    ...audience.subject,
    title: audience.title,
    body: signedWords(senderName, excerpt(message)),
    message: { id, threadId, position },
  };
}

export function mailTextOf(message: Message): string {
  return signedWords(message.senderName, message.body || excerpt(message));
}

/** A new message, with the people that it may mention. */
export interface Sent {
  message: Message;
  people: Person[];
}

/**
 * A plain message reaches those in the room by its event, and the rest by a notification, or by `unread` where
 * the thread is muted. Mentions and announcements get through a mute, and go to the room too: only a device
 * knows whether the foot of its thread is in view. To those it does not address, an announcement is a plain message.
 */
export async function notifyOfMessages(
  tx: Tx,
  channels: NotifyChannels,
  thread: LockedThread,
  sent: Sent[],
): Promise<void> {
  const { id: threadId, audience } = thread;
  const plain: Required<Pick<Notice, 'notification' | 'exceptIds'>>[] = [];

  for (const { message, people } of sent) {
    const isAnnouncement = message.kind === 'announcement';
    const told = message.senderId ? [message.senderId] : [];
    const tell = async (kind: NotificationKind, memberIds: string[]): Promise<void> => {
      const others = memberIds.filter((memberId) => !told.includes(memberId));
      if (others.length === 0) return;
      told.push(...others);
      const notification = notificationOf(kind, audience, message);
      await notify(tx, channels, others, [{ notification, mailText: mailTextOf(message) }]);
    };
    if (isAnnouncement) {
      await tell(
        'announcement',
        message.to ? await listAddressed(tx.db, threadId, message.to) : audience.memberIds,
      );
      publishOwed(tx, thread, audience.confirmerIds);
      if (!message.to) continue;
    }
    const mentioned = people.filter((one) => isMentioned(message.mentions, one));
    if (mentioned.length > 0)
      await tell(
        'mention',
        mentioned.map((one) => one.memberId),
      );
    plain.push({ notification: notificationOf('message', audience, message), exceptIds: told });
  }

  const { memberIds, mutedIds } = audience;
  const except = [rooms.thread(threadId)];
  await notify(
    tx,
    channels,
    memberIds.filter((id) => !mutedIds.includes(id)),
    plain,
    except,
  );

  const to = memberIds.filter((id) => mutedIds.includes(id)).map(rooms.member);
  if (to.length === 0) return;
  const each = plain.map(({ exceptIds }) => ({ payload: { threadId }, except: exceptIds.map(rooms.member) }));
  tx.signal({ type: 'emit-each', to, except, event: 'unread', each });
}

/** Call when a message is sent or deleted. */
export function publishArrival(tx: Tx, audience: Audience, message: Pick<Message, 'kind' | 'body'>): void {
  if (message.kind !== 'quick' || !ARRIVAL_REPLIES.includes(message.body) || !audience.subject.showId) return;
  publish(tx, audience.readerRooms, { subject: 'arrivals', ...audience.subject });
}

export function publishUnread(tx: Tx, threadId: string, memberIds: string[]): void {
  tx.signal({ type: 'emit', to: memberIds.map(rooms.member), event: 'unread', payload: { threadId } });
}
