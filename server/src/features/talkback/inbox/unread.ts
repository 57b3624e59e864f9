import { UNREAD_THREADS_LIMIT, type ThreadDetail, type ThreadStatus } from '@crew/core/talkback/inbox';
import { UNREAD_LIMIT } from '@crew/core/talkback/unread';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../../access/actor';
import { requireThread, selectMyThreads } from '../../../access/threads';
import { isOneOf } from '../../../store/plans';
import type { Db, Tx } from '../../../store/store';
import type { Tables } from '../../../store/tables';
import { toFlag, type Flag } from '../../../store/tables/flag';
import { readSummary } from '../groups/summaries';
import { publishUnread } from '../sending/message-notifications';

/** Counting looks no further back, so a long run of one's own messages cannot slow it. */
const UNREAD_WINDOW = 1_000;

type StatusRow = Omit<ThreadStatus, 'muted'> & { muted: Flag };
type StatusQuery = SelectQueryBuilder<Tables, 'threads', StatusRow>;

const readPosition = sql<number>`coalesce("threadMembers"."readPosition", 0)`;

/** For a query that reads `threads` and the member's `threadMembers`. What they wrote or caused is never unread. */
function unreadMessages({ memberId }: Actor, limit: number): RawBuilder<number> {
  const windowStart = sql<number>`threads."lastPosition" - ${sql.lit(UNREAD_WINDOW)}`;
  return sql`(select 1 from messages
    where messages."threadId" = threads.id
      and position > case when ${readPosition} > ${windowStart} then ${readPosition} else ${windowStart} end
      and deleted = 0 and coalesce("senderId", "causedBy", '') != ${memberId}
    order by position limit ${sql.lit(limit)})`;
}

export function selectStatuses(db: Db, actor: Actor): StatusQuery {
  const { memberId } = actor;
  const unreadCount = sql<number>`(select count(*) from ${unreadMessages(actor, UNREAD_LIMIT)} as unread)`;
  return db
    .selectFrom('threads')
    .leftJoin('threadMembers', (join) =>
      join.onRef('threadMembers.threadId', '=', 'threads.id').on('threadMembers.memberId', '=', memberId),
    )
    .select([
      'threads.id as threadId',
      'threads.showId',
      unreadCount.as('unreadCount'),
      readPosition.as('readPosition'),
      sql<Flag>`coalesce("threadMembers".muted, 0)`.as('muted'),
    ]) as StatusQuery;
}

export function toStatus({ threadId, showId, unreadCount, readPosition, muted }: StatusRow): ThreadStatus {
  return { threadId, showId, unreadCount, readPosition, muted: muted === 1 };
}

async function readStatus(db: Db, actor: Actor, threadId: string): Promise<ThreadStatus> {
  await requireThread(db, actor, threadId);
  return toStatus(
    await selectStatuses(db, actor).where('threads.id', '=', threadId).executeTakeFirstOrThrow(),
  );
}

export async function readThreadDetail(db: Db, actor: Actor, threadId: string): Promise<ThreadDetail> {
  const status = await readStatus(db, actor, threadId);
  return status.showId ? status : { ...status, thread: await readSummary(db, actor, threadId) };
}

export async function listUnread(db: Db, actor: Actor): Promise<ThreadStatus[]> {
  const mine = (await selectMyThreads(db, actor))
    .leftJoin('threadMembers', (join) =>
      join
        .onRef('threadMembers.threadId', '=', 'threads.id')
        .on('threadMembers.memberId', '=', actor.memberId),
    )
    .where('threads.lastPosition', '>', readPosition)
    .where(unreadMessages(actor, 1), 'is not', null)
    .orderBy('threads.activeAt', 'desc')
    .limit(UNREAD_THREADS_LIMIT);
  const rows = await selectStatuses(db, actor)
    .where(isOneOf(db, 'threads.id', mine))
    .execute();
  return rows.map(toStatus);
}

export async function markSeen(tx: Tx, actor: Actor, threadId: string, position: number): Promise<void> {
  const { lastPosition } = await requireThread(tx.db, actor, threadId);
  const seen = Math.min(position, lastPosition);
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('threadMembers')
    .values({ threadId, memberId: actor.memberId, readPosition: seen })
    .onConflict((conflict) =>
      conflict
        .columns(['threadId', 'memberId'])
        .doUpdateSet({ readPosition: seen })
        .where('threadMembers.readPosition', '<', seen),
    )
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows) publishUnread(tx, threadId, [actor.memberId]);
}

export async function setMuted(
  tx: Tx,
  actor: Actor,
  threadId: string,
  isMuted: boolean,
): Promise<ThreadStatus> {
  const status = await readStatus(tx.db, actor, threadId);
  const muted = toFlag(isMuted);
  await tx.db
    .insertInto('threadMembers')
    .values({ threadId, memberId: actor.memberId, muted })
    .onConflict((conflict) => conflict.columns(['threadId', 'memberId']).doUpdateSet({ muted }))
    .execute();
  publishUnread(tx, threadId, [actor.memberId]);
  return { ...status, muted: isMuted };
}
