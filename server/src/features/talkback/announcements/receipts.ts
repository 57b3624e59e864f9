import type { TokenClaims } from '@crew/core/accounts/schemas';
import { fold } from '@crew/core/fold';
import { invalid, notFound, Refusal } from '@crew/core/refusal';
import { isAddressed } from '@crew/core/talkback/rules';
import type { Message, Receipt } from '@crew/core/talkback/schemas';
import { millisecondsOf, toInstant } from '@crew/core/time/instants';
import type { Selectable } from 'kysely';
import type { Viewer } from '../../../access/actor';
import { loadActors } from '../../../access/batches';
import { rooms } from '../../../realtime/signals';
import { isRepeat, wasSaved } from '../../../store/once';
import { orRefusal } from '../../../store/shared-commit';
import type { Db, Tx } from '../../../store/store';
import type { Tables } from '../../../store/tables';
import { lockThreads, type LockedThread } from '../thread/locked-thread';
import { requireMessage } from '../thread/reads';
import { addresseesOf, answersOf, toOwnMessage, toReceipt, type MessageRow } from '../thread/rows';
import { readCrewPerson } from './addressees';
import { publishOwed, recount, requireAnnouncement } from './counts';

type ReceiptRow = Selectable<Tables['confirmations']>;

/** Seeing, or confirming, one message. */
interface Marking {
  messageId: string;
  confirm: boolean;
  /** To a check. Confirming one without it claims no answer, and leaves an earlier one as it is. */
  answer?: string;
  clientId?: string;
}

export interface Mark extends Marking {
  claims: TokenClaims;
}

/** Runs once the threads are locked. What it gives answers with a call's member, or throws their refusal. */
type Identify<Call> = (calls: Call[]) => Promise<(call: Call) => Viewer>;

const keyOf = (row: Pick<ReceiptRow, 'messageId' | 'memberId'>): string => `${row.messageId}/${row.memberId}`;

/** Writes the reads and confirmations that share a commit, with one recount for each thread. */
export function markAll(tx: Tx, marks: Mark[]): Promise<(Message | Refusal)[]> {
  const userIds = [...new Set(marks.map(({ claims }) => claims.sub))];
  return writeMarks(tx, marks, userIds, (calls) => loadActors(tx, calls, 'message'));
}

/** For a member who has no session, and is known by the link in their mail. */
export async function confirmAs(tx: Tx, viewer: Viewer, messageId: string, answer?: string): Promise<void> {
  const [result] = await writeMarks(tx, [{ messageId, confirm: true, answer }], [viewer.userId], async () => {
    await requireMessage(tx.db, viewer, messageId);
    return () => viewer;
  });
  if (result instanceof Refusal) throw result;
}

async function writeMarks<Each extends Marking>(
  tx: Tx,
  marks: Each[],
  userIds: string[],
  identify: Identify<Each & { threadId: string }>,
): Promise<(Message | Refusal)[]> {
  const { db } = tx;
  const ids = [...new Set(marks.map(({ messageId }) => messageId))];
  const named = db.selectFrom('messages').where('id', 'in', ids).where('deleted', '=', 0);
  const threadIds = (await named.select('threadId').distinct().execute()).map(({ threadId }) => threadId);
  const threads = await lockThreads(tx, threadIds);
  const messages = new Map<string, MessageRow>(
    (await named.selectAll().execute()).map((row) => [row.id, row]),
  );
  const calls = marks.map((each) => ({ ...each, threadId: messages.get(each.messageId)?.threadId ?? '' }));
  const actorOf = await identify(calls);
  const receipts = await loadReceipts(tx, ids, userIds);
  const changed = new Map<string, ReceiptRow>();

  async function mark(call: Each & { threadId: string }): Promise<{ message: MessageRow; key: string }> {
    const { messageId, threadId, confirm } = call;
    const actor = actorOf(call);
    const { memberId } = actor;
    const message = messages.get(messageId);
    const thread = threads.get(threadId);
    if (!message || !thread || thread.hides(message, memberId)) throw notFound('message');
    requireAnnouncement(message);
    const key = keyOf({ messageId, memberId });
    const before = receipts.get(key);
    const answer = call.answer && offeredAnswer(message, call.answer);
    const isDone = answer
      ? await wasSaved(db, actor, 'answer', call)
      : confirm
        ? before?.confirmedAt
        : before;
    if (isDone) return { message, key };
    if (confirm) await requireMayConfirm(db, thread, message, memberId);
    // Noted, so that a late repeat cannot undo the answer that followed it.
    if (answer && (await isRepeat(tx, actor, 'answer', call))) return { message, key };
    const receipt = {
      messageId,
      memberId,
      threadId,
      readAt: before?.readAt ?? tx.now,
      confirmedAt: before?.confirmedAt ?? (confirm ? tx.now : null),
      answer: answer ?? null,
      answeredAt: answer ? timeOfAnswer(tx.now, before?.answeredAt) : null,
    };
    receipts.set(key, receipt);
    changed.set(key, receipt);
    return { message, key };
  }

  const marked: (Awaited<ReturnType<typeof mark>> | Refusal)[] = [];
  for (const each of calls) marked.push(await orRefusal(() => mark(each)));
  for (const row of await saveReceipts(tx, threads, [...changed.values()])) messages.set(row.id, row);
  return marked.map((each) =>
    each instanceof Refusal
      ? each
      : toOwnMessage({ ...(messages.get(each.message.id) ?? each.message), ...receipts.get(each.key) }),
  );
}

function offeredAnswer(message: MessageRow, given: string): string {
  const answers = answersOf(message);
  if (answers.length === 0) throw invalid('Only a check is answered. Confirm this announcement instead');
  const answer = answers.find((offered) => fold(offered) === fold(given));
  if (!answer) throw invalid(`The answer is one of ${answers.join(', ')}`);
  return answer;
}

/** Devices keep the later of two answers, so two never share a time. */
function timeOfAnswer(now: string, earlier: string | null | undefined): string {
  return earlier && earlier >= now ? toInstant(millisecondsOf(earlier) + 1) : now;
}

async function requireMayConfirm(
  db: Db,
  thread: LockedThread,
  message: MessageRow,
  memberId: string,
): Promise<void> {
  thread.requireWritable();
  if (!thread.audience.confirmerIds.includes(memberId)) {
    const who = thread.audience.subject.showId
      ? 'crew assigned to this day confirm'
      : "this tour's party confirms";
    throw invalid(`Only ${who} its announcements`);
  }
  const to = addresseesOf(message);
  if (to && !isAddressed(to, await readCrewPerson(db, memberId))) {
    throw invalid('This announcement is not addressed to you');
  }
}

async function loadReceipts(
  tx: Tx,
  messageIds: string[],
  userIds: string[],
): Promise<Map<string, ReceiptRow>> {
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
      conflict.columns(['messageId', 'memberId']).doUpdateSet((eb) => ({
        confirmedAt: eb.ref('excluded.confirmedAt'),
        answer: eb.ref('excluded.answer'),
        answeredAt: eb.ref('excluded.answeredAt'),
      })),
    )
    .execute();
  for (const { memberId, threadId, messageId, ...own } of receipts) {
    const payload: Receipt = { threadId, messageId, ...toReceipt(own) };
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
