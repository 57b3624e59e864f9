import { CHANGES_HEADER, mergeChanges, type Changed } from '@crew/core/changes';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { collectPublished } from '../access/published';

/** Tells the device that wrote what its write changed, so that it need not wait for a socket that may be down. */
export function answerWithChanges(api: FastifyInstance): void {
  const published = new WeakMap<FastifyRequest, Changed[]>();

  api.addHook('preHandler', async (request) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    // An account's own routes have no actor. They may end the token that a device would fetch with.
    if (!isRead && request.actor) published.set(request, collectPublished(request.actor));
  });
  api.addHook('onSend', async (request, reply) => {
    const changes = published.get(request);
    if (changes) void reply.header(CHANGES_HEADER, JSON.stringify(mergeChanges(changes)));
  });
}
