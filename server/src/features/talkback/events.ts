import { Refusal } from '@crew/core/refusal';
import { confirmInput, messageInput, readInput, seenInput, threadRef } from '@crew/core/talkback/schemas';
import { requireActor } from '../../access/actor';
import { requireThread } from '../../access/threads';
import type { Context } from '../../context';
import { parseInput } from '../../parse-input';
import { eventLimit } from '../../realtime/event-limits';
import { socketEvent, type Caller, type SocketHandlers } from '../../realtime/events';
import { rooms } from '../../realtime/signals';
import { markSeen } from './unread';
import { writersOf } from './writers';

// Above `SEND_RATE`, which counts only new messages.
const SENDS = eventLimit(1_000, 1_000);
// One event may name 200 messages, and the app sends one at a time.
export const READS = eventLimit(50, 20);

export function talkbackEvents(context: Context): SocketHandlers {
  const { store, now } = context;
  const { send, mark } = writersOf(context);

  // Not `async`, which would keep the whole payload in memory until the commit.
  function sendMessage(payload: unknown, { claims }: Caller): Promise<object> {
    const input = Object.assign(parseInput(threadRef, payload), parseInput(messageInput, payload));
    return send({ claims, input }).then((message) => ({ message }));
  }

  return {
    join: socketEvent(threadRef, ({ threadId }, { claims, join }) =>
      join(rooms.thread(threadId), async () => {
        const { revision } = await requireThread(
          store.db,
          await requireActor(store.db, claims, now()),
          threadId,
        );
        return { revision };
      }),
    ),

    leave: socketEvent(threadRef, ({ threadId }, { leave }) => {
      leave(rooms.thread(threadId));
      return Promise.resolve({});
    }),

    message: { handle: sendMessage, limit: SENDS },

    'quick-reply': socketEvent(
      threadRef.loose(),
      (payload, caller) => sendMessage(Object.assign(payload, { kind: 'quick' }), caller),
      SENDS,
    ),

    confirm: socketEvent(confirmInput, async ({ messageId }, { claims }) => ({
      message: await mark({ claims, messageId, confirm: true }),
    })),

    read: socketEvent(
      readInput,
      async ({ messageIds }, { claims }) => {
        await Promise.all(
          messageIds.map((messageId) => mark({ claims, messageId, confirm: false }).catch(skipOthers)),
        );
        return {};
      },
      READS,
    ),

    seen: socketEvent(seenInput, async ({ threadId, position }, { claims }) => {
      await store.write(async (tx) =>
        markSeen(tx, await requireActor(tx.db, claims, now()), threadId, position),
      );
      return {};
    }),
  };
}

/** A screenful may hold messages that are not announcements, or that have just been deleted. */
function skipOthers(error: unknown): void {
  if (!(error instanceof Refusal && [404, 422].includes(error.status))) throw error;
}
