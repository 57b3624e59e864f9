import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { DataFolder } from '../data-folder';
import { lockEmbeddedStore } from '../store/sqlite-lock';

const PREFIX = 'crew-manager-unfinished-';
// Its input closes when this process ends, however that happens.
const SWEEPER = `process.stdin.resume().on('close', () =>
  require('node:fs').rmSync(process.argv[1], { recursive: true, force: true }))`;

const remove = (path: string): void => rmSync(path, { recursive: true, force: true });
const lock = (scratch: string): (() => void) => lockEmbeddedStore(join(scratch, 'in-use'));

function isAbandoned(scratch: string): boolean {
  try {
    lock(scratch)();
    return true;
  } catch {
    return false;
  }
}

/** Removes the scratch folders that outlived their sweeper, as after a power cut. */
export function removeAbandonedScratch(parent: string): void {
  const folders = readdirSync(parent).filter((name) => name.startsWith(PREFIX));
  folders
    .map((name) => join(parent, name))
    .filter(isAbandoned)
    .forEach(remove);
}

/** An interrupted backup of version 0.1.0 left its copy of everything among the files. */
export function removeAbandonedCopies({ files }: DataFolder): void {
  for (const name of existsSync(files) ? readdirSync(files) : []) {
    if (name.startsWith('backup-')) remove(join(files, name));
  }
}

/** Lends `task` a private folder in `parent`. It holds secrets, so it goes even if this process is killed. */
export async function inScratchFolder(
  parent: string,
  task: (scratch: string) => Promise<void>,
): Promise<void> {
  removeAbandonedScratch(parent);
  const scratch = mkdtempSync(join(parent, PREFIX));
  let unlock: (() => void) | undefined;
  const sweeper = spawn(process.execPath, ['-e', SWEEPER, scratch], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  try {
    await once(sweeper, 'spawn');
    unlock = lock(scratch);
    await task(scratch);
  } finally {
    unlock?.();
    remove(scratch);
    sweeper.kill();
  }
}
