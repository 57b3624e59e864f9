// Which day a person is in. It goes by each day's own zone, never by the device's.
import { comparePlain } from '../compare-plain';
import { nowAndNext, type Staged } from '../schedule/now-next';
import { startOfDay } from '../time/clock';
import { addDays, daysBetween } from '../time/dates';
import { addMinutes, minutesBetween, toInstant, type Moment } from '../time/instants';
import { dateIn } from '../time/zones';
import { inDayOrder } from '../tours/itinerary';
import { isAssignedTo } from './assigned';
import { isUpcoming } from './over';
import type { Show } from './schemas';

/** With no day under way, tomorrow takes its place from midday on. */
const SOON_MINUTES = 12 * 60;
/** A date further east begins while it is still evening here. It takes over this long before its start. */
const HANDOVER_MINUTES = 3 * 60;
/** Until 5:00 AM, "tonight" is the night that began the date before. */
const SMALL_HOURS_MINUTES = 5 * 60;
/** Each costs a schedule to fetch. */
const DAYS_AT_HAND_LIMIT = 6;

type Day = Pick<
  Show,
  | 'id'
  | 'date'
  | 'kind'
  | 'timezone'
  | 'status'
  | 'overAt'
  | 'tourId'
  | 'myCallTime'
  | 'awaitsCall'
  | 'following'
>;

export interface PlannedDay<Each = Show, Item = Staged> {
  day: Each;
  /** Undefined while the device has no copy of the schedule. */
  items: readonly Item[] | undefined;
}

type Plan = PlannedDay<Day>;

/**
 * The days that could be today or tomorrow. Someone who sees every tour gets the tours that they work on or
 * follow, unless none of those has a day at hand.
 */
export function daysAtHand<Each extends Day>(days: readonly Each[], now: Moment, seesAll: boolean): Each[] {
  const ahead = inDayOrder(days.filter((day) => day.status !== 'cancelled' && isUpcoming(day, now)));
  const isSoon = (day: Day): boolean => minutesBetween(now, startOfDay(day)) <= SOON_MINUTES;
  const tourOf = ({ tourId, id }: Day): string => tourId ?? id;
  const myTours = new Set(ahead.filter((day) => isAssignedTo(day) || day.following).map(tourOf));
  const mine = seesAll ? ahead.filter((day) => myTours.has(tourOf(day))) : ahead;
  const near = [mine, ahead].find(([first]) => first && isSoon(first)) ?? [];
  const lastDate = near[0] && addDays(near[0].date, 2);
  return near.filter(({ date }) => lastDate && date <= lastDate).slice(0, DAYS_AT_HAND_LIMIT);
}

/** My call, or without one the first item. */
function startOf({ day, items = [] }: Plan): string | undefined {
  return day.myCallTime ?? items.map(({ startsAt }) => startsAt).sort()[0];
}

function hasMoreToCome({ day, items }: Plan, moment: Moment): boolean {
  if (!items || (day.myCallTime !== null && day.myCallTime > toInstant(moment))) return true;
  const { now, next } = nowAndNext(items, moment);
  return now.length + next.length > 0;
}

/** From `daysAtHand`: the day to open on, and the one that follows it on the same date or the next. */
export function todayAndNext<Each extends Plan>(
  plans: readonly Each[],
  now: Moment,
): { today?: Each; next?: Each } {
  const startOrEnd = (plan: Plan): string => startOf(plan) ?? plan.day.overAt;
  const inOrder = [...plans].sort(
    (a, b) => comparePlain(a.day.date, b.day.date) || comparePlain(startOrEnd(a), startOrEnd(b)),
  );
  const firstDate = inOrder[0]?.day.date;
  const isDue = (plan: Plan): boolean =>
    plan.day.date === firstDate || minutesBetween(now, startOrEnd(plan)) <= HANDOVER_MINUTES;
  const today =
    inOrder.find((plan) => isDue(plan) && hasMoreToCome(plan, now)) ??
    inOrder.filter(({ day }) => day.date === firstDate).at(-1);
  if (!today) return {};
  const next = inOrder.slice(inOrder.indexOf(today) + 1).find((plan) => {
    const gap = daysBetween(today.day.date, plan.day.date);
    return gap === 1 || (gap === 0 && hasMoreToCome(plan, now));
  });
  return { today, next };
}

/** The date whose night it is, or will be next. */
export function nightOf(now: Moment, zone: string): string {
  return dateIn(addMinutes(toInstant(now), -SMALL_HOURS_MINUTES), zone);
}
