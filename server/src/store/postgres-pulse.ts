import { Socket } from 'node:net';
import pg from 'pg';
import { databaseAway, logFault } from '../faults';

// Silence is counted in beats, not by the clock, so that a pause of this process is not blamed on the database.
const BEAT_MS = 500;
const SILENT_BEATS = 7;

/**
 * A pool that notices a database which has stopped answering without closing its connections. A time limit on
 * queries could not tell that from long work, so one more connection keeps asking a trivial question. While that
 * goes unanswered, everything under way or waiting fails at once.
 */
export class WatchedPool {
  private readonly config: pg.PoolConfig;
  private readonly pool: pg.Pool;
  private readonly sockets = new Set<Socket>();
  private readonly waiting = new Set<(error: Error) => void>();
  private timer?: NodeJS.Timeout;
  private probe?: pg.Client;
  /** Set while a question is unanswered. */
  private question?: { beats: number };
  private silent = false;

  constructor(config: pg.PoolConfig) {
    this.config = { ...config, stream: (): Socket => this.openSocket() };
    this.pool = new pg.Pool(this.config);
    // A lost connection fails the query that was using it; unheard, it would also end the process.
    this.pool.on('error', () => undefined);
    this.pool.on('connect', (client) => client.on('error', () => undefined));
  }

  watch(): void {
    this.timer = setInterval(() => this.beat(), BEAT_MS).unref();
  }

  connect(): Promise<pg.PoolClient> {
    if (this.silent) return Promise.reject(databaseAway());
    return new Promise((resolve, reject) => {
      this.waiting.add(reject);
      this.pool.connect((error, client) => {
        if (!this.waiting.delete(reject)) client?.release();
        else if (client) resolve(client);
        else reject(error ?? databaseAway());
      });
    });
  }

  async end(): Promise<void> {
    await this.pool.end();
    clearInterval(this.timer);
    void this.probe?.end();
    // A silent database would never return the goodbye.
    for (const socket of this.sockets) socket.unref();
  }

  private openSocket(): Socket {
    const socket = new Socket();
    this.sockets.add(socket);
    return socket.once('close', () => this.sockets.delete(socket));
  }

  private beat(): void {
    if (!this.question) return void this.ask();
    this.question.beats += 1;
    if (this.question.beats < SILENT_BEATS) return;
    if (!this.silent) logFault(new Error('The database has stopped answering'));
    this.silent = true;
    this.question = this.probe = undefined;
    for (const reject of this.waiting) reject(databaseAway());
    this.waiting.clear();
    for (const socket of this.sockets) socket.destroy();
  }

  private async ask(): Promise<void> {
    const question = (this.question = { beats: 0 });
    const probe = this.probe ?? new pg.Client(this.config).on('error', () => undefined);
    try {
      if (probe !== this.probe) await (this.probe = probe).connect();
      await probe.query('select 1');
    } catch {
      // A refusal is an answer too, and calls get their own without waiting.
      if (this.probe === probe) this.probe = undefined;
      void probe.end();
    }
    if (this.question !== question) return;
    this.question = undefined;
    this.silent = false;
  }
}
