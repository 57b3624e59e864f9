// Installs the dependencies when they are missing or stale. It can use nothing but Node itself.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { printStep, npm, root } from './lib/run.js';

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockfile) {
  const path = join(root, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/** @returns {boolean} */
function matchesLockfile() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, { version, optional }]) => {
      const found = installed[path];
      return found ? found.version === version : optional;
    });
}

/**
 * SQLite's addon is compiled for one major version of Node, so it goes stale when Node is upgraded.
 * @returns {boolean}
 */
function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  return spawnSync(process.execPath, ['-e', probe], { cwd: root }).status === 0;
}

if (!matchesLockfile() || !sqliteLoads()) {
  printStep('Installing dependencies (a few minutes the first time)');
  await npm(['ci', '--global=false', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error']);
}
