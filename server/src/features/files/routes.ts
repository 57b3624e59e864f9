import { fileRoutes } from '@crew/core/files/routes';
import type { FileAsset, UploadQuery } from '@crew/core/files/schemas';
import { FILE_LIMIT_BYTES } from '@crew/core/files/size';
import { wholePage } from '@crew/core/paging';
import type { FastifyRequest } from 'fastify';
import type { Actor } from '../../access/actor';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { openFilePart } from '../../http/multipart';
import { deleteFile } from './deletion';
import { toDay, toThread, type Destination } from './destinations';
import { createFileLink, readLinkedFile, sendContent } from './downloads';
import { moveFile } from './moving';
import { listFiles, listThreadFiles, readFile, visibleFilesAmong } from './queries';
import { failStalledUploads, acceptUpload } from './uploads';

// Longer than the server keeps a silent connection open.
const STALLED_SECONDS = 120;

export function serveFiles(api: Api, context: Context): void {
  const { store } = context;
  context.jobs.every(30, () => failStalledUploads(context, STALLED_SECONDS));
  // The embedded store has one process, so whatever was uploading when it starts is dead.
  if (store.kind === 'sqlite') api.addHook('onListen', () => failStalledUploads(context, 0));

  const receive = (
    request: FastifyRequest & { actor: Actor; query: UploadQuery },
    destination: Destination,
  ): Promise<FileAsset> =>
    acceptUpload(context, request.actor, {
      ...request.query,
      destination,
      declaredBytes: Number(request.headers['content-length'] ?? 0),
      openPart: () => openFilePart(request, FILE_LIMIT_BYTES),
    });

  serve(api, fileRoutes, {
    'GET /shows/:id/files': ({ actor, params, query }) => listFiles(store.db, actor, params.id, query),

    'POST /shows/:id/files': (request) =>
      receive(request, toDay(request.actor, { ...request.query, showId: request.params.id })),

    'GET /threads/:id/files': ({ actor, params, query }) =>
      listThreadFiles(store.db, actor, params.id, query),

    'POST /threads/:id/files': async (request) =>
      receive(request, await toThread(store.db, request.actor, request.params.id)),

    'GET /me/file-ids': async ({ actor, query }) =>
      wholePage(await visibleFilesAmong(store.db, actor, query.among)),

    'GET /files/:id/content': async ({ actor, params }, reply) =>
      sendContent(context, reply, await readFile(store.db, actor, params.id), 'attachment'),

    'POST /files/:id/links': async ({ actor, claims, params }) =>
      createFileLink(context, claims, await readFile(store.db, actor, params.id)),

    'GET /files/:id/links/:ticket': async ({ params, query }, reply) =>
      sendContent(
        context,
        reply,
        await readLinkedFile(context, params.id, params.ticket),
        query.download ? 'attachment' : 'inline',
      ),

    'PUT /files/:id/home': ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => moveFile(tx, actor, params.id, body)),

    'DELETE /files/:id': ({ actor, params }) => deleteFile(context, actor, params.id),
  });
}
