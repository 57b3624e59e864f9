import type { Page, PageQuery } from '@crew/core/paging';
import {
  OWED_DAYS,
  OWED_LIMIT,
  type InboxThread,
  type MessageInShow,
  type ShowLabel,
} from '@crew/core/talkback/inbox';
import { addDays } from '@crew/core/time/dates';
import { dateIn } from '@crew/core/time/zones';
import { sql } from 'kysely';
import type { Actor } from '../../access/actor';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import { selectMyThreads } from './my-threads';
import { isAnnouncement, selectMessages, toOwnMessage, type MessageQuery } from './rows';
import { selectStatuses, toStatus } from './unread';

const showColumns = [
  'shows.id as showId',
  'shows.date',
  'shows.timezone',
  'shows.status',
  'venues.name as venueName',
  'venues.city',
] as const;

function toShowLabel(row: Omit<ShowLabel, 'id'> & { showId: string }): ShowLabel {
  const { showId, venueName, city, date, timezone, status } = row;
  return { id: showId, venueName, city, date, timezone, status };
}

/** Runs a query of messages, adding each one's show. */
export async function withShows(messages: MessageQuery): Promise<MessageInShow[]> {
  const rows = await messages
    .innerJoin('shows', 'shows.threadId', 'messages.threadId')
    .innerJoin('venues', 'venues.id', 'shows.venueId')
    .select(showColumns)
    .execute();
  return rows.map((row) => ({ message: toOwnMessage(row), show: toShowLabel(row) }));
}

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
    .innerJoin('venues', 'venues.id', 'shows.venueId')
    .select([...showColumns.slice(1), lastMessageId.as('lastMessageId')])
    .where('threads.id', 'in', order)
    .execute();
  items.sort((first, second) => order.indexOf(first.threadId) - order.indexOf(second.threadId));
  const ids = items.flatMap((row) => row.lastMessageId ?? []);
  const latest = ids.length
    ? await selectMessages(db, actor.memberId).where('messages.id', 'in', ids).execute()
    : [];
  const byThread = new Map(latest.map((row) => [row.threadId, toOwnMessage(row)]));
  return {
    items: items.map((row) => ({
      ...toStatus(row),
      show: toShowLabel(row),
      lastMessage: byThread.get(row.threadId) ?? null,
    })),
    nextCursor: page.nextCursor,
  };
}

/** Announcements that I can still confirm and have not, the latest first. */
export function listOwed(db: Db, actor: Actor, now: Date): Promise<MessageInShow[]> {
  const current = db
    .selectFrom('shows')
    .innerJoin('assignments', 'assignments.showId', 'shows.id')
    .select('shows.threadId')
    .where('shows.orgId', '=', actor.orgId)
    .where('shows.date', '>=', addDays(dateIn(now, 'UTC'), -OWED_DAYS))
    .where('shows.status', '!=', 'cancelled')
    .where('assignments.memberId', '=', actor.memberId);
  return withShows(
    selectMessages(db, actor.memberId)
      .where('messages.threadId', 'in', current)
      .where(isAnnouncement)
      .where(sql.ref('own.confirmedAt'), 'is', null)
      .orderBy('messages.createdAt', 'desc')
      .orderBy('messages.position', 'desc')
      .limit(OWED_LIMIT),
  );
}
