// What the schedule says of someone's hours. The form starts from it, and an entry is compared with it.
import { dutyTimes, type Seat } from '../crew/duty';
import type { ScheduleItem } from '../schedule/schemas';
import { clockMinutesBetween } from '../schedule/stamps';
import { MINUTE_MS } from '../time/dates';
import { formatMinutes } from '../time/format';
import { millisecondsOf, toInstant } from '../time/instants';
import { findSpanProblem, hoursOf } from './hours';
import type { TimeEntry } from './schemas';
import type { Shift, Work } from './sheet-schemas';

const FAR_MINUTES = 60;
/** A plan often ends with the start of load out. */
const FAR_FROM_PLAN_MINUTES = 3 * 60;

/** From their call to the day's real end, or to its planned end until that is marked. */
export function shiftOf(seat: Seat, items: readonly ScheduleItem[]): Shift | null {
  const asItRan = items.map((item) => (item.endedAt ? { ...item, endsAt: item.endedAt } : item));
  const times = dutyTimes(seat, asItRan);
  if (!times) return null;
  const { callTime: start, scheduleEndsAt: last } = times;
  const end = last && toInstant(Math.floor(millisecondsOf(last) / MINUTE_MS) * MINUTE_MS);
  if (!end || findSpanProblem({ start, end, breakMinutes: 0 })) return { start, end: null, endIsReal: false };
  return { start, end, endIsReal: items.some(({ endedAt }) => endedAt === last) };
}

/** The hours that a shift would be logged as, with no break. */
export function plannedWork(showDate: string, shift: Shift | null): Work[] {
  if (!shift?.end) return [];
  const { start, end } = shift;
  return [{ showDate, start, hours: hoursOf({ start, end, breakMinutes: 0 }) }];
}

function distance(verb: string, time: string, name: string, expected: string, far: number): string[] {
  const minutes = clockMinutesBetween(expected, time);
  if (Math.abs(minutes) <= far) return [];
  return [`${verb} ${formatMinutes(Math.abs(minutes))} ${minutes < 0 ? 'before' : 'after'} ${name}`];
}

/** `sameDay` is all that the person logged for this day. A split day is compared by its first start and last end. */
export function remarksOn(
  entry: TimeEntry,
  sameDay: readonly TimeEntry[],
  shift: Shift | null | undefined,
  now: string,
): string[] {
  const remarks = [
    ...(entry.overlap ? ['Overlaps another entry'] : []),
    ...(entry.end > now ? ['Has not ended yet'] : []),
  ];
  if (!shift) return [...remarks, 'Has no call to compare with'];
  if (sameDay.every(({ start }) => start >= entry.start))
    remarks.push(...distance('Starts', entry.start, 'the call', shift.start, FAR_MINUTES));
  if (shift.end && sameDay.every(({ end }) => end <= entry.end)) {
    const [name, far] = shift.endIsReal
      ? ['the real end', FAR_MINUTES]
      : ['the planned end', FAR_FROM_PLAN_MINUTES];
    remarks.push(...distance('Ends', entry.end, name, shift.end, far));
  }
  return remarks;
}
