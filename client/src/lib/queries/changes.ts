import type { Changed } from '@crew/core/changes';
import type { Show } from '@crew/core/shows/schemas';
import type { Query } from '@tanstack/react-query';
import { queryClient } from '.';

/** The show that a query belongs to: by convention, a known show's id in second place. */
export function showIdOf({ queryKey: [, id] }: Pick<Query, 'queryKey'>): string | undefined {
  const isShow = typeof id === 'string' && queryClient.getQueryData<Show>(['shows', id])?.id === id;
  return isShow ? id : undefined;
}

export async function refetchWhere(predicate: (query: Query) => boolean): Promise<void> {
  // Invalidating leaves a first fetch running, and its answer may be older than the change.
  await queryClient.cancelQueries({
    type: 'active',
    predicate: (query) => query.state.data === undefined && !query.isStatic() && predicate(query),
  });
  await queryClient.invalidateQueries({ predicate });
}

export function applyChange({ subject, showId }: Changed): Promise<void> {
  return refetchWhere(
    (query) => query.queryKey[0] === subject && (!showId || (showIdOf(query) ?? showId) === showId),
  );
}
