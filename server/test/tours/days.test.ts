import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });

/** Chicago on Fri Mar 12 and Denver on Tue Mar 16. Their clocks go forward on the 14th. */
async function tourOfTwoShows() {
  const pm = await server.owner();
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-12', endDate: '2027-03-20' });
  const path = `/tours/${tour.id}`;
  const first = await pm.createShow({ tourId: tour.id });
  const last = await pm.createShow(
    { tourId: tour.id, date: '2027-03-16' },
    { name: 'Red Barn', city: 'Denver', timezone: 'America/Denver' },
  );
  const add = async (kind: string, date: string, fields = {}) =>
    new ShowDay(pm, await pm.post(`${path}/days`, { kind, date, ...fields }));
  return { pm, tour, path, first, last, add };
}

describe.each([
  ['travel', 'Travel day'],
  ['off', 'Day off'],
  ['work', 'Work day'],
])('a %s day with no venue', (kind, name) => {
  test('has a schedule, calls, posts, notifications and a place in the inbox', async () => {
    const day = await (await tourOfTwoShows()).add(kind, '2027-03-13', { city: 'Omaha' });
    const lobby = await day.add('Lobby call', '9:00');
    const sam = await day.join('Sam', { follows: { itemId: lobby.id, minutesBefore: 15 } });
    const device = await sam.connect();

    await day.retime(lobby, '8:00');
    expect(await day.calls()).toEqual(['07:45 Sam']);
    expect(await device.next('notification', (each) => each.kind === 'time-change')).toMatchObject({
      title: `${name}, Sat Mar 13`,
      showId: day.show.id,
    });
    await day.change({ date: '2027-03-15', timezone: 'America/Denver' });
    expect([await day.sheet(), await day.calls()]).toEqual([['08:00 Lobby call'], ['07:45 Sam']]);
    await day.say('Bags down early', { kind: 'announcement' });
    const show = { kind, title: null, venueName: null, city: 'Omaha' };
    expect((await sam.get('/inbox')).items).toMatchObject([{ show }]);
    expect((await sam.get('/search?q=bags')).items).toMatchObject([
      { show, message: { kind: 'announcement' } },
    ]);

    await day.change({ status: 'cancelled' });
    expect(await day.posts()).toEqual([
      'Lobby call moved 9:00 AM to 8:00 AM',
      `${name} moved Sat Mar 13 to Mon Mar 15\n${name} moved Chicago time to Denver time`,
      `${name} cancelled`,
    ]);
    await expect(day.say('Hello')).rejects.toThrow(`This ${name.toLowerCase()} is cancelled`);
  });

  test('takes templates, files and hours, and then outlives its tour', async () => {
    const { pm, path, add } = await tourOfTwoShows();
    const [source, day] = [await add(kind, '2027-03-13'), await add(kind, '2027-03-15')];
    await source.add('Lobby call', '9:00');
    const template = await pm.post('/templates', { name: 'Usual', showId: source.show.id });
    await pm.post(`/templates/${template.id}/uses`, { showIds: [day.show.id] });
    expect(await day.sheet()).toEqual(['09:00 Lobby call']);

    const sam = await day.join('Sam');
    expect((await sam.upload(`${day.path}/files`, 'ticket.txt', 'Seat 4A')).status).toBe(200);
    const hours = {
      clientId: randomUUID(),
      showId: day.show.id,
      start: day.at('9:00'),
      end: day.at('17:00'),
    };
    expect(await sam.post('/time-entries', { ...hours, breakMinutes: 0 })).toMatchObject({
      hours: 8,
      venueName: name,
    });
    await expect(pm.delete(`/tour-days/${day.show.id}`)).rejects.toThrow('has hours and files');

    await pm.delete(path);
    expect(await pm.get(day.path)).toMatchObject({ kind, tourId: null });
    expect((await pm.attempt('GET', source.path)).status).toBe(404);
  });
});

test('a new day takes the zone that is given, or its venue’s, or that of the day before', async () => {
  const { last, add } = await tourOfTwoShows();
  const zoneOf = async (date, fields = {}) => (await add('work', date, fields)).show.timezone;
  expect(await zoneOf('2027-03-11')).toBe('America/Chicago');
  expect(await zoneOf('2027-03-13')).toBe('America/Chicago');
  expect(await zoneOf('2027-03-14', { venueId: last.venueId })).toBe('America/Denver');
  expect(await zoneOf('2027-03-15')).toBe('America/Denver');
  expect(await zoneOf('2027-03-17', { timezone: 'Europe/Oslo' })).toBe('Europe/Oslo');
});

test('a routing puts a day off in the zone that the party has travelled to', async () => {
  const { pm, path } = await tourOfTwoShows();
  const days = [
    { kind: 'off', date: '2027-03-14' },
    { kind: 'travel', date: '2027-03-13', city: 'Denver' },
  ];
  await pm.post(`${path}/shows`, { shows: [], days });
  const zones = (await pm.get('/tour-days')).items.map(({ timezone }) => timezone);
  expect(zones).toEqual(['America/Chicago', 'America/Denver']);
});

test('lists and counts of shows leave other days out unless they are asked for', async () => {
  const { pm, path, first, add } = await tourOfTwoShows();
  const { show: day } = await add('work', '2027-03-13', { title: 'Press', note: 'Ref QX7K2P' });
  const kindsIn = async (list) => (await pm.get(list)).items.map(({ kind }) => kind);
  expect(await kindsIn('/shows')).toEqual(['show', 'show']);
  expect(await kindsIn('/shows?allDays=true')).toEqual(['show', 'work', 'show']);
  expect((await pm.get(path)).showCount).toBe(2);
  expect((await pm.get('/tour-days')).items).toEqual([day]);
  expect(day).toMatchObject({ title: 'Press', note: 'Ref QX7K2P', threadId: expect.any(String) });
  expect((await pm.attempt('DELETE', `/tour-days/${first.id}`)).status).toBe(404);

  const local = await new ShowDay(pm, day).join('Lou');
  expect(JSON.stringify([await local.get(`/shows/${day.id}`), await local.get('/tour-days')])).not.toContain(
    'QX7K2P',
  );
  for (const note of ['Ref ZZ1', null, 'Again']) {
    expect((await pm.patch(`/tour-days/${day.id}`, { note })).note).toBe(note);
  }
});

test('a day that moves into a clock change asks about the time that is skipped', async () => {
  const { pm, add } = await tourOfTwoShows();
  const day = await add('travel', '2027-03-15');
  await day.add('Bus call', '26:30');
  await expect(pm.patch(`/tour-days/${day.show.id}`, { date: '2027-03-13' })).rejects.toThrow('Bus call');
  expect((await pm.get(day.path)).date).toBe('2027-03-15');
});

test('a day off becomes a show once it has a venue, and a copy is of the same kind', async () => {
  const { pm, tour, last, add } = await tourOfTwoShows();
  const day = await add('off', '2027-03-13', { city: 'Omaha' });
  const copy = { tourId: tour.id, date: '2027-03-15', status: 'confirmed' };
  expect(await pm.post(`${day.path}/duplicates`, copy)).toMatchObject({ kind: 'off', venueId: null });

  await expect(day.change({ kind: 'show' })).rejects.toThrow('A show needs a venue');
  expect(await day.change({ kind: 'show', venueId: last.venueId })).toMatchObject({ city: 'Denver' });
  expect(await day.posts()).toEqual([
    'Day off is now a show\nShow moved Omaha to Red Barn\nShow moved Chicago time to Denver time',
  ]);
  await expect(day.change({ venueId: null })).rejects.toThrow('A show needs a venue');
});

test('a zone that neither the caller nor the tour gives is marked as a guess until it is settled', async () => {
  const pm = await server.owner();
  async function firstDay(fields = {}) {
    const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-12', endDate: '2027-03-20' });
    return pm.post(`/tours/${tour.id}/days`, { kind: 'off', date: '2027-03-12', ...fields });
  }
  const day = await firstDay();
  const next = await pm.post(`/tours/${day.tourId}/days`, { kind: 'off', date: '2027-03-13' });
  const guess = { timezone: 'UTC', zoneGuessed: true };
  expect([day, await pm.patch(`/shows/${next.id}`, { title: 'Press' })]).toMatchObject([guess, guess]);
  expect((await pm.patch(`/tour-days/${day.id}`, { timezone: 'UTC' })).zoneGuessed).toBeUndefined();

  const venue = await pm.createVenue({ city: 'Denver, CO', timezone: 'America/Denver' });
  expect(await firstDay({ city: 'denver' })).toMatchObject({ timezone: 'America/Denver', zoneGuessed: true });
  expect((await firstDay({ venueId: venue.id })).zoneGuessed).toBeUndefined();
});
