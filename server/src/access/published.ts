import type { Changed } from '@crew/core/changes';
import type { Store, Tx } from '../store/store';
import type { Actor } from './actor';

// Each request has an actor of its own.
const publishedBy = new WeakMap<Actor, Changed[]>();

/** A list that gains each change that this actor's writes publish from now on, once it is committed. */
export function collectPublished(actor: Actor): Changed[] {
  const changes: Changed[] = [];
  publishedBy.set(actor, changes);
  return changes;
}

/** `store.write`, with what it publishes put down to the actor. It checks no rights. */
export async function writeFor<Result>(
  store: Store,
  actor: Actor,
  run: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const changes: Changed[] = [];
  const result = await store.write((tx) =>
    run({
      ...tx,
      signal(signal) {
        if (signal.type === 'emit' && signal.event === 'changed') changes.push(signal.payload);
        tx.signal(signal);
      },
    }),
  );
  publishedBy.get(actor)?.push(...changes);
  return result;
}
