import type { FileAsset, UploadQuery } from '@crew/core/files/schemas';
import type { PickedFile } from '@/lib/device/pickers/picked-file';

interface Watchers {
  signal: AbortSignal;
  onProgress: (bytesSent: number) => void;
}

/** Streams a file from storage to a show or a thread, as multipart. Throws a Refusal for an error reply. */
export type Transfer = (
  route: 'POST /shows/:id/files' | 'POST /threads/:id/files',
  target: { id: string; query: UploadQuery },
  file: Pick<PickedFile, 'source' | 'mimeType'>,
  watchers: Watchers,
) => Promise<FileAsset>;
