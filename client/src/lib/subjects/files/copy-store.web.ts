import { ANSWER_HEADER } from '@crew/core/answer-header';
import { previewKindOf } from '@crew/core/files/preview';
import { del, entries, get, set } from 'idb-keyval';
import { blobOf, storeBlob, type StoredBlob } from '@/lib/device/storage/blobs';
import { openStore } from '@/lib/device/storage/open-store';
import { NoAnswer } from '@/lib/sync/answer';
import type { FileSummary } from '.';
import type { CopyStore } from './copy-store.types';

interface Stored {
  blob: StoredBlob;
  keptAt: number;
}

const database = openStore('crew-manager-copies', 'files');
/** By key. An address keeps its bytes alive, so it is revoked with its copy. */
const addresses = new Map<string, string>();

async function storedUnder(prefix: string): Promise<[string, Stored][]> {
  return (await entries<string, Stored>(database)).filter(([key]) => key.startsWith(prefix));
}

function store(scope: string, { id, mimeType }: FileSummary, parts: BlobPart[]): Promise<void> {
  // A blob's address has the app's origin, so a web page or SVG must never keep its own type.
  const type = previewKindOf(mimeType) ? mimeType : 'application/octet-stream';
  return storeBlob(new Blob(parts, { type }), (blob) =>
    set(scope + id, { blob, keptAt: Date.now() } satisfies Stored, database),
  );
}

async function read(key: string): Promise<Blob | undefined> {
  const stored = await get<Stored>(key, database);
  return stored && blobOf(stored.blob);
}

async function dropAll(prefix: string): Promise<void> {
  for (const [key, address] of addresses) {
    if (key.startsWith(prefix) && addresses.delete(key)) URL.revokeObjectURL(address);
  }
  await Promise.all((await storedUnder(prefix)).map(([key]) => del(key, database)));
}

export const copyStore: CopyStore = {
  list: async (scope) =>
    (await storedUnder(scope)).map(([key, { blob, keptAt }]) => ({
      id: key.slice(scope.length),
      sizeBytes: blob.size,
      keptAt,
    })),
  async find(scope, { id }) {
    const blob = await read(scope + id);
    if (blob && !addresses.has(scope + id)) addresses.set(scope + id, URL.createObjectURL(blob));
    return blob && addresses.get(scope + id);
  },
  readText: async (scope, { id }, bytes) => (await read(scope + id))?.slice(0, bytes).text() ?? '',
  async download(scope, file, link, signal) {
    const response = await fetch(link, { signal, cache: 'no-store' });
    const blob = await response.blob();
    if (!response.ok || !response.headers.has(ANSWER_HEADER) || blob.size !== file.sizeBytes)
      throw new NoAnswer();
    await store(scope, file, [blob]);
  },
  keep: store,
  drop: (scope, id) => dropAll(scope + id),
  dropAll,
};
