// JavaScript, like everything install.js imports: it runs before tsx is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

export const root = resolve(import.meta.dirname, '../..');

/**
 * @typedef {object} RunOptions
 * @property {string} [cwd]
 * @property {NodeJS.ProcessEnv} [env]
 * @property {string} [label] Starts each line of output, for a program that runs beside others.
 */

/**
 * @param {string} step
 * @returns {void}
 */
export function printStep(step) {
  console.log(`\n==> ${step}`);
}

/**
 * Runs a program with its output on the terminal, and says whether it succeeded.
 * @param {string} program
 * @param {string[]} args
 * @param {RunOptions} [options]
 * @returns {Promise<boolean>}
 */
export async function succeeds(program, args, { cwd = root, env, label } = {}) {
  const stdio = label ? 'pipe' : 'inherit';
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio });
  for (const output of [child.stdout, child.stderr]) {
    if (output) createInterface(output).on('line', (line) => console.log(`[${label}] ${line}`));
  }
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
