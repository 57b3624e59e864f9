/** WebKit's private browsing refuses a Blob in IndexedDB, but takes its bytes. */
export type StoredBlob = Blob | { bytes: ArrayBuffer; type: string; size: number };

/** Writes the Blob itself where it can, since the browser then never holds the whole of it in memory. */
export async function storeBlob(blob: Blob, write: (stored: StoredBlob) => Promise<void>): Promise<void> {
  try {
    await write(blob);
  } catch (error) {
    if ((error as Error | null)?.name === 'QuotaExceededError') throw error;
    await write({ bytes: await blob.arrayBuffer(), type: blob.type, size: blob.size });
  }
}

export function blobOf(stored: StoredBlob): Blob {
  return stored instanceof Blob ? stored : new Blob([stored.bytes], { type: stored.type });
}
