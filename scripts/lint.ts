// Runs every check even after one fails, so that one run shows all there is to fix.
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { printStep, succeeds } from './lib/run';
import { tool } from './lib/tool';

const projects = ['client', 'server', 'bench', 'scripts', 'core', 'client/service-worker'];
/** Longest first. */
const checks: [label: string, args: string[]][] = [
  ['ESLint', [tool('eslint'), '--max-warnings', '0', '.']],
  ['Prettier', [tool('prettier'), '--check', '--cache', '--cache-location', '.cache/prettier', '.']],
  ...projects.map((folder): [string, string[]] => [
    `tsc ${folder}`,
    [tool('typescript', 'tsc'), '--project', folder],
  ]),
];

printStep('Running ESLint, Prettier and tsc');
const failed: string[] = [];
await pLimit(availableParallelism()).map(checks, async ([label, args]) => {
  if (!(await succeeds(process.execPath, args, { label }))) failed.push(label);
});
printStep(failed.length > 0 ? `Lint failed: ${failed.join(', ')}` : 'Lint is clean');
process.exitCode = failed.length > 0 ? 1 : 0;
