import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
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

const REPORT = join(root, '.cache/test-report.json');

/** Runs a test runner that writes REPORT. One that fails outside any test counts as one failure. */
async function count<Report>(
  args: string[],
  read: (report: Report) => Counts,
  env?: NodeJS.ProcessEnv,
): Promise<Counts> {
  mkdirSync(dirname(REPORT), { recursive: true });
  rmSync(REPORT, { force: true });
  const succeeded = await succeeds(process.execPath, args, { env });
  if (!existsSync(REPORT)) return { passed: 0, failed: 1 };
  const { passed, failed } = read(JSON.parse(readFileSync(REPORT, 'utf8')) as Report);
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

function readJest(report: JestReport): Counts {
  return { passed: report.numPassedTests, failed: report.numFailedTests };
}

export function vitest(project: string, env?: NodeJS.ProcessEnv): Promise<Counts> {
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${REPORT}`];
  return count([tool('vitest'), 'run', '--project', project, ...reporters], readJest, env);
}

export function jest(): Promise<Counts> {
  const args = [tool('jest'), '--config', 'client/jest.config.js', '--json', `--outputFile=${REPORT}`];
  return count(args, readJest);
}

export function playwright(): Promise<Counts> {
  return count<PlaywrightReport>(
    [tool('@playwright/test', 'playwright'), 'test', '--reporter=list,json'],
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }),
    { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT },
  );
}

/** A phone bundle catches the imports that only the web accepts. */
export async function phoneBundle(platform: 'ios' | 'android'): Promise<Counts> {
  await expoExport(platform, join(root, '.cache/bundles', platform));
  return { passed: 1, failed: 0 };
}
