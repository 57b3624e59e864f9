// Runs a built checkout of 0.1.0, and saves what it stored for the upgrade tests:
// `TEST_DATABASE_URL=… npx tsx e2e/upgrade/record.ts <checkout>`. It needs pg_dump.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { create } from 'tar';
import { createPostgresDatabase } from '../../server/test/support/database';
import { launchOptions } from '../support/chromium';
import { readStorage } from './browser-storage';
import { fillWithTour, readEverything } from './fill';
import { leaveCrewWorkUnsent, leaveManagerWorkUnsent } from './use-offline';

const checkout = resolve(process.argv[2]);
const folder = mkdtempSync(join(tmpdir(), 'crew-release-'));
const { TestServer } = await import(join(checkout, 'server/test/support/server.ts'));
const server = await TestServer.start({ now: '2027-03-12T18:00:00.000Z' });
const browser = await chromium.launch(launchOptions);
const database = await createPostgresDatabase();

function command(env, ...args: string[]) {
  execFileSync(process.execPath, [join(checkout, 'server/dist/cli.js'), ...args], { env });
}

async function recordBrowser({ token }, work, show) {
  const localStorage = [{ name: 'crew-manager.token', value: token }];
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
  });
  await context.clock.install({ time: server.clock.now() });
  // tsx names functions through this helper, also in those that are sent to the page.
  await context.addInitScript('globalThis.__name = (named) => named');
  const page = await context.newPage();
  await work(page, show);
  const stored = await page.evaluate(readStorage);
  await context.close();
  return stored;
}

try {
  const { people, today, inviteCode, feed } = await fillWithTour(server);
  const browsers = {
    sam: await recordBrowser(people.sam, leaveCrewWorkUnsent, today),
    pat: await recordBrowser(people.pat, leaveManagerWorkUnsent, today),
  };
  const seen = {};
  for (const [name, person] of Object.entries(people))
    seen[name] = { token: person.token, answers: await readEverything(person) };
  const calendar = await (await fetch(server.url + feed)).text();
  const recording = { now: server.clock.now(), today, inviteCode, feed, calendar, seen, browsers };
  writeFileSync(join(folder, 'recording.json'), JSON.stringify(recording));

  const { dataDir } = server.installation;
  command({ DATA_DIR: dataDir }, 'backup', join(folder, 'backup.tar'));
  await server.pause();
  cpSync(dataDir, join(folder, 'sqlite'), { recursive: true });
  command({ DATA_DIR: dataDir, DATABASE_URL: database.url }, 'move-to-postgres');
  cpSync(dataDir, join(folder, 'postgres'), { recursive: true });
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', database.url], { encoding: 'utf8' });
  // Lines that start with a backslash are for psql.
  writeFileSync(join(folder, 'postgres.sql'), dump.replaceAll(/^\\.*/gm, ''));

  const file = join(import.meta.dirname, '../../server/test/upgrade/0.1.0.tar.gz');
  await create({ file, cwd: folder, gzip: { level: 9 }, portable: true }, ['.']);
} finally {
  await Promise.all([browser.close(), server.stop(), database.drop()]);
  rmSync(folder, { recursive: true });
}
