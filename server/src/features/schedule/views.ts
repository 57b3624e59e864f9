import type { ScheduleView, UnseenChanges } from '@crew/core/schedule/schemas';
import { netChanges, type RevisionSince } from '@crew/core/schedule/unseen';
import type { Viewer } from '../../access/actor';
import type { LockedShow } from '../../access/show-locks';
import { requireShow, type ShowRow } from '../../access/shows';
import { giveWay } from '../../in-turns';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import type { Db, Store } from '../../store/store';
import { selectCrew } from '../calls/queries';
import { revisionsAfter, type AuthoredRevision } from './history';
import { readItems } from './rows';

/** Someone further behind than this has not seen the schedule, whatever came of the changes. */
const REVISIONS_COMPARED = 50;

const asSeenBy = (memberId: string, revisions: AuthoredRevision[]): RevisionSince[] =>
  revisions.map((revision) => ({ ...revision, own: revision.authorId === memberId }));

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
export async function markScheduleSeen(locked: LockedShow, claimed: number): Promise<void> {
  const { tx, actor, show } = locked;
  // A device can be ahead of a restored database.
  const revision = Math.min(claimed, show.scheduleRevision);
  const seen = await readSeenRevision(tx.db, show.id, actor.memberId);
  if (seen !== null && seen >= revision) return;
  await saveView(locked, revision);
  publish(tx, [rooms.managers(show.orgId)], { subject: 'schedule-views', showId: show.id });
  publish(tx, [rooms.member(actor.memberId)], { subject: 'schedule', showId: show.id });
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
  const revisions = asSeenBy(memberId, await revisionsAfter(db, show.id, seenRevision));
  return { revision, seenRevision, ...netChanges(revisions, await readItems(db, show.id), show) };
}

/** A person has seen the schedule as it stands when "Since you looked" would tell them nothing. */
export async function listViews(store: Store, viewer: Viewer, id: string): Promise<ScheduleView[]> {
  const { show, crew, since, revisions, items } = await store.snapshot(async (db) => {
    const show = await requireShow(db, viewer, { id });
    const crew = await selectCrew(db, id)
      .leftJoin('scheduleViews', (join) =>
        join.on('scheduleViews.showId', '=', id).onRef('scheduleViews.memberId', '=', 'members.id'),
      )
      .select(['scheduleViews.revision', 'scheduleViews.seenAt'])
      .where('members.status', '!=', 'listed')
      .execute();
    const oldest = Math.min(show.scheduleRevision, ...crew.flatMap(({ revision }) => revision ?? []));
    const since = Math.max(oldest, show.scheduleRevision - REVISIONS_COMPARED);
    return {
      show,
      crew,
      since,
      revisions: await revisionsAfter(db, id, since),
      items: await readItems(db, id),
    };
  });

  const known = new Map<string, boolean>();
  async function isCurrent(memberId: string, seen: number): Promise<boolean> {
    const unseen = revisions.filter(({ revision }) => revision > seen);
    if (unseen.length === 0) return true;
    // The answer is the same for all who saw one revision and made none after it.
    const key = unseen.some(({ authorId }) => authorId === memberId) ? memberId : String(seen);
    if (!known.has(key)) {
      await giveWay();
      const { showMovedFrom, changes } = netChanges(asSeenBy(memberId, unseen), items, show);
      known.set(key, !showMovedFrom && changes.length === 0);
    }
    return known.get(key) === true;
  }

  const views: ScheduleView[] = [];
  for (const { memberId, displayName, phone, seenAt, revision } of crew) {
    const current = revision !== null && revision >= since && (await isCurrent(memberId, revision));
    views.push({ memberId, displayName, phone, seenAt, current });
  }
  return views;
}
