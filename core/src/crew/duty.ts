import { isForEveryone, isMeantFor, type CrewPerson } from '../schedule/audience';
import { scheduleEnd } from '../schedule/items';
import { isJourney } from '../schedule/journeys';
import type { ScheduleItem } from '../schedule/schemas';
import type { DayKind } from '../shows/schemas';

/** One person's place on one day. */
export interface Seat extends CrewPerson {
  kind: DayKind;
  callTime: string | null;
  /** The call came from the tour's rules, and not from someone who set it on this day. */
  hasTourCall: boolean;
  /** A party is on this day, and this person is not in it. */
  isLocal: boolean;
}

export interface DutyTimes {
  /** Their call, or their first departure if that is earlier. */
  callTime: string;
  scheduleEndsAt: string | null;
}

/** The party gets a call on every day that has an item, but dinner on a day off is not work. */
export const isAtLeisure = ({ kind, hasTourCall }: Seat): boolean => kind === 'off' && hasTourCall;

function takes(journey: ScheduleItem, seat: Seat): boolean {
  return isForEveryone(journey) ? !seat.isLocal : isMeantFor(journey, seat);
}

/** When someone is not resting: they work or travel. Other people's journeys do not count. Null for a free day. */
export function dutyTimes(seat: Seat, items: readonly ScheduleItem[]): DutyTimes | null {
  const journeys = items.filter((item) => isJourney(item) && takes(item, seat));
  const working = !isAtLeisure(seat);
  const work = working ? items.filter((item) => !isJourney(item)) : [];
  const starts = [
    ...(working && seat.callTime ? [seat.callTime] : []),
    ...journeys.map(({ startsAt }) => startsAt),
  ];
  const [callTime] = starts.sort();
  return callTime ? { callTime, scheduleEndsAt: scheduleEnd([...work, ...journeys]) } : null;
}
