import { scopeOf, useSession } from '@/lib/session/store';
import { deviceStorage } from './device';
import type { KeyValueStore } from './types';

export type { KeyValueStore };

/** What is stored under this prefix can be fetched again, so it gives way when the store is full. */
export const CACHE_PREFIX = 'cache';
const ACCOUNTS = 'account/';

type ClearedListener = (scopePrefix: string) => Promise<void> | void;
const clearedListeners = new Set<ClearedListener>();

/** Names the signed-in account in its current organisation. */
export function accountScope(): string {
  return scopeOf(useSession.getState().claims);
}

/** Whole keys, which read account/<user>/<organisation>/<own key>. */
async function keysAcross(scopePrefix: string, ownPrefix: string): Promise<string[]> {
  const keys = await deviceStorage.keys(ACCOUNTS + scopePrefix);
  return keys.filter((key) => key.split('/').slice(3).join('/').startsWith(ownPrefix));
}

/** The values under one prefix in every scope that starts with the other. */
export async function valuesAcross(scopePrefix: string, ownPrefix: string): Promise<string[]> {
  const keys = await keysAcross(scopePrefix, ownPrefix);
  return (await Promise.all(keys.map((key) => deviceStorage.get(key)))).flatMap((value) => value ?? []);
}

async function evictCaches(): Promise<void> {
  const cached = await keysAcross('', CACHE_PREFIX);
  await Promise.all(cached.map((key) => deviceStorage.remove(key)));
}

async function setWhenFull(key: string, value: string): Promise<void> {
  const evictAndSet = (): Promise<void> => evictCaches().then(() => deviceStorage.set(key, value));
  await (deviceStorage.setInReserve?.(key, value).catch(evictAndSet) ?? evictAndSet());
}

/** Stays bound to the account and organisation of the moment, so a late write cannot reach another's. */
export function accountStorage(): KeyValueStore {
  const root = ACCOUNTS + accountScope();
  return {
    get: (key) => deviceStorage.get(root + key),
    async set(key, value) {
      try {
        await deviceStorage.set(root + key, value);
      } catch (error) {
        if (key.startsWith(CACHE_PREFIX)) throw error;
        await setWhenFull(root + key, value);
      }
    },
    remove: (key) => deviceStorage.remove(root + key),
    keys: async (prefix) => (await deviceStorage.keys(root + prefix)).map((key) => key.slice(root.length)),
    entries: async (prefix) =>
      (await deviceStorage.entries(root + prefix)).map(([key, value]) => [key.slice(root.length), value]),
  };
}

/** For whatever keeps an account's data outside this store. Drop each scope that starts with the prefix. */
export function onAccountCleared(listener: ClearedListener): () => void {
  clearedListeners.add(listener);
  return () => clearedListeners.delete(listener);
}

export async function clearAccountData(scopePrefix: string): Promise<void> {
  const keys = await deviceStorage.keys(ACCOUNTS + scopePrefix);
  await Promise.all([
    ...keys.map((key) => deviceStorage.remove(key)),
    ...[...clearedListeners].map((listener) => listener(scopePrefix)),
  ]);
}
