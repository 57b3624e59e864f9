import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { openStore } from '../../src/store/open';
import { onPostgres } from '../support/database';
import { Person } from '../support/person';
import { Command, installationForTest } from '../support/process';

describe('start-up gives a one-line reason for', () => {
  it.each([
    [{ PORT: 'eighty' }, 'PORT must be a number from 0 to 65535'],
    [{ RATE_LIMITS: 'maybe' }, 'RATE_LIMITS must be on or off'],
    [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must be a postgres:// address'],
    [{ PUBLIC_URL: 'crew.example.com' }, 'PUBLIC_URL must be an http:// or https:// address'],
  ])('the setting %o', async (setting, reason) => {
    const { env } = await installationForTest();
    expect(await Command.run({ ...env, ...setting })).toEqual({ code: 1, output: reason });
  });

  it('a port in use', async () => {
    const first = await Command.serve((await installationForTest()).env);
    const { port } = new URL(first.url);
    expect(await Command.run({ ...(await installationForTest()).env, PORT: port })).toEqual({
      code: 1,
      output: `Port ${port} is already in use. Set PORT to another`,
    });
  });

  it.runIf(!onPostgres)('a second process on the embedded database', async () => {
    const { env } = await installationForTest();
    await Command.serve(env);
    expect(await Command.run(env)).toEqual({
      code: 1,
      output: 'Another Crew Manager is using this DATA_DIR. Stop it first',
    });
  });

  it('a database from a newer version, which it leaves untouched', async () => {
    const { env, dataDir } = await installationForTest();
    const sqlitePath = join(dataDir, 'crew.sqlite');
    const store = await openStore({ sqlitePath, databaseUrl: env.DATABASE_URL }, { now: () => new Date() });
    await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(store.db);
    await store.close();
    const contents = () => (onPostgres ? null : readFileSync(sqlitePath).toString('base64'));
    const before = contents();

    expect(await Command.run(env)).toEqual({
      code: 1,
      output: expect.stringMatching(/^The database was written by a newer version[^\n]*$/),
    });
    expect(contents()).toBe(before);
  });
});

it.each(['backup tour copy.tar', '--demo backup copy.tar'])('%j gets the usage', async (line) => {
  const { env } = await installationForTest();
  expect(await Command.run(env, ...line.split(' '))).toEqual({
    code: 1,
    output: expect.stringContaining('crew-manager backup FILE'),
  });
});

it('stops cleanly with devices connected, keeps its data private, and logs no secret', async () => {
  const { env, dataDir } = await installationForTest();
  const server = await Command.serve(env);
  const pm = await server.owner();
  const { threadId } = await pm.createShow();
  const device = await pm.connect();
  await device.ask('message', {
    threadId,
    clientId: randomUUID(),
    kind: 'text',
    body: 'The door code is 4411',
  });
  await pm.post('/auth/code', { email: pm.email });

  expect(await server.end('SIGTERM')).toBe(0);
  await device.closed;
  expect(server.output.trim().split('\n')).toEqual([
    expect.stringContaining('is ready at'),
    expect.stringContaining('set HOST=0.0.0.0 and PUBLIC_URL'),
    expect.stringContaining('sign-in codes are written to'),
  ]);
  const shared = readdirSync(dataDir, { recursive: true }).filter(
    (name) => statSync(join(dataDir, name)).mode & 0o077,
  );
  expect(shared).toEqual([]);
});

it('--demo has a show today and sign-ins that work, and leaves the real data without them', async () => {
  const { env, dataDir } = await installationForTest();
  const demo = await Command.serve(env, ['--demo']);
  const signIn = async (server, [, email, password]) =>
    new Person(server).attempt('POST', '/auth/sign-in', { email, password });
  const crewLine = await demo.printed(/Crew: +(\S+) +(\S+)\n/);
  const pmLine = await demo.printed(/Production manager: +(\S+) +(\S+)\n/);
  expect((await signIn(demo, pmLine)).status).toBe(200);

  const crew = new Person(demo, (await signIn(demo, crewLine)).body.token);
  const { items } = await crew.get('/shows?when=upcoming');
  const todayIn = (timeZone) => new Date().toLocaleDateString('en-CA', { timeZone });
  const today = items.find((show) => show.date === todayIn(show.timezone));
  expect(new Set(items.map((show) => show.timezone)).size).toBeGreaterThan(2);
  const { messages } = await crew.get(`/threads/${today.threadId}/messages`);
  expect(messages.map(({ body }) => body)).toContain('Load In moved 9:00 AM to 8:00 AM');

  expect(await Command.run(env, '--demo')).toEqual({
    code: 1,
    output: 'Another Crew Manager is using this DATA_DIR. Stop it first',
  });
  const [file] = (await crew.get(`/shows/${today.id}/files`)).items;
  expect(existsSync(join(dataDir, 'demo', 'files', file.storageKey))).toBe(true);
  await demo.end('SIGTERM');

  const real = await Command.serve(env);
  expect((await signIn(real, pmLine)).status).toBe(401);
});

it('sends security headers that suit plain HTTP, and JSON for an unknown API address', async () => {
  const server = await Command.serve((await installationForTest()).env);
  const response = await fetch(`${server.url}/api/nothing-here`);
  expect([response.status, await response.json()]).toEqual([
    404,
    { message: 'There is nothing at that address' },
  ]);
  const policy = response.headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/unsafe-eval|upgrade-insecure-requests/);
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
});
