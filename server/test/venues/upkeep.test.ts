import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
const pm = await server.owner();
const zonesOf = (city) => pm.get(`/city-zones?city=${encodeURIComponent(city)}`);

test.each([
  ['Dallas', 'America/Chicago'],
  ['Pensacola, FL', 'America/Chicago'],
  ['El Paso, Texas', 'America/Denver'],
  ['knoxville tn', 'America/New_York'],
  ['Yuma, AZ', 'America/Phoenix'],
  ['Saint Louis, MO', 'America/Chicago'],
  ['Saskatoon, SK', 'America/Regina'],
  ['London, ON', 'America/Toronto'],
  ['Perth, WA', 'Australia/Perth'],
  ['Cologne', 'Europe/Berlin'],
  ['Zuerich (CH)', 'Europe/Zurich'],
  ['Amsterdam, NL', 'Europe/Amsterdam'],
  ['Unlisted Creek, Vermont', 'America/New_York'],
  ['Unlisted Creek, TX', null],
  ['Birmingham', null],
  ['SAN', null],
  ['PHL', null],
  ['San Diego', 'America/Los_Angeles'],
  ['Nowhere at all', null],
])('%s is in %s', async (city, timezone) => {
  expect(await zonesOf(city)).toMatchObject({ timezone });
});

test('namesakes of a like size are offered, and a small one is passed over as a guess', async () => {
  expect((await zonesOf('Portland')).choices.slice(0, 2)).toEqual([
    { timezone: 'America/Los_Angeles', place: 'Portland, OR' },
    { timezone: 'America/New_York', place: 'Portland, ME' },
  ]);
  expect(await zonesOf('Paris')).toMatchObject({ timezone: 'Europe/Paris', guessed: true });
  expect(await zonesOf('Paris, TX')).toMatchObject({ timezone: 'America/Chicago', guessed: false });
});

test('a merge keeps days, notes and facts, also a note that was still on its way', async () => {
  const kept = await pm.createVenue({ timezone: 'America/Denver', contacts: 'Pat', capacity: 900 });
  const other = await pm.createVenue({ contacts: 'Lee', powerInfo: '400 A', capacity: 950 });
  const [first, second] = [
    await pm.createShow({ venueId: kept.id }),
    await pm.createShow({ venueId: other.id }),
  ];
  await pm.post(`/shows/${second.id}/schedule-items`, { label: 'Doors', startsAt: '2027-03-13T01:00:00Z' });
  await pm.post(`/venues/${kept.id}/notes`, { showId: first.id, body: 'Cold dock' });
  await pm.post(`/venues/${other.id}/notes`, { showId: second.id, body: 'Steep ramp' });

  const merge = () => pm.post(`/venues/${other.id}/merge`, { intoId: kept.id });
  const merged = await merge();
  expect(merged).toMatchObject({ id: kept.id, contacts: 'Pat\n\nLee', powerInfo: '400 A', capacity: 900 });
  expect(await merge()).toEqual(merged);
  expect((await pm.attempt('GET', `/venues/${other.id}`)).status).toBe(404);
  expect(await pm.get(`/shows/${second.id}`)).toMatchObject({ venueId: kept.id, timezone: 'America/Denver' });
  expect((await pm.get(`/shows/${second.id}/schedule-items`)).items[0].startsAt).toBe(
    '2027-03-13T02:00:00.000Z',
  );

  await pm.post(`/venues/${other.id}/notes`, { showId: second.id, body: 'Written offline' });
  const notes = (await pm.get(`/venues/${kept.id}/notes`)).items.map(({ body }) => body);
  expect(notes.sort()).toEqual(['Cold dock', 'Steep ramp', 'Written offline']);
  expect((await pm.attempt('POST', `/venues/${kept.id}/merge`, { intoId: kept.id })).status).toBe(422);
});

test('a venue is deleted only when it has no day and no note', async () => {
  const show = await pm.createShow();
  const path = `/venues/${show.venueId}`;
  const note = await pm.post(`${path}/notes`, { showId: show.id, body: 'Cold dock' });
  expect((await pm.attempt('DELETE', path)).body.message).toContain('has 1 day');
  await pm.delete(`/shows/${show.id}`);
  expect((await pm.attempt('DELETE', path)).body.message).toContain('has 1 note');
  await pm.delete(`/venue-notes/${note.id}`);
  await pm.delete(path);
  expect((await pm.attempt('GET', path)).status).toBe(404);
});
