import { buffer } from 'node:stream/consumers';
import { idParams as params } from '@crew/core/fields';
import { Refusal } from '@crew/core/refusal';
import {
  importInput,
  importResultSchema,
  previewQuery,
  previewSchema,
  SHEET_BYTE_LIMIT,
  SHEET_TOO_LARGE,
} from '@crew/core/sheets/schemas';
import type { FastifyRequest } from 'fastify';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { managersOnly as config, type Api } from '../../http/api';
import { cutShort, openFilePart } from '../../http/multipart';
import type { RateLimit } from '../../rate-limiter';
import { importRows } from './apply';
import { previewInWorker } from './workers';

const PREVIEWS: RateLimit = {
  count: 30,
  seconds: 60,
  message: 'That is a lot of files. Wait a minute, then try again',
};

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const { file } = await openFilePart(request, SHEET_BYTE_LIMIT);
  file.once('limit', () => file.destroy());
  const bytes = await buffer(file).catch(() => undefined);
  if (file.truncated) throw new Refusal(413, SHEET_TOO_LARGE);
  if (!bytes) throw cutShort();
  return bytes;
}

export function sheetRoutes(api: Api, context: Context): void {
  api.post(
    '/shows/:id/schedule-previews',
    {
      config,
      schema: {
        params,
        querystring: previewQuery,
        description:
          'The body is multipart form data with one field, `file`: text, CSV or .xlsx. Saves nothing.',
        response: { 200: previewSchema },
      },
    },
    async (request) => {
      const { date, timezone } = await requireShow(context.store.db, request.actor, request.params);
      await context.limiter.take(PREVIEWS, request.actor.memberId);
      return previewInWorker(request.actor.orgId, {
        bytes: await receiveFile(request),
        day: { date, timezone },
        ...request.query,
      });
    },
  );

  api.post(
    '/shows/:id/schedule-imports',
    { config, schema: { params, body: importInput, response: { 200: importResultSchema } } },
    ({ actor, params, body }) => importRows(context, actor, params.id, body),
  );
}
