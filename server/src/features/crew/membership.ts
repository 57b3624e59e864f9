import { sql } from 'kysely';
import type { ShowRow } from '../../access/shows';
import { announce } from '../../realtime/announce';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import { lockShows } from '../shows/lock';
import { recountAnnouncements } from '../talkback/announcements';
import { lockThreads } from '../talkback/threads';

function lockShowsOf(tx: Tx, memberId: string): Promise<ShowRow[]> {
  return lockShows(tx, sql`id in (select "showId" from assignments where "memberId" = ${memberId})`);
}

/** Someone may have worked a thousand shows, so only the threads with announcements are visited. */
async function recount(tx: Tx, shows: ShowRow[]): Promise<void> {
  if (!shows[0]) return;
  const threadIds = shows.map((show) => show.threadId);
  const threads = await lockThreads(tx, threadIds);
  const counted = await tx.db
    .selectFrom('messages')
    .select('threadId')
    .distinct()
    .where('threadId', 'in', threadIds)
    .where('assignedCount', 'is not', null)
    .execute();
  await recountAnnouncements(
    tx,
    counted.flatMap(({ threadId }) => threads.get(threadId) ?? []),
  );
  announce(tx, [rooms.managers(shows[0].orgId)], { subject: 'schedule-views' });
}

/** Takes a member who is being removed off every show. */
export async function unassignEverywhere(tx: Tx, memberId: string): Promise<void> {
  const shows = await lockShowsOf(tx, memberId);
  await tx.db.deleteFrom('assignments').where('memberId', '=', memberId).execute();
  await recount(tx, shows);
}

/** An invited member who was already assigned has accepted, and now counts as crew on those shows. */
export async function joinAssignedShows(tx: Tx, memberId: string): Promise<void> {
  await recount(tx, await lockShowsOf(tx, memberId));
}
