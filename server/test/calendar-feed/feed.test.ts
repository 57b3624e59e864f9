import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });

function eventsIn(text: string) {
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, sequence, location, description, startDate } = new ICAL.Event(component);
    const status = component.getFirstPropertyValue('status');
    return { uid, summary, sequence, location, description, status, start: startDate.toICALString() };
  });
}

async function subscribe(person) {
  const { url } = await person.post('/calendar-feed');
  return {
    status: async () => (await fetch(url)).status,
    text: async () => (await fetch(url)).text(),
    events: async () => eventsIn(await (await fetch(url)).text()),
  };
}

test('Madrid at 16:00 in August is 140000Z, beside my own call and nobody else’s', async () => {
  const venue = { name: 'Sala Sol', city: 'Madrid', timezone: 'Europe/Madrid' };
  const day = await ShowDay.create(server, { date: '2027-08-14' }, venue);
  await day.add('Soundcheck', '16:00-17:00', { stage: 'Patio' });
  await day.add('Afterparty', '25:00', { tbc: true });
  const sam = await day.join('Sam', { callTime: day.at('15:00'), role: 'Monitors' });
  await day.join('Ali');
  await new ShowDay(day.pm, await day.pm.createShow()).add('Not my show', '9:00');

  const feed = await subscribe(sam);
  expect(await feed.events()).toMatchObject([
    { summary: 'Call: Monitors', start: '20270814T130000Z', status: 'CONFIRMED' },
    { summary: 'Soundcheck', start: '20270814T140000Z', location: 'Patio, Sala Sol, 1 Pier Road, Madrid' },
    { summary: 'Afterparty (TBC)', start: '20270814T230000Z', status: 'TENTATIVE' },
  ]);
  expect(await feed.text()).toContain('DTEND:20270814T150000Z');
});

test('my call alone has an alarm, until the show is cancelled, and what has no end lasts half an hour', async () => {
  const day = await ShowDay.create(server);
  await day.add('Load In', '9:00-11:00');
  await day.add('Doors', '19:00');
  const feed = await subscribe(await day.join('Sam', { callTime: day.at('8:30'), role: 'Monitors' }));
  const read = async () =>
    new ICAL.Component(ICAL.parse(await feed.text()))
      .getAllSubcomponents('vevent')
      .map((event) => [
        new ICAL.Event(event).duration.toString(),
        ...event.getAllSubcomponents('valarm').map((alarm) => String(alarm.getFirstPropertyValue('trigger'))),
      ]);
  expect(await read()).toEqual([['PT30M', '-PT1H'], ['PT2H'], ['PT30M']]);
  await day.change({ status: 'cancelled' });
  expect(await read()).toEqual([['PT30M'], ['PT2H'], ['PT30M']]);
});

test('days without a venue are right across a clock change, and one with no times takes its date', async () => {
  const pm = await server.owner();
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-13', endDate: '2027-03-16' });
  const add = async (day) => new ShowDay(pm, await pm.post(`/tours/${tour.id}/days`, day));
  const travel = await add({
    kind: 'travel',
    date: '2027-03-13',
    city: 'Denver',
    timezone: 'America/Chicago',
  });
  await travel.add('Lobby call', '9:00');
  await add({ kind: 'off', date: '2027-03-16', city: 'Auckland', timezone: 'Pacific/Auckland' });

  const feed = await subscribe(pm);
  expect(await feed.events()).toMatchObject([
    { summary: 'Lobby call', start: '20270313T150000Z', location: null },
    { summary: 'Day off', start: '20270316', location: 'Auckland' },
  ]);
  await travel.change({ date: '2027-03-14' });
  expect((await feed.events())[0]).toMatchObject({ start: '20270314T140000Z' });
  await pm.patch(`/tour-days/${travel.show.id}`, { timezone: 'America/Phoenix' });
  expect((await feed.events())[0]).toMatchObject({ start: '20270314T160000Z' });
});

test('UIDs stay and SEQUENCE rises through a push, a move, a new address and a cancellation', async () => {
  const day = await ShowDay.create(server);
  const item = await day.add('Load In', '9:00');
  const feed = await subscribe(await day.join('Sam', { follows: { itemId: item.id, minutesBefore: 30 } }));
  let before = await feed.events();
  for (const change of [
    () => day.push(item, 20),
    () => day.change({ date: '2027-03-19' }),
    () => day.pm.patch(`/venues/${day.show.venueId}`, { addressText: '2 Pier Road' }),
    () => day.change({ status: 'cancelled' }),
  ]) {
    await change();
    const after = await feed.events();
    expect(after.map(({ uid }) => uid)).toEqual(before.map(({ uid }) => uid));
    expect(after.map((event, index) => event.sequence > before[index].sequence)).toEqual([true, true]);
    before = after;
  }
  expect(before).toMatchObject([
    { summary: 'Cancelled: Call: Stagehand', status: 'CANCELLED', start: '20270319T135000Z' },
    { summary: 'Cancelled: Load In', status: 'CANCELLED', start: '20270319T142000Z' },
  ]);
});

test('a feed ends when it is replaced or turned off, and loses what its member loses', async () => {
  const day = await ShowDay.create(server);
  const sam = await day.join('Sam');
  expect(await sam.get('/calendar-feed')).toEqual({ createdAt: null });
  const [first, second] = [await subscribe(sam), await subscribe(sam)];
  expect(await sam.get('/calendar-feed')).toEqual({ createdAt: NOW });
  expect(await first.status()).toBe(404);
  expect(await second.events()).toHaveLength(1);

  await day.pm.delete(`/assignments/${sam.assignment.id}`);
  expect(await second.events()).toEqual([]);
  await sam.delete('/calendar-feed');
  expect(await second.status()).toBe(404);

  const third = await subscribe(sam);
  await day.pm.delete(`/members/${sam.memberId}`);
  expect(await third.status()).toBe(404);
});

test("a production manager's feed has the shows they follow, but none long past", async () => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  await new ShowDay(day.pm, await day.pm.createShow({ date: '2027-01-10' })).add('Long ago', '19:00');
  expect(await (await subscribe(day.pm)).events()).toMatchObject([{ summary: 'Doors' }]);
});

test('one item downloads under its feed UID, and what people typed stays text', async () => {
  const day = await ShowDay.create(server);
  const label = `AC/DC; "live", ${'🎸'.repeat(30)}`;
  const note = 'Side door\r\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Fake \\ one';
  const item = await day.add(label, '21:00', { note });
  const sam = await day.join('Sam');

  const response = await sam.fetch('GET', `/schedule-items/${item.id}/calendar`);
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(response.headers.get('content-disposition')).toMatch(/^attachment; filename="AC-DC.*\.ics/);
  const text = await response.text();
  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  const events = eventsIn(text);
  expect(events).toMatchObject([{ summary: label, description: note.replace('\r', '') }]);
  expect(await (await subscribe(sam)).events()).toContainEqual(events[0]);

  const stranger = await day.pm.invite('Not on it');
  expect((await stranger.attempt('GET', `/schedule-items/${item.id}/calendar`)).status).toBe(404);
});
