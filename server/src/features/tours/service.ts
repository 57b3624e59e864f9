import { refuseOverwriting } from '@crew/core/edits';
import { invalid } from '@crew/core/refusal';
import {
  TOUR_FIELDS,
  tourSchema,
  tourInput,
  type NewTourInput,
  type Tour,
  type TourPatch,
} from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import type { MemberWrite } from '../../access/checked-write';
import { parseInput } from '../../parse-input';
import { publishToOrganisation, publishToTour } from '../../realtime/publish';
import { lockRecord } from '../../store/lock-record';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import { refuseDatesLeftOut } from '../shows/tour-span';
import { createTourThread, releaseTourThread } from '../talkback/groups/tour-thread';
import { deleteUnusedDays } from './days';
import { readTour } from './queries';

export function createTour(tx: Tx, actor: Actor, input: NewTourInput): Promise<Tour> {
  return createOnce(tx, actor, 'tours', input, {
    async create(id, values) {
      await requireRoom(tx, 'tours', actor);
      publishToOrganisation(tx, actor, ['tours', 'shows']);
      const tour = await tx.db
        .insertInto('tours')
        .values({ ...values, id, orgId: actor.orgId })
        .returningAll()
        .executeTakeFirstOrThrow();
      return { ...tour, showCount: 0, threadId: await createTourThread(tx, tour) };
    },
    read: (id) => readTour(tx.db, actor, id),
    correct: (id, patch) => changeTour(tx, actor, id, patch),
  });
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

/** A deleted tour's own files and plots go to the first of its days that stays. */
async function leaveFilesAndPlots({ tx, actor }: MemberWrite, tourId: string): Promise<void> {
  await lockRecord(tx, 'tours', actor.orgId, tourId);
  const days = tx.db.selectFrom('shows').select(['id', 'orgId']).where('tourId', '=', tourId);
  const first = await days.orderBy('date').orderBy('id').limit(1).executeTakeFirst();
  for (const table of ['files', 'plots'] as const) {
    if (
      !(await tx.db.selectFrom(table).select('id').where('tourId', '=', tourId).limit(1).executeTakeFirst())
    )
      continue;
    if (!first)
      throw invalid(
        `This tour has ${table} and no show to keep them. Delete them from any of its days first`,
      );
    await tx.db
      .updateTable(table)
      .set({ showId: first.id, tourId: null })
      .where('tourId', '=', tourId)
      .execute();
    await publishToTour(tx, { orgId: actor.orgId, tourId }, [table]);
  }
}

/** Its shows stay, as one-offs. */
export async function deleteTour(write: MemberWrite, id: string): Promise<void> {
  const { tx, actor } = write;
  await readTour(tx.db, actor, id);
  await deleteUnusedDays(write, id);
  await leaveFilesAndPlots(write, id);
  await releaseTourThread(tx, id);
  await tx.db.deleteFrom('tours').where('id', '=', id).execute();
  publishToOrganisation(tx, actor, ['tours', 'shows']);
}
