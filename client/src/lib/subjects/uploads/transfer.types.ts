import type { FileAsset, UploadQuery } from '@crew/core/files/schemas';
import type { PickedFile } from '@/lib/device/pickers/picked-file';

interface Watchers {
  signal: AbortSignal;
  onProgress: (bytesSent: number) => void;
}

/** Streams a file from storage to a show, as multipart. Throws a Refusal for an error reply. */
export type Transfer = (
  target: { id: string; query: UploadQuery },
  file: Pick<PickedFile, 'source' | 'mimeType'>,
  watchers: Watchers,
) => Promise<FileAsset>;
