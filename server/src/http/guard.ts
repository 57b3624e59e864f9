import { CURSOR_HEADER } from '@crew/core/changes';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findActor, requireActor, requireManager } from '../access/actor';
import { refuseClosedToPass } from '../access/passes';
import type { Context } from '../context';

/**
 * Checks the caller before any body is read, and again after one that came later, since a caller can hold it
 * back for as long as they like. A route that names no access is for members.
 */
export function guardRoutes(api: FastifyInstance, { tokens, store, now, changeLog }: Context): void {
  const awaitingBody = new WeakSet<FastifyRequest>();

  async function check(request: FastifyRequest): Promise<void> {
    const { access } = request.routeOptions.config;
    if (access === 'account') return void (await findActor(store.db, request.claims, now()));
    request.actor = await requireActor(store.db, request.claims, now());
    if (access === 'manager') requireManager(request.actor);
  }

  api.decorateRequest('claims');
  api.decorateRequest('actor');
  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    if (request.routeOptions.config.access === 'public') return;
    request.claims = await tokens.read(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);
    if (request.method !== 'GET' && !request.raw.complete) awaitingBody.add(request);
    await check(request);
    refuseClosedToPass(request.claims, request.routeOptions.config.name ?? '');
    void reply.header(CURSOR_HEADER, changeLog.cursor);
  });
  api.addHook('preValidation', async (request) => {
    if (awaitingBody.has(request) && request.body !== undefined) await check(request);
  });
  // A route reads a file for itself, so here the second check comes before the answer.
  api.addHook('preSerialization', async (request) => {
    if (awaitingBody.has(request) && request.isMultipart()) await check(request);
  });
}
