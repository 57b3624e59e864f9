import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { emptyFormat1 } from '../upgrade/format-1';

const AT = '2027-03-12T14:00:00.000Z';

it('the records of someone who was removed twice and invited back become one', async () => {
  const { db, migrator } = await emptyFormat1(AT);
  const insert = (table, shared, rows = [{}]) =>
    db
      .insertInto(table)
      .values(rows.map((row) => ({ ...shared, ...row })))
      .execute();
  const read = async (table, ...columns) =>
    (await db.selectFrom(table).select(columns).orderBy(sql.ref(columns[0])).execute()).map(Object.values);

  const [orgId, showId, threadId] = ['org', 'show', 'thread'];
  const sam = { displayName: 'Sam', email: 'sam@example.com' };
  await insert('organisations', { name: 'Northern', createdAt: AT }, [{ id: orgId }, { id: 'other-org' }]);
  await insert('users', { ...sam, id: 'user', createdAt: AT });
  await insert('members', { ...sam, orgId, userId: 'user', sortName: 'sam', role: 'crew' }, [
    { id: 'first', status: 'removed' },
    { id: 'second', status: 'removed' },
    { id: 'third', status: 'active' },
    { id: 'elsewhere', status: 'active', orgId: 'other-org' },
  ]);
  const venue = {
    id: 'venue',
    orgId,
    name: 'Hall',
    city: '',
    searchText: '',
    addressText: '',
    timezone: 'UTC',
  };
  await insert('venues', venue);
  await insert('shows', {
    id: showId,
    orgId,
    threadId,
    venueId: 'venue',
    date: '2027-03-12',
    timezone: 'UTC',
    status: 'done',
    overAt: AT,
  });
  await insert('threads', { id: threadId, showId, orgId });
  await insert('assignments', { id: 'call', showId, memberId: 'third', role: 'Hand', callTime: AT });
  const hours = {
    orgId,
    showId,
    showDate: '2027-03-12',
    start: AT,
    end: AT,
    breakMinutes: 0,
    status: 'approved',
    version: 1,
  };
  await insert('timeEntries', { ...hours, clientId: 'sent-in-each-stay' }, [
    { id: 'entry-1', memberId: 'first', quarters: 31 },
    { id: 'entry-2', memberId: 'second', quarters: 8 },
    { id: 'entry-3', memberId: 'third', quarters: 4 },
  ]);
  await insert('messages', { threadId, revision: 1, words: '', body: '@Sam', createdAt: AT, writtenAt: AT }, [
    {
      id: 'pyro',
      position: 1,
      kind: 'announcement',
      confirmedCount: 0,
      assignedCount: 1,
      mentions: '[{"memberId":"second"}]',
    },
    { id: 'reply', position: 2, kind: 'text', senderId: 'first' },
  ]);
  await insert('confirmations', { messageId: 'pyro', threadId, readAt: AT }, [
    { memberId: 'first', confirmedAt: AT },
    { memberId: 'third' },
  ]);
  await insert('threadMembers', { threadId }, [
    { memberId: 'first', readPosition: 1 },
    { memberId: 'third', readPosition: 2 },
  ]);
  await insert('venueNotes', {
    id: 'note',
    venueId: 'venue',
    showDate: '2027-03-12',
    authorId: 'second',
    body: 'Ramp',
    createdAt: AT,
  });
  await insert('calendarFeeds', { memberId: 'first', digest: 'old', createdAt: AT });
  await insert('signInCodes', { email: sam.email, digest: 'code', tries: 0, expiresAt: AT });

  expect((await migrator.migrateToLatest()).error).toBeUndefined();

  expect(await read('members', 'id', 'userId')).toEqual([
    ['elsewhere', 'user'],
    ['first', null],
    ['second', null],
    ['third', 'user'],
  ]);
  expect(await read('timeEntries', 'id', 'memberId', 'quarters')).toEqual([
    ['entry-1', 'third', 31],
    ['entry-2', 'third', 8],
    ['entry-3', 'third', 4],
  ]);
  expect(await read('messages', 'id', 'senderId', 'mentions', 'confirmedCount')).toEqual([
    ['pyro', null, '[{"memberId":"third"}]', 1],
    ['reply', 'third', null, null],
  ]);
  expect(await read('confirmations', 'memberId', 'confirmedAt')).toEqual([['third', AT]]);
  expect(await read('threadMembers', 'memberId', 'readPosition')).toEqual([['third', 2]]);
  expect(await read('formerAssignments', 'memberId')).toEqual([['third']]);
  expect(await read('venueNotes', 'authorId')).toEqual([['third']]);
  expect(await read('calendarFeeds', 'memberId')).toEqual([]);
  expect(await read('signInCodes', 'digest')).toEqual([['code']]);
});
