import type { Message, Receipt, ThreadChanges, ThreadPage } from './schemas';

/** What a device holds of a thread: an unbroken run of its messages, and the pins. Plain JSON. */
export interface Thread {
  revision: number;
  /** Oldest first. A message that did not change stays the same object. */
  messages: Message[];
  /** Latest pinned first. */
  pinned: Message[];
  /** There are unloaded messages before this position. Null when the run starts with the thread. */
  olderThan: number | null;
  /** There are unloaded messages after this position. Null when the run is live. */
  newerThan: number | null;
}

export function threadFrom(page: ThreadPage): Thread {
  const { revision, messages, pinned } = page;
  return { revision, messages, pinned, olderThan: olderEdge(page), newerThan: newerEdge(page) };
}

function olderEdge(page: ThreadPage): number | null {
  return page.hasOlder ? (page.messages[0]?.position ?? null) : null;
}

function newerEdge(page: ThreadPage): number | null {
  return page.hasNewer ? (page.messages.at(-1)?.position ?? null) : null;
}

/** `page` must not have been read before the thread's revision. */
export function withOlder(thread: Thread, page: ThreadPage): Thread {
  return { ...thread, messages: [...page.messages, ...thread.messages], olderThan: olderEdge(page) };
}

export function withNewer(thread: Thread, page: ThreadPage): Thread {
  return { ...thread, messages: [...thread.messages, ...page.messages], newerThan: newerEdge(page) };
}

/** The end of the run, for storing on the device. */
export function trimmed(thread: Thread, count: number): Thread {
  if (thread.messages.length <= count) return thread;
  const messages = thread.messages.slice(-count);
  return { ...thread, messages, olderThan: messages[0]?.position ?? null };
}

/** Takes an event or a `changes` reply whose `since` is not past the thread's revision. */
export function applyChanges(thread: Thread, changes: ThreadChanges): Thread {
  const changed = changes.revision > thread.revision ? withChangedMessages(thread, changes) : thread;
  return (changes.receipts ?? []).reduce(applyReceipt, changed);
}

function withChangedMessages(thread: Thread, changes: ThreadChanges): Thread {
  const messages = [...thread.messages];
  const pinned = new Map(thread.pinned.map((message) => [message.id, message]));
  for (const incoming of changes.messages) {
    const index = indexFor(messages, incoming.position);
    const listed = messages[index]?.id === incoming.id;
    const message = merged(listed ? messages[index] : pinned.get(incoming.id), incoming);
    if (isInRun(thread, message.position)) messages.splice(index, listed ? 1 : 0, message);
    if (message.pinned) pinned.set(message.id, message);
    else pinned.delete(message.id);
  }
  const removed = new Set(changes.removedIds);
  const remains = (message: Message): boolean => !removed.has(message.id);
  const pins = [...pinned.values()].filter(remains).sort(latestPinnedFirst);
  const samePins = pins.length === thread.pinned.length && pins.every((pin, at) => pin === thread.pinned[at]);
  return {
    ...thread,
    revision: changes.revision,
    messages: removed.size > 0 ? messages.filter(remains) : messages,
    pinned: samePins ? thread.pinned : pins,
  };
}

/** Searches from the end, where nearly all changes fall. */
function indexFor(messages: Message[], position: number): number {
  let index = messages.length;
  while ((messages[index - 1]?.position ?? -1) >= position) index -= 1;
  return index;
}

function isInRun({ olderThan, newerThan }: Thread, position: number): boolean {
  return position >= (olderThan ?? 0) && position <= (newerThan ?? Infinity);
}

/** A room's events carry nobody's receipt, so the one already held is kept. */
function merged(held: Message | undefined, incoming: Message): Message {
  if (held && held.revision > incoming.revision) return held;
  if (incoming.kind !== 'announcement') return held?.revision === incoming.revision ? held : incoming;
  return {
    ...incoming,
    readAt: incoming.readAt ?? held?.readAt ?? null,
    confirmedAt: incoming.confirmedAt ?? held?.confirmedAt ?? null,
    ...laterAnswer(incoming, held),
  };
}

type OwnAnswer = Pick<Receipt, 'answer' | 'answeredAt'>;

/** An answer can be changed, and word of the first may arrive after word of the second. */
function laterAnswer(first: OwnAnswer, second: OwnAnswer = {}): OwnAnswer {
  const { answer, answeredAt } = (second.answeredAt ?? '') > (first.answeredAt ?? '') ? second : first;
  return answer ? { answer, answeredAt } : {};
}

function latestPinnedFirst(first: Message, second: Message): number {
  return Date.parse(second.pinnedAt ?? '') - Date.parse(first.pinnedAt ?? '');
}

export function applyReceipt(thread: Thread, receipt: Receipt): Thread {
  const held = findMessage(thread, receipt.messageId);
  if (!held) return thread;
  const readAt = held.readAt ?? receipt.readAt;
  const confirmedAt = held.confirmedAt ?? receipt.confirmedAt;
  const answered = laterAnswer(held, receipt);
  if (readAt === held.readAt && confirmedAt === held.confirmedAt && answered.answeredAt === held.answeredAt)
    return thread;
  const update = (message: Message): Message =>
    message.id === held.id ? { ...message, readAt, confirmedAt, ...answered } : message;
  return { ...thread, messages: thread.messages.map(update), pinned: thread.pinned.map(update) };
}

export function findMessage(thread: Thread, id: string): Message | undefined {
  const matches = (message: Message): boolean => message.id === id;
  return thread.pinned.find(matches) ?? thread.messages.find(matches);
}

/** Where a message stood. Without a revision, the thread is taken to be as recent as the message. */
export type MessagePlace = Pick<Message, 'id' | 'position'> & { revision?: number };

/** False also where the device cannot tell, because it does not hold that part of the thread. */
export function wasDeleted(
  thread: Thread | undefined,
  { id, position, revision = 0 }: MessagePlace,
): boolean {
  if (!thread || thread.revision < revision) return false;
  return isInRun(thread, position) && !findMessage(thread, id);
}

/** Whether an event cannot be applied as it is, and the device must fetch the changes instead. */
export function needsCatchUp(thread: Thread, event: ThreadChanges): boolean {
  if (event.revision <= thread.revision) return false;
  // An announcement pinned from outside the run would arrive without this member's receipt.
  const lacksReceipt = (message: Message): boolean =>
    message.kind === 'announcement' && message.pinned && !findMessage(thread, message.id);
  return event.since > thread.revision || event.messages.some(lacksReceipt);
}
