import { invalid } from '@crew/core/refusal';
import type { Confirmation } from '@crew/core/talkback/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectThreadMembers, type Audience } from '../../../access/threads';
import { publish } from '../../../realtime/publish';
import { rooms } from '../../../realtime/signals';
import type { Db, Tx } from '../../../store/store';
import type { Tables } from '../../../store/tables';
import type { LockedThread } from '../thread/locked-thread';
import { personColumns } from '../thread/people';
import { isAnnouncement, type MessageRow } from '../thread/rows';

/** Whom a count is over: the active members who confirm now. */
function activeConfirmers(db: Db, threadId: string): SelectQueryBuilder<Tables, 'members', object> {
  return db
    .selectFrom('members')
    .where('members.id', 'in', selectThreadMembers(threadId, 'confirmers'))
    .where('members.status', '=', 'active');
}

export async function countConfirmers(db: Db, threadId: string): Promise<number> {
  const counted = activeConfirmers(db, threadId).select((eb) => eb.fn.countAll<number>().as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
}

/** Brings the counts of these announcements, or of all in the thread, up to date. Answers with those that changed. */
export async function recount(tx: Tx, thread: LockedThread, ids?: string[]): Promise<MessageRow[]> {
  const assignedCount = await countConfirmers(tx.db, thread.id);
  const confirmedCount = activeConfirmers(tx.db, thread.id)
    .innerJoin('confirmations', 'confirmations.memberId', 'members.id')
    .select((eb) => eb.fn.count<number>('confirmations.confirmedAt').as('count'))
    .where('confirmations.messageId', '=', sql.ref<string>('messages.id'));
  return thread.change(
    (eb) =>
      eb.and([
        ids ? eb('messages.id', 'in', ids) : eb('messages.threadId', '=', thread.id),
        isAnnouncement,
        eb.or([eb('assignedCount', '!=', assignedCount), eb('confirmedCount', '!=', confirmedCount)]),
      ]),
    { assignedCount, confirmedCount },
  );
}

/** Call after any change to who confirms in these threads. Each device hears of it once. */
export async function recountAnnouncements(tx: Tx, threads: LockedThread[]): Promise<void> {
  const changed: Audience[] = [];
  for (const thread of threads) {
    if ((await recount(tx, thread)).length > 0) changed.push(thread.audience);
    await thread.publish('confirmation');
  }
  const confirmerIds = new Set(changed.flatMap((audience) => audience.confirmerIds));
  if (changed.length > 0) publishOwedOn(tx, changed, [...confirmerIds]);
}

function publishOwedOn(tx: Tx, audiences: Audience[], memberIds: string[]): void {
  publish(tx, memberIds.map(rooms.member), { subject: 'inbox' });
  for (const { orgId, subject } of audiences) {
    publish(tx, [rooms.managers(orgId)], { subject: 'confirmations', ...subject });
  }
}

/** What these members owe has changed, and with it the production managers' lists. */
export function publishOwed(tx: Tx, { audience }: LockedThread, memberIds: string[]): void {
  publishOwedOn(tx, [audience], memberIds);
}

export function requireAnnouncement(message: Pick<MessageRow, 'kind'>): void {
  if (message.kind !== 'announcement') throw invalid('Only an announcement is confirmed');
}

export async function listConfirmations(
  db: Db,
  threadId: string,
  messageId: string,
): Promise<Confirmation[]> {
  const rows = await activeConfirmers(db, threadId)
    .innerJoin('users', 'users.id', 'members.userId')
    .leftJoin('confirmations', (join) =>
      join.onRef('confirmations.memberId', '=', 'members.id').on('confirmations.messageId', '=', messageId),
    )
    .select([...personColumns, 'users.phone', 'confirmations.readAt', 'confirmations.confirmedAt'])
    .orderBy('members.sortName')
    .execute();
  return rows.map((row) => ({ ...row, messageId }));
}
