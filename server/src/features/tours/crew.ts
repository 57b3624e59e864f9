import { sortedByTime } from '@crew/core/schedule/order';
import type { TourCrewInput, TourCrewResult } from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import { lockShow, type LockedShow } from '../../access/show-locks';
import type { Context } from '../../context';
import { isRepeat } from '../../store/once';
import { listAssignments } from '../calls/queries';
import { assignCrew } from '../crew/assignments';
import { openSchedule } from '../schedule/change';
import { chosenShowIds } from './chosen-shows';
import { writeDayByDay } from './day-by-day';
import { readTour } from './queries';

/** Each call follows the day's first item. Whoever is already on the show keeps their role and call. */
async function assignDay(
  locked: LockedShow,
  { crew, minutesBefore, clientId }: TourCrewInput,
): Promise<TourCrewResult> {
  const open = await openSchedule(locked);
  const onShow = new Set((await listAssignments(open.tx.db, open.show.id)).map(({ memberId }) => memberId));
  const joining = crew.filter(({ memberId }) => !onShow.has(memberId));
  const [first] = sortedByTime(open.items);
  if (!first) return { assigned: 0, unscheduled: joining.length > 0 ? [open.show] : [] };
  if (await isRepeat(open.tx, open.actor, 'tourCrew', { clientId }, open.show.id))
    return { assigned: 0, unscheduled: [] };
  const calls = joining.map((person) => ({ ...person, follows: { itemId: first.id, minutesBefore } }));
  await assignCrew(open, calls);
  return { assigned: calls.length, unscheduled: [] };
}

export async function assignTourCrew(
  context: Context,
  actor: Actor,
  tourId: string,
  input: TourCrewInput,
): Promise<TourCrewResult> {
  const { db } = context.store;
  await readTour(db, actor, tourId);
  const results = await writeDayByDay(context, actor, {
    days: await chosenShowIds(db, actor, { tourId, showIds: input.showIds }, input.crew.length),
    write: async (memberWrite, showId) => assignDay(await lockShow(memberWrite, showId), input),
  });
  return {
    assigned: results.reduce((sum, { assigned }) => sum + assigned, 0),
    unscheduled: results.flatMap(({ unscheduled }) => unscheduled),
  };
}
