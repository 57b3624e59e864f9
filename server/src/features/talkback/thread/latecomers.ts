import { groupedBy } from '@crew/core/grouped-by';
import type { ThreadEvent } from '@crew/core/talkback/events';
import type { Message, ThreadChanges } from '@crew/core/talkback/schemas';
import type { Audience } from '../../../access/threads';
import { rooms } from '../../../realtime/signals';
import type { Tx } from '../../../store/store';

// Someone who is added to a group reads nothing from before, not even where a later message quotes it.

const NOT_SHOWN = 'A message from before you were added';

export function asSeenAfter(afterPosition: number, message: Message): Message {
  const { quote } = message;
  if (!quote || quote.position > afterPosition) return message;
  return { ...message, quote: { senderName: null, body: NOT_SHOWN, position: quote.position } };
}

/** Tells the thread's room. Changes that reach back before someone was added go to each as they may see them. */
export function emitChanges(tx: Tx, audience: Audience, event: ThreadEvent, changes: ThreadChanges): void {
  tx.signal({ type: 'thread-changed', orgId: audience.orgId, threadId: changes.threadId });
  const to = [rooms.thread(changes.threadId)];
  const { latecomers, memberIds } = audience;
  const latest = latecomers?.size ? Math.max(...latecomers.values()) : 0;
  if (changes.messages.every(({ position, quote }) => (quote?.position ?? position) > latest)) {
    tx.signal({ type: 'emit', to, event, payload: changes });
    return;
  }
  const byStart = groupedBy(memberIds, (memberId) => latecomers?.get(memberId) ?? 0);
  const each = [...byStart].map(([afterPosition, alike]) => {
    const since = changes.messages.filter(({ position }) => position > afterPosition);
    return {
      payload: { ...changes, messages: since.map((message) => asSeenAfter(afterPosition, message)) },
      except: memberIds.filter((memberId) => !alike.includes(memberId)).map(rooms.member),
    };
  });
  tx.signal({ type: 'emit-each', to, except: [], event, each });
}
