import { join } from 'node:path';
import { root, run } from '../lib/run';
import { tool } from '../lib/tool';

export function expoExport(platform: 'web' | 'ios' | 'android', output: string): Promise<void> {
  const args = ['export', '--platform', platform, '--output-dir', output, '--max-workers', '2'];
  // Hermes ships its Linux compiler for x64 only.
  if (platform !== 'web' && process.arch !== 'x64') args.push('--no-bytecode');
  return run(process.execPath, [tool('expo'), ...args], {
    cwd: join(root, 'client'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
}
