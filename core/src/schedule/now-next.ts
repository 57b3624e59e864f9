import { addMinutes, toInstant, type Moment } from '../time/instants';
import { stageKey, type Timed } from './items';
import { sortedByTime } from './order';

/** How long a stage's last item counts as Now when it has no end. */
const OPEN_ENDED_MINUTES = 60;

interface NowNext<Item> {
  /** Everything under way, the latest to start first. */
  now: Item[];
  /** The first item yet to start, and any that start with it. */
  next: Item[];
}

/** An item without an end lasts until the next on its stage starts; without a stage, until any does. */
export function nowAndNext<Item extends Timed & { stage: string | null }>(
  items: readonly Item[],
  moment: Moment,
): NowNext<Item> {
  const now = toInstant(moment);
  const timeline = sortedByTime(items);
  const endOf = (item: Item): string =>
    item.endsAt ??
    timeline.find(
      (later) => later.startsAt > item.startsAt && (!item.stage || stageKey(later) === stageKey(item)),
    )?.startsAt ??
    addMinutes(item.startsAt, OPEN_ENDED_MINUTES);

  const nextStart = timeline.find((item) => item.startsAt > now)?.startsAt;
  return {
    now: timeline.filter((item) => item.startsAt <= now && now < endOf(item)).reverse(),
    next: timeline.filter((item) => item.startsAt === nextStart),
  };
}
