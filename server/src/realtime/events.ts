import type { TokenClaims } from '@crew/core/accounts/schemas';
import type { z } from 'zod';
import { USUAL_EVENT_LIMIT, type EventLimit } from './event-limits';
import { parseInput } from '../parse-input';

export interface Caller {
  /** Only who is asking. Each handler gets their rights from the database, with `requireActor`. */
  claims: TokenClaims;
  /** Joins a room if `check` passes, checking again if anyone's access changed meanwhile. */
  join: <Result>(room: string, check: () => Promise<Result>) => Promise<Result>;
  leave: (room: string) => void;
}

export interface SocketHandler {
  /** Called in the order a socket's events arrive. Its result is the acknowledgement. */
  handle: (payload: unknown, caller: Caller) => Promise<object>;
  limit: EventLimit;
}
export type SocketHandlers = Record<string, SocketHandler>;

export function socketEvent<Schema extends z.ZodType>(
  schema: Schema,
  handle: (payload: z.output<Schema>, caller: Caller) => Promise<object>,
  limit: EventLimit = USUAL_EVENT_LIMIT,
): SocketHandler {
  return { handle: (payload, caller) => handle(parseInput(schema, payload), caller), limit };
}
