import { TEXT_PREVIEW_BYTES } from '@crew/core/files/preview';
import { FILE_LINK_MINUTES, type FileAsset } from '@crew/core/files/schemas';
import { MINUTE_MS } from '@crew/core/time/dates';
import type { HomeInput } from '@crew/core/tours/homes';
import type { UseQueryOptions } from '@tanstack/react-query';
import { serverUrl } from '@/lib/session/server-address';
import { call, fetchText, pagedQuery, type PagedQuery } from '@/lib/sync/api';
import { declareQuery, TRANSIENT } from '@/lib/sync/queries/declaration';

/** What it takes to show or fetch a file. A message carries this much. */
export type FileSummary = Pick<FileAsset, 'id' | 'name' | 'mimeType' | 'sizeBytes'>;
/** With the day that it was opened from. */
export type ShowFile = FileSummary & { showId: string };

const LINK_REUSE_MS = (FILE_LINK_MINUTES / 2) * MINUTE_MS;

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

// It does not depend on 'files', or every upload would load every picture again.
export function fileLinkQuery(fileId: string): UseQueryOptions<string> {
  return {
    ...declareQuery(['file-link', fileId], TRANSIENT),
    queryFn: () => linkTo(fileId),
    staleTime: LINK_REUSE_MS,
    gcTime: LINK_REUSE_MS,
  };
}

export function fileTextQuery({ id, sizeBytes }: FileSummary): UseQueryOptions<string> {
  const headers = sizeBytes > TEXT_PREVIEW_BYTES ? { Range: `bytes=0-${TEXT_PREVIEW_BYTES - 1}` } : {};
  return {
    ...declareQuery(['file-text', id], TRANSIENT),
    queryFn: () => fetchText('GET /files/:id/content', { id }, { headers }),
    gcTime: 0,
  };
}

export async function moveFile({ id }: FileAsset, to: HomeInput): Promise<void> {
  await call('PUT /files/:id/home', { id, body: to });
}

export async function deleteFile({ id }: FileAsset): Promise<void> {
  await call('DELETE /files/:id', { id });
}
