import { randomUUID } from 'node:crypto';
import { readdirSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createCast, Scene } from '../access/scene';
import { createPostgresDatabase, onPostgres } from '../support/database';
import { Command, installationForTest } from '../support/process';

const say = (person, threadId, body) =>
  person.post(`/threads/${threadId}/messages`, { clientId: randomUUID(), kind: 'text', body });

async function runningInstallation() {
  const { env } = await installationForTest();
  const embedded = { ...env, DATABASE_URL: undefined };
  const server = await Command.serve(embedded);
  const scene = await new Scene(await createCast(server)).makeEverything();
  return { env: embedded, server, scene, threadId: await scene.id('thread') };
}

/** What a PM sees of the scene, through `server`. */
async function view(server, scene) {
  const pm = server.as(scene.owner);
  const show = `/shows/${await scene.id('show')}`;
  const paths = [
    show,
    `${show}/schedule-items`,
    `${show}/assignments`,
    `${show}/files`,
    `${show}/plots`,
    '/members',
    '/templates',
    '/time-entries',
    '/search?q=gaffer',
    `/files/${await scene.id('file')}/content`,
  ];
  const { messages } = await pm.get(`/threads/${await scene.id('thread')}/messages`);
  return { messages, records: await Promise.all(paths.map(pm.get)) };
}

describe.runIf(!onPostgres)('backup and restore', () => {
  it('bring back data, files and sign-ins, and a device that is ahead reloads', async () => {
    const { env, server, scene, threadId } = await runningInstallation();
    const { dataDir: elsewhere } = await installationForTest();
    const archive = join(elsewhere, 'crew.tar');
    const before = await view(server, scene);
    expect(await Command.run(env, 'backup', archive)).toMatchObject({ code: 0 });
    expect(statSync(archive).mode & 0o077).toBe(0);
    const { revision: ahead } = await say(scene.crew, threadId, 'Written after the backup');

    const restoredEnv = { ...env, DATA_DIR: join(elsewhere, 'restored') };
    expect(await Command.run(restoredEnv, 'restore', archive)).toMatchObject({ code: 0 });
    const restored = await Command.serve(restoredEnv);
    expect(await view(restored, scene)).toEqual(before);

    // The restored thread moves on before that device is back, which must not make it look up to date.
    const crew = restored.as(scene.crew);
    for (const body of ['one', 'two']) await say(crew, threadId, body);
    expect(await crew.get(`/threads/${threadId}/changes?since=${ahead}`)).toEqual({ reload: true });
  });

  it('overwrite nothing, and refuse a backup that is cut short', async () => {
    const { env } = await runningInstallation();
    const { dataDir: elsewhere } = await installationForTest();
    const archive = join(elsewhere, 'crew.tar');
    await Command.run(env, 'backup', archive);
    expect(await Command.run(env, 'backup', archive)).toEqual({
      code: 1,
      output: expect.stringContaining('already exists'),
    });
    expect(await Command.run(env, 'restore', archive)).toEqual({
      code: 1,
      output: expect.stringContaining('is not empty'),
    });

    const { size } = statSync(archive);
    const target = join(elsewhere, 'restored');
    for (const length of [size - 2_048, Math.floor(size / 2), 100]) {
      truncateSync(archive, length);
      expect(await Command.run({ ...env, DATA_DIR: target }, 'restore', archive)).toEqual({
        code: 1,
        output: expect.stringContaining('not a whole Crew Manager backup'),
      });
      expect(readdirSync(target)).toEqual([]);
    }
  });
});

it.runIf(onPostgres)('move-to-postgres carries a stopped installation over whole, once', async () => {
  const { env, server, scene, threadId } = await runningInstallation();
  const database = await createPostgresDatabase();
  onTestFinished(() => database.drop());
  const movedEnv = { ...env, DATABASE_URL: database.url };
  const before = await view(server, scene);
  expect(await Command.run(movedEnv, 'move-to-postgres')).toEqual({
    code: 1,
    output: expect.stringContaining('Stop it first'),
  });
  await server.end('SIGTERM');

  expect(await Command.run(movedEnv, 'move-to-postgres')).toEqual({
    code: 0,
    output: expect.stringContaining('Moved'),
  });
  expect(await Command.run(movedEnv, 'move-to-postgres')).toEqual({
    code: 1,
    output: expect.stringContaining('already has accounts'),
  });
  const moved = await Command.serve(movedEnv);
  expect(await view(moved, scene)).toEqual(before);
  expect((await say(moved.as(scene.crew), threadId, 'Still here')).position).toBe(
    before.messages.at(-1).position + 1,
  );
});
