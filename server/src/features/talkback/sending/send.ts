import type { TokenClaims } from '@crew/core/accounts/schemas';
import { groupedBy } from '@crew/core/grouped-by';
import { invalid, notFound, type Refusal } from '@crew/core/refusal';
import { repeatableId } from '@crew/core/repeatable-id';
import type { OutgoingMessage } from '@crew/core/talkback/events';
import { findMentions, mayMention, mentionChoices } from '@crew/core/talkback/mentions';
import { quoteOf } from '@crew/core/talkback/rules';
import type { Attachment, Message, Person } from '@crew/core/talkback/schemas';
import { millisecondsOf, toInstant } from '@crew/core/time/instants';
import { requireManager, type Actor } from '../../../access/actor';
import { loadActors } from '../../../access/batches';
import { isFileSinceJoining } from '../../../access/group-threads';
import { requireThread, type Audience } from '../../../access/threads';
import type { Context } from '../../../context';
import type { RateLimit } from '../../../rate-limiter';
import { preparedForIds } from '../../../store/prepared';
import { orRefusal } from '../../../store/shared-commit';
import type { Db, Tx } from '../../../store/store';
import { listAddressed, requireKnownAddressees } from '../announcements/addressees';
import { countsOf } from '../announcements/counts';
import { LockedThread, lockThreads, type NewMessage } from '../thread/locked-thread';
import { listPeople } from '../thread/people';
import { toMessage, toOwnMessage, wordsColumn, type MessageRow } from '../thread/rows';
import { notifyOfMessages, publishArrival, type Sent } from './message-notifications';

/** A queue longer than this still drains, since the outbox retries a 429 and repeats are not counted. */
export const SEND_RATE: RateLimit = {
  count: 300,
  seconds: 30,
  message: 'You are sending too fast. Wait a few seconds',
};

export interface Send {
  claims: TokenClaims;
  input: OutgoingMessage;
}

const messagesById = preparedForIds((db, ids) =>
  db.selectFrom('messages').selectAll().where('id', 'in', ids),
);

/** Writes the sends that share a commit. For each: access, then replay, then rules. */
export async function sendAll(tx: Tx, context: Context, sends: Send[]): Promise<(Message | Refusal)[]> {
  const threads = await lockThreads(tx, [...new Set(sends.map(({ input }) => input.threadId))]);
  const identified = sends.map((send) => ({
    id: repeatableId({ orgId: send.claims.orgId, userId: send.claims.sub }, send.input.clientId),
    threadId: send.input.threadId,
    ...send,
  }));
  const actorOf = await loadActors(tx, identified, 'thread');
  const ids = identified.flatMap(({ id, input }) => (input.replyToId ? [id, input.replyToId] : id));
  const known = new Map<string, MessageRow>((await messagesById(tx, ids)).map((row) => [row.id, row]));
  const added: (Sent & { thread: LockedThread })[] = [];

  async function sendOne(send: Send & { id: string; threadId: string }): Promise<Message> {
    const { id, input } = send;
    const actor = actorOf(send);
    const thread = threads.get(input.threadId);
    if (!thread) throw notFound('thread');
    const first = known.get(id);
    if (first) return replay(tx.db, actor, thread, first);

    if (input.kind === 'announcement') requireManager(actor);
    thread.requireWritable();
    await context.limiter.take(SEND_RATE, actor.memberId);
    const people = mayMention(input.body) ? await listPeople(tx.db, thread.id) : [];
    const draft = await draftOf(tx, actor, thread, input, people);
    const reply = input.replyToId ? replyTo(actor, thread, known.get(input.replyToId)) : undefined;
    const sender = { senderId: actor.memberId, senderName: actor.displayName };
    const row = thread.add(Object.assign({ id }, sender, draft, reply));
    known.set(id, row);
    const message = toOwnMessage(row);
    added.push({ thread, message, people });
    return message;
  }

  const answers: (Message | Refusal)[] = [];
  for (const send of identified) answers.push(await orRefusal(() => sendOne(send)));
  await LockedThread.publishAll(tx, [...threads.values()], 'message');
  for (const [thread, sent] of groupedBy(added, ({ thread }) => thread)) {
    await notifyOfMessages(tx, context, thread, sent);
    for (const { message } of sent) publishArrival(tx, thread.audience, message);
  }
  return answers;
}

async function replay(db: Db, actor: Actor, thread: LockedThread, first: MessageRow): Promise<Message> {
  // The first may be in a thread that the sender has since left, and must not be shown.
  if (first.threadId !== thread.id && !(await canOpenThread(db, actor, first.threadId))) {
    throw invalid('That clientId was already used for another message');
  }
  if (first.kind !== 'announcement') return toMessage(first);
  const own = db.selectFrom('confirmations').select(['readAt', 'confirmedAt', 'answer', 'answeredAt']);
  const receipt = await own
    .where('messageId', '=', first.id)
    .where('memberId', '=', actor.memberId)
    .execute();
  return toOwnMessage({ ...first, ...receipt[0] });
}

async function canOpenThread(db: Db, actor: Actor, threadId: string): Promise<boolean> {
  return !((await orRefusal(() => requireThread(db, actor, threadId))) instanceof Error);
}

async function draftOf(
  tx: Tx,
  actor: Actor,
  thread: LockedThread,
  input: OutgoingMessage,
  people: Person[],
): Promise<Omit<NewMessage, 'id'>> {
  const { clientId, kind, body, fileId } = input;
  const file = fileId ? await attachmentOf(tx.db, actor, thread.audience, fileId) : undefined;
  const mentions = people.length > 0 ? findMentions(body, mentionChoices(people)) : [];
  return {
    clientId,
    kind,
    body,
    words: wordsColumn(file ? `${body} ${file.name}` : body),
    writtenAt: whenWritten(input, tx.now),
    fileId: fileId ?? null,
    file: file ? JSON.stringify(file) : null,
    mentions: mentions.length > 0 ? JSON.stringify(mentions) : null,
    ...(kind === 'announcement' && (await requestOf(tx.db, thread, input))),
  };
}

/** Whom an announcement asks, and for what. */
async function requestOf(
  db: Db,
  thread: LockedThread,
  { to, answers }: OutgoingMessage,
): Promise<Partial<MessageRow>> {
  if (to) await requireKnownAddressees(db, thread, to);
  return {
    addressees: to ? JSON.stringify(to) : null,
    answers: answers ? JSON.stringify(answers) : null,
    ...countsOf((await listAddressed(db, thread.id, to ?? undefined)).length, answers ?? []),
  };
}

/** By the server's clock. A device's own may be wrong, but still measures how long the message waited. */
function whenWritten({ writtenAt, sentAt }: OutgoingMessage, now: string): string {
  if (!writtenAt) return now;
  const waitedMs = millisecondsOf(sentAt ?? now) - millisecondsOf(writtenAt);
  return waitedMs > 0 ? toInstant(Math.max(0, millisecondsOf(now) - waitedMs)) : now;
}

async function attachmentOf(
  db: Db,
  actor: Actor,
  { fileHome }: Audience,
  fileId: string,
): Promise<Attachment> {
  const file = await db
    .selectFrom('files')
    .select(['name', 'mimeType', 'sizeBytes', 'status'])
    .where('id', '=', fileId)
    .where((eb) => eb.and(fileHome))
    .$if('threadId' in fileHome, (own) => own.where(isFileSinceJoining(actor.memberId)))
    .executeTakeFirst();
  if (!file) throw notFound('file');
  const { status, ...attachment } = file;
  if (status !== 'ready') throw invalid('That file has not finished uploading');
  return attachment;
}

/** A reply written offline may answer a message that has since been deleted. It is sent without a quote. */
function replyTo(
  actor: Actor,
  thread: LockedThread,
  original?: MessageRow,
): Pick<MessageRow, 'replyToId' | 'quote'> {
  if (original?.threadId !== thread.id || thread.hides(original, actor.memberId)) throw notFound('message');
  return {
    replyToId: original.id,
    quote: original.deleted ? null : JSON.stringify(quoteOf(toMessage(original))),
  };
}
