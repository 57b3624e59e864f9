import { randomInt } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { extract } from 'tar';
import { dataFolderAt, type DataFolder } from '../data-folder';
import type { Settings } from '../settings';
import { openStore } from '../store/open';

const NOT_A_BACKUP = 'That file is not a whole Crew Manager backup';

function unpack(archive: string, copy: DataFolder): void {
  try {
    // Otherwise tar goes on writing after it has failed, into a folder that is being removed.
    extract({ sync: true, file: archive, cwd: copy.root, strict: true, preserveOwner: false });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).syscall ? error : new Error(NOT_A_BACKUP);
  }
}

async function checkAndPrepare(copy: DataFolder): Promise<void> {
  if (![copy.database, copy.signingKey, copy.files].every(existsSync)) throw new Error(NOT_A_BACKUP);
  const store = await openStore({ sqlitePath: copy.database }, { now: () => new Date() });
  try {
    const files = await store.db.selectFrom('files').selectAll().where('status', '=', 'ready').execute();
    for (const { storageKey, sizeBytes, name } of files) {
      const size = statSync(join(copy.files, storageKey), { throwIfNoEntry: false })?.size;
      if (size !== sizeBytes) throw new Error(`${NOT_A_BACKUP}: ${name} is missing or cut short`);
    }
    // Devices may hold messages written after the backup. A revision far from theirs makes each reload,
    // and a random one does so again when the same backup is restored twice.
    const leap = randomInt(1_000_000, 20_000_000);
    await store.db
      .updateTable('threads')
      .set((eb) => ({ revision: eb('revision', '+', leap) }))
      .execute();
  } finally {
    await store.close();
  }
}

/** Unpacks a backup into a DATA_DIR that is empty or not there yet. */
export async function restore(settings: Settings, archive: string): Promise<void> {
  if (settings.databaseUrl) throw new Error('restore is for the embedded database. Unset DATABASE_URL');
  if (!existsSync(archive)) throw new Error(`There is no file at ${archive}`);
  const live = dataFolderAt(settings.dataDir);
  mkdirSync(live.root, { recursive: true, mode: 0o700 });
  if (readdirSync(live.root).some((name) => name !== 'lost+found')) {
    throw new Error(
      `${live.root} is not empty, so nothing was restored. Move it aside, or set DATA_DIR to a new folder`,
    );
  }

  const copy = dataFolderAt(mkdtempSync(join(live.root, 'restore-')));
  try {
    unpack(archive, copy);
    await checkAndPrepare(copy);
    for (const part of ['files', 'signingKey', 'database'] as const) renameSync(copy[part], live[part]);
  } finally {
    rmSync(copy.root, { recursive: true, force: true });
  }
  console.log(`Restored to ${live.root}`);
}
