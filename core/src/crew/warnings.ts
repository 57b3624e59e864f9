import { datedWorkplace } from '../shows/names';
import type { DayKind } from '../shows/schemas';
import { daysBetween } from '../time/dates';
import { formatMinutes } from '../time/format';
import { minutesBetween } from '../time/instants';
import type { DutyTimes } from './duty';
import type { CrewWarning } from './schemas';

const REST_MINUTES = 8 * 60;
/** Far enough for a call on the eve of a show, and for a flight over the date line. */
export const NEARBY_DAYS = 3;
/** For one person on one show. Someone on 200 shows at once would otherwise have 39,800. */
const WARNINGS_A_DUTY = 3;
/** In the list for a whole tour. */
export const TOUR_WARNINGS_A_SHOW = 50;
/** Places in a person's order of calls, nearest first. */
const NEIGHBOURS = [-1, 1, -2, 2, -3, 3, -4, 4];

/** One person's work and travel on one day. */
export interface Duty extends DutyTimes {
  memberId: string;
  displayName: string;
  showId: string;
  date: string;
  venueName: string;
  /** A show, unless given. */
  kind?: DayKind;
}

function knownEnd({ callTime, scheduleEndsAt }: Duty): string | null {
  return scheduleEndsAt && scheduleEndsAt > callTime ? scheduleEndsAt : null;
}

const inOrder = (duty: Duty, other: Duty): [Duty, Duty] =>
  duty.callTime <= other.callTime ? [duty, other] : [other, duty];

/** The minutes from the end of the earlier to the start of the later. Negative where they overlap. */
export function restBetween(duty: Duty, other: Duty): number {
  const [first, second] = inOrder(duty, other);
  return minutesBetween(knownEnd(first) ?? first.callTime, second.callTime);
}

/** What is wrong, if anything, with one person working both. It is worded for the screen of `duty`'s show. */
export function crewWarning(duty: Duty, other: Duty): CrewWarning | null {
  const [first, second] = inOrder(duty, other);
  const firstEnd = knownEnd(first);
  const rest = restBetween(duty, other);
  const sameDate = first.date === second.date;
  const { memberId, displayName } = duty;
  const warning = { memberId, displayName, otherShowId: other.showId };
  const place = (): string => datedWorkplace(other.venueName, other.date);

  // A day without a schedule has no known end, so it is taken to fill its date.
  if (rest < 0 || (sameDate && !firstEnd)) {
    return {
      ...warning,
      kind: 'double-booked',
      message: `${displayName} is also on ${place()} at the same time`,
    };
  }
  if (sameDate || rest >= REST_MINUTES) return null;
  const before = (other.kind ?? 'show') === 'show' ? 'before their call at' : 'before';
  const side = first === duty ? before : 'after';
  const message = `${displayName} has only ${formatMinutes(rest)} of rest ${side} ${place()}`;
  return { ...warning, kind: 'short-rest', message };
}

/**
 * The warnings on those of one person's duties that are wanted. The duties come by call, and each is compared
 * with the few around it and with the earlier one that ends last, so the work grows only with their number.
 */
export function warningsOf(
  duties: readonly Duty[],
  isWanted: (duty: Duty) => boolean,
): (CrewWarning & { showId: string })[] {
  let endsLast: Duty | undefined;
  return duties.flatMap((duty, index) => {
    const others = new Set([endsLast, ...NEIGHBOURS.map((step) => duties[index + step])]);
    if (!endsLast || (knownEnd(duty) ?? duty.callTime) >= (knownEnd(endsLast) ?? '')) endsLast = duty;
    if (!isWanted(duty)) return [];

    const warnings: CrewWarning[] = [];
    for (const other of others) {
      if (warnings.length === WARNINGS_A_DUTY) break;
      const warning =
        other && Math.abs(daysBetween(duty.date, other.date)) <= NEARBY_DAYS && crewWarning(duty, other);
      if (warning) warnings.push(warning);
    }
    return warnings.map((warning) => ({ ...warning, showId: duty.showId }));
  });
}
