import { BY_THE_CLOCK, prefetch } from '@/lib/sync/prefetch';
import { queryClient } from '@/lib/sync/queries';
import { sinceCatchingUp } from '@/lib/sync/socket';
import { heldThreads } from './groups';
import type { ThreadRef } from './live-thread';
import { lostThreadsQuery } from './lost-threads';
import { threadPeopleQuery } from './queries';
import { keptThread, threadCopyQuery } from './threads';

/** Besides every current tour's thread, and any that has been opened. */
const GROUPS_AHEAD = 30;

export function prefetchThread(ref: ThreadRef, staleTime?: number): Promise<void> {
  const query = threadCopyQuery(ref);
  // The messages are stored apart, so they may have been dropped, or replaced by another tab's.
  const isLacking =
    (keptThread(ref)?.revision ?? -1) < (queryClient.getQueryData<number>(query.queryKey) ?? 0);
  // Only a handshake lists every change to a closed thread, such as my own message from another device.
  const unlisted = sinceCatchingUp() > BY_THE_CLOCK ? BY_THE_CLOCK : undefined;
  return prefetch(query, isLacking ? 0 : (staleTime ?? unlisted));
}

/** Fetch `myThreadsQuery` first. It has each thread's revision, so only those that have changed are asked for. */
export async function fetchThreadsAhead(): Promise<void> {
  const threads = heldThreads();
  const latestGroups = threads.filter(({ kind }) => kind !== 'tour').slice(0, GROUPS_AHEAD);
  const behind = threads.filter((thread) => {
    const copy = keptThread({ threadId: thread.id });
    return copy ? copy.revision < thread.revision : thread.kind === 'tour' || latestGroups.includes(thread);
  });
  await Promise.all([
    prefetch(lostThreadsQuery),
    ...behind.flatMap(({ id: threadId }) => [
      prefetchThread({ threadId }, 0),
      prefetch(threadPeopleQuery({ threadId })),
    ]),
  ]);
}
