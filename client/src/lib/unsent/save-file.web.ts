import { MINUTE_MS } from '@crew/core/time/dates';
import { saveAs } from '@/lib/files/save-as';
import type { PickedFile } from '@/lib/pickers/picked-file';
import type { Upload } from '@/lib/uploads/sending';

/** Hands a file that waits to be uploaded back to its owner, under its own name. */
export async function saveFile({ name }: Upload, source: PickedFile['source']): Promise<void> {
  const address = URL.createObjectURL(source as Blob);
  saveAs(address, name);
  // Safari reads the address only once the person has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(address), MINUTE_MS);
}
