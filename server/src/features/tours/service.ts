import { refuseOverwriting } from '@crew/core/edits';
import {
  TOUR_FIELDS,
  tourSchema,
  tourInput,
  type NewTourInput,
  type Tour,
  type TourPatch,
} from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import { parseInput } from '../../parse-input';
import { publishToOrganisation } from '../../realtime/publish';
import { repeatableId } from '../../repeatable-id';
import { lockRecord } from '../../store/lock-record';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import { readTour } from './queries';
import { refuseDatesLeftOut } from './span';

export async function createTour(tx: Tx, actor: Actor, { clientId, ...input }: NewTourInput): Promise<Tour> {
  const id = repeatableId(actor, clientId);
  await requireRoom(tx, 'tours', { id, orgId: actor.orgId });
  const tour = await tx.db
    .insertInto('tours')
    .values({ ...input, id, orgId: actor.orgId })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!tour) return changeTour(tx, actor, id, input);
  publishToOrganisation(tx, actor, ['tours', 'shows']);
  return { ...tour, showCount: 0 };
}

export async function changeTour(
  tx: Tx,
  actor: Actor,
  id: string,
  { basedOn, ...patch }: TourPatch,
): Promise<Tour> {
  await lockRecord(tx, 'tours', actor.orgId, id);
  refuseOverwriting(TOUR_FIELDS, tourSchema.parse(await readTour(tx.db, actor, id)), { ...patch, basedOn });
  await tx.db
    .updateTable('tours')
    .set({ ...patch, id })
    .where((eb) => eb.and({ id, orgId: actor.orgId }))
    .execute();
  // Checked on the row as written and locked, so that two changes at once cannot break its dates.
  const tour = await readTour(tx.db, actor, id);
  parseInput(tourInput, tour);
  await refuseDatesLeftOut(tx.db, tour);
  publishToOrganisation(tx, actor, ['tours', 'shows']);
  return tour;
}

/** Its shows stay, as one-offs. */
export async function deleteTour(tx: Tx, actor: Actor, id: string): Promise<void> {
  await readTour(tx.db, actor, id);
  await tx.db.deleteFrom('tours').where('id', '=', id).execute();
  publishToOrganisation(tx, actor, ['tours', 'shows']);
}
