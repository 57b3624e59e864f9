import { sql } from 'kysely';
import type { ShowRow } from '../../access/shows';
import { announce } from '../../realtime/announce';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import { lockShows } from '../shows/lock';
import { recountAnnouncements } from '../talkback/announcements';

function lockShowsOf(tx: Tx, memberId: string): Promise<ShowRow[]> {
  return lockShows(tx, sql`id in (select "showId" from assignments where "memberId" = ${memberId})`);
}

async function recount(tx: Tx, shows: ShowRow[]): Promise<void> {
  for (const show of shows) await recountAnnouncements(tx, show);
  if (shows[0]) announce(tx, [rooms.managers(shows[0].orgId)], { subject: 'schedule-views' });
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
