import { createHash, randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { Migrator } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { migrations } from '../../src/store/migrations';
import { openPostgres } from '../../src/store/postgres';
import { openSqlite } from '../../src/store/sqlite';
import { PASSWORD, Person } from '../support/person';
import { createInstallation, TestServer } from '../support/server';

const AT = '2027-03-12T14:00:00.000Z';
const END = '2027-03-12T18:00:00.000Z';
const [clientId, editId] = [randomUUID(), randomUUID()];
/** The id that version 0.1 gave a record made with `clientId`. */
const ID = createHash('sha256')
  .update(`org/user/${clientId}`)
  .digest('hex')
  .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-a$4-$5');

const [orgId, showId, venueId, memberId] = ['org', 'show', 'venue', 'member'];
const pat = { displayName: 'Pat', email: 'pat@example.com' };
const hours = { showId, start: AT, end: END, breakMinutes: 0 };
const dates = { name: 'Spring', startDate: '2027-03-01', endDate: '2027-03-31' };

/** One of each shape in which format 1 kept a client id. */
async function storeFormat1({ dataDir, database }) {
  const options = { now: () => new Date(AT) };
  const { db, close } = database
    ? openPostgres(database.url, options)
    : openSqlite(`${dataDir}/crew.sqlite`, options);
  await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo('010-plots');
  const details = JSON.stringify({ starts: { item: AT }, order: ['item'] });
  const rows = {
    organisations: { id: orgId, name: 'Northern', createdAt: AT },
    users: { ...pat, id: 'user', createdAt: AT, passwordHash: await hash(PASSWORD), lastOrgId: orgId },
    members: {
      ...pat,
      id: memberId,
      orgId,
      userId: 'user',
      sortName: 'pat',
      role: 'owner',
      status: 'active',
    },
    venues: { id: venueId, orgId, name: 'Hall', city: '', searchText: '', addressText: '', timezone: 'UTC' },
    tours: { ...dates, id: ID, orgId },
    shows: {
      id: showId,
      orgId,
      venueId,
      threadId: 'thread',
      date: '2027-03-12',
      timezone: 'UTC',
      status: 'confirmed',
      overAt: END,
    },
    threads: { id: 'thread', showId, orgId },
    assignments: { id: 'call', showId, memberId, role: 'PM', callTime: AT },
    venueNotes: {
      id: ID,
      venueId,
      showId,
      showDate: '2027-03-12',
      authorId: memberId,
      body: 'Ramp',
      createdAt: AT,
    },
    scheduleItems: {
      id: 'item',
      clientId: ID,
      showId,
      label: 'Doors',
      startsAt: AT,
      locked: 0,
      tbc: 0,
      sortIndex: 0,
      version: 1,
      fieldVersions: '{}',
    },
    scheduleShifts: { id: 'push', clientId, showId, memberId, minutes: 20, revision: 1, details },
    files: {
      id: 'file',
      clientId,
      orgId,
      showId,
      name: 'a.txt',
      mimeType: 'text/plain',
      sizeBytes: 1,
      storageKey: randomUUID(),
      uploadedBy: memberId,
      uploadedAt: AT,
      status: 'ready',
    },
    timeEntries: {
      ...hours,
      id: 'entry',
      clientId,
      lastEditId: editId,
      orgId,
      memberId,
      showDate: '2027-03-12',
      quarters: 16,
      status: 'rejected',
      version: 2,
    },
  };
  for (const [table, row] of Object.entries(rows))
    await db
      .insertInto(table as any)
      .values(row)
      .execute();
  await close();
}

it('what version 0.1 saved is not saved again, before or after it is deleted', async () => {
  const installation = await createInstallation();
  await storeFormat1(installation);
  const server = Object.assign(new TestServer(), { installation, env: installation.env });
  await server.resume();
  onTestFinished(() => server.stop());
  const pm = new Person(server);
  pm.token = (await pm.post('/auth/sign-in', { email: pat.email, password: PASSWORD })).token;

  const push = await pm.post('/shows/show/schedule-shifts', { clientId, fromItemId: 'item', minutes: 20 });
  expect(push).toMatchObject({ shiftId: 'push', items: [{ startsAt: AT }] });
  expect((await pm.patch('/time-entries/entry', { ...hours, clientId: editId })).status).toBe('rejected');

  const post = (path, body) => () => pm.attempt('POST', path, { ...body, clientId });
  for (const [repeat, list, id] of [
    [post('/tours', dates), 'tours', ID],
    [post('/venues/venue/notes', { showId, body: 'Ramp' }), 'venue-notes', ID],
    [post('/shows/show/schedule-items', { label: 'Doors', startsAt: AT }), 'schedule-items', 'item'],
    [post('/time-entries', hours), 'time-entries', 'entry'],
    [() => pm.upload(`/shows/show/files?clientId=${clientId}`, 'a.txt', 'a'), 'files', 'file'],
  ] as const) {
    expect(await repeat()).toMatchObject({ status: 200, body: { id } });
    await pm.delete(`/${list}/${id}`);
    expect((await repeat()).status).toBe(410);
  }
});
