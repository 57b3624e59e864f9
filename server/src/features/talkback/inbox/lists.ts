import type { Page, PageQuery } from '@crew/core/paging';
import type { InboxThread, MessageInShow } from '@crew/core/talkback/inbox';
import { isAddressed } from '@crew/core/talkback/rules';
import { sql } from 'kysely';
import type { Actor } from '../../../access/actor';
import { isSinceJoining } from '../../../access/group-threads';
import { selectMyThreads, selectOwedThreads } from '../../../access/threads';
import { paginate } from '../../../store/paginate';
import { isOneOf } from '../../../store/plans';
import type { Db } from '../../../store/store';
import { readCrewPerson } from '../announcements/addressees';
import { addresseesOf, isAnnouncement, selectMessages, toOwnMessage } from '../thread/rows';
import { pageOfMessages, sequenceOfCursor } from './pages';
import { selectStatuses, toStatus } from './unread';
import { loadWhereabouts } from './whereabouts';

/** My threads, the latest activity first. */
export async function listInbox(db: Db, actor: Actor, query: PageQuery): Promise<Page<InboxThread>> {
  const page = await paginate(
    await selectMyThreads(db, actor),
    query,
    ['threads.activeAt', 'threads.id'],
    'desc',
  );
  const order = page.items.map(({ id }) => id);
  if (order.length === 0) return { items: [], nextCursor: null };

  const lastMessageId = db
    .selectFrom('messages')
    .select('messages.id')
    .where('messages.threadId', '=', sql.ref<string>('threads.id'))
    .where('deleted', '=', 0)
    .orderBy('position', 'desc')
    .limit(1);
  const items = await selectStatuses(db, actor)
    .select(lastMessageId.as('lastMessageId'))
    .where('threads.id', 'in', order)
    .execute();
  items.sort((first, second) => order.indexOf(first.threadId) - order.indexOf(second.threadId));
  const ids = items.flatMap((row) => row.lastMessageId ?? []);
  const latest = ids.length
    ? await selectMessages(db, actor.memberId).where('messages.id', 'in', ids).execute()
    : [];
  const whereaboutsOf = await loadWhereabouts(db, actor, order);
  const byThread = new Map(latest.map((row) => [row.threadId, toOwnMessage(row)]));
  return {
    items: items.map((row) => ({
      ...toStatus(row),
      ...whereaboutsOf(row.threadId),
      lastMessage: byThread.get(row.threadId) ?? null,
    })),
    nextCursor: page.nextCursor,
  };
}

/** Announcements that I can still confirm and have not, the latest first. */
export async function listOwed(
  db: Db,
  actor: Actor,
  query: PageQuery,
  now: Date,
): Promise<Page<MessageInShow>> {
  const before = sequenceOfCursor(query.cursor);
  const announcements = db
    .selectFrom('messages')
    .select('sequence')
    .where(isOneOf(db, 'messages.threadId', await selectOwedThreads(db, actor, now)))
    .where(isAnnouncement)
    .where(isSinceJoining(actor.memberId));
  const confirmedAt = db
    .selectFrom('confirmations')
    .select('confirmedAt')
    .where('messageId', '=', sql.ref<string>('messages.id'))
    .where('memberId', '=', actor.memberId);
  const unconfirmed = await db
    .selectFrom('messages')
    .select(['sequence', 'addressees'])
    .where(isOneOf(db, 'sequence', announcements))
    .$if(before !== undefined, (earlier) => earlier.where('sequence', '<', Number(before)))
    .where(confirmedAt, 'is', null)
    .orderBy('sequence', 'desc')
    .execute();
  const me = await readCrewPerson(db, actor.memberId);
  const owed = unconfirmed.filter((row) => isAddressed(addresseesOf(row), me)).slice(0, query.limit + 1);
  return pageOfMessages(
    db,
    actor,
    owed.map(({ sequence }) => sequence),
    query.limit,
  );
}
