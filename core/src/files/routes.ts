import { z } from 'zod';
import type { RouteTable } from '../contract';
import { idParams } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { idsQuery } from '../shows/schemas';
import { homeInput } from '../tours/homes';
import { fileAssetSchema, fileLinkQuery, fileLinkSchema, uploadQuery } from './schemas';

export const fileRoutes = {
  'GET /shows/:id/files': { query: pageQuery, reply: pageOf(fileAssetSchema) },
  'POST /shows/:id/files': {
    query: uploadQuery,
    body: 'file',
    reply: fileAssetSchema,
    description: 'The body is multipart form data with one field, `file`.',
  },
  'GET /threads/:id/files': { query: pageQuery, reply: pageOf(fileAssetSchema) },
  'POST /threads/:id/files': {
    query: uploadQuery.omit({ wholeTour: true }),
    body: 'file',
    reply: fileAssetSchema,
    description:
      "As for a show. A day's thread puts it in that day's files, and any other keeps it to itself.",
  },
  'GET /me/file-ids': { query: idsQuery('files'), reply: pageOf(z.string()) },
  'GET /files/:id/content': { reply: 'bytes', description: 'The original bytes.' },
  'POST /files/:id/links': { reply: fileLinkSchema },
  'GET /files/:id/links/:ticket': {
    access: 'public',
    params: idParams.extend({ ticket: z.string() }),
    query: fileLinkQuery,
    reply: 'bytes',
  },
  'PUT /files/:id/home': { access: 'manager', body: homeInput, reply: fileAssetSchema },
  'DELETE /files/:id': {},
} satisfies RouteTable;
