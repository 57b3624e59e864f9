import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { startServer, type RunningServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { TestClock } from './clock';
import { createPostgresDatabase, onPostgres } from './database';
import { Person } from './person';

const WEB_ROOT = fileURLToPath(new URL('../../../client/dist', import.meta.url));

/** An empty data folder, and an empty PostgreSQL database when the suite runs on that. */
export async function createInstallation() {
  const dataDir = mkdtempSync(join(tmpdir(), 'crew-test-'));
  const database = onPostgres ? await createPostgresDatabase() : undefined;
  return {
    dataDir,
    database,
    env: { PORT: '0', RATE_LIMITS: 'off', DATA_DIR: dataDir, DATABASE_URL: database?.url },
    async remove() {
      await database?.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

interface StartOptions {
  env?: Record<string, string>;
  now?: string;
  webRoot?: string;
  /** Fills the installation before the first start. */
  prepare?: (installation: TestServer['installation']) => Promise<void>;
}

/** The real server, in this process, on a temporary database. */
export class TestServer {
  clock = new TestClock();
  /** The text of every query run. Empty it, make a call, then count. */
  queries: string[] = [];
  people: Person[] = [];
  url = '';
  hasPaused = false;
  webRoot = WEB_ROOT;
  installation: Awaited<ReturnType<typeof createInstallation>>;
  private env: Record<string, string | undefined>;
  private running?: RunningServer;

  static async start(options: StartOptions = {}) {
    const server = new TestServer();
    if (options.now) server.clock.set(options.now);
    if (options.webRoot) server.webRoot = options.webRoot;
    server.installation = await createInstallation();
    await options.prepare?.(server.installation);
    server.env = { ...server.installation.env, ...options.env };
    await server.resume();
    return server;
  }

  get context() {
    return this.running.context;
  }

  /** A new account that owns a new organisation. */
  async owner(name = 'Pat Morgan') {
    return (await Person.signUp(this, name)).createOrganisation();
  }

  /** Takes the server down, keeping its data and its port for `resume`. */
  async pause() {
    this.hasPaused = true;
    await this.running?.close();
    this.running = undefined;
    // Two turns of the event loop let `fetch` see that its kept-alive connections have closed.
    await setImmediate();
    await setImmediate();
  }

  async resume() {
    this.running = await startServer({
      settings: readSettings(this.env),
      webRoot: this.webRoot,
      now: this.clock.now,
      onQuery: (sql) => this.queries.push(sql),
    });
    this.env.PORT = String(this.running.port);
    this.url = `http://127.0.0.1:${this.running.port}`;
  }

  async restart() {
    await this.pause();
    await this.resume();
  }

  async stop() {
    for (const person of this.people) person.disconnect();
    await this.pause();
    await this.installation.remove();
  }
}
