import { endOfDay, type ShowDay } from '../time/clock';
import { millisecondsOf, type Moment } from '../time/instants';

/** A show is over once its date is, in its own zone, and its last item has ended. */
export function showOverAt(day: ShowDay, scheduleEndsAt: string | null): string {
  const midnight = endOfDay(day);
  return scheduleEndsAt && scheduleEndsAt > midnight ? scheduleEndsAt : midnight;
}

export function isUpcoming(show: { overAt: string }, now: Moment): boolean {
  return Date.parse(show.overAt) > millisecondsOf(now);
}
