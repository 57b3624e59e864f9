import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { onPostgres } from '../support/database';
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
