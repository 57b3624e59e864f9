import { ANSWER_HEADER } from '@crew/core/answer-header';
import { filesAhead, FIRST_PACE, paceAfter, WEAK_PACE } from '@crew/core/files/copies';
import type { FileAsset } from '@crew/core/files/schemas';
import { Refusal } from '@crew/core/refusal';
import { NoAnswer } from '@/lib/sync/answer';
import { addressOf, authHeaders } from '@/lib/sync/api';
import { isOnline } from '@/lib/sync/connection';
import { isOutboxBusy } from '@/lib/sync/outbox';
import { queryClient } from '@/lib/sync/queries';
import { findCopy, openCopies, preferCopies, receiveCopy } from './copies';
import { copyStore } from './copy-store';

const LOOK_AGAIN_MS = 500;
/** A piece that takes longer has met a weak link, and is given up so that it frees it. */
const PIECE_TIMEOUT_MS = 3_000;

/** Ends early when `signal` aborts, so that no timer outlives the account. */
function wait(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', end);
  });
}

const isLinkFree = (): boolean =>
  isOnline() && !isOutboxBusy() && queryClient.isFetching() + queryClient.isMutating() === 0;

/** Not through `call`, since a piece that fails must not put the whole app offline. */
async function fetchPiece(
  { id }: FileAsset,
  start: number,
  end: number,
  stopped: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const request = new AbortController();
  const giveUp = (): void => request.abort();
  const timer = setTimeout(giveUp, PIECE_TIMEOUT_MS);
  stopped.addEventListener('abort', giveUp);
  try {
    const response = await fetch(addressOf('GET /files/:id/content', { id }), {
      headers: { ...authHeaders(), Range: `bytes=${start}-${end - 1}` },
      signal: request.signal,
    });
    if (!response.headers.has(ANSWER_HEADER)) throw new NoAnswer(response.status);
    if (response.status !== 206) throw new Refusal(response.status, 'The server gave no piece of the file');
    const piece = new Uint8Array(await response.arrayBuffer());
    if (piece.length !== end - start) throw new NoAnswer();
    return piece;
  } finally {
    clearTimeout(timer);
    stopped.removeEventListener('abort', giveUp);
    giveUp();
  }
}

export interface FilesAhead {
  /** Takes the files of my coming days, nearest day first. */
  want: (listed: FileAsset[]) => void;
  stop: () => void;
}

/** Fetches files in small pieces, and only while nothing else needs the link. */
export function fetchFilesAhead(): FilesAhead {
  const closeCopies = openCopies();
  let waiting: FileAsset[] = [];
  let running = false;
  let pace = FIRST_PACE;

  async function fetchFile(file: FileAsset, scope: string, signal: AbortSignal): Promise<void> {
    const pieces: Uint8Array<ArrayBuffer>[] = [];
    for (let start = 0; start < file.sizeBytes;) {
      await wait(pace.restMs, signal);
      while (!signal.aborted && !isLinkFree()) await wait(LOOK_AGAIN_MS, signal);
      // It may have been opened meanwhile, or a nearer day's files may have taken its room.
      if (signal.aborted || !waiting.some(({ id }) => id === file.id) || (await findCopy(file))) return;
      const [end, askedAt] = [Math.min(start + pace.pieceBytes, file.sizeBytes), Date.now()];
      try {
        pieces.push(await fetchPiece(file, start, end, signal));
        pace = paceAfter(pace, Date.now() - askedAt);
        start = end;
      } catch (error) {
        if (error instanceof Refusal) throw error;
        pace = WEAK_PACE;
      }
    }
    if (!signal.aborted) await copyStore.keep(scope, file, pieces);
  }

  async function fetchWaiting(): Promise<void> {
    running = true;
    for (let file = waiting[0]; file; file = waiting[0]) {
      const next = file;
      // One that is refused, or finds no room, is tried again after the next change.
      if (!(await findCopy(next)))
        await receiveCopy(next, (scope, signal) => fetchFile(next, scope, signal)).catch(() => undefined);
      waiting = waiting.filter(({ id }) => id !== next.id);
    }
    running = false;
  }

  return {
    want(listed) {
      waiting = filesAhead(listed);
      preferCopies(waiting);
      if (!running) void fetchWaiting();
    },
    stop() {
      waiting = [];
      closeCopies();
    },
  };
}
