import { FILE_LIMIT_BYTES, FILE_TOO_LARGE } from '@crew/core/files/size';
import { Refusal } from '@crew/core/refusal';
import type { Context } from '../../context';
import { readDiskRoom } from '../../disk';
import { lockName } from '../../store/named-locks';
import type { Tx } from '../../store/store';

export const PARALLEL_UPLOAD_LIMIT = 50;

/** One try at sending a file. Two tries at the same file each have their own key and their own room. */
export interface Holder {
  storageKey: string;
  orgId: string;
  uploadedBy: string;
}

/** Stops well before the disk is full, so that the database, and with it talkback, carries on. */
export async function requireDiskRoom({ folder }: Context, bytes: number): Promise<void> {
  if ((await readDiskRoom(folder.files)).uploadBytes > bytes) return;
  throw new Refusal(507, "The server's disk is too full for that file. Delete some, or tell whoever runs it");
}

/**
 * What the organisation's files and its other uploads leave, which must be at least `needed`.
 * Nobody else can take it before the commit.
 */
export async function requireStorage(
  tx: Tx,
  { settings }: Context,
  { orgId, storageKey }: Holder,
  needed: number,
): Promise<number> {
  if (needed > FILE_LIMIT_BYTES) throw new Refusal(413, FILE_TOO_LARGE);
  await lockName(tx, `storage/${orgId}`);
  let left = settings.storageLimitBytes;
  for (const table of ['files', 'uploads'] as const) {
    const { total } = await tx.db
      .selectFrom(table)
      .select((eb) => eb.fn.sum<number | null>('sizeBytes').as('total'))
      .where('orgId', '=', orgId)
      .$if(table === 'uploads', (others) => others.where('storageKey', '!=', storageKey))
      .executeTakeFirstOrThrow();
    left -= total ?? 0;
  }
  if (needed <= left) return left;
  throw new Refusal(413, "The organisation's file storage is full. Delete some files, then try again");
}

/** Sets `needed` bytes aside for an upload, and up to `spare` more. Gives how many it now holds. */
export async function holdStorage(
  tx: Tx,
  context: Context,
  holder: Holder,
  needed: number,
  spare: number = 0,
): Promise<number> {
  const { storageKey, orgId, uploadedBy } = holder;
  const sizeBytes = Math.floor(Math.min(needed + spare, await requireStorage(tx, context, holder, needed)));
  const others = await tx.db
    .selectFrom('uploads')
    .select('storageKey')
    .where((eb) => eb.and({ orgId, uploadedBy }))
    .where('storageKey', '!=', storageKey)
    .execute();
  if (others.length >= PARALLEL_UPLOAD_LIMIT) {
    throw new Refusal(429, 'You are sending a lot of files at once. Wait for some to finish');
  }
  await tx.db
    .insertInto('uploads')
    .values({ storageKey, orgId, uploadedBy, sizeBytes, startedAt: tx.now })
    .onConflict((conflict) => conflict.column('storageKey').doUpdateSet({ sizeBytes }))
    .execute();
  return sizeBytes;
}

export async function releaseStorage({ db }: Pick<Tx, 'db'>, storageKey: string): Promise<void> {
  await db.deleteFrom('uploads').where('storageKey', '=', storageKey).execute();
}
