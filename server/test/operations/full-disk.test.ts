import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { onPostgres } from '../support/database';
import { openUpload } from '../support/open-upload';
import { PASSWORD } from '../support/person';
import { Command, installationForTest } from '../support/process';

// A limit on the size of its files fails a process's writes as a full disk does, and can be lifted while it runs.
const limitFileSize = (server, bytes) =>
  execFileSync('prlimit', ['--pid', String(server.child.pid), `--fsize=${bytes}:`]);

it.runIf(!onPostgres && process.platform === 'linux')(
  'a full disk gives a clear error, loses nothing and needs no restart',
  async () => {
    const { env, dataDir } = await installationForTest();
    const server = await Command.serve(env);
    const pm = await server.owner();
    const show = await pm.createShow();
    const message = { clientId: randomUUID(), kind: 'text', body: 'Truck is here' };
    const send = () => pm.attempt('POST', `/threads/${show.threadId}/messages`, message);
    const upload = (clientId) =>
      pm.upload(`/shows/${show.id}/files?clientId=${clientId}`, 'mix.wav', Buffer.alloc(12_000_000));
    const full = { status: 507, body: { message: expect.stringContaining('disk is full') } };
    const fileId = randomUUID();

    limitFileSize(server, 11_900_000);
    expect(await upload(fileId)).toEqual(full);
    limitFileSize(server, statSync(join(dataDir, 'crew.sqlite-wal')).size);
    expect(await send()).toEqual(full);
    expect((await pm.get(`/shows/${show.id}/files`)).items).toMatchObject([{ status: 'failed' }]);

    limitFileSize(server, 'unlimited');
    expect((await send()).body).toMatchObject({ position: 1, body: 'Truck is here' });
    expect((await upload(fileId)).body).toMatchObject({ status: 'ready', sizeBytes: 12_000_000 });
    expect(server.output).not.toContain('Truck');
  },
);

// Linux lets a process mount a small disk that only it and its children see, where user namespaces are allowed.
const PRIVATE_MOUNTS = ['unshare', '--user', '--map-root-user', '--mount'];
const canMount =
  spawnSync(PRIVATE_MOUNTS[0], [...PRIVATE_MOUNTS.slice(1), 'mount', '-t', 'tmpfs', 'disk', tmpdir()])
    .status === 0;

describe.runIf(canMount)('on a disk of 80 MB', () => {
  const MB = 1024 * 1024;

  async function onSmallDisk() {
    const { env, dataDir } = await installationForTest();
    const mountThenRun = 'mount -t tmpfs -o size=80m disk "$DATA_DIR" && exec "$@"';
    const server = await Command.serve(env, [], [...PRIVATE_MOUNTS, 'sh', '-c', mountThenRun, 'sh']);
    const pm = await server.owner();
    const show = await pm.createShow();
    const filler = `/proc/${server.child.pid}/root${dataDir}/filler`;
    return {
      pm,
      path: `/shows/${show.id}/files`,
      fill: () => expect(() => appendFileSync(filler, Buffer.alloc(80 * MB))).toThrow('ENOSPC'),
      send: () =>
        pm.attempt('POST', `/threads/${show.threadId}/messages`, {
          clientId: randomUUID(),
          kind: 'text',
          body: 'Truck is here',
        }),
    };
  }

  it.each(['SIGTERM', 'SIGKILL'] as const)(
    'that is full, the server starts again after %s',
    async (signal) => {
      const { env, dataDir } = await installationForTest();
      const first = await Command.serve(env);
      const owner = await first.owner();
      const show = await owner.createShow();
      const { body: file } = await owner.upload(`/shows/${show.id}/files`, 'mix.wav', Buffer.alloc(5 * MB));
      await first.end(signal);

      const copyThenFill = `mount -t tmpfs -o size=80m disk "$DATA_DIR" && cp -R "$SOURCE/." "$DATA_DIR" &&
      ! cat /dev/zero > "$DATA_DIR/filler" && exec "$@"`;
      const onFullDisk = { ...env, SOURCE: dataDir, DATA_DIR: (await installationForTest()).dataDir };
      const server = await Command.serve(onFullDisk, [], [...PRIVATE_MOUNTS, 'sh', '-c', copyThenFill, 'sh']);
      const pm = server.as(owner);
      expect((await pm.attempt('GET', '/health')).status).toBe(507);
      await pm.post('/auth/sign-in', { email: pm.email, password: PASSWORD });
      await pm.delete(`/files/${file.id}`);
      expect(await pm.get('/health')).toMatchObject({ ready: true });
    },
  );

  it('uploads stop while there is still room for talkback', async () => {
    const { pm, path, send } = await onSmallDisk();
    const unstated = openUpload(pm, path);
    unstated.finish(Buffer.alloc(80 * MB));
    expect(await unstated.status).toBe(507);
    let answer;
    do answer = await pm.upload(path, 'mix.wav', Buffer.alloc(2 * MB));
    while (answer.status === 200);
    expect(answer).toMatchObject({ status: 507, body: { message: expect.stringContaining('too full') } });
    for (let count = 0; count < 60; count += 1) expect((await send()).status).toBe(200);
    expect(await pm.get('/health')).toMatchObject({ ready: true });
  });

  it('that something else fills, health says so, and signing in and deleting a file work', async () => {
    const { pm, path, fill, send } = await onSmallDisk();
    const { body: file } = await pm.upload(path, 'mix.wav', Buffer.alloc(5 * MB));
    fill();
    expect(await pm.attempt('GET', '/health')).toMatchObject({
      status: 507,
      body: { message: expect.stringContaining('disk is full') },
    });
    if (!onPostgres) expect((await send()).status).toBe(507);
    for (const [method, address, body] of [
      ['POST', '/auth/sign-in', { email: pm.email, password: PASSWORD }],
      ['POST', '/auth/code', { email: pm.email }],
      ['DELETE', `/files/${file.id}`],
    ]) {
      fill();
      await pm.call(method, address, body);
    }
    expect((await send()).status).toBe(200);
    expect(await pm.get('/health')).toEqual({ ready: true, warning: expect.stringContaining('uploads') });
  });
});
