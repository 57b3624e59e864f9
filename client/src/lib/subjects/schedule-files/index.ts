import { type ImportInput, type ImportResult, type TableQuery } from '@crew/core/schedule-files/schemas';
import type { Tab } from '@crew/core/tables/source';
import { newId } from '@/lib/helpers/ids';
import { call, WITHOUT_WAITING } from '@/lib/sync/api';
import { formOf, READ_TIMEOUT_MS, UPLOAD, type TableSource } from './upload';

/** Pasted text, a file on this device, or one among the show's files. */
export type ImportSource = TableSource | { fileId: string };

/** The source's rows and cells. The device reads the schedule from them, so a correction needs no signal. */
export async function fetchTabs(
  showId: string,
  source: ImportSource,
  query: TableQuery = {},
): Promise<Tab[]> {
  const { tabs } = await ('fileId' in source
    ? call('GET /shows/:id/table-previews', { id: showId, query: source }, { timeout: READ_TIMEOUT_MS })
    : call('POST /shows/:id/table-previews', { id: showId, query, body: formOf(source) }, UPLOAD));
  return tabs;
}

export function importRows(showId: string, input: ImportInput): Promise<ImportResult> {
  return call(
    'POST /shows/:id/schedule-imports',
    { id: showId, body: { ...input, clientId: newId() } },
    WITHOUT_WAITING,
  );
}
