import type { Server, Socket } from 'socket.io';

export type Connection = Socket['conn'];

export const UNREAD_LIMIT_BYTES = 4 * 1024 * 1024;
export const UNREAD_LIMIT_SECONDS = 30;

interface Unread {
  bytes: number;
  /** When a check first found these bytes waiting. */
  since?: number;
}

/**
 * Closes connections that do not take what they are sent, which would otherwise pile up in memory. Heartbeats
 * prove nothing, since they can be sent without reading. A device that was only slow reconnects and catches up.
 */
export class Readers {
  private readonly unread = new Map<Connection, Unread>();

  constructor(engine: Server['engine']) {
    engine.on('connection', (connection: Connection) => this.watch(connection));
  }

  dropStalled(now: Date): void {
    for (const [connection, unread] of this.unread) {
      if (unread.bytes === 0) continue;
      unread.since ??= now.getTime();
      if (now.getTime() - unread.since >= UNREAD_LIMIT_SECONDS * 1000) connection.close(true);
    }
  }

  private watch(connection: Connection): void {
    const unread: Unread = { bytes: 0 };
    let pinged = false;
    this.unread.set(connection, unread);
    connection.once('close', () => this.unread.delete(connection));
    connection.on('packetCreate', ({ type, data }: { type: string; data?: string }) => {
      if (unread.bytes > UNREAD_LIMIT_BYTES) return connection.close(true);
      unread.bytes += data?.length ?? 1;
      pinged ||= type === 'ping';
    });
    // Either transport takes more only when it is done with what it had.
    connection.on('flush', () => {
      unread.bytes = 0;
      unread.since = undefined;
    });
    connection.on('heartbeat', () => {
      if (!pinged) connection.close(true);
      pinged = false;
    });
  }
}
