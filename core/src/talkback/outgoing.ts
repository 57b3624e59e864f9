import type { OutboxKind } from '../outbox/entry';
import type { Ask, OutgoingMessage } from './events';
import type { Attachment, Message, Quote } from './schemas';

/** `file` and `quote` only draw the message while it waits. */
export type QueuedMessage = OutgoingMessage & { writtenAt: string; file?: Attachment; quote?: Quote };

interface TalkbackKinds {
  message: OutboxKind<QueuedMessage>;
  confirmation: OutboxKind<{ threadId: string; messageId: string; clientId: string }>;
  read: OutboxKind<{ messageIds: string[] }>;
  seen: OutboxKind<{ threadId: string; position: number }>;
}

const threadLane = ({ threadId }: { threadId: string }): string => `thread:${threadId}`;
const receiptLane = (): string => 'receipts';

/** What talkback queues. An entry leaves the outbox once `delivered` has put its result on screen. */
export function talkbackKinds(
  ask: Ask,
  delivered: (message: Message) => Promise<void> | void,
): TalkbackKinds {
  return {
    message: {
      name: 'message',
      lane: threadLane,
      async send({ threadId, clientId, kind, body, fileId, replyToId, writtenAt }) {
        const message = { threadId, clientId, kind, body, fileId, replyToId, writtenAt } as OutgoingMessage;
        await delivered((await ask(kind === 'quick' ? 'quick-reply' : 'message', message)).message);
      },
    },
    confirmation: {
      name: 'confirmation',
      lane: threadLane,
      async send({ messageId, clientId }) {
        await delivered((await ask('confirm', { messageId, clientId })).message);
      },
    },
    read: { name: 'read', lane: receiptLane, quiet: true, send: (payload) => ask('read', payload) },
    seen: { name: 'seen', lane: receiptLane, quiet: true, send: (payload) => ask('seen', payload) },
  };
}
