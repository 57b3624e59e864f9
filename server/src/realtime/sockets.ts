import type { Server as HttpServer } from 'node:http';
import type { TokenClaims } from '@crew/core/accounts/schemas';
import { isManager } from '@crew/core/members/roles';
import { Server, type DefaultEventsMap as Events, type Socket } from 'socket.io';
import { hasExpired, requireActor, type Actor } from '../access/actor';
import { hasPassEnded } from '../access/passes';
import type { Context } from '../context';
import { asRefusal } from '../faults';
import { DirectAdapter } from './direct-adapter';
import { emit } from './emit';
import { EventLimiter, USUAL_EVENT_LIMIT } from './event-limits';
import { handleEvent, isDeviceEvent, type Caller, type SocketHandlers } from './events';
import { surplusSocket } from './member-sockets';
import { missedBy, roomsTold } from './missed';
import { Readers, type Connection } from './readers';
import { rooms, type Signal } from './signals';
import { Strangers } from './strangers';
import { Unpublished } from './unpublished';

export const SOCKET_PAYLOAD_LIMIT_BYTES = 256 * 1024;
/** A socket is closed once it is this many refusals for speed ahead of its accepted events. */
export const IGNORED_REFUSALS_LIMIT = 1_000;

interface Identity {
  claims: TokenClaims;
  actor: Actor;
  /** `accessChanges` when the handshake read the database. */
  checkedAt: number;
}
type DeviceSocket = Socket<Events, Events, Events, Identity>;
type Acknowledge = (result: object) => void;

/** This process's socket.io server: who gets in, what they may send, and what reaches them. */
export class Sockets {
  private readonly io: Server<Events, Events, Events, Identity>;
  /** Rises with each withdrawal of access, so a check that raced one is made again. */
  private accessChanges = 0;
  private readonly underWay = new Set<Promise<void>>();
  private readonly greeted = new WeakSet<Connection>();
  private readonly unpublished = new Unpublished();
  private readonly limiter: EventLimiter;

  constructor(
    http: HttpServer,
    private readonly context: Context,
    private readonly handlers: SocketHandlers,
  ) {
    this.io = new Server(http, {
      serveClient: false,
      adapter: DirectAdapter,
      maxHttpBufferSize: SOCKET_PAYLOAD_LIMIT_BYTES,
      // Either end notices a silently dead connection within their sum.
      pingInterval: 15_000,
      pingTimeout: 10_000,
    });
    this.limiter = new EventLimiter(context.limiter);
    const readers = new Readers(this.io.engine);
    const strangers = new Strangers(this.io.engine);
    this.io.use((socket, next) => {
      // A connection carries one socket at a time, or it could start handshakes without end.
      if (this.greeted.has(socket.conn)) return socket.conn.close(true);
      this.greeted.add(socket.conn);
      strangers.remove(socket.conn);
      const handshake = this.identify(socket).then(
        () => next(),
        (error: unknown) => {
          this.greeted.delete(socket.conn);
          strangers.add(socket.conn);
          const { status, message, details } = asRefusal(error);
          next(Object.assign(new Error(message), { data: { status, message, ...details } }));
        },
      );
      this.track(handshake);
    });
    this.io.on('connection', (socket) => this.welcome(socket));
    context.jobs.every(1, () => Promise.resolve(this.dropExpired()));
    context.jobs.every(1, () => Promise.resolve(readers.dropStalled(context.now())));
    context.jobs.every(1, () => this.unpublished.endAbandoned(context.store, context.now()));
  }

  readonly onSignals = (signals: Signal[]): void => {
    const { changeLog } = this.context;
    changeLog.note(signals);
    for (const signal of signals) {
      if (signal.type === 'thread-changed' || signal.type === 'landmark') continue;
      if (signal.type === 'long-write') {
        this.unpublished.note(signal, this.context.now());
        continue;
      }
      if (signal.type === 'emit' || signal.type === 'emit-each') {
        emit(this.io.sockets, signal);
        continue;
      }
      this.accessChanges += 1;
      if (signal.type === 'leave') this.io.in(signal.who).socketsLeave(signal.rooms);
      else this.drop(this.io.sockets.adapter.rooms.get(signal.who) ?? []);
    }
    const told = roomsTold(signals);
    if (told.length > 0) this.io.to(told).emit('cursor', changeLog.cursor);
  };

  /** Reconnecting makes every device prove its access again and catch up. */
  readonly onGap = (): void => {
    this.context.changeLog.forgetLandmarks();
    this.accessChanges += 1;
    this.drop(this.io.sockets.sockets.keys());
  };

  /** Resolves once the events already taken in are done with the database. */
  async close(): Promise<void> {
    this.io.engine.close();
    await Promise.all(this.underWay);
  }

  private track(task: Promise<void>): void {
    this.underWay.add(task);
    void task.then(() => this.underWay.delete(task));
  }

  private drop(socketIds: Iterable<string>): void {
    // Closing the transport, unlike `disconnect()`, leaves the client free to reconnect by itself.
    for (const socketId of [...socketIds]) this.io.sockets.sockets.get(socketId)?.conn.close();
  }

  private dropExpired(): void {
    const now = this.context.now();
    for (const socket of this.io.sockets.sockets.values()) {
      const { claims, actor } = socket.data;
      if (hasExpired(claims, now) || hasPassEnded(actor, now)) socket.conn.close();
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
    const own = [
      rooms.session(claims.sid),
      rooms.user(actor.userId),
      rooms.member(actor.memberId),
      rooms.organisation(actor.orgId),
      ...(isManager(actor.role) ? [rooms.managers(actor.orgId)] : []),
    ];
    void socket.join(own);
    const since: unknown = socket.handshake.auth.since;
    if (since !== undefined)
      this.track(
        missedBy(this.context, actor, own, since).then((missed) => void socket.emit('missed', missed)),
      );
    this.context.presence.count(actor.memberId, 1);
    socket.on('disconnect', () => {
      this.context.presence.count(actor.memberId, -1);
      // Nothing would count or close a connection that has left its socket.
      socket.conn.close();
    });
    this.dropSurplus(actor.memberId);
    this.listen(socket);
  }

  private dropSurplus(memberId: string): void {
    const { adapter, sockets } = this.io.sockets;
    const theirs = [...(adapter.rooms.get(rooms.member(memberId)) ?? [])].flatMap(
      (id) => sockets.get(id) ?? [],
    );
    surplusSocket(theirs)?.conn.close(true);
  }

  private listen(socket: DeviceSocket): void {
    const { claims, actor } = socket.data;
    const caller: Caller = {
      claims,
      join: (room, check) => this.join(socket, room, check),
      leave: (room) => void socket.leave(room),
    };
    let ignoredRefusals = 0;

    const answer = async (result: Promise<object>, key: string, acknowledge?: Acknowledge): Promise<void> => {
      try {
        const answered = await result;
        // Starting again from nothing would let the few events that get through excuse a flood.
        ignoredRefusals = Math.max(0, ignoredRefusals - 1);
        acknowledge?.(answered);
      } catch (error) {
        const { status, message, details } = asRefusal(error);
        acknowledge?.({ error: { status, message, ...details } });
        if (status === 429 && ++ignoredRefusals >= IGNORED_REFUSALS_LIMIT) socket.conn.close(true);
      } finally {
        this.limiter.release(key);
      }
    };

    socket.onAny((event: string, ...args: unknown[]) => {
      const name = isDeviceEvent(event) ? event : undefined;
      const limit = name ? this.handlers[name].limit : USUAL_EVENT_LIMIT;
      const key = name ? `${actor.memberId} ${name}` : actor.memberId;
      const last = args.at(-1);
      const result = this.limiter
        .take(limit, key)
        .then(() => handleEvent(this.handlers, name, args[0], caller));
      this.track(answer(result, key, typeof last === 'function' ? (last as Acknowledge) : undefined));
    });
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
}
