import { OUTBOX_KEY_PREFIX, parseEntry } from '@crew/core/outbox/queue';
import { scopeOf, useSession } from '@/lib/session/store';
import { deviceStorage } from './device';
import { holdsUnsentWork, UNSENT_PLACES_KEY } from './keys';
import type { KeyValueStore } from './types';

export type { KeyValueStore };

/** What is stored under this prefix can be fetched again, so it gives way when the store is full. */
export const CACHE_PREFIX = 'cache';
const ACCOUNTS = 'account/';

type ClearedListener = (scopePrefix: string, unsentToo: boolean) => Promise<void> | void;
const clearedListeners = new Set<ClearedListener>();
const unsentListeners = new Set<() => void>();

/** Reports that this window has stored or removed unsent work. Returns a function that stops. */
export function onUnsentStored(listener: () => void): () => void {
  unsentListeners.add(listener);
  return () => unsentListeners.delete(listener);
}

function report(key: string): void {
  if (holdsUnsentWork(key)) unsentListeners.forEach((listener) => listener());
}

/** Names the signed-in account in its current organisation. */
export function accountScope(): string {
  return scopeOf(useSession.getState().claims);
}

/** Whole keys, which read account/<user>/<organisation>/<own key>. */
async function keysAcross(scopePrefix: string, ownPrefix: string): Promise<string[]> {
  const keys = await deviceStorage.keys(ACCOUNTS + scopePrefix);
  return keys.filter((key) => key.split('/').slice(3).join('/').startsWith(ownPrefix));
}

/** Each organisation that the device holds something of for this account. */
export async function storedScopes(userId: string): Promise<{ scope: string; orgId: string }[]> {
  const keys = await deviceStorage.keys(`${ACCOUNTS}${userId}/`);
  const orgIds = new Set(keys.map((key) => key.split('/')[2] ?? ''));
  return [...orgIds].map((orgId) => ({ scope: `${userId}/${orgId}/`, orgId }));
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
  return storageOf(accountScope());
}

export function storageOf(scope: string): KeyValueStore {
  const root = ACCOUNTS + scope;
  return {
    get: (key) => deviceStorage.get(root + key),
    async set(key, value) {
      try {
        await deviceStorage.set(root + key, value);
      } catch (error) {
        if (key.startsWith(CACHE_PREFIX)) throw error;
        await setWhenFull(root + key, value);
      }
      report(key);
    },
    remove: (key) => deviceStorage.remove(root + key).then(() => report(key)),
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
    ...[...clearedListeners].map((listener) => listener(scopePrefix, true)),
  ]);
}

/** After a removal: all but what the person wrote and has not sent, which only they discard. */
export async function clearOrganisationData(scope: string): Promise<void> {
  const storage = storageOf(scope);
  const [keys, queued] = await Promise.all([storage.keys(''), storage.entries(OUTBOX_KEY_PREFIX)]);
  const receipts = new Set(queued.flatMap(([key, text]) => (parseEntry(text)?.quiet ? key : [])));
  const kept = new Set(keys.filter((key) => holdsUnsentWork(key) && !receipts.has(key)));
  const unsentToo = kept.size === 0;
  if (!unsentToo) kept.add(UNSENT_PLACES_KEY);
  await Promise.all([
    ...keys.filter((key) => !kept.has(key)).map((key) => storage.remove(key)),
    ...[...clearedListeners].map((listener) => listener(scope, unsentToo)),
  ]);
}
