import { buildIfStale } from '../build/freshness';
import { server } from '../build/server';
import { web } from '../build/web';
import { findChromium } from '../lib/programs';
import { tryToInstall } from './debian';
import { findPostgres, startPostgres } from './postgres';
import { type Counts, jest, phoneBundle, playwright, vitest } from './runners';

export type Outcome = Counts | { leftOutBecause: string };

async function onSqlite(): Promise<Outcome> {
  await buildIfStale(server);
  return vitest('sqlite');
}

async function onPostgres(): Promise<Outcome> {
  await buildIfStale(server);
  if (process.env.TEST_DATABASE_URL) return vitest('postgres');
  if (!findPostgres()) await tryToInstall('postgresql');
  const programs = findPostgres();
  if (!programs) return { leftOutBecause: 'PostgreSQL is missing. Install it, or set TEST_DATABASE_URL.' };
  return vitest('postgres', { TEST_DATABASE_URL: await startPostgres(programs) });
}

async function inBrowser(): Promise<Outcome> {
  if (!findChromium()) await tryToInstall('chromium');
  if (!findChromium()) return { leftOutBecause: 'Chromium is missing. Install it, or set CHROMIUM_PATH.' };
  await buildIfStale(server);
  await buildIfStale(web);
  return playwright();
}

/** Quickest first. */
export const suites: Record<string, () => Promise<Outcome>> = {
  core: () => vitest('core'),
  sqlite: onSqlite,
  postgres: onPostgres,
  native: jest,
  browser: inBrowser,
  'ios-bundle': () => phoneBundle('ios'),
  'android-bundle': () => phoneBundle('android'),
};
