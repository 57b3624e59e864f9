import { formatMinutes } from '../time/format';
import { minutesBetween } from '../time/instants';
import { binds, clashPair, findOverlaps, withOverlaps, type Clash } from './clashes';
import { itemWithId, lastMoment, shiftedTimes, stageKey } from './items';
import { sortedByTime } from './order';
import type { ScheduleItem, ShiftInput } from './schemas';

export type Push = Omit<ShiftInput, 'clientId'>;

interface PushedItem {
  before: ScheduleItem;
  /** The same as `before` for a locked item. */
  after: ScheduleItem;
}

export interface PushPlan {
  /** Everything the push reaches, locked items too, in schedule order: the preview. */
  rows: PushedItem[];
  moves: PushedItem[];
  /** Overruns of locked items, and overlaps that the push makes or lengthens. */
  clashes: Clash[];
}

function itemsPushedBy(push: Push, items: readonly ScheduleItem[]): ScheduleItem[] {
  const from = itemWithId(items, push.fromItemId);
  if (push.onlyThisItem) return [from];
  const stage = push.allStages ? '' : stageKey(from);
  return items.filter((item) => item.startsAt >= from.startsAt && (!stage || stageKey(item) === stage));
}

function overrunOf({ before, after }: PushedItem, locked: ScheduleItem): Clash | undefined {
  const later = after.startsAt > before.startsAt;
  const headsForIt = later ? before.startsAt < locked.startsAt : before.startsAt >= locked.startsAt;
  if (!headsForIt || !binds(locked, before)) return undefined;
  const minutes = later
    ? minutesBetween(locked.startsAt, lastMoment(after))
    : minutesBetween(after.startsAt, lastMoment(locked));
  if (minutes <= 0) return undefined;
  const length = formatMinutes(minutes);
  const message = later
    ? `${after.label} would ${after.endsAt ? 'end' : 'start'} ${length} past ${locked.label}`
    : `${after.label} would start ${length} before ${locked.label}${locked.endsAt ? ' ends' : ''}`;
  return { kind: 'overrun', item: after, other: locked, minutes, message };
}

function clashesOf(moves: PushedItem[], items: readonly ScheduleItem[]): Clash[] {
  const lockedItems = sortedByTime(items.filter((item) => item.locked));
  const overruns = moves.flatMap(
    (move) => lockedItems.map((item) => overrunOf(move, item)).find(Boolean) ?? [],
  );

  const moved = new Map(moves.map(({ after }) => [after.id, after]));
  const known = new Map(findOverlaps(items).map((clash) => [clashPair(clash), clash.minutes]));
  const overlaps = findOverlaps(items.map((item) => moved.get(item.id) ?? item))
    .filter((clash) => clash.minutes > (known.get(clashPair(clash)) ?? 0))
    .map((clash) => ({
      ...clash,
      message: `${clash.item.label} would overlap ${clash.other.label} by ${formatMinutes(clash.minutes)}`,
    }));
  return withOverlaps(overruns, overlaps);
}

/** The `basedOn` of a push that was previewed with these moves. */
export function startsBefore(moves: readonly PushedItem[]): Record<string, string> {
  return Object.fromEntries(moves.map(({ before }) => [before.id, before.startsAt]));
}

/** Whether a push would move just what its sender saw, from where they saw it. */
export function movesAsSeen(moves: readonly PushedItem[], { basedOn }: Push): boolean {
  if (!basedOn) return true;
  const asSeen = moves.every(({ before }) => basedOn[before.id] === before.startsAt);
  return asSeen && moves.length === Object.keys(basedOn).length;
}

/** What a push does, in elapsed time. The preview and the server both ask here. */
export function planPush(items: readonly ScheduleItem[], push: Push): PushPlan {
  const rows = itemsPushedBy(push, items).map((before) => ({
    before,
    after: before.locked ? before : { ...before, ...shiftedTimes(before, push.minutes) },
  }));
  const moves = rows.filter(({ before, after }) => before.startsAt !== after.startsAt);
  return { rows, moves, clashes: clashesOf(moves, items) };
}
