import { DAY_MS } from '@crew/core/time/dates';
import type { Query, QueryKey } from '@tanstack/react-query';
import { CACHE_PREFIX, type KeyValueStore } from '@/lib/storage';
import { queryClient } from '.';
import { cappedStorage } from './capped-storage';

const KEEP_DAYS = 60;
/** Android gives async-storage 6 MB in all, and the outbox needs its share. */
const COPY_CHARACTERS = 3_000_000;
const SAVE_EVERY_MS = 250;
/** Raise it when a cached record changes shape. */
const FORMAT = 1;

interface SavedQuery {
  format: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export interface DeviceCopy {
  restored: Promise<void>;
  close(): void;
}

const keyOf = (queryHash: string): string => `${CACHE_PREFIX}-${queryHash}`;

const ME_KEY = keyOf('["me"]');

/** Whether there is enough in this storage to open its organisation offline. */
export async function hasSavedCopy(accountStore: KeyValueStore): Promise<boolean> {
  return (await accountStore.get(ME_KEY).catch(() => undefined)) !== undefined;
}

/** Fills the query cache from one account's storage, then saves each query under its own key as it changes. */
export function openDeviceCopy(accountStore: KeyValueStore): DeviceCopy {
  let open = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const changed = new Map<string, Query>();
  const cache = queryClient.getQueryCache();
  const storage = cappedStorage(accountStore, { limit: COPY_CHARACTERS, keep: ME_KEY });

  async function restore(): Promise<void> {
    for (const [key, text] of await storage.entries(keyOf(''))) {
      if (!open) return;
      const { format, queryKey, data, updatedAt } = JSON.parse(text) as SavedQuery;
      if (format !== FORMAT || Date.now() - updatedAt > KEEP_DAYS * DAY_MS) await storage.remove(key);
      else queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }

  function save(query: Query): Promise<void> {
    const { queryHash, queryKey, state } = query;
    if (cache.get(queryHash) !== query || state.data === undefined) return storage.remove(keyOf(queryHash));
    const saved: SavedQuery = { format: FORMAT, queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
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
      if (event.query.meta?.persist === false || !['success', 'setState', 'removed'].includes(action)) return;
      changed.set(event.query.queryHash, event.query as Query);
      timer ??= setTimeout(saveChanged, SAVE_EVERY_MS);
    });
  }

  return {
    restored: restore().then(follow, follow),
    close() {
      open = false;
      clearTimeout(timer);
      unsubscribe?.();
    },
  };
}
