import { expect, test } from 'vitest';
import { emptyFormat1 } from '../upgrade/format-1';

const AT = '2027-03-12T14:00:00.000Z';

test("stored files and plots stay their show's own, and it still guards the one and takes the other", async () => {
  const { db, migrator } = await emptyFormat1(AT);

  const [orgId, showId, timezone] = ['org', 'show', 'UTC'];
  const sam = { displayName: 'Sam', email: 'sam@example.com' };
  const stored = {
    organisations: { id: orgId, name: 'Northern', createdAt: AT },
    users: { ...sam, id: 'user', createdAt: AT },
    members: { ...sam, id: 'sam', orgId, userId: 'user', sortName: 'sam', role: 'pm', status: 'active' },
    venues: { id: 'venue', orgId, name: 'Hall', city: '', searchText: '', addressText: '', timezone },
    shows: {
      id: showId,
      orgId,
      threadId: 'thread',
      venueId: 'venue',
      date: '2027-03-12',
      timezone,
      status: 'confirmed',
      overAt: AT,
    },
    files: {
      id: 'file',
      orgId,
      showId,
      clientId: 'file',
      name: 'Rider.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 9,
      storageKey: 'key',
      uploadedBy: 'sam',
      uploadedAt: AT,
      status: 'ready',
    },
    plots: { id: 'plot', showId, title: 'Band', items: '[]', version: 3, createdAt: AT, updatedAt: AT },
  };
  for (const [table, row] of Object.entries(stored)) await db.insertInto(table).values(row).execute();
  expect((await migrator.migrateToLatest()).error).toBeUndefined();

  const read = (table) => db.selectFrom(table).selectAll().execute();
  expect(await read('files')).toEqual([{ ...stored.files, tourId: null, threadId: null }]);
  expect(await read('plots')).toEqual([
    {
      ...stored.plots,
      tourId: null,
      stage: 'null',
      inputs: '[]',
      mixes: '[]',
      contact: '',
      replacesId: null,
    },
  ]);
  await expect(db.updateTable('files').set({ showId: null }).execute()).rejects.toThrow(/check/i);
  await expect(db.deleteFrom('shows').execute()).rejects.toThrow(/foreign key/i);
  await db.deleteFrom('files').execute();
  await db.deleteFrom('shows').execute();
  expect(await read('plots')).toEqual([]);
});
