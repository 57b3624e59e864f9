import { isMentioned } from '@crew/core/talkback/mentions';
import type { Notification, NotificationKind } from '@crew/core/talkback/notifications';
import { excerpt } from '@crew/core/talkback/rules';
import type { Message, Person } from '@crew/core/talkback/schemas';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import type { Audience } from '../notifications/audience';
import { notify, type Reach } from '../notifications/notify';
import { announceOwed } from './announcements';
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
  return `${message.senderName}: ${message.body}`;
}

/**
 * Each socket hears of a message once: those in the room by its event, the rest by a notification,
 * or by `unread` where the show is muted. Mentions and announcements get through a mute.
 */
export async function notifyOfMessage(
  tx: Tx,
  reach: Reach,
  thread: LockedThread,
  message: Message,
  people: Person[],
): Promise<void> {
  const { audience } = thread;
  const except = [rooms.thread(thread.id)];
  const tell = (kind: NotificationKind, memberIds: string[]): Promise<unknown> =>
    notify(tx, reach, memberIds, notificationOf(kind, audience, message), {
      except,
      mailText: mailTextOf(message),
    });
  const others = audience.memberIds.filter((memberId) => memberId !== message.senderId);

  if (message.kind === 'announcement') {
    await tell('announcement', others);
    return announceOwed(tx, thread, audience.crewIds);
  }
  const named = new Set(
    people.filter((one) => isMentioned(message.mentions, one)).map((one) => one.memberId),
  );
  const groups = { mention: [] as string[], message: [] as string[], muted: [] as string[] };
  for (const memberId of others) {
    groups[named.has(memberId) ? 'mention' : audience.mutedIds.includes(memberId) ? 'muted' : 'message'].push(
      memberId,
    );
  }
  if (groups.mention.length > 0) await tell('mention', groups.mention);
  if (groups.message.length > 0) await tell('message', groups.message);
  announceUnread(tx, thread.id, groups.muted, except);
}

export function announceUnread(tx: Tx, threadId: string, memberIds: string[], except?: string[]): void {
  if (memberIds.length === 0) return;
  tx.signal({
    type: 'emit',
    to: memberIds.map(rooms.member),
    except,
    event: 'unread',
    payload: { threadId },
  });
}
