import type { ThreadStatus } from '@crew/core/talkback/inbox';
import type { Message } from '@crew/core/talkback/schemas';
import { useEffect, useRef, useState } from 'react';
import { dismissNotifications } from '@/lib/device/notifications';
import { newId } from '@/lib/helpers/ids';
import { readQueue, seenQueue } from '@/lib/subjects/talkback/outgoing';
import { threadStatusQuery } from '@/lib/subjects/talkback/queries';
import { clearUnread, unreadQuery } from '@/lib/subjects/talkback/unread';
import { queryClient } from '@/lib/sync/queries';
import { useThreadTools } from './context';

interface Reading {
  /** Where I had got to when the thread came on screen, if anything was unread. */
  backlog: ThreadStatus | undefined;
  /** Whether that is known yet. The read position stands still until it is. */
  started: boolean;
  /** Takes the messages on screen, and whether the thread's latest is among them. */
  noteVisible(messages: Message[], toTheEnd: boolean): void;
}

/** Read receipts, and the read position that unread counts start from. */
export function useReading(inFront: boolean, covered: boolean): Reading {
  const { showId, threadId, asksMeToConfirm } = useThreadTools().description;
  const [start, setStart] = useState<{ status?: ThreadStatus }>();
  const reported = useRef({ position: 0, announcements: new Set<string>() });

  useEffect(() => {
    if (!inFront) return;
    let current = true;
    void queryClient
      .fetchQuery({ ...threadStatusQuery({ showId, threadId }), staleTime: 0 })
      .catch(() => queryClient.getQueryData(unreadQuery.queryKey)?.find((one) => one.threadId === threadId))
      .then((status) => current && setStart({ status }));
    return () => {
      current = false;
    };
  }, [inFront, showId, threadId]);

  function noteAnnouncements(messages: Message[]): void {
    const { announcements } = reported.current;
    const messageIds = messages
      .filter(({ id, kind, readAt }) => kind === 'announcement' && !readAt && !announcements.has(id))
      .map(({ id }) => id);
    if (messageIds.length === 0 || !asksMeToConfirm) return;
    messageIds.forEach((id) => announcements.add(id));
    readQueue.add(newId(), { messageIds }).catch(() => announcements.clear());
  }

  function noteVisible(messages: Message[], toTheEnd: boolean): void {
    if (!inFront || covered) return;
    noteAnnouncements(messages);
    const position = messages.at(-1)?.position ?? 0;
    if (!start || position <= Math.max(reported.current.position, start.status?.readPosition ?? 0)) return;
    reported.current.position = position;
    if (!toTheEnd) dismissNotifications((_id, { messageId }) => messages.some(({ id }) => id === messageId));
    else clearUnread(threadId);
    seenQueue.add(newId(), { threadId, position }).catch(() => (reported.current.position = 0));
  }

  const backlog = start?.status?.unreadCount ? start.status : undefined;
  return { backlog, started: start !== undefined, noteVisible };
}
