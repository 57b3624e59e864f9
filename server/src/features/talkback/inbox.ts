import type { Page, PageQuery } from '@crew/core/paging';
import { OWED_DAYS, type InboxThread, type MessageInShow, type ShowLabel } from '@crew/core/talkback/inbox';
import { addDays } from '@crew/core/time/dates';
import { dateIn } from '@crew/core/time/zones';
import { sql } from 'kysely';
import type { Actor } from '../../access/actor';
import { linkedBy } from '../../access/shows';
import { badCursor, paginate } from '../../store/paginate';
import { checkedAfter, isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';
import { selectMyThreads } from './my-threads';
import { isAnnouncement, selectMessages, toOwnMessage } from './rows';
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

// Search and the owed list go by the order in which messages arrived. The cursor is the last one's `sequence`.

export function sequenceOfCursor(cursor: string | undefined): number | undefined {
  if (cursor && !/^\d{1,15}$/.test(cursor)) throw badCursor();
  return cursor ? Number(cursor) : undefined;
}

/** The page for these sequences, latest first. One more than `limit` means that another page follows. */
export async function pageOfMessages(
  db: Db,
  actor: Actor,
  found: number[],
  limit: number,
): Promise<Page<MessageInShow>> {
  if (found.length === 0) return { items: [], nextCursor: null };
  const page = found.slice(0, limit);
  const rows = await selectMessages(db, actor.memberId)
    .innerJoin('shows', 'shows.threadId', 'messages.threadId')
    .innerJoin('venues', 'venues.id', 'shows.venueId')
    .select(showColumns)
    .where('sequence', 'in', page)
    .where('deleted', '=', 0)
    .orderBy('sequence', 'desc')
    .execute();
  return {
    items: rows.map((row) => ({ message: toOwnMessage(row), show: toShowLabel(row) })),
    nextCursor: found.length > limit ? String(page.at(-1)) : null,
  };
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
export async function listOwed(
  db: Db,
  actor: Actor,
  query: PageQuery,
  now: Date,
): Promise<Page<MessageInShow>> {
  const before = sequenceOfCursor(query.cursor);
  const current = db
    .selectFrom('shows')
    .select('shows.threadId')
    .where('shows.orgId', '=', actor.orgId)
    .where('shows.date', '>=', addDays(dateIn(now, 'UTC'), -OWED_DAYS))
    .where('shows.status', '!=', 'cancelled')
    .where(checkedAfter(linkedBy('assignments', actor)));
  const confirmedAt = db
    .selectFrom('confirmations')
    .select('confirmedAt')
    .where('messageId', '=', sql.ref<string>('messages.id'))
    .where('memberId', '=', actor.memberId);
  const owed = await db
    .selectFrom('messages')
    .select('sequence')
    .where(isOneOf(db, 'messages.threadId', current))
    .where(isAnnouncement)
    .$if(before !== undefined, (earlier) => earlier.where('sequence', '<', Number(before)))
    .where(confirmedAt, 'is', null)
    .orderBy('sequence', 'desc')
    .limit(query.limit + 1)
    .execute();
  return pageOfMessages(
    db,
    actor,
    owed.map(({ sequence }) => sequence),
    query.limit,
  );
}
