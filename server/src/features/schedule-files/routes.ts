import { buffer } from 'node:stream/consumers';
import { Refusal } from '@crew/core/refusal';
import { scheduleFileRoutes } from '@crew/core/schedule-files/routes';
import {
  MEGABYTE,
  readingChoices,
  SCHEDULE_FILE_BYTE_LIMIT,
  SCHEDULE_FILE_TOO_LARGE,
  type ReadingChoices,
} from '@crew/core/schedule-files/schemas';
import type { FastifyRequest } from 'fastify';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { cutShort, jsonField, openFilePart } from '../../http/multipart';
import type { RateLimit } from '../../rate-limiter';
import { importRows } from './apply';
import { readStoredFile, spanOfTour } from './sources';
import { runInWorker } from './workers';

export const PREVIEWS: RateLimit = {
  count: 30,
  seconds: 60,
  message: 'That is a lot of files. Wait a minute, then try again',
};

export async function receiveFile(
  request: FastifyRequest,
): Promise<{ bytes: Buffer; choices?: ReadingChoices }> {
  const part = await openFilePart(request, SCHEDULE_FILE_BYTE_LIMIT, { fieldSize: MEGABYTE });
  const { file } = part;
  file.once('limit', () => file.destroy());
  const bytes = await buffer(file).catch(() => undefined);
  if (file.truncated) throw new Refusal(413, SCHEDULE_FILE_TOO_LARGE);
  if (!bytes) throw cutShort();
  return { bytes, choices: jsonField(part, 'choices', readingChoices) };
}

export function serveScheduleFiles(api: Api, context: Context): void {
  serve(api, scheduleFileRoutes, {
    'POST /shows/:id/schedule-previews': async (request) => {
      const { date, timezone } = await requireShow(context.store.db, request.actor, request.params);
      await context.limiter.take(PREVIEWS, request.actor.memberId);
      return runInWorker(request.actor.orgId, 'schedule', {
        ...(await receiveFile(request)),
        day: { date, timezone },
        ...request.query,
      });
    },

    'POST /shows/:id/table-previews': async (request) => {
      const span = await spanOfTour(context, request.actor, request.params.id);
      await context.limiter.take(PREVIEWS, request.actor.memberId);
      const { bytes } = await receiveFile(request);
      return runInWorker(request.actor.orgId, 'tables', { bytes, span, ...request.query });
    },

    'GET /shows/:id/table-previews': async ({ actor, params, query }) => {
      const span = await spanOfTour(context, actor, params.id);
      await context.limiter.take(PREVIEWS, actor.memberId);
      const bytes = await readStoredFile(context, actor, query.fileId);
      return runInWorker(actor.orgId, 'tables', { bytes, span });
    },

    'POST /shows/:id/schedule-imports': ({ actor, params, body }) =>
      importRows(context, actor, params.id, body),
  });
}
