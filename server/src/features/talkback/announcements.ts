import { invalid } from '@crew/core/refusal';
import type { Confirmation } from '@crew/core/talkback/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import type { Db, Tx } from '../../store/store';
import type { Tables } from '../../store/tables';
import { personColumns, type Audience } from '../notifications/audience';
import { isAnnouncement, type MessageRow } from './rows';
import type { LockedThread } from './threads';

/** Whom a count is over: the active members assigned now. */
function activeCrew(db: Db, showId: string): SelectQueryBuilder<Tables, 'assignments' | 'members', object> {
  return db
    .selectFrom('assignments')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .where('assignments.showId', '=', showId)
    .where('members.status', '=', 'active');
}

export async function countCrew(db: Db, showId: string): Promise<number> {
  const crew = activeCrew(db, showId).select((eb) => eb.fn.countAll<number>().as('count'));
  return (await crew.executeTakeFirstOrThrow()).count;
}

/** Brings the counts of these announcements, or of all in the thread, up to date. Answers with those that changed. */
export async function recount(tx: Tx, thread: LockedThread, ids?: string[]): Promise<MessageRow[]> {
  const { showId } = thread.audience;
  const assignedCount = await countCrew(tx.db, showId);
  const confirmedCount = activeCrew(tx.db, showId)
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

/** Call after any change to who is assigned to these threads' shows. Each device hears of it once. */
export async function recountAnnouncements(tx: Tx, threads: LockedThread[]): Promise<void> {
  const changed: Audience[] = [];
  for (const thread of threads) {
    if ((await recount(tx, thread)).length > 0) changed.push(thread.audience);
    await thread.publish('confirmation');
  }
  const crewIds = new Set(changed.flatMap((audience) => audience.crewIds));
  if (changed.length > 0) publishOwedOn(tx, changed, [...crewIds]);
}

function publishOwedOn(tx: Tx, shows: Audience[], memberIds: string[]): void {
  publish(tx, memberIds.map(rooms.member), { subject: 'inbox' });
  for (const { orgId, showId } of shows) {
    publish(tx, [rooms.managers(orgId)], { subject: 'confirmations', showId });
  }
}

/** What these members owe has changed, and with it the production managers' lists. */
export function publishOwed(tx: Tx, { audience }: LockedThread, memberIds: string[]): void {
  publishOwedOn(tx, [audience], memberIds);
}

export function requireAnnouncement(message: Pick<MessageRow, 'kind'>): void {
  if (message.kind !== 'announcement') throw invalid('Only an announcement is confirmed');
}

export async function listConfirmations(db: Db, showId: string, messageId: string): Promise<Confirmation[]> {
  const rows = await activeCrew(db, showId)
    .innerJoin('users', 'users.id', 'members.userId')
    .leftJoin('confirmations', (join) =>
      join.onRef('confirmations.memberId', '=', 'members.id').on('confirmations.messageId', '=', messageId),
    )
    .select([...personColumns, 'users.phone', 'confirmations.readAt', 'confirmations.confirmedAt'])
    .orderBy('members.sortName')
    .execute();
  return rows.map((row) => ({ ...row, messageId }));
}
