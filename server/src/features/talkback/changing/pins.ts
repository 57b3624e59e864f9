import { invalid, notFound } from '@crew/core/refusal';
import { PIN_LIMIT_REASON } from '@crew/core/talkback/rules';
import { PIN_LIMIT, type Message } from '@crew/core/talkback/schemas';
import type { Actor } from '../../../access/actor';
import type { Tx } from '../../../store/store';
import { publishUnread } from '../sending/message-notifications';
import { lockMessage } from '../thread/lock-message';
import type { LockedThread } from '../thread/locked-thread';
import { isPinned, toOwnMessage } from '../thread/rows';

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
  // Devices that have the thread closed keep its pins too.
  publishUnread(tx, thread.id, thread.audience.memberIds);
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
