import { milliseconds } from 'date-fns/milliseconds';
import { MINUTE_MS } from './dates';

/** A moment: ISO 8601 text as the API sends it, milliseconds since 1970, or a Date. */
export type Moment = string | number | Date;

export function millisecondsOf(moment: Moment): number {
  return typeof moment === 'string' ? Date.parse(moment) : moment.valueOf();
}

/** ISO 8601 in UTC with milliseconds, which sorts as text. */
export function toInstant(moment: Moment): string {
  return new Date(moment).toISOString();
}

export function addMinutes(moment: Moment, minutes: number): string {
  return toInstant(millisecondsOf(moment) + Math.round(minutes * MINUTE_MS));
}

/** Moved by elapsed time, whatever the clocks do. Negative goes back. */
export function later(moment: Moment, duration: Parameters<typeof milliseconds>[0]): string {
  return toInstant(millisecondsOf(moment) + milliseconds(duration));
}

/** Elapsed time, whatever the clocks did meanwhile. Negative when `to` is earlier. */
export function minutesBetween(from: Moment, to: Moment): number {
  return (millisecondsOf(to) - millisecondsOf(from)) / MINUTE_MS;
}
