import { labelKey } from '../schedule/items';
import { sortedByTime } from '../schedule/order';
import { minutesBetween } from '../time/instants';
import { followingCallTime } from './calls';
import { minutesBefore, type Assignment, type Follows, type TourCall } from './schemas';

export interface Anchor {
  id: string;
  label: string;
  startsAt: string;
}

export type TiedCall = Pick<Assignment, 'callTime' | 'follows' | 'tourCall'>;

export interface RetiedCall<Call> {
  call: Call;
  callTime: string | null;
  /** Null where no item is left within a call's reach. */
  follows: (Follows & { label: string }) | null;
}

type Tie = Omit<RetiedCall<never>, 'call'>;

const PARTY_CALL = /^(lobby|bus|van|coach|hotel)call/;

/** A lobby or bus call is already a call, so a lead that was meant for other items is not added to it. */
export function leadOn(itemLabel: string, { label, minutesBefore: lead }: TourCall): number {
  const key = labelKey(itemLabel);
  return PARTY_CALL.test(key) && key !== labelKey(label ?? '') ? 0 : lead;
}

/** Places a tour's calls on one day: on the earliest item of that name, or else the day's first. */
export function tourCallPlacer(items: readonly Anchor[]): (call: TourCall) => Tie {
  const day = sortedByTime(items);
  let named: Map<string, Anchor> | undefined;
  return (call) => {
    const { label } = call;
    if (label) named ??= new Map([...day].reverse().map((item) => [labelKey(item.label), item]));
    const item = (label ? named?.get(labelKey(label)) : undefined) ?? day[0];
    if (!item) return { callTime: null, follows: null };
    const lead = leadOn(item.label, call);
    return {
      callTime: followingCallTime(item, lead),
      follows: { itemId: item.id, minutesBefore: lead, label: item.label },
    };
  };
}

/** Those of the tour's calls that are not yet where these items put them. */
export function tourCallsTied<Call extends TiedCall>(
  calls: readonly Call[],
  items: readonly Anchor[],
): RetiedCall<Call>[] {
  if (!calls.some(({ tourCall }) => tourCall)) return [];
  const place = tourCallPlacer(items);
  return calls.flatMap((call) => {
    const tie = call.tourCall && place(call.tourCall);
    const stays = !tie || (tie.callTime === call.callTime && tie.follows?.itemId === call.follows?.itemId);
    return stays ? [] : { call, ...tie };
  });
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
  const place = tourCallPlacer(after);

  return calls.flatMap((call): RetiedCall<Call> | [] => {
    const gone = call.follows && removed.get(call.follows.itemId);
    if (!call.follows || !call.callTime || !gone) return [];
    if (call.tourCall) return { call, ...place(call.tourCall) };
    const opened = gone.startsAt === opening;
    const item = opened ? day[0] : (day.find(({ startsAt }) => startsAt >= gone.startsAt) ?? day.at(-1));
    const lead = item && (opened ? call.follows.minutesBefore : minutesBetween(call.callTime, item.startsAt));
    const { data } = minutesBefore.safeParse(lead);
    if (!item || data === undefined) return { call, callTime: call.callTime, follows: null };
    const follows = { itemId: item.id, minutesBefore: data, label: item.label };
    return { call, callTime: followingCallTime(item, data), follows };
  });
}
