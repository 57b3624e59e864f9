import type { FileAsset } from '@crew/core/files/schemas';
import type { OutboxEntry } from '@crew/core/outbox/entry';
import { ACKNOWLEDGEMENT_MS } from '@crew/core/outbox/outbox';
import { talkbackKinds, type QueuedMessage, type ReplyTarget } from '@crew/core/talkback/outgoing';
import { quoteOf } from '@crew/core/talkback/rules';
import { messageInput, type Message, type Quote } from '@crew/core/talkback/schemas';
import { findMessage, wasDeleted, type Thread } from '@crew/core/talkback/thread';
import { toInstant } from '@crew/core/time/instants';
import { newId } from '@/lib/helpers/ids';
import { showToast } from '@/lib/helpers/overlays';
import { getMe } from '@/lib/session';
import { defineQueue } from '@/lib/sync/outbox';
import { askSocket } from '@/lib/sync/socket';
import type { Intent } from './drafts';
import { deleteMessage } from './queries';
import { entryOf, HOLD_MS, waitForEarlierFiles, waitForEarlierMessages } from './send-order';
import { acknowledge } from './threads';
import { refreshInbox } from './unread';

const kinds = talkbackKinds(askSocket, acknowledge, () => Date.now());

/** A try whose answer was lost may have delivered an earlier wording. The edit then takes its place. */
async function deliver({ spareIds = [], ...message }: QueuedMessage): Promise<Message> {
  const saved = await kinds.message.send(message);
  const [clientId, ...later] = spareIds;
  if (!clientId || (saved.body === message.body && saved.kind === message.kind && !saved.to === !message.to))
    return saved;
  const edited = await deliver({ ...message, clientId, spareIds: later });
  await deleteMessage(saved);
  showToast('Your first wording had already arrived. It was deleted, and your edit was sent.');
  return edited;
}

export const messageQueue = defineQueue<QueuedMessage>({
  ...kinds.message,
  timeoutMs: HOLD_MS + ACKNOWLEDGEMENT_MS,
  async send(message) {
    await waitForEarlierFiles(message.clientId);
    return deliver(message);
  },
});
export const confirmationQueue = defineQueue(kinds.confirmation);
export const readQueue = defineQueue(kinds.read);
export const seenQueue = defineQueue({ ...kinds.seen, release: () => refreshInbox() });

interface Written extends Omit<Intent, 'announcing'> {
  kind: 'text' | 'announcement' | 'quick';
  body: string;
}

/** Throws at once what the server would refuse, and rejects if the device cannot store it. */
export function sendMessage(threadId: string, { replyTo, ...written }: Written): Promise<void> {
  const { data, error } = messageInput.safeParse({ ...written, clientId: newId(), replyToId: replyTo?.id });
  if (error) throw new Error(error.issues[0]?.message);
  return messageQueue.add(data.clientId, {
    ...data,
    threadId,
    quote: replyTo,
    writtenAt: new Date().toISOString(),
  });
}

/** Posts a finished upload. The message takes the upload's client id, so repeating this posts it once. */
export async function postFile(
  threadId: string,
  file: FileAsset,
  { announcing, to, answers, replyTo }: Intent,
): Promise<Message> {
  const { id: fileId, clientId } = file;
  await waitForEarlierMessages(clientId);
  return kinds.message.send({
    threadId,
    clientId,
    ...(announcing ? { kind: 'announcement', to, answers } : { kind: 'file' }),
    body: '',
    fileId,
    replyToId: replyTo?.id,
    // An entry's place in the queue is the time when it was added.
    writtenAt: toInstant(entryOf('upload', clientId)?.order ?? Date.now()),
  });
}

/** What an unsent reply quotes, as the thread now stands. Undefined once that has been deleted. */
export function currentQuote(thread: Thread | undefined, target: ReplyTarget): Quote | undefined {
  const message = thread && findMessage(thread, target.id);
  if (message) return quoteOf(message);
  const { senderName, position } = target;
  return wasDeleted(thread, target) ? undefined : { senderName, position, body: 'An earlier message' };
}

/** Each answer to a check is its own entry, so that the last one given is the last one sent. */
export function confirmAnnouncement({ id: messageId, threadId }: Message, answer?: string): Promise<void> {
  const clientId = newId();
  return confirmationQueue.add(`confirm-${answer ? clientId : messageId}`, {
    threadId,
    messageId,
    clientId,
    answer,
  });
}

/** A message of the thread, or one that is still in the outbox. */
export type ListedMessage = Message & { queued?: OutboxEntry<QueuedMessage> };

// The same object each time, so that its row is not drawn again.
const listed = new WeakMap<OutboxEntry<QueuedMessage>, ListedMessage>();

export function listedMessageOf(queued: OutboxEntry<QueuedMessage>): ListedMessage {
  const { member } = getMe();
  const { fileId = null, replyToId = null, to, answers, ...written } = queued.payload;
  const message = listed.get(queued) ?? {
    ...written,
    queued,
    id: queued.id,
    senderId: member.id,
    senderName: member.displayName,
    fileId,
    replyToId,
    quote: undefined,
    to: to ?? undefined,
    answers: answers ?? undefined,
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
