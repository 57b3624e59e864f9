import { Socket } from 'node:net';
import { sql } from 'kysely';
import pg from 'pg';
import { logFault } from '../faults';
import type { Signal } from '../realtime/signals';
import type { Db, SignalListener } from './store';

const CHANNEL = 'crew_signals';
// A notification holds under 8,000 bytes. PostgreSQL delivers one transaction's parts together and in order.
const PART = /.{1,7900}/g;
const RETRY_MS = 500;
const CHECK_MS = 10_000;

/** Every process, the sender too, hears these in commit order. */
export async function sendSignals(db: Db, signals: Signal[]): Promise<void> {
  if (signals.length === 0) return;
  const parts = Buffer.from(JSON.stringify(signals)).toString('base64').match(PART) ?? [];
  const numbered = parts.map((part, index) => `${parts.length - 1 - index}:${part}`);
  await sql`select pg_notify(${CHANNEL}, part) from unnest(${numbered}::text[]) as part`.execute(db);
}

/** Keeps one connection listening, and reports a gap both when it is lost and when it is back. */
export class PostgresSignals {
  private client?: pg.Client;
  private timer?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly listener: SignalListener,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      ...this.config,
      application_name: CHANNEL,
      query_timeout: CHECK_MS,
      // A silent database would never return the goodbye, which must not keep the process alive.
      stream: (): Socket => new Socket().unref(),
    });
    this.client = client;
    let received = '';
    client.on('notification', ({ payload = '' }) => {
      const [partsLeft, part] = payload.split(':');
      received += part;
      if (partsLeft !== '0') return;
      const json = Buffer.from(received, 'base64').toString();
      received = '';
      this.listener.onSignals(JSON.parse(json) as Signal[]);
    });
    client.on('error', (error) => this.replace(client, error));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // A connection that dies silently would otherwise look like a quiet day.
    this.timer = setInterval(() => {
      client.query('select 1').catch((error: unknown) => this.replace(client, error));
    }, CHECK_MS).unref();
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.timer);
    void this.client?.end();
  }

  private replace(lost: pg.Client | undefined, error?: unknown): void {
    if (this.closed || !lost || lost !== this.client) return;
    if (error) logFault(error);
    this.client = undefined;
    clearInterval(this.timer);
    void lost.end();
    this.listener.onGap();
    this.timer = setTimeout(() => {
      const connecting = this.connect();
      const attempt = this.client;
      connecting.then(this.listener.onGap, () => this.replace(attempt));
    }, RETRY_MS);
  }
}
