import { indexedStorage } from './indexed-db';
import type { DeviceStorage } from './types';

// localStorage fills at five million characters, but it does not share IndexedDB's quota with uploads.
const RESERVE = 'crew-manager.reserve/';

function reserveEntries(prefix: string): [string, string][] {
  return Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(RESERVE + prefix))
    .map(([key, value]) => [key.slice(RESERVE.length), value]);
}

export const deviceStorage: DeviceStorage = {
  get: async (key) => localStorage.getItem(RESERVE + key) ?? indexedStorage.get(key),
  set: (key, value) => indexedStorage.set(key, value).then(() => localStorage.removeItem(RESERVE + key)),
  setInReserve: async (key, value) => localStorage.setItem(RESERVE + key, value),
  remove: (key) => indexedStorage.remove(key).finally(() => localStorage.removeItem(RESERVE + key)),
  async keys(prefix) {
    const stored = await indexedStorage.keys(prefix);
    return [...new Set([...stored, ...reserveEntries(prefix).map(([key]) => key)])];
  },
  async entries(prefix) {
    const stored = await indexedStorage.entries(prefix);
    return [...new Map([...stored, ...reserveEntries(prefix)])];
  },
};
