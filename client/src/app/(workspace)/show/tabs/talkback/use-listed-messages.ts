import type { Thread } from '@crew/core/talkback/thread';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { LiveThread } from '@/lib/talkback/live-thread';
import { listedMessageOf, messageQueue, type ListedMessage } from '@/lib/talkback/outgoing';

/** The same before and after delivery, so that a message keeps its row. */
export function rowKey({ senderId, clientId, id }: ListedMessage): string {
  return clientId ? `${senderId}/${clientId}` : id;
}

/** The message as it now stands: it may have been delivered or pinned since it was chosen. */
export function useCurrentMessage(live: LiveThread, chosen: ListedMessage): ListedMessage {
  const key = rowKey(chosen);
  return useStore(live.state, ({ thread }) => thread?.messages.find((one) => rowKey(one) === key)) ?? chosen;
}

/** The thread's messages, then mine that are still on their way. */
export function useListedMessages(threadId: string, thread: Thread | undefined): ListedMessage[] {
  const queued = messageQueue.useEntries((payload) => payload.threadId === threadId);
  const delivered = thread?.messages;
  const atLatest = !thread?.newerThan;
  return useMemo(() => {
    if (!atLatest || queued.length === 0) return delivered ?? [];
    const waiting = new Map(queued.map(listedMessageOf).map((message) => [rowKey(message), message]));
    for (const message of delivered ?? []) waiting.delete(rowKey(message));
    return [...(delivered ?? []), ...waiting.values()];
  }, [delivered, atLatest, queued]);
}
