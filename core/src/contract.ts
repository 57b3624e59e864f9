// The shape of a route's declaration, and the types that the server and the client read from one.
import type { z } from 'zod';

/** Who may call a route at all: anyone, anyone signed in, an active member, or a PM or owner. */
export type Access = 'public' | 'account' | 'member' | 'manager';

export interface Route {
  /** Members, unless given. */
  access?: Access;
  /** Needed only where a `:part` of the path is not an id. */
  params?: z.ZodType;
  query?: z.ZodType;
  /** A schema for JSON, or `file` for multipart form data with one field, `file`. */
  body?: z.ZodType | 'file';
  /** A schema for JSON. The handler sends a `calendar`, a `page` or `bytes` itself. Without one the answer is 204. */
  reply?: z.ZodType | 'calendar' | 'page' | 'bytes';
  description?: string;
}

/** A subject's routes, each named by its method and its path under `/api`: `GET /plots/:id`. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

/** The `:parts` of a route's name: `'id'` for `GET /shows/:id/plots`. */
export type PathPart<Name> = Name extends `${string}:${infer Part}/${infer Rest}`
  ? Part | PathPart<Rest>
  : Name extends `${string}:${infer Part}`
    ? Part
    : never;

/** A route's query, body or reply once its schema has parsed it. Void where it has no such schema. */
export type Parsed<Declared, Field extends keyof Route> =
  Declared extends Record<Field, z.ZodType> ? z.output<Declared[Field]> : void;

export function splitRouteName(name: string): { method: string; path: string } {
  const [method = '', path = ''] = name.split(' ');
  return { method, path };
}

/** Matches each `:part` of a path. */
export const PATH_PARTS = /:(\w+)/g;
