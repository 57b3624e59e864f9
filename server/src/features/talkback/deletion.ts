import { forbidden } from '@crew/core/refusal';
import { mayDelete } from '@crew/core/talkback/rules';
import type { Actor } from '../../access/actor';
import { roomsOfShow } from '../../realtime/announce';
import type { Tx } from '../../store/store';
import { announceOwed } from './announcements';
import { announceArrival } from './arrivals';
import { eraseMessage } from './erase';
import { lockMessage } from './lock-message';
import { announceUnread } from './message-notifications';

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

  const { memberIds, crewIds } = thread.audience;
  const to = roomsOfShow(thread.audience);
  tx.signal({ type: 'emit', to, event: 'withdrawn', payload: { threadId: thread.id, ids: [id] } });
  announceUnread(tx, thread.id, memberIds);
  announceArrival(tx, thread.audience, message);
  if (message.kind === 'announcement') announceOwed(tx, thread, crewIds);
}
