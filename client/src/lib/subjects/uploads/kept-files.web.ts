import { del, get, set } from 'idb-keyval';
import { blobOf, storeBlob, type StoredBlob } from '@/lib/device/storage/blobs';
import { openStore } from '@/lib/device/storage/open-store';
import type { KeptFiles } from './kept-files.types';

const database = openStore('crew-manager-uploads', 'files');

export const keptFiles: KeptFiles = {
  keep: (key, source) => storeBlob(source as Blob, (stored) => set(key, stored, database)),
  find: (key) => get<StoredBlob>(key, database).then((stored) => stored && blobOf(stored)),
  drop: (key) => del(key, database),
  // IndexedDB deletes by a range of keys too, which idb-keyval's types leave out.
  dropFolder: (folder) => del(IDBKeyRange.bound(folder, `${folder}\uffff`) as unknown as string, database),
};
