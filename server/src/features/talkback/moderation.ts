import { forbidden, invalid, notFound } from '@crew/core/refusal';
import { mayDelete, PIN_LIMIT_REASON } from '@crew/core/talkback/rules';
import { PIN_LIMIT, type Message } from '@crew/core/talkback/schemas';
import type { Actor } from '../../access/actor';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import { announceOwed } from './announcements';
import { announceArrival } from './arrivals';
import { eraseMessage } from './erase';
import { announceUnread } from './message-notifications';
import { findMessage, type VisibleMessage } from './reads';
import { isPinned, toOwnMessage } from './rows';
import { lockThread, type LockedThread } from './threads';

/** The message, deleted or not, as it stands once its thread is locked. */
export async function lockMessage(
  tx: Tx,
  actor: Actor,
  id: string,
): Promise<{ thread: LockedThread; message: VisibleMessage }> {
  const unlocked = await findMessage(tx.db, actor, id);
  const thread = unlocked && (await lockThread(tx, unlocked.threadId));
  const message = thread && (await findMessage(tx.db, actor, id));
  if (!thread || !message) throw notFound('message');
  return { thread, message };
}

export async function setPinned(tx: Tx, actor: Actor, id: string, pinned: boolean): Promise<Message> {
  const { thread, message } = await lockMessage(tx, actor, id);
  if (message.deleted) throw notFound('message');
  thread.requireWritable();
  if (pinned === (message.pinnedAt !== null)) return toOwnMessage(message);
  const pin = pinned
    ? { pinnedBy: actor.memberId, pinnedAt: await nextPinTime(tx, thread) }
    : { pinnedBy: null, pinnedAt: null };
  const [changed] = await thread.change((eb) => eb('id', '=', id), pin);
  await thread.publish('pin');
  return toOwnMessage({ ...message, ...changed });
}

/** Always later than the other pins, so that their order is the order of pinning. Refuses one too many. */
async function nextPinTime(tx: Tx, thread: LockedThread): Promise<string> {
  const pins = await tx.db
    .selectFrom('messages')
    .select('pinnedAt')
    .where('threadId', '=', thread.id)
    .where(isPinned)
    .execute();
  if (pins.length >= PIN_LIMIT) throw invalid(PIN_LIMIT_REASON);
  const earliest = pins.map(({ pinnedAt }) => Date.parse(pinnedAt ?? '') + 1);
  return new Date(Math.max(Date.parse(tx.now), ...earliest)).toISOString();
}

export async function deleteMessage(tx: Tx, actor: Actor, id: string): Promise<void> {
  const { thread, message } = await lockMessage(tx, actor, id);
  if (!mayDelete(message, { id: actor.memberId, role: actor.role })) {
    throw forbidden(
      message.kind === 'system'
        ? 'An automatic post cannot be deleted'
        : 'You can delete only your own messages',
    );
  }
  if (message.deleted) return;
  thread.requireWritable();
  await eraseMessage(tx, thread, id);
  await thread.publish('message');

  const { orgId, memberIds, crewIds } = thread.audience;
  const to = [rooms.managers(orgId), ...crewIds.map(rooms.member)];
  tx.signal({ type: 'emit', to, event: 'withdrawn', payload: { threadId: thread.id, ids: [id] } });
  announceUnread(tx, thread.id, memberIds);
  announceArrival(tx, thread.audience, message);
  if (message.kind === 'announcement') announceOwed(tx, thread, crewIds);
}
