import { DAY_MS } from '@crew/core/time/dates';
import { hashKey, type Query, type QueryKey, type QueryState } from '@tanstack/react-query';
import { CACHE_PREFIX, type KeyValueStore } from '@/lib/device/storage';
import { meQuery } from '@/lib/session/account';
import { queryCache as cache, queryClient } from '.';
import { cappedStorage } from './capped-storage';
import { keyAtVersion, type Declaration } from './declaration';
import { declarationOfFormat1, withKindOfDay } from './format-1';

export const KEEP_DAYS = 60;
/** Android gives async-storage 6 MB in all, and the outbox needs its share. */
export const COPY_CHARACTERS = 3_000_000;
const SAVE_EVERY_MS = 250;

interface SavedQuery {
  queryKey: QueryKey;
  /** Version 0.1 stored none. */
  meta?: Declaration;
  data: unknown;
  updatedAt: number;
}

export interface DeviceCopy {
  restored: Promise<void>;
  close(): void;
}

const keyOf = (queryHash: string): string => `${CACHE_PREFIX}-${queryHash}`;

const ME_KEY = keyOf(hashKey(meQuery.queryKey));

/** Whether there is enough in this storage to open its organisation offline. */
export async function hasSavedCopy(accountStore: KeyValueStore): Promise<boolean> {
  return (await accountStore.get(ME_KEY).catch(() => undefined)) !== undefined;
}

function parseSaved(text: string): SavedQuery | undefined {
  try {
    const saved = JSON.parse(text) as SavedQuery;
    if (saved.meta) return saved;
    return { ...(JSON.parse(text, withKindOfDay) as SavedQuery), meta: declarationOfFormat1(saved.queryKey) };
  } catch {
    // A damaged copy is fetched again.
    return undefined;
  }
}

const stateOf = ({ data, updatedAt }: SavedQuery): QueryState => ({
  data,
  dataUpdatedAt: updatedAt,
  dataUpdateCount: 1,
  status: 'success',
  isInvalidated: false,
  error: null,
  errorUpdatedAt: 0,
  errorUpdateCount: 0,
  fetchStatus: 'idle',
  fetchMeta: null,
  fetchFailureCount: 0,
  fetchFailureReason: null,
});

function dropEarlierVersions({ queryKey, meta }: Query): void {
  for (let earlier = 1; earlier < (meta?.version ?? 0); earlier += 1) {
    queryClient.removeQueries({ queryKey: keyAtVersion(queryKey.slice(0, -1), earlier), exact: true });
  }
}

/** Fills the query cache from one account's storage, then saves each query under its own key as it changes. */
export function openDeviceCopy(accountStore: KeyValueStore): DeviceCopy {
  let open = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const changed = new Map<string, Query>();
  const storage = cappedStorage(accountStore, { limit: COPY_CHARACTERS, keep: ME_KEY });

  function read(key: string, text: string): SavedQuery | undefined {
    const saved = parseSaved(text);
    if (saved && Date.now() - saved.updatedAt <= KEEP_DAYS * DAY_MS) return saved;
    storage.remove(key).catch(() => undefined);
    return undefined;
  }

  async function restore(): Promise<void> {
    const stored = await storage.entries(keyOf(''));
    if (!open) return;
    for (const [key, text] of stored) {
      const queryHash = key.slice(keyOf('').length);
      // The session, and a screen that is already there, must hear of theirs. The rest appear without an event.
      const isAwaited = key === ME_KEY || cache.get(queryHash) !== undefined;
      const build = (): void => {
        const saved = read(key, text);
        if (!saved) return;
        const { queryKey, meta, data, updatedAt } = saved;
        const query = cache.build(queryClient, { queryKey, meta }, stateOf(saved));
        if (isAwaited) query.setData(data, { updatedAt, manual: true });
      };
      if (isAwaited) build();
      else cache.offer(queryHash, build);
    }
  }

  function save(query: Query): Promise<void> {
    const { queryHash, queryKey, meta, state } = query;
    if (cache.get(queryHash) !== query || state.data === undefined) return storage.remove(keyOf(queryHash));
    const saved: SavedQuery = { queryKey, meta, data: state.data, updatedAt: state.dataUpdatedAt };
    return storage.set(keyOf(queryHash), JSON.stringify(saved));
  }

  function saveChanged(): void {
    timer = undefined;
    // A store that is full or unavailable costs only the offline copy.
    for (const query of changed.values()) save(query).catch(() => undefined);
    changed.clear();
  }

  let unsubscribe: (() => void) | undefined;
  function follow(): void {
    if (!open) return;
    unsubscribe = cache.subscribe((event) => {
      const action = event.type === 'updated' ? event.action.type : event.type;
      if (action === 'success') dropEarlierVersions(event.query as Query);
      if (!event.query.meta?.version || !['success', 'setState', 'removed'].includes(action)) return;
      changed.set(event.query.queryHash, event.query as Query);
      timer ??= setTimeout(saveChanged, SAVE_EVERY_MS);
    });
  }

  return {
    restored: restore().then(follow, follow),
    close() {
      open = false;
      cache.withdrawOffers();
      clearTimeout(timer);
      unsubscribe?.();
    },
  };
}
