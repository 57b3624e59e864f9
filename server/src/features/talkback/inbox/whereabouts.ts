import type { Whereabouts } from '@crew/core/talkback/inbox';
import type { Viewer } from '../../../access/actor';
import { dayLabel } from '../../../access/day-labels';
import type { Db } from '../../../store/store';
import { readSummaries } from '../groups/summaries';

/** Gives a function that says what each of these threads is about, for a list that spans them. */
export async function loadWhereabouts(
  db: Db,
  viewer: Viewer,
  threadIds: string[],
): Promise<(threadId: string) => Whereabouts> {
  if (threadIds.length === 0) return () => ({ show: null });
  const days = await db
    .selectFrom('threads')
    .innerJoin('shows', 'shows.id', 'threads.showId')
    .select(['shows.threadId', 'shows.id', 'shows.date', 'shows.timezone', 'shows.status', ...dayLabel])
    .where('threads.id', 'in', threadIds)
    .execute();
  const known = new Map<string, Whereabouts>(days.map(({ threadId, ...show }) => [threadId, { show }]));
  const otherIds = threadIds.filter((id) => !known.has(id));
  for (const { id, kind, title } of await readSummaries(db, viewer, otherIds)) {
    known.set(id, { show: null, thread: { id, kind, title } });
  }
  return (threadId) => known.get(threadId) ?? { show: null };
}
