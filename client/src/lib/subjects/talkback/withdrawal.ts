import type { Page } from '@crew/core/paging';
import { Refusal } from '@crew/core/refusal';
import { SHOW_IDS_LIMIT } from '@crew/core/shows/schemas';
import type { InboxThread, MessageInShow } from '@crew/core/talkback/inbox';
import type { Message } from '@crew/core/talkback/schemas';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { dismissNotifications } from '@/lib/device/notifications';
import { notifier } from '@/lib/device/notifications/notifier';
import type { Target } from '@/lib/device/notifications/types';
import { fetchAll } from '@/lib/sync/api';
import { queryClient } from '@/lib/sync/queries';
import { refetchWhere } from '@/lib/sync/queries/changes';
import { dependsOn } from '@/lib/sync/queries/declaration';
import { fetchMessage, inboxQuery, owedQuery } from './queries';

function changeItems<Item>(queryKey: QueryKey, change: (items: Item[]) => Item[]): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: change(page.items) })) },
  );
}

/** Takes deleted messages out of everything outside their thread, without waiting for the server. */
export function forgetMessages(ids: string[]): void {
  if (ids.length === 0) return;
  const isDeleted = (message: Message | null): boolean => message !== null && ids.includes(message.id);
  const remaining = (items: MessageInShow[]): MessageInShow[] =>
    items.filter(({ message }) => !isDeleted(message));
  dismissNotifications((id, { messageId = id }) => ids.includes(messageId));
  changeItems(['search'], remaining);
  changeItems<InboxThread>(inboxQuery.queryKey, (threads) =>
    threads.map((thread) => (isDeleted(thread.lastMessage) ? { ...thread, lastMessage: null } : thread)),
  );
  queryClient.setQueryData(owedQuery.queryKey, (owed) => owed && remaining(owed));
  void refetchWhere((query) => query.queryKey[0] === 'search' || dependsOn(query, { subject: 'inbox' }));
}

/** For a notified message that the device's copy never had, and whose deletion catching up cannot tell of. */
export async function forgetIfDeleted(messageId: string): Promise<void> {
  await fetchMessage(messageId).catch((error: unknown) => {
    if (error instanceof Refusal && error.status === 404) forgetMessages([messageId]);
  });
}

/** Takes down the notifications of shows that can no longer be opened. Answers with the rest. */
export async function dismissLostShows(): Promise<Target[]> {
  const shown = await notifier.shown();
  const among = [...new Set(shown.flatMap(({ showId }) => showId ?? []))].slice(0, SHOW_IDS_LIMIT);
  if (among.length === 0) return shown;
  const visible = await fetchAll('GET /me/show-ids', { query: { among: among.join() } });
  dismissNotifications((_id, { showId = '' }) => among.includes(showId) && !visible.includes(showId));
  return shown.filter(({ showId }) => !showId || visible.includes(showId));
}
