import { milliseconds, type Duration } from 'date-fns';

/** A stored instant moved by elapsed time, whatever zone the server is in. Negative goes back. */
export function later(instant: string, duration: Duration): string {
  return new Date(Date.parse(instant) + milliseconds(duration)).toISOString();
}
