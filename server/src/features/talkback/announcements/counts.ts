import { groupedBy } from '@crew/core/grouped-by';
import { invalid, notFound } from '@crew/core/refusal';
import { isAddressed } from '@crew/core/talkback/rules';
import type { Confirmation } from '@crew/core/talkback/schemas';
import type { Audience } from '../../../access/threads';
import { publish } from '../../../realtime/publish';
import { rooms } from '../../../realtime/signals';
import { isOneOf } from '../../../store/plans';
import type { Db, Tx } from '../../../store/store';
import { withReach } from '../../notifications/reach';
import { lockThreads, type LockedThread } from '../thread/locked-thread';
import { personColumns } from '../thread/people';
import { addresseesOf, answersOf, isAnnouncement, toReceipt, type MessageRow } from '../thread/rows';
import { activeConfirmers, addressedAmong, listConfirmers } from './addressees';

type Counts = Pick<MessageRow, 'assignedCount' | 'confirmedCount' | 'answerCounts'>;

/** `given` has the answer, or null, of each addressed person who has confirmed. */
export function countsOf(assignedCount: number, answers: string[], given: (string | null)[] = []): Counts {
  const each = answers.map((answer) => given.filter((one) => one === answer).length);
  const answerCounts = each.length > 0 ? JSON.stringify(each) : null;
  return { assignedCount, confirmedCount: given.length, answerCounts };
}

/** Brings the counts of these announcements, or of all in the thread, up to date. Answers with those that changed. */
export async function recount(tx: Tx, thread: LockedThread, ids?: string[]): Promise<MessageRow[]> {
  const chosen = tx.db
    .selectFrom('messages')
    .where((eb) => (ids ? eb('messages.id', 'in', ids) : eb('messages.threadId', '=', thread.id)))
    .where(isAnnouncement);
  const announcements = await chosen
    .select(['id', 'position', 'addressees', 'answers', 'assignedCount', 'confirmedCount', 'answerCounts'])
    .execute();
  if (announcements.length === 0) return [];
  const confirmers = await listConfirmers(tx.db, thread.id);
  const confirmations = await tx.db
    .selectFrom('confirmations')
    .select(['messageId', 'memberId', 'answer'])
    .where(isOneOf(tx.db, 'messageId', chosen.select('id')))
    .where('confirmedAt', 'is not', null)
    .execute();
  const confirmationsOf = groupedBy(confirmations, ({ messageId }) => messageId);

  const outdated = announcements.flatMap((row) => {
    const readers = confirmers.filter(({ memberId }) => !thread.hides(row, memberId));
    const addressed = new Set(addressedAmong(readers, addresseesOf(row)));
    const counted = (confirmationsOf.get(row.id) ?? []).filter(({ memberId }) => addressed.has(memberId));
    const counts = countsOf(
      addressed.size,
      answersOf(row),
      counted.map(({ answer }) => answer),
    );
    const isCurrent = (Object.keys(counts) as (keyof Counts)[]).every((name) => counts[name] === row[name]);
    return isCurrent ? [] : [{ id: row.id, counts }];
  });
  const changed: MessageRow[] = [];
  for (const [counts, alike] of groupedBy(outdated, (each) => JSON.stringify(each.counts))) {
    const alikeIds = alike.map(({ id }) => id);
    changed.push(...(await thread.change((eb) => eb('id', 'in', alikeIds), JSON.parse(counts) as Counts)));
  }
  return changed;
}

/** Call after someone changes department, since announcements to a department are for whoever is in it. */
export async function recountAddressed(tx: Tx, orgId: string): Promise<void> {
  const addressed = await tx.db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select('messages.threadId')
    .distinct()
    .where('threads.orgId', '=', orgId)
    .where('messages.addressees', 'is not', null)
    .execute();
  if (addressed.length === 0) return;
  const threads = await lockThreads(
    tx,
    addressed.map(({ threadId }) => threadId),
  );
  await recountAnnouncements(tx, [...threads.values()]);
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
  for (const { managerRooms, subject } of audiences) {
    publish(tx, managerRooms, { subject: 'confirmations', ...subject });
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
  const named = db
    .selectFrom('messages')
    .select(['id', 'senderId', 'addressees'])
    .where('id', '=', messageId);
  const message = await named.executeTakeFirstOrThrow(() => notFound('message'));
  const to = addresseesOf(message);
  const addedSince = db
    .selectFrom('groupMembers')
    .select('memberId')
    .where('groupMembers.threadId', '=', threadId)
    .where('afterPosition', '>=', db.selectFrom('messages').select('position').where('id', '=', messageId));
  const rows = await activeConfirmers(db, threadId)
    .where('members.id', 'not in', addedSince)
    .innerJoin('users', 'users.id', 'members.userId')
    .leftJoin('confirmations', (join) =>
      join.onRef('confirmations.memberId', '=', 'members.id').on('confirmations.messageId', '=', messageId),
    )
    .select([...personColumns, 'users.phone', 'readAt', 'confirmedAt', 'answer', 'answeredAt'])
    .orderBy('members.sortName')
    .execute();
  const people = rows
    .filter((row) => isAddressed(to, row))
    .map(({ answer, answeredAt, ...row }) => ({
      ...row,
      messageId,
      ...toReceipt({ ...row, answer, answeredAt }),
    }));
  return withReach(db, message, people);
}
