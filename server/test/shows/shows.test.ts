import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });
beforeEach(() => server.clock.set(NOW));

const datesFor = async (person, query = '') =>
  (await person.get(`/shows${query}`)).items.map(({ date }) => date);

test("a new show takes its venue's zone, and its creator follows it without being assigned", async () => {
  const pm = await server.owner();
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-01', endDate: '2027-04-01' });
  const show = await pm.createShow({ status: 'draft', tourId: tour.id });
  expect(show).toMatchObject({
    timezone: 'America/Chicago',
    status: 'draft',
    tourName: 'Spring',
    venueName: 'Harbour Hall',
    following: true,
    myCallTime: null,
    overAt: '2027-03-13T06:00:00.000Z',
  });
  expect((await pm.get(`/shows/${show.id}/assignments`)).items).toEqual([]);
  await pm.createShow();
  expect((await pm.get(`/shows?tourId=${tour.id}`)).items).toEqual([show]);
  expect(await pm.patch(`/shows/${show.id}`, { tourId: null })).toMatchObject({
    tourId: null,
    tourName: null,
  });
});

test('a show or duplicate sent again after a lost answer is made once, for each sender', async () => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  const fields = { venueId: day.show.venueId, status: 'draft' };
  const twice = (path, body) => Promise.all([day.pm.post(path, body), day.pm.post(path, body)]);

  const input = { ...fields, date: '2027-03-13', clientId: randomUUID() };
  const [show, again] = await twice('/shows', input);
  expect(again).toEqual(show);
  const [copy] = await twice(`${day.path}/duplicates`, {
    ...fields,
    date: '2027-03-14',
    clientId: randomUUID(),
  });
  expect(await datesFor(day.pm)).toEqual(['2027-03-12', '2027-03-13', '2027-03-14']);
  expect(await new ShowDay(day.pm, copy).sheet()).toEqual(['19:00 Doors']);

  const other = await day.pm.invite('Ana', { role: 'pm' });
  expect((await other.post('/shows', input)).id).not.toBe(show.id);
});

test("another organisation's venue or tour is not found, and bad fields are refused", async () => {
  const day = await ShowDay.create(server);
  const rival = await server.owner();
  const tour = await rival.post('/tours', { name: 'Theirs', startDate: '2027-03-01', endDate: '2027-04-01' });
  for (const fields of [{ venueId: (await rival.createVenue()).id }, { tourId: tour.id }]) {
    await expect(day.pm.createShow(fields)).rejects.toThrow('404');
    await expect(day.change(fields)).rejects.toThrow('404');
  }
  for (const fields of [{ date: '2027-02-30' }, { timezone: 'Mars/Olympus' }, { status: 'maybe' }]) {
    await expect(day.change(fields)).rejects.toThrow('422');
  }
});

test('crew list only their own shows, with their call; "mine" is assigned or followed', async () => {
  const pm = await server.owner();
  const [sam, jo] = [await pm.invite('Sam'), await pm.invite('Jo', { role: 'pm' })];
  const shows = [];
  for (const date of ['2027-03-14', '2027-03-12', '2027-03-13']) shows.push(await pm.createShow({ date }));
  const { callTime } = await pm.assign(shows[0], sam);
  expect((await sam.get('/shows')).items).toMatchObject([{ id: shows[0].id, myCallTime: callTime }]);

  await pm.assign(shows[0], jo);
  expect(await jo.put(`/shows/${shows[1].id}/follow`)).toMatchObject({ following: true });
  await jo.put(`/shows/${shows[1].id}/follow`);
  expect(await datesFor(jo)).toHaveLength(3);
  expect(await datesFor(jo, '?mine=true')).toEqual(['2027-03-12', '2027-03-14']);
  expect(await jo.delete(`/shows/${shows[1].id}/follow`)).toMatchObject({ following: false });
  expect(await datesFor(jo, '?mine=true')).toEqual(['2027-03-14']);
  expect(await datesFor(jo, '?from=2027-03-13&to=2027-03-13')).toEqual(['2027-03-13']);
});

test('past shows come latest first, a page at a time', async () => {
  const pm = await server.owner();
  for (const date of ['2027-02-01', '2027-02-03', '2027-02-02', '2027-03-12']) await pm.createShow({ date });
  const { items, nextCursor } = await pm.get('/shows?when=past&limit=2');
  expect(items.map(({ date }) => date)).toEqual(['2027-02-03', '2027-02-02']);
  expect(await datesFor(pm, `?when=past&cursor=${nextCursor}`)).toEqual(['2027-02-01']);
});

test('a show is upcoming until its date is over in its own zone and its last item has ended', async () => {
  const day = await ShowDay.create(server);
  const upcomingAt = async (time) => {
    server.clock.set(day.at(time));
    return (await datesFor(day.pm, '?when=upcoming')).length === 1;
  };
  expect([await upcomingAt('23:59'), await upcomingAt('24:00')]).toEqual([true, false]);
  const encore = await day.add('Encore', '23:30-24:30');
  expect([await upcomingAt('24:10'), await upcomingAt('24:30')]).toEqual([true, false]);
  await day.push(encore, 20);
  expect(await upcomingAt('24:45')).toBe(true);
  await day.pm.delete(`/schedule-items/${encore.id}`);
  expect(await upcomingAt('24:10')).toBe(false);
});

test('cancelling and reinstating each post a line, and other changes of status do not', async () => {
  const day = await ShowDay.create(server, { status: 'draft' });
  const device = await (await day.join('Sam')).connect();
  for (const status of ['confirmed', 'cancelled', 'cancelled', 'confirmed', 'done'])
    await day.change({ status });
  expect(await day.posts()).toEqual(['Show cancelled', 'Show reinstated']);
  expect(await device.next('notification')).toMatchObject({ kind: 'cancellation', body: 'Show cancelled' });
});

describe('deleting', () => {
  test('takes a schedule, crew and automatic posts with it, and leaves venue notes', async () => {
    const day = await ShowDay.create(server);
    const item = await day.add('Doors', '19:00');
    const sam = await day.join('Sam', { follows: { itemId: item.id, minutesBefore: 0 } });
    await day.push(item, 5);
    const notes = `/venues/${day.show.venueId}/notes`;
    await sam.post(notes, { showId: day.show.id, body: 'Low dock' });
    const device = await sam.connect();

    await day.pm.delete(day.path);
    await device.next('changed', ({ subject }) => subject === 'shows');
    expect((await day.pm.attempt('GET', day.path)).status).toBe(404);
    expect(await datesFor(sam)).toEqual([]);
    expect((await sam.get(notes)).items).toMatchObject([{ body: 'Low dock' }]);
  });

  const hours = (day) => ({
    clientId: randomUUID(),
    showId: day.show.id,
    start: day.at('9:00'),
    end: day.at('17:00'),
    breakMinutes: 0,
  });

  test.each([
    ['messages', (day) => day.say('Hello')],
    ['files', (day) => day.pm.upload(`${day.path}/files`, 'rider.pdf', 'bytes')],
    ['hours', async (day) => (await day.join('Sam')).post('/time-entries', hours(day))],
  ])('is refused for a show with %s', async (records, leave) => {
    const day = await ShowDay.create(server);
    await leave(day);
    await expect(day.pm.delete(day.path)).rejects.toThrow(
      `422 This show has ${records}, so it cannot be deleted. Cancel it instead`,
    );
  });
});
