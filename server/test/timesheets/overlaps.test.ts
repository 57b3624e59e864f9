import { expect, it } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { crewedShow, shift, storeCopyOf } from './support';

const server = await serverForFile({ now: '2027-03-14T12:00:00Z' });
const refused = {
  status: 422,
  body: { message: 'These hours overlap your entry for 10:00 AM to 6:10 PM at Harbour Hall on Fri Mar 12' },
};

it('refuses hours that share any time with a pending or approved entry, on any show, and names it', async () => {
  const { pm, sam, show } = await crewedShow(server);
  const other = await pm.createShow({}, { name: 'The Granary' });
  await pm.assign(other, sam);
  const first = await sam.post('/time-entries', shift(show));
  const evening = { start: first.end, end: '2027-03-13T04:00:00Z' };

  expect(await sam.attempt('POST', '/time-entries', shift(show))).toEqual(refused);
  await pm.post(`/time-entries/${first.id}/review`, { status: 'approved' });
  const aMinuteEarly = { ...evening, start: '2027-03-13T00:09:00Z' };
  expect(await sam.attempt('POST', '/time-entries', shift(other, aMinuteEarly))).toEqual(refused);

  const second = await sam.post('/time-entries', shift(other, evening));
  expect(await sam.attempt('PATCH', `/time-entries/${second.id}`, aMinuteEarly)).toEqual(refused);
  await sam.patch(`/time-entries/${second.id}`, { end: '2027-03-13T05:00:00Z' });
});

it('lets new hours take the place of rejected ones, which cannot then be sent again as they are', async () => {
  const { pm, sam, show } = await crewedShow(server);
  const { id } = await sam.post('/time-entries', shift(show));
  await pm.post(`/time-entries/${id}/review`, { status: 'rejected' });
  await sam.post('/time-entries', shift(show));
  expect(await sam.attempt('PATCH', `/time-entries/${id}`, { note: 'Really' })).toEqual(refused);
});

it('stores one of several overlapping entries that arrive at once for different shows', async () => {
  const { pm, sam, show } = await crewedShow(server);
  const shows = [show, await pm.createShow(), await pm.createShow(), await pm.createShow()];
  for (const each of shows.slice(1)) await pm.assign(each, sam);
  for (const day of [10, 11, 12]) {
    const span = { start: `2027-03-${day}T16:00:00Z`, end: `2027-03-${day}T20:00:00Z` };
    const answers = await Promise.all(
      shows.map((each) => sam.attempt('POST', '/time-entries', shift(each, span))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
  }
});

it('keeps and marks an overlap that is already stored, until one of the two is rejected', async () => {
  const { pm, sam, show } = await crewedShow(server);
  const first = await sam.post('/time-entries', shift(show));
  const copyId = await storeCopyOf(server, first);
  const marks = async () =>
    Object.fromEntries((await pm.get('/time-entries')).items.map(({ id, overlap }) => [id, overlap?.id]));
  expect(await marks()).toEqual({ [first.id]: copyId, [copyId]: first.id });

  await sam.patch(`/time-entries/${first.id}`, { start: first.start, breakMinutes: 45 });
  await pm.post(`/time-entries/${copyId}/review`, { status: 'rejected' });
  expect(await marks()).toStrictEqual({ [first.id]: undefined, [copyId]: undefined });
});

it.each([
  ['rejected', ({ pm }, id) => pm.post(`/time-entries/${id}/review`, { status: 'rejected' })],
  ['deleted', ({ sam }, id) => sam.delete(`/time-entries/${id}`)],
  [
    'corrected',
    ({ sam }, id) =>
      sam.patch(`/time-entries/${id}`, { start: '2027-03-13T00:10:00Z', end: '2027-03-13T02:00:00Z' }),
  ],
])('marks the totals that count a stored overlap, until one entry is %s', async (_, settle) => {
  const crew = await crewedShow(server);
  const { pm, sam, show } = crew;
  const later = await pm.createShow({ date: '2027-03-13' });
  await pm.assign(later, sam);
  await sam.post(
    '/time-entries',
    shift(later, { start: '2027-03-13T16:00:00Z', end: '2027-03-13T20:00:00Z' }),
  );
  const copyId = await storeCopyOf(server, await sam.post('/time-entries', shift(show)));
  const marked = async (query = '') => (await pm.get(`/time-totals${query}`)).items[0].overlappingEntries;
  expect([await marked(), await marked('?from=2027-03-13')]).toEqual([2, 0]);
  await settle(crew, copyId);
  expect(await marked()).toBe(0);
});
