import type { FileAsset } from '@crew/core/files/schemas';
import { FILE_LIMIT_BYTES, FILE_TOO_LARGE, formatSize } from '@crew/core/files/size';
import type { OutboxEntry } from '@crew/core/outbox/entry';
import { isTemporary } from '@crew/core/refusal';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { accountScope } from '@/lib/device/storage';
import { newId } from '@/lib/helpers/ids';
import { messageOf, showToast } from '@/lib/helpers/overlays';
import { deleteFile } from '@/lib/subjects/files';
import { postFile } from '@/lib/subjects/talkback/outgoing';
import { defineQueue } from '@/lib/sync/outbox';
import { keptFiles } from './kept-files';
import { filesBeside, keyOf, sendUpload, stopSending, type Upload } from './sending';

export type WaitingUpload = OutboxEntry<Upload>;
type Destination = Pick<Upload, 'showId' | 'wholeTour' | 'threadId' | 'intent'>;

/** Files that are on the server while their message is not, so that trying again does not send the bytes again. */
const uploaded = new Map<string, FileAsset>();

async function postToThread(upload: Upload, threadId: string, file: FileAsset): Promise<void> {
  uploaded.set(keyOf(upload), file);
  try {
    const message = await postFile(threadId, file, upload.intent ?? {});
    // An earlier try arrived and has been deleted since, so this one must not bring the file back.
    if (message.deleted) await deleteFile(file).catch(() => undefined);
  } catch (error) {
    if (!isTemporary(error)) uploaded.delete(keyOf(upload));
    throw error;
  }
}

export const uploadQueue = defineQueue<Upload>({
  name: 'upload',
  // A photo for the thread does not wait behind a long upload to Files.
  lane: ({ threadId }) => `uploads/${threadId ?? 'files'}`,
  timeoutMs: null,
  async send(upload) {
    const file = uploaded.get(keyOf(upload)) ?? (await sendUpload(upload));
    if (accountScope() !== upload.scope) throw new Error('The account changed during the upload.');
    if (upload.threadId) await postToThread(upload, upload.threadId, file);
  },
  release(upload) {
    stopSending(keyOf(upload));
    uploaded.delete(keyOf(upload));
    return keptFiles.drop(keyOf(upload));
  },
});

/** What a browser says of a file that has moved or changed since it was picked. */
const UNREADABLE = ['NotFoundError', 'NotReadableError'];

/** Keeps a copy of the file and queues it. With an earlier upload's `clientId`, it takes that one's place. */
export async function queueUpload(
  { source, name, mimeType, sizeBytes }: PickedFile,
  destination: Destination,
  clientId: string = newId(),
): Promise<void> {
  if (sizeBytes > FILE_LIMIT_BYTES) throw new Error(`${FILE_TOO_LARGE}. ${name} is larger.`);
  const upload = { clientId, scope: accountScope(), ...destination, name, mimeType, sizeBytes };
  try {
    await keptFiles.keep(keyOf(upload), source);
    await uploadQueue.add(`upload-${clientId}`, upload);
  } catch (cause) {
    await keptFiles.drop(keyOf(upload));
    const advice = UNREADABLE.includes((cause as Error | null)?.name ?? '')
      ? 'It could not be read. Choose it again.'
      : `It needs ${formatSize(sizeBytes)} free on this device.`;
    throw new Error(`Could not copy ${name}. ${advice}`, { cause });
  }
}

/** Queues each file that it can, and says which it could not. */
export async function uploadFiles(files: PickedFile[], destination: Destination): Promise<void> {
  const problems: string[] = [];
  for (const file of files)
    await queueUpload(file, destination).catch((error) => problems.push(messageOf(error)));
  if (problems.length > 0) showToast(problems.join('\n'));
}

/** Oldest first: all of a show's, or with `threadId` only those bound for its thread. */
export function useUploads({ showId, threadId }: Destination): WaitingUpload[] {
  return uploadQueue.useEntries(
    (upload) => upload.showId === showId && (!threadId || upload.threadId === threadId),
  );
}

export function retryUpload({ id }: WaitingUpload): Promise<void> {
  return uploadQueue.retry(id);
}

/** A file for a thread is unfinished until its message is posted. */
async function deleteUnfinished(upload: Upload): Promise<void> {
  const { threadId, clientId } = upload;
  const unfinished = (await filesBeside(upload)).find(
    (file) => file.clientId === clientId && (threadId || file.status !== 'ready'),
  );
  if (unfinished) await deleteFile(unfinished);
}

export async function discardUpload({ id, payload }: WaitingUpload): Promise<void> {
  await uploadQueue.discard(id);
  // Without a connection the server's record stays listed as failed, where it can be deleted.
  await deleteUnfinished(payload).catch(() => undefined);
}
