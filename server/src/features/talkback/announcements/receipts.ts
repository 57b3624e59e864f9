import type { TokenClaims } from '@crew/core/accounts/schemas';
import { invalid, notFound, Refusal } from '@crew/core/refusal';
import type { Message, Receipt } from '@crew/core/talkback/schemas';
import type { Selectable } from 'kysely';
import { loadActors } from '../../../access/batches';
import { rooms } from '../../../realtime/signals';
import { orRefusal } from '../../../store/shared-commit';
import type { Tx } from '../../../store/store';
import type { Tables } from '../../../store/tables';
import { lockThreads, type LockedThread } from '../thread/locked-thread';
import { toOwnMessage, type MessageRow } from '../thread/rows';
import { publishOwed, recount, requireAnnouncement } from './counts';

type ReceiptRow = Selectable<Tables['confirmations']>;

/** One member seeing, or confirming, one message. */
export interface Mark {
  claims: TokenClaims;
  messageId: string;
  confirm: boolean;
}

const keyOf = (row: Pick<ReceiptRow, 'messageId' | 'memberId'>): string => `${row.messageId}/${row.memberId}`;

/** Writes the reads and confirmations that share a commit, with one recount for each thread. */
export async function markAll(tx: Tx, marks: Mark[]): Promise<(Message | Refusal)[]> {
  const { db } = tx;
  const ids = [...new Set(marks.map(({ messageId }) => messageId))];
  const named = db.selectFrom('messages').where('id', 'in', ids).where('deleted', '=', 0);
  const threadIds = (await named.select('threadId').distinct().execute()).map(({ threadId }) => threadId);
  const threads = await lockThreads(tx, threadIds);
  const messages = new Map<string, MessageRow>(
    (await named.selectAll().execute()).map((row) => [row.id, row]),
  );
  const calls = marks.map((each) => ({ ...each, threadId: messages.get(each.messageId)?.threadId ?? '' }));
  const actorOf = await loadActors(tx, calls, 'message');
  const receipts = await loadReceipts(tx, ids, marks);
  const changed = new Map<string, ReceiptRow>();

  function mark(call: Mark & { threadId: string }): { message: MessageRow; key: string } {
    const { messageId, threadId, confirm } = call;
    const { memberId } = actorOf(call);
    const message = messages.get(messageId);
    const thread = threads.get(threadId);
    if (!message || !thread) throw notFound('message');
    requireAnnouncement(message);
    const key = keyOf({ messageId, memberId });
    const before = receipts.get(key);
    if (confirm ? before?.confirmedAt : before) return { message, key };
    if (confirm) requireMayConfirm(thread, memberId);
    const times = { readAt: before?.readAt ?? tx.now, confirmedAt: confirm ? tx.now : null };
    const receipt = { messageId, memberId, threadId, ...times };
    receipts.set(key, receipt);
    changed.set(key, receipt);
    return { message, key };
  }

  const marked = await Promise.all(calls.map((each) => orRefusal(() => mark(each))));
  for (const row of await saveReceipts(tx, threads, [...changed.values()])) messages.set(row.id, row);
  return marked.map((each) =>
    each instanceof Refusal
      ? each
      : toOwnMessage({ ...(messages.get(each.message.id) ?? each.message), ...receipts.get(each.key) }),
  );
}

function requireMayConfirm(thread: LockedThread, memberId: string): void {
  thread.requireWritable();
  if (!thread.audience.confirmerIds.includes(memberId)) {
    throw invalid('Only crew assigned to this day confirm its announcements');
  }
}

async function loadReceipts(tx: Tx, messageIds: string[], marks: Mark[]): Promise<Map<string, ReceiptRow>> {
  const userIds = [...new Set(marks.map(({ claims }) => claims.sub))];
  const rows = await tx.db
    .selectFrom('confirmations')
    .selectAll()
    .where('messageId', 'in', messageIds)
    .where('memberId', 'in', tx.db.selectFrom('members').select('id').where('userId', 'in', userIds))
    .execute();
  return new Map(rows.map((row) => [keyOf(row), row]));
}

/** Answers with the announcements whose counts changed. */
async function saveReceipts(
  tx: Tx,
  threads: Map<string, LockedThread>,
  receipts: ReceiptRow[],
): Promise<MessageRow[]> {
  if (receipts.length === 0) return [];
  await tx.db
    .insertInto('confirmations')
    .values(receipts)
    .onConflict((conflict) =>
      conflict
        .columns(['messageId', 'memberId'])
        .doUpdateSet((eb) => ({ confirmedAt: eb.ref('excluded.confirmedAt') })),
    )
    .execute();
  for (const { memberId, threadId, messageId, readAt, confirmedAt } of receipts) {
    const payload: Receipt = { threadId, messageId, readAt, confirmedAt };
    tx.signal({ type: 'emit', to: [rooms.member(memberId)], event: 'receipt', payload });
  }
  const recounted: MessageRow[] = [];
  for (const thread of threads.values()) {
    const here = receipts.filter(({ threadId }) => threadId === thread.id);
    if (here.length === 0) continue;
    const confirmed = here.filter(({ confirmedAt }) => confirmedAt);
    const messageIds = [...new Set(confirmed.map(({ messageId }) => messageId))];
    if (messageIds.length > 0) recounted.push(...(await recount(tx, thread, messageIds)));
    await thread.publish('confirmation');
    publishOwed(
      tx,
      thread,
      confirmed.map(({ memberId }) => memberId),
    );
  }
  return recounted;
}
