// Runs every check even after one fails, so that one run shows all there is to fix.
import { announce, succeeds } from './lib/run';
import { tool } from './lib/tool';

const projects = ['core', 'server', 'client', 'client/service-worker', 'scripts', 'bench'];
const checks: [title: string, args: string[]][] = [
  ['Prettier', [tool('prettier'), '--check', '--cache', '--cache-location', '.cache/prettier', '.']],
  ...projects.map((folder): [string, string[]] => [
    `TypeScript in ${folder}`,
    [tool('typescript', 'tsc'), '--project', folder],
  ]),
  ['ESLint', [tool('eslint'), '--max-warnings', '0', '.']],
];

const failed: string[] = [];
for (const [title, args] of checks) {
  announce(title);
  if (!(await succeeds(process.execPath, args))) failed.push(title);
}
announce(failed.length > 0 ? `Lint failed: ${failed.join(', ')}` : 'Lint is clean');
process.exitCode = failed.length > 0 ? 1 : 0;
