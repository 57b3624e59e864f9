import { groupedBy } from '../grouped-by';
import { minutesBetween, type Moment } from '../time/instants';
import { labelKey, stageKey } from './items';
import { nowAndNext, type NowNext, type Staged } from './now-next';
import { sortedByTime } from './order';

/** A longer gap between two items is a break. */
const LONGEST_CHANGEOVER_MINUTES = 120;
const CHANGEOVER_LABEL = /^(changeover|setchange)/;

export interface RunningOrder<Item> {
  /** Null for the items that are on no stage with a running order of its own. */
  stage: string | null;
  items: Item[];
}

/**
 * One for each stage, then one for all else. A place with a single item, such as Catering, is no stage, and a day
 * with fewer than two stages has one running order.
 */
export function runningOrders<Item extends Staged>(items: readonly Item[]): RunningOrder<Item>[] {
  const stages = [...groupedBy(items, stageKey)].filter(([key, group]) => key !== '' && group.length > 1);
  if (stages.length < 2) return [{ stage: null, items: [...items] }];
  const keys = new Set(stages.map(([key]) => key));
  const others = items.filter((item) => !keys.has(stageKey(item)));
  return [
    ...stages.map(([, group]) => ({ stage: group[0]?.stage ?? null, items: group })),
    ...(others.length > 0 ? [{ stage: null, items: others }] : []),
  ];
}

export interface StageNowNext<Item> extends NowNext<Item> {
  stage: string | null;
}

/** For each running order that has something under way or to come. */
export function nowAndNextByStage<Item extends Staged>(
  items: readonly Item[],
  moment: Moment,
): StageNowNext<Item>[] {
  const underWay = nowAndNext(items, moment).now;
  return runningOrders(items)
    .map(({ stage, items: own }) => ({
      stage,
      now: underWay.filter((item) => own.includes(item)),
      next: nowAndNext(own, moment).next,
    }))
    .filter(({ now, next }) => now.length + next.length > 0);
}

export interface Changeover {
  /** A `gap` comes before its item. An `item` is itself called a changeover. */
  kind: 'gap' | 'item';
  minutes: number;
}

/** By item id. A gap counts only on a day with several stages, where every stage has a running order. */
export function changeovers(
  items: readonly (Staged & { id: string; label: string })[],
): Map<string, Changeover> {
  const found = new Map<string, Changeover>();
  const isChangeover = ({ label }: { label: string }): boolean => CHANGEOVER_LABEL.test(labelKey(label));
  const stages = new Set(runningOrders(items).map(stageKey));
  for (const [key, timeline] of groupedBy(sortedByTime(items), stageKey)) {
    let freeFrom = '';
    for (const [index, item] of timeline.entries()) {
      const previous = timeline[index - 1];
      if (isChangeover(item)) {
        const end = item.endsAt ?? timeline[index + 1]?.startsAt ?? item.startsAt;
        const minutes = minutesBetween(item.startsAt, end);
        if (minutes > 0) found.set(item.id, { kind: 'item', minutes });
      } else if (key !== '' && stages.has(key) && previous?.endsAt && !isChangeover(previous)) {
        const minutes = minutesBetween(freeFrom, item.startsAt);
        if (minutes > 0 && minutes <= LONGEST_CHANGEOVER_MINUTES)
          found.set(item.id, { kind: 'gap', minutes });
      }
      if (item.endsAt && item.endsAt > freeFrom) freeFrom = item.endsAt;
    }
  }
  return found;
}
