import type { Changed } from '@crew/core/changes';
import type { Show } from '@crew/core/shows/schemas';
import { notifyManager, type Query } from '@tanstack/react-query';
import { queryClient } from '.';

const BURST_MS = 50;

/** The show that a query belongs to: by convention, a known show's id in second place. */
export function showIdOf({ queryKey: [, id] }: Pick<Query, 'queryKey'>): string | undefined {
  const isShow = typeof id === 'string' && queryClient.getQueryData<Show>(['shows', id])?.id === id;
  return isShow ? id : undefined;
}

const refetchListeners = new Set<() => void>();

/** Reports that some queries have just been marked stale. Returns a function that stops. */
export function onRefetch(listener: () => void): () => void {
  refetchListeners.add(listener);
  return () => refetchListeners.delete(listener);
}

export async function refetchWhere(predicate: (query: Query) => boolean): Promise<void> {
  // An answer already on its way may be older than the change, and would then pass for fresh.
  await queryClient.cancelQueries({ predicate: (query) => !query.isStatic() && predicate(query) });
  refetchListeners.forEach((listener) => listener());
  await queryClient.invalidateQueries({ predicate });
}

function isAbout(query: Query, { subject, showId }: Changed): boolean {
  return query.queryKey[0] === subject && (!showId || (showIdOf(query) ?? showId) === showId);
}

function isBehind(query: Query): boolean {
  const { isInvalidated, status } = query.state;
  return isInvalidated && status !== 'error' && query.isActive() && !query.isStatic();
}

/** Resolves once what is on screen has the change, or has failed to load. */
export async function applyChange(change: Changed): Promise<void> {
  await refetchWhere((query) => isAbout(query, change));
  // The server's own notice of the change cancels a fetch that is still under way, and starts another.
  const predicate = (query: Query): boolean => isAbout(query, change) && isBehind(query);
  while (queryClient.getQueryCache().getAll().some(predicate)) {
    await queryClient.refetchQueries({ predicate }, { cancelRefetch: false });
  }
  // Screens hear of new data a tick later. A caller that dropped its own copy sooner would flash the old.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

let burst: Changed[] = [];

/** For the server's announcements: one write to a whole tour sends one for each of its shows. */
export function applyChangeSoon(change: Changed): void {
  if (burst.push(change) > 1) return;
  setTimeout(() => {
    const changes = burst;
    burst = [];
    void refetchWhere((query) => changes.some((each) => isAbout(query, each)));
  }, BURST_MS);
}
