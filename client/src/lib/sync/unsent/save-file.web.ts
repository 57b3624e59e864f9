import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { saveAs } from '@/lib/subjects/files/save-as';
import type { Upload } from '@/lib/subjects/uploads/sending';

/** Hands a file that waits to be uploaded back to its owner, under its own name. */
export async function saveFile({ name }: Upload, source: PickedFile['source']): Promise<void> {
  await saveAs(source as Blob, name);
}
