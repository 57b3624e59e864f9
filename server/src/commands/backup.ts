import { copyFileSync, existsSync, linkSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import Database from 'better-sqlite3';
import { create } from 'tar';
import { dataFolderAt, prepareDataFolder, type DataFolder } from '../data-folder';
import type { Settings } from '../settings';

function copyDatabase(live: DataFolder, copy: DataFolder): void {
  const database = new Database(live.database, { readonly: true });
  database.prepare('vacuum into ?').run(copy.database);
  database.close();
}

/** Links rather than copies, so a file deleted while the archive is written is still there to read. */
function holdFiles(live: DataFolder, copy: DataFolder): void {
  const database = new Database(copy.database);
  const keys = database
    .prepare<[], string>(`select "storageKey" from files where status = 'ready'`)
    .pluck()
    .all();
  for (const key of keys) {
    try {
      linkSync(join(live.files, key), join(copy.files, key));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      // Deleted in the moment since the database was copied.
      database.prepare(`update files set status = 'failed', "sizeBytes" = 0 where "storageKey" = ?`).run(key);
    }
  }
  database.close();
}

/** Writes the embedded database, its files and the signing key to one tar file. The server may be running. */
export async function backUp(settings: Settings, archive: string): Promise<void> {
  if (settings.databaseUrl)
    throw new Error('backup is for the embedded database. With PostgreSQL, use pg_dump and copy DATA_DIR');
  const live = dataFolderAt(settings.dataDir);
  if (!existsSync(live.database)) throw new Error(`There is no database in ${live.root}. Check DATA_DIR`);
  if (existsSync(archive)) throw new Error(`${archive} already exists. Choose another name`);
  if (!existsSync(dirname(archive))) throw new Error(`There is no folder ${dirname(archive)}`);

  const copy = prepareDataFolder(mkdtempSync(join(live.files, 'backup-')));
  const unfinished = `${archive}.part`;
  try {
    copyDatabase(live, copy);
    holdFiles(live, copy);
    copyFileSync(live.signingKey, copy.signingKey);
    const entries = [copy.database, copy.signingKey, copy.files].map((path) => relative(copy.root, path));
    await create({ file: unfinished, cwd: copy.root, mode: 0o600, strict: true }, entries);
    const written = await open(unfinished, 'r+');
    await written.sync().finally(() => written.close());
    renameSync(unfinished, archive);
  } finally {
    rmSync(unfinished, { force: true });
    rmSync(copy.root, { recursive: true, force: true });
  }
  console.log(`Backed up to ${archive}`);
}
