import { formatDay } from '../time/dates';
import { formatMinutes } from '../time/format';
import { minutesBetween } from '../time/instants';
import type { CrewWarning } from './schemas';

const REST_MINUTES = 8 * 60;

/** One person's day on one show: from their call to the end of its schedule. */
export interface Duty {
  memberId: string;
  displayName: string;
  showId: string;
  date: string;
  venueName: string;
  callTime: string;
  scheduleEndsAt: string | null;
}

function knownEnd({ callTime, scheduleEndsAt }: Duty): string | null {
  return scheduleEndsAt && scheduleEndsAt > callTime ? scheduleEndsAt : null;
}

/** What is wrong, if anything, with one person working both. It is worded for the screen of `duty`'s show. */
export function crewWarning(duty: Duty, other: Duty): CrewWarning | null {
  const [first, second] = duty.callTime <= other.callTime ? [duty, other] : [other, duty];
  const firstEnd = knownEnd(first);
  const rest = minutesBetween(firstEnd ?? first.callTime, second.callTime);
  const sameDate = first.date === second.date;
  const { memberId, displayName } = duty;
  const warning = { memberId, displayName, otherShowId: other.showId };
  const place = `${other.venueName} on ${formatDay(other.date)}`;

  // A day without a schedule has no known end, so it is taken to fill its date.
  if (rest < 0 || (sameDate && !firstEnd)) {
    return {
      ...warning,
      kind: 'double-booked',
      message: `${displayName} is also on ${place} at the same time`,
    };
  }
  if (sameDate || rest >= REST_MINUTES) return null;
  const side = first === duty ? 'before their call at' : 'after';
  const message = `${displayName} has only ${formatMinutes(rest)} of rest ${side} ${place}`;
  return { ...warning, kind: 'short-rest', message };
}
