import { z } from 'zod';
import { startOfDay } from '../time/clock';
import type { HourCycle } from '../time/format';
import { readField, type TypedTime } from '../typed-time/field';
import { findSpanProblem, hoursOf } from './hours';
import { timeEntryValues, type TimeEntryValues, type WorkedShow } from './schemas';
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
