import type { FileAsset } from '@crew/core/files/schemas';
import { invalid, isTemporary, Refusal } from '@crew/core/refusal';
import { create } from 'zustand';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import type { Intent } from '@/lib/subjects/talkback/drafts';
import { NoAnswer } from '@/lib/sync/answer';
import { call } from '@/lib/sync/api';
import { keptFiles } from './kept-files';
import { transfer } from './transfer';

/** A transfer that moves no byte for this long is started again. */
const STALLED_MS = 60_000;
/** Each try sends the whole file, so one that keeps breaking while the server answers stops for Retry. */
const TRIES_LIMIT = 3;

export interface Upload extends Omit<PickedFile, 'source'> {
  clientId: string;
  /** The account and organisation that queued it. */
  scope: string;
  /** Absent for a file that belongs to a tour's or a group's thread. */
  showId?: string;
  /** It is for every day of that show's tour. */
  wholeTour?: boolean;
  /** The thread that gets a message once the file is ready. */
  threadId?: string;
  intent?: Intent;
}

/** The share sent, from 0 to 1, of each running transfer by its client id. */
export const useProgress = create<Record<string, number | undefined>>(() => ({}));

const running = new Map<Upload, AbortController>();
const brokenTries = new Map<string, number>();

export const keyOf = ({ scope, clientId }: Upload): string => scope + clientId;

export function stopSending(keyPrefix: string): void {
  for (const [upload, sending] of running) if (keyOf(upload).startsWith(keyPrefix)) sending.abort();
}

/** The latest files in the place that an upload is going to. */
export async function filesBeside({ showId, threadId = '' }: Upload, limit?: number): Promise<FileAsset[]> {
  const route = showId ? 'GET /shows/:id/files' : 'GET /threads/:id/files';
  return (await call(route, { id: showId ?? threadId, query: { limit } })).items;
}

async function transferWatched(upload: Upload, source: PickedFile['source']): Promise<FileAsset> {
  const { clientId, showId, threadId = '', wholeTour, name, mimeType, sizeBytes } = upload;
  const sending = new AbortController();
  let stalled: ReturnType<typeof setTimeout> | undefined;

  function onProgress(bytesSent: number): void {
    if (!running.has(upload)) return;
    clearTimeout(stalled);
    stalled = setTimeout(() => sending.abort(), STALLED_MS);
    useProgress.setState({ [clientId]: Math.min(bytesSent / Math.max(sizeBytes, 1), 1) });
  }

  running.set(upload, sending);
  onProgress(0);
  try {
    const target = { id: showId ?? threadId, query: { clientId, name, wholeTour } };
    const route = showId ? 'POST /shows/:id/files' : 'POST /threads/:id/files';
    return await transfer(route, target, { source, mimeType }, { signal: sending.signal, onProgress });
  } finally {
    clearTimeout(stalled);
    running.delete(upload);
    useProgress.setState({ [clientId]: undefined });
  }
}

function whyItBroke(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return error instanceof NoAnswer && error.status === 413
    ? 'This network, or a proxy in front of the server, does not let a file this large through'
    : 'The connection broke before it had all arrived';
}

/** Throws a Refusal to leave the upload failed, and anything else to have it tried again. */
export async function sendUpload(upload: Upload): Promise<FileAsset> {
  const source = await keptFiles.find(keyOf(upload));
  if (source === undefined)
    throw invalid('This device no longer has the file. Discard it and choose it again');
  try {
    return await transferWatched(upload, source);
  } catch (error) {
    if (!isTemporary(error)) throw error;
    // This throws when there is no connection, and such a try does not count.
    await filesBeside(upload, 1);
    const tries = (brokenTries.get(upload.clientId) ?? 0) + 1;
    brokenTries.set(upload.clientId, tries % TRIES_LIMIT);
    if (tries < TRIES_LIMIT) throw error;
    throw invalid(whyItBroke(error));
  }
}
