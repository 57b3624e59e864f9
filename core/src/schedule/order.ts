import { notFound } from '../refusal';
import type { PositionInput } from './schemas';

interface Placed {
  id: string;
  startsAt: string;
}

/** Items that start together keep their order. */
export function sortedByTime<Item extends { startsAt: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item, index) => ({ item, index, start: Date.parse(item.startsAt) }))
    .sort((a, b) => a.start - b.start || a.index - b.index)
    .map(({ item }) => item);
}

export function isInTimeOrder(items: readonly Placed[]): boolean {
  return items.every((item, index) => (items[index - 1]?.startsAt ?? '') <= item.startsAt);
}

/** Puts each new or re-timed item straight after the one before it in time. The rest keep their order. */
export function placedByTime<Item extends Placed>(
  items: readonly Item[],
  retimedIds: ReadonlySet<string>,
): Item[] {
  const placed = items.filter((item) => !retimedIds.has(item.id));
  let previous: Item | undefined;
  for (const item of sortedByTime(items)) {
    if (retimedIds.has(item.id)) placed.splice(previous ? placed.indexOf(previous) + 1 : 0, 0, item);
    previous = item;
  }
  return placed;
}

/** The list after one item is dragged before or after another. */
export function repositioned<Item extends Placed>(
  items: readonly Item[],
  itemId: string,
  position: PositionInput,
): Item[] {
  const item = items.find(({ id }) => id === itemId);
  const anchor = items.find(({ id }) => id === (position.beforeId ?? position.afterId));
  if (!item || !anchor) throw notFound('schedule item');
  if (item === anchor) return [...items];
  const others = items.filter((other) => other !== item);
  others.splice(others.indexOf(anchor) + (position.afterId ? 1 : 0), 0, item);
  return others;
}
