import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@crew/core/refusal';
import type { Store, Tx, WriteOptions } from './store';

const BATCH_LIMIT = 200;

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets writes that arrive during a commit share the next one, in their order of arrival.
 * `writeAll` answers each item with its result or its refusal, and must leave no trace of a refused one.
 */
export function sharedCommit<Item, Result>(
  store: Store,
  writeAll: (tx: Tx, items: Item[]) => Promise<(Result | Refusal)[]>,
  options?: WriteOptions,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let draining = false;

  async function commit(batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const items = batch.map(({ item }) => item);
      const answers = await store.write((tx) => writeAll(tx, items), options);
      answers.forEach((answer, index) =>
        answer instanceof Refusal ? batch[index]?.reject(answer) : batch[index]?.resolve(answer),
      );
    } catch (error) {
      if (batch.length === 1) return batch[0]?.reject(error);
      // One write's fault must not fail the others.
      for (const waiting of batch) await commit([waiting]);
    }
  }

  async function drain(): Promise<void> {
    draining = true;
    while (queue.length > 0) {
      // Takes in whatever else has already reached the sockets.
      await setImmediate();
      await commit(queue.splice(0, BATCH_LIMIT));
    }
    draining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!draining) void drain();
    });
}

/** One item's result, or the refusal that it threw. Any other error fails the commit. */
export async function orRefusal<Result>(write: () => Promise<Result> | Result): Promise<Result | Refusal> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
