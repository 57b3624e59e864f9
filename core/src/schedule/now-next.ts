import { addMinutes, toInstant, type Moment } from '../time/instants';
import { stageKey, type Timed } from './items';
import { sortedByTime } from './order';

/** How long a stage's last item counts as Now when it has no end. */
const OPEN_ENDED_MINUTES = 60;

export interface NowNext<Item> {
  /** Everything under way, the latest to start first. */
  now: Item[];
  /** The first item yet to start, and any that start with it. */
  next: Item[];
}

export type Staged = Timed & { stage: string | null };

/** An item without an end lasts until the next on its stage starts; without a stage, until any does. */
function overAt(item: Staged, timeline: readonly Staged[]): string {
  return (
    item.endsAt ??
    timeline.find(
      (later) => later.startsAt > item.startsAt && (!item.stage || stageKey(later) === stageKey(item)),
    )?.startsAt ??
    addMinutes(item.startsAt, OPEN_ENDED_MINUTES)
  );
}

/** The items that are over, in time order. */
export function pastItems<Item extends Staged>(items: readonly Item[], moment: Moment): Item[] {
  const now = toInstant(moment);
  const timeline = sortedByTime(items);
  return timeline.filter((item) => item.startsAt <= now && overAt(item, timeline) <= now);
}

export function nowAndNext<Item extends Staged>(items: readonly Item[], moment: Moment): NowNext<Item> {
  const now = toInstant(moment);
  const timeline = sortedByTime(items);
  const nextStart = timeline.find((item) => item.startsAt > now)?.startsAt;
  return {
    now: timeline.filter((item) => item.startsAt <= now && now < overAt(item, timeline)).reverse(),
    next: timeline.filter((item) => item.startsAt === nextStart),
  };
}
