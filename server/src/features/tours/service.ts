import { randomUUID } from 'node:crypto';
import type { Subject } from '@crew/core/changes';
import { notFound } from '@crew/core/refusal';
import {
  tourInput,
  type Tour,
  type TourDay,
  type TourDayInput,
  type TourInput,
  type TourPatch,
} from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import { parseInput } from '../../parse-input';
import { announce } from '../../realtime/announce';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import { readTour } from './queries';

function announceToAll(tx: Tx, { orgId }: Actor, ...subjects: Subject[]): void {
  for (const subject of subjects) announce(tx, [rooms.organisation(orgId)], { subject });
}

export async function createTour(tx: Tx, actor: Actor, input: TourInput): Promise<Tour> {
  const tour = { ...input, id: randomUUID(), orgId: actor.orgId };
  await tx.db.insertInto('tours').values(tour).execute();
  announceToAll(tx, actor, 'tours', 'shows');
  return { ...tour, showCount: 0 };
}

export async function changeTour(tx: Tx, actor: Actor, id: string, patch: TourPatch): Promise<Tour> {
  await tx.db
    .updateTable('tours')
    .set({ ...patch, id })
    .where((eb) => eb.and({ id, orgId: actor.orgId }))
    .execute();
  // Checked on the row as written, so two edits at once cannot leave it ending before it starts.
  const tour = await readTour(tx.db, actor, id);
  parseInput(tourInput, tour);
  announceToAll(tx, actor, 'tours', 'shows');
  return tour;
}

/** Its shows stay, as one-offs. */
export async function deleteTour(tx: Tx, actor: Actor, id: string): Promise<void> {
  await readTour(tx.db, actor, id);
  await tx.db.deleteFrom('tours').where('id', '=', id).execute();
  announceToAll(tx, actor, 'tours', 'shows');
}

export async function addTourDay(
  tx: Tx,
  actor: Actor,
  tourId: string,
  input: TourDayInput,
): Promise<TourDay> {
  await readTour(tx.db, actor, tourId);
  announceToAll(tx, actor, 'tours');
  return tx.db
    .insertInto('tourDays')
    .values({ ...input, id: randomUUID(), orgId: actor.orgId, tourId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function changeTourDay(
  tx: Tx,
  actor: Actor,
  id: string,
  patch: Partial<TourDayInput>,
): Promise<TourDay> {
  announceToAll(tx, actor, 'tours');
  return tx.db
    .updateTable('tourDays')
    .set({ ...patch, id })
    .where((eb) => eb.and({ id, orgId: actor.orgId }))
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('day'));
}

export async function deleteTourDay(tx: Tx, actor: Actor, id: string): Promise<void> {
  announceToAll(tx, actor, 'tours');
  await tx.db
    .deleteFrom('tourDays')
    .where((eb) => eb.and({ id, orgId: actor.orgId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('day'));
}
