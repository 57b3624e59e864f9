import { existsSync } from 'node:fs';
import { copyToPostgres } from '../backups/tables';
import { dataFolderAt, markAsUsingPostgres } from '../data-folder';
import type { Settings } from '../settings';
import { openStore } from '../store/open';

/** Copies the embedded database into an empty PostgreSQL one, all or nothing. Files and key stay in DATA_DIR. */
export async function moveToPostgres({ dataDir, databaseUrl }: Settings): Promise<void> {
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to move to');
  const folder = dataFolderAt(dataDir);
  if (existsSync(folder.postgresMark)) {
    throw new Error(
      `The database of ${dataDir} is already in PostgreSQL. To move it again, back up and restore`,
    );
  }
  if (!existsSync(folder.database)) throw new Error(`There is no database in ${dataDir}. Check DATA_DIR`);

  // Opening it brings it up to date, and keeps a server from starting on it meanwhile.
  const embedded = await openStore({ sqlitePath: folder.database }, { now: () => new Date() });
  try {
    await copyToPostgres(folder.database, databaseUrl);
    markAsUsingPostgres(folder);
  } finally {
    await embedded.close();
  }
  console.log(`Moved. Keep DATABASE_URL set from now on; ${folder.database} is no longer used.`);
}
