import { formatMinutes } from '../time/format';
import { minutesBetween } from '../time/instants';
import { lastMoment, stageKey } from './items';
import { sortedByTime } from './order';
import type { ScheduleItem } from './schemas';

/** A warning, never a refusal. `item` is the one to show it on. */
export interface Clash {
  /** An `overrun` goes past a locked item; an `overlap` shares time with another on its stage. */
  kind: 'overlap' | 'overrun';
  item: ScheduleItem;
  other: ScheduleItem;
  minutes: number;
  message: string;
}

/** A locked item without a stage, such as a curfew, binds every stage. */
export function binds(locked: ScheduleItem, item: ScheduleItem): boolean {
  return locked.locked && (!locked.stage || stageKey(locked) === stageKey(item));
}

function overlap(item: ScheduleItem, other: ScheduleItem, until: string): Clash {
  const minutes = minutesBetween(item.startsAt, until);
  const message = `${item.label} overlaps ${other.label} by ${formatMinutes(minutes)}`;
  return { kind: 'overlap', item, other, minutes, message };
}

/** At most one for each item: against whichever earlier item on its stage ends last. */
export function findOverlaps(items: readonly ScheduleItem[]): Clash[] {
  const lastToEnd = new Map<string, ScheduleItem>();
  const overlaps: Clash[] = [];
  for (const item of sortedByTime(items)) {
    if (!item.endsAt) continue;
    const stage = stageKey(item);
    const other = lastToEnd.get(stage);
    const busyUntil = other?.endsAt ?? '';
    if (other && busyUntil > item.startsAt) {
      overlaps.push(overlap(item, other, item.endsAt < busyUntil ? item.endsAt : busyUntil));
    }
    if (item.endsAt > busyUntil) lastToEnd.set(stage, item);
  }
  return overlaps;
}

function findOverruns(items: readonly ScheduleItem[]): Clash[] {
  const lockedItems = sortedByTime(items.filter((item) => item.locked));
  return items.flatMap((item): Clash[] => {
    const end = lastMoment(item);
    const other = lockedItems.find(
      (locked) => item.startsAt < locked.startsAt && locked.startsAt < end && binds(locked, item),
    );
    if (!other) return [];
    const minutes = minutesBetween(other.startsAt, end);
    const message = `${item.label} ends ${formatMinutes(minutes)} past ${other.label}`;
    return [{ kind: 'overrun', item, other, minutes, message }];
  });
}

export function clashPair({ item, other }: Clash): string {
  return [item.id, other.id].sort().join(' ');
}

/** The overruns, then the overlaps that they do not already describe. */
export function withOverlaps(overruns: Clash[], overlaps: Clash[]): Clash[] {
  const described = new Set(overruns.map(clashPair));
  return [...overruns, ...overlaps.filter((clash) => !described.has(clashPair(clash)))];
}

export function findClashes(items: readonly ScheduleItem[]): Clash[] {
  return withOverlaps(findOverruns(items), findOverlaps(items));
}
