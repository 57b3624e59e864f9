import { randomUUID } from 'node:crypto';
import { pick } from '@crew/core/edits';
import { repeatableId } from '@crew/core/repeatable-id';
import { gone, type Author, type Repeatable } from '@crew/core/repeats';
import type { Db, Tx } from './store';

/** The tables whose records are made by `createOnce`, and what a refusal calls each. */
const RECORD_NAMES = {
  organisations: 'organisation',
  members: 'invite',
  venues: 'venue',
  venueNotes: 'note',
  tours: 'tour',
  threads: 'group',
  shows: 'show',
  scheduleItems: 'schedule item',
  scheduleShifts: 'push',
  assignments: 'assignment',
  templates: 'template',
  details: 'detail',
  plots: 'plot',
  guestLinks: 'guest link',
  dayPasses: 'day pass',
  headcounts: 'call',
  files: 'file',
  timeEntries: 'time entry',
};
type RecordTable = keyof typeof RECORD_NAMES;

/** A write that makes no one record. The name is stored. */
type ChangeKind =
  | 'answer'
  | 'itemEdit'
  | 'itemPosition'
  | 'itemStamp'
  | 'timeEntryEdit'
  | 'import'
  | 'templateUse'
  | 'assignmentBatch'
  | 'newcomers'
  | 'groupName'
  | 'groupRemoval'
  | 'tourCrew'
  | 'tourDate';

type Values<Input> = Omit<Input, keyof Repeatable>;

interface Creation<Input, Result> {
  /** Checks the rules and saves the record under this id. */
  create: (id: string, values: Values<Input>) => Promise<Result>;
  /** The record as it now stands, if the author may still see it. */
  read: (id: string) => Promise<Result>;
  /** Left out for a record whose input takes no `correction`. */
  correct?: (id: string, corrected: Partial<Values<Input>>) => Promise<unknown>;
}

/** False if it was noted before. A try that is still being saved is waited for. */
async function noteWrite(
  { db }: Tx,
  { orgId }: Author,
  write: { kind: RecordTable | ChangeKind; id: string; correction: number },
): Promise<boolean> {
  const noted = await db
    .insertInto('writes')
    .values({ ...write, orgId, recordId: write.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return noted !== undefined;
}

/**
 * The one way a request makes a record. Check access first, since the rules in `create` are for the first try
 * alone. A repeat is answered with the record as it now stands, or with 410 once that is deleted, and changes
 * nothing unless it is a correction that is newer than the last.
 */
export async function createOnce<Input extends Repeatable, Result>(
  tx: Tx,
  author: Author,
  kind: RecordTable,
  { clientId, correction, ...values }: Input,
  { create, read, correct }: Creation<Input, Result>,
): Promise<Result> {
  if (!clientId) return create(randomUUID(), values);
  const key = { kind, id: repeatableId(author, clientId) };
  const number = correction?.number ?? 0;
  if (await noteWrite(tx, author, { ...key, correction: number })) return create(key.id, values);

  const recordId = tx.db
    .selectFrom('writes')
    .select('recordId')
    .where((eb) => eb.and(key));
  const { id } = await tx.db
    .selectFrom(kind)
    .select('id')
    .where('id', '=', recordId)
    .executeTakeFirstOrThrow(() => gone(RECORD_NAMES[kind]));
  const record = await read(id);
  if (!correction || !correct) return record;
  const isNewer = await tx.db
    .updateTable('writes')
    .set({ correction: number })
    .where((eb) => eb.and(key))
    .where('correction', '<', number)
    .returning('id')
    .executeTakeFirst();
  const fields = Object.keys(values).filter((field) => correction.fields.includes(field));
  if (!isNewer || fields.length === 0) return record;
  await correct(id, pick(values, fields as (keyof typeof values)[]));
  return read(id);
}

/**
 * For a write that makes no one record, which must do nothing if this is true. One that is saved in several
 * transactions names the `part` that this one saves.
 */
export async function isRepeat(
  tx: Tx,
  author: Author,
  kind: ChangeKind,
  { clientId }: Pick<Repeatable, 'clientId'>,
  part: string = '',
): Promise<boolean> {
  if (!clientId) return false;
  return !(await noteWrite(tx, author, { kind, id: repeatableId(author, clientId + part), correction: 0 }));
}

/** Lets a write skip work that comes before its transaction, where it must still ask `isRepeat`. */
export async function wasSaved(
  db: Db,
  author: Author,
  kind: ChangeKind,
  { clientId }: Pick<Repeatable, 'clientId'>,
): Promise<boolean> {
  if (!clientId) return false;
  const write = db.selectFrom('writes').select('id').where('kind', '=', kind);
  return (await write.where('id', '=', repeatableId(author, clientId)).executeTakeFirst()) !== undefined;
}

/** For a record that the server itself takes back, such as a refused upload, which may be tried again. */
export async function forgetWrite(tx: Tx, orgId: string, kind: RecordTable, recordId: string): Promise<void> {
  await tx.db
    .deleteFrom('writes')
    .where((eb) => eb.and({ orgId, kind, recordId }))
    .execute();
}
