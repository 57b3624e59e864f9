import { SHOW_IDS_LIMIT } from '@crew/core/shows/schemas';
import { dismissNotifications } from '@/lib/device/notifications';
import { notifier } from '@/lib/device/notifications/notifier';
import { fetchAll } from '@/lib/sync/api';
import { queryClient } from '@/lib/sync/queries';
import { declareQuery } from '@/lib/sync/queries/declaration';
import { heldThreads } from './groups';
import { refreshThread } from './threads';

async function forgetLostThreads(): Promise<void> {
  const cache = queryClient.getQueryCache();
  const notified = (await notifier.shown()).flatMap(({ showId, threadId }) =>
    showId ? [] : (threadId ?? []),
  );
  const held = new Set([...cache.getAll().flatMap(({ meta }) => meta?.threadId ?? []), ...notified]);
  for (const { id } of heldThreads()) held.delete(id);
  // The list leaves out past tours, which may still be open to me.
  const among = [...held].slice(0, SHOW_IDS_LIMIT);
  if (among.length === 0) return;
  const open = await fetchAll('GET /me/thread-ids', { query: { among: among.join() } });
  const lost = among.filter((id) => !open.includes(id));

  dismissNotifications((_id, { threadId = '' }) => lost.includes(threadId));
  for (const query of cache.getAll()) {
    if (!lost.includes(query.meta?.threadId ?? '')) continue;
    // A screen that has it open asks again, and is told why not.
    if (query.getObserversCount() > 0)
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    else cache.remove(query);
  }
  // Fetching ahead passes these by, and they may hold a message that has since been deleted.
  for (const threadId of open) await refreshThread(threadId);
}

/**
 * Drops all that the device holds of the tours' and groups' threads that I can no longer open. It is a query only so
 * that it runs again exactly when my threads have changed. Fetch their list first.
 */
export const lostThreadsQuery = {
  ...declareQuery(['lost-threads'], { subjects: ['threads', 'me'], version: 1 }),
  queryFn: (): Promise<null> => forgetLostThreads().then(() => null),
};
