import { existsSync, renameSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { writeArchive } from '../backups/archive';
import { inScratchFolder } from '../backups/scratch';
import { copyEmbedded } from '../backups/snapshot';
import { copyFromPostgres } from '../backups/tables';
import { dataFolderAt, requireEmbedded } from '../data-folder';
import type { Settings } from '../settings';

/** Writes the database, its files and the signing key to one tar file. The server may be running. */
export async function backUp({ dataDir, databaseUrl }: Settings, archive: string): Promise<void> {
  const live = dataFolderAt(dataDir);
  if (!databaseUrl) requireEmbedded(live);
  if (!existsSync(databaseUrl ? live.signingKey : live.database)) {
    throw new Error(`There is no Crew Manager data in ${live.root}. Check DATA_DIR`);
  }
  if (existsSync(archive)) throw new Error(`${archive} already exists. Choose another name`);
  const destination = dirname(resolve(archive));
  if (!existsSync(destination)) throw new Error(`There is no folder ${destination}`);

  // Beside the archive, because the data's own disk may be full.
  await inScratchFolder(destination, async (scratch) => {
    const copy = dataFolderAt(scratch);
    if (databaseUrl) await copyFromPostgres(databaseUrl, copy.database);
    else copyEmbedded(live.database, copy.database);
    const unfinished = join(scratch, 'archive.tar');
    const missing = await writeArchive(unfinished, live, copy);
    renameSync(unfinished, archive);
    for (const { name } of missing) {
      console.error(
        `${name} was deleted meanwhile, or is missing or cut short. The backup lists it as failed`,
      );
    }
  });
  console.log(`Backed up to ${archive}`);
}
