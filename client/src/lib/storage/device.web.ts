import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { KeyValueStore } from './types';

// async-storage is localStorage on the web, which fills at five million characters.
const database = createStore('crew-manager', 'entries');

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const deviceStorage: KeyValueStore = {
  get: (key) => get<string>(key, database),
  set: (key, value) => set(key, value, database),
  remove: (key) => del(key, database),
  keys: (prefix) =>
    database('readonly', async (store) => {
      const keys = await promisifyRequest(store.getAllKeys(startingWith(prefix)));
      return keys.map(String);
    }),
  entries: (prefix) =>
    database('readonly', async (store) => {
      const [keys, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(startingWith(prefix))),
        promisifyRequest<string[]>(store.getAll(startingWith(prefix))),
      ]);
      return values.map((value, index): [string, string] => [String(keys[index]), value]);
    }),
};
