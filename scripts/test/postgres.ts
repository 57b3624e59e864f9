import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { freePort } from '../lib/free-port';
import { findProgram } from '../lib/programs';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, which Debian keeps off PATH. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const newestFirst = versions.sort((a, b) => Number(b) - Number(a));
  const folders = newestFirst.map((version) => join(DEBIAN_VERSIONS, version, 'bin'));
  const server = findProgram(['postgres'], folders);
  return server && dirname(realpathSync(server));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a throwaway server on loopback, which goes with its data when this process exits. */
export async function startPostgres(programs: string, fsync: 'on' | 'off' = 'off'): Promise<string> {
  const folder = mkdtempSync(join(tmpdir(), 'crew-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (program: string, ...args: string[]): void => {
    execFileSync(join(programs, program), ['-D', 'data', ...args], { ...user, cwd: folder, stdio: 'pipe' });
  };
  process.once('exit', () => {
    if (existsSync(join(folder, 'data/postmaster.pid'))) call('pg_ctl', 'stop', '-m', 'immediate');
    rmSync(folder, { recursive: true, force: true });
  });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k '' -c fsync=${fsync} -c max_connections=300`;
  call('initdb', '-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  call('pg_ctl', 'start', '--wait', '-l', 'log', '-o', options);
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
}
