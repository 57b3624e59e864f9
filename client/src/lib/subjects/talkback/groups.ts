import { notFound } from '@crew/core/refusal';
import type { Person } from '@crew/core/talkback/schemas';
import type { GroupInput, GroupNameInput, NewcomersInput, ThreadSummary } from '@crew/core/talkback/threads';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll, WITHOUT_WAITING } from '@/lib/sync/api';
import { keepData, queryClient, startingFrom } from '@/lib/sync/queries';
import { declareQuery, type Declaration } from '@/lib/sync/queries/declaration';

const SUMMARIES: Declaration = { subjects: ['threads', 'tours', 'names'], version: 1 };

/** My groups, and the threads of my current tours. Only their names and people are kept current. */
export const myThreadsQuery = queryOptions({
  ...declareQuery(['threads', 'list'], SUMMARIES),
  queryFn: () => fetchAll('GET /threads'),
});

export const heldThreads = (): ThreadSummary[] =>
  queryClient.getQueryData<ThreadSummary[]>(myThreadsQuery.queryKey) ?? [];

export function threadSummaryQuery(threadId: string): UseQueryOptions<ThreadSummary> {
  return {
    ...startingFrom(declareQuery(['threads', threadId], { ...SUMMARIES, threadId }), () =>
      heldThreads().find(({ id }) => id === threadId),
    ),
    async queryFn() {
      const { thread } = await call('GET /threads/:id', { id: threadId });
      if (!thread) throw notFound('thread');
      return thread;
    },
  };
}

/** The first message from someone makes a thread that no list has told of, and it must open offline too. */
export function keepSummary(threadId: string): void {
  void queryClient.prefetchQuery({ ...threadSummaryQuery(threadId), staleTime: 'static' });
}

/** Whom I may write to. */
export const contactsQuery = queryOptions({
  ...declareQuery(['contacts'], { subjects: ['crew', 'names', 'shows'], version: 1 }),
  queryFn: (): Promise<Person[]> => fetchAll('GET /me/contacts'),
});

/** The thread that I already have with this one person, or under this title with just these people. */
function knownThread({ memberIds, title }: GroupInput): ThreadSummary | undefined {
  const isDirect = memberIds.length === 1 && !title;
  return heldThreads().find(
    (thread) =>
      (isDirect ? thread.kind === 'direct' : thread.kind === 'group' && thread.title === title) &&
      thread.people.length === memberIds.length &&
      thread.people.every(({ memberId }) => memberIds.includes(memberId)),
  );
}

/** One that the device already has opens without a connection. */
export async function findOrStartThread(input: GroupInput): Promise<ThreadSummary> {
  const known = knownThread(input);
  if (known) return known;
  const thread = await call('POST /threads', { body: input });
  keepData(threadSummaryQuery(thread.id), thread);
  return thread;
}

export async function addPeople(threadId: string, body: NewcomersInput): Promise<void> {
  await call('POST /threads/:id/people', { id: threadId, body });
}

export async function removePerson(threadId: string, memberId: string): Promise<void> {
  await call('POST /threads/:id/removals', { id: threadId, body: { memberId } }, WITHOUT_WAITING);
}

export async function renameGroup(threadId: string, body: GroupNameInput): Promise<void> {
  await call('PUT /threads/:id/title', { id: threadId, body });
}

export async function leaveGroup(threadId: string): Promise<void> {
  await call('DELETE /threads/:id/membership', { id: threadId }, WITHOUT_WAITING);
}
