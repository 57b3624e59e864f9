import type { KeyValueStore } from '@/lib/device/storage';

type CappedStorage = Pick<KeyValueStore, 'set' | 'remove' | 'entries'>;

const STAMP_LENGTH = 13;

/** A stored value as it was given to `set`. */
export const withoutStamp = (stored: string): string => stored.slice(STAMP_LENGTH);

/** Holds at most `limit` characters, dropping what was written longest ago but never `keep`. */
export function cappedStorage(
  store: KeyValueStore,
  { limit, keep }: { limit: number; keep: string },
): CappedStorage {
  // In the order of writing, which each stored value's leading time stamp carries over a restart.
  const sizes = new Map<string, number>();

  function remove(key: string): Promise<void> {
    sizes.delete(key);
    return store.remove(key);
  }

  function overflow(): string[] {
    let excess = [...sizes.values()].reduce((sum, size) => sum + size, -limit);
    const oldest: string[] = [];
    for (const [key, size] of sizes) {
      if (excess <= 0) break;
      if (key === keep) continue;
      oldest.push(key);
      excess -= size;
    }
    return oldest;
  }

  return {
    remove,
    async set(key, value) {
      // One huge value must not push out everything else.
      if (value.length > limit / 4) return remove(key);
      sizes.delete(key);
      sizes.set(key, value.length);
      const stamp = String(Date.now()).padStart(STAMP_LENGTH, '0');
      await Promise.all([...overflow().map(remove), store.set(key, stamp + value)]);
    },
    async entries(prefix) {
      const stored = (await store.entries(prefix)).sort(([, a], [, b]) => (a < b ? -1 : 1));
      return stored.map(([key, value]) => {
        sizes.set(key, value.length - STAMP_LENGTH);
        return [key, withoutStamp(value)];
      });
    },
  };
}
