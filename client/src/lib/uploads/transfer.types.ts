import type { FileAsset } from '@crew/core/files/schemas';
import type { PickedFile } from '@/lib/pickers/picked-file';

interface Watchers {
  signal: AbortSignal;
  onProgress: (bytesSent: number) => void;
}

/** Streams a file from storage as multipart. Throws a Refusal for an error reply. */
export type Transfer = (
  path: string,
  file: Pick<PickedFile, 'source' | 'mimeType'>,
  watchers: Watchers,
) => Promise<FileAsset>;
