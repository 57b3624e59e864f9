import { randomUUID } from 'node:crypto';
import { line } from '@crew/core/fields';
import { FILE_NAME_LIMIT, type FileAsset, type UploadQuery } from '@crew/core/files/schemas';
import { FILE_LIMIT_BYTES, FILE_TOO_LARGE } from '@crew/core/files/size';
import { invalid, Refusal } from '@crew/core/refusal';
import { later } from '@crew/core/time/instants';
import type { MultipartFile } from '@fastify/multipart';
import type { Actor } from '../../access/actor';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { cutShort } from '../../http/multipart';
import { parseInput } from '../../parse-input';
import { announceToShow } from '../../realtime/announce';
import type { Tx } from '../../store/store';
import { readFile, storedBytes } from './queries';
import { isBeingWritten, pruneArriving, removeBytes, storeBytes } from './storage';

// More than the multipart headers around a file can take.
const ENVELOPE_BYTES = 64 * 1024;
const MIME_TYPE = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/;
const fileName = line('File name', FILE_NAME_LIMIT);

interface Upload extends UploadQuery {
  showId: string;
  /** The request's own length, where it states one. */
  declaredBytes: number;
  openPart: () => Promise<MultipartFile>;
}

interface Attempt {
  id: string;
  showId: string;
  orgId: string;
  storageKey: string;
}

async function refuseIfNoRoom({ store, settings }: Context, orgId: string, bytes: number): Promise<void> {
  if (bytes > FILE_LIMIT_BYTES) throw new Refusal(413, FILE_TOO_LARGE);
  if ((await storedBytes(store.db, orgId)) + bytes > settings.storageLimitBytes) {
    throw new Refusal(413, "The organisation's file storage is full. Delete some files, then try again");
  }
}

const announceFiles = (tx: Tx, { showId, orgId }: Attempt): Promise<void> =>
  announceToShow(tx, { id: showId, orgId }, ['files']);

/** Lists the file as uploading. A repeated `clientId` takes over its earlier record, unless that is ready. */
async function begin(
  tx: Tx,
  actor: Actor,
  upload: Upload,
  part: MultipartFile,
): Promise<Attempt & Pick<FileAsset, 'status'>> {
  const mine = { uploadedBy: actor.memberId, clientId: upload.clientId ?? randomUUID() };
  const fresh = {
    name: parseInput(fileName, upload.name ?? part.filename),
    mimeType: MIME_TYPE.test(part.mimetype) ? part.mimetype : 'application/octet-stream',
    storageKey: randomUUID(),
    uploadedAt: tx.now,
    status: 'uploading' as const,
  };
  await tx.db
    .insertInto('files')
    .values({ ...mine, ...fresh, id: randomUUID(), orgId: actor.orgId, showId: upload.showId, sizeBytes: 0 })
    .onConflict((conflict) =>
      conflict.columns(['uploadedBy', 'clientId']).doUpdateSet(fresh).where('files.status', '!=', 'ready'),
    )
    .execute();
  const file = await tx.db
    .selectFrom('files')
    .selectAll()
    .where((eb) => eb.and(mine))
    .executeTakeFirstOrThrow();
  if (file.showId !== upload.showId) throw invalid('That clientId was used for a file of another show');
  await announceFiles(tx, file);
  return file;
}

/** False when another attempt at the same file finished first, or the file was deleted meanwhile. */
async function finish(tx: Tx, attempt: Attempt, sizeBytes: number): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('files')
    .set({ status: 'ready', storageKey: attempt.storageKey, sizeBytes })
    .where('id', '=', attempt.id)
    .where('status', '!=', 'ready')
    .executeTakeFirstOrThrow();
  await announceFiles(tx, attempt);
  return numUpdatedRows > 0;
}

/** A refused file leaves no record; an interrupted one is listed as failed. */
async function abandon(
  { store, folder }: Context,
  attempt: Attempt,
  outcome: 'refused' | 'failed',
): Promise<void> {
  const isThisAttempt = { id: attempt.id, storageKey: attempt.storageKey, status: 'uploading' as const };
  await store.write(async (tx) => {
    if (outcome === 'refused')
      await tx.db
        .deleteFrom('files')
        .where((eb) => eb.and(isThisAttempt))
        .execute();
    else
      await tx.db
        .updateTable('files')
        .set({ status: 'failed' })
        .where((eb) => eb.and(isThisAttempt))
        .execute();
    await announceFiles(tx, attempt);
  });
  const inUse = await store.db
    .selectFrom('files')
    .select('id')
    .where((eb) => eb.and({ ...isThisAttempt, status: 'ready' }))
    .executeTakeFirst();
  if (!inUse) await removeBytes(folder, attempt.storageKey);
}

async function receive(context: Context, attempt: Attempt, { file }: MultipartFile): Promise<number> {
  // The parser would otherwise cut the file at the limit and report success.
  const pastLimit = new AbortController();
  file.once('limit', () => pastLimit.abort());
  try {
    const sizeBytes = await storeBytes(context.folder, attempt.storageKey, file, pastLimit.signal);
    await refuseIfNoRoom(context, attempt.orgId, file.truncated ? Infinity : sizeBytes);
    return sizeBytes;
  } catch (error) {
    // First, since a full disk needs the room back before the database can record anything.
    await removeBytes(context.folder, attempt.storageKey);
    const refusal = file.truncated ? new Refusal(413, FILE_TOO_LARGE) : error;
    await abandon(context, attempt, refusal instanceof Refusal ? 'refused' : 'failed');
    const isOurFault = refusal instanceof Refusal || (error as NodeJS.ErrnoException).syscall;
    throw isOurFault ? refusal : cutShort();
  }
}

export async function uploadFileToShow(context: Context, actor: Actor, upload: Upload): Promise<FileAsset> {
  const { store, folder } = context;
  await requireShow(store.db, actor, { id: upload.showId });
  await refuseIfNoRoom(context, actor.orgId, upload.declaredBytes - ENVELOPE_BYTES);
  const part = await upload.openPart();
  const attempt = await store.write((tx) => begin(tx, actor, upload, part));
  if (attempt.status === 'ready') {
    part.file.resume();
  } else {
    const sizeBytes = await receive(context, attempt, part);
    if (!(await store.write((tx) => finish(tx, attempt, sizeBytes))))
      await removeBytes(folder, attempt.storageKey);
  }
  return readFile(store.db, actor, attempt.id);
}

/** Marks as failed the uploads that a stopped process left, which are those still for `quietSeconds`. */
export async function failStalledUploads(context: Context, quietSeconds: number): Promise<void> {
  const begunBy = later(context.now(), { seconds: -quietSeconds });
  const uploading = await context.store.db
    .selectFrom('files')
    .selectAll()
    .where('status', '=', 'uploading')
    .where('uploadedAt', '<=', begunBy)
    .execute();
  const quietMs = quietSeconds * 1000;
  for (const attempt of uploading) {
    if (!(await isBeingWritten(context.folder, attempt.storageKey, quietMs)))
      await abandon(context, attempt, 'failed');
  }
  await pruneArriving(context.folder, quietMs);
}
