import type { Page } from '@crew/core/paging';
import type { MessageInShow } from '@crew/core/talkback/inbox';
import type { Actor } from '../../../access/actor';
import { numberOfCursor } from '../../../store/paginate';
import type { Db } from '../../../store/store';
import { selectMessages, toOwnMessage } from '../thread/rows';
import { loadWhereabouts } from './whereabouts';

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
    .where('sequence', 'in', page)
    .where('deleted', '=', 0)
    .orderBy('sequence', 'desc')
    .execute();
  const whereaboutsOf = await loadWhereabouts(db, actor, [...new Set(rows.map(({ threadId }) => threadId))]);
  return {
    items: rows.map((row) => ({ message: toOwnMessage(row), ...whereaboutsOf(row.threadId) })),
    nextCursor: found.length > limit ? String(page.at(-1)) : null,
  };
}
