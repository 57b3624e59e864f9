import { SCHEDULE_FILE_BYTE_LIMIT, SCHEDULE_FILE_TOO_LARGE } from '@crew/core/schedule-files/schemas';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { formOfFile, formOfText } from './form';

export const READ_TIMEOUT_MS = 60_000;

/** The options of a call that sends a `formOf`. */
export const UPLOAD = { headers: { 'Content-Type': 'multipart/form-data' }, timeout: READ_TIMEOUT_MS };

/** A schedule or a list for the server to read: pasted text, or a file on this device. */
export type TableSource = { text: string } | { file: PickedFile };

export function formOf(source: TableSource): FormData {
  if ('text' in source) return formOfText(source.text);
  if (source.file.sizeBytes > SCHEDULE_FILE_BYTE_LIMIT) throw new Error(SCHEDULE_FILE_TOO_LARGE);
  return formOfFile(source.file);
}
