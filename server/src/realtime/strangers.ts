import type { Server } from 'socket.io';
import type { Connection } from './readers';

export const STRANGER_LIMIT = 1_000;

/**
 * Connections that have shown no good token, which no member's limit counts. The oldest makes way for a new one,
 * so holding every place shuts nobody out.
 */
export class Strangers {
  private readonly waiting = new Set<Connection>();

  constructor(engine: Server['engine']) {
    engine.on('connection', (connection: Connection) => {
      connection.once('close', () => this.waiting.delete(connection));
      this.add(connection);
    });
  }

  add(connection: Connection): void {
    if (connection.readyState !== 'open') return;
    this.waiting.add(connection);
    const [oldest] = this.waiting;
    if (!oldest || this.waiting.size <= STRANGER_LIMIT) return;
    this.waiting.delete(oldest);
    oldest.close(true);
  }

  remove(connection: Connection): void {
    this.waiting.delete(connection);
  }
}
