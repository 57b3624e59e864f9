import { DAY_MS } from '@crew/core/time/dates';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { Query } from '@tanstack/react-query';
import { CACHE_PREFIX, type KeyValueStore } from '@/lib/storage';
import { queryClient } from '.';
import { cappedStorage } from './capped-storage';

const KEEP_DAYS = 60;
/** Android gives async-storage 6 MB in all, and the outbox needs its share. */
const COPY_CHARACTERS = 3_000_000;
const SAVE_EVERY_MS = 250;
/** Raise it when a cached record changes shape. */
const FORMAT = '1';

export interface DeviceCopy {
  restored: Promise<void>;
  close(): void;
}

const keyOf = (queryHash: string): string => `${CACHE_PREFIX}-${queryHash}`;

/** Fills the query cache from one account's storage, then saves each query under its own key as it changes. */
export function openDeviceCopy(accountStore: KeyValueStore): DeviceCopy {
  let open = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const changed = new Map<string, Query>();
  const cache = queryClient.getQueryCache();
  const storage = cappedStorage(accountStore, { limit: COPY_CHARACTERS, keep: keyOf('["me"]') });
  const persister = experimental_createQueryPersister({
    prefix: CACHE_PREFIX,
    buster: FORMAT,
    maxAge: KEEP_DAYS * DAY_MS,
    storage: {
      ...storage,
      async entries() {
        const entries = await storage.entries(keyOf(''));
        return open ? entries : [];
      },
    },
  });

  function save(): void {
    timer = undefined;
    for (const [hash, query] of changed) {
      const kept = cache.get(hash) === query && query.state.data !== undefined;
      // A store that is full or unavailable costs only the offline copy.
      (kept ? persister.persistQuery(query) : storage.removeItem(keyOf(hash))).catch(() => undefined);
    }
    changed.clear();
  }

  let unsubscribe: (() => void) | undefined;
  function follow(): void {
    if (!open) return;
    unsubscribe = cache.subscribe((event) => {
      const action = event.type === 'updated' ? event.action.type : event.type;
      if (event.query.meta?.persist === false || !['success', 'setState', 'removed'].includes(action)) return;
      changed.set(event.query.queryHash, event.query as Query);
      timer ??= setTimeout(save, SAVE_EVERY_MS);
    });
  }

  return {
    restored: persister.restoreQueries(queryClient).then(follow, follow),
    close() {
      open = false;
      clearTimeout(timer);
      unsubscribe?.();
    },
  };
}
