import { randomUUID } from 'node:crypto';
import { checkOutDate, isBlank, withNewLabels } from '@crew/core/details/day';
import {
  DETAIL_FIELDS,
  detailSchema,
  type Detail,
  type DetailInput,
  type DetailLabel,
  type DetailPatch,
  type DetailValues,
} from '@crew/core/details/schemas';
import { refuseOverwriting } from '@crew/core/edits';
import { labelKey } from '@crew/core/schedule/items';
import { daysBetween } from '@crew/core/time/dates';
import type { LockedShow } from '../../access/show-locks';
import { publishToShow, publishToTour } from '../../realtime/publish';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import { readDetail, readOwnDetails } from './queries';

/** A detail of several nights is on other days too. */
async function publishDetails({ tx, show }: LockedShow, nights: number): Promise<void> {
  const { orgId, tourId, date } = show;
  await (tourId && nights > 1
    ? publishToTour(tx, { orgId, tourId }, ['details'], { from: date, until: checkOutDate({ date, nights }) })
    : publishToShow(tx, show, ['details']));
}

export async function insertDetail(
  locked: LockedShow,
  id: string,
  { label, text, audience = 'party', nights = 1 }: DetailValues,
): Promise<Detail> {
  const { tx, show } = locked;
  const showId = show.id;
  await requireRoom(tx, 'details', { showId });
  const { last } = await tx.db
    .selectFrom('details')
    .select((eb) => eb.fn.max<number | null>('sortIndex').as('last'))
    .where('showId', '=', showId)
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('details')
    .values({ id, showId, label, text, audience, nights, sortIndex: (last ?? -1) + 1 })
    .execute();
  await publishDetails(locked, nights);
  return { id, showId, date: show.date, label, text, audience, nights };
}

export function createDetail(locked: LockedShow, input: DetailInput): Promise<Detail> {
  const { tx, actor } = locked;
  return createOnce(tx, actor, 'details', input, {
    create: (id, values) => insertDetail(locked, id, values),
    read: (id) => readDetail(tx.db, id),
    correct: (id, patch) => changeDetail(locked, id, patch),
  });
}

export async function changeDetail(locked: LockedShow, id: string, patch: DetailPatch): Promise<Detail> {
  const { db } = locked.tx;
  const before = detailSchema.parse(await readDetail(db, id));
  refuseOverwriting(DETAIL_FIELDS, before, patch);
  const {
    label = before.label,
    text = before.text,
    audience = before.audience,
    nights = before.nights,
  } = patch;
  await db.updateTable('details').set({ label, text, audience, nights }).where('id', '=', id).execute();
  await publishDetails(locked, Math.max(before.nights, nights));
  return { ...before, label, text, audience, nights };
}

export async function deleteDetail(locked: LockedShow, id: string): Promise<void> {
  const { nights } = await readDetail(locked.tx.db, id);
  await locked.tx.db.deleteFrom('details').where('id', '=', id).execute();
  await publishDetails(locked, nights);
}

/** Before a day is deleted: a stay that runs on passes to the next of its nights that is still a day of the tour. */
export async function handOnStays(locked: LockedShow): Promise<void> {
  const { tx, show } = locked;
  const stays = (await readOwnDetails(tx.db, show.id)).filter(
    (detail) => detail.nights > 1 && !isBlank(detail),
  );
  if (!show.tourId || stays.length === 0) return;
  const next = await tx.db
    .selectFrom('shows')
    .select(['id', 'date'])
    .where('tourId', '=', show.tourId)
    .where('date', '>', show.date)
    .orderBy('date')
    .orderBy('id')
    .executeTakeFirst();
  if (!next) return;
  const blanks = (await readOwnDetails(tx.db, next.id)).filter(isBlank);
  for (const stay of stays.filter((each) => next.date < checkOutDate(each))) {
    const nights = daysBetween(next.date, checkOutDate(stay));
    await tx.db.updateTable('details').set({ showId: next.id, nights }).where('id', '=', stay.id).execute();
    const filled = blanks.find(({ label }) => labelKey(label) === labelKey(stay.label));
    if (filled) await tx.db.deleteFrom('details').where('id', '=', filled.id).execute();
    await publishDetails(locked, stay.nights);
  }
}

/** A day's labels, for a template or a copy of the day. Their texts belong to that day alone. */
export async function readDetailLabels({ tx, show }: LockedShow): Promise<DetailLabel[]> {
  const details = await readOwnDetails(tx.db, show.id);
  return withNewLabels(details, []).map(({ label, audience }) => ({ label, audience }));
}

/** Adds a blank detail for each of these labels that the day lacks. */
export async function addBlankDetails(
  locked: LockedShow,
  labels: Pick<DetailValues, 'label' | 'audience'>[],
): Promise<void> {
  if (labels.length === 0) return;
  for (const label of withNewLabels(labels, await readOwnDetails(locked.tx.db, locked.show.id))) {
    await insertDetail(locked, randomUUID(), { ...label, text: '' });
  }
}
