import { DAY_TURNS_AT, type ClockTime } from '../time/clock';
import { DAY_MINUTES } from '../time/dates';
import { HALF_DAY, type WrittenRange, type WrittenTime } from './notation';

/** A night that is still running can go on until then. */
export const NIGHT_ENDS_AT = 8 * 60;

export interface ClockSpan {
  start: ClockTime;
  end: ClockTime | null;
}

/** The morning and the evening reading of a bare time, or the one reading of any other. */
function readingsOf({ minutes, clock }: WrittenTime): number[] {
  if (clock !== 'bare') return [minutes];
  const morning = minutes % HALF_DAY;
  return minutes >= DAY_MINUTES ? [morning + DAY_MINUTES] : [morning, morning + HALF_DAY];
}

/** The first time after `start` at which the clock reads `end`. */
export function endAfter(start: ClockTime, end: WrittenTime): ClockTime {
  const [marked = 0] = readingsOf(end);
  if (marked >= DAY_MINUTES && marked > start) return marked;
  const period = end.clock === 'bare' ? HALF_DAY : DAY_MINUTES;
  return start + ((((end.minutes - start) % period) + period) % period || period);
}

export function spanFrom(start: ClockTime, { end }: WrittenRange): ClockSpan {
  return { start, end: end && endAfter(start, end) };
}

/** What the start could be, as written. Only the shortest forward readings of a range count. */
export function possibleStarts({ start, end }: WrittenRange): number[] {
  const starts = readingsOf(start);
  if (!end) return starts;
  const length = (from: number): number => endAfter(from, end) - from;
  const shortest = Math.min(...starts.map(length));
  return starts.filter((from) => length(from) === shortest);
}

/** A show's day runs past midnight, so its small hours are those of the morning after. */
export function onShowDay(minutes: number): ClockTime {
  return minutes < DAY_TURNS_AT ? minutes + DAY_MINUTES : minutes;
}

/** The same clock reading on the other of the show's date and the morning after. */
export function switchDay({ start, end }: ClockSpan): ClockSpan {
  const shift = start >= DAY_MINUTES ? -DAY_MINUTES : DAY_MINUTES;
  return { start: start + shift, end: end === null ? null : end + shift };
}
