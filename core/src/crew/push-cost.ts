import { groupedBy } from '../grouped-by';
import { listNames } from '../list-names';
import type { ScheduleItem } from '../schedule/schemas';
import { datedWorkplace } from '../shows/names';
import { formatMinutes } from '../time/format';
import { callsMovedBy } from './calls';
import { dutyTimes, type Seat } from './duty';
import type { Assignment, DutyInContext } from './schemas';
import { crewWarning, restBetween, type Duty } from './warnings';

/** The people whom a push leaves with the same short rest. */
export interface RestCost {
  names: string[];
  /** Zero where the two days would overlap. */
  minutes: number;
  /** "before The Foundry on Sat Mar 13" */
  when: string;
}

/** Gives a seat the call that it has with these items. */
export function seatsWith(items: readonly ScheduleItem[], crew: readonly Assignment[]): (seat: Seat) => Seat {
  const calls = new Map(callsMovedBy(crew, items).map(({ call, callTime }) => [call.memberId, callTime]));
  return (seat) => ({ ...seat, callTime: calls.get(seat.memberId) ?? seat.callTime });
}

function dutiesWith(
  items: readonly ScheduleItem[],
  crew: readonly Assignment[],
): (own: DutyInContext) => Duty {
  const seated = seatsWith(items, crew);
  return ({ duty, seat }) => ({ ...duty, ...dutyTimes(seated(seat), items) });
}

/** Whose rest a change to a schedule makes short, or shorter still. The least rest comes first. */
export function restCosts(
  duties: readonly DutyInContext[],
  crew: readonly Assignment[],
  before: readonly ScheduleItem[],
  after: readonly ScheduleItem[],
): RestCost[] {
  const [dutyBefore, dutyAfter] = [dutiesWith(before, crew), dutiesWith(after, crew)];
  const losses = duties.flatMap((own) => {
    const [was, duty] = [dutyBefore(own), dutyAfter(own)];
    return own.others.flatMap((other) => {
      const minutes = restBetween(duty, other);
      const isShort = minutes < 0 || crewWarning(duty, other)?.kind === 'short-rest';
      if (!isShort || minutes >= restBetween(was, other)) return [];
      const side = duty.callTime <= other.callTime ? 'before' : 'after';
      const when = `${side} ${datedWorkplace(other.venueName, other.date)}`;
      return { name: duty.displayName, minutes: Math.max(0, minutes), when };
    });
  });
  return [...groupedBy(losses, ({ minutes, when }) => `${minutes} ${when}`).values()]
    .flatMap(([first, ...others]) =>
      first
        ? { names: [first, ...others].map(({ name }) => name), minutes: first.minutes, when: first.when }
        : [],
    )
    .sort((one, other) => one.minutes - other.minutes);
}

/** "Sam Reyes and 4 more would have only 7 h 40 min of rest before The Foundry on Sat Mar 13" */
export function describeRestCost({ names, minutes, when }: RestCost, namesShown?: number): string {
  const rest = minutes > 0 ? `only ${formatMinutes(minutes)} of rest` : 'no rest';
  return `${listNames(names, namesShown)} would have ${rest} ${when}`;
}
