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
import { repeatableId } from '../../repeatable-id';
import { lockedIn } from '../../store/dialect';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import { fitTourAround } from './span';

export async function addTourDay(
  tx: Tx,
  actor: Actor,
  tourId: string,
  { clientId, ...input }: NewTourDayInput,
): Promise<TourDay> {
  await fitTourAround(tx, actor, tourId, [input.date]);
  publishToOrganisation(tx, actor, ['tours']);
  const id = repeatableId(actor, clientId);
  await requireRoom(tx, 'tourDays', { id, tourId });
  const day = { ...input, tourId };
  return tx.db
    .insertInto('tourDays')
    .values({ ...day, id, orgId: actor.orgId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(day))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function changeTourDay(
  tx: Tx,
  actor: Actor,
  id: string,
  { basedOn, ...patch }: TourDayPatch,
): Promise<TourDay> {
  const before = await tx.db
    .selectFrom('tourDays')
    .selectAll()
    .where((eb) => eb.and({ id, orgId: actor.orgId }))
    .$call(lockedIn(tx))
    .executeTakeFirstOrThrow(() => notFound('day'));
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
