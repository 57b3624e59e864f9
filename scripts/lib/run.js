// JavaScript, like everything install.js imports: it runs before tsx is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '../..');

/** @typedef {{ cwd?: string, env?: NodeJS.ProcessEnv }} RunOptions */

/**
 * @param {string} step
 * @returns {void}
 */
export function announce(step) {
  console.log(`\n==> ${step}`);
}

/**
 * Runs a program with its output on the terminal, and says whether it succeeded.
 * @param {string} program
 * @param {string[]} args
 * @param {RunOptions} [options]
 * @returns {Promise<boolean>}
 */
export async function succeeds(program, args, { cwd = root, env } = {}) {
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  const [code] = await once(child, 'close');
  return code === 0;
}

/**
 * Runs a program that must succeed.
 * @param {string} program
 * @param {string[]} args
 * @param {RunOptions} [options]
 * @returns {Promise<void>}
 */
export async function run(program, args, options) {
  if (!(await succeeds(program, args, options))) throw new Error(`Failed: ${program} ${args.join(' ')}`);
}

/**
 * Runs the npm that started this script.
 * @param {string[]} args
 * @param {RunOptions} [options]
 * @returns {Promise<void>}
 */
export function npm(args, options) {
  const cli = process.env.npm_execpath;
  if (!cli) throw new Error('Start this script with npm run.');
  return run(process.execPath, [cli, ...args], options);
}
