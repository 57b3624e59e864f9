import type { Server as HttpServer } from 'node:http';
import type { TokenClaims } from '@crew/core/accounts/schemas';
import { isManager } from '@crew/core/members/roles';
import { notFound } from '@crew/core/refusal';
import { Server, type DefaultEventsMap as Events, type Socket } from 'socket.io';
import { hasExpired, requireActor, type Actor } from '../access/actor';
import type { Context } from '../context';
import { asRefusal } from '../faults';
import { emit } from './emit';
import type { Caller, SocketHandlers } from './events';
import { rooms, type Signal } from './signals';

export const SOCKET_PAYLOAD_LIMIT_BYTES = 256 * 1024;

interface Identity {
  claims: TokenClaims;
  actor: Actor;
  /** `accessChanges` when the handshake read the database. */
  checkedAt: number;
}
type DeviceSocket = Socket<Events, Events, Events, Identity>;

/** This process's socket.io server: who gets in, what they may send, and what reaches them. */
export class Sockets {
  private readonly io: Server<Events, Events, Events, Identity>;
  /** Rises with each withdrawal of access, so a check that raced one is made again. */
  private accessChanges = 0;
  private readonly underWay = new Set<Promise<void>>();

  constructor(
    http: HttpServer,
    private readonly context: Context,
    private readonly handlers: SocketHandlers,
  ) {
    this.io = new Server(http, {
      serveClient: false,
      maxHttpBufferSize: SOCKET_PAYLOAD_LIMIT_BYTES,
      // Either end notices a silently dead connection within their sum.
      pingInterval: 15_000,
      pingTimeout: 10_000,
    });
    this.io.use((socket, next) => {
      const handshake = this.identify(socket).then(
        () => next(),
        (error: unknown) => {
          const { status, message, details } = asRefusal(error);
          next(Object.assign(new Error(message), { data: { status, message, ...details } }));
        },
      );
      this.track(handshake);
    });
    this.io.on('connection', (socket) => this.welcome(socket));
    context.jobs.every(1, () => Promise.resolve(this.dropExpired()));
  }

  readonly onSignals = (signals: Signal[]): void => {
    for (const signal of signals) {
      if (signal.type === 'emit' || signal.type === 'emit-each') {
        emit(this.io.sockets, signal);
        continue;
      }
      this.accessChanges += 1;
      if (signal.type === 'leave') this.io.in(signal.who).socketsLeave(signal.rooms);
      else this.drop(this.io.sockets.adapter.rooms.get(signal.who) ?? []);
    }
  };

  /** Reconnecting makes every device prove its access again and catch up. */
  readonly onGap = (): void => {
    this.accessChanges += 1;
    this.drop(this.io.sockets.sockets.keys());
  };

  /** Resolves once the events already taken in are done with the database. */
  async close(): Promise<void> {
    this.io.engine.close();
    await Promise.all(this.underWay);
  }

  private track(work: Promise<void>): void {
    this.underWay.add(work);
    void work.then(() => this.underWay.delete(work));
  }

  private drop(socketIds: Iterable<string>): void {
    // Closing the transport, unlike `disconnect()`, leaves the client free to reconnect by itself.
    for (const socketId of [...socketIds]) this.io.sockets.sockets.get(socketId)?.conn.close();
  }

  private dropExpired(): void {
    const now = this.context.now();
    for (const socket of this.io.sockets.sockets.values()) {
      if (hasExpired(socket.data.claims, now)) socket.conn.close();
    }
  }

  private async identify(socket: DeviceSocket): Promise<void> {
    const claims = await this.context.tokens.read(socket.handshake.auth.token);
    do {
      const checkedAt = this.accessChanges;
      const actor = await requireActor(this.context.store.db, claims, this.context.now());
      socket.data = { claims, actor, checkedAt };
    } while (socket.data.checkedAt !== this.accessChanges);
  }

  private welcome(socket: DeviceSocket): void {
    const { claims, actor, checkedAt } = socket.data;
    if (checkedAt !== this.accessChanges) return void socket.conn.close();
    void socket.join([
      rooms.session(claims.sid),
      rooms.user(actor.userId),
      rooms.member(actor.memberId),
      rooms.organisation(actor.orgId),
      ...(isManager(actor.role) ? [rooms.managers(actor.orgId)] : []),
    ]);
    this.context.presence.count(actor.memberId, 1);
    socket.on('disconnect', () => this.context.presence.count(actor.memberId, -1));

    const caller: Caller = {
      claims,
      join: (room, check) => this.join(socket, room, check),
      leave: (room) => void socket.leave(room),
    };
    socket.onAny((event: string, ...args: unknown[]) => this.track(this.answer(event, args, caller)));
  }

  private async join<Result>(
    socket: DeviceSocket,
    room: string,
    check: () => Promise<Result>,
  ): Promise<Result> {
    for (;;) {
      const checkedAt = this.accessChanges;
      const result = await check();
      if (checkedAt !== this.accessChanges) continue;
      void socket.join(room);
      return result;
    }
  }

  private async answer(event: string, args: unknown[], caller: Caller): Promise<void> {
    const last = args.at(-1);
    const acknowledge = typeof last === 'function' ? (last as (result: object) => void) : undefined;
    try {
      const handler = Object.hasOwn(this.handlers, event) ? this.handlers[event] : undefined;
      if (!handler) throw notFound('event');
      const result = await handler(args[0], caller);
      acknowledge?.(result);
    } catch (error) {
      const { status, message, details } = asRefusal(error);
      acknowledge?.({ error: { status, message, ...details } });
    }
  }
}
