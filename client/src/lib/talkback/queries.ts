import type { Page } from '@crew/core/paging';
import type { InboxThread, MessageInShow, ThreadStatus } from '@crew/core/talkback/inbox';
import { mentionChoices } from '@crew/core/talkback/mentions';
import type { Confirmation, Mention, Message, Nudge, Person } from '@crew/core/talkback/schemas';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { api, fetchAll, type PagedQuery } from '@/lib/api';
import { queryClient } from '@/lib/queries';
import type { ThreadRef } from './live-thread';
import { acknowledge, refreshThread } from './threads';
import { refreshInbox } from './unread';

type Listed<Item> = Item & { id: string };

/** A paged list whose items have no id of their own. */
function listQuery<Item>(
  queryKey: unknown[],
  path: string,
  idOf: (item: Item) => string,
  params?: object,
): PagedQuery<Listed<Item>> {
  return {
    queryKey,
    async queryFn({ pageParam }) {
      const page = await api.get<Page<Item>>(path, { ...params, cursor: pageParam });
      return { ...page, items: page.items.map((item) => ({ ...item, id: idOf(item) })) };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Messages of the thread that was on screen told the inbox nothing.
    staleTime: 0,
  };
}

export const inboxQuery = listQuery<InboxThread>(['inbox', 'threads'], '/inbox', ({ threadId }) => threadId);

export const owedQuery = queryOptions({
  queryKey: ['inbox', 'owed'],
  queryFn: () => fetchAll<MessageInShow>('/inbox/owed'),
  staleTime: 0,
});

/** Fetches the inbox although it is not open, so that it reads offline and holds no deleted text. */
export function keepInboxCopy(): void {
  void queryClient.prefetchInfiniteQuery(inboxQuery);
  void queryClient.prefetchQuery(owedQuery);
}

export function searchQuery(q: string, threadId: string | undefined): PagedQuery<Listed<MessageInShow>> {
  const params = { q, threadId };
  return {
    ...listQuery<MessageInShow>(['search', params], '/search', ({ message }) => message.id, params),
    meta: { persist: false },
    gcTime: 0,
  };
}

export function threadStatusQuery({ showId, threadId }: ThreadRef): UseQueryOptions<ThreadStatus> {
  return { queryKey: ['inbox', showId], queryFn: () => api.get<ThreadStatus>(`/threads/${threadId}`) };
}

export async function setMuted({ showId, threadId }: ThreadRef, muted: boolean): Promise<void> {
  const status = await api[muted ? 'put' : 'delete']<ThreadStatus>(`/threads/${threadId}/mute`);
  queryClient.setQueryData(['inbox', showId], status);
  refreshInbox();
}

export function mentionChoicesQuery({ showId, threadId }: ThreadRef): UseQueryOptions<Mention[]> {
  return {
    queryKey: ['crew', showId, 'mentions'],
    queryFn: async () => mentionChoices(await fetchAll<Person>(`/threads/${threadId}/people`)),
  };
}

export function confirmationsQuery(showId: string, messageId: string): UseQueryOptions<Confirmation[]> {
  return {
    queryKey: ['confirmations', showId, messageId],
    queryFn: () => fetchAll<Confirmation>(`/messages/${messageId}/confirmations`),
    staleTime: 0,
  };
}

export function fetchMessage(id: string): Promise<Message> {
  return api.get<Message>(`/messages/${encodeURIComponent(id)}`);
}

export type NudgeOutcome = Nudge & { at: string };

/** The latest nudge that this device made. It is kept, since the server refuses another within a minute. */
export function lastNudge(showId: string, message: Message): NudgeOutcome | undefined {
  return queryClient.getQueryData<NudgeOutcome>(['nudge', showId, message.id]);
}

export async function nudge(showId: string, message: Message): Promise<void> {
  const outcome = await api.post<Nudge>(`/messages/${message.id}/nudges`);
  queryClient.setQueryData(['nudge', showId, message.id], { ...outcome, at: new Date().toISOString() });
}

export async function setPinned(message: Message, pinned: boolean): Promise<void> {
  await acknowledge(await api[pinned ? 'put' : 'delete']<Message>(`/messages/${message.id}/pin`));
}

export async function deleteMessage(message: Message): Promise<void> {
  await api.delete(`/messages/${message.id}`);
  await refreshThread(message.threadId);
}
