import { invalid, notFound } from '@crew/core/refusal';
import type { ThreadEvent } from '@crew/core/talkback/events';
import type { ThreadChanges } from '@crew/core/talkback/schemas';
import { sql, type ExpressionOrFactory, type Insertable, type SqlBool, type UpdateObject } from 'kysely';
import type { ThreadHead } from '../../../access/thread-rules';
import { readAudiences, recallAudiences, type Audience } from '../../../access/threads';
import { isPostgres } from '../../../store/dialect';
import { prepared, preparedForIds, type Slots } from '../../../store/prepared';
import type { Db, Tx } from '../../../store/store';
import type { Tables } from '../../../store/tables';
import { emitChanges } from './latecomers';
import { BLANK_ROW, toMessage, type MessageRow } from './rows';

type Given = 'id' | 'kind' | 'body' | 'words' | 'writtenAt';
export type NewMessage = Pick<MessageRow, Given> & Partial<MessageRow>;

export async function createThread(tx: Tx, thread: Insertable<Tables['threads']>): Promise<void> {
  await tx.db.insertInto('threads').values(thread).execute();
}

export async function hasMemberMessages(db: Db, threadId: string): Promise<boolean> {
  const message = await db
    .selectFrom('messages')
    .select('id')
    .where('threadId', '=', threadId)
    .where('senderId', 'is not', null)
    .where('deleted', '=', 0)
    .limit(1)
    .executeTakeFirst();
  return message !== undefined;
}

const lockRows = preparedForIds((db, ids) =>
  db.selectFrom('threads').select('id').where('id', 'in', ids).orderBy('id').forNoKeyUpdate(),
);

const COLUMNS = Object.keys(BLANK_ROW) as (keyof MessageRow)[];

const insertMessage = prepared((db, row: Slots<MessageRow>) =>
  db
    .insertInto('messages')
    .values(Object.fromEntries(COLUMNS.map((name) => [name, row[name]])) as typeof row),
);

const saveHead = prepared((db, { id, revision, lastPosition, activeAt }: Slots<ThreadHead>) =>
  db.updateTable('threads').set({ revision, lastPosition, activeAt }).where('id', '=', id),
);

const saveHeadsOnPostgres = prepared((db, { heads }: Slots<{ heads: string }>) =>
  db
    .updateTable('threads')
    .from(sql<ThreadHead>`json_populate_recordset(null::threads, ${heads})`.as('head'))
    .set((eb) => ({
      revision: eb.ref('head.revision'),
      lastPosition: eb.ref('head.lastPosition'),
      activeAt: eb.ref('head.activeAt'),
    }))
    .whereRef('threads.id', '=', 'head.id'),
);

/** One statement for many rows pays only where each statement is a round trip. */
async function save(tx: Tx, added: MessageRow[], heads: ThreadHead[]): Promise<void> {
  const remote = isPostgres(tx.db);
  if (remote && added.length > 1) await tx.db.insertInto('messages').values(added).execute();
  else for (const row of added) await insertMessage(tx, row);
  if (remote && heads.length > 1) await saveHeadsOnPostgres(tx, { heads: JSON.stringify(heads) });
  else for (const head of heads) await saveHead(tx, head);
}

/** Threads that do not exist are left out. Everything read after this is current until the commit. */
export async function lockThreads(tx: Tx, ids: string[]): Promise<Map<string, LockedThread>> {
  // SQLite has one writer at a time. PostgreSQL needs the lock, in a statement of its own.
  if (isPostgres(tx.db)) await lockRows(tx, ids);
  const threads = await (tx.memory ? recallAudiences : readAudiences)(tx, ids);
  return new Map(threads.map(({ head, audience }) => [head.id, new LockedThread(tx, head, audience)]));
}

export async function lockThread(tx: Tx, id: string): Promise<LockedThread> {
  const thread = (await lockThreads(tx, [id])).get(id);
  if (!thread) throw notFound('thread');
  return thread;
}

/** Every change to a thread goes through here, so that each is in a revision and in that revision's event. */
export class LockedThread {
  readonly id: string;
  private readonly revision: number;
  private lastPosition: number;
  private readonly added: MessageRow[] = [];
  private readonly changed = new Map<string, MessageRow>();

  constructor(
    private readonly tx: Tx,
    readonly before: ThreadHead,
    readonly audience: Audience,
  ) {
    this.id = before.id;
    this.revision = before.revision + 1;
    this.lastPosition = before.lastPosition;
  }

  requireWritable(): void {
    if (this.audience.readOnlyReason) throw invalid(this.audience.readOnlyReason);
  }

  /** Whether this member was added to the group after the message was written. */
  hides(message: { position: number }, memberId: string): boolean {
    return message.position <= (this.audience.latecomers?.get(memberId) ?? 0);
  }

  /** Puts a message at the foot of the thread. It is written by `publish`. */
  add(message: NewMessage): MessageRow {
    this.lastPosition += 1;
    const { id: threadId, revision, lastPosition: position } = this;
    const row = Object.assign({ ...BLANK_ROW }, message, {
      threadId,
      revision,
      position,
      createdAt: this.tx.now,
    });
    this.added.push(row);
    return row;
  }

  async change(
    which: ExpressionOrFactory<Tables, 'messages', SqlBool>,
    fields: UpdateObject<Tables, 'messages'>,
  ): Promise<MessageRow[]> {
    const rows = await this.tx.db
      .updateTable('messages')
      .set({ ...fields, revision: this.revision })
      .where(which)
      .where('deleted', '=', 0)
      .returningAll()
      .execute();
    for (const row of rows) this.changed.set(row.id, row);
    return rows;
  }

  /** Raises the revision and tells the room, unless nothing changed. Call it once, last. */
  publish(event: ThreadEvent): Promise<void> {
    return LockedThread.publishAll(this.tx, [this], event);
  }

  /** `publish` for the threads that share a commit. */
  static async publishAll(tx: Tx, threads: LockedThread[], event: ThreadEvent): Promise<void> {
    const touched = threads.filter(({ added, changed }) => added.length + changed.size > 0);
    await save(
      tx,
      touched.flatMap(({ added }) => added),
      touched.map((thread) => thread.head()),
    );
    for (const thread of touched) emitChanges(tx, thread.audience, event, thread.changes());
  }

  private head(): ThreadHead {
    const { id, revision, lastPosition } = this;
    return { id, revision, lastPosition, activeAt: this.added.length ? this.tx.now : this.before.activeAt };
  }

  private changes(): ThreadChanges {
    const rows = [...this.changed.values(), ...this.added].sort(
      (first, second) => first.position - second.position,
    );
    return { threadId: this.id, since: this.before.revision, revision: this.revision, ...splitDeleted(rows) };
  }
}

export function splitDeleted<Row extends MessageRow>(
  rows: Row[],
  present: (row: Row) => ThreadChanges['messages'][number] = toMessage,
): Pick<ThreadChanges, 'messages' | 'removedIds'> {
  return {
    messages: rows.filter((row) => !row.deleted).map(present),
    removedIds: rows.filter((row) => row.deleted).map((row) => row.id),
  };
}
