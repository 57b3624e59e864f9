import { MINUTE_MS } from '@crew/core/time/dates';
import { create } from 'zustand';
import { CACHE_PREFIX, type KeyValueStore } from '@/lib/device/storage';

interface ConnectionState {
  /** Whether the server answered last time. A venue's Wi-Fi is often joined and yet leads nowhere. */
  online: boolean;
  /** When the server was last heard from with nothing left to catch up on, to the minute. */
  lastSyncedAt?: number;
}

export const useConnection = create<ConnectionState>(() => ({ online: true }));

export function useOnline(): boolean {
  return useConnection((state) => state.online);
}

export function isOnline(): boolean {
  return useConnection.getState().online;
}

/** A moment of signal may bring an answer and none of the new times, and is then no sync. */
let isBehind = true;

export function noteBehind(): void {
  isBehind = true;
}

export function noteCaughtUp(): void {
  // Otherwise nothing may have been asked, and the server may be long gone.
  if (!isBehind) return;
  isBehind = false;
  noteServerAnswered();
}

export function noteServerAnswered(): void {
  const known = useConnection.getState();
  const lastSyncedAt = (isBehind && known.lastSyncedAt) || Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  if (!known.online || known.lastSyncedAt !== lastSyncedAt)
    useConnection.setState({ online: true, lastSyncedAt });
}

export function noteServerSilent(): void {
  noteBehind();
  if (isOnline()) useConnection.setState({ online: false });
}

const KEY = `${CACHE_PREFIX}.synced-at`;

/** Keeps "last synced" with the copy that it describes. Returns a function that stops. */
export function followLastSync(storage: KeyValueStore): () => void {
  noteBehind();
  useConnection.setState({ lastSyncedAt: undefined });
  storage.get(KEY).then(
    (stored) => {
      if (stored && isBehind) useConnection.setState({ lastSyncedAt: Number(stored) });
    },
    () => undefined,
  );
  return useConnection.subscribe(({ lastSyncedAt }, previous) => {
    if (lastSyncedAt !== previous.lastSyncedAt) storage.set(KEY, String(lastSyncedAt)).catch(() => undefined);
  });
}
