import type { Page } from '@crew/core/paging';
import type { MessageInShow, ShowLabel } from '@crew/core/talkback/inbox';
import type { Actor } from '../../access/actor';
import { numberOfCursor } from '../../store/paginate';
import type { Db } from '../../store/store';
import { selectMessages, toOwnMessage } from './rows';

export const showColumns = [
  'shows.id as showId',
  'shows.date',
  'shows.timezone',
  'shows.status',
  'venues.name as venueName',
  'venues.city',
] as const;

export function toShowLabel(row: Omit<ShowLabel, 'id'> & { showId: string }): ShowLabel {
  const { showId, venueName, city, date, timezone, status } = row;
  return { id: showId, venueName, city, date, timezone, status };
}

// Search and the owed list go by the order in which messages arrived. The cursor is the last one's `sequence`.

export function sequenceOfCursor(cursor: string | undefined): number | undefined {
  return numberOfCursor(cursor, Number.MAX_SAFE_INTEGER);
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
