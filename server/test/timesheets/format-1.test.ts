import { expect, it } from 'vitest';
import { emptyFormat1 } from '../upgrade/format-1';

const CHICAGO = 'America/Chicago';
const LONDON = 'Europe/London';
const [BEFORE, WORKED, AFTER, LATER] = ['01', '12', '14', '16'].map((day) => `2027-03-${day}T16:00:00.000Z`);
const asWorked = ['2027-03-12', CHICAGO, 'Harbour Hall'];

// Each show is now at The Granary. Its moves are [when, from date, from zone, the post].
const SHOWS = {
  unmoved: { now: ['2027-03-12', CHICAGO], moves: [], expected: ['2027-03-12', CHICAGO, 'The Granary'] },
  'moved twice after the work': {
    now: ['2027-05-22', LONDON],
    moves: [
      [AFTER, '2027-03-12', CHICAGO, 'Show moved Fri Mar 12 to Sat Mar 20'],
      [
        LATER,
        '2027-03-20',
        CHICAGO,
        'Show moved Harbour Hall to The Granary\nShow moved Sat Mar 20 to Sat May 22',
      ],
    ],
    expected: asWorked,
  },
  'given another zone and venue after the work': {
    now: ['2027-03-12', LONDON],
    moves: [
      [
        AFTER,
        '2027-03-12',
        CHICAGO,
        'Show moved Harbour Hall to The Granary\nShow moved Chicago time to London time',
      ],
    ],
    expected: asWorked,
  },
  'moved from a zone that only the runtime knows': {
    now: ['2027-05-22', LONDON],
    moves: [[AFTER, '2027-03-12', 'PST', 'Show moved Harbour Hall to The Granary']],
    expected: ['2027-03-12', 'PST', 'Harbour Hall'],
  },
  'given only another venue after the work': {
    now: ['2027-03-12', CHICAGO],
    moves: [[AFTER, null, null, 'Show moved Harbour Hall to The Granary']],
    expected: asWorked,
  },
  'moved before the work': {
    now: ['2027-03-12', CHICAGO],
    moves: [[BEFORE, '2027-03-12', LONDON, 'Show moved Harbour Hall to The Granary']],
    expected: ['2027-03-12', CHICAGO, 'The Granary'],
  },
  'moved after hours were logged in advance': {
    now: ['2027-05-22', CHICAGO],
    moves: [[BEFORE, '2027-03-12', CHICAGO, 'Show moved Harbour Hall to The Granary']],
    expected: asWorked,
  },
  'whose wrong date was corrected after the work': {
    now: ['2027-03-12', CHICAGO],
    moves: [[AFTER, '2027-03-11', CHICAGO, 'Show moved Thu Mar 11 to Fri Mar 12']],
    expected: ['2027-03-12', CHICAGO, 'The Granary'],
  },
};

it('hours stored in format 1 get back the date, zone and venue that they were worked in', async () => {
  const { db, migrator, insert } = await emptyFormat1(LATER);

  const [orgId, memberId, venueId] = ['org', 'sam', 'venue'];
  await insert('organisations', { id: orgId, name: 'Northern', createdAt: BEFORE });
  await insert('members', {
    id: memberId,
    orgId,
    displayName: 'Sam',
    sortName: 'sam',
    email: 'sam@example.com',
    role: 'pm',
    status: 'active',
  });
  await insert('venues', {
    id: venueId,
    orgId,
    name: 'The Granary',
    city: '',
    searchText: '',
    addressText: '',
    timezone: LONDON,
  });
  const hours = {
    orgId,
    memberId,
    start: WORKED,
    end: '2027-03-13T00:00:00.000Z',
    breakMinutes: 0,
    quarters: 32,
  };
  for (const [id, { now, moves }] of Object.entries(SHOWS)) {
    const [date, timezone] = now;
    await insert('shows', {
      id,
      orgId,
      venueId,
      threadId: id,
      date,
      timezone,
      status: 'done',
      overAt: LATER,
    });
    await insert('threads', { id, showId: id, orgId });
    await insert('timeEntries', {
      ...hours,
      id,
      clientId: id,
      showId: id,
      showDate: date,
      status: 'approved',
      version: 1,
    });
    for (const [index, [createdAt, fromDate, fromZone, body]] of moves.entries()) {
      const change = { revision: index + 1, createdAt };
      const post = {
        threadId: id,
        position: index + 1,
        kind: 'system',
        words: '',
        body,
        writtenAt: createdAt,
      };
      await insert('messages', { ...change, ...post, id: id + index });
      const details = JSON.stringify({ movedFrom: { date: fromDate, timezone: fromZone }, changes: [] });
      if (fromDate)
        await insert('scheduleRevisions', {
          ...change,
          showId: id,
          authorId: memberId,
          cause: 'move',
          details,
        });
    }
  }

  expect((await migrator.migrateToLatest()).error).toBeUndefined();
  const entries = await db.selectFrom('timeEntries').selectAll().execute();
  expect(
    Object.fromEntries(entries.map((each) => [each.id, [each.showDate, each.timezone, each.venueName]])),
  ).toEqual(Object.fromEntries(Object.entries(SHOWS).map(([id, { expected }]) => [id, expected])));
  for (const entry of entries) expect(entry).toMatchObject({ ...hours, status: 'approved' });
  // All are the same shift of one person.
  const pairs = await db.selectFrom('storedOverlaps').selectAll().execute();
  expect(pairs).toHaveLength(entries.length * (entries.length - 1));
});
