import { CHANGES_HEADER, type Changed } from '@crew/core/changes';
import { notifyManager, type Query } from '@tanstack/react-query';
import { headerOf, type Reply } from '@/lib/sync/answer';
import { queryClient } from '.';
import { dependsOn } from './declaration';

const BURST_MS = 50;
/** A write that is refused with one of these was often made from a screen that was behind. */
const BEHIND_STATUSES = [404, 409, 422];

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

function isBehind(query: Query): boolean {
  const { isInvalidated, status } = query.state;
  return isInvalidated && status !== 'error' && query.isActive() && !query.isStatic();
}

/** Resolves once those of the queries that are on screen have been fetched again, or have failed to load. */
async function refetchAndWait(isStale: (query: Query) => boolean): Promise<void> {
  const holdsUp = (query: Query): boolean => isStale(query) && !query.meta?.lags;
  void refetchWhere((query) => isStale(query) && !holdsUp(query));
  await refetchWhere(holdsUp);
  // The server's own notice of the change cancels a fetch that is still under way, and starts another.
  const predicate = (query: Query): boolean => holdsUp(query) && isBehind(query);
  while (queryClient.getQueryCache().getAll().some(predicate)) {
    await queryClient.refetchQueries({ predicate }, { cancelRefetch: false });
  }
  // Screens hear of new data a tick later. A caller that dropped its own copy sooner would flash the old.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

let lostAnswer = false;

/** The write may have been made all the same, and its repeat would then publish nothing. */
export function noteLostAnswer(): void {
  lostAnswer = true;
}

/** Applies the changes that a write's answer carries. Resolves once the screen has them, socket or no socket. */
export async function applyChangesOf(reply: Reply): Promise<void> {
  const header = headerOf(reply, CHANGES_HEADER);
  if (header === undefined) return;
  const changes = JSON.parse(header) as Changed[];
  const doubtsScreen = lostAnswer || BEHIND_STATUSES.includes(reply.status);
  lostAnswer = false;
  if (changes.length === 0 && !doubtsScreen) return;
  await refetchAndWait(
    (query) =>
      changes.some((change) => dependsOn(query, change)) ||
      (doubtsScreen && query.isActive() && Boolean(query.meta?.subjects.length)),
  );
}

let burst: Changed[] = [];

/** For the socket's notices, of which one write sends several. */
export function applyChangeSoon(change: Changed): void {
  if (burst.push(change) > 1) return;
  setTimeout(() => {
    const changes = burst;
    burst = [];
    void refetchWhere((query) => changes.some((each) => dependsOn(query, each)));
  }, BURST_MS);
}
