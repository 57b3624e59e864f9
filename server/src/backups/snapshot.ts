import { copyFileSync, existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { lockEmbeddedStore } from '../store/sqlite-lock';

function vacuumInto(source: string, target: string): void {
  const database = new Database(source, { readonly: true });
  try {
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
}

/** Copies the embedded database as of one moment, whether or not a server is using it. */
export function copyEmbedded(livePath: string, copyPath: string): void {
  try {
    vacuumInto(livePath, copyPath);
  } catch (error) {
    if (!(error as NodeJS.ErrnoException).code?.startsWith('SQLITE_IOERR_SHM')) throw error;
    // The first to open a database writes an index beside it. So the disk is full, and no server is running.
    const unlock = lockEmbeddedStore(livePath);
    const plainCopy = `${copyPath}.plain`;
    for (const suffix of ['', '-wal']) {
      if (existsSync(livePath + suffix)) copyFileSync(livePath + suffix, plainCopy + suffix);
    }
    unlock();
    vacuumInto(plainCopy, copyPath);
  }
}
