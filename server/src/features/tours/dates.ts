import type { Show } from '@crew/core/shows/schemas';
import { addDays } from '@crew/core/time/dates';
import { likelyZone } from '@crew/core/tours/likely-zone';
import type { TourDatesInput, TourDayInput } from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import type { MemberWrite } from '../../access/checked-write';
import { dayLabel } from '../../access/day-labels';
import { lockShow } from '../../access/show-locks';
import type { Context } from '../../context';
import { isRepeat } from '../../store/once';
import { createShow } from '../shows/service';
import { fitTourAround } from '../shows/tour-span';
import { writeDayByDay } from './day-by-day';
import { saveNote } from './day-note';
import { addTourDay } from './days';
import { readTour } from './queries';

type NotedShow = TourDatesInput['shows'][number] & Pick<TourDayInput, 'note'>;

/** How far from a new day its tour's other days still say where it is. */
const NEARBY_DAYS = 14;

/** A routing names cities and no zones, so a day off in the next show's city takes that show's. */
async function addDayOnce(memberWrite: MemberWrite, tourId: string, day: TourDayInput): Promise<void> {
  const nearby = await memberWrite.tx.db
    .selectFrom('shows')
    .select(['date', 'timezone', 'status', ...dayLabel])
    .select('zoneGuessed')
    .where('tourId', '=', tourId)
    .where('date', '>=', addDays(day.date, -NEARBY_DAYS))
    .where('date', '<=', addDays(day.date, NEARBY_DAYS))
    .execute();
  if (nearby.some(({ date, kind }) => date === day.date && kind === day.kind)) return;
  const standing = nearby.filter(({ status, zoneGuessed }) => status !== 'cancelled' && !zoneGuessed);
  const guess = day.venueId ? undefined : likelyZone({ ...day, city: day.city ?? null }, standing);
  await addTourDay(memberWrite, tourId, { ...day, timezone: day.timezone ?? guess });
}

async function addShowOnce(
  memberWrite: MemberWrite,
  tourId: string,
  { note, ...input }: NotedShow,
): Promise<Show | undefined> {
  const booked = await memberWrite.tx.db
    .selectFrom('shows')
    .select('id')
    .where((eb) => eb.and({ tourId, date: input.date, venueId: input.venueId, kind: 'show' }))
    .executeTakeFirst();
  if (booked) return undefined;
  const show = await createShow(memberWrite, { ...input, tourId });
  if (note) await saveNote(await lockShow(memberWrite, show.id), note);
  return show;
}

/** Adds the dates that the tour does not have yet, so sending them twice is harmless. */
export async function addTourDates(
  context: Context,
  actor: Actor,
  tourId: string,
  { shows, days = [], clientId }: Omit<TourDatesInput, 'shows'> & { shows: NotedShow[] },
): Promise<Show[]> {
  await readTour(context.store.db, actor, tourId);
  const added = await writeDayByDay(context, actor, {
    // A day may take its zone from the one before it.
    days: [...shows, ...days.sort((a, b) => a.date.localeCompare(b.date))],
    async write(memberWrite, day) {
      const part = `${day.date}/${'kind' in day ? day.kind : day.venueId}`;
      if (await isRepeat(memberWrite.tx, actor, 'tourDate', { clientId }, part)) return undefined;
      // Its lock on the tour keeps two requests from adding the same date.
      await fitTourAround(memberWrite.tx, actor, tourId, [day.date]);
      return 'kind' in day ? addDayOnce(memberWrite, tourId, day) : addShowOnce(memberWrite, tourId, day);
    },
  });
  return added.filter((show) => show !== undefined);
}
