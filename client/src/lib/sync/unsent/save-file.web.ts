import { MINUTE_MS } from '@crew/core/time/dates';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { saveAs } from '@/lib/subjects/files/save-as';
import type { Upload } from '@/lib/subjects/uploads/sending';

/** Hands a file that waits to be uploaded back to its owner, under its own name. */
export async function saveFile({ name }: Upload, source: PickedFile['source']): Promise<void> {
  const address = URL.createObjectURL(source as Blob);
  saveAs(address, name);
  // Safari reads the address only once the person has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(address), MINUTE_MS);
}
