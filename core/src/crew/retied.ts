import { sortedByTime } from '../schedule/order';
import { minutesBetween } from '../time/instants';
import { followingCallTime } from './calls';
import { minutesBefore, type Follows } from './schemas';

export interface Anchor {
  id: string;
  label: string;
  startsAt: string;
}

export interface TiedCall {
  callTime: string;
  follows: Follows | null;
}

export interface RetiedCall<Call> {
  call: Call;
  callTime: string;
  /** Null where no item is left within a call's reach. */
  follows: (Follows & { label: string }) | null;
}

/**
 * What becomes of the calls whose items a template or import removes. One that followed the start of the day
 * follows its new start. Any other keeps its time and follows the next item, so that a push still carries it.
 */
export function callsRetied<Call extends TiedCall>(
  calls: readonly Call[],
  before: readonly Anchor[],
  after: readonly Anchor[],
): RetiedCall<Call>[] {
  const keptIds = new Set(after.map(({ id }) => id));
  const removed = new Map(before.filter(({ id }) => !keptIds.has(id)).map((item) => [item.id, item]));
  const opening = sortedByTime(before)[0]?.startsAt;
  const day = sortedByTime(after);

  return calls.flatMap((call): RetiedCall<Call> | [] => {
    const gone = call.follows && removed.get(call.follows.itemId);
    if (!call.follows || !gone) return [];
    const opened = gone.startsAt === opening;
    const item = opened ? day[0] : (day.find(({ startsAt }) => startsAt >= gone.startsAt) ?? day.at(-1));
    const lead = item && (opened ? call.follows.minutesBefore : minutesBetween(call.callTime, item.startsAt));
    const { data } = minutesBefore.safeParse(lead);
    if (!item || data === undefined) return { call, callTime: call.callTime, follows: null };
    const follows = { itemId: item.id, minutesBefore: data, label: item.label };
    return { call, callTime: followingCallTime(item, data), follows };
  });
}
