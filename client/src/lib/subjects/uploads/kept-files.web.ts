import { createStore, del, get, set } from 'idb-keyval';
import type { KeptFiles } from './kept-files.types';

const database = createStore('crew-manager-uploads', 'files');

export const keptFiles: KeptFiles = {
  keep: (key, source) => set(key, source, database),
  find: (key) => get<Blob>(key, database),
  drop: (key) => del(key, database),
  // IndexedDB deletes by a range of keys too, which idb-keyval's types leave out.
  dropFolder: (folder) => del(IDBKeyRange.bound(folder, `${folder}\uffff`) as unknown as string, database),
};
