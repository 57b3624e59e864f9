import type { Member } from '@crew/core/members/schemas';
import { sql } from 'kysely';
import { selectGroupsOf } from '../../access/group-threads';
import { lockShows } from '../../access/show-locks';
import type { ShowRow } from '../../access/shows';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import { recountAnnouncements } from '../talkback/announcements/counts';
import { leaveAllGroups } from '../talkback/groups/membership';
import { lockThreads } from '../talkback/thread/locked-thread';
import { noteFormerShows, restorePastCalls } from './former';

const PARTY_TABLES = ['partyMembers', 'partyAbsences', 'callRules'] as const;

function lockShowsOf(tx: Tx, memberId: string): Promise<ShowRow[]> {
  return lockShows(tx, sql`id in (select "showId" from assignments where "memberId" = ${memberId})`);
}

/** The threads of their tours and groups. */
async function otherThreadsOf(tx: Tx, memberId: string): Promise<string[]> {
  const ofTours = tx.db
    .selectFrom('partyMembers')
    .innerJoin('threads', 'threads.tourId', 'partyMembers.tourId')
    .select('threads.id as threadId')
    .where('memberId', '=', memberId);
  return (await selectGroupsOf(tx.db, { memberId }).unionAll(ofTours).execute()).map(
    ({ threadId }) => threadId,
  );
}

/** Someone may have worked a thousand shows, so only the threads with announcements are visited. */
async function recount(tx: Tx, shows: ShowRow[], otherThreadIds: string[]): Promise<void> {
  const threadIds = shows.map((show) => show.threadId).concat(otherThreadIds);
  if (threadIds.length === 0) return;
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
  if (shows[0]) publish(tx, [rooms.managers(shows[0].orgId)], { subject: 'schedule-views' });
}

/** Takes a member who is being removed off every show and out of every party and group. Those they have worked keep a record of their call. */
export async function unassignEverywhere(
  tx: Tx,
  { id, status }: Pick<Member, 'id' | 'status'>,
): Promise<void> {
  const shows = await lockShowsOf(tx, id);
  if (status !== 'invited') {
    const worked = tx.db
      .selectFrom('assignments')
      .innerJoin('shows', 'shows.id', 'assignments.showId')
      .select(['assignments.id', 'showId', 'shows.date', 'memberId', 'role', 'callTime'])
      .where('memberId', '=', id)
      .where('shows.overAt', '<=', tx.now);
    await tx.db
      .insertInto('pastCalls')
      .columns(['id', 'showId', 'showDate', 'memberId', 'role', 'callTime'])
      .expression(worked)
      .execute();
    await noteFormerShows(
      tx,
      id,
      shows.map((show) => show.id),
    );
  }
  const otherThreadIds = await otherThreadsOf(tx, id);
  await leaveAllGroups(tx, id);
  for (const table of ['assignments', ...PARTY_TABLES] as const) {
    await tx.db.deleteFrom(table).where('memberId', '=', id).execute();
  }
  await recount(tx, shows, otherThreadIds);
}

/**
 * Someone has accepted an invite, and now counts as crew on the shows that it was assigned to. If they are
 * returning, `memberId` is their earlier record, which is also back on the shows that it worked.
 */
export async function joinAssignedShows(tx: Tx, memberId: string, inviteId: string): Promise<void> {
  const shows = await lockShows(
    tx,
    sql`id in (select "showId" from assignments where "memberId" = ${inviteId}
      union select "showId" from "pastCalls" where "memberId" = ${memberId})`,
  );
  if (memberId !== inviteId) {
    for (const table of ['assignments', ...PARTY_TABLES] as const) {
      await tx.db.updateTable(table).set({ memberId }).where('memberId', '=', inviteId).execute();
    }
    await restorePastCalls(tx, memberId);
  }
  await recount(tx, shows, await otherThreadsOf(tx, memberId));
}
