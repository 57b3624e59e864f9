import { DAY_TURNS_AT, type ClockTime } from '../time/clock';
import { DAY_MINUTES } from '../time/dates';
import type { HourCycle } from '../time/format';
import { HALF_DAY, parseRange, type WrittenRange, type WrittenTime } from './notation';
import { endAfter, onShowDay, possibleStarts, spanFrom, type ClockSpan } from './readings';

/** What settles AM or PM when it was not typed. */
export interface TimeContext {
  /** The old time, when editing. */
  near?: ClockTime | null;
  /** The start of the item before, when adding. */
  after?: ClockTime | null;
  /** The typist's clock. On the 24-hour one, `10:30` is what it says. */
  cycle?: HourCycle;
}

export interface Unreadable {
  kind: 'unreadable';
  message: string;
}

export type TimeReading =
  ({ kind: 'read' } & ClockSpan) | { kind: 'ask'; choices: [am: ClockSpan, pm: ClockSpan] } | Unreadable;

const UNREADABLE: Unreadable = { kind: 'unreadable', message: 'Type a time, such as 8a, 7:30pm or 20:00' };

function onOwnClock(time: WrittenTime, cycle: HourCycle | undefined): WrittenTime {
  return cycle === 24 && time.clock === 'bare' && time.inFull ? { ...time, clock: 24 } : time;
}

/** A time that was put on another day than its usual one stays there when it is retyped a little off. */
function onDayOf(old: ClockTime, minutes: number): ClockTime {
  const usual = onShowDay(minutes);
  if (minutes >= DAY_MINUTES || (old >= DAY_TURNS_AT && old < DAY_TURNS_AT + DAY_MINUTES)) return usual;
  const closest = minutes + Math.round((old - minutes) / DAY_MINUTES) * DAY_MINUTES;
  return Math.abs(closest - old) <= DAY_TURNS_AT ? closest : usual;
}

function settle(starts: number[], { near, after }: TimeContext): ClockTime | undefined {
  if (typeof near === 'number') {
    const distance = (clock: ClockTime): number => Math.abs(clock - near);
    return starts.map((start) => onDayOf(near, start)).sort((a, b) => distance(a) - distance(b))[0];
  }
  const clocks = starts.map(onShowDay).sort((a, b) => a - b);
  if (clocks.length === 1) return clocks[0];
  if (typeof after !== 'number') return undefined;
  // Once midnight is on the schedule, 12:00 can only be meant as noon.
  if (after >= DAY_MINUTES && starts[0] === 0) return HALF_DAY;
  return clocks.find((clock) => clock >= after);
}

export function readRange(written: WrittenRange, context: TimeContext): Exclude<TimeReading, Unreadable> {
  const range = {
    start: onOwnClock(written.start, context.cycle),
    end: written.end && onOwnClock(written.end, context.cycle),
  };
  const starts = possibleStarts(range);
  const start = settle(starts, context);
  if (start !== undefined) return { kind: 'read', ...spanFrom(start, range) };
  const [am = 0, pm = 0] = starts.map(onShowDay);
  return { kind: 'ask', choices: [spanFrom(am, range), spanFrom(pm, range)] };
}

/** Reads a time (`7p`, `2000`, `21h30`, `noon`, `25:00`) or a range (`10-2pm`). */
export function readTypedTime(text: string, context: TimeContext = {}): TimeReading {
  const range = parseRange(text);
  return range ? readRange(range, context) : UNREADABLE;
}

/** Reads an end typed in a field of its own: the first such time after the start. */
export function readTypedEnd(
  text: string,
  start: ClockTime,
  cycle?: HourCycle,
): { kind: 'read'; end: ClockTime } | Unreadable {
  const range = parseRange(text);
  if (!range || range.end) return UNREADABLE;
  return { kind: 'read', end: endAfter(start, onOwnClock(range.start, cycle)) };
}
