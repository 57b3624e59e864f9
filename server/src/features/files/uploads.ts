import { randomUUID } from 'node:crypto';
import { line } from '@crew/core/fields';
import { plainFileName } from '@crew/core/files/names';
import { FILE_NAME_LIMIT, type FileAsset, type UploadQuery } from '@crew/core/files/schemas';
import { FILE_LIMIT_BYTES, FILE_TOO_LARGE } from '@crew/core/files/size';
import { invalid, Refusal } from '@crew/core/refusal';
import { gone } from '@crew/core/repeats';
import { later } from '@crew/core/time/instants';
import type { Home } from '@crew/core/tours/homes';
import type { MultipartFile } from '@fastify/multipart';
import type { Actor } from '../../access/actor';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { cutShort } from '../../http/multipart';
import { parseInput } from '../../parse-input';
import { publishToHome } from '../../realtime/publish';
import { isBeingWritten, pruneArriving, removeBytes, storeBytes, type Allow } from '../../store/file-bytes';
import { createOnce, forgetWrite } from '../../store/once';
import type { Tx } from '../../store/store';
import type { Destination } from './destinations';
import { readFile } from './queries';
import { holdStorage, releaseStorage, requireDiskRoom, requireStorage, type Holder } from './room';

// More than the multipart headers around a file can take.
const ENVELOPE_BYTES = 64 * 1024;
const DISK_CHECK_BYTES = 1024 * 1024;
// An upload that states no length takes its room in steps.
const STORAGE_STEP_BYTES = 8 * 1024 * 1024;
const MIME_TYPE = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/;
const fileName = line('File name', FILE_NAME_LIMIT);

interface Upload extends UploadQuery {
  destination: Destination;
  /** The request's own length, where it states one. */
  declaredBytes: number;
  openPart: () => Promise<MultipartFile>;
}

interface Attempt extends Holder, Home {
  id: string;
}

const leastBytes = ({ declaredBytes }: Upload): number => Math.max(0, declaredBytes - ENVELOPE_BYTES);

const publishFiles = (tx: Tx, attempt: Attempt): Promise<void> =>
  publishToHome(tx, attempt.orgId, attempt, 'files');

/** Lists the file as uploading. A repeated `clientId` takes over its earlier record, unless that is ready. */
async function begin(
  tx: Tx,
  context: Context,
  actor: Actor,
  upload: Upload,
  part: MultipartFile,
): Promise<Attempt & Pick<FileAsset, 'status'>> {
  const owner = { orgId: actor.orgId, uploadedBy: actor.memberId };
  const isThere = await upload.destination.check(tx.db);
  const fresh = {
    name: parseInput(fileName, plainFileName(upload.name ?? part.filename ?? '')),
    mimeType: MIME_TYPE.test(part.mimetype) ? part.mimetype : 'application/octet-stream',
    storageKey: randomUUID(),
    uploadedAt: tx.now,
    status: 'uploading' as const,
  };
  const hold = (): Promise<unknown> => holdStorage(tx, context, { ...owner, ...fresh }, leastBytes(upload));
  // An upload without one can still be retried, by the one that its record is given.
  const clientId = upload.clientId ?? randomUUID();
  const file = await createOnce(
    tx,
    actor,
    'files',
    { clientId },
    {
      async create(id) {
        const home = await upload.destination.makeRoom(tx);
        await hold();
        return tx.db
          .insertInto('files')
          .values({ ...owner, ...fresh, ...home, id, clientId, sizeBytes: 0 })
          .returningAll()
          .executeTakeFirstOrThrow();
      },
      async read(id) {
        const stored = tx.db.selectFrom('files').selectAll().where('id', '=', id);
        const earlier = await stored.executeTakeFirstOrThrow(() => gone('file'));
        if (!isThere(earlier)) throw invalid('That clientId was used for a file of another show or thread');
        if (earlier.status === 'ready') return earlier;
        await hold();
        await tx.db
          .updateTable('files')
          .set(fresh)
          .where('id', '=', id)
          .where('status', '!=', 'ready')
          .execute();
        return stored.executeTakeFirstOrThrow(() => gone('file'));
      },
    },
  );
  if (file.status === 'ready') await releaseStorage(tx, fresh.storageKey);
  await publishFiles(tx, file);
  return file;
}

/** False when another attempt at the same file finished first, or the file was deleted meanwhile. */
async function finish(tx: Tx, context: Context, attempt: Attempt, sizeBytes: number): Promise<boolean> {
  await requireStorage(tx, context, attempt, sizeBytes);
  await releaseStorage(tx, attempt.storageKey);
  const { numUpdatedRows } = await tx.db
    .updateTable('files')
    .set({ status: 'ready', storageKey: attempt.storageKey, sizeBytes })
    .where('id', '=', attempt.id)
    .where('status', '!=', 'ready')
    .executeTakeFirstOrThrow();
  await publishFiles(tx, attempt);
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
    if (outcome === 'refused') {
      const { numDeletedRows } = await tx.db
        .deleteFrom('files')
        .where((eb) => eb.and(isThisAttempt))
        .executeTakeFirstOrThrow();
      if (numDeletedRows > 0) await forgetWrite(tx, attempt.orgId, 'files', attempt.id);
    } else {
      await tx.db
        .updateTable('files')
        .set({ status: 'failed' })
        .where((eb) => eb.and(isThisAttempt))
        .execute();
    }
    await releaseStorage(tx, attempt.storageKey);
    await publishFiles(tx, attempt);
  });
  const inUse = await store.db
    .selectFrom('files')
    .select('id')
    .where((eb) => eb.and({ ...isThisAttempt, status: 'ready' }))
    .executeTakeFirst();
  if (!inUse) await removeBytes(folder, attempt.storageKey);
}

/** Keeps an upload within the room that it holds, and off the last of the disk. */
function allowance(context: Context, actor: Actor, attempt: Attempt, heldAtFirst: number): Allow {
  let held = heldAtFirst;
  let diskCheckedAt = 0;
  return async (sizeBytes) => {
    if (sizeBytes > held + ENVELOPE_BYTES) {
      held = await checkedWrite(context.store, actor, (tx) =>
        holdStorage(tx, context, attempt, sizeBytes, STORAGE_STEP_BYTES),
      );
    }
    if (sizeBytes - diskCheckedAt < DISK_CHECK_BYTES) return;
    diskCheckedAt = sizeBytes;
    await requireDiskRoom(context, 0);
  };
}

async function receive(
  { folder }: Context,
  attempt: Attempt,
  { file }: MultipartFile,
  allow: Allow,
): Promise<number> {
  // The parser would otherwise cut the file at the limit and report success.
  const pastLimit = new AbortController();
  file.once('limit', () => pastLimit.abort());
  try {
    const sizeBytes = await storeBytes(folder, attempt.storageKey, file, { signal: pastLimit.signal, allow });
    if (!file.truncated) return sizeBytes;
  } catch (error) {
    const isOurFault = error instanceof Refusal || (error as NodeJS.ErrnoException).syscall;
    if (!file.truncated) throw isOurFault ? error : cutShort();
  }
  throw new Refusal(413, FILE_TOO_LARGE);
}

const isFinal = (error: unknown): boolean =>
  error instanceof Refusal && [403, 404, 413].includes(error.status);

export async function acceptUpload(context: Context, actor: Actor, upload: Upload): Promise<FileAsset> {
  const { store, folder } = context;
  await upload.destination.check(store.db);
  if (leastBytes(upload) > FILE_LIMIT_BYTES) throw new Refusal(413, FILE_TOO_LARGE);
  await requireDiskRoom(context, upload.declaredBytes);
  const part = await upload.openPart();
  const attempt = await checkedWrite(store, actor, (tx) => begin(tx, context, actor, upload, part));
  if (attempt.status === 'ready') {
    part.file.resume();
    return readFile(store.db, actor, attempt.id);
  }
  let isWhole = false;
  try {
    const sizeBytes = await receive(
      context,
      attempt,
      part,
      allowance(context, actor, attempt, leastBytes(upload)),
    );
    isWhole = true;
    const isKept = await checkedWrite(store, actor, async (tx) => {
      await upload.destination.check(tx.db);
      return finish(tx, context, attempt, sizeBytes);
    });
    if (!isKept) await removeBytes(folder, attempt.storageKey);
  } catch (error) {
    // First, since a full disk needs the room back before the database can record anything. A whole file is left
    // to `abandon`, because its commit may have succeeded unheard.
    if (!isWhole) await removeBytes(folder, attempt.storageKey);
    await abandon(context, attempt, isFinal(error) ? 'refused' : 'failed');
    throw error;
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
  // An attempt holds room even once its record is deleted, or taken over by a retry.
  const { db } = context.store;
  const holders = await db
    .selectFrom('uploads')
    .select('storageKey')
    .where('startedAt', '<=', begunBy)
    .execute();
  for (const { storageKey } of holders) {
    if (!(await isBeingWritten(context.folder, storageKey, quietMs)))
      await releaseStorage({ db }, storageKey);
  }
  await pruneArriving(context.folder, quietMs);
}
