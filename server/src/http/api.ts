import type { TokenClaims } from '@crew/core/accounts/schemas';
import {
  PATH_PARTS,
  splitRouteName,
  type Access,
  type Parsed,
  type PathPart,
  type Route,
  type RouteTable,
} from '@crew/core/contract';
import { id } from '@crew/core/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema, RouteHandler } from 'fastify';
import { z } from 'zod';
import type { Actor } from '../access/actor';
import { JSON_LIMIT_BYTES, SMALL_BODY_BYTES } from './large-bodies';
import { sendErrorPage } from './page';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** As it was declared, such as `GET /shows/:id`. */
    name?: string;
    answersJson?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route but a public one. */
    claims: TokenClaims;
    /** Set on member and manager routes. */
    actor: Actor;
  }
}

/** What a feature adds its routes to. Paths are under `/api`. */
export type Api = FastifyInstance;

type Handler<Name, Declared> = (
  request: FastifyRequest<{
    Params: Record<PathPart<Name>, string>;
    Querystring: Parsed<Declared, 'query'>;
    Body: Parsed<Declared, 'body'>;
  }>,
  reply: FastifyReply,
) => Promise<Declared extends { reply: string } ? FastifyReply : Parsed<Declared, 'reply'>>;

const TEXT = { schema: z.unknown().meta({ type: 'string' }) };
const TEXT_REPLIES = {
  calendar: { content: { 'text/calendar': TEXT } },
  page: { content: { 'text/html': TEXT } },
};

function responseOf({ reply }: Route): object {
  if (reply === undefined) return { 204: z.void() };
  if (reply === 'bytes') return {};
  return { 200: typeof reply === 'string' ? TEXT_REPLIES[reply] : reply };
}

function schemaOf(path: string, route: Route): FastifySchema {
  const { params, query, body, description } = route;
  const ids = [...path.matchAll(PATH_PARTS)].map(([, part]) => [part, id]);
  return {
    ...(ids.length > 0 && { params: params ?? z.object(Object.fromEntries(ids)) }),
    ...(query && { querystring: query }),
    ...(body && body !== 'file' && { body }),
    ...(description && { description }),
    response: responseOf(route),
  };
}

/** Serves a subject's routes. Each needs a handler, which gets checked input and returns the declared reply. */
export function serve<Table extends RouteTable>(
  api: Api,
  routes: Table,
  handlers: NoInfer<{ [Name in keyof Table]: Handler<Name, Table[Name]> }>,
): void {
  for (const [name, route] of Object.entries(routes)) {
    const { method, path } = splitRouteName(name);
    // Fastify gives it only what the route's schemas have parsed.
    const handle = handlers[name as keyof Table] as RouteHandler;
    const handleThenSendNothing: RouteHandler = async (request, reply) => {
      await handle.call(api, request, reply);
      return reply.code(204).send();
    };
    api.route({
      method,
      url: path,
      config: { access: route.access, name, answersJson: typeof route.reply === 'object' },
      // A page's security headers would be most of a short answer, and mean nothing for JSON.
      ...(typeof route.reply === 'object' && { helmet: false }),
      // A download keeps its length and its ranges.
      ...(route.reply === 'bytes' && { compress: false }),
      bodyLimit:
        route.access === 'public' || route.access === 'account' ? SMALL_BODY_BYTES : JSON_LIMIT_BYTES,
      schema: schemaOf(path, route),
      ...(route.reply === 'page' && { errorHandler: sendErrorPage }),
      handler: route.reply ? handle : handleThenSendNothing,
    });
  }
}
