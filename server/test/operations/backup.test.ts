import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { openStore } from '../../src/store/open';
import { onPostgres } from '../support/database';
import { PASSWORD, Person } from '../support/person';
import { Command, installationForTest } from '../support/process';
import { refusal, runningInstallation, say, view } from './installation';

const EMBEDDED = { DATABASE_URL: undefined };
/** Made by `crew-manager backup` of version 0.1.0. */
const firstRelease = () => gunzipSync(readFileSync(new URL('backup-0.1.0.tar.gz', import.meta.url)));

/** Every row of every table, as the database itself lists them. */
async function everyRow({ DATA_DIR, DATABASE_URL }) {
  const location = { sqlitePath: join(DATA_DIR, 'crew.sqlite'), databaseUrl: DATABASE_URL };
  const { db, close } = await openStore(location, { now: () => new Date() });
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    // The word index is SQLite's alone, and running processes come and go.
    if (/^(messageWords|indexedWords|processes)/.test(name)) continue;
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    const kept = name === 'threads' ? rows.map((row) => ({ ...row, revision: 0 })) : rows;
    // The two stores order a table's columns differently.
    tables[name] = kept.map((row) => JSON.stringify(Object.entries(row).sort())).sort();
  }
  await close();
  return tables;
}

async function expectRefused(archive: string, bytes: Buffer, env, why: string) {
  writeFileSync(archive, bytes);
  expect(await Command.run(env, 'restore', archive)).toEqual(refusal(why));
  expect(readdirSync(env.DATA_DIR)).toEqual([]);
}

const zeroed = (bytes: Buffer, from: number, length: number) =>
  Buffer.from(bytes).fill(0, from, from + length);
const thirdPageOf = (bytes: Buffer) => bytes.indexOf('SQLite format 3') + 2 * 4_096;

describe('backup and restore', () => {
  it('bring back data, files and sign-ins, and a device that is ahead reloads', async () => {
    const { env, server, scene, threadId, archive, elsewhere } = await runningInstallation();
    const before = await view(server, scene);
    expect(await Command.run(env, 'backup', archive)).toEqual({ code: 0, output: `Backed up to ${archive}` });
    expect(statSync(archive).mode & 0o077).toBe(0);
    expect(readdirSync(elsewhere)).toEqual(['crew.tar']);
    const { revision: ahead } = await say(scene.crew, threadId, 'Written after the backup');

    const { env: restoredEnv } = await installationForTest();
    expect(await Command.run(restoredEnv, 'restore', archive)).toMatchObject({ code: 0 });
    const restored = await Command.serve(restoredEnv);
    expect(await view(restored, scene)).toEqual(before);

    // The restored thread moves on before that device is back, which must not make it look up to date.
    const crew = restored.as(scene.crew);
    for (const body of ['one', 'two']) await say(crew, threadId, body);
    expect(await crew.get(`/threads/${threadId}/changes?since=${ahead}`)).toEqual({ reload: true });
  });

  it('keep every row of every table, into either store, and old messages can still be found', async () => {
    const { env, server, scene, threadId, archive } = await runningInstallation();
    for (let batch = 0; batch < 22; batch++) {
      await Promise.all(Array.from({ length: 50 }, () => say(scene.crew, threadId, 'Copy')));
    }
    const before = await view(server, scene);
    await server.end('SIGTERM');
    await Command.run(env, 'backup', archive);

    for (const store of onPostgres ? [{}, EMBEDDED] : [{}]) {
      const restoredEnv = { ...(await installationForTest()).env, ...store };
      expect(await Command.run(restoredEnv, 'restore', archive)).toMatchObject({ code: 0 });
      expect(await everyRow(restoredEnv)).toEqual(await everyRow(env));
      expect(await view(await Command.serve(restoredEnv), scene)).toEqual(before);
    }
  });

  it('overwrite nothing', async () => {
    const { env, archive } = await runningInstallation();
    await Command.run(env, 'backup', archive);
    expect(await Command.run(env, 'backup', archive)).toEqual(refusal('already exists'));
    expect(await Command.run(env, 'restore', archive)).toEqual(refusal('is not empty'));
  });

  it('refuse an archive that is cut short or has zeroes in its database, key or any file', async () => {
    const { env, scene, archive } = await runningInstallation();
    await scene.owner.upload(`/shows/${await scene.id('show')}/files`, 'rider.txt', 'No brown sweets');
    await Command.run(env, 'backup', archive);
    const whole = readFileSync(archive);
    const { env: target } = await installationForTest();
    const refuses = (bytes: Buffer, why: string) => expectRefused(archive, bytes, target, why);

    for (const length of [whole.length - 2_048, whole.length / 2, 100]) {
      await refuses(whole.subarray(0, length), 'not a whole Crew Manager backup');
    }
    await refuses(zeroed(whole, thirdPageOf(whole), 4_096), 'its database is damaged');
    await refuses(zeroed(whole, whole.indexOf('Steep ramp'), 5), 'its database is damaged');
    await refuses(zeroed(whole, whole.indexOf('No brown'), 2), 'rider.txt is damaged');
    await refuses(zeroed(whole, 512, 8), 'its signing key is damaged');
    const list = whole.indexOf('SHA256SUMS');
    await refuses(zeroed(whole, list, whole.indexOf('crew.sqlite\0') - list), 'not a whole');

    writeFileSync(archive, whole);
    expect(await Command.run(target, 'restore', archive)).toMatchObject({ code: 0 });
  });

  it('take an archive of version 0.1.0, unless its database is damaged', async () => {
    const archive = join((await installationForTest()).dataDir, 'crew.tar');
    const { env } = await installationForTest();
    const whole = firstRelease();
    await expectRefused(archive, zeroed(whole, thirdPageOf(whole), 4_096), env, 'its database is damaged');
    writeFileSync(archive, whole);
    expect(await Command.run(env, 'restore', archive)).toEqual({
      code: 0,
      output: expect.stringContaining('checked by size alone'),
    });

    const pm = new Person(await Command.serve(env));
    pm.token = (await pm.post('/auth/sign-in', { email: 'pat@example.com', password: PASSWORD })).token;
    const [found] = (await pm.get('/search?q=gaffer')).items;
    const show = `/shows/${found.show.id}`;
    expect((await pm.get(`${show}/schedule-items`)).items).toMatchObject([
      { label: 'Load In', startsAt: '2027-03-12T15:00:00.000Z', from: null, departments: [], memberIds: [] },
    ]);
    const [file] = (await pm.get(`${show}/files`)).items;
    expect(await pm.get(`/files/${file.id}/content`)).toBe('1 Kick\n2 Snare\n');
  });

  it('refuse an archive of version 0.1.0 in which the last page of a long message is zeroed', async () => {
    const { dataDir: unpacked } = await installationForTest();
    execFileSync('tar', ['-x'], { cwd: unpacked, input: firstRelease() });
    const database = new Database(join(unpacked, 'crew.sqlite'));
    database.prepare('update messages set body = ?').run(`${'Rider '.repeat(1_600)}The end`);
    database.close();
    const whole = execFileSync('tar', ['-c', 'crew.sqlite', 'signing.key', 'files'], { cwd: unpacked });
    const end = whole.indexOf('The end');
    const page = end - ((end - whole.indexOf('SQLite format 3')) % 4_096);

    const archive = join(unpacked, 'crew.tar');
    const { env } = await installationForTest();
    await expectRefused(archive, zeroed(whole, page, 4_096), env, 'its database is damaged');
    writeFileSync(archive, whole);
    expect(await Command.run(env, 'restore', archive)).toMatchObject({ code: 0 });
  });
});

describe.runIf(onPostgres)('with PostgreSQL', () => {
  it('restore leaves a database that has accounts alone, and the folder remembers its store', async () => {
    const { env, archive } = await runningInstallation();
    await Command.run(env, 'backup', archive);
    const { env: target } = await installationForTest();
    const inUse = { ...target, DATABASE_URL: env.DATABASE_URL };
    expect(await Command.run(inUse, 'restore', archive)).toEqual(refusal('already has accounts'));
    expect(await Command.run(target, 'restore', archive)).toMatchObject({ code: 0 });
    for (const each of [env, target]) {
      expect(await Command.run({ ...each, ...EMBEDDED })).toEqual(refusal('Set DATABASE_URL'));
    }
  });

  it('move-to-postgres carries a stopped installation over whole, and abandons the embedded one', async () => {
    const { env, server, scene, threadId, archive } = await runningInstallation(EMBEDDED);
    const movedEnv = { ...env, DATABASE_URL: (await installationForTest()).env.DATABASE_URL };
    const before = await view(server, scene);
    expect(await Command.run(movedEnv, 'move-to-postgres')).toEqual(refusal('Stop it first'));
    await server.end('SIGTERM');
    // A start on the empty database, by mistake, must not stand in the way.
    await (await Command.serve(movedEnv)).end('SIGTERM');

    expect(await Command.run(movedEnv, 'move-to-postgres')).toEqual({
      code: 0,
      output: expect.stringContaining('Moved'),
    });
    expect(await Command.run(movedEnv, 'move-to-postgres')).toEqual(refusal('already in PostgreSQL'));
    expect(await Command.run(env)).toEqual(refusal('Set DATABASE_URL'));
    expect(await Command.run(env, 'backup', archive)).toEqual(refusal('Set DATABASE_URL'));
    const moved = await Command.serve(movedEnv);
    expect(await view(moved, scene)).toEqual(before);
    expect((await say(moved.as(scene.crew), threadId, 'Still here')).position).toBe(
      before.messages.at(-1).position + 1,
    );
  });
});
