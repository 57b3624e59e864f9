import { z } from 'zod';
import { startOfDay } from '../time/clock';
import { daysBetween } from '../time/dates';
import type { HourCycle } from '../time/format';
import { dateIn } from '../time/zones';
import { NO_TIME, readField, typedTimeOf, type TypedTime } from '../typed-time/field';
import { findSpanProblem, hoursOf } from './hours';
import { timeEntryValues, type TimeEntryValues, type WorkedShow } from './schemas';
import { isUnlogged } from './sheet';
import type { CrewDay } from './sheet-schemas';
import { timeContexts } from './times';

/** A time entry as it is typed. */
export interface HoursForm {
  showId: string;
  start: TypedTime;
  end: TypedTime;
  breakMinutes: number | null;
  note: string;
}

/** The show that someone is most likely logging, of a list that is latest first: the last one called. */
export function likeliestShow(shows: readonly WorkedShow[], now: string): WorkedShow | undefined {
  return shows.find((show) => (show.myCallTime ?? startOfDay(show)) <= now) ?? shows[shows.length - 1];
}

/** Today's or yesterday's day that is over and not logged, of days that are earliest first. */
export function dayToLog(days: readonly CrewDay[], now: string): CrewDay | undefined {
  return days
    .filter((day) => isUnlogged(day, now) && daysBetween(day.date, dateIn(now, day.timezone)) <= 1)
    .pop();
}

/** The call and the day's end. A day that is already logged starts empty, since the same hours would overlap. */
export function suggestedTimes(
  show: WorkedShow | undefined,
  days: readonly CrewDay[],
  cycle: HourCycle,
): Pick<HoursForm, 'start' | 'end'> {
  const day = days.find(({ showId, date }) => showId === show?.id && date === show.date);
  if (!show || day?.dueAt === null) return { start: NO_TIME, end: NO_TIME };
  return {
    start: typedTimeOf(day?.shift?.start ?? show.myCallTime, show, cycle),
    end: typedTimeOf(day?.shift?.end ?? null, show, cycle),
  };
}

export function hoursFormSchema(
  shows: readonly WorkedShow[],
  cycle: HourCycle,
): z.ZodType<TimeEntryValues, HoursForm> {
  return z
    .custom<HoursForm>()
    .transform((form, check): TimeEntryValues => {
      const refuse = (field: keyof HoursForm, message: string): never => {
        check.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      };
      const show = shows.find(({ id }) => id === form.showId);
      if (!show) return refuse('showId', 'Choose a show');

      const contexts = timeContexts(show, form, cycle);
      const start = readField(form.start, contexts.start);
      if (start.kind !== 'set') return refuse('start', start.message);
      const end = readField(form.end, contexts.end);
      if (end.kind !== 'set') return refuse('end', end.message);

      const values = {
        ...form,
        start: start.instant,
        end: end.instant,
        breakMinutes: form.breakMinutes ?? 0,
      };
      const problem = findSpanProblem(values);
      return problem ? refuse(problem.field, problem.message) : values;
    })
    .pipe(timeEntryValues);
}

/** The hours that the form adds up to so far, or null while it is incomplete or wrong. */
export function previewHours(schema: z.ZodType<TimeEntryValues, HoursForm>, form: HoursForm): number | null {
  const { data } = schema.safeParse({ ...form, note: '' });
  return data ? hoursOf(data) : null;
}
