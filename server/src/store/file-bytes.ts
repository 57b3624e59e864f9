import { createWriteStream, fdatasync, type WriteStream } from 'node:fs';
import { open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Transform, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { DataFolder } from '../data-folder';

const SYNC_EVERY_BYTES = 4 * 1024 * 1024;

/** Syncing a large file all at once would hold up the database's own syncs, and so every message. */
function syncingAlong(output: WriteStream): Transform {
  let descriptor: number | undefined;
  let unsynced = 0;
  output.once('open', (opened) => (descriptor = opened));
  return new Transform({
    transform(chunk: Buffer, _encoding, done) {
      unsynced += chunk.length;
      if (unsynced < SYNC_EVERY_BYTES || descriptor === undefined) return done(null, chunk);
      unsynced = 0;
      fdatasync(descriptor, (error) => done(error, chunk));
    },
  });
}

/** Told the size that the file is about to reach. It stops the file by rejecting. */
export type Allow = (sizeBytes: number) => Promise<void>;

function askingFirst(allow: Allow): Transform {
  let sizeBytes = 0;
  return new Transform({
    transform(chunk: Buffer, _encoding, done) {
      sizeBytes += chunk.length;
      allow(sizeBytes).then(() => done(null, chunk), done);
    },
  });
}

/** Streams to disk and gives the size. The bytes appear under `key` only once they are whole and synced. */
export async function storeBytes(
  folder: DataFolder,
  key: string,
  bytes: Readable,
  { signal, allow }: { signal: AbortSignal; allow: Allow },
): Promise<number> {
  const arriving = join(folder.arrivingFiles, key);
  const output = createWriteStream(arriving, { mode: 0o600, flush: true });
  await pipeline(bytes, askingFirst(allow), syncingAlong(output), output, { signal });
  await rename(arriving, join(folder.files, key));
  const directory = await open(folder.files);
  // Windows cannot sync a folder, and has no need to.
  await (process.platform === 'win32'
    ? directory.close()
    : directory.sync().finally(() => directory.close()));
  return output.bytesWritten;
}

export async function removeBytes(folder: DataFolder, key: string): Promise<void> {
  await Promise.all([folder.arrivingFiles, folder.files].map((root) => rm(join(root, key), { force: true })));
}

async function isFresh(path: string, quietMs: number): Promise<boolean> {
  const status = await stat(path).catch(() => undefined);
  return status !== undefined && Date.now() - status.mtimeMs < quietMs;
}

/** Whether bytes were written for `key` in the last `quietMs`. Looks in the order in which a file moves. */
export async function isBeingWritten(folder: DataFolder, key: string, quietMs: number): Promise<boolean> {
  return (
    (await isFresh(join(folder.arrivingFiles, key), quietMs)) || isFresh(join(folder.files, key), quietMs)
  );
}

/** Deletes part-written files that have been still for `quietMs`. */
export async function pruneArriving(folder: DataFolder, quietMs: number): Promise<void> {
  for (const key of await readdir(folder.arrivingFiles)) {
    const path = join(folder.arrivingFiles, key);
    if (!(await isFresh(path, quietMs))) await rm(path, { force: true });
  }
}
