// A shift's start and end are read together, since either may say what the other's AM or PM is.
import { clockTimeOf, DAY_TURNS_AT, type ClockTime } from '../time/clock';
import { DAY_MINUTES } from '../time/dates';
import type { HourCycle } from '../time/format';
import { instantOf, readField, type FieldContext, type TypedTime } from '../typed-time/field';
import { parseRange } from '../typed-time/notation';
import { readRange, readTypedEnd } from '../typed-time/read';
import { endAfter } from '../typed-time/readings';
import type { WorkedShow } from './schemas';

/** A start this near the person's call is taken to be that call, unless the shift would be longer than any is. */
const NEAR_CALL_MINUTES = 2 * 60;
const LONGEST_LIKELY_MINUTES = 19 * 60;
const ONE_PM = 13 * 60;

type TypedTimes = Record<'start' | 'end', TypedTime>;

/** Someone who writes `18:10` or `22:00` means the `10:30` beside it as it stands. */
function cycleOfPair({ start, end }: TypedTimes, own: HourCycle): HourCycle {
  return [start, end].some(({ text }) => parseRange(text)?.start.clock === 24) ? 24 : own;
}

/** The start at the call, or as it stands before `22:00`, or else that of the shortest shift. Null where only the person can say. */
function likeliestStart(typed: TypedTimes, call: ClockTime | null, cycle: HourCycle): ClockTime | null {
  const [start, end] = [parseRange(typed.start.text)?.start, parseRange(typed.end.text)?.start];
  if (!start || !end) return call;
  const alone = readRange({ start, end: null }, { near: call, cycle });
  const isAtCall =
    call !== null &&
    alone.kind === 'read' &&
    Math.abs(alone.start - call) <= NEAR_CALL_MINUTES &&
    endAfter(alone.start, end) - alone.start <= LONGEST_LIKELY_MINUTES;
  if (isAtCall) return alone.start;
  const asItStands =
    start.clock === 'bare' &&
    start.minutes >= DAY_TURNS_AT &&
    end.clock === 24 &&
    end.minutes >= ONE_PM &&
    end.minutes - start.minutes <= LONGEST_LIKELY_MINUTES;
  if (asItStands) return start.minutes;
  const pair = readRange({ start, end }, { near: call, cycle });
  return pair.kind === 'read' ? pair.start : null;
}

/** The first such time after the start. Switched to the next day, it is the first such time on that day. */
function likeliestEnd({ text, otherDay }: TypedTime, context: FieldContext): ClockTime | null {
  const first = readField({ text }, context);
  const clock = 'clock' in first ? first.clock : null;
  if (clock === null || clock >= DAY_MINUTES || !otherDay) return clock;
  const nextDay = readTypedEnd(text, DAY_MINUTES - 1, context.cycle, context.day);
  return nextDay.kind === 'read' ? nextDay.end - DAY_MINUTES : clock;
}

/** How each field reads its text. Each is told the time that the pair implies, and can switch its day from there. */
export function timeContexts(
  show: WorkedShow,
  typed: TypedTimes,
  cycle: HourCycle,
): Record<keyof TypedTimes, FieldContext> {
  const call = show.myCallTime === null ? null : clockTimeOf(show.myCallTime, show);
  const written = cycleOfPair(typed, cycle);
  const start = { day: show, cycle, near: likeliestStart(typed, call, written) };
  const endOf = instantOf(readField(typed.start, start));
  const near = likeliestEnd(typed.end, { day: show, cycle: written, endOf });
  return { start, end: { day: show, cycle, near } };
}
