import { createStore, del, entries, set } from 'idb-keyval';
import type { ShareRecords } from './inbox';

// Apart from the device's other storage, which leans on localStorage: a service worker has none.
const database = createStore('crew-manager-shares', 'records');

export const shareRecords: ShareRecords = {
  set: (key, value) => set(key, value, database),
  remove: (key) => del(key, database),
  entries: async (prefix) =>
    (await entries<string, string>(database)).filter(([key]) => key.startsWith(prefix)),
};
