import { randomUUID } from 'node:crypto';
import { refuseOverwriting } from '@crew/core/edits';
import { invalid } from '@crew/core/refusal';
import { showOverAt } from '@crew/core/shows/over';
import { describeShowChange } from '@crew/core/shows/posts';
import {
  SHOW_FIELDS,
  showSchema,
  type NewShowInput,
  type Show,
  type ShowInput,
  type ShowPatch,
} from '@crew/core/shows/schemas';
import { sameDay, startOfDay } from '@crew/core/time/clock';
import { TimeSettler } from '@crew/core/time/settle';
import type { MemberWrite } from '../../access/checked-write';
import { lockShow, type LockedShow } from '../../access/show-locks';
import { readVenue } from '../../access/venues';
import { publish, publishToOrganisation, publishToShow } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import { writeSystemPost } from '../talkback/sending/system-posts';
import { createThread, hasMemberMessages, lockThread } from '../talkback/thread/locked-thread';
import { carryScheduleAndCalls } from './move';
import { readShow } from './queries';
import { fitTourAround } from './tour-span';

async function fitTour(
  { tx, actor }: MemberWrite,
  { tourId, date, status }: Omit<ShowInput, 'venueId'>,
): Promise<void> {
  if (tourId) await fitTourAround(tx, actor, tourId, status === 'cancelled' ? [] : [date]);
}

/** Who may read a tour's travel days depends on how many shows it has. */
function publishTourShows(tx: Tx, ...states: Pick<Show, 'orgId' | 'tourId'>[]): void {
  const touring = states.find(({ tourId }) => tourId);
  if (touring) publishToOrganisation(tx, touring, ['tours']);
}

/** Its creator follows it, and is not assigned. */
export async function insertShow(work: MemberWrite, id: string, input: ShowInput): Promise<LockedShow> {
  const { tx, actor } = work;
  const venue = await readVenue(tx.db, actor.orgId, input.venueId);
  await fitTour(work, input);
  await requireRoom(tx, 'shows', actor);
  const day = { date: input.date, timezone: input.timezone ?? venue.timezone };
  const show = await tx.db
    .insertInto('shows')
    .values({
      ...day,
      id,
      orgId: actor.orgId,
      tourId: input.tourId,
      venueId: venue.id,
      status: input.status,
      threadId: randomUUID(),
      overAt: showOverAt(day, null),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await createThread(tx, { id: show.threadId, orgId: show.orgId, kind: 'day', showId: show.id });
  publishTourShows(tx, show);
  publish(tx, [rooms.managers(actor.orgId)], { subject: 'shows', showId: show.id });
  await setFollowing({ ...work, show }, true);
  return { ...work, show };
}

export function createShow(work: MemberWrite, input: NewShowInput): Promise<Show> {
  const read = (id: string): Promise<Show> => readShow(work.tx.db, work.actor, id);
  return createOnce(work.tx, work.actor, 'shows', input, {
    create: (id, values) => insertShow(work, id, values).then(() => read(id)),
    read,
    correct: async (id, patch) => changeShow(await lockShow(work, id), patch),
  });
}

export async function setFollowing({ tx, actor, show }: LockedShow, following: boolean): Promise<void> {
  const follow = { showId: show.id, memberId: actor.memberId };
  await (following
    ? tx.db
        .insertInto('showFollows')
        .values(follow)
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    : tx.db
        .deleteFrom('showFollows')
        .where((eb) => eb.and(follow))
        .execute());
  publish(tx, [rooms.member(actor.memberId)], { subject: 'shows', showId: show.id });
  publish(tx, [rooms.member(actor.memberId)], { subject: 'inbox' });
  // Followers are among those who can be mentioned.
  await publishToShow(tx, show, ['crew']);
}

async function postShowChange(
  { tx, channels, actor, show }: LockedShow,
  before: Show,
  after: Show,
): Promise<void> {
  const lines = describeShowChange(before, after);
  if (lines.length === 0) return;
  const standingChanged = (before.status === 'cancelled') !== (after.status === 'cancelled');
  await writeSystemPost(tx, channels, show, {
    kind: standingChanged ? 'cancellation' : 'time-change',
    body: lines.join('\n'),
    byMemberId: actor.memberId,
    affects: [before, after].flatMap((side) => [startOfDay(side), side.overAt]),
  });
}

/** Times that land in a clock change are left with `settler`, so refuse them before the commit. */
export async function reviseShow(
  locked: LockedShow,
  patch: Partial<ShowInput>,
  settler: TimeSettler,
): Promise<Show> {
  const { tx, actor } = locked;
  const before = await readShow(tx.db, actor, locked.show.id);
  const { venueId = before.venueId, date = before.date, status = before.status } = patch;
  const { tourId = before.tourId } = patch;
  if (tourId !== before.tourId || date !== before.date || status !== before.status)
    await fitTour(locked, { tourId, date, status });
  const newVenue = venueId === before.venueId ? undefined : await readVenue(tx.db, actor.orgId, venueId);
  const day = { date, timezone: patch.timezone ?? newVenue?.timezone ?? before.timezone };
  const moves = !sameDay(before, day);
  if (!moves && !newVenue && status === before.status && tourId === before.tourId) return before;

  const show = await tx.db
    .updateTable('shows')
    .set({ ...day, venueId, status, tourId, version: locked.show.version + 1 })
    .set({ overAt: showOverAt(day, locked.show.scheduleEndsAt) })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (moves) await carryScheduleAndCalls({ ...locked, show }, { from: locked.show, to: day, settler });
  const after = await readShow(tx.db, actor, show.id);
  await postShowChange(locked, before, after);
  await publishToShow(tx, show, ['shows', 'crew', 'inbox']);
  if (tourId !== before.tourId || status !== before.status) publishTourShows(tx, before, after);
  return after;
}

export async function changeShow(locked: LockedShow, patch: ShowPatch): Promise<Show> {
  const current = await readShow(locked.tx.db, locked.actor, locked.show.id);
  refuseOverwriting(SHOW_FIELDS, showSchema.parse(current), patch);
  const settler = new TimeSettler(patch.settled);
  const show = await reviseShow(locked, patch, settler);
  settler.refuseUnsettled();
  return show;
}

export async function deleteShow({ tx, show }: LockedShow): Promise<void> {
  await lockThread(tx, show.threadId);
  const has = async (table: 'timeEntries' | 'files'): Promise<boolean> =>
    (await tx.db.selectFrom(table).select('id').where('showId', '=', show.id).limit(1).execute()).length > 0;
  const kept = [
    (await has('timeEntries')) && 'hours',
    (await has('files')) && 'files',
    (await hasMemberMessages(tx.db, show.threadId)) && 'messages',
  ].filter((records) => records !== false);
  if (kept.length > 0) {
    throw invalid(
      `This show has ${new Intl.ListFormat('en-GB').format(kept)}, so it cannot be deleted. Cancel it instead`,
    );
  }
  await publishToShow(tx, show, ['shows', 'inbox']);
  publishTourShows(tx, show);
  const thread = rooms.thread(show.threadId);
  tx.signal({ type: 'leave', who: thread, rooms: [thread] });
  await tx.db.deleteFrom('shows').where('id', '=', show.id).execute();
}
