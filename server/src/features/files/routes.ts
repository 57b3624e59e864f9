import { idParams as params } from '@crew/core/fields';
import { fileAssetSchema, fileLinkQuery, fileLinkSchema, uploadQuery } from '@crew/core/files/schemas';
import { FILE_LIMIT_BYTES } from '@crew/core/files/size';
import { pageOf, pageQuery } from '@crew/core/paging';
import { z } from 'zod';
import type { Context } from '../../context';
import { anyone, noContent, type Api } from '../../http/api';
import { openFilePart } from '../../http/multipart';
import { deleteFile } from './deletion';
import { createLink, readLinkedFile, sendContent } from './downloads';
import { listFiles, readFile } from './queries';
import { failStalledUploads, uploadFileToShow } from './uploads';

// Longer than the server keeps a silent connection open.
const STALLED_SECONDS = 120;

export function fileRoutes(api: Api, context: Context): void {
  const { store } = context;
  context.jobs.every(30, () => failStalledUploads(context, STALLED_SECONDS));
  // The embedded store has one process, so whatever was uploading when it starts is dead.
  if (store.kind === 'sqlite') api.addHook('onListen', () => failStalledUploads(context, 0));

  api.get(
    '/shows/:id/files',
    { schema: { params, querystring: pageQuery, response: { 200: pageOf(fileAssetSchema) } } },
    ({ actor, params, query }) => listFiles(store.db, actor, params.id, query),
  );

  api.post(
    '/shows/:id/files',
    {
      schema: {
        params,
        querystring: uploadQuery,
        description: 'The body is multipart form data with one field, `file`.',
        response: { 200: fileAssetSchema },
      },
    },
    (request) =>
      uploadFileToShow(context, request.actor, {
        ...request.query,
        showId: request.params.id,
        declaredBytes: Number(request.headers['content-length'] ?? 0),
        openPart: () => openFilePart(request, FILE_LIMIT_BYTES),
      }),
  );

  api.get(
    '/files/:id/content',
    { schema: { params, description: 'The original bytes.' } },
    async ({ actor, params }, reply) =>
      sendContent(context, reply, await readFile(store.db, actor, params.id), 'attachment'),
  );

  api.post(
    '/files/:id/links',
    { schema: { params, response: { 200: fileLinkSchema } } },
    async ({ actor, claims, params }) =>
      createLink(context, claims, await readFile(store.db, actor, params.id)),
  );

  api.get(
    '/files/:id/links/:ticket',
    { config: anyone, schema: { params: params.extend({ ticket: z.string() }), querystring: fileLinkQuery } },
    async ({ params, query }, reply) =>
      sendContent(
        context,
        reply,
        await readLinkedFile(context, params.id, params.ticket),
        query.download ? 'attachment' : 'inline',
      ),
  );

  api.delete('/files/:id', { schema: { params, response: noContent } }, async ({ actor, params }, reply) => {
    await deleteFile(context, actor, params.id);
    return reply.code(204).send();
  });
}
