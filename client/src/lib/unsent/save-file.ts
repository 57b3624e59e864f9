import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { placeForDownload } from '@/lib/files/downloads';
import type { PickedFile } from '@/lib/pickers/picked-file';
import type { Upload } from '@/lib/uploads/sending';

/** Hands a file that waits to be uploaded back to its owner, under its own name. */
export async function saveFile(upload: Upload, source: PickedFile['source']): Promise<void> {
  const copy = placeForDownload({ ...upload, id: upload.clientId });
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(source as string).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: upload.mimeType, dialogTitle: upload.name });
}
