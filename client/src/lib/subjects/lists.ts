import type { CrewImportInput, CrewImportResult, CrewListPreview } from '@crew/core/crew-lists/schemas';
import type { RoutingImportInput, RoutingPreview, RoutingQuery } from '@crew/core/routings/schemas';
import type { ListQuery } from '@crew/core/tables/lists';
import { call } from '@/lib/sync/api';
import { formOf, UPLOAD, type TableSource } from './schedule-files/upload';
import { WHOLE_TOUR } from './tours';

export async function previewRouting(
  tourId: string,
  source: TableSource,
  query: RoutingQuery,
): Promise<RoutingPreview> {
  return call('POST /tours/:id/routing-previews', { id: tourId, query, body: formOf(source) }, UPLOAD);
}

export async function importRouting(tourId: string, body: RoutingImportInput): Promise<void> {
  await call('POST /tours/:id/routing-imports', { id: tourId, body }, WHOLE_TOUR);
}

export async function previewCrewList(source: TableSource, query: ListQuery): Promise<CrewListPreview> {
  return call('POST /crew-list-previews', { query, body: formOf(source) }, UPLOAD);
}

export function importCrewList(body: CrewImportInput): Promise<CrewImportResult> {
  return call('POST /crew-list-imports', { body }, WHOLE_TOUR);
}
