import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createPostgresDatabase, onPostgres } from '../support/database';
import { Command, installationForTest } from '../support/process';
import { serverForTest } from '../support/vitest-server';

/** A database that can stop answering, while its connections stay open and new ones are accepted. */
async function databaseBehindRelay() {
  const database = await createPostgresDatabase();
  const url = new URL(database.url);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set<Socket>();
  let frozen = false;
  const relay = createServer({ noDelay: true, allowHalfOpen: true }, (near) => {
    const far = connect({ ...target, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from
        .on('data', (bytes) => to.write(bytes))
        .on('error', () => undefined)
        .on('end', () => frozen || to.end())
        .on('close', () => to.destroy());
      if (frozen) from.pause();
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(async () => {
    relay.close();
    await database.drop();
  });
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  function setFrozen(now: boolean) {
    frozen = now;
    for (const socket of sockets) socket[now ? 'pause' : 'resume']();
  }
  return { env: { DATABASE_URL: url.href }, setFrozen };
}

describe.runIf(onPostgres)('PostgreSQL', () => {
  it('that freezes gives 503 to calls, events, handshakes and health, and then the server recovers', async () => {
    const { env, setFrozen } = await databaseBehindRelay();
    const server = await serverForTest({ env });
    onTestFinished(() => setFrozen(false));
    const pm = await server.owner();
    const { threadId } = await pm.createShow();
    const device = await pm.connect();
    const message = { threadId, clientId: randomUUID(), kind: 'text', body: 'Truck is here' };

    setFrozen(true);
    const answers = await Promise.all([
      device.ask('message', message).then(({ error }) => error),
      device.ask('join', { threadId }).then(({ error }) => error),
      pm.connect().catch(({ data }) => data),
      pm.attempt('GET', '/health'),
      // More than the pool has connections.
      ...Array.from({ length: 30 }, () => pm.attempt('GET', '/shows')),
    ]);
    answers.push(await pm.attempt('GET', '/health'));
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 503));

    setFrozen(false);
    await vi.waitFor(() => pm.get('/health'), 20_000);
    await vi.waitFor(async () => {
      const again = await pm.connect();
      await again.ask('join', { threadId });
      expect((await again.ask('message', message)).message).toMatchObject({ position: 1 });
    }, 20_000);
  });

  it.each(['has only just frozen', 'is known to be frozen'])(
    'that %s holds up no shutdown',
    async (state) => {
      const { env, setFrozen } = await databaseBehindRelay();
      const server = await Command.serve({ ...(await installationForTest()).env, ...env });
      const pm = await server.owner();
      await pm.connect();

      setFrozen(true);
      if (state === 'is known to be frozen') expect((await pm.attempt('GET', '/health')).status).toBe(503);
      expect(await server.end('SIGTERM')).toBe(0);
    },
  );

  it('that is busy with a long query is left to finish it', async () => {
    const { context } = await serverForTest();
    const { rows } = await context.store.write(({ db }) =>
      sql`select 1 as done from pg_sleep(6)`.execute(db),
    );
    expect(rows).toEqual([{ done: 1 }]);
  });
});
