import { File } from 'expo-file-system';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { offerFile } from '@/lib/device/share-sheet';
import { accountScope } from '@/lib/device/storage';
import { placeForSharing } from '@/lib/subjects/files/copy-store';
import type { Upload } from '@/lib/subjects/uploads/sending';

/** Hands a file that waits to be uploaded back to its owner, under its own name. */
export async function saveFile(upload: Upload, source: PickedFile['source']): Promise<void> {
  const copy = placeForSharing(accountScope(), upload.name);
  await new File(source as string).copy(copy, { overwrite: true });
  await offerFile(copy.uri, upload);
}
