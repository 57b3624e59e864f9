import { notFound } from '@crew/core/refusal';
import { expressionBuilder, sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { recall } from '../store/memory';
import { checkedAfter, isOneOf } from '../store/plans';
import { preparedForIds, type Runner } from '../store/prepared';
import type { Db, Tx } from '../store/store';
import type { Tables } from '../store/tables';
import type { ThreadKind } from '../store/tables/talkback';
import type { Viewer } from './actor';
import { dayThreads } from './day-threads';
import { groupThreads, hiddenUpTo } from './group-threads';
import type { Rights } from './shows';
import type { MemberIds, Part, ThreadIds, ThreadRules, ThreadWithAudience } from './thread-rules';
import { tourThreads } from './tour-threads';

// Who a thread is for. Talkback asks here, and each kind of thread gives its own answers.

export type { Audience } from './thread-rules';

const RULES: Record<ThreadKind, ThreadRules> = { day: dayThreads, tour: tourThreads, group: groupThreads };
const KINDS = Object.values(RULES);

function unionOf<Row>(
  queries: SelectQueryBuilder<Tables, never, Row>[],
): SelectQueryBuilder<Tables, never, Row> {
  return queries.reduce((all, more) => all.unionAll(more));
}

/** Asks only the condition of the thread's own kind. */
function byKind(conditionOf: (kind: ThreadRules) => Expression<SqlBool>): Expression<SqlBool> {
  const cases = Object.entries(RULES).map(
    ([name, kind]) => sql`when ${sql.lit(name)} then ${conditionOf(kind)}`,
  );
  return sql`(case threads.kind ${sql.join(cases, sql` `)} else false end)`;
}

/** The one rule of who may read and write a thread, as a condition for a query that reads `threads`. */
export function mayOpenThread(viewer: Rights): Expression<SqlBool> {
  return byKind((kind) => kind.isOpenTo(viewer));
}

interface OpenThread {
  kind: ThreadKind;
  showId: string | null;
  revision: number;
  lastPosition: number;
  /** The viewer was added after the message at this position, at this revision. Both are 0 for most. */
  afterPosition: number;
  afterRevision: number;
}

/** The thread, or a 404 that does not say whether it exists. */
export async function requireThread(db: Db, viewer: Viewer, id: string): Promise<OpenThread> {
  const thread = await db
    .selectFrom('threads')
    .select(['kind', 'showId', 'revision', 'lastPosition'])
    .select(hiddenUpTo(viewer.memberId, 'threads.id').as('afterPosition'))
    .select(hiddenUpTo(viewer.memberId, 'threads.id', 'afterRevision').as('afterRevision'))
    .where('id', '=', id)
    .where(mayOpenThread(viewer))
    .executeTakeFirst();
  if (!thread) throw notFound('thread');
  return thread;
}

/** The threads of the viewer's inbox, to be put in order of activity. */
export async function selectMyThreads(
  db: Db,
  viewer: Viewer,
): Promise<SelectQueryBuilder<Tables, 'threads', { id: string }>> {
  const few = await Promise.all(KINDS.map((kind) => kind.selectFewForInbox(db, viewer)));
  return db
    .selectFrom('threads')
    .select('threads.id')
    .where((eb) =>
      few.every((ids) => ids !== undefined)
        ? isOneOf(db, 'threads.id', unionOf(few))
        : eb('threads.orgId', '=', viewer.orgId),
    )
    .where(checkedAfter(byKind((kind) => kind.isInInboxOf(viewer))));
}

export async function selectOpenThreads(db: Db, viewer: Viewer): Promise<ThreadIds> {
  return unionOf(await Promise.all(KINDS.map((kind) => kind.selectOpen(db, viewer))));
}

export async function selectOwedThreads(db: Db, viewer: Viewer, now: Date): Promise<ThreadIds> {
  return unionOf(await Promise.all(KINDS.map((kind) => kind.selectOwed(db, viewer, now))));
}

/** A subquery for the ids of the members who play this part in a thread. */
export function selectThreadMembers(threadId: string, part: Part): MemberIds {
  const thread = expressionBuilder<Tables>().selectFrom('threads').where('threads.id', '=', threadId);
  return unionOf(KINDS.flatMap((kind) => kind[part]?.(thread.select(kind.subjectColumn).$asScalar()) ?? []));
}

/** It checks no access. A day's thread, which is the busiest, takes one query. */
export async function readAudiences(tx: Runner, ids: string[]): Promise<ThreadWithAudience[]> {
  const found: ThreadWithAudience[] = [];
  for (const kind of KINDS) {
    if (found.length < ids.length) found.push(...(await kind.readAudiences(tx, ids)));
  }
  return found;
}

const readHeads = preparedForIds((db, ids) =>
  db.selectFrom('threads').select(['id', 'revision', 'lastPosition', 'activeAt']).where('id', 'in', ids),
);

/** `readAudiences` for a transaction with a memory. The heads change with every message, so they are always read. */
export async function recallAudiences(tx: Tx, ids: string[]): Promise<ThreadWithAudience[]> {
  const audiences = await recall(tx, ids, async (missing) =>
    (await readAudiences(tx, missing)).map(({ head, audience }) => [head.id, audience]),
  );
  return (await readHeads(tx, ids)).flatMap((head) => {
    const audience = audiences.get(head.id);
    return audience ? { head, audience } : [];
  });
}
