import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import { expoExport } from '../build/expo-export';
import { root, succeeds } from '../lib/run';
import { tool } from '../lib/tool';

export interface Counts {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number };
}

export const CORES_PER_SUITE = 2;
/** The browser suite is as long as the rest together, so it gets more where there are more. */
const BROWSER_WORKERS = availableParallelism() >= 2 * CORES_PER_SUITE ? 3 : CORES_PER_SUITE;

const reportOf = (suite: string): string => join(root, '.cache/test-reports', `${suite}.json`);

/** Runs a test runner that writes the suite's report. One that fails outside any test counts as one failure. */
async function count<Report>(
  suite: string,
  args: string[],
  read: (report: Report) => Counts,
  env?: NodeJS.ProcessEnv,
): Promise<Counts> {
  const report = reportOf(suite);
  mkdirSync(dirname(report), { recursive: true });
  rmSync(report, { force: true });
  const succeeded = await succeeds(process.execPath, args, { env, label: suite });
  if (!existsSync(report)) return { passed: 0, failed: 1 };
  const { passed, failed } = read(JSON.parse(readFileSync(report, 'utf8')) as Report);
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

function readJest(report: JestReport): Counts {
  return { passed: report.numPassedTests, failed: report.numFailedTests };
}

export function vitest(suite: string, env?: NodeJS.ProcessEnv): Promise<Counts> {
  const args = [tool('vitest'), 'run', '--project', suite, `--maxWorkers=${CORES_PER_SUITE}`];
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${reportOf(suite)}`];
  return count(suite, [...args, ...reporters], readJest, env);
}

export function jest(suite: string): Promise<Counts> {
  const args = [tool('jest'), '--config', 'client/jest.config.js', `--maxWorkers=${CORES_PER_SUITE}`];
  return count(suite, [...args, '--json', `--outputFile=${reportOf(suite)}`], readJest);
}

export function playwright(suite: string, files: string[] = [], env?: NodeJS.ProcessEnv): Promise<Counts> {
  const args = [tool('@playwright/test', 'playwright'), 'test', ...files, `--workers=${BROWSER_WORKERS}`];
  // Playwright empties its output folder as it starts, and two suites may be running.
  const output = `--output=test-results/${suite}`;
  return count<PlaywrightReport>(
    suite,
    [...args, output, '--reporter=list,json'],
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }),
    { ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf(suite) },
  );
}

/** A phone bundle catches the imports that only the web accepts. Hermes compiles each on one core. */
export async function phoneBundles(): Promise<Counts> {
  const exports = await Promise.allSettled(
    (['ios', 'android'] as const).map((platform) =>
      expoExport(platform, join(root, '.cache/bundles', platform)),
    ),
  );
  const failures = exports.filter((result) => result.status === 'rejected');
  for (const { reason } of failures) console.error(reason);
  return { passed: exports.length - failures.length, failed: failures.length };
}
