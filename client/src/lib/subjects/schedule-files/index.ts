import {
  SCHEDULE_FILE_BYTE_LIMIT,
  SCHEDULE_FILE_TOO_LARGE,
  type HalfDay,
  type ImportInput,
  type ImportResult,
  type Preview,
} from '@crew/core/schedule-files/schemas';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { newId } from '@/lib/helpers/ids';
import { call, WITHOUT_WAITING } from '@/lib/sync/api';
import { formOfFile, formOfText } from './form';

const READ_TIMEOUT_MS = 60_000;

export type ImportSource = { text: string } | { file: PickedFile };

export async function previewImport(
  showId: string,
  source: ImportSource,
  assume?: HalfDay,
): Promise<Preview> {
  if ('file' in source && source.file.sizeBytes > SCHEDULE_FILE_BYTE_LIMIT)
    throw new Error(SCHEDULE_FILE_TOO_LARGE);
  const form = 'file' in source ? formOfFile(source.file) : formOfText(source.text);
  return call(
    'POST /shows/:id/schedule-previews',
    { id: showId, query: { assume }, body: form },
    {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: READ_TIMEOUT_MS,
    },
  );
}

export function importRows(showId: string, input: ImportInput): Promise<ImportResult> {
  return call(
    'POST /shows/:id/schedule-imports',
    { id: showId, body: { ...input, clientId: newId() } },
    WITHOUT_WAITING,
  );
}
