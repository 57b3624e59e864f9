import { MINUTE_MS } from '@crew/core/time/dates';
import { create } from 'zustand';
import { CACHE_PREFIX, type KeyValueStore } from '@/lib/device/storage';

interface ConnectionState {
  /** Whether the server answered last time. A venue's Wi-Fi is often joined and yet leads nowhere. */
  online: boolean;
  /** When the server was last heard from, to the minute. */
  lastSyncedAt?: number;
}

export const useConnection = create<ConnectionState>(() => ({ online: true }));

export function useOnline(): boolean {
  return useConnection((state) => state.online);
}

export function isOnline(): boolean {
  return useConnection.getState().online;
}

export function noteServerAnswered(): void {
  const lastSyncedAt = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  const known = useConnection.getState();
  if (!known.online || known.lastSyncedAt !== lastSyncedAt)
    useConnection.setState({ online: true, lastSyncedAt });
}

export function noteServerSilent(): void {
  if (isOnline()) useConnection.setState({ online: false });
}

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
