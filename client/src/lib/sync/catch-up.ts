import type { Changed, Cursors, Missed } from '@crew/core/changes';
import type { Query } from '@tanstack/react-query';
import { CACHE_PREFIX, type KeyValueStore } from '@/lib/device/storage';
import { firstFrame } from '@/lib/helpers/first-frame';
import { queryClient } from '@/lib/sync/queries';
import { applyChangeSoon, refetchWhere } from '@/lib/sync/queries/changes';
import { dependsOn } from '@/lib/sync/queries/declaration';
import { freshness, resetFreshness } from '@/lib/sync/queries/freshness';

const KEY = `${CACHE_PREFIX}.current`;
const SAVE_EVERY_MS = 250;
const NO_CURSORS: Cursors = { changes: '', talkback: '' };

/**
 * It is one value, and names each answer by when it was fetched. A copy that another tab wrote, or that a killed
 * app never replaced, therefore does not match, and is fetched again.
 */
interface Saved {
  cursors: Cursors;
  fetchedAt: Record<string, number>;
}

const allQueries = (): Query[] => queryClient.getQueryCache().getAll();

function isTouchedBy(query: Query, change: Changed): boolean {
  if (change.subject !== 'removal') return dependsOn(query, change);
  // I may be put back on that day, and am never told what changed in between. A removal from several names none.
  const showId = query.meta?.showId;
  return showId !== undefined && showId === (change.showId ?? showId);
}

function doubt(predicate: (query: Query) => boolean): void {
  for (const query of allQueries().filter(predicate)) {
    freshness.current.delete(query);
    freshness.fetching.delete(query);
  }
}

function isBehind(query: Query): boolean {
  const { fetchStatus, status } = query.state;
  if (fetchStatus === 'fetching') return !freshness.fetching.has(query);
  // What the device does not keep, such as a search, may follow more than its subjects.
  return !freshness.current.has(query) || !query.meta?.version || status === 'error';
}

/** Moves the device's cursors as its socket hears of changes, and keeps them over a restart. */
export class CatchUp {
  /** Resolves to false on a device that has never caught up. */
  readonly restored: Promise<boolean>;
  /** When the socket was told what it missed, if it has been connected ever since. */
  followingSince: number | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isOpen = true;
  private readonly unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' && type !== 'removed') return;
    if (query.meta?.version) this.saveSoon();
  });

  constructor(private readonly storage: KeyValueStore) {
    this.restored = this.restore().catch(() => false);
  }

  /** For the socket's handshake. */
  async since(): Promise<Cursors> {
    await this.restored;
    return freshness.cursors ?? NO_CURSORS;
  }

  takeMissed({ cursor, changes }: Missed): void {
    doubt((query) => changes?.some((change) => isTouchedBy(query, change)) ?? true);
    freshness.cursors = { changes: cursor, talkback: cursor };
    this.followingSince = Date.now();
    this.saveSoon();
    const behind = new Set(allQueries().filter(isBehind));
    void refetchWhere((query) => behind.has(query));
  }

  takeChange(change: Changed): void {
    const isTouched = (query: Query): boolean => isTouchedBy(query, change);
    doubt(isTouched);
    if (change.subject === 'removal') void refetchWhere(isTouched);
    else applyChangeSoon(change);
  }

  takeCursor(cursor: string): void {
    if (!freshness.cursors || this.followingSince === undefined) return;
    freshness.cursors = { ...freshness.cursors, changes: cursor };
    this.saveSoon();
  }

  fallBehind(): void {
    this.followingSince = undefined;
    freshness.fetching = new WeakSet();
  }

  close(): void {
    this.isOpen = false;
    clearTimeout(this.timer);
    this.unsubscribe();
  }

  private async restore(): Promise<boolean> {
    // Looking at every query parses the whole copy, which the first frame does without.
    const [text] = await Promise.all([this.storage.get(KEY), firstFrame()]);
    if (!text || !this.isOpen) return false;
    const { cursors, fetchedAt } = JSON.parse(text) as Saved;
    // Another tab may have stored these cursors after this one's first fetches began.
    resetFreshness(cursors);
    for (const query of allQueries()) {
      const { dataUpdatedAt, isInvalidated } = query.state;
      if (fetchedAt[query.queryHash] === dataUpdatedAt && !isInvalidated) freshness.current.add(query);
    }
    return true;
  }

  private saveSoon(): void {
    this.timer ??= setTimeout(() => void this.restored.then(() => this.save()), SAVE_EVERY_MS);
  }

  private save(): void {
    this.timer = undefined;
    const { cursors, current } = freshness;
    if (!cursors || !this.isOpen) return;
    const kept = allQueries().filter((query) => query.meta?.version && current.has(query));
    const fetchedAt = Object.fromEntries(
      kept.map(({ queryHash, state }) => [queryHash, state.dataUpdatedAt]),
    );
    // If this fails, the earlier value is still true.
    this.storage.set(KEY, JSON.stringify({ cursors, fetchedAt })).catch(() => undefined);
  }
}
