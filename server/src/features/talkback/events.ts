import { Refusal } from '@crew/core/refusal';
import { requireActor } from '../../access/actor';
import { requireThread } from '../../access/threads';
import type { Context } from '../../context';
import { eventLimit, USUAL_EVENT_LIMIT } from '../../realtime/event-limits';
import type { SocketHandlers } from '../../realtime/events';
import { rooms } from '../../realtime/signals';
import { markSeen } from './inbox/unread';
import { TALK, writersOf } from './writers';

// Above `SEND_RATE`, which counts only new messages.
const SENDS = eventLimit(1_000, 1_000);
// One event may name 200 messages, and the app sends one at a time.
export const READS = eventLimit(50, 20);

export function talkbackEvents(context: Context): SocketHandlers {
  const { store, now } = context;
  const { send, mark, receive } = writersOf(context);

  return {
    join: {
      limit: USUAL_EVENT_LIMIT,
      handle: ({ threadId }, { claims, join }) =>
        join(rooms.thread(threadId), async () => {
          const actor = await requireActor(store.db, claims, now());
          const { revision } = await requireThread(store.db, actor, threadId);
          return { revision };
        }),
    },

    leave: {
      limit: USUAL_EVENT_LIMIT,
      handle({ threadId }, { leave }) {
        leave(rooms.thread(threadId));
        return Promise.resolve({});
      },
    },

    message: {
      limit: SENDS,
      handle: async (input, { claims }) => ({ message: await send({ claims, input }) }),
    },

    'quick-reply': {
      limit: SENDS,
      handle: async (reply, { claims }) => ({
        message: await send({ claims, input: { ...reply, kind: 'quick' } }),
      }),
    },

    confirm: {
      limit: USUAL_EVENT_LIMIT,
      handle: async (confirmation, { claims }) => ({
        message: await mark({ ...confirmation, claims, confirm: true }),
      }),
    },

    read: {
      limit: READS,
      async handle({ messageIds }, { claims }) {
        await Promise.all(
          messageIds.map((messageId) => mark({ claims, messageId, confirm: false }).catch(skipOthers)),
        );
        return {};
      },
    },

    received: {
      limit: READS,
      handle: ({ ids }, { claims }) => receive({ claims, ids }).then(() => ({})),
    },

    seen: {
      limit: USUAL_EVENT_LIMIT,
      async handle({ threadId, position }, { claims }) {
        await store.write(
          async (tx) => markSeen(tx, await requireActor(tx.db, claims, now()), threadId, position),
          TALK,
        );
        return {};
      },
    },
  };
}

/** A screenful may hold messages that are not announcements, or that have just been deleted. */
function skipOthers(error: unknown): void {
  if (!(error instanceof Refusal && [404, 422].includes(error.status))) throw error;
}
