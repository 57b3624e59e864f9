import { io, type Socket } from 'socket.io-client';

/** A socket that records all it is sent and never reconnects. */
export class Device {
  socket: Socket;
  events: { name: string; payload }[] = [];
  connected: Promise<void>;
  closed: Promise<string>;
  private taken = new Set<object>();

  constructor(url: string, token: unknown, since?: unknown) {
    this.socket = io(url, {
      auth: { token, since },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    this.socket.onAny((name, payload) => this.events.push({ name, payload }));
    this.connected = new Promise((resolve, reject) =>
      this.socket.once('connect', resolve).once('connect_error', reject),
    );
    this.closed = new Promise((resolve) => this.socket.once('disconnect', resolve));
  }

  /** Sends an event and gives its acknowledgement, which may be `{ error }`. */
  ask(event: string, payload?) {
    return this.socket.timeout(20_000).emitWithAck(event, payload);
  }

  /** From now on it acknowledges each notification, as the app does. */
  acknowledging() {
    this.socket.on('notification', ({ sendingId }) => {
      if (sendingId) this.socket.emit('received', { ids: [sendingId] });
    });
    return this;
  }

  /** The first matching payload that no earlier `next` took, whether it has arrived yet or not. */
  next(name: string, matches: (payload) => boolean = () => true) {
    return new Promise<any>((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error(`No matching ${name} event arrived`)), 20_000).unref();
      const look = () => {
        const event = this.events.find(
          (each) => !this.taken.has(each) && each.name === name && matches(each.payload),
        );
        if (!event) return;
        this.taken.add(event);
        clearTimeout(timer);
        this.socket.offAny(look);
        resolve(event.payload);
      };
      this.socket.onAny(look);
      look();
    });
  }
}
