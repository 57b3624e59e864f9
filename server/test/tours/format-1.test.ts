import { expect, it } from 'vitest';
import { emptyFormat1 } from '../upgrade/format-1';

const AT = '2027-03-12T14:00:00.000Z';
const orgId = 'org';

it('stored travel days and days off become whole days, each in its zone, and shows lose nothing', async () => {
  const { db, migrator, insert } = await emptyFormat1(AT);
  const read = (table, order = 'showId') => db.selectFrom(table).selectAll().orderBy(order).execute();

  const pat = { displayName: 'Pat', email: 'pat@example.com' };
  await insert('organisations', { id: orgId, name: 'Northern', createdAt: AT });
  await insert('members', { ...pat, id: 'pat', orgId, sortName: 'pat', role: 'pm', status: 'active' });
  for (const id of ['spring', 'no-shows']) {
    await insert('tours', { id, orgId, name: id, startDate: '2027-03-01', endDate: '2027-03-31' });
  }
  for (const [id, date, timezone] of [
    ['Chicago', '2027-03-12', 'America/Chicago'],
    ['Denver', '2027-03-16', 'America/Denver'],
    ['Seattle', '2027-03-19', 'PST'],
  ]) {
    await insert('venues', { id, orgId, name: 'Hall', city: id, searchText: '', addressText: '', timezone });
    const show = { id, orgId, date, timezone, tourId: 'spring', venueId: id, threadId: id, overAt: AT };
    await insert('shows', { ...show, status: 'confirmed' });
    await insert('threads', { id, showId: id, orgId });
    await insert('assignments', { id, showId: id, memberId: 'pat', role: 'PM', callTime: AT });
    await insert('showFollows', { showId: id, memberId: 'pat' });
  }
  const days = [
    ['spring', '2027-03-11', 'travel', null, 'America/Chicago', '2027-03-12T06:00:00.000Z'],
    ['spring', '2027-03-13', 'travel', 'denver, CO', 'America/Chicago', '2027-03-14T06:00:00.000Z'],
    ['spring', '2027-03-14', 'off', null, 'America/Denver', '2027-03-15T06:00:00.000Z'],
    ['spring', '2027-03-18', 'off', 'Seattle', 'America/Los_Angeles', '2027-03-19T07:00:00.000Z'],
    ['no-shows', '2027-03-20', 'off', 'Denver', 'America/Denver', '2027-03-21T06:00:00.000Z'],
  ].map(([tourId, date, kind, city, timezone, overAt]) => ({
    id: date,
    tourId,
    date,
    kind,
    city,
    timezone,
    overAt,
  }));
  for (const { id, tourId, date, kind, city } of days) {
    const note = id === '2027-03-13' ? 'UA 212\nRef QX7K2P' : null;
    await insert('tourDays', { id, orgId, tourId, date, kind, city, note });
  }
  const [shows, calls] = [await read('shows', 'date'), await read('assignments')];

  expect((await migrator.migrateTo('020-days')).error).toBeUndefined();

  const rows = await read('shows', 'date');
  expect(rows.filter(({ kind }) => kind === 'show')).toMatchObject(shows);
  expect(rows.filter(({ kind }) => kind !== 'show')).toMatchObject(days);
  expect(await read('assignments')).toEqual(calls);
  expect(
    (await read('threads'))
      .filter(({ kind }) => kind === 'day')
      .map(({ id }) => id)
      .sort(),
  ).toEqual(rows.map(({ threadId }) => threadId).sort());
  expect(await read('showFollows')).toHaveLength(7);
  const notes = await db.selectFrom('writes').select('kind').where('recordId', '=', days[0].id).execute();
  expect(notes).toEqual([{ kind: 'shows' }]);

  expect((await migrator.migrateToLatest()).error).toBeUndefined();
  expect(await read('details')).toMatchObject([
    { showId: '2027-03-13', label: 'Note', text: 'UA 212\nRef QX7K2P', audience: 'party' },
  ]);
  await expect(db.deleteFrom('venues').execute()).rejects.toThrow(/foreign key/i);
});
