import { randomUUID } from 'node:crypto';
import { describeRevision } from '@crew/core/schedule/history';
import { formatItemTimes } from '@crew/core/schedule/journeys';
import { setZoneRules } from '@crew/core/time/zones';
import { expect, onTestFinished, test } from 'vitest';
import { serverForTest } from '../support/vitest-server';
import { NOW, OLDER, restartOn, SHIPPED, showIn } from '../zones/support';
import { ShowDay } from './show-day';

const TICKET = '10:15 AM ET to 12:32 PM CT, 3 h 17 min';

function fly(day, arrival, endTimezone, fields = {}) {
  const endsAt = new ShowDay(day.pm, { ...day.show, timezone: endTimezone }).at(arrival);
  return day.add('Flight', '10:15', { from: 'JFK', to: 'ORD', endsAt, endTimezone, ...fields });
}

async function flightDay(arrival = '12:32', zone = 'America/Chicago', fields = {}) {
  const server = await serverForTest({ now: NOW });
  const day = await showIn(server, 'America/New_York');
  return { server, day, flight: await fly(day, arrival, zone, fields) };
}

const times = async (day) => (await day.items()).map((item) => formatItemTimes(item, day.show, 12));
const lastChange = async (day) =>
  describeRevision((await day.pm.get(`${day.path}/schedule-history`)).items[0], 12);

test('a journey keeps its length through a push and its undoing, and its history reads in each zone', async () => {
  const { day, flight } = await flightDay();
  expect(await times(day)).toEqual([TICKET]);
  const { shiftId } = await day.push(flight, 45);
  expect(await times(day)).toEqual(['11:00 AM ET to 1:17 PM CT, 3 h 17 min']);
  expect(await day.posts()).toEqual(['Flight moved 10:15 AM to 11:00 AM']);
  await day.pm.post(`/schedule-shifts/${shiftId}/undo`);
  expect(await times(day)).toEqual([TICKET]);

  await day.edit(flight, { endsAt: '2027-01-20T19:00:00Z', to: 'MDW' });
  expect(await lastChange(day)).toEqual(['Flight now ends at 1:00 PM CT', 'Flight now goes to MDW']);
  const path = `/schedule-items/${flight.id}`;
  expect((await day.pm.attempt('PATCH', path, { version: 4, endTimezone: 'Mars/Base' })).status).toBe(422);
});

test('moved, copied or made from a template, it reads as on its ticket while only one end has changed its clocks', async () => {
  const { day } = await flightDay('22:40', 'Europe/London', { departments: ['Audio'] });
  const inMarch = ['10:15 AM ET to 10:40 PM GMT, 8 h 25 min'];
  expect(await times(day)).toEqual(['10:15 AM ET to 10:40 PM GMT, 7 h 25 min']);

  const copy = new ShowDay(
    day.pm,
    await day.pm.post(`${day.path}/duplicates`, {
      date: '2027-03-18',
      status: 'confirmed',
      venueId: day.show.venueId,
      timezone: day.show.timezone,
    }),
  );
  const template = await day.pm.post('/templates', { name: 'Fly day', showId: day.show.id });
  const filled = new ShowDay(
    day.pm,
    await day.pm.createShow({ date: '2027-03-19' }, { timezone: 'America/New_York' }),
  );
  const use = () => day.pm.post(`/templates/${template.id}/uses`, { showIds: [filled.show.id] });
  await use();
  expect(await use()).toEqual({ added: 0, changed: 0, removed: 0 });
  const sam = await day.join('Sam Lee');
  await sam.put(`${day.path}/schedule-view`, { revision: 1 });
  await day.change({ date: '2027-03-17' });

  for (const each of [day, copy, filled]) {
    expect(await times(each)).toEqual(inMarch);
    expect(await each.items()).toMatchObject([{ from: 'JFK', to: 'ORD', departments: ['Audio'] }]);
  }
  expect((await sam.get(`${day.path}/schedule-changes`)).changes).toEqual([]);
});

test('a template keeps an arrival that reads earlier than its departure', async () => {
  const { day } = await flightDay('10:05');
  const template = await day.pm.post('/templates', { name: 'Hop', showId: day.show.id });
  const other = new ShowDay(day.pm, await day.pm.createShow({}, { timezone: 'America/New_York' }));
  await day.pm.post(`/templates/${template.id}/uses`, { showIds: [other.show.id] });
  expect(await times(other)).toEqual(['10:15 AM ET to 10:05 AM CT, 50 min']);
});

test("a sheet that gives the arrival on either zone's clock changes nothing", async () => {
  const { day } = await flightDay();
  for (const end of [12 * 60 + 32, 13 * 60 + 32]) {
    const rows = [{ label: 'Flight', start: 10 * 60 + 15, end }];
    const result = await day.pm.post(`${day.path}/schedule-imports`, { rows, clientId: randomUUID() });
    expect(result.changed).toBe(0);
  }
});

test("new rules for the arrival's zone alone leave its clock time, and its history", async () => {
  setZoneRules(OLDER);
  onTestFinished(() => setZoneRules(SHIPPED));
  const { server, day, flight } = await flightDay('13:00', 'America/Vancouver');
  await day.edit(flight, { endsAt: '2027-01-20T21:30:00Z' });
  expect(await times(day)).toEqual(['10:15 AM ET to 1:30 PM PT, 6 h 15 min']);
  await restartOn(server, SHIPPED);
  expect((await day.items())[0].endsAt).toBe('2027-01-20T20:30:00.000Z');
  expect((await times(day))[0]).toMatch(/^10:15 AM ET to 1:30 PM \w+, 5 h 15 min$/);
  expect((await lastChange(day))[0]).toMatch(/^Flight now ends at 1:30 PM/);
});

async function departureDay(departure, startTimezone) {
  const server = await serverForTest({ now: NOW });
  const day = await showIn(server, 'America/New_York');
  const startsAt = new ShowDay(day.pm, { ...day.show, timezone: startTimezone }).at(departure);
  const fields = { label: 'Flight 2', to: 'JFK', startsAt, endsAt: day.at('21:00'), startTimezone };
  return { server, day, flight: await day.pm.post(`${day.path}/schedule-items`, fields) };
}

test('a departure in another zone is posted and recorded on its own clock', async () => {
  const { day, flight } = await departureDay('12:00', 'America/Chicago');
  expect(await times(day)).toEqual(['12:00 PM CT to 9:00 PM ET, 8 h']);
  expect(await lastChange(day)).toEqual(['Flight 2 added (12:00 PM CT)']);
  await day.push(flight, 20);
  expect(await day.posts()).toEqual(['Flight 2 moved 12:00 PM to 12:20 PM (CT)']);
  expect(await lastChange(day)).toEqual(['Flight 2 moved 12:00 PM to 12:20 PM (CT)']);
  for (const start of [12 * 60 + 20, 13 * 60 + 20]) {
    const rows = [{ label: 'Flight 2', start, end: 21 * 60 + 20 }];
    expect((await day.pm.post(`${day.path}/schedule-imports`, { rows })).changed).toBe(0);
  }

  const patch = (version, startTimezone) =>
    day.pm.attempt('PATCH', `/schedule-items/${flight.id}`, { version, startTimezone });
  const [{ version }] = await day.items();
  expect((await patch(version, 'Mars/Base')).status).toBe(422);
  expect((await patch(version, 'America/Denver')).status).toBe(200);
  expect(await lastChange(day)).toEqual(['Flight 2 now starts in Denver time']);
  expect((await patch(version, null)).status).toBe(409);
});

test('moved, copied or made from a template, a departure keeps its clock time', async () => {
  const { day } = await departureDay('18:00', 'Europe/London');
  expect(await times(day)).toEqual(['6:00 PM GMT to 9:00 PM ET, 8 h']);
  const { venueId, timezone, id: showId } = day.show;
  const duplicate = { date: '2027-03-18', status: 'confirmed', venueId, timezone };
  const copy = new ShowDay(day.pm, await day.pm.post(`${day.path}/duplicates`, duplicate));
  const template = await day.pm.post('/templates', { name: 'Fly in', showId });
  const filled = new ShowDay(day.pm, await day.pm.createShow({ date: '2027-03-19' }, { timezone }));
  const use = () => day.pm.post(`/templates/${template.id}/uses`, { showIds: [filled.show.id] });
  await use();
  expect(await use()).toEqual({ added: 0, changed: 0, removed: 0 });
  const sam = await day.join('Sam Lee');
  await sam.put(`${day.path}/schedule-view`, { revision: 1 });
  await day.change({ date: '2027-03-17' });

  for (const each of [day, copy, filled])
    expect(await times(each)).toEqual(['6:00 PM GMT to 9:00 PM ET, 7 h']);
  expect((await sam.get(`${day.path}/schedule-changes`)).changes).toEqual([]);
});

test("new rules for the departure's zone alone leave its clock time, its history and the undoing of a push", async () => {
  setZoneRules(OLDER);
  onTestFinished(() => setZoneRules(SHIPPED));
  const { server, day, flight } = await departureDay('13:00', 'America/Vancouver');
  const { shiftId } = await day.push(flight, 30);
  await restartOn(server, SHIPPED);
  expect((await day.items())[0].startsAt).toBe('2027-01-20T20:30:00.000Z');
  expect((await lastChange(day))[0]).toMatch(/^Flight 2 moved 1:00 PM to 1:30 PM \(\w+\)$/);
  await day.pm.post(`/schedule-shifts/${shiftId}/undo`);
  expect((await times(day))[0]).toMatch(/^1:00 PM \w+ to 9:00 PM ET, 6 h$/);
});

test('the calendar feed has its instants, its place of departure and both clock times', async () => {
  const { server, day } = await flightDay('12:32', 'America/Chicago', { note: 'UA 512' });
  const { url } = await day.pm.post('/calendar-feed');
  const text = await (await fetch(server.url + new URL(url).pathname)).text();
  expect(text.replaceAll('\r\n ', '').split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART:20270120T151500Z',
      'DTEND:20270120T183200Z',
      'LOCATION:JFK',
      String.raw`DESCRIPTION:JFK to ORD\n10:15 AM ET to 12:32 PM CT\, 3 h 17 min\nUA 512`,
    ]),
  );
});
