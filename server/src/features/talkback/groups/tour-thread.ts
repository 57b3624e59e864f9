import { randomUUID } from 'node:crypto';
import type { Addressees } from '@crew/core/talkback/checks';
import type { Tour } from '@crew/core/tours/schemas';
import { rooms } from '../../../realtime/signals';
import { insertAll } from '../../../store/insert-all';
import type { Tx } from '../../../store/store';
import { recountAnnouncements } from '../announcements/counts';
import { createThread, hasMemberMessages, lockThread, type LockedThread } from '../thread/locked-thread';
import { listPeople } from '../thread/people';
import { isAnnouncement } from '../thread/rows';
import { publishThreads } from './membership';

/** Answers with the thread's id. */
export async function createTourThread(
  tx: Tx,
  { id: tourId, orgId }: Pick<Tour, 'id' | 'orgId'>,
): Promise<string> {
  const id = randomUUID();
  await createThread(tx, { id, kind: 'tour', orgId, tourId });
  return id;
}

async function lockTourThread(tx: Tx, tourId: string): Promise<LockedThread> {
  const thread = tx.db.selectFrom('threads').select('id').where('tourId', '=', tourId);
  return lockThread(tx, (await thread.executeTakeFirstOrThrow()).id);
}

/** Call once the party is saved, with those who have left it. */
export async function followParty(tx: Tx, tourId: string, leavingIds: string[]): Promise<void> {
  const thread = await lockTourThread(tx, tourId);
  const { memberIds, readerRooms } = thread.audience;
  const shutOut = leavingIds.filter((memberId) => !memberIds.includes(memberId)).map(rooms.member);
  for (const who of shutOut) tx.signal({ type: 'leave', who, rooms: [rooms.thread(thread.id)] });
  await recountAnnouncements(tx, [thread]);
  publishThreads(tx, [...readerRooms, ...shutOut]);
}

/** Everyone in a group confirms, so the managers would otherwise come to owe all that the party was asked. */
async function keepAddressedToParty(thread: LockedThread): Promise<void> {
  const party: Addressees = { memberIds: thread.audience.confirmerIds, departments: [] };
  if (party.memberIds.length === 0) return;
  await thread.change(
    (eb) => eb.and([eb('threadId', '=', thread.id), isAnnouncement, eb('addressees', 'is', null)]),
    { addressees: JSON.stringify(party) },
  );
  await thread.publish('confirmation');
}

/** Call before a tour is deleted. What was written in its thread stays, in a group of those who could read it. */
export async function releaseTourThread(tx: Tx, tourId: string): Promise<void> {
  const thread = await lockTourThread(tx, tourId);
  const { id, audience } = thread;
  publishThreads(tx, audience.readerRooms);
  const file = await tx.db
    .selectFrom('files')
    .select('id')
    .where('threadId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (!file && !(await hasMemberMessages(tx.db, id))) {
    tx.signal({ type: 'leave', who: rooms.thread(id), rooms: [rooms.thread(id)] });
    return;
  }
  await keepAddressedToParty(thread);
  const seats = (await listPeople(tx.db, id)).map(({ memberId }) => ({ threadId: id, memberId }));
  await insertAll(tx.db, 'groupMembers', seats).execute();
  const asGroup = { kind: 'group' as const, tourId: null, title: audience.title };
  await tx.db.updateTable('threads').set(asGroup).where('id', '=', id).execute();
  await recountAnnouncements(tx, [await lockThread(tx, id)]);
}
