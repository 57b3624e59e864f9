import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { filesUnder } from '../lib/files';
import { printStep, root } from '../lib/run';
import { writeTownsIfStale } from './towns';

export interface Target {
  title: string;
  /** The folder it writes, from the repository's root. */
  output: string;
  /** The files and folders it reads, besides those that every target reads. */
  inputs: string[];
  /** Settings that end up inside the output. */
  settings?: unknown;
  build: (output: string) => Promise<void>;
}

const SHARED_INPUTS = ['package-lock.json', 'scripts/build', 'core/src'];
const NOT_INPUT = /^(node_modules|dist|test|ios|android|\.expo|.*\.tsbuildinfo)$/;

function fingerprint({ inputs, settings }: Target): string {
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const input of [...SHARED_INPUTS, ...inputs]) {
    for (const file of filesUnder(join(root, input), (name) => NOT_INPUT.test(name))) {
      hash.update(relative(root, file)).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

/** Compares contents rather than times, so that a checkout or a copy does not force a build. */
export async function buildIfStale(target: Target): Promise<void> {
  // Whichever is built, since browser tests run the server from its source.
  await writeTownsIfStale();
  const output = join(root, target.output);
  const stamp = join(root, '.cache', `${target.output}.sha256`);
  const current = fingerprint(target);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  printStep(`Building ${target.title}`);
  rmSync(stamp, { force: true });
  rmSync(output, { recursive: true, force: true });
  await target.build(output);
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, current);
}
