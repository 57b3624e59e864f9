import { unpackRules } from '@crew/core/time/packed-rules';
import { offsetMinutes, setZoneRules } from '@crew/core/time/zones';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { serverForTest } from '../support/vitest-server';
import { shift } from '../timesheets/support';
import { NOW, OLDER, restartOn, SHIPPED, showIn, upgradeFromFirstRelease } from './support';

function serverOn(rules) {
  setZoneRules(rules);
  onTestFinished(() => setZoneRules(SHIPPED));
  return serverForTest({ now: NOW });
}

async function fillDay(day) {
  const loadIn = await day.add('Load In', '8:00-10:00');
  const loadOut = await day.add('Load Out', '23:00-25:00');
  await day.join('Sam Lee', { callTime: day.at('7:15') });
  await day.join('Ana Ruiz', { callTime: undefined, follows: { itemId: loadIn.id, minutesBefore: 30 } });
  return { loadIn, loadOut };
}

const checksOf = async (day) => (await day.pm.get('/zone-checks')).items;

test('devices are given the rules that every answer names, in under 20 kB', async () => {
  const server = await serverForTest();
  const answer = await fetch(`${server.url}/api/zone-rules`);
  expect(Number(answer.headers.get('content-length'))).toBeLessThan(20_000);
  const rules = unpackRules(await answer.json());
  expect(offsetMinutes('2027-01-20T15:00:00Z', 'America/Vancouver', rules)).toBe(-420);
  for (const path of ['health', 'shows']) {
    expect((await fetch(`${server.url}/api/${path}`)).headers.get('zone-rules')).toBe(rules.version);
  }
});

describe('a release with other rules', () => {
  test('keeps the clock times of coming shows, and tells nobody', async () => {
    const server = await serverOn(OLDER);
    const day = await showIn(server, 'America/Vancouver');
    const { loadOut } = await fillDay(day);
    const { shiftId } = await day.push(loadOut, 15);
    const untouched = [
      await showIn(server, 'America/Chicago'),
      await showIn(server, 'America/Vancouver', '2027-01-05'),
    ];
    for (const other of untouched) await fillDay(other);
    const itemsElsewhere = () => Promise.all(untouched.map((other) => other.items()));
    const readings = async () => [await day.sheet(), await day.calls(), await day.posts()];
    const before = [await readings(), await itemsElsewhere()];
    expect((await day.items())[0].startsAt).toBe('2027-01-20T16:00:00.000Z');

    await restartOn(server, SHIPPED);
    await server.restart();
    expect([await readings(), await itemsElsewhere()]).toEqual(before);
    expect((await day.items())[0].startsAt).toBe('2027-01-20T15:00:00.000Z');
    expect((await day.pm.get(day.path)).overAt).toBe(day.at('25:15'));
    expect(await checksOf(day)).toEqual([]);
    const [push] = (await day.pm.get(`${day.path}/schedule-history`)).items;
    expect(push.changes).toMatchObject([
      {
        before: { startsAt: day.at('23:00') },
        after: { startsAt: day.at('23:15'), endsAt: day.at('25:15') },
      },
    ]);
    await day.pm.post(`/schedule-shifts/${shiftId}/undo`);
    expect(await day.sheet()).toEqual(['08:00-10:00 Load In', '23:00-01:00 +1 Load Out']);
  });

  test('asks about a time that the new rules skip', async () => {
    const server = await serverOn(SHIPPED);
    const day = await showIn(server, 'America/Vancouver', '2027-03-13');
    await day.add('Doors', '19:00');
    await day.add('Bus call', '26:30');
    await restartOn(server, OLDER);
    expect(await day.sheet()).toEqual(['19:00 Doors', '03:30 +1 Bus call']);
    expect(await checksOf(day)).toMatchObject([
      { times: [{ name: 'Bus call', alternative: day.at('25:30') }] },
    ]);
  });
});

describe('data from version 0.1', () => {
  async function storedByFirstRelease() {
    const server = await serverOn(OLDER);
    const [day, chicago] = [
      await showIn(server, 'America/Vancouver'),
      await showIn(server, 'America/Chicago'),
    ];
    const items = await fillDay(day);
    await fillDay(chicago);
    const { db } = server.context.store;
    await db.updateTable('shows').set({ timezone: 'CST' }).where('id', '=', chicago.show.id).execute();
    await upgradeFromFirstRelease(server);
    return { server, day, chicago, ...items };
  }

  test('is moved only once a production manager says so, with a post', async () => {
    const { server, day, chicago } = await storedByFirstRelease();
    expect(await checksOf(chicago)).toEqual([]);
    expect((await chicago.pm.get(chicago.path)).timezone).toBe('America/Chicago');
    expect(await day.sheet()).toEqual(['09:00-11:00 Load In', '00:00 +1-02:00 +1 Load Out']);
    const [{ times }] = await checksOf(day);
    expect(times.map(({ name, alternative }) => [name, alternative])).toEqual([
      ['Load In', day.at('8:00')],
      ['Load Out', day.at('23:00')],
      ["Sam Lee's call", day.at('7:15')],
    ]);

    const answer = () => day.pm.post(`${day.path}/zone-check`, { move: times.map(({ id }) => id) });
    const first = await answer();
    expect(first.instants[times[0].id]).toBe(day.at('8:00'));
    expect(await answer()).toEqual(first);
    await server.restart();
    expect(await day.sheet()).toEqual(['08:00-10:00 Load In', '23:00-01:00 +1 Load Out']);
    expect(await day.calls()).toEqual(['07:15 Sam Lee', '07:30 Ana Ruiz']);
    expect(await day.posts()).toEqual([
      'Load In moved 9:00 AM to 8:00 AM\nLoad Out moved 12:00 AM to 11:00 PM',
    ]);
    expect(await checksOf(day)).toEqual([]);
  });

  test('names a zone as IANA does in its hours and history too', async () => {
    const server = await serverOn(OLDER);
    const day = await showIn(server, 'America/Los_Angeles');
    await day.add('Doors', '19:00');
    const sam = await day.join('Sam Lee');
    await sam.post('/time-entries', shift(day.show, { start: day.at('10:00'), end: day.at('18:10') }));
    await day.change({ timezone: 'America/Chicago' });
    const stored = () =>
      Promise.all([day.pm.get('/time-entries'), day.pm.get(`${day.path}/schedule-history`)]);
    const before = await stored();
    const { db } = server.context.store;
    await db.updateTable('timeEntries').set({ timezone: 'PST' }).execute();
    await sql`update "scheduleRevisions" set details = replace(details, 'America/Los_Angeles', 'PST')`.execute(
      db,
    );
    await upgradeFromFirstRelease(server);
    expect(await stored()).toEqual(before);
  });

  test('is not asked about where it was corrected by hand, nor again once called right', async () => {
    const { day, loadIn } = await storedByFirstRelease();
    await day.retime(loadIn, '8:00');
    expect((await checksOf(day))[0].times.map(({ name }) => name)).toEqual(['Load Out', "Sam Lee's call"]);
    await day.pm.post(`${day.path}/zone-check`, { move: [loadIn.id] });
    expect(await day.sheet()).toEqual(['08:00-10:00 Load In', '00:00 +1-02:00 +1 Load Out']);
    expect(await checksOf(day)).toEqual([]);
  });
});
