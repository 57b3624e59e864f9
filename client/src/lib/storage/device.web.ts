import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { DeviceStorage } from './types';

// async-storage is localStorage on the web, which fills at five million characters.
const database = createStore('crew-manager', 'entries');

// IndexedDB shares its quota with waiting uploads and the app's own files. localStorage does not.
const RESERVE = 'crew-manager.reserve/';

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

function reserveEntries(prefix: string): [string, string][] {
  return Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(RESERVE + prefix))
    .map(([key, value]) => [key.slice(RESERVE.length), value]);
}

function databaseKeys(store: IDBObjectStore, prefix: string): Promise<string[]> {
  return promisifyRequest(store.getAllKeys(startingWith(prefix))).then((keys) => keys.map(String));
}

export const deviceStorage: DeviceStorage = {
  get: async (key) => localStorage.getItem(RESERVE + key) ?? get<string>(key, database),
  async set(key, value) {
    await set(key, value, database);
    localStorage.removeItem(RESERVE + key);
  },
  setInReserve: async (key, value) => localStorage.setItem(RESERVE + key, value),
  async remove(key) {
    await del(key, database).finally(() => localStorage.removeItem(RESERVE + key));
  },
  async keys(prefix) {
    const stored = await database('readonly', (store) => databaseKeys(store, prefix));
    return [...new Set([...stored, ...reserveEntries(prefix).map(([key]) => key)])];
  },
  async entries(prefix) {
    const [keys, values] = await database('readonly', (store) =>
      Promise.all([
        databaseKeys(store, prefix),
        promisifyRequest<string[]>(store.getAll(startingWith(prefix))),
      ]),
    );
    const stored = values.map((value, index): [string, string] => [String(keys[index]), value]);
    return [...new Map([...stored, ...reserveEntries(prefix)])];
  },
};
