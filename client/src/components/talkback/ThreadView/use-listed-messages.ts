import type { Thread } from '@crew/core/talkback/thread';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import {
  currentQuote,
  listedMessageOf,
  messageQueue,
  type ListedMessage,
} from '@/lib/subjects/talkback/outgoing';

/** The same before and after delivery, so that a message keeps its row. */
export function rowKey({ senderId, clientId, id }: ListedMessage): string {
  return clientId ? `${senderId}/${clientId}` : id;
}

/** The message as it now stands: it may have been delivered or pinned since it was chosen. */
export function useCurrentMessage(live: LiveThread, chosen: ListedMessage): ListedMessage {
  const key = rowKey(chosen);
  return useStore(live.state, ({ thread }) => thread?.messages.find((one) => rowKey(one) === key)) ?? chosen;
}

function withQuote(message: ListedMessage, thread: Thread | undefined): ListedMessage {
  const [id, target] = [message.replyToId, message.queued?.payload.quote];
  return id && target ? { ...message, quote: currentQuote(thread, { ...target, id }) } : message;
}

/** The thread's messages, then mine that are still on their way. */
export function useListedMessages(threadId: string, thread: Thread | undefined): ListedMessage[] {
  const queued = messageQueue.useEntries((payload) => payload.threadId === threadId);
  return useMemo(() => {
    const delivered = thread?.messages ?? [];
    if (thread?.newerThan || queued.length === 0) return delivered;
    const waiting = new Map(queued.map(listedMessageOf).map((message) => [rowKey(message), message]));
    for (const message of delivered) waiting.delete(rowKey(message));
    return [...delivered, ...[...waiting.values()].map((message) => withQuote(message, thread))];
  }, [thread, queued]);
}

/** State for something that is open over the thread. It closes when `isGone`, so that it shows nothing deleted. */
export function useOpened<Item>(
  live: LiveThread,
  isGone: (thread: Thread, item: Item) => boolean,
): [item: Item | undefined, setItem: (item: Item | undefined) => void] {
  const [item, setItem] = useState<Item>();
  const gone = useStore(live.state, ({ thread }) => Boolean(item && thread && isGone(thread, item)));
  if (gone) setItem(undefined);
  return [item, setItem];
}
