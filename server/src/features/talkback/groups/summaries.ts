import { groupedBy } from '@crew/core/grouped-by';
import { isManager } from '@crew/core/members/roles';
import type { Page, PageQuery } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import { listBriefly, namesOf } from '@crew/core/talkback/readers';
import type { ThreadSummary } from '@crew/core/talkback/threads';
import { sql } from 'kysely';
import type { Viewer } from '../../../access/actor';
import { OTHER_HAS_LEFT, selectGroupsOf } from '../../../access/group-threads';
import { mayOpenThread } from '../../../access/threads';
import { selectCurrentTourThreads, travelsWithIt } from '../../../access/tour-threads';
import { paginate } from '../../../store/paginate';
import { isOneOf } from '../../../store/plans';
import type { Db } from '../../../store/store';
import type { Flag } from '../../../store/tables/flag';
import { personColumns } from '../thread/people';

/** In the order of the ids. Days' threads, and those that the viewer may not open, are left out. */
export async function readSummaries(db: Db, viewer: Viewer, ids: string[]): Promise<ThreadSummary[]> {
  if (ids.length === 0) return [];
  const threads = await db
    .selectFrom('threads')
    .leftJoin('tours', 'tours.id', 'threads.tourId')
    .select(['threads.id', 'threads.title', 'threads.pair', 'threads.revision', 'threads.startedBy'])
    .select('tours.name as tourName')
    .select(sql<Flag>`cast(${travelsWithIt(viewer)} as integer)`.as('travels'))
    .where('threads.id', 'in', ids)
    .where('threads.kind', '!=', 'day')
    .where(mayOpenThread(viewer))
    .execute();
  const others = await db
    .selectFrom('groupMembers')
    .innerJoin('members', 'members.id', 'groupMembers.memberId')
    .select([...personColumns, 'members.status', 'groupMembers.threadId'])
    .where('groupMembers.threadId', 'in', ids)
    .where('members.id', '!=', viewer.memberId)
    .orderBy('members.sortName')
    .execute();
  const othersIn = groupedBy(others, ({ threadId }) => threadId);

  threads.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
  return threads.map(({ id, title, pair, revision, startedBy, tourName, travels }) => {
    const everyone = othersIn.get(id) ?? [];
    const people = everyone
      .filter(({ status }) => status === 'active')
      .map(({ memberId, displayName, department }) => ({ memberId, displayName, department }));
    const kind = tourName !== null ? 'tour' : pair ? 'direct' : 'group';
    return {
      id,
      kind,
      title: tourName ?? title ?? (listBriefly(namesOf(everyone)) || 'Only you'),
      people,
      revision,
      readOnlyReason: pair && people.length === 0 ? OTHER_HAS_LEFT : null,
      asksMeToConfirm: tourName === null || travels === 1,
      mayRemovePeople: kind === 'group' && (startedBy === viewer.memberId || isManager(viewer.role)),
    };
  });
}

export async function readSummary(db: Db, viewer: Viewer, id: string): Promise<ThreadSummary> {
  const [summary] = await readSummaries(db, viewer, [id]);
  if (!summary) throw notFound('thread');
  return summary;
}

export async function listSummaries(
  db: Db,
  viewer: Viewer,
  query: PageQuery,
  now: Date,
): Promise<Page<ThreadSummary>> {
  const mine = selectGroupsOf(db, viewer).unionAll(selectCurrentTourThreads(db, viewer, now));
  const threads = db
    .selectFrom('threads')
    .select('threads.id')
    .where(isOneOf(db, 'threads.id', mine))
    // The other person hears of a thread for two only once something is written in it.
    .where((eb) =>
      eb.or([eb('pair', 'is', null), eb('activeAt', '!=', ''), eb('startedBy', '=', viewer.memberId)]),
    );
  const page = await paginate(threads, query, ['threads.activeAt', 'threads.id'], 'desc');
  const ids = page.items.map(({ id }) => id);
  return { ...page, items: await readSummaries(db, viewer, ids) };
}

export async function openThreadsAmong(db: Db, viewer: Viewer, ids: string[]): Promise<string[]> {
  const threads = db.selectFrom('threads').select('id').where('id', 'in', ids);
  return (await threads.where(mayOpenThread(viewer)).execute()).map(({ id }) => id);
}
