import type { Cursors } from '@crew/core/changes';
import type { Query } from '@tanstack/react-query';
import { useSession } from '@/lib/session/store';
import { isOnline, useConnection } from '@/lib/sync/connection';
import { queryClient } from '.';

interface Freshness {
  cursors?: Cursors;
  /** The queries that have every change up to the cursors. */
  current: WeakSet<Query>;
  /** Those whose fetch began after the latest change to them, on a link that has held since. */
  fetching: WeakSet<Query>;
}

/** It is kept from the first screen on, so that `CatchUp` need not fetch that screen's data again. */
export const freshness: Freshness = { current: new WeakSet(), fetching: new WeakSet() };

export function resetFreshness(cursors?: Cursors): void {
  Object.assign(freshness, { cursors, current: new WeakSet(), fetching: new WeakSet() });
}

/** The first answer's cursor is older than whatever is fetched after it. */
export function noteCursor(cursor: string | undefined): void {
  if (cursor) freshness.cursors ??= { changes: cursor, talkback: cursor };
}

useSession.subscribe(({ restored }, previous) => previous.restored && !restored && resetFreshness());
useConnection.subscribe(({ online }) => {
  if (!online) freshness.fetching = new WeakSet();
});

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { cursors, current, fetching } = freshness;
  const [query, action] = [event.query as Query, event.action];
  if (action.type === 'fetch') {
    // One more page leaves the earlier ones as they were.
    if (cursors && isOnline() && !action.meta?.fetchMore) fetching.add(query);
    else fetching.delete(query);
  } else if (action.type === 'invalidate' || (action.type === 'success' && action.manual)) {
    // Data that the device wrote for itself proves nothing about the server's.
    current.delete(query);
  } else if (action.type === 'success' && fetching.delete(query)) current.add(query);
});
