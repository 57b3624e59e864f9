// Which files a device keeps for use without a signal, and how gently it fetches them.
import type { FileAsset } from './schemas';

const MEGABYTE = 1024 * 1024;

const AHEAD_FILE_BYTES = 20 * MEGABYTE;
const AHEAD_TOTAL_BYTES = 100 * MEGABYTE;
/** A larger file is shown straight from the server, so that it opens without being fetched whole. */
export const OPENED_FILE_BYTES = 50 * MEGABYTE;
const COPIES_TOTAL_BYTES = 500 * MEGABYTE;

export interface FileCopy {
  id: string;
  sizeBytes: number;
  /** Epoch milliseconds. */
  keptAt: number;
}

/** Of the coming days' files, nearest day first, those to fetch unasked. A tour's file counts once. */
export function filesAhead<File extends Pick<FileAsset, 'id' | 'status' | 'sizeBytes'>>(
  listed: File[],
): File[] {
  const chosen = new Map<string, File>();
  let room = AHEAD_TOTAL_BYTES;
  for (const file of listed) {
    if (file.status !== 'ready' || chosen.has(file.id) || file.sizeBytes > Math.min(room, AHEAD_FILE_BYTES))
      continue;
    chosen.set(file.id, file);
    room -= file.sizeBytes;
  }
  return [...chosen.values()];
}

/** The oldest copies that put the device over its limit. Those that are `needed` stay. */
export function surplusCopies(copies: FileCopy[], needed: ReadonlySet<string>): FileCopy[] {
  let excess = copies.reduce((total, { sizeBytes }) => total + sizeBytes, 0) - COPIES_TOTAL_BYTES;
  const surplus: FileCopy[] = [];
  for (const copy of [...copies].sort((a, b) => a.keptAt - b.keptAt)) {
    if (excess <= 0 || needed.has(copy.id)) continue;
    surplus.push(copy);
    excess -= copy.sizeBytes;
  }
  return surplus;
}

/** A file is fetched ahead in pieces, so that nothing else ever waits behind more than one. */
export interface Pace {
  pieceBytes: number;
  /** How long to leave the link alone before that piece. */
  restMs: number;
  /** The quickest piece so far, which stands for the link's round trip. */
  quickestMs: number;
}

const SMALLEST_PIECE = 4 * 1024;
const LARGEST_PIECE = 512 * 1024;
/** How long a piece should occupy the link, beyond the round trip. */
const PIECE_MS = 150;
const WEAK_MS = 1_000;

export const FIRST_PACE: Pace = { pieceBytes: SMALLEST_PIECE, restMs: 0, quickestMs: Infinity };
export const WEAK_PACE: Pace = { ...FIRST_PACE, restMs: 30_000 };

/** Pieces grow while the link carries them with ease, and take at most half of its time. */
export function paceAfter({ pieceBytes, quickestMs }: Pace, tookMs: number): Pace {
  if (tookMs > WEAK_MS) return WEAK_PACE;
  const carryingMs = tookMs - Math.min(quickestMs, tookMs);
  const growth = carryingMs > PIECE_MS ? 0.5 : carryingMs > PIECE_MS / 2 ? 1 : 2;
  return {
    pieceBytes: Math.min(Math.max(pieceBytes * growth, SMALLEST_PIECE), LARGEST_PIECE),
    restMs: tookMs,
    quickestMs: Math.min(quickestMs, tookMs),
  };
}
