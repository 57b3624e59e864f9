import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { extract } from 'tar';
import type { DataFolder } from '../data-folder';
import { checksumOf, CHECKSUMS, listStoredFiles, partNameOf, PARTS, type StoredFile } from './archive';

/** Version 0.1.0 had this many migrations, and its archives have no checksums. */
const MIGRATIONS_BEFORE_CHECKSUMS = 10;
/** Half a disk sector. */
const ZEROED_RUN_BYTES = 256;

function notWhole(why: string): Error {
  return new Error(`That file is not a whole Crew Manager backup: ${why}. Nothing was restored`);
}

function unpack(archive: string, copy: DataFolder): void {
  try {
    // Otherwise tar goes on writing after it has failed, into a folder that is being removed.
    extract({ sync: true, file: archive, cwd: copy.root, strict: true, preserveOwner: false });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).syscall ? error : notWhole('it cannot be unpacked');
  }
  if (![copy.database, copy.signingKey, copy.files].every(existsSync)) throw notWhole('a part is missing');
}

/** The last page of a long text holds nothing that `integrity_check` reads, and no text is saved with zeros in it. */
function hasZeroedText(database: Database.Database): boolean {
  const columns = database.prepare<[], { table: string; column: string }>(
    `select tables.name as "table", columns.name as "column"
      from pragma_table_list as tables, pragma_table_info(tables.name) as columns
      where tables.type = 'table' and lower(columns.type) = 'text'`,
  );
  const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;
  return columns.all().some(({ table, column }) => {
    const zeroed = `instr(cast(${quoted(column)} as blob), zeroblob(${ZEROED_RUN_BYTES}))`;
    return database.prepare(`select 1 from ${quoted(table)} where ${zeroed}`).get();
  });
}

function inspectDatabase(path: string): { files: StoredFile[]; migrationCount: number } {
  const database = new Database(path);
  try {
    const isSound =
      database.pragma('integrity_check(1)', { simple: true }) === 'ok' &&
      !database.prepare('pragma foreign_key_check').get() &&
      !hasZeroedText(database);
    if (isSound) {
      const migrationCount = database.prepare('select name from kysely_migration').all().length;
      return { files: listStoredFiles(database), migrationCount };
    }
  } catch (error) {
    if (!/^SQLITE_(CORRUPT|NOTADB|ERROR)/.test((error as NodeJS.ErrnoException).code ?? '')) throw error;
  } finally {
    database.close();
  }
  throw notWhole('its database is damaged');
}

/** Unpacks into `copy`, and refuses anything damaged. Answers whether there were checksums to check by. */
export async function unpackAndVerify(archive: string, copy: DataFolder): Promise<boolean> {
  unpack(archive, copy);
  const listPath = join(copy.root, CHECKSUMS);
  const checksums = existsSync(listPath) ? new Set(readFileSync(listPath, 'utf8').split('\n')) : undefined;
  async function verify(part: string, calledBy: string): Promise<void> {
    if (checksums && !checksums.has(`${await checksumOf(join(copy.root, part))}  ${part}`)) {
      throw notWhole(`${calledBy} is damaged`);
    }
  }

  await verify(PARTS.database, 'its database');
  await verify(PARTS.signingKey, 'its signing key');
  if (!readFileSync(copy.signingKey).some(Boolean)) throw notWhole('its signing key is damaged');
  const { files, migrationCount } = inspectDatabase(copy.database);
  if (!checksums && migrationCount > MIGRATIONS_BEFORE_CHECKSUMS) throw notWhole('its checksums are missing');
  for (const { storageKey, sizeBytes, name } of files) {
    const size = statSync(join(copy.files, storageKey), { throwIfNoEntry: false })?.size;
    if (size !== sizeBytes) throw notWhole(`${name} is missing or cut short`);
    await verify(partNameOf(storageKey), name);
  }
  return checksums !== undefined;
}
