import { endOfDay, type ShowDay } from '../time/clock';
import { millisecondsOf, type Moment } from '../time/instants';
import { dateIn } from '../time/zones';

/** A show is over once its date is, in its own zone, and its last item has ended. */
export function showOverAt(day: ShowDay, scheduleEndsAt: string | null): string {
  const midnight = endOfDay(day);
  return scheduleEndsAt && scheduleEndsAt > midnight ? scheduleEndsAt : midnight;
}

export function isUpcoming(show: { overAt: string }, now: Moment): boolean {
  return Date.parse(show.overAt) > millisecondsOf(now);
}

/** The date that a tour is on, by the clocks of its first day that is not over. Its days are in date order. */
export function dateOnTour(days: (ShowDay & { overAt: string })[], now: Moment): string | undefined {
  const day = days.find((each) => isUpcoming(each, now));
  return day && [day.date, dateIn(now, day.timezone)].sort()[0];
}
