import type { Show } from '@crew/core/shows/schemas';
import type { TourDatesInput } from '@crew/core/tours/schemas';
import type { Work } from '../shows/lock';
import { readShow } from '../shows/queries';
import { createShow } from '../shows/service';
import { addTourDay } from './days';
import { fitTourAround } from './span';

/** Adds the dates that the tour does not have yet, so sending them twice is harmless. */
export async function addTourDates(
  work: Work,
  tourId: string,
  { shows, days = [] }: TourDatesInput,
): Promise<Show[]> {
  const { tx, actor } = work;
  const dates = [...shows, ...days].map(({ date }) => date);
  await fitTourAround(tx, actor, tourId, dates);

  const existing = await tx.db
    .selectFrom('shows')
    .select(['date', 'venueId'])
    .where('tourId', '=', tourId)
    .execute();
  const booked = new Set(existing.map(({ date, venueId }) => `${date} ${venueId}`));
  const entered = await tx.db
    .selectFrom('tourDays')
    .select(['date', 'kind'])
    .where('tourId', '=', tourId)
    .execute();
  for (const day of days) {
    if (!entered.some(({ date, kind }) => date === day.date && kind === day.kind)) {
      entered.push(await addTourDay(tx, actor, tourId, day));
    }
  }

  const added: Show[] = [];
  for (const input of shows) {
    const booking = `${input.date} ${input.venueId}`;
    if (booked.has(booking)) continue;
    booked.add(booking);
    const { show } = await createShow(work, { ...input, tourId });
    added.push(await readShow(tx.db, actor, show.id));
  }
  return added;
}
