import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { PASSWORD, Person } from '../support/person';
import { Command } from '../support/process';
import { TestServer } from '../support/server';
import { copyStoredData, recording, withRelease } from './release';

async function restoreBackup({ env }) {
  const restoring = withRelease((folder) => Command.run(env, 'restore', join(folder, 'backup.tar')));
  expect(await restoring).toMatchObject({ code: 0 });
}

/** As the changelog says, these have gained the travel days and days off. */
const LISTS_EVERY_DAY = ['/inbox', '/worked-shows'];
const tourDays = recording.seen.pat.answers['/tour-days'].items.map(({ id }) => id);

const eventsOf = (calendar: string) => calendar.match(/^(UID|DTSTART|SUMMARY).*/gm);

it.each([
  ['stored data', copyStoredData],
  ['backup', restoreBackup],
])('the %s of 0.1.0 gives every answer that it gave then, and takes new work', async (_, prepare) => {
  const server = await TestServer.start({ now: recording.now, prepare });
  onTestFinished(() => server.stop());
  const people: Record<string, Person> = {};
  for (const [name, { token, answers }] of Object.entries<any>(recording.seen)) {
    people[name] = new Person(server, token);
    for (const [path, then] of Object.entries<any>(answers)) {
      const now = await people[name].get(path);
      if (LISTS_EVERY_DAY.includes(path))
        now.items = now.items.filter((row) => !tourDays.includes(row.showId ?? row.id));
      // A restore raises each thread's revision, so that devices reload it.
      if (prepare === restoreBackup && path.endsWith('/messages')) now.revision = then.revision;
      expect.soft({ answer: now }, `${name} ${path}`).toMatchObject({ answer: then });
    }
  }
  const calendar = await (await fetch(server.url + recording.feed)).text();
  expect.soft(eventsOf(calendar)).toEqual(expect.arrayContaining(eventsOf(recording.calendar)));

  const { pat, sam } = people;
  await new Person(server).post('/auth/sign-in', { email: 'ana@example.com', password: PASSWORD });
  const kim = await (await Person.signUp(server, 'Kim', 'kim@example.com')).accept(recording.inviteCode);
  expect(kim.orgId).toBe(recording.today.orgId);

  const { id, threadId } = recording.today;
  const doors = (await pat.get(`/shows/${id}/schedule-items`)).items.at(-1);
  await pat.patch(`/schedule-items/${doors.id}`, {
    version: doors.version,
    startsAt: '2027-03-13T00:00:00Z',
  });
  await sam.post(`/threads/${threadId}/messages`, {
    clientId: randomUUID(),
    kind: 'text',
    body: 'Found the gaffer',
  });
  const { messages } = await sam.get(`/threads/${threadId}/messages`);
  expect(messages.slice(-2).map(({ body }) => body)).toEqual([
    'Doors moved 5:15 PM to 6:00 PM',
    'Found the gaffer',
  ]);
  expect((await sam.get('/search?q=gaffer')).items).toHaveLength(2);
});
