import { crewWarning } from '@crew/core/crew/warnings';
import { groupedBy } from '@crew/core/grouped-by';
import { addDays } from '@crew/core/time/dates';
import type { TourWarning } from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import type { ShowRow } from '../../access/shows';
import { inTurns } from '../../in-turns';
import type { Db } from '../../store/store';
import { listDuties, NEARBY_DAYS } from '../crew/warnings';
import { readTour } from './queries';

const SHOWS_A_TURN = 10;

type Day = Pick<ShowRow, 'id' | 'date'>;

async function warningsOn(db: Db, { orgId }: Actor, shows: [Day, ...Day[]]): Promise<TourWarning[]> {
  const showIds = shows.map(({ id }) => id);
  const crew = db.selectFrom('assignments').select('memberId').where('showId', 'in', showIds);
  const duties = await listDuties(db, orgId, crew, shows[0].date, (shows.at(-1) ?? shows[0]).date);
  const byMember = groupedBy(duties, ({ memberId }) => memberId);
  return duties
    .filter(({ showId }) => showIds.includes(showId))
    .flatMap((duty) => {
      const [from, to] = [addDays(duty.date, -NEARBY_DAYS), addDays(duty.date, NEARBY_DAYS)];
      return (byMember.get(duty.memberId) ?? [])
        .filter((other) => other !== duty && other.date >= from && other.date <= to)
        .flatMap((other) => crewWarning(duty, other) ?? [])
        .map((warning) => ({ ...warning, showId: duty.showId }));
    });
}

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
  const warnings: TourWarning[][] = [];
  for await (const some of inTurns(shows, SHOWS_A_TURN)) warnings.push(await warningsOn(db, actor, some));
  return warnings.flat();
}
