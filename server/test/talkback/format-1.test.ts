import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { findSequences } from '../../src/features/talkback/inbox/word-index';
import { emptyFormat1 } from '../upgrade/format-1';

const AT = '2027-03-12T14:00:00.000Z';
const IN_A_THREAD = ['messages', 'confirmations', 'threadMembers'];

/** Two shows as version 0.1 stored them, each with a confirmed announcement. */
async function storedThreads() {
  const { db, migrator, insert } = await emptyFormat1(AT);
  const read = (table) => db.selectFrom(table).selectAll().execute();

  const [orgId, memberId, venueId, timezone] = ['org', 'sam', 'venue', 'UTC'];
  const sam = { displayName: 'Sam', email: 'sam@example.com' };
  await insert('organisations', { id: orgId, name: 'Northern', createdAt: AT });
  await insert('users', { ...sam, id: 'user', createdAt: AT });
  await insert('members', {
    ...sam,
    id: memberId,
    orgId,
    userId: 'user',
    sortName: 'sam',
    role: 'crew',
    status: 'active',
  });
  await insert('venues', {
    id: venueId,
    orgId,
    name: 'Hall',
    city: '',
    searchText: '',
    addressText: '',
    timezone,
  });
  for (const showId of ['friday', 'saturday']) {
    const [threadId, messageId] = [`${showId}-thread`, `${showId}-message`];
    await insert('shows', {
      id: showId,
      orgId,
      threadId,
      venueId,
      timezone,
      date: '2027-03-12',
      status: 'confirmed',
      overAt: AT,
    });
    await insert('threads', { id: threadId, showId, orgId, revision: 7, lastPosition: 1, activeAt: AT });
    await insert('messages', {
      id: messageId,
      threadId,
      position: 1,
      revision: 7,
      kind: 'announcement',
      body: 'Doors',
      words: ' doors',
      createdAt: AT,
      writtenAt: AT,
    });
    await insert('confirmations', { messageId, memberId, threadId, readAt: AT, confirmedAt: AT });
    await insert('threadMembers', { threadId, memberId, readPosition: 1, muted: 1 });
  }
  return { db, migrator, insert, read, orgId };
}

it('stored threads become the threads of their days, with everything in them', async () => {
  const { db, migrator, insert, read, orgId } = await storedThreads();
  const [threads, ...contents] = await Promise.all(['threads', ...IN_A_THREAD].map(read));

  expect((await migrator.migrateToLatest()).error).toBeUndefined();

  expect(await read('threads')).toMatchObject(threads.map((thread) => ({ ...thread, kind: 'day' })));
  expect(await Promise.all(IN_A_THREAD.map(read))).toMatchObject(contents);
  await expect(insert('threads', { id: 'no-show', orgId, kind: 'day' })).rejects.toThrow('threads_show');

  await db.deleteFrom('shows').where('id', '=', 'friday').execute();
  for (const table of IN_A_THREAD) expect(await read(table)).toMatchObject([{ threadId: 'saturday-thread' }]);
});

it('a stored tour gets a thread, and queued mail goes with its day’s, ready to be marked as mailed', async () => {
  const { migrator, insert, read, orgId } = await storedThreads();
  await insert('tours', {
    id: 'spring',
    orgId,
    name: 'Spring',
    startDate: '2027-03-01',
    endDate: '2027-03-31',
  });
  const mail = {
    id: 'mail',
    notificationId: 'friday-message',
    memberId: 'sam',
    subject: 'Announcement: Harbour Hall',
    text: 'Doors',
  };
  await insert('queuedMail', { ...mail, showId: 'friday', queuedAt: AT, dueAt: AT });

  expect((await migrator.migrateToLatest()).error).toBeUndefined();

  expect(await read('threads')).toContainEqual(
    expect.objectContaining({ kind: 'tour', tourId: 'spring', orgId }),
  );
  expect(await read('queuedMail')).toMatchObject([{ ...mail, threadId: 'friday-thread', sendingId: 'mail' }]);
  expect(await read('sendings')).toMatchObject([{ id: 'mail', kind: 'announcement' }]);
  expect(await read('deliveries')).toMatchObject([
    { sendingId: 'mail', memberId: 'sam', notificationId: 'friday-message', mailedAt: null },
  ]);
});

it('stored messages are found by their other spellings, recent or not, until they are erased', async () => {
  const { db, migrator, insert } = await storedThreads();
  const stored = { threadId: 'friday-thread', revision: 7, kind: 'text', createdAt: AT, writtenAt: AT };
  const file = JSON.stringify({ name: 'PSM-1000.pdf', mimeType: 'application/pdf', sizeBytes: 1 });
  const gear = { body: "Don't pack the SM58", file, words: ' don t pack the sm58 psm 1000 pdf' };
  // The second is far enough from the first for only the word index to hold the first.
  for (const sequence of [3, 5_000]) {
    await insert('messages', { ...stored, ...gear, id: `gear-${sequence}`, sequence, position: sequence });
  }
  expect((await migrator.migrateToLatest()).error).toBeUndefined();

  const find = (...words: string[]) =>
    findSequences(db, { words, scope: sql`1 = 1`, before: 5_001, count: 9 });
  expect(await find('sm', '58', 'psm1000', 'dont')).toEqual([5_000, 3]);
  expect(await find('doors')).toEqual([2, 1]);
  await db.updateTable('messages').set({ words: '' }).where('sequence', '=', 3).execute();
  expect(await find('psm1000')).toEqual([5_000]);
});
