import { setTimeout } from 'node:timers/promises';

/**
 * Hands out long work in parts, so that talkback never waits for more than one. A timer lets a message be
 * read, stored and delivered in each pause, where `setImmediate` would allow only one of those.
 */
export async function* inTurns<Item>(items: Item[], size: number): AsyncGenerator<[Item, ...Item[]]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setTimeout();
    yield items.slice(start, start + size) as [Item, ...Item[]];
  }
}
