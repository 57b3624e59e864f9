import type { CrewImportInput, CrewImportResult, CrewListPreview } from '@crew/core/crew-lists/schemas';
import type { RoutingImportInput, RoutingPreview, RoutingQuery } from '@crew/core/routings/schemas';
import { SCHEDULE_FILE_BYTE_LIMIT, SCHEDULE_FILE_TOO_LARGE } from '@crew/core/schedule-files/schemas';
import type { ListQuery } from '@crew/core/tables/lists';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { call } from '@/lib/sync/api';
import { formOfFile, formOfText } from './schedule-files/form';
import { WHOLE_TOUR } from './tours';

const UPLOAD = { headers: { 'Content-Type': 'multipart/form-data' }, timeout: 60_000 };

export type ListSource = { text: string } | { file: PickedFile };

function formOf(source: ListSource): FormData {
  if ('text' in source) return formOfText(source.text);
  if (source.file.sizeBytes > SCHEDULE_FILE_BYTE_LIMIT) throw new Error(SCHEDULE_FILE_TOO_LARGE);
  return formOfFile(source.file);
}

export async function previewRouting(
  tourId: string,
  source: ListSource,
  query: RoutingQuery,
): Promise<RoutingPreview> {
  return call('POST /tours/:id/routing-previews', { id: tourId, query, body: formOf(source) }, UPLOAD);
}

export async function importRouting(tourId: string, body: RoutingImportInput): Promise<void> {
  await call('POST /tours/:id/routing-imports', { id: tourId, body }, WHOLE_TOUR);
}

export async function previewCrewList(source: ListSource, query: ListQuery): Promise<CrewListPreview> {
  return call('POST /crew-list-previews', { query, body: formOf(source) }, UPLOAD);
}

export function importCrewList(body: CrewImportInput): Promise<CrewImportResult> {
  return call('POST /crew-list-imports', { body }, WHOLE_TOUR);
}
