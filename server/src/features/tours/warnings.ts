import { crewWarning } from '@crew/core/crew/warnings';
import { groupedBy } from '@crew/core/grouped-by';
import { daysBetween } from '@crew/core/time/dates';
import type { TourWarning } from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import type { Db } from '../../store/store';
import { listDuties, NEARBY_DAYS } from '../crew/warnings';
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
  const [first, last] = [shows[0], shows.at(-1)];
  if (!first || !last) return [];

  const crew = db
    .selectFrom('assignments')
    .innerJoin('shows', 'shows.id', 'assignments.showId')
    .select('memberId')
    .where('tourId', '=', tourId);
  const duties = await listDuties(db, actor.orgId, crew, first.date, last.date);
  const byMember = groupedBy(duties, ({ memberId }) => memberId);

  const onTour = new Set(shows.map(({ id }) => id));
  return duties
    .filter(({ showId }) => onTour.has(showId))
    .flatMap((duty) =>
      (byMember.get(duty.memberId) ?? [])
        .filter((other) => other !== duty && Math.abs(daysBetween(duty.date, other.date)) <= NEARBY_DAYS)
        .flatMap((other) => crewWarning(duty, other) ?? [])
        .map((warning) => ({ ...warning, showId: duty.showId })),
    );
}
