import { createHash, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { listAfter, readsAsked, type Read } from '@crew/core/reads/kept-list';
import { readRoutes, type ReadAnswer, type ReadsInput, type ReadsReply } from '@crew/core/reads/routes';
import { invalid } from '@crew/core/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { EventLimiter, eventLimit } from '../realtime/event-limits';
import { serve, type Api } from './api';

const SHARED_HEADER = 'crew-manager-shared-read';
const ANSWERS_CHARACTERS = 2_000_000;
const LISTS_CHARACTERS = 20_000_000;
/** About what a read takes in memory besides its path. */
const READ_CHARACTERS = 50;
const READS_AT_ONCE = 4;
const CALLS_OF_A_SESSION = eventLimit(20, 10);

interface KeptList {
  reads: Read[];
  /** The list that this one was made from. */
  earlierId?: string;
}

/** A shared call carries only JSON. Anything else is refused before its handler can start on a file or a page. */
export function refuseUnsharedReads(app: FastifyInstance): void {
  app.addHook('onRequest', ({ headers, routeOptions }, _reply, done) => {
    const isRefused = headers[SHARED_HEADER] && !routeOptions.config.answersJson;
    done(isRefused ? invalid('Only a read that answers JSON can share a call') : undefined);
  });
}

/** The read is a request like any other, so it meets the same checks and the same handler. */
async function answerTo({ server, headers, ip }: FastifyRequest, path: string): Promise<ReadAnswer> {
  // SQLite answers without waiting, so messages would otherwise get no turn until the last read.
  await setImmediate();
  const { statusCode: status, body } = await server.inject({
    url: `/api${path}`,
    remoteAddress: ip,
    headers: { authorization: headers.authorization, host: headers.host, [SHARED_HEADER]: 'true' },
  });
  return {
    status,
    body,
    tag: createHash('sha256').update(`${status} ${body}`).digest('base64url').slice(0, 16),
  };
}

/**
 * Every read is made afresh and compared by its hash, so no change can be missed, whatever caused it. The lists
 * hold only paths and tags. They spare a device from sending its own again, and losing one costs it one call.
 */
export function readsRoute(api: Api, context: Context): void {
  const limiter = new EventLimiter(context.limiter);
  const lists = new LRUCache<string, KeptList>({
    maxSize: LISTS_CHARACTERS,
    sizeCalculation: ({ reads }) =>
      reads.reduce((sum, { path }) => sum + path.length + READ_CHARACTERS, 1_000),
  });

  async function readAll(request: FastifyRequest, { listId, again, reads }: ReadsInput): Promise<ReadsReply> {
    const keyOf = (id: string): string => `${request.claims.sid} ${id}`;
    const list = listId ? lists.get(keyOf(listId)) : { reads: [] };
    if (!list) return { listId: null, changed: [] };
    const { reads: kept, earlierId } = list;
    if (earlierId) lists.delete(keyOf(earlierId));

    const changed: ReadsReply['changed'] = [];
    let room = ANSWERS_CHARACTERS;
    async function read({ path, tag }: Read): Promise<Read> {
      const answer = room > 0 ? await answerTo(request, path) : undefined;
      if (answer && answer.tag === tag) return { path, tag };
      changed.push({ path, answer });
      room -= answer?.body.length ?? 0;
      return { path, tag: answer?.tag };
    }
    const answered = await pLimit(READS_AT_ONCE).map(readsAsked(kept, again, reads), read);

    // The list that was used stays until this one is, since this answer may be lost.
    const nextId = randomUUID();
    lists.set(keyOf(nextId), { reads: listAfter(kept, answered), earlierId: listId });
    return { listId: nextId, changed };
  }

  serve(api, readRoutes, {
    'POST /reads': (request) => {
      const key = `reads ${request.claims.sid}`;
      return limiter
        .take(CALLS_OF_A_SESSION, key)
        .then(() => readAll(request, request.body))
        .finally(() => limiter.release(key));
    },
  });
}
