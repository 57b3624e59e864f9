import {
  SCHEDULE_FILE_BYTE_LIMIT,
  SCHEDULE_FILE_TOO_LARGE,
  type ImportInput,
  type ImportResult,
  type TableQuery,
} from '@crew/core/schedule-files/schemas';
import type { Tab } from '@crew/core/tables/source';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { newId } from '@/lib/helpers/ids';
import { call, WITHOUT_WAITING } from '@/lib/sync/api';
import { formOfFile, formOfText } from './form';

const READ_TIMEOUT_MS = 60_000;

/** Pasted text, a file on this device, or one among the show's files. */
export type ImportSource = { text: string } | { file: PickedFile } | { fileId: string };

/** The source's rows and cells. The device reads the schedule from them, so a correction needs no signal. */
export async function fetchTabs(
  showId: string,
  source: ImportSource,
  query: TableQuery = {},
): Promise<Tab[]> {
  const timeout = READ_TIMEOUT_MS;
  if ('fileId' in source) {
    return (await call('GET /shows/:id/table-previews', { id: showId, query: source }, { timeout })).tabs;
  }
  if ('file' in source && source.file.sizeBytes > SCHEDULE_FILE_BYTE_LIMIT)
    throw new Error(SCHEDULE_FILE_TOO_LARGE);
  const body = 'file' in source ? formOfFile(source.file) : formOfText(source.text);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await call('POST /shows/:id/table-previews', { id: showId, query, body }, { headers, timeout }))
    .tabs;
}

export function importRows(showId: string, input: ImportInput): Promise<ImportResult> {
  return call(
    'POST /shows/:id/schedule-imports',
    { id: showId, body: { ...input, clientId: newId() } },
    WITHOUT_WAITING,
  );
}
