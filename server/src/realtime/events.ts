import type { TokenClaims } from '@crew/core/accounts/schemas';
import { deviceEvents, type DeviceEvent, type PayloadOf, type ResultOf } from '@crew/core/events';
import { notFound } from '@crew/core/refusal';
import { refuseClosedToPass } from '../access/passes';
import { parseInput } from '../parse-input';
import type { EventLimit } from './event-limits';

export interface Caller {
  /** Only who is asking. Each handler gets their rights from the database, with `requireActor`. */
  claims: TokenClaims;
  /** Joins a room if `check` passes, checking again if anyone's access changed meanwhile. */
  join: <Result>(room: string, check: () => Promise<Result>) => Promise<Result>;
  leave: (room: string) => void;
}

/** One for every event that a device may send. */
export type SocketHandlers = {
  [Name in DeviceEvent]: {
    limit: EventLimit;
    /** Called in the order a socket's events arrive. Its result is the acknowledgement. */
    handle: (payload: PayloadOf<Name>, caller: Caller) => Promise<ResultOf<Name>>;
  };
};

export const isDeviceEvent = (name: string): name is DeviceEvent => Object.hasOwn(deviceEvents, name);

/** Not `async`, which would keep the whole unchecked payload in memory until the commit. */
export function handleEvent<Name extends DeviceEvent>(
  handlers: SocketHandlers,
  name: Name | undefined,
  payload: unknown,
  caller: Caller,
): Promise<object> {
  if (!name) throw notFound('event');
  refuseClosedToPass(caller.claims, name);
  return handlers[name].handle(parseInput(deviceEvents[name].payload, payload) as PayloadOf<Name>, caller);
}
