import { existsSync } from 'node:fs';
import pLimit from 'p-limit';
import { buildIfStale } from '../build/freshness';
import { server } from '../build/server';
import { web } from '../build/web';
import { findChromium } from '../lib/programs';
import { tryToInstall, tryToUnpack } from './debian';
import { findFirefox, findGeckodriver, findWebKit, tryToFetchGeckodriver } from './engines';
import { findPostgres, startPostgres } from './postgres';
import { findProxy, PROXIES, UNPACKED_PROXIES } from './proxies';
import { type Counts, jest, phoneBundles, playwright, vitest } from './runners';

export type Outcome = Counts | { leftOutBecause: string };

/** Suites run side by side, but they share the builds and apt's lock. */
const inTurn = pLimit(1);

async function onSqlite(name: string): Promise<Outcome> {
  await inTurn(() => buildIfStale(server));
  return vitest(name);
}

/** Gives the tests a PostgreSQL's address as their environment. */
async function withPostgres(run: (env: NodeJS.ProcessEnv) => Promise<Outcome>): Promise<Outcome> {
  if (process.env.TEST_DATABASE_URL) return run({});
  if (!findPostgres()) await inTurn(() => tryToInstall('postgresql'));
  const programs = findPostgres();
  if (!programs) return { leftOutBecause: 'PostgreSQL is missing. Install it, or set TEST_DATABASE_URL.' };
  return run({ TEST_DATABASE_URL: await startPostgres(programs) });
}

async function onPostgres(name: string): Promise<Outcome> {
  await inTurn(() => buildIfStale(server));
  return withPostgres((env) => vitest(name, env));
}

async function prepareWebApp(): Promise<void> {
  // The layout tests measure text, and Debian's only default font is far wider than any phone's.
  if (!existsSync('/usr/share/fonts/truetype/liberation'))
    await inTurn(() => tryToInstall('fonts-liberation'));
  for (const target of [server, web]) await inTurn(() => buildIfStale(target));
}

async function inBrowser(name: string, files?: string[], env?: NodeJS.ProcessEnv): Promise<Outcome> {
  if (!findChromium()) await inTurn(() => tryToInstall('chromium'));
  if (!findChromium()) return { leftOutBecause: 'Chromium is missing. Install it, or set CHROMIUM_PATH.' };
  await prepareWebApp();
  return playwright(name, files, env);
}

/** The browser suite has these tests too, on SQLite. */
function upgradeOnPostgres(name: string): Promise<Outcome> {
  return withPostgres((env) => inBrowser(name, ['e2e/upgrade.spec.ts'], { ...env, TEST_STORE: 'postgres' }));
}

async function inWebKit(name: string): Promise<Outcome> {
  if (!findWebKit()) await inTurn(() => tryToInstall('webkit2gtk-driver', 'xvfb'));
  if (!findWebKit())
    return { leftOutBecause: 'WebKit is missing. Install webkit2gtk-driver and xvfb, on Linux.' };
  await prepareWebApp();
  return vitest(name);
}

async function inFirefox(name: string): Promise<Outcome> {
  if (!findFirefox()) await inTurn(() => tryToInstall('firefox-esr'));
  if (!findFirefox()) return { leftOutBecause: 'Firefox is missing. Install it.' };
  if (!findGeckodriver()) await inTurn(tryToFetchGeckodriver);
  if (!findGeckodriver())
    return {
      leftOutBecause: 'geckodriver is missing. Put it on PATH, or install micromamba, which fetches it.',
    };
  await prepareWebApp();
  return vitest(name);
}

async function behindProxies(name: string): Promise<Outcome> {
  for (const proxy of PROXIES) {
    if (!findProxy(proxy)) await inTurn(() => tryToUnpack(proxy, UNPACKED_PROXIES));
    if (!findProxy(proxy)) return { leftOutBecause: `${proxy} is missing. Install it.` };
  }
  return vitest(name);
}

/** Longest first, so that the short ones fill the time beside it. */
export const suites: Record<string, (name: string) => Promise<Outcome>> = {
  browser: inBrowser,
  native: jest,
  postgres: onPostgres,
  sqlite: onSqlite,
  bundles: phoneBundles,
  webkit: inWebKit,
  firefox: inFirefox,
  upgrade: upgradeOnPostgres,
  https: behindProxies,
  core: (name) => vitest(name),
};
