import { DAY_TURNS_AT, type ClockTime, type ShowDay } from '../time/clock';
import { DAY_MINUTES } from '../time/dates';
import type { HourCycle } from '../time/format';
import { HALF_DAY, parseRange, singleSpaced, type WrittenRange, type WrittenTime } from './notation';
import { endAfter, NIGHT_ENDS_AT, onShowDay, possibleStarts, spanFrom, type ClockSpan } from './readings';
import { withShortZoneNames, ZONE_PATTERN, zoneAdvice, zoneNamed } from './zones';

/** Room for a range, a label and a stage. */
export const TYPED_LIMIT = 300;
const ENDS_WITH_ZONE = new RegExp(`${ZONE_PATTERN}$`, 'i');

/** What settles AM or PM when it was not typed. */
export interface TimeContext {
  /** The old time, when editing. */
  near?: ClockTime | null;
  /** The start of the item before, when adding. */
  after?: ClockTime | null;
  /** The typist's clock. On the 24-hour one, `10:30` is what it says. */
  cycle?: HourCycle;
  /** The clocks to which a time that names another zone is converted. */
  day?: ShowDay;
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

/** Once the schedule is past midnight, an early morning after its last item belongs to the same night. */
function onDayAfter(last: ClockTime | null | undefined, minutes: number): ClockTime {
  const continuesNight =
    typeof last === 'number' &&
    last >= DAY_MINUTES &&
    minutes < NIGHT_ENDS_AT &&
    minutes + DAY_MINUTES >= last;
  return continuesNight ? minutes + DAY_MINUTES : onShowDay(minutes);
}

function settle(starts: number[], { near, after }: TimeContext): ClockTime | undefined {
  if (typeof near === 'number') {
    const distance = (clock: ClockTime): number => Math.abs(clock - near);
    return starts.map((start) => onDayOf(near, start)).sort((a, b) => distance(a) - distance(b))[0];
  }
  const [only, other] = starts;
  if (only !== undefined && other === undefined) return onDayAfter(after, only);
  if (typeof after !== 'number') return undefined;
  // Once midnight is on the schedule, 12:00 can only be meant as noon.
  if (after >= DAY_MINUTES && starts[0] === 0) return HALF_DAY;
  return starts
    .map(onShowDay)
    .sort((a, b) => a - b)
    .find((clock) => clock >= after);
}

/** Reads with the show's clocks `shift` minutes ahead of those that the text was written by. */
function readShifted(
  written: WrittenRange,
  shift: number,
  context: TimeContext,
): Exclude<TimeReading, Unreadable> {
  const range = {
    start: onOwnClock(written.start, context.cycle),
    end: written.end && onOwnClock(written.end, context.cycle),
  };
  const spanAt = (start: ClockTime): ClockSpan => {
    const { end } = spanFrom(start - shift, range);
    return { start, end: end === null ? null : end + shift };
  };
  const starts = possibleStarts(range).map((minutes) =>
    minutes >= DAY_MINUTES ? minutes + shift : (minutes + shift + DAY_MINUTES) % DAY_MINUTES,
  );
  const start = settle(starts, context);
  if (start !== undefined) return { kind: 'read', ...spanAt(start) };
  const [am = 0, pm = 0] = starts.map((minutes) => onDayAfter(context.after, minutes));
  return { kind: 'ask', choices: [spanAt(am), spanAt(pm)] };
}

/** Gives `read` the minutes to add for the zone that was named, and refuses where that would be a guess. */
function inZone(
  name: string | undefined,
  day: ShowDay | undefined,
  read: (shift: number) => Exclude<TimeReading, Unreadable>,
): TimeReading {
  if (!name) return read(0);
  if (!day) return UNREADABLE;
  const refusal = (reason: string): Unreadable => ({
    kind: 'unreadable',
    message: `${reason}. ${zoneAdvice(day)}`,
  });
  const zone = zoneNamed(name.toUpperCase(), day);
  if (!zone) return refusal(`Leave out “${name}”`);
  const reading = read(zone.shift);
  const spans = reading.kind === 'ask' ? reading.choices : [reading];
  const holds = spans.every(({ start, end }) => zone.holdsAt(start) && zone.holdsAt(end ?? start));
  return holds ? reading : refusal('The clocks change that night');
}

export function readRange(written: WrittenRange, context: TimeContext, zoneName?: string): TimeReading {
  return inZone(zoneName, context.day, (shift) => readShifted(written, shift, context));
}

function parseTyped(text: string): { range: WrittenRange | null; zoneName?: string } {
  if (text.length > TYPED_LIMIT) return { range: null };
  const typed = withShortZoneNames(singleSpaced(text));
  const named = ENDS_WITH_ZONE.exec(typed);
  return { range: parseRange(typed.slice(0, named?.index)), zoneName: named?.[1] };
}

/** Reads a time (`7p`, `2000`, `21h30`, `noon`, `25:00`, `7pm ET`) or a range (`10-2pm`). */
export function readTypedTime(text: string, context: TimeContext = {}): TimeReading {
  const { range, zoneName } = parseTyped(text);
  return range ? readRange(range, context, zoneName) : UNREADABLE;
}

/** Reads an end typed in a field of its own: the first such time after the start. */
export function readTypedEnd(
  text: string,
  start: ClockTime,
  cycle?: HourCycle,
  day?: ShowDay,
): { kind: 'read'; end: ClockTime } | Unreadable {
  const { range, zoneName } = parseTyped(text);
  if (!range || range.end) return UNREADABLE;
  const written = onOwnClock(range.start, cycle);
  const reading = inZone(zoneName, day, (shift) => ({
    kind: 'read',
    start: endAfter(start - shift, written) + shift,
    end: null,
  }));
  if (reading.kind === 'read') return { kind: 'read', end: reading.start };
  return reading.kind === 'unreadable' ? reading : UNREADABLE;
}
