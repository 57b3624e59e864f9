import type { Subject } from '@crew/core/changes';
import type { Page } from '@crew/core/paging';
import type { InboxThread, MessageInShow, ThreadStatus } from '@crew/core/talkback/inbox';
import type { ThreadPerson } from '@crew/core/talkback/message-routes';
import type { Confirmation, Message, Nudge } from '@crew/core/talkback/schemas';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll, type PagedQuery } from '@/lib/sync/api';
import { keepData, queryClient } from '@/lib/sync/queries';
import { declareQuery, type DeclaredQuery } from '@/lib/sync/queries/declaration';
import { keeperOf, keptWith, type ThreadRef } from './live-thread';
import { acknowledge, refreshThread } from './threads';
import { refreshInbox } from './unread';

type Listed<Item> = Item & { id: string };

/** A paged list whose items have no id of their own. */
function listQuery<Item>(
  declared: DeclaredQuery,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  idOf: (item: Item) => string,
): PagedQuery<Listed<Item>> {
  return {
    ...declared,
    async queryFn({ pageParam }) {
      const page = await fetchPage(pageParam ?? undefined);
      return { ...page, items: page.items.map((item) => ({ ...item, id: idOf(item) })) };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Messages of the thread that was on screen told the inbox nothing.
    staleTime: 0,
  };
}

export const inboxQuery = listQuery<InboxThread>(
  declareQuery(['inbox', 'threads'], {
    showField: 'showId',
    subjects: ['inbox', 'shows', 'confirmations', 'names'],
    version: 1,
  }),
  (cursor) => call('GET /inbox', { query: { cursor } }),
  ({ threadId }) => threadId,
);

export const owedQuery = queryOptions({
  ...declareQuery(['inbox', 'owed'], { showField: 'show.id', subjects: ['inbox', 'shows'], version: 1 }),
  queryFn: () => fetchAll('GET /inbox/owed'),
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
    ...listQuery<MessageInShow>(
      declareQuery(['search', params], {
        showField: 'show.id',
        subjects: ['shows', 'me', 'threads'],
        version: null,
      }),
      (cursor) => call('GET /search', { query: { ...params, cursor } }),
      ({ message }) => message.id,
    ),
    gcTime: 0,
  };
}

export function threadStatusQuery(ref: ThreadRef): UseQueryOptions<ThreadStatus> {
  return {
    ...declareQuery(['inbox', keeperOf(ref)], { ...keptWith(ref), subjects: ['inbox'], version: 1 }),
    async queryFn() {
      // Its name and people have a query of their own, which follows other changes.
      const status = await call('GET /threads/:id', { id: ref.threadId });
      delete status.thread;
      return status;
    },
  };
}

export async function setMuted({ showId, threadId }: ThreadRef, muted: boolean): Promise<void> {
  const status = await call(muted ? 'PUT /threads/:id/mute' : 'DELETE /threads/:id/mute', { id: threadId });
  keepData(threadStatusQuery({ showId, threadId }), status);
  refreshInbox();
}

/** The changes that can alter who is in a thread. */
const peopleSubjects = ({ showId }: ThreadRef): Subject[] => (showId ? ['crew'] : ['threads', 'names']);

export function threadPeopleQuery(ref: ThreadRef): UseQueryOptions<ThreadPerson[]> {
  return {
    ...declareQuery(['crew', keeperOf(ref), 'mentions'], {
      ...keptWith(ref),
      subjects: peopleSubjects(ref),
      version: 2,
    }),
    queryFn: () => fetchAll('GET /threads/:id/people', { id: ref.threadId }),
  };
}

export function confirmationsQuery(
  showId: string | undefined,
  messageId: string,
): UseQueryOptions<Confirmation[]> {
  return {
    ...declareQuery(['confirmations', showId, messageId], {
      showId,
      subjects: ['confirmations', 'reach', 'crew', 'threads'],
      version: 1,
    }),
    queryFn: () => fetchAll('GET /messages/:id/confirmations', { id: messageId }),
    staleTime: 0,
  };
}

export function fetchMessage(id: string): Promise<Message> {
  return call('GET /messages/:id', { id });
}

export type NudgeOutcome = Nudge & { at: string };

function nudgeOf(showId: string | undefined, { id }: Message): DeclaredQuery {
  return declareQuery(['nudge', showId, id], { showId, subjects: [], version: 1 });
}

/** The latest nudge that this device made. It is kept, since the server refuses another within a minute. */
export function lastNudge(showId: string | undefined, message: Message): NudgeOutcome | undefined {
  return queryClient.getQueryData<NudgeOutcome>(nudgeOf(showId, message).queryKey);
}

export async function nudge(showId: string | undefined, message: Message): Promise<void> {
  const outcome = await call('POST /messages/:id/nudges', { id: message.id });
  keepData(nudgeOf(showId, message), { ...outcome, at: new Date().toISOString() });
}

export async function setPinned(message: Message, pinned: boolean): Promise<void> {
  await acknowledge(
    await call(pinned ? 'PUT /messages/:id/pin' : 'DELETE /messages/:id/pin', { id: message.id }),
  );
}

export async function deleteMessage(message: Message): Promise<void> {
  await call('DELETE /messages/:id', { id: message.id });
  await refreshThread(message.threadId);
}
