import { randomUUID } from 'node:crypto';
import { ITEM_LIMIT } from '@crew/core/schedule/schemas';
import ICAL from 'ical.js';
import { beforeEach, expect, test } from 'vitest';
import { ENDED_HEADER, WRONG_LINKS } from '../../src/features/guests/guest';
import { serverForFile } from '../support/vitest-server';

const NOW = '2027-03-12T16:00:00Z';
const server = await serverForFile({ now: NOW });
const pm = await server.owner();
const sam = await pm.invite('Sam Reyes');
await sam.patch('/me', { phone: '312 555 0100' });
beforeEach(() => server.clock.set(NOW));

const read = async (url: string) => (await fetch(url)).text();
const wordsOf = async (url: string) =>
  (await read(url)).replace(/<(style|script)[^]*?<\/\1>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');
const linkTo = (show, choices?) => pm.post(`/shows/${show.id}/guest-links`, choices);
const add = (show, label: string, hour: number, fields = {}) =>
  pm.post(`/shows/${show.id}/schedule-items`, { label, startsAt: `${show.date}T${hour}:00:00Z`, ...fields });
const newTour = () => pm.post('/tours', { name: 'Spring', startDate: '2027-03-10', endDate: '2027-03-14' });

async function fullDay(fields = {}) {
  const show = await pm.createShow(fields, { contacts: 'Dana 5550101', loadingInfo: 'Ring 312 555 0102' });
  const loadIn = await add(show, 'Load In', 15, { note: 'Ask for Kit, 312-555-0103', memberIds: [] });
  await add(show, 'Opener', 20, { stage: 'Tent' });
  await add(show, 'Headline', 22, { stage: 'Main' });
  await pm.assign(show, sam);
  for (const [label, text, audience] of [
    ['Hotel', 'The Alder', 'party'],
    ['Catering', 'Upstairs', 'crew'],
    ['Parking', 'Lot C, (312) 555-0104', 'guests'],
    ['Wi-Fi', 'Password: 3125550199', 'guests'],
  ]) {
    await pm.post(`/shows/${show.id}/details`, { label, text, audience });
  }
  await sam.post(`/threads/${show.threadId}/messages`, {
    clientId: randomUUID(),
    kind: 'text',
    body: 'Gaffer',
  });
  return { show, loadIn };
}

test('a link shows the venue, the schedule and guest details, with no phone number', async () => {
  const { show } = await fullDay();
  const { url } = await linkTo(show);
  const words = await wordsOf(url);
  for (const text of ['1 Pier Road', '9:00 AM Load In', 'Lot C, [number hidden]', 'Password: 3125550199']) {
    expect(words).toContain(text);
  }
  expect(words).toContain('Now Load In from 9:00 AM Next Opener 2:00 PM · in 4 h');
  const everything = (await read(url)) + (await read(`${url}/schedule.ics`));
  expect(everything).not.toMatch(/The Alder|Upstairs|Gaffer|Sam Reyes|Dana|555.?010\d/);

  const { headers } = await fetch(url);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': expect.stringContaining('noindex'),
  });
});

test('each choice decides its own part, and can be changed later', async () => {
  const { show } = await fullDay();
  const invited = await pm.post('/members', { email: 'lee@example.com', role: 'crew' });
  await pm.assign(show, { memberId: invited.id });
  const link = await linkTo(show, { sections: ['schedule', 'calls'], stage: 'tent', clock: 24 });
  const narrow = (await wordsOf(link.url)) + (await read(`${link.url}/schedule.ics`));
  expect(narrow).toMatch(/14:00 Opener.*08:00 Sam Reyes/);
  expect(narrow).not.toMatch(/Headline|Load In|Pier Road|Lot C|555.?010|example\.com/);

  await pm.put(`/guest-links/${link.id}`, { sections: ['calls', 'venue', 'details'], phones: true });
  const wide = await wordsOf(link.url);
  expect(wide).toMatch(/312 555 0100.*555-0104.*Dana 5550101/);
  expect(wide).not.toMatch(/Opener|The Alder|Upstairs/);
  expect((await fetch(`${link.url}/schedule.ics`)).status).toBe(404);
});

test('what people wrote stays text', async () => {
  const markup = '<i>"x"</i>';
  const show = await pm.createShow({}, { name: markup, powerInfo: markup });
  await add(show, markup, 17, { note: markup, stage: markup });
  const items = [{ type: 'mic', label: markup, x: 0.5, y: 0.5 }];
  const plot = await pm.post(`/shows/${show.id}/plots`, { title: markup, items });
  const { url } = await linkTo(show, { plotIds: [plot.id], stage: markup });
  for (const text of [await read(url), await read(`${url}/plots/${plot.id}`)]) {
    expect(text).toContain('&#60;i&#62;&#34;x');
    expect(text).not.toContain('<i>');
  }
});

test('a push changes the version and is marked, also on an item added after the link', async () => {
  const show = await pm.createShow();
  const { url } = await linkTo(show);
  const doors = await add(show, 'Doors', 23);
  const version = async () => JSON.parse(await read(`${url}/version`)).version;
  const before = await version();
  expect(await read(url)).toContain(`data-version="${before}"`);
  expect(await wordsOf(url)).not.toContain('Moved');

  const push = { clientId: randomUUID(), fromItemId: doors.id, minutes: 30 };
  await pm.post(`/shows/${show.id}/schedule-shifts`, push);
  expect(await wordsOf(url)).toContain('5:30 PM Doors Moved from 5:00 PM');
  await expect.poll(version, { timeout: 5_000 }).not.toBe(before);
  const calendar = new ICAL.Component(ICAL.parse(await read(`${url}/schedule.ics`)));
  expect(String(calendar.getFirstSubcomponent('vevent').getFirstPropertyValue('dtstart'))).toBe(
    '2027-03-12T23:30:00Z',
  );

  await pm.patch(`/shows/${show.id}`, { date: '2027-03-13', status: 'cancelled' });
  expect(await wordsOf(url)).toMatch(/cancelled Sat Mar 13.*Fri Mar 12.*5:30 PM Doors Moved from 5:00 PM/);
});

test('a call that has moved since the link was made is marked, unless its whole day moved', async () => {
  const show = await pm.createShow();
  const loadIn = await add(show, 'Load In', 20);
  await pm.assign(show, sam, { follows: { itemId: loadIn.id, minutesBefore: 30 } });
  const own = await pm.assign(show, pm);
  const setOwn = (hour) => pm.patch(`/assignments/${own.id}`, { callTime: `${show.date}T${hour}:00:00Z` });
  await setOwn(18);
  server.clock.advance({ minutes: 120 });
  const { url } = await linkTo(show, { sections: ['calls'] });
  expect(await wordsOf(url)).not.toContain('Moved');

  for (const minutes of [5, 10])
    await pm.post(`/shows/${show.id}/schedule-shifts`, {
      clientId: randomUUID(),
      fromItemId: loadIn.id,
      minutes,
    });
  await setOwn(19);
  expect(await wordsOf(url)).toContain(
    '1:00 PM Pat Morgan Stagehand Moved from 12:00 PM 1:45 PM Sam Reyes Stagehand Moved from 1:30 PM',
  );
  await pm.patch(`/shows/${show.id}`, { date: '2027-03-13' });
  expect(await wordsOf(url)).not.toContain('Stagehand Moved');
});

test('a preview reads as the link will, is not listed, and soon ends', async () => {
  const { show } = await fullDay();
  const choices = { sections: ['calls', 'schedule'], stage: 'Tent' };
  const earlier = await linkTo(show, { preview: true });
  const preview = await linkTo(show, { ...choices, preview: true });
  const link = await linkTo(show, choices);
  const [, previewed] = (await wordsOf(preview.url)).split(
    'Preview. Do not send this address: it soon ends.',
  );
  expect(previewed).toContain('Opener');
  expect(await wordsOf(link.url)).toContain(previewed);
  expect((await pm.get(`/shows/${show.id}/guest-links`)).items).toMatchObject([{ id: link.id }]);
  expect((await fetch(earlier.url)).status).toBe(404);
  server.clock.set(preview.endsAt);
  expect(await wordsOf(preview.url)).toContain('It was only a preview');
});

test('a festival day is under 50 kB, and so is the longest day as it is sent', async () => {
  const show = await pm.createShow();
  const { url } = await linkTo(show);
  const addActs = (length) =>
    pm.post(`/shows/${show.id}/schedule-imports`, {
      rows: Array.from({ length }, (_, index) => ({
        label: randomUUID().slice(18),
        start: 600 + index,
        stage: 'Main',
      })),
    });
  await addActs(200);
  expect(Buffer.byteLength(await read(url))).toBeLessThan(50_000);
  await addActs(ITEM_LIMIT - 200);
  expect(Number((await fetch(url)).headers.get('content-length'))).toBeLessThan(20_000);
});

test('only chosen files and plots open, and only while they are on the link’s day', async () => {
  const { id: tourId } = await newTour();
  const [show, other] = [
    await pm.createShow({ tourId }),
    await pm.createShow({ tourId, date: '2027-03-13' }),
  ];
  const upload = async (day, name, query = '') =>
    (await pm.upload(`/shows/${day.id}/files${query}`, name, name, 'text/plain')).body;
  const rider = await upload(show, 'rider.txt', '?wholeTour=true');
  const [contract, theirs] = [await upload(show, 'contract.txt'), await upload(other, 'theirs.txt')];
  const plot = await pm.post(`/shows/${show.id}/plots`, { title: 'Band' });
  const link = await linkTo(show, { fileIds: [rider.id] });
  const statusOf = async (path) => (await fetch(link.url + path)).status;

  expect(await read(link.url)).toContain(`/files/${rider.id}`);
  expect(await read(`${link.url}?day=${other.id}`)).not.toMatch(/contract|Band|Mar 13/);
  expect(await read(`${link.url}/files/${rider.id}`)).toBe('rider.txt');
  expect([await statusOf(`/files/${contract.id}`), await statusOf(`/plots/${plot.id}`)]).toEqual([404, 404]);
  expect((await pm.attempt('PUT', `/guest-links/${link.id}`, { fileIds: [theirs.id] })).status).toBe(422);

  await pm.put(`/files/${rider.id}/home`, { showId: other.id, wholeTour: false });
  expect(await statusOf(`/files/${rider.id}`)).toBe(404);
  expect((await pm.get(`/shows/${show.id}/guest-links`)).items[0].fileIds).toEqual([]);
});

test('a tour’s link follows the tour from day to day, and ends a week after it', async () => {
  const tour = await newTour();
  const link = await pm.post(`/tours/${tour.id}/guest-links`);
  expect(await wordsOf(link.url)).toContain('no dates yet');
  const first = await pm.createShow({ tourId: tour.id });
  await add(first, 'Load Out', 23, { endsAt: '2027-03-13T08:00:00Z' });
  await add(
    await pm.createShow({ tourId: tour.id, date: '2027-03-13' }, { name: 'The Mill' }),
    'Rigging',
    15,
  );

  server.clock.set('2027-03-13T07:00:00Z');
  expect(await wordsOf(link.url)).toMatch(/Now Load Out.*Sat Mar 13 The Mill/);
  server.clock.set('2027-03-13T09:00:00Z');
  expect(await wordsOf(link.url)).toContain('Next Rigging');
  expect(await wordsOf(`${link.url}?day=${first.id}`)).toContain('Load Out');
  expect((await read(`${link.url}/schedule.ics`)).match(/BEGIN:VEVENT/g)).toHaveLength(2);

  server.clock.set('2027-03-22T04:59:00Z');
  expect((await fetch(link.url)).status).toBe(200);
  server.clock.set('2027-03-22T05:00:00Z');
  expect((await fetch(link.url)).status).toBe(404);
  expect(await wordsOf(link.url)).toContain('It ended a week after its last day');
});

test('a manager sees when it was opened, and revoking ends every address', async () => {
  const show = await pm.createShow();
  const maker = await pm.invite('Alex Kim', { role: 'pm' });
  const { id, url } = await maker.post(`/shows/${show.id}/guest-links`);
  await pm.delete(`/members/${maker.memberId}`);
  const opened = async () => (await pm.get(`/shows/${show.id}/guest-links`)).items[0].lastOpenedAt;
  for (const path of ['?preview=1', '?again=1', '/version', '/schedule.ics']) await read(url + path);
  expect(await opened()).toBeNull();
  await read(url);
  expect(await opened()).toMatch(/^2027-03-12T16:0/);

  await pm.delete(`/guest-links/${id}`);
  for (const path of ['', '/version', '/schedule.ics', 'x', '%00']) {
    const { status, headers } = await fetch(url + path);
    expect([status, headers.has(ENDED_HEADER)], path).toEqual([404, true]);
  }
  expect(await read(url)).toMatch(/^<!doctype html>[^]*This link does not work/);
});

const limited = await serverForFile({ now: NOW, env: { RATE_LIMITS: 'on' } });

test('wrong links are limited, and the same address still opens one that works', async () => {
  const owner = await limited.owner();
  const { url } = await owner.post(`/shows/${(await owner.createShow()).id}/guest-links`);
  const statuses = [];
  for (let tries = 0; tries <= WRONG_LINKS.count; tries += 1)
    statuses.push((await fetch(url + tries)).status);
  expect(statuses.slice(-2)).toEqual([404, 429]);
  expect((await fetch(url)).status).toBe(200);
});
