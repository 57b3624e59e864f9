import type { ServerEvent, ServerEvents } from '@crew/core/events';

/** Sends an event, with the payload that is declared for it. */
type Emit<Name> = Name extends ServerEvent
  ? | { type: 'emit'; to: string[]; event: Name; payload: ServerEvents[Name] }
    /** Several of one event, for sockets that are found once. Each may leave out more rooms. */
    | {
        type: 'emit-each';
        to: string[];
        except: string[];
        event: Name;
        each: { payload: ServerEvents[Name]; except: string[] }[];
      }
  : never;

/** Something to do to sockets, on whichever process holds them, once a transaction has committed. */
export type Signal =
  | Emit<ServerEvent>
  /** The sockets in the room `who` leave `rooms`. */
  | { type: 'leave'; who: string; rooms: string[] }
  /** The sockets in the room `who` are closed. They reconnect, and the handshake decides afresh. */
  | { type: 'drop'; who: string }
  /** A write of several transactions has saved a part, or has published them all. See `Unpublished`. */
  | { type: 'long-write'; writeId: string; orgId: string; isPublished: boolean }
  /** These two reach no socket. They are for the `ChangeLog`. */
  | { type: 'thread-changed'; orgId: string; threadId: string }
  | { type: 'landmark'; id: string };

/** A socket is in all of these from its handshake, but for `thread`, which it joins. */
export const rooms = {
  session: (sessionId: string): string => `session:${sessionId}`,
  user: (userId: string): string => `user:${userId}`,
  // Every message looks up a room for each member of its show, so this name is not built.
  member: (memberId: string): string => memberId,
  organisation: (orgId: string): string => `organisation:${orgId}`,
  managers: (orgId: string): string => `managers:${orgId}`,
  thread: (threadId: string): string => `thread:${threadId}`,
};
