import { setImmediate } from 'node:timers/promises';
import { readRoutes, type ReadAnswer, type ReadsReply } from '@crew/core/reads/routes';
import { invalid } from '@crew/core/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { EventLimiter, eventLimit } from '../realtime/event-limits';
import { serve, type Api } from './api';

const SHARED_HEADER = 'crew-manager-shared-read';
const ANSWERS_CHARACTERS = 2_000_000;
const READS_AT_ONCE = 4;
const CALLS_OF_A_SESSION = eventLimit(20, 10);

/** A shared call carries only JSON. Anything else is refused before its handler can start on a file or a page. */
export function refuseUnsharedReads(app: FastifyInstance): void {
  app.addHook('onRequest', ({ headers, routeOptions }, _reply, done) => {
    const isRefused = headers[SHARED_HEADER] && !routeOptions.config.answersJson;
    done(isRefused ? invalid('Only a read that answers JSON can share a call') : undefined);
  });
}

/** The read is a request like any other, so it meets the same checks and the same handler. */
async function answerTo({ server, headers, ip }: FastifyRequest, path: string): Promise<ReadAnswer | null> {
  // SQLite answers without waiting, so messages would otherwise get no turn until the last read.
  await setImmediate();
  // A server that is stopping takes no more requests, not even its own.
  if (!server.server.listening) return null;
  const { statusCode: status, body } = await server.inject({
    url: `/api${path}`,
    remoteAddress: ip,
    headers: { authorization: headers.authorization, host: headers.host, [SHARED_HEADER]: 'true' },
  });
  return { status, body };
}

async function readAll(request: FastifyRequest, paths: string[]): Promise<ReadsReply> {
  let room = ANSWERS_CHARACTERS;
  async function read(path: string): Promise<ReadAnswer | null> {
    const answer = room > 0 ? await answerTo(request, path) : null;
    room -= answer?.body.length ?? 0;
    return answer;
  }
  return { answers: await pLimit(READS_AT_ONCE).map(paths, read) };
}

export function readsRoute(api: Api, context: Context): void {
  const limiter = new EventLimiter(context.limiter);

  serve(api, readRoutes, {
    'POST /reads': (request) => {
      const key = `reads ${request.claims.sid}`;
      return limiter
        .take(CALLS_OF_A_SESSION, key)
        .then(() => readAll(request, request.body.paths))
        .finally(() => limiter.release(key));
    },
  });
}
