import type { FileAsset } from '@crew/core/files/schemas';
import type { HomeInput } from '@crew/core/tours/homes';
import { serverUrl } from '@/lib/session/server-address';
import { call, pagedQuery, type PagedQuery } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

/** What it takes to show or fetch a file. A message carries this much. */
export type FileSummary = Pick<FileAsset, 'id' | 'name' | 'mimeType' | 'sizeBytes'>;
/** With the day that it was opened from. */

export function filesQuery(showId: string): PagedQuery<FileAsset> {
  return pagedQuery(
    declareQuery(['files', showId], { showId, subjects: ['files', 'names'], version: 1 }),
    'GET /shows/:id/files',
    { id: showId },
  );
}

/** An address that gives the file without a header. */
export async function linkTo(fileId: string): Promise<string> {
  return serverUrl() + (await call('POST /files/:id/links', { id: fileId })).path;
}

export async function moveFile({ id }: FileAsset, to: HomeInput): Promise<void> {
  await call('PUT /files/:id/home', { id, body: to });
}

export async function deleteFile({ id }: FileAsset): Promise<void> {
  await call('DELETE /files/:id', { id });
}
