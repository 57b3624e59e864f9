import { randomUUID } from 'node:crypto';
import { differingFields, fieldsOf, refuseOverwriting } from '@crew/core/edits';
import { invalid } from '@crew/core/refusal';
import { nounOfDay } from '@crew/core/shows/names';
import { showOverAt } from '@crew/core/shows/over';
import { describeShowChange } from '@crew/core/shows/posts';
import {
  SHOW_FIELDS,
  showSchema,
  type DayInput,
  type NewShowInput,
  type Show,
  type ShowPatch,
} from '@crew/core/shows/schemas';
import { sameDay, startOfDay } from '@crew/core/time/clock';
import { TimeSettler } from '@crew/core/time/settle';
import type { MemberWrite } from '../../access/checked-write';
import { lockShow, type LockedShow } from '../../access/show-locks';
import { publish, publishToOrganisation, publishToShow } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import { reseatParty, seatParty } from '../crew/party-days';
import { handOnStays } from '../details/service';
import { writeSystemPost } from '../talkback/sending/system-posts';
import { createThread, hasMemberMessages, lockThread } from '../talkback/thread/locked-thread';
import { carryScheduleAndCalls } from './move';
import { placeOfDay } from './place';
import { readShow } from './queries';
import { fitTourAround } from './tour-span';

async function fitTour(
  { tx, actor }: MemberWrite,
  { tourId, date, status }: Pick<DayInput, 'tourId' | 'date' | 'status'>,
): Promise<void> {
  if (tourId) await fitTourAround(tx, actor, tourId, status === 'cancelled' ? [] : [date]);
}

/** A tour gives its number of shows, and its other days are listed with it. */
function publishTourShows(tx: Tx, ...states: Pick<Show, 'orgId' | 'tourId'>[]): void {
  const touring = states.find(({ tourId }) => tourId);
  if (touring) publishToOrganisation(tx, touring, ['tours']);
}

/** Its creator follows it, and is not assigned. */
export async function insertBlankShow(write: MemberWrite, id: string, input: DayInput): Promise<LockedShow> {
  const { tx, actor } = write;
  const { kind = 'show', title } = input;
  const place = await placeOfDay(write, kind, input);
  await fitTour(write, input);
  await requireRoom(tx, 'shows', actor);
  const day = { ...place, date: input.date };
  const show = await tx.db
    .insertInto('shows')
    .values({
      ...day,
      id,
      orgId: actor.orgId,
      tourId: input.tourId,
      kind,
      title,
      status: input.status,
      threadId: randomUUID(),
      overAt: showOverAt(day, null),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await createThread(tx, { id: show.threadId, orgId: show.orgId, kind: 'day', showId: show.id });
  publishTourShows(tx, show);
  publish(tx, [rooms.managers(actor.orgId)], { subject: 'shows', showId: show.id });
  await setFollowing({ ...write, show }, true);
  return { ...write, show };
}

/** A day of a tour starts with its party. */
export async function insertShow(write: MemberWrite, id: string, input: DayInput): Promise<LockedShow> {
  const locked = await insertBlankShow(write, id, input);
  await seatParty(locked);
  return locked;
}

export function createShow(write: MemberWrite, input: NewShowInput): Promise<Show> {
  const read = (id: string): Promise<Show> => readShow(write.tx.db, write.actor, id);
  return createOnce(write.tx, write.actor, 'shows', input, {
    create: (id, values) => insertShow(write, id, values).then(() => read(id)),
    read,
    correct: async (id, patch) => changeShow(await lockShow(write, id), patch),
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
  patch: Partial<DayInput>,
  settler: TimeSettler,
): Promise<Show> {
  const { tx, actor } = locked;
  const before = await readShow(tx.db, actor, locked.show.id);
  const { kind = before.kind, title = before.title, date = before.date, status = before.status } = patch;
  const { tourId = before.tourId } = patch;
  if (tourId !== before.tourId || date !== before.date || status !== before.status)
    await fitTour(locked, { tourId, date, status });
  const day = { ...(await placeOfDay(locked, kind, { ...patch, date }, locked.show)), date };
  const revised = { ...day, kind, title, status, tourId };
  const fields = [...fieldsOf(SHOW_FIELDS), 'zoneGuessed' as const];
  if (differingFields(fields, locked.show, revised).length === 0) return before;
  const moves = !sameDay(before, day);

  const show = await tx.db
    .updateTable('shows')
    .set({ ...revised, version: locked.show.version + 1 })
    .set({ overAt: showOverAt(day, locked.show.scheduleEndsAt) })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (moves) await carryScheduleAndCalls({ ...locked, show }, { from: locked.show, to: day, settler });
  await reseatParty(await lockShow(locked, show.id), before.tourId);
  const after = await readShow(tx.db, actor, show.id);
  await postShowChange(locked, before, after);
  await publishToShow(tx, show, ['shows', 'crew', 'inbox']);
  if (tourId !== before.tourId) await publishToShow(tx, show, ['files', 'plots']);
  if (tourId !== before.tourId || status !== before.status || kind !== before.kind)
    publishTourShows(tx, before, after);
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

/** The kinds of record that keep a day from being deleted. No message can be added before the commit. */
export async function recordsKeeping({ tx, show }: LockedShow): Promise<string[]> {
  await lockThread(tx, show.threadId);
  const has = async (table: 'timeEntries' | 'files'): Promise<boolean> =>
    (await tx.db.selectFrom(table).select('id').where('showId', '=', show.id).limit(1).execute()).length > 0;
  return [
    (await has('timeEntries')) && 'hours',
    (await has('files')) && 'files',
    (await hasMemberMessages(tx.db, show.threadId)) && 'messages',
  ].filter((records) => records !== false);
}

export async function deleteShow(locked: LockedShow): Promise<void> {
  const { tx, show } = locked;
  const kept = await recordsKeeping(locked);
  if (kept.length > 0) {
    const records = new Intl.ListFormat('en-GB').format(kept);
    throw invalid(`This ${nounOfDay(show)} has ${records}, so it cannot be deleted. Cancel it instead`);
  }
  await handOnStays(locked);
  await publishToShow(tx, show, ['shows', 'inbox']);
  publishTourShows(tx, show);
  const thread = rooms.thread(show.threadId);
  tx.signal({ type: 'leave', who: thread, rooms: [thread] });
  await tx.db.deleteFrom('shows').where('id', '=', show.id).execute();
}
