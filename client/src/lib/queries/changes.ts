import type { Changed } from '@crew/core/changes';
import type { Show } from '@crew/core/shows/schemas';
import type { Query } from '@tanstack/react-query';
import { queryClient } from '.';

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

export function applyChange({ subject, showId }: Changed): Promise<void> {
  return refetchWhere(
    (query) => query.queryKey[0] === subject && (!showId || (showIdOf(query) ?? showId) === showId),
  );
}
