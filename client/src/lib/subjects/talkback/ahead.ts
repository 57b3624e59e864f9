import type { FetchQueryOptions, QueryKey } from '@tanstack/react-query';
import { heldThreads } from './groups';
import { lostThreadsQuery } from './lost-threads';
import { threadPeopleQuery } from './queries';
import { keptThread, threadCopyQuery } from './threads';

/** Besides every current tour's thread, and any that has been opened. */
const GROUPS_AHEAD = 30;

type Prefetch = <Data, Key extends QueryKey>(
  options: FetchQueryOptions<Data, Error, Data, Key>,
) => Promise<void>;

/** Fetch `myThreadsQuery` first. It has each thread's revision, so only those that have changed are asked for. */
export async function fetchThreadsAhead(prefetch: Prefetch): Promise<void> {
  const threads = heldThreads();
  const latestGroups = threads.filter(({ kind }) => kind !== 'tour').slice(0, GROUPS_AHEAD);
  const behind = threads.filter((thread) => {
    const copy = keptThread({ threadId: thread.id });
    return copy ? copy.revision < thread.revision : thread.kind === 'tour' || latestGroups.includes(thread);
  });
  await Promise.all([
    prefetch(lostThreadsQuery),
    ...behind.flatMap(({ id: threadId }) => [
      prefetch(threadCopyQuery({ threadId })),
      prefetch(threadPeopleQuery({ threadId })),
    ]),
  ]);
}
