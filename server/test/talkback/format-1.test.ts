import { Migrator } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { migrations } from '../../src/store/migrations';
import { openPostgres } from '../../src/store/postgres';
import { openSqlite } from '../../src/store/sqlite';
import { createInstallation } from '../support/server';

const AT = '2027-03-12T14:00:00.000Z';
const IN_A_THREAD = ['messages', 'confirmations', 'threadMembers'];

it('stored threads become the threads of their days, with everything in them', async () => {
  const { dataDir, database, remove } = await createInstallation();
  const options = { now: () => new Date(AT) };
  const { db, close } = database
    ? openPostgres(database.url, options)
    : openSqlite(`${dataDir}/old.db`, options);
  onTestFinished(() => close().then(remove));
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  await migrator.migrateTo('010-plots');
  const insert = (table, row) => db.insertInto(table).values(row).execute();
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
  const [threads, ...contents] = await Promise.all(['threads', ...IN_A_THREAD].map(read));

  expect((await migrator.migrateToLatest()).error).toBeUndefined();

  expect(await read('threads')).toMatchObject(threads.map((thread) => ({ ...thread, kind: 'day' })));
  expect(await Promise.all(IN_A_THREAD.map(read))).toMatchObject(contents);
  await expect(insert('threads', { id: 'no-show', orgId, kind: 'day' })).rejects.toThrow('threads_show');

  await db.deleteFrom('shows').where('id', '=', 'friday').execute();
  for (const table of IN_A_THREAD) expect(await read(table)).toMatchObject([{ threadId: 'saturday-thread' }]);
});
