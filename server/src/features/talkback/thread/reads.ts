import { notFound } from '@crew/core/refusal';
import {
  PIN_LIMIT,
  type ChangesReply,
  type Message,
  type Receipt,
  type ThreadPage,
  type ThreadQuery,
} from '@crew/core/talkback/schemas';
import type { Actor, Viewer } from '../../../access/actor';
import { mayOpenThread, requireThread } from '../../../access/threads';
import type { Db } from '../../../store/store';
import { splitDeleted } from './locked-thread';
import { isPinned, selectMessages, toOwnMessage, toReceipt, type MessageRow, type OwnReceipt } from './rows';

export const CHANGES_PAGE = 200;
/** A device further behind than this many revisions reloads the thread. */
export const CATCH_UP_LIMIT = 5_000;
const RECEIPTS_IN_CATCH_UP = 50;

export type VisibleMessage = MessageRow & OwnReceipt;

/** Deleted or not. */
export async function findMessage(db: Db, actor: Viewer, id: string): Promise<VisibleMessage | undefined> {
  return selectMessages(db, actor.memberId)
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .where('messages.id', '=', id)
    .where(mayOpenThread(actor))
    .executeTakeFirst();
}

export async function requireMessage(db: Db, actor: Viewer, id: string): Promise<VisibleMessage> {
  const message = await findMessage(db, actor, id);
  if (!message || message.deleted) throw notFound('message');
  return message;
}

/** Call within a snapshot. */
export async function readPage(
  db: Db,
  actor: Actor,
  threadId: string,
  query: ThreadQuery,
): Promise<ThreadPage> {
  const { revision, afterPosition } = await requireThread(db, actor, threadId);
  const inThread = selectMessages(db, actor.memberId).where('messages.threadId', '=', threadId);

  async function side(
    direction: 'desc' | 'asc',
    count: number,
    from?: number,
  ): Promise<[Message[], boolean]> {
    const all = inThread
      .where('position', '>', afterPosition)
      .where('deleted', '=', 0)
      .orderBy('position', direction);
    const beyond = from === undefined ? all : all.where('position', direction === 'asc' ? '>' : '<=', from);
    const rows = await beyond.limit(count + 1).execute();
    return [rows.slice(0, count).map(toOwnMessage), rows.length > count];
  }

  const { limit, before, after, around } = query;
  const split = before === undefined ? (after ?? around) : before - 1;
  const newerCount = after !== undefined ? limit : around !== undefined ? Math.floor(limit / 2) : 0;
  const [older, hasOlder] = await side('desc', limit - newerCount, split);
  const [newer, hasNewer] = split === undefined ? [[], false] : await side('asc', newerCount, split);
  // Given the thread and the member's lowest position together, SQLite reads the whole thread to find its pins.
  const pins = db.selectFrom('messages').select('sequence').where('threadId', '=', threadId).where(isPinned);
  const pinned = await selectMessages(db, actor.memberId)
    .where('messages.sequence', 'in', pins)
    .orderBy('pinnedAt', 'desc')
    .limit(PIN_LIMIT)
    .execute();
  return {
    messages: [...older.reverse(), ...newer],
    pinned: pinned.map(toOwnMessage),
    revision,
    hasOlder,
    hasNewer,
  };
}

/** Call within a snapshot. */
export async function readChanges(
  db: Db,
  actor: Actor,
  threadId: string,
  since: number,
): Promise<ChangesReply> {
  const { revision: latest, afterRevision } = await requireThread(db, actor, threadId);
  // A copy from before they left a group would otherwise keep what they can no longer read.
  if (since > 0 && since <= afterRevision) return { reload: true };
  if (since > latest || latest - since > CATCH_UP_LIMIT) return { reload: true };

  // A page ends with a whole revision, so it may run over by the rest of that one.
  const last = await db
    .selectFrom('messages')
    .select('revision')
    .where('threadId', '=', threadId)
    .where('revision', '>', since)
    .orderBy('revision')
    .limit(1)
    .offset(CHANGES_PAGE - 1)
    .executeTakeFirst();
  const revision = last?.revision ?? latest;
  const rows = await selectMessages(db, actor.memberId)
    .where('messages.threadId', '=', threadId)
    .where('revision', '>', since)
    .where('revision', '<=', revision)
    .execute();
  rows.sort((first, second) => first.position - second.position);
  const receipts = await latestReceipts(db, actor, threadId);
  return {
    threadId,
    since,
    revision,
    ...splitDeleted(rows, toOwnMessage),
    ...(revision < latest && { more: true }),
    ...(receipts.length > 0 && { receipts }),
  };
}

async function latestReceipts(db: Db, { memberId }: Actor, threadId: string): Promise<Receipt[]> {
  const rows = await db
    .selectFrom('confirmations')
    .selectAll()
    .where('threadId', '=', threadId)
    .where('memberId', '=', memberId)
    .orderBy('readAt', 'desc')
    .limit(RECEIPTS_IN_CATCH_UP)
    .execute();
  return rows.map((row) => ({ threadId, messageId: row.messageId, ...toReceipt(row) }));
}
