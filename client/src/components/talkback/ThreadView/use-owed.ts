import { isAddressed } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import { findMessage, wasDeleted } from '@crew/core/talkback/thread';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useMe } from '@/lib/session';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import { confirmationQueue } from '@/lib/subjects/talkback/outgoing';
import { owedQuery } from '@/lib/subjects/talkback/queries';
import { useThreadTools } from './context';

/** A test of whether an announcement of this thread is for me to confirm, whether or not I have. */
export function useAsksMe(): (message: Message) => boolean {
  const { asksMeToConfirm } = useThreadTools().description;
  const { id: memberId, department } = useMe().member;
  return ({ kind, to }) =>
    kind === 'announcement' && asksMeToConfirm && isAddressed(to, { memberId, department });
}

/** What I have still to confirm here, the latest first. The inbox knows of those outside the part that is loaded. */
export function useOwed(live: LiveThread): Message[] {
  const { threadId } = live.ref;
  const asksMe = useAsksMe();
  const partial = useStore(live.state, ({ thread }) => Boolean(thread?.olderThan ?? thread?.newerThan));
  const { data: inbox = [] } = useQuery({ ...owedQuery, enabled: partial });
  const queued = confirmationQueue.useEntries((payload) => payload.threadId === threadId);
  const owed = useStore(
    live.state,
    useShallow(({ thread }) => {
      if (!thread) return [];
      const unloaded = inbox
        .map(({ message }) => message)
        .filter(
          (one) => one.threadId === threadId && !findMessage(thread, one.id) && !wasDeleted(thread, one),
        );
      return [...unloaded, ...thread.pinned, ...thread.messages].filter(
        (one) => asksMe(one) && !one.confirmedAt,
      );
    }),
  );
  return [...new Map(owed.map((message) => [message.id, message])).values()]
    .filter(({ id }) => !queued.some(({ payload }) => payload.messageId === id))
    .sort((first, second) => second.position - first.position);
}
