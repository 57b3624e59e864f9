// A stamp is when an item really started or ended. It never changes a planned time.
import { invalid } from '../refusal';
import type { ShowDay } from '../time/clock';
import { MINUTE_MS } from '../time/dates';
import { formatExactTime } from '../time/exact-time';
import { formatMinutes, type HourCycle } from '../time/format';
import { addMinutes, millisecondsOf, minutesBetween, type Moment } from '../time/instants';
import { isLoadInOrOut } from '../venues/timings';
import { stageKey } from './items';
import { formatItemEnd, formatOwnStart } from './journeys';
import { sortedByTime } from './order';
import type { ScheduleItem, Stamps } from './schemas';

export type StampField = keyof Stamps;
export const STAMP_NAMES: Record<StampField, string> = { happenedAt: 'real start', endedAt: 'real end' };

/** Allows for a device whose clock is a little fast. */
const AHEAD_MINUTES = 5;
/** Less than this is not worth a push. */
const LATE_MINUTES = 5;
/** How long after a late stamp a push is still offered. */
const OFFER_MINUTES = 120;
/** When the schedule offers an item's start with one tap, around its planned time. */
const DUE_FROM_MINUTES = 30;
const DUE_UNTIL_MINUTES = 180;
/** How far from its planned times an item can still be happening now. */
const HAPPENING_MINUTES = 12 * 60;

/** Between the times as clocks show them, so that 7:00 to 7:12:45 is 12. */
export function clockMinutesBetween(from: Moment, to: Moment): number {
  return Math.floor(millisecondsOf(to) / MINUTE_MS) - Math.floor(millisecondsOf(from) / MINUTE_MS);
}

/** A stamp that is left out stays, and null takes it back. */
export function withStamps<Item extends Stamps>(item: Item, stamps: Stamps): Item {
  const { happenedAt = item.happenedAt, endedAt = item.endedAt } = stamps;
  return { ...item, happenedAt, endedAt };
}

/** What is wrong with one of an item's stamps, if anything. */
export function stampProblem(stamps: Stamps, field: StampField, now: Moment): string | undefined {
  const { happenedAt, endedAt, [field]: stamp } = stamps;
  if (stamp && stamp > addMinutes(now, AHEAD_MINUTES))
    return `The ${STAMP_NAMES[field]} cannot be in the future`;
  if (field === 'endedAt' && happenedAt && endedAt && clockMinutesBetween(happenedAt, endedAt) < 0) {
    return 'The real end cannot be before the real start';
  }
  return undefined;
}

export function checkStamps(stamps: Stamps, now: Moment): void {
  const problem = stampProblem(stamps, 'happenedAt', now) ?? stampProblem(stamps, 'endedAt', now);
  if (problem) throw invalid(problem);
}

function formatLateness(planned: string, real: string): string {
  const minutes = clockMinutesBetween(planned, real);
  return minutes === 0 ? 'on time' : `${formatMinutes(Math.abs(minutes))} ${minutes > 0 ? 'late' : 'early'}`;
}

/** "started 7:12 PM, 12 min late" or "ended 9:00 PM", or "" without that stamp. */
export function describeStamp(item: ScheduleItem, field: StampField, day: ShowDay, cycle: HourCycle): string {
  const real = item[field];
  if (!real) return '';
  const isStart = field === 'happenedAt';
  const planned = isStart ? item.startsAt : item.endsAt;
  const said = isStart
    ? `started ${formatOwnStart({ ...item, startsAt: real }, day, cycle, formatExactTime)}`
    : `ended ${formatItemEnd({ ...item, endsAt: real }, day, cycle)}`;
  return planned ? `${said}, ${formatLateness(planned, real)}` : said;
}

/** The stamp that a tap would set now, if this item can be happening at all. */
export function nextStamp(item: ScheduleItem, now: Moment): StampField | undefined {
  const near =
    minutesBetween(now, item.startsAt) <= HAPPENING_MINUTES &&
    minutesBetween(item.endsAt ?? item.startsAt, now) <= HAPPENING_MINUTES;
  if (!near || item.endedAt) return undefined;
  return item.happenedAt ? 'endedAt' : 'happenedAt';
}

/** The items that the schedule offers for one tap: the last that was started, and the one that is due to start. */
export function dueStamps(items: readonly ScheduleItem[], now: Moment): ScheduleItem[] {
  const timeline = sortedByTime(items);
  const running = timeline
    .filter((item) => nextStamp(item, now) === 'endedAt' && (item.endsAt || isLoadInOrOut(item.label)))
    // Not at once, or a double tap would end it.
    .filter(({ happenedAt }) => happenedAt && minutesBetween(happenedAt, now) >= 1)
    .at(-1);
  const distance = ({ startsAt }: ScheduleItem): number => Math.abs(minutesBetween(startsAt, now));
  const due = timeline.filter((item) => {
    const minutes = minutesBetween(item.startsAt, now);
    const overtaken = (): boolean => timeline.some((other) => other.happenedAt && follows(other, item));
    const inWindow = minutes >= -DUE_FROM_MINUTES && minutes <= DUE_UNTIL_MINUTES;
    return inWindow && nextStamp(item, now) === 'happenedAt' && !overtaken();
  });
  const nearest = due.sort((one, other) => distance(one) - distance(other))[0];
  return [running, nearest].filter((item) => item !== undefined);
}

/** Whether a push from `item` would reach `other`. */
function follows(other: ScheduleItem, item: ScheduleItem): boolean {
  return other.startsAt > item.startsAt && (!item.stage || stageKey(other) === stageKey(item));
}

export interface PushOffer {
  from: ScheduleItem;
  minutes: number;
}

/**
 * The push that would make the plan agree with a late stamp. A late start is pushed from its own item, so that its
 * end is not late a second time. A late end is pushed from the next item, which leaves no trace on this one, so
 * that offer lapses once the schedule has changed.
 */
export function pushOfferFor(
  item: ScheduleItem,
  items: readonly ScheduleItem[],
  now: Moment,
  revisedAt?: string | null,
): PushOffer | undefined {
  const [planned, real] = item.endedAt ? [item.endsAt, item.endedAt] : [item.startsAt, item.happenedAt];
  if (!planned || !real || minutesBetween(real, now) > OFFER_MINUTES) return undefined;
  const minutes = clockMinutesBetween(planned, real);
  const later = sortedByTime(items).filter((other) => follows(other, item));
  if (minutes < LATE_MINUTES || minutes > HAPPENING_MINUTES) return undefined;
  if (later.some(({ happenedAt }) => happenedAt)) return undefined;
  if (!item.endedAt && !item.locked) return { from: item, minutes };
  const from = later.find(({ locked, startsAt }) => !locked && startsAt >= planned);
  return from && !(revisedAt && revisedAt > real) ? { from, minutes } : undefined;
}
