import { refuseOverwriting } from '@crew/core/edits';
import { notFound } from '@crew/core/refusal';
import {
  TOUR_DAY_FIELDS,
  tourDaySchema,
  type NewTourDayInput,
  type TourDay,
  type TourDayPatch,
} from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import { publishToOrganisation } from '../../realtime/publish';
import { lockedIn } from '../../store/dialect';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import { fitTourAround } from '../shows/tour-span';

function lockTourDay(tx: Tx, { orgId }: Actor, id: string): Promise<TourDay> {
  return tx.db
    .selectFrom('tourDays')
    .selectAll()
    .where((eb) => eb.and({ id, orgId }))
    .$call(lockedIn(tx))
    .executeTakeFirstOrThrow(() => notFound('day'));
}

export function addTourDay(tx: Tx, actor: Actor, tourId: string, input: NewTourDayInput): Promise<TourDay> {
  return createOnce(tx, actor, 'tourDays', input, {
    async create(id, day) {
      await fitTourAround(tx, actor, tourId, [day.date]);
      await requireRoom(tx, 'tourDays', { tourId });
      publishToOrganisation(tx, actor, ['tours']);
      return tx.db
        .insertInto('tourDays')
        .values({ ...day, id, tourId, orgId: actor.orgId })
        .returningAll()
        .executeTakeFirstOrThrow();
    },
    read: (id) => lockTourDay(tx, actor, id),
    correct: (id, patch) => changeTourDay(tx, actor, id, patch),
  });
}

export async function changeTourDay(
  tx: Tx,
  actor: Actor,
  id: string,
  { basedOn, ...patch }: TourDayPatch,
): Promise<TourDay> {
  const before = await lockTourDay(tx, actor, id);
  refuseOverwriting(TOUR_DAY_FIELDS, tourDaySchema.parse(before), { ...patch, basedOn });
  const day = await tx.db
    .updateTable('tourDays')
    .set({ ...patch, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await fitTourAround(tx, actor, day.tourId, [day.date]);
  publishToOrganisation(tx, actor, ['tours']);
  return day;
}

export async function deleteTourDay(tx: Tx, actor: Actor, id: string): Promise<void> {
  publishToOrganisation(tx, actor, ['tours']);
  await tx.db
    .deleteFrom('tourDays')
    .where((eb) => eb.and({ id, orgId: actor.orgId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('day'));
}
