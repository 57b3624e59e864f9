import { join } from 'node:path';
import { findProgram } from '../lib/programs';
import { root } from '../lib/run';

/** The reverse proxies that the manual describes. Each is also the name of its Debian package. */
export const PROXIES = ['caddy', 'nginx'];
export const UNPACKED_PROXIES = join(root, '.cache/proxies');

export function findProxy(name: string): string | undefined {
  const unpacked = ['usr/bin', 'usr/sbin'].map((folder) => join(UNPACKED_PROXIES, folder));
  return findProgram([name], ['/usr/sbin', ...unpacked]);
}
