import type { ThreadStatus } from '@crew/core/talkback/inbox';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { call } from '@/lib/sync/api';
import { queryClient } from '@/lib/sync/queries';
import { declareQuery, dependsOn } from '@/lib/sync/queries/declaration';

export const unreadQuery = queryOptions({
  ...declareQuery(['inbox', 'unread'], { showField: 'showId', subjects: ['inbox'], version: 1 }),
  queryFn: async () => (await call('GET /inbox/unread')).items,
});

/** Unread messages in one show, or in all of my shows that I have not muted. */
export function useUnreadCount(showId?: string): number {
  const counted = (thread: ThreadStatus): boolean => (showId ? thread.showId === showId : !thread.muted);
  const { data = 0 } = useQuery({
    ...unreadQuery,
    select: (threads) => threads.filter(counted).reduce((sum, { unreadCount }) => sum + unreadCount, 0),
  });
  return data;
}

/** Asks again for the badges, and for the inbox if it is open. */
export function refreshInbox(): void {
  void queryClient.invalidateQueries({ predicate: (query) => dependsOn(query, { subject: 'inbox' }) });
}

/** Clears a thread's badge without waiting for the server, which may be out of reach. */
export function clearUnread(threadId: string): void {
  queryClient.setQueryData(unreadQuery.queryKey, (threads) =>
    threads?.filter((thread) => thread.threadId !== threadId),
  );
}
