import type { Ask } from '../events';
import type { OutboxKind } from '../outbox/entry';
import { toInstant } from '../time/instants';
import type { OutgoingMessage } from './events';
import type { Attachment, Message } from './schemas';
import type { MessagePlace } from './thread';

/** The message that an unsent reply answers. Its text is looked up when drawn, since it may be deleted. */
export type ReplyTarget = MessagePlace & Pick<Message, 'senderName'>;

/** `file` and `quote` only draw the message while it waits. */
export type QueuedMessage = OutgoingMessage & {
  writtenAt: string;
  /** One more client id for each time it was edited, since an earlier wording may have used those before. */
  spareIds?: string[];
  file?: Attachment;
  quote?: Omit<ReplyTarget, 'id'>;
};

interface TalkbackKinds {
  message: { send(message: QueuedMessage): Promise<Message> } & OutboxKind<QueuedMessage>;
  confirmation: OutboxKind<{ threadId: string; messageId: string; clientId: string; answer?: string }>;
  read: OutboxKind<{ messageIds: string[] }>;
  seen: OutboxKind<{ threadId: string; position: number }>;
}

const threadLane = ({ threadId }: { threadId: string }): string => `thread:${threadId}`;
const receiptLane = (): string => 'receipts';

/** What talkback queues. An entry leaves the outbox once `delivered` has put its result on screen. */
export function talkbackKinds(
  ask: Ask,
  delivered: (message: Message) => Promise<void> | void,
  now: () => number,
): TalkbackKinds {
  return {
    message: {
      name: 'message',
      lane: threadLane,
      async send({ threadId, clientId, kind, body, fileId, replyToId, to, answers, writtenAt }) {
        const written = { threadId, clientId, kind, body, fileId, replyToId, to, answers, writtenAt };
        const outgoing = { ...written, sentAt: toInstant(now()) } as OutgoingMessage;
        const { message } = await ask(kind === 'quick' ? 'quick-reply' : 'message', outgoing);
        await delivered(message);
        return message;
      },
    },
    confirmation: {
      name: 'confirmation',
      lane: threadLane,
      async send({ messageId, clientId, answer }) {
        await delivered((await ask('confirm', { messageId, clientId, answer })).message);
      },
    },
    read: { name: 'read', lane: receiptLane, quiet: true, send: (payload) => ask('read', payload) },
    seen: { name: 'seen', lane: receiptLane, quiet: true, send: (payload) => ask('seen', payload) },
  };
}
