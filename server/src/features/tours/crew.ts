import { sortedByTime } from '@crew/core/schedule/order';
import type { TourCrewInput, TourCrewResult } from '@crew/core/tours/schemas';
import { sql, type SqlBool } from 'kysely';
import { assignCrew } from '../crew/assignments';
import { listAssignments } from '../crew/queries';
import { lockShows, type Work } from '../shows/lock';
import { forEachSchedule, lockChosenShows } from './batches';
import { readTour } from './queries';

/** Each call follows its day's first item. Whoever is already on a show keeps their role and call there. */
export async function assignTourCrew(
  work: Work,
  tourId: string,
  input: TourCrewInput,
): Promise<TourCrewResult> {
  const { crew, minutesBefore, showIds } = input;
  await readTour(work.tx.db, work.actor, tourId);
  const ofTour = sql<SqlBool>`shows."tourId" = ${tourId}`;
  const shows = showIds
    ? await lockChosenShows(work, showIds, ofTour)
    : await lockShows(work.tx, ofTour, sql`shows.status <> 'cancelled'`);

  const result: TourCrewResult = { assigned: 0, unscheduled: [] };
  await forEachSchedule(work, shows, crew.length, async (open) => {
    const onShow = new Set((await listAssignments(work.tx.db, open.show.id)).map(({ memberId }) => memberId));
    const joining = crew.filter(({ memberId }) => !onShow.has(memberId));
    const [first] = sortedByTime(open.items);
    if (!first) {
      if (joining.length > 0) result.unscheduled.push(open.show);
      return;
    }
    const follows = { itemId: first.id, minutesBefore };
    await assignCrew(
      open,
      joining.map((person) => ({ ...person, follows })),
    );
    result.assigned += joining.length;
  });
  result.unscheduled.sort((a, b) => a.date.localeCompare(b.date));
  return result;
}
