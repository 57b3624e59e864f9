import assert from 'node:assert/strict';
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { NOTICES_FILE } from '@crew/core/notices';
import manifest from '../../package.json';
import { freePort } from '../lib/free-port';
import { npm } from '../lib/run';
import { doMainJob } from './main-job';

const BUILD_TOOLS = ['expo', 'react-native', 'metro', 'esbuild', 'typescript'];
const START_DEADLINE_MS = 60_000;

async function untilHealthy(origin: string, server: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_DEADLINE_MS;
  while (!(await fetch(`${origin}/api/health`).catch(() => undefined))?.ok) {
    assert.ok(server.exitCode === null && Date.now() < deadline, 'crew-manager did not start.');
    await sleep(200);
  }
}

async function checkWebApp(origin: string): Promise<void> {
  const page = await (await fetch(origin, { headers: { accept: 'text/html' } })).text();
  const script = /<script src="(\/_expo[^"]+)"/.exec(page)?.[1];
  assert.ok(script, 'The web app is not served.');
  assert.match((await fetch(origin + script)).headers.get('content-type') ?? '', /javascript/);
  assert.match(await (await fetch(`${origin}/${NOTICES_FILE}`)).text(), /GeoNames/);
}

/** Installs the package into a new folder, as an operator would, and uses it. */
export async function checkInstall(source: string, folder: string): Promise<void> {
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ private: true }));
  await npm(['install', '--no-audit', '--no-fund', '--loglevel=error', source], { cwd: folder });
  for (const modules of ['node_modules', `node_modules/${manifest.name}/node_modules`]) {
    const pulledIn = BUILD_TOOLS.filter((name) => existsSync(join(folder, modules, name)));
    assert.deepEqual(pulledIn, [], 'The package must not install build tools.');
  }

  const port = await freePort();
  const origin = `http://127.0.0.1:${port}`;
  const server = spawn(join(folder, 'node_modules/.bin/crew-manager'), {
    cwd: folder,
    // None of the developer's own settings, which may name a real database or mail server.
    env: { PATH: process.env.PATH, PORT: String(port) },
    stdio: 'inherit',
  });
  const closed = once(server, 'close');
  try {
    await untilHealthy(origin, server);
    await checkWebApp(origin);
    await doMainJob(origin);
  } finally {
    server.kill();
    await closed;
  }
}
