// `e2e/upgrade/record.ts` made the archive, by running the server and the web app of 0.1.0.
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { extract } from 'tar';
import type { TestServer } from '../support/server';

/** Lends the archive's contents as a temporary folder. */
export async function withRelease<Result>(use: (folder: string) => Result | Promise<Result>) {
  const folder = mkdtempSync(join(tmpdir(), 'crew-release-'));
  try {
    await extract({ file: join(import.meta.dirname, '0.1.0.tar.gz'), cwd: folder });
    return await use(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** What 0.1.0 answered to each person, and what it had stored in two of their browsers. */
export const recording = JSON.parse(
  await withRelease((folder) => readFileSync(join(folder, 'recording.json'), 'utf8')),
);

/** Leaves an installation as 0.1.0 left it, on the suite's store. */
export function copyStoredData({ dataDir, database }: TestServer['installation']) {
  return withRelease(async (folder) => {
    cpSync(join(folder, database ? 'postgres' : 'sqlite'), dataDir, { recursive: true });
    if (!database) return;
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query(readFileSync(join(folder, 'postgres.sql'), 'utf8')).finally(() => client.end());
  });
}
