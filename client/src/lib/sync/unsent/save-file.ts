import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { placeForDownload } from '@/lib/subjects/files/downloads';
import type { Upload } from '@/lib/subjects/uploads/sending';

/** Hands a file that waits to be uploaded back to its owner, under its own name. */
export async function saveFile(upload: Upload, source: PickedFile['source']): Promise<void> {
  const copy = placeForDownload({ ...upload, id: upload.clientId });
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(source as string).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: upload.mimeType, dialogTitle: upload.name });
}
