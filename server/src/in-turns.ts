import { setTimeout } from 'node:timers/promises';

/** A pause in long work. A timer lets a message be read, stored and delivered, which `setImmediate` does not. */
export function giveWay(): Promise<void> {
  return setTimeout();
}

/** Hands out long work in parts, so that talkback never waits for more than one. */
export async function* inTurns<Item>(items: Item[], size: number): AsyncGenerator<[Item, ...Item[]]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await giveWay();
    yield items.slice(start, start + size) as [Item, ...Item[]];
  }
}
