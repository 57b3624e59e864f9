import { clockTimeOf, resolveClockTime, type ClockChoice, type ClockTime, type ShowDay } from '../time/clock';
import { formatDay } from '../time/dates';
import { formatClock, formatMarkedClock, type HourCycle } from '../time/format';
import { toInstant, type Moment } from '../time/instants';
import { dateIn, zoneAbbreviation } from '../time/zones';
import { readTypedEnd, readTypedTime, type TimeContext } from './read';
import { switchDay, type ClockSpan } from './readings';

/** What a time field holds. */
export interface TypedTime {
  text: string;
  /** The saved time while the text is untouched, or the one chosen of a repeated time's two. */
  instant?: string;
  /** Switched from the day on which the text reads. */
  otherDay?: boolean;
}

export const NO_TIME: TypedTime = { text: '' };

export interface FieldContext extends TimeContext {
  day: ShowDay;
  /** Makes this an end: the first such time after that instant. */
  endOf?: string | null;
  /** Whether the text may be a range, such as `10-2pm`. */
  takesRange?: boolean;
}

interface TimeChoice {
  label: string;
  value: TypedTime;
}

export type FieldReading =
  | { kind: 'empty'; message: string }
  | { kind: 'unreadable'; message: string }
  /** Needs AM or PM, or lands in a clock change. `clock` is known in the second case. */
  | { kind: 'open'; message: string; choices: TimeChoice[]; clock: ClockTime | null }
  | { kind: 'set'; instant: string; clock: ClockTime; rangeEnd: ClockTime | null };

const LONGEST_CLOCK_CHANGE = 60;

/** A saved time, which reads back as exactly that instant until it is retyped. */
export function typedTimeOf(moment: Moment | null, day: ShowDay, cycle?: HourCycle): TypedTime {
  if (moment === null) return NO_TIME;
  return { text: formatClock(clockTimeOf(moment, day), cycle), instant: toInstant(moment) };
}

function spanText({ start, end }: ClockSpan, cycle: HourCycle | undefined): string {
  return [start, ...(end === null ? [] : [end])].map((clock) => formatClock(clock, cycle)).join('–');
}

/** What a field must hold to read as this span, on its day. */
export function typedSpan(span: ClockSpan, context: TimeContext): TypedTime {
  const text = spanText(span, context.cycle);
  const reading = readTypedTime(text, context);
  return { text, otherDay: reading.kind === 'read' && reading.start !== span.start };
}

function readSpan(value: TypedTime, context: FieldContext): ClockSpan | FieldReading {
  const { day, cycle, endOf } = context;
  if (endOf) {
    const start = clockTimeOf(endOf, day);
    // Once the clocks go back, an end can read earlier than its start.
    const slack = resolveClockTime(start, day).kind === 'repeated' ? LONGEST_CLOCK_CHANGE : 0;
    const reading = readTypedEnd(value.text, start - slack, cycle, day);
    return reading.kind === 'read' ? { start: reading.end, end: null } : reading;
  }

  const reading = readTypedTime(value.text, context);
  if (reading.kind === 'unreadable') return reading;
  const span = reading.kind === 'ask' ? reading.choices[0] : reading;
  if (span.end !== null && !context.takesRange) return { kind: 'unreadable', message: 'Type one time here' };
  if (reading.kind === 'read') {
    const read = { start: span.start, end: span.end };
    return value.otherDay ? switchDay(read) : read;
  }
  const choices = reading.choices.map((choice) => ({
    label: formatMarkedClock(choice.start, cycle),
    value: { text: spanText(choice, cycle) },
  }));
  return { kind: 'open', message: 'AM or PM?', choices, clock: null };
}

export function readField(value: TypedTime, context: FieldContext): FieldReading {
  const { day, cycle, endOf } = context;
  const set = (instant: string, rangeEnd: ClockTime | null): FieldReading =>
    endOf && instant <= endOf
      ? { kind: 'unreadable', message: 'The end must come after the start' }
      : { kind: 'set', instant, clock: clockTimeOf(instant, day), rangeEnd };
  if (!value.text.trim()) return { kind: 'empty', message: 'Type a time, such as 8a or 7:30pm' };

  const span = readSpan(value, context);
  if (value.instant) return set(value.instant, 'kind' in span ? null : span.end);
  if ('kind' in span) return span;
  const reading = resolveClockTime(span.start, day);
  if (reading.kind === 'exact') return set(reading.instant, span.end);

  const offer = ({ instant, label }: ClockChoice): TimeChoice => ({
    label,
    value: { text: spanText({ ...span, start: clockTimeOf(instant, day) }, cycle), instant },
  });
  const instants = reading.kind === 'skipped' ? [reading.suggestion] : reading.choices;
  const choices = instants.filter(({ instant }) => !endOf || instant > endOf).map(offer);
  return { kind: 'open', message: reading.reason, choices, clock: span.start };
}

export function instantOf(reading: FieldReading): string | null {
  return reading.kind === 'set' ? reading.instant : null;
}

/** The same clock time on the other of the show's date and the morning after. */
export function onOtherDay(value: TypedTime, context: FieldContext): TypedTime {
  if (!value.instant) return { ...value, otherDay: !value.otherDay };
  const wanted = switchDay({ start: clockTimeOf(value.instant, context.day), end: null }).start;
  const retyped = readField({ text: value.text }, context);
  return { text: value.text, otherDay: !('clock' in retyped && retyped.clock === wanted) };
}

/** How a field says what it read: "1:00 AM +1 · Sat Mar 13 (CST)". */
export function describeInstant(instant: string, day: ShowDay, cycle?: HourCycle): string {
  const time = formatMarkedClock(clockTimeOf(instant, day), cycle);
  return `${time} · ${formatDay(dateIn(instant, day.timezone))} (${zoneAbbreviation(instant, day.timezone)})`;
}
