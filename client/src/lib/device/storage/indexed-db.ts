import { del, get, promisifyRequest, set } from 'idb-keyval';
import { openStore } from './open-store';
import type { KeyValueStore } from './types';

const database = openStore('crew-manager', 'entries');

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

function keysIn(store: IDBObjectStore, prefix: string): Promise<string[]> {
  return promisifyRequest(store.getAllKeys(startingWith(prefix))).then((keys) => keys.map(String));
}

/** The browser's main store, which the service worker can use too. */
export const indexedStorage: KeyValueStore = {
  get: (key) => get<string>(key, database),
  set: (key, value) => set(key, value, database),
  remove: (key) => del(key, database),
  keys: (prefix) => database('readonly', (store) => keysIn(store, prefix)),
  async entries(prefix) {
    const [keys, values] = await database('readonly', (store) =>
      Promise.all([keysIn(store, prefix), promisifyRequest<string[]>(store.getAll(startingWith(prefix)))]),
    );
    return values.map((value, index) => [String(keys[index]), value]);
  },
};
