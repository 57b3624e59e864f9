import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import Database from 'better-sqlite3';
import { Header } from 'tar';
import { dataFolderAt, type DataFolder } from '../data-folder';

/** An archive is a tar file of a data folder, with this list of its parts in the format of `sha256sum`. */
export const CHECKSUMS = 'SHA256SUMS';
const BLOCK_BYTES = 512;
/** The parts' names within an archive. */
export const PARTS = dataFolderAt('');

export const partNameOf = (storageKey: string): string => `${PARTS.files}/${storageKey}`;

export async function checksumOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

function header(path: string, type: 'File' | 'Directory', size: number): Buffer {
  const block = Buffer.alloc(BLOCK_BYTES);
  new Header({ path, type, size, mode: type === 'File' ? 0o600 : 0o700, mtime: new Date() }).encode(block);
  return block;
}

/** Takes an open file, which can be read to its end even if it is deleted meanwhile. */
async function* entry(name: string, file: FileHandle, hash?: Hash): AsyncGenerator<Buffer> {
  const { size } = await file.stat();
  yield header(name, 'File', size);
  for await (const chunk of file.createReadStream() as AsyncIterable<Buffer>) {
    hash?.update(chunk);
    yield chunk;
  }
  yield Buffer.alloc((BLOCK_BYTES - (size % BLOCK_BYTES)) % BLOCK_BYTES);
}

async function openIfWhole(path: string, sizeBytes: number): Promise<FileHandle | undefined> {
  const file = await open(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });
  if (file && (await file.stat()).size === sizeBytes) return file;
  await file?.close();
  return undefined;
}

export interface StoredFile {
  name: string;
  storageKey: string;
  sizeBytes: number;
}

export function listStoredFiles(database: Database.Database): StoredFile[] {
  return database
    .prepare<[], StoredFile>(`select name, "storageKey", "sizeBytes" from files where status = 'ready'`)
    .all();
}

/** Archives `copy`'s database with `live`'s key and files. Answers with the files that were no longer there. */
export async function writeArchive(path: string, live: DataFolder, copy: DataFolder): Promise<StoredFile[]> {
  const missing: StoredFile[] = [];
  const checksums: string[] = [];

  async function* listed(name: string, file: FileHandle): AsyncGenerator<Buffer> {
    const hash = createHash('sha256');
    yield* entry(name, file, hash);
    checksums.push(`${hash.digest('hex')}  ${name}\n`);
  }

  async function* blocks(): AsyncGenerator<Buffer> {
    yield* listed(PARTS.signingKey, await open(live.signingKey));
    yield header(`${PARTS.files}/`, 'Directory', 0);
    const database = new Database(copy.database);
    try {
      const markFailed = database.prepare(
        `update files set status = 'failed', "sizeBytes" = 0 where "storageKey" = ?`,
      );
      for (const stored of listStoredFiles(database)) {
        const file = await openIfWhole(join(live.files, stored.storageKey), stored.sizeBytes);
        if (file) yield* listed(partNameOf(stored.storageKey), file);
        else missing.push(stored);
      }
      for (const { storageKey } of missing) markFailed.run(storageKey);
    } finally {
      database.close();
    }
    checksums.push(`${await checksumOf(copy.database)}  ${PARTS.database}\n`);
    await writeFile(join(copy.root, CHECKSUMS), checksums.join(''));
    yield* entry(CHECKSUMS, await open(join(copy.root, CHECKSUMS)));
    // Last, so that an archive cut short anywhere has no database.
    yield* entry(PARTS.database, await open(copy.database));
    yield Buffer.alloc(2 * BLOCK_BYTES);
  }

  await pipeline(blocks, createWriteStream(path, { mode: 0o600, flush: true }));
  return missing;
}
