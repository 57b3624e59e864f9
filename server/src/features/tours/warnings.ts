import { TOUR_WARNINGS_A_SHOW } from '@crew/core/crew/warnings';
import type { TourWarning } from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import type { Db } from '../../store/store';
import { listWarnings } from '../crew/warnings';
import { readTour } from './queries';

/** The double bookings and short rests of everyone on a tour's shows that are not over yet. */
export async function listTourWarnings(
  db: Db,
  actor: Actor,
  tourId: string,
  now: Date,
): Promise<TourWarning[]> {
  await readTour(db, actor, tourId);
  const shows = await db
    .selectFrom('shows')
    .select(['id', 'date'])
    .where('tourId', '=', tourId)
    .where('overAt', '>', now.toISOString())
    .orderBy('date')
    .execute();
  return listWarnings(db, actor.orgId, shows, TOUR_WARNINGS_A_SHOW);
}
