import { randomUUID } from 'node:crypto';
import { listNames } from '@crew/core/list-names';
import { forbidden, invalid } from '@crew/core/refusal';
import { namesOf } from '@crew/core/talkback/readers';
import {
  GROUP_LIMIT,
  GROUP_TOO_LARGE,
  type GroupInput,
  type GroupNameInput,
  type NewcomersInput,
  type RemovalInput,
  type ThreadSummary,
} from '@crew/core/talkback/threads';
import type { Actor } from '../../../access/actor';
import { checkedWrite } from '../../../access/checked-write';
import { requireThread } from '../../../access/threads';
import type { Context } from '../../../context';
import { publish } from '../../../realtime/publish';
import { rooms } from '../../../realtime/signals';
import { removeBytes } from '../../../store/file-bytes';
import { lockName } from '../../../store/named-locks';
import { createOnce, isRepeat } from '../../../store/once';
import { requireRoom } from '../../../store/record-limits';
import type { Tx } from '../../../store/store';
import { recountAnnouncements } from '../announcements/counts';
import { publishUnread } from '../sending/message-notifications';
import { createThread, lockThread, type LockedThread } from '../thread/locked-thread';
import { wordsColumn } from '../thread/rows';
import { requireContacts } from './contacts';
import { readSummary } from './summaries';

/** Their lists of threads have changed, or who is in one. */
export function publishThreads(tx: Tx, to: string[]): void {
  for (const subject of ['threads', 'inbox'] as const) publish(tx, to, { subject });
}

const othersAmong = (memberIds: string[], present: string[]): string[] =>
  [...new Set(memberIds)].filter((memberId) => !present.includes(memberId));

async function insertGroup(
  tx: Tx,
  actor: Actor,
  thread: { id: string; title?: string | null; pair?: string },
  otherIds: string[],
): Promise<ThreadSummary> {
  const { orgId, memberId: startedBy } = actor;
  await requireContacts(tx.db, actor, otherIds);
  await requireRoom(tx, 'groups', { startedBy });
  await createThread(tx, { ...thread, kind: 'group', orgId, startedBy, activeAt: thread.pair ? '' : tx.now });
  const memberIds = [startedBy, ...otherIds];
  const seats = memberIds.map((memberId) => ({ threadId: thread.id, memberId }));
  await tx.db.insertInto('groupMembers').values(seats).execute();
  publishThreads(tx, (thread.pair ? [startedBy] : memberIds).map(rooms.member));
  return readSummary(tx.db, actor, thread.id);
}

/** Two people have one thread, whichever of them writes first. */
async function openPair(tx: Tx, actor: Actor, otherId: string): Promise<ThreadSummary> {
  const pair = [actor.memberId, otherId].sort().join();
  await lockName(tx, `pair/${pair}`);
  const known = await tx.db.selectFrom('threads').select('id').where('pair', '=', pair).executeTakeFirst();
  return known
    ? readSummary(tx.db, actor, known.id)
    : insertGroup(tx, actor, { id: randomUUID(), pair }, [otherId]);
}

export function startGroup(tx: Tx, actor: Actor, input: GroupInput): Promise<ThreadSummary> {
  const otherIds = othersAmong(input.memberIds, [actor.memberId]);
  if (!otherIds[0]) throw invalid('Choose someone besides yourself');
  if (otherIds.length >= GROUP_LIMIT) throw invalid(GROUP_TOO_LARGE);
  if (otherIds.length === 1 && !input.title) return openPair(tx, actor, otherIds[0]);
  return createOnce(tx, actor, 'threads', input, {
    create: (id, { title }) => insertGroup(tx, actor, { id, title }, otherIds),
    read: (id) => readSummary(tx.db, actor, id),
  });
}

/** `refusals` say why the change cannot be made to another kind of thread. */
async function lockGroup(
  tx: Tx,
  actor: Actor,
  id: string,
  refusals: Record<'notAGroup' | 'pair', string>,
): Promise<LockedThread> {
  await requireThread(tx.db, actor, id);
  const thread = await lockThread(tx, id);
  // They may have left on another device while this waited for the lock.
  if ((await requireThread(tx.db, actor, id)).kind !== 'group') throw invalid(refusals.notAGroup);
  if ((await readSummary(tx.db, actor, id)).kind === 'direct') throw invalid(refusals.pair);
  return thread;
}

/** Says in the thread that its people or name have changed, so that nobody mistakes who is reading. */
async function postChange(tx: Tx, actor: Actor, threadId: string, body: string): Promise<void> {
  const thread = await lockThread(tx, threadId);
  const words = wordsColumn(body);
  thread.add({ id: randomUUID(), kind: 'system', body, words, causedBy: actor.memberId, writtenAt: tx.now });
  await thread.publish('system-post');
  await recountAnnouncements(tx, [await lockThread(tx, threadId)]);
  publishUnread(tx, threadId, thread.audience.memberIds);
  publishThreads(tx, thread.audience.readerRooms);
}

export async function addPeople(
  tx: Tx,
  actor: Actor,
  id: string,
  input: NewcomersInput,
): Promise<ThreadSummary> {
  const { audience, before } = await lockGroup(tx, actor, id, {
    notAGroup: 'People join this thread by joining its day or its party',
    pair: 'This thread stays between the two of you. Start a group instead',
  });
  const newIds = othersAmong(input.memberIds, audience.memberIds);
  if ((await isRepeat(tx, actor, 'newcomers', input)) || newIds.length === 0)
    return readSummary(tx.db, actor, id);
  if (audience.memberIds.length + newIds.length > GROUP_LIMIT) throw invalid(GROUP_TOO_LARGE);
  const people = await requireContacts(tx.db, actor, newIds);

  const seats = newIds.map((memberId) => ({ threadId: id, memberId }));
  const start = { afterPosition: before.lastPosition, afterRevision: before.revision };
  await tx.db
    .insertInto('groupMembers')
    .values(seats.map((seat) => ({ ...seat, ...start })))
    .execute();
  const unread = { readPosition: before.lastPosition, muted: 0 as const };
  await tx.db
    .insertInto('threadMembers')
    .values(seats.map((seat) => ({ ...seat, ...unread })))
    .onConflict((conflict) => conflict.columns(['threadId', 'memberId']).doUpdateSet(unread))
    .execute();
  await postChange(tx, actor, id, `${actor.displayName} added ${listNames(namesOf(people))}`);
  return readSummary(tx.db, actor, id);
}

export async function renameGroup(
  tx: Tx,
  actor: Actor,
  id: string,
  input: GroupNameInput,
): Promise<ThreadSummary> {
  await lockGroup(tx, actor, id, {
    notAGroup: 'This thread is named after its day or its tour',
    pair: 'A thread between two people goes by their names',
  });
  const { title } = input;
  const thread = await tx.db
    .selectFrom('threads')
    .select('title')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!(await isRepeat(tx, actor, 'groupName', input)) && thread.title !== title) {
    await tx.db.updateTable('threads').set({ title }).where('id', '=', id).execute();
    const change = title ? `named the group ${title}` : "removed the group's name";
    await postChange(tx, actor, id, `${actor.displayName} ${change}`);
  }
  return readSummary(tx.db, actor, id);
}

async function shutOut(tx: Tx, id: string, memberId: string): Promise<void> {
  await tx.db
    .deleteFrom('groupMembers')
    .where('threadId', '=', id)
    .where('memberId', '=', memberId)
    .execute();
  tx.signal({ type: 'leave', who: rooms.member(memberId), rooms: [rooms.thread(id)] });
  publishThreads(tx, [rooms.member(memberId)]);
}

export async function removePerson(
  tx: Tx,
  actor: Actor,
  id: string,
  input: RemovalInput,
): Promise<ThreadSummary> {
  await lockGroup(tx, actor, id, {
    notAGroup: 'People leave this thread by leaving its day or its party',
    pair: 'This thread stays between the two of you. Mute it instead',
  });
  const { people, mayRemovePeople } = await readSummary(tx.db, actor, id);
  if (!mayRemovePeople)
    throw forbidden('Only whoever started the group, or a production manager in it, can remove someone');
  if (input.memberId === actor.memberId) throw invalid('To take yourself out, leave the group');
  const person = people.find(({ memberId }) => memberId === input.memberId);
  if (!(await isRepeat(tx, actor, 'groupRemoval', input)) && person) {
    await shutOut(tx, id, person.memberId);
    await postChange(tx, actor, id, `${actor.displayName} removed ${person.displayName}`);
  }
  return readSummary(tx.db, actor, id);
}

/** Answers with the keys of the bytes to remove after the commit. */
async function leave(tx: Tx, actor: Actor, id: string): Promise<string[]> {
  const { audience } = await lockGroup(tx, actor, id, {
    notAGroup: 'Only a group can be left. Mute this thread instead',
    pair: 'A thread between two people cannot be left. Mute it instead',
  });
  await shutOut(tx, id, actor.memberId);
  if (audience.memberIds.length > 1) {
    await postChange(tx, actor, id, `${actor.displayName} left`);
    return [];
  }
  // Nobody could ever open it again.
  const files = await tx.db.deleteFrom('files').where('threadId', '=', id).returning('storageKey').execute();
  await tx.db.deleteFrom('threads').where('id', '=', id).execute();
  return files.map(({ storageKey }) => storageKey);
}

export async function leaveGroup({ store, folder }: Context, actor: Actor, id: string): Promise<void> {
  const storageKeys = await checkedWrite(store, actor, (tx) => leave(tx, actor, id));
  for (const storageKey of storageKeys) await removeBytes(folder, storageKey);
}

/** For someone who is being removed. Their threads for two stay, so that the other person still sees their name. */
export async function leaveAllGroups(tx: Tx, memberId: string): Promise<void> {
  await tx.db
    .deleteFrom('groupMembers')
    .where('memberId', '=', memberId)
    .where((eb) =>
      eb(
        eb.selectFrom('threads').select('pair').whereRef('threads.id', '=', 'groupMembers.threadId'),
        'is',
        null,
      ),
    )
    .execute();
}
