import type { FileAsset } from '@crew/core/files/schemas';
import type { OutboxEntry } from '@crew/core/outbox/entry';
import type { Ask } from '@crew/core/talkback/events';
import { talkbackKinds, type QueuedMessage } from '@crew/core/talkback/outgoing';
import { quoteOf } from '@crew/core/talkback/rules';
import { messageInput, type Message } from '@crew/core/talkback/schemas';
import { newId } from '@/lib/ids';
import { defineQueue } from '@/lib/outbox';
import { getMe } from '@/lib/session';
import { askSocket } from '@/lib/socket';
import { acknowledge } from './threads';
import { refreshInbox } from './unread';

const kinds = talkbackKinds(askSocket as Ask, acknowledge);

export const messageQueue = defineQueue(kinds.message);
export const confirmationQueue = defineQueue(kinds.confirmation);
export const readQueue = defineQueue(kinds.read);
export const seenQueue = defineQueue({ ...kinds.seen, release: () => refreshInbox() });

interface Written {
  kind: 'text' | 'announcement' | 'quick';
  body: string;
  replyTo?: Message;
}

/** Throws at once what the server would refuse, and rejects if the device cannot store it. */
export function sendMessage(threadId: string, { kind, body, replyTo }: Written): Promise<void> {
  const { data, error } = messageInput.safeParse({ clientId: newId(), kind, body, replyToId: replyTo?.id });
  if (error) throw new Error(error.issues[0]?.message);
  const quote = replyTo && quoteOf(replyTo);
  return messageQueue.add(data.clientId, { ...data, threadId, quote, writtenAt: new Date().toISOString() });
}

/** Posts a finished upload. The message takes the upload's client id, so repeating this posts it once. */
export function sendFileMessage(threadId: string, file: FileAsset): Promise<void> {
  const { id: fileId, clientId, name, mimeType, sizeBytes } = file;
  return messageQueue.add(`message-${clientId}`, {
    threadId,
    clientId,
    kind: 'file',
    body: '',
    fileId,
    file: { name, mimeType, sizeBytes },
    writtenAt: new Date().toISOString(),
  });
}

export function confirmAnnouncement({ id: messageId, threadId }: Message): Promise<void> {
  return confirmationQueue.add(`confirm-${messageId}`, { threadId, messageId, clientId: newId() });
}

/** A message of the thread, or one that is still in the outbox. */
export type ListedMessage = Message & { queued?: OutboxEntry<QueuedMessage> };

// The same object each time, so that its row is not drawn again.
const listed = new WeakMap<OutboxEntry<QueuedMessage>, ListedMessage>();

export function listedMessageOf(queued: OutboxEntry<QueuedMessage>): ListedMessage {
  const { member } = getMe();
  const { fileId = null, replyToId = null, ...written } = queued.payload;
  const message = listed.get(queued) ?? {
    ...written,
    queued,
    id: queued.id,
    senderId: member.id,
    senderName: member.displayName,
    fileId,
    replyToId,
    pinned: false,
    pinnedBy: null,
    pinnedAt: null,
    createdAt: written.writtenAt,
    position: 0,
    revision: 0,
  };
  listed.set(queued, message);
  return message;
}
