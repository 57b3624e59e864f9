import { randomUUID } from 'node:crypto';
import { addDays } from '@crew/core/time/dates';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { NAMED_THREADS } from '../../src/features/talkback/inbox/search';
import { onPostgres } from '../support/database';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: '2027-03-10T18:00:00Z' });

async function everyPage(person, path: string, limit = 100) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`${path}${path.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const say = (person, { threadId }, body: string, kind = 'text') =>
  person.post(`/threads/${threadId}/messages`, { clientId: randomUUID(), kind, body });

const bodiesOf = async (person, path: string) =>
  (await everyPage(person, path, 1)).map(({ message }) => message.body);

// These lists are found one way while a member's shows are few, and another once they are many.
test.each([3, NAMED_THREADS + 1])(
  'crew on %i shows get all of them in each list, and no other',
  async (count) => {
    const pm = await server.owner();
    const sam = await pm.invite('Sam');
    const venueId = (await pm.createVenue()).id;
    const newTour = async (name: string) => {
      const { id } = await pm.post('/tours', { name, startDate: '2027-03-01', endDate: '2028-03-01' });
      await pm.post(`/tours/${id}/days`, { kind: 'off', date: '2027-03-01' });
      return id;
    };
    const [tourId, otherTourId] = [await newTour('Ours'), await newTour('Theirs')];
    const hidden = await pm.createShow({ venueId, tourId: otherTourId });
    const shows = [];
    for (let day = 0; day < count; day += 1) {
      shows.push(await pm.createShow({ venueId, tourId, date: addDays('2027-03-09', day) }));
      await pm.assign(shows[day], sam);
    }
    await say(pm, shows[0], 'Pyro first', 'announcement');
    await say(pm, hidden, 'Pyro hidden', 'announcement');
    await sam.put(`/messages/${(await say(pm, shows[1], 'Pyro confirmed', 'announcement')).id}/confirmation`);
    await say(pm, shows.at(-1), 'Pyro last', 'announcement');

    const ids = shows.map(({ id }) => id);
    const listed = async (path: string, field = 'id') =>
      (await everyPage(sam, path)).map((item) => item[field]);
    expect(await listed('/shows?mine=true')).toEqual(ids);
    expect(await listed('/shows?when=past')).toEqual(ids.slice(0, 1));
    expect(await listed('/shows?when=upcoming')).toEqual(ids.slice(1));
    expect(await listed('/worked-shows')).toEqual(ids.toReversed());
    expect(await listed('/tours')).toEqual([tourId]);
    expect(await listed('/tour-days')).toEqual([]);
    expect((await listed('/inbox', 'showId')).sort()).toEqual(ids.toSorted());
    expect((await listed('/inbox/unread', 'showId')).sort()).toEqual([ids[0], ids[1], ids.at(-1)].sort());
    expect(await bodiesOf(sam, '/inbox/owed')).toEqual(['Pyro last', 'Pyro first']);
    expect(await bodiesOf(sam, '/search?q=pyro')).toEqual(['Pyro last', 'Pyro confirmed', 'Pyro first']);
    expect((await sam.get(`/me/show-ids?among=${[hidden.id, ids[0], 'gone']}`)).items).toEqual([ids[0]]);

    const [dayOff] = (await pm.get(`/tour-days?tourId=${tourId}`)).items;
    await pm.assign(dayOff, sam);
    expect(await listed('/tour-days')).toEqual([dayOff.id]);
  },
);

test('totals page by name, and hours count on the date that they were worked', async () => {
  const pm = await server.owner();
  const [february, march] = [
    await pm.createShow({ date: '2027-02-01' }),
    await pm.createShow({ date: '2027-03-01' }),
  ];
  const [zoe, ana, ben, cy] = await Promise.all(['Zoe', 'Ana', 'Ben', 'Cy'].map((name) => pm.invite(name)));
  for (const person of [zoe, ana, ben, cy])
    for (const show of [february, march]) await pm.assign(show, person);
  let day = 10;
  function log(person, show) {
    day += 1;
    const span = { start: `2027-01-${day}T10:00:00Z`, end: `2027-01-${day}T11:15:00Z`, breakMinutes: 0 };
    return person.post('/time-entries', { ...span, clientId: randomUUID(), showId: show.id });
  }
  const [bens] = await Promise.all([
    log(ben, february),
    log(zoe, february),
    log(zoe, march),
    log(ana, march),
  ]);
  await pm.post(`/time-entries/${(await log(ana, march)).id}/review`, { status: 'approved' });
  await pm.post(`/time-entries/${(await log(cy, march)).id}/review`, { status: 'rejected' });

  const totals = async (person, query: string) =>
    (await everyPage(person, `/time-totals?${query}`, 1)).map(
      (row) => `${row.memberName} ${row.approvedHours} ${row.pendingHours}`,
    );
  expect(await totals(pm, '')).toEqual(['Ana 1.25 1.25', 'Ben 0 1.25', 'Zoe 0 2.5']);
  expect(await totals(pm, 'from=2027-03-01')).toEqual(['Ana 1.25 1.25', 'Zoe 0 1.25']);
  expect(await totals(zoe, 'to=2027-02-28')).toEqual(['Zoe 0 1.25']);

  await Promise.all([
    ben.patch(`/time-entries/${bens.id}`, { showId: march.id }),
    log(cy, march),
    log(cy, march),
  ]);
  await pm.patch(`/shows/${march.id}`, { date: '2027-04-01' });
  expect(await totals(pm, 'from=2027-03-01&to=2027-03-31')).toEqual([
    'Ana 1.25 1.25',
    'Ben 0 1.25',
    'Cy 0 2.5',
    'Zoe 0 1.25',
  ]);
  expect(await totals(pm, 'from=2027-04-01')).toEqual([]);
});

test.runIf(onPostgres)(
  "search pages through every block of PostgreSQL's word index, latest first",
  async () => {
    const pm = await server.owner();
    const [long, brief] = [await pm.createShow(), await pm.createShow()];
    const sent = [];
    // Either side of two block boundaries, with empty blocks between them.
    for (const [sequence, show] of [
      [16_383, long],
      [16_384, brief],
      [81_919, long],
      [81_920, long],
    ] as const) {
      await sql`select setval('messages_sequence_seq', ${sequence}, false)`.execute(server.context.store.db);
      sent.unshift((await say(pm, show, `Bring both spare forklift keys ${sequence}`)).body);
    }
    await say(pm, long, 'Bring both spare forklift fuel');
    await sql`select setval('messages_sequence_seq', 200000)`.execute(server.context.store.db);
    await say(pm, long, 'Thanks');

    const search = '/search?q=forklift+bring+spare+both+key';
    expect(await bodiesOf(pm, search)).toEqual(sent);
    expect(await bodiesOf(pm, `${search}&threadId=${brief.threadId}`)).toEqual([sent[2]]);
    for (let count = 0; count < NAMED_THREADS; count += 1) await pm.createShow({ venueId: long.venueId });
    expect(await bodiesOf(pm, search)).toEqual(sent);
  },
);
