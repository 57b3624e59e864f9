import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { Command, installationForTest } from '../support/process';
import { runningInstallation, view } from './installation';

const SOON = { timeout: 20_000 };
const listing = (folder: string) => readdirSync(folder, { recursive: true }).sort();

it('an interrupted backup leaves nothing behind, whatever ends it', async () => {
  const { env, scene, archive, elsewhere } = await runningInstallation();
  // Opening a named pipe waits, which holds the backup with the database and the key already copied.
  const stored = join(env.DATA_DIR, 'files', (await scene.get('file')).storageKey);
  rmSync(stored);
  execFileSync('mkfifo', [stored]);
  const before = listing(env.DATA_DIR);

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGKILL'] as const) {
    const backup = new Command(env, ['backup', archive]);
    await expect.poll(() => listing(elsewhere).join(), SOON).toContain('archive.tar');
    await backup.end(signal);
    await expect.poll(() => listing(elsewhere), SOON).toEqual([]);
    expect(listing(env.DATA_DIR)).toEqual(before);
  }
});

it('what a power cut or version 0.1.0 left behind is removed by the next backup or start', async () => {
  const { env, server, archive, elsewhere } = await runningInstallation();
  const leftovers = [
    join(elsewhere, 'crew-manager-unfinished-a1B2c3'),
    join(env.DATA_DIR, 'files/backup-a1B2c3'),
  ];
  for (const folder of leftovers) {
    mkdirSync(folder);
    writeFileSync(join(folder, 'signing.key'), 'secret');
  }
  await server.end('SIGTERM');
  await Command.serve(env);
  await Command.run(env, 'backup', archive);
  expect(listing(elsewhere)).toEqual(['crew.tar']);
  expect(listing(env.DATA_DIR).join()).not.toContain('backup-');
});

it('a file that is gone is named, and the rest is backed up', async () => {
  const { env, scene, archive } = await runningInstallation();
  const stored = join(env.DATA_DIR, 'files', (await scene.get('file')).storageKey);
  renameSync(stored, `${stored}.lost`);
  expect(await Command.run(env, 'backup', archive)).toEqual({
    code: 0,
    output: expect.stringContaining('patch.txt was deleted meanwhile, or is missing'),
  });
  const { env: target } = await installationForTest();
  await Command.run(target, 'restore', archive);
  const pm = (await Command.serve(target)).as(scene.owner);
  expect((await pm.get(`/shows/${await scene.id('show')}/files`)).items).toMatchObject([
    { status: 'failed' },
  ]);
});

// A small disk of the test's own, which Linux lets any user mount where no other process sees it.
const PRIVATE_MOUNTS = ['--user', '--map-root-user', '--mount'];
const ON_A_FULL_DISK = `
  set -e
  mount -t tmpfs -o size=40m tmpfs "$DATA_DIR"
  cp -R "$SOURCE/." "$DATA_DIR"
  if [ -n "$SERVING" ]; then
    "$NODE" "$COMMAND" > "$ARCHIVE.log" 2>&1 &
    trap "kill -9 $!" EXIT
    until grep -q ready "$ARCHIVE.log"; do kill -0 $!; sleep 0.1; done
  fi
  cat /dev/zero > "$DATA_DIR/filler" || true
  "$NODE" "$COMMAND" backup "$ARCHIVE"`;

it.runIf(spawnSync('unshare', [...PRIVATE_MOUNTS, 'true']).status === 0).each(['running', 'stopped'])(
  'a backup to another disk works when the data disk is full and the server is %s',
  async (state) => {
    const { env, server, scene, archive } = await runningInstallation();
    const before = await view(server, scene);
    await server.end('SIGTERM');
    const { stderr } = await promisify(execFile)('unshare', [...PRIVATE_MOUNTS, 'sh', '-c', ON_A_FULL_DISK], {
      env: {
        ...env,
        PATH: process.env.PATH,
        NODE: process.execPath,
        COMMAND: fileURLToPath(new URL('../../dist/cli.js', import.meta.url)),
        SOURCE: env.DATA_DIR,
        DATA_DIR: (await installationForTest()).dataDir,
        ARCHIVE: archive,
        SERVING: state === 'running' ? 'yes' : '',
      },
    });
    expect(stderr).toContain('No space left');

    const { env: target } = await installationForTest();
    expect(await Command.run(target, 'restore', archive)).toMatchObject({ code: 0 });
    expect(await view(await Command.serve(target), scene)).toEqual(before);
  },
);
