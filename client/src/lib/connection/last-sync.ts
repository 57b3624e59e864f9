import { CACHE_PREFIX, type KeyValueStore } from '@/lib/storage';
import { useConnection } from '.';

const KEY = `${CACHE_PREFIX}.synced-at`;

/** Keeps "last synced" with the copy that it describes. Returns a function that stops. */
export function followLastSync(storage: KeyValueStore): () => void {
  useConnection.setState({ lastSyncedAt: undefined });
  storage.get(KEY).then(
    (stored) => {
      if (stored) useConnection.setState((state) => ({ lastSyncedAt: state.lastSyncedAt ?? Number(stored) }));
    },
    () => undefined,
  );
  return useConnection.subscribe(({ lastSyncedAt }, previous) => {
    if (lastSyncedAt !== previous.lastSyncedAt) storage.set(KEY, String(lastSyncedAt)).catch(() => undefined);
  });
}
