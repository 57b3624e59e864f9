// Compiled by `npm run lint` and never run. It fails if a line marked as wrong compiles.
import type { RouteTable } from '@crew/core/contract';
import { z } from 'zod';
import { serve, type Api } from '../src/http/api';
import type { SocketHandlers } from '../src/realtime/events';
import type { Tx } from '../src/store/store';

declare const api: Api;

const named = z.object({ name: z.string() });
const routes = {
  'PUT /things/:id': { query: z.object({ loud: z.stringbool() }), body: named, reply: named },
} satisfies RouteTable;
const handle = async () => ({ name: 'Thing' });

serve(api, routes, {
  'PUT /things/:id': async ({ params, query, body }) => ({ name: query.loud ? params.id : body.name }),
});

// @ts-expect-error A route has no handler.
serve(api, routes, {});
// @ts-expect-error A handler has no route.
serve(api, routes, { 'PUT /things/:id': handle, 'GET /things': handle });
// @ts-expect-error The path has no such part.
serve(api, routes, { 'PUT /things/:id': async ({ params }) => ({ name: params.thingId }) });
// @ts-expect-error The query has no such field.
serve(api, routes, { 'PUT /things/:id': async ({ query }) => ({ name: query.name }) });
// @ts-expect-error The body has no such field.
serve(api, routes, { 'PUT /things/:id': async ({ body }) => ({ name: body.title }) });
// @ts-expect-error The reply lacks a field.
serve(api, routes, { 'PUT /things/:id': async () => ({ title: 'Thing' }) });

declare const tx: Tx;
declare const handlers: SocketHandlers;
const { seen, ...allButSeen } = handlers;

tx.signal({ type: 'emit', to: [], event: 'unread', payload: { threadId: 'an-id' } });

// @ts-expect-error The server sends no such event.
tx.signal({ type: 'emit', to: [], event: 'deleted', payload: { threadId: 'an-id' } });
// @ts-expect-error The payload is another event's.
tx.signal({ type: 'emit', to: [], event: 'withdrawn', payload: { threadId: 'an-id' } });
// @ts-expect-error An event has no handler.
export const incomplete: SocketHandlers = allButSeen;
// @ts-expect-error The handler is another event's.
export const mixedUp: SocketHandlers = { ...handlers, join: seen };
