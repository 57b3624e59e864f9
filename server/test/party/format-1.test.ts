import { expect, it } from 'vitest';
import { emptyFormat1 } from '../upgrade/format-1';

const AT = '2027-03-12T14:00:00.000Z';
const [orgId, tourId, venueId, timezone] = ['org', 'spring', 'hall', 'UTC'];
const SHOWS = {
  first: { sam: 'Monitors', ana: 'Rigger' },
  second: { sam: 'FOH', ana: 'Rigger' },
  third: { sam: 'Monitors' },
  fourth: {},
  cancelled: { ana: 'Rigger' },
};

it("a stored tour's party is whoever is on more than half of its shows, and no show's crew changes", async () => {
  const { db, migrator, insert } = await emptyFormat1(AT);
  const read = (table) => db.selectFrom(table).selectAll().orderBy('showId').orderBy('memberId').execute();

  await insert('organisations', { id: orgId, name: 'Northern', createdAt: AT });
  for (const id of ['sam', 'ana']) {
    await insert('members', {
      id,
      orgId,
      displayName: id,
      sortName: id,
      email: id,
      role: 'crew',
      status: 'active',
    });
  }
  await insert('tours', {
    id: tourId,
    orgId,
    name: 'Spring',
    startDate: '2027-03-01',
    endDate: '2027-03-31',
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
  await insert('tourDays', { id: 'travel', orgId, tourId, date: '2027-03-13', kind: 'travel' });
  for (const [showId, crew] of Object.entries(SHOWS)) {
    const status = showId === 'cancelled' ? showId : 'confirmed';
    await insert('shows', {
      id: showId,
      orgId,
      tourId,
      venueId,
      timezone,
      status,
      date: '2027-03-12',
      threadId: showId,
      overAt: AT,
    });
    for (const [memberId, role] of Object.entries(crew)) {
      await insert('assignments', { id: showId + memberId, showId, memberId, role, callTime: AT });
    }
  }
  const calls = await read('assignments');

  expect((await migrator.migrateToLatest()).error).toBeUndefined();

  expect(await db.selectFrom('partyMembers').selectAll().execute()).toEqual([
    { tourId, memberId: 'sam', role: 'Monitors' },
  ]);
  expect(await read('assignments')).toMatchObject([
    ...calls.map((call) => ({
      ...call,
      tourCallLabel: null,
      partyRole: call.memberId === 'sam' ? 'Monitors' : null,
    })),
    { showId: 'travel', memberId: 'sam', role: 'Monitors', callTime: null, tourCallLabel: '' },
  ]);
  expect(await read('partyAbsences')).toEqual(
    ['cancelled', 'fourth'].map((showId) => ({ showId, memberId: 'sam' })),
  );
});
