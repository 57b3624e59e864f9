import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './run';

/** The script behind an installed package's command, which Node can run on any system without a shell. */
export function tool(packageName: string, command = packageName): string {
  const folder = join(root, 'node_modules', packageName);
  const manifest = readFileSync(join(folder, 'package.json'), 'utf8');
  const { bin } = JSON.parse(manifest) as { bin: string | Record<string, string> };
  const script = typeof bin === 'string' ? bin : bin[command];
  if (!script) throw new Error(`${packageName} has no ${command} command.`);
  return join(folder, script);
}
