import { DAY_MINUTES } from '../time/dates';
import { minutesBetween } from '../time/instants';

export const ENTRY_LIMIT_MINUTES = DAY_MINUTES;
export const QUARTERS_PER_HOUR = 4;

export interface WorkedSpan {
  start: string;
  end: string;
  breakMinutes: number;
}

interface SpanProblem {
  field: keyof WorkedSpan;
  message: string;
}

/** Why this span cannot be a time entry, or null if it can. */
export function findSpanProblem({ start, end, breakMinutes }: WorkedSpan): SpanProblem | null {
  const elapsed = minutesBetween(start, end);
  if (elapsed <= 0) return { field: 'end', message: 'The end must come after the start' };
  if (elapsed > ENTRY_LIMIT_MINUTES)
    return { field: 'end', message: 'An entry can be at most 24 hours long' };
  if (breakMinutes > elapsed) {
    return { field: 'breakMinutes', message: 'The break cannot be longer than the time worked' };
  }
  return null;
}

/** Whole elapsed minutes less the break, to the nearest quarter of an hour. */
export function hoursOf({ start, end, breakMinutes }: WorkedSpan): number {
  const worked = Math.floor(minutesBetween(start, end)) - breakMinutes;
  return Math.round((worked / 60) * QUARTERS_PER_HOUR) / QUARTERS_PER_HOUR;
}
