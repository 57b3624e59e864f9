import { sameDay } from '@crew/core/time/clock';
import type { WorkedDay } from '@crew/core/timesheets/schemas';
import type { Db } from '../../store/store';
import { revisionsAfter } from '../schedule/history';

/** Hours can wait on a device while their show is moved. They then keep the day that they were typed for. */
export async function dayWorked(
  db: Db,
  showId: string,
  current: WorkedDay,
  seen?: WorkedDay,
): Promise<WorkedDay> {
  if (!seen) return current;
  const day = { date: seen.showDate, timezone: seen.timezone };
  if (sameDay(day, { date: current.showDate, timezone: current.timezone })) return current;
  const revisions = await revisionsAfter(db, showId, 0);
  return revisions.some(({ movedFrom }) => movedFrom && sameDay(movedFrom, day)) ? seen : current;
}
