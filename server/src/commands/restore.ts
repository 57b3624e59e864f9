import { randomInt } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { inScratchFolder, removeAbandonedScratch } from '../backups/scratch';
import { copyToPostgres, requireNoAccounts } from '../backups/tables';
import { unpackAndVerify } from '../backups/verify';
import { dataFolderAt, markAsUsingPostgres, type DataFolder } from '../data-folder';
import type { Settings } from '../settings';
import { openStore } from '../store/open';

/**
 * Devices may hold messages written after the backup. A revision far from theirs makes each reload,
 * and a random one does so again when the same backup is restored twice.
 */
async function makeDevicesReload(copy: DataFolder): Promise<void> {
  const store = await openStore({ sqlitePath: copy.database }, { now: () => new Date() });
  const leap = randomInt(1_000_000, 20_000_000);
  await store.db
    .updateTable('threads')
    .set((eb) => ({ revision: eb('revision', '+', leap) }))
    .execute()
    .finally(store.close);
}

/** The database goes in last, so it never lists files that are not there. */
async function putInPlace(copy: DataFolder, live: DataFolder, databaseUrl?: string): Promise<void> {
  try {
    for (const part of ['files', 'signingKey'] as const) renameSync(copy[part], live[part]);
    if (!databaseUrl) return renameSync(copy.database, live.database);
    markAsUsingPostgres(live);
    await copyToPostgres(copy.database, databaseUrl);
  } catch (error) {
    for (const path of [live.files, live.signingKey, live.postgresMark])
      rmSync(path, { recursive: true, force: true });
    throw error;
  }
}

/** Puts a backup of either store into a DATA_DIR that is empty or not there yet, and into either store. */
export async function restore({ dataDir, databaseUrl }: Settings, archive: string): Promise<void> {
  if (!existsSync(archive)) throw new Error(`There is no file at ${archive}`);
  const live = dataFolderAt(dataDir);
  mkdirSync(live.root, { recursive: true, mode: 0o700 });
  removeAbandonedScratch(live.root);
  if (readdirSync(live.root).some((name) => name !== 'lost+found')) {
    throw new Error(
      `${live.root} is not empty, so nothing was restored. Move it aside, or set DATA_DIR to a new folder`,
    );
  }
  if (databaseUrl) await requireNoAccounts(databaseUrl);

  await inScratchFolder(live.root, async (scratch) => {
    const copy = dataFolderAt(scratch);
    const hadChecksums = await unpackAndVerify(archive, copy);
    await makeDevicesReload(copy);
    await putInPlace(copy, live, databaseUrl);
    if (!hadChecksums) {
      console.log('Backups of version 0.1.0 have no checksums, so its files were checked by size alone');
    }
  });
  console.log(`Restored to ${live.root}${databaseUrl ? ' and PostgreSQL' : ''}`);
}
