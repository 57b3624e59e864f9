import type { TokenClaims } from '@crew/core/accounts/schemas';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Actor } from '../access/actor';

/** Who may call a route at all: anyone, anyone signed in, an active member (the default), or a PM or owner. */
type RouteAccess = 'public' | 'account' | 'member' | 'manager';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  interface FastifyRequest {
    /** Set on every route but a public one. */
    claims: TokenClaims;
    /** Set on member and manager routes. */
    actor: Actor;
  }
}

/** What a feature adds its routes to. Paths are under `/api`. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const anyone = { access: 'public' } as const;
export const signedIn = { access: 'account' } as const;
export const managersOnly = { access: 'manager' } as const;

/** The `response` of a route that answers with `reply.code(204).send()`. */
export const noContent = { 204: z.void() };
