import { randomBytes } from 'node:crypto';
import { appendFile, stat, statfs, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import type { DataFolder } from './data-folder';

const MEGABYTE = 1024 * 1024;
const KEPT_FROM_UPLOADS_BYTES = 1024 * MEGABYTE;
const KEPT_SHARE_OF_SMALL_DISK = 0.1;
const RESERVE_BYTES = 16 * MEGABYTE;
/** Several times what one sign-in or deletion writes. */
const SMALL_WRITE_BYTES = MEGABYTE / 4;

interface DiskRoom {
  freeBytes: number;
  /** What is free, less what is kept for the database. It may be negative. */
  uploadBytes: number;
  full: boolean;
}

export async function readDiskRoom(path: string): Promise<DiskRoom> {
  const { bsize, blocks, bavail } = await statfs(path);
  const freeBytes = bavail * bsize;
  const kept = Math.min(KEPT_FROM_UPLOADS_BYTES, blocks * bsize * KEPT_SHARE_OF_SMALL_DISK);
  return { freeBytes, uploadBytes: freeBytes - kept, full: freeBytes < MEGABYTE };
}

// Something else can fill the disk, and then signing in and deleting a file need a little room before they can
// give any back. The reserve is a file that holds that room.

const reservePath = ({ root }: DataFolder): string => join(root, 'reserve');

const reservedBytes = (folder: DataFolder): Promise<number> =>
  stat(reservePath(folder)).then(
    ({ size }) => size,
    () => 0,
  );

/** Brings the reserve up to its size, as far as there is room to spare. */
export async function fillReserve(folder: DataFolder): Promise<void> {
  while (
    (await reservedBytes(folder)) < RESERVE_BYTES &&
    (await readDiskRoom(folder.root)).uploadBytes > MEGABYTE
  ) {
    // Random, since some file systems store zeros in no space at all.
    await appendFile(reservePath(folder), randomBytes(MEGABYTE), { mode: 0o600 });
  }
}

/** Frees enough for one small write, if the disk lacks it. A little at a time, since anything may take it. */
export async function drawOnReserve(folder: DataFolder): Promise<void> {
  const lacking = SMALL_WRITE_BYTES - (await readDiskRoom(folder.root)).freeBytes;
  const reserved = lacking > 0 ? await reservedBytes(folder) : 0;
  if (reserved > 0) await truncate(reservePath(folder), Math.max(0, reserved - lacking));
}
