// What a caller gives a route and gets back, read from its declaration in core.
import type { Parsed, PathPart } from '@crew/core/contract';
import type { Page } from '@crew/core/paging';
import type { Routes } from '@crew/core/routes';
import type { z } from 'zod';

export type RouteName = keyof Routes;

/** Numbers and booleans are given as such, although they travel as text. */
type QueryValues<Given, Read> = {
  [Key in keyof Given]: Read[Key & keyof Read] extends number | boolean | undefined
    ? Read[Key & keyof Read]
    : Given[Key];
};

type Query<Declared> = Declared extends { query: infer Schema }
  ? QueryValues<z.input<Schema>, z.output<Schema>>
  : undefined;

type Body<Declared> = Declared extends { body: infer Schema }
  ? Schema extends 'file'
    ? FormData
    : z.input<Schema>
  : undefined;

/** A field that may be left out when its value may be. */
type Field<Key extends string, Value> = undefined extends Value
  ? Partial<Record<Key, Value>>
  : Record<Key, Value>;
type OrNothing<Value> = Record<never, never> extends Value ? Value | undefined : Value;

/** `{ id, query }`: whichever of them the route's address has. */
export type AddressOf<Name extends RouteName> = Record<PathPart<Name>, string> &
  Field<'query', OrNothing<Query<Routes[Name]>>>;

/** `{ id, query, body }`: whichever of them the route takes. */
export type InputOf<Name extends RouteName> = AddressOf<Name> & Field<'body', Body<Routes[Name]>>;

/** The arguments after a route's name. The input may be left out when nothing in it is required. */
export type Arguments<Name extends RouteName, Options = never> =
  Record<never, never> extends InputOf<Name>
    ? [input?: InputOf<Name>, options?: Options]
    : [input: InputOf<Name>, options?: Options];

export type ReplyOf<Name extends RouteName> = Parsed<Routes[Name], 'reply'>;
export type ItemOf<Name extends RouteName> = ReplyOf<Name> extends Page<infer Item> ? Item : never;

type RoutesLike<Shape> = { [Name in RouteName]: Routes[Name] extends Shape ? Name : never }[RouteName];

export type FileRoute = RoutesLike<{ reply: string }>;
export type JsonRoute = Exclude<RouteName, FileRoute>;
export type ListRoute = RoutesLike<{ reply: z.ZodType<Page<unknown>> }> & `GET ${string}`;
