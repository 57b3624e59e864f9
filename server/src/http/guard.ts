import type { FastifyInstance } from 'fastify';
import { findActor, requireActor, requireManager } from '../access/actor';
import type { Context } from '../context';

/** Checks the caller before any body is read. A route that names no access is for members. */
export function guardRoutes(api: FastifyInstance, { tokens, store, now }: Context): void {
  api.decorateRequest('claims');
  api.decorateRequest('actor');
  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const access = request.routeOptions.config.access ?? 'member';
    if (access === 'public') return;
    request.claims = await tokens.read(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);
    if (access === 'account') {
      await findActor(store.db, request.claims, now());
      return;
    }
    request.actor = await requireActor(store.db, request.claims, now());
    if (access === 'manager') requireManager(request.actor);
  });
}
