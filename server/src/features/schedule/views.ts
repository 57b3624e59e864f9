import type { ScheduleView, UnseenChanges } from '@crew/core/schedule/schemas';
import { netChanges } from '@crew/core/schedule/unseen';
import type { ShowRow } from '../../access/shows';
import { announce } from '../../realtime/announce';
import { rooms } from '../../realtime/signals';
import type { Db } from '../../store/store';
import { selectCrew } from '../crew/queries';
import type { LockedShow } from '../shows/lock';
import { revisionsAfter } from './history';
import { readItems } from './rows';

async function readSeenRevision(db: Db, showId: string, memberId: string): Promise<number | null> {
  const views = db.selectFrom('scheduleViews').select('revision');
  const view = await views.where((eb) => eb.and({ showId, memberId })).executeTakeFirst();
  return view?.revision ?? null;
}

async function saveView({ tx, actor, show }: LockedShow, revision: number): Promise<void> {
  const view = { revision, seenAt: tx.now };
  await tx.db
    .insertInto('scheduleViews')
    .values({ showId: show.id, memberId: actor.memberId, ...view })
    .onConflict((conflict) => conflict.columns(['showId', 'memberId']).doUpdateSet(view))
    .execute();
}

/** Never goes backwards, so a slow device cannot bring back changes dismissed on another. */
export async function markSeen(locked: LockedShow, claimed: number): Promise<void> {
  const { tx, actor, show } = locked;
  // A device can be ahead of a restored database.
  const revision = Math.min(claimed, show.scheduleRevision);
  const seen = await readSeenRevision(tx.db, show.id, actor.memberId);
  if (seen !== null && seen >= revision) return;
  await saveView(locked, revision);
  announce(tx, [rooms.managers(show.orgId)], { subject: 'schedule-views', showId: show.id });
  announce(tx, [rooms.member(actor.memberId)], { subject: 'schedule', showId: show.id });
}

/** Whoever made the latest revision has seen it, unless they have yet to see someone else's. */
export async function keepAuthorCurrent(locked: LockedShow): Promise<void> {
  const { tx, actor, show } = locked;
  const seen = await readSeenRevision(tx.db, show.id, actor.memberId);
  if ((seen ?? 0) === show.scheduleRevision - 1) await saveView(locked, show.scheduleRevision);
}

export async function readUnseenChanges(db: Db, show: ShowRow, memberId: string): Promise<UnseenChanges> {
  const revision = show.scheduleRevision;
  const seenRevision = await readSeenRevision(db, show.id, memberId);
  if (seenRevision === null || seenRevision === revision) {
    return { revision, seenRevision, showMovedFrom: null, changes: [] };
  }
  const revisions = await revisionsAfter(db, show.id, seenRevision);
  return { revision, seenRevision, ...netChanges(revisions, await readItems(db, show.id), show) };
}

export async function listViews(db: Db, show: ShowRow): Promise<ScheduleView[]> {
  const crew = await selectCrew(db, show.id)
    .leftJoin('scheduleViews', (join) =>
      join.on('scheduleViews.showId', '=', show.id).onRef('scheduleViews.memberId', '=', 'members.id'),
    )
    .select(['scheduleViews.revision', 'scheduleViews.seenAt'])
    .execute();
  return crew.map(({ memberId, displayName, phone, seenAt, revision }) => ({
    memberId,
    displayName,
    phone,
    seenAt,
    current: revision === show.scheduleRevision,
  }));
}
