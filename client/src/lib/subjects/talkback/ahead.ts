import type { FetchQueryOptions, QueryKey } from '@tanstack/react-query';
import { heldThreads, myThreadsQuery } from './groups';
import { lostThreadsQuery } from './lost-threads';
import { threadPeopleQuery } from './queries';
import { keptThread, threadCopyQuery } from './threads';

/** Besides every current tour's thread, and any that has been opened. */
const GROUPS_AHEAD = 30;

type Prefetch = <Data, Key extends QueryKey>(
  options: FetchQueryOptions<Data, Error, Data, Key>,
) => Promise<void>;

/** One call lists the threads with their revisions, so only those that have changed are asked for. */
export async function fetchThreadsAhead(prefetch: Prefetch, wanted: () => boolean): Promise<void> {
  await prefetch(myThreadsQuery);
  await prefetch(lostThreadsQuery);
  const threads = heldThreads();
  const latestGroups = threads.filter(({ kind }) => kind !== 'tour').slice(0, GROUPS_AHEAD);
  for (const thread of threads) {
    const ref = { threadId: thread.id };
    const copy = keptThread(ref);
    const isBehind = copy
      ? copy.revision < thread.revision
      : thread.kind === 'tour' || latestGroups.includes(thread);
    if (isBehind && wanted())
      await Promise.all([prefetch(threadCopyQuery(ref)), prefetch(threadPeopleQuery(ref))]);
  }
}
