import { invalid, notFound } from '@crew/core/refusal';
import type { ThreadEvent } from '@crew/core/talkback/events';
import type { ThreadChanges } from '@crew/core/talkback/schemas';
import type { ExpressionOrFactory, Insertable, SqlBool, UpdateObject } from 'kysely';
import type { ThreadHead } from '../../../access/thread-rules';
import { readAudiences, type Audience } from '../../../access/threads';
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

const saveThread = prepared((db, { id, revision, lastPosition, activeAt }: Slots<ThreadHead>) =>
  db.updateTable('threads').set({ revision, lastPosition, activeAt }).where('id', '=', id),
);

const COLUMNS = Object.keys(BLANK_ROW) as (keyof MessageRow)[];

const insertMessage = prepared((db, row: Slots<MessageRow>) =>
  db
    .insertInto('messages')
    .values(Object.fromEntries(COLUMNS.map((name) => [name, row[name]])) as typeof row),
);

/** Threads that do not exist are left out. Everything read after this is current until the commit. */
export async function lockThreads(tx: Tx, ids: string[]): Promise<Map<string, LockedThread>> {
  // SQLite has one writer at a time. PostgreSQL needs the lock, in a statement of its own.
  if (isPostgres(tx.db)) await lockRows(tx, ids);
  const threads = await readAudiences(tx, ids);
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
  async publish(event: ThreadEvent): Promise<void> {
    const { tx, id, revision, lastPosition, added, before } = this;
    const rows = [...this.changed.values(), ...added].sort(
      (first, second) => first.position - second.position,
    );
    if (rows.length === 0) return;
    await this.insertAdded();
    await saveThread(tx, {
      id,
      revision,
      lastPosition,
      activeAt: added.length ? tx.now : before.activeAt,
    });
    const payload: ThreadChanges = { threadId: id, since: before.revision, revision, ...splitDeleted(rows) };
    emitChanges(tx, this.audience, event, payload);
  }

  private async insertAdded(): Promise<void> {
    const { db } = this.tx;
    // Building one statement for many rows pays only where each statement is a round trip.
    if (this.added.length > 1 && isPostgres(db)) await db.insertInto('messages').values(this.added).execute();
    else for (const row of this.added) await insertMessage(this.tx, row);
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
