import { expect, it } from 'vitest';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: '2027-03-01T12:00:00Z' });

it('searches by name and city, ignoring case and accents, with no wildcards', async () => {
  const pm = await server.owner();
  await pm.createVenue({ name: 'Théâtre du Quai', city: 'Montréal' });
  await pm.createVenue({ name: '100% Club', city: 'Malmø' });
  const found = async (words) =>
    (await pm.get(`/venues?search=${encodeURIComponent(words)}`)).items.map((venue) => venue.name);
  expect(await found('MONTREAL theatre')).toEqual(['Théâtre du Quai']);
  expect(await found('malmo')).toEqual(['100% Club']);
  expect(await found('%')).toEqual(['100% Club']);
  expect(await found('_')).toEqual([]);
  await pm.createVenue({ name: 'St. Paul’s K-17', city: 'Berlin' });
  for (const typed of ['st pauls', 'k17', "paul's k 17"])
    expect(await found(typed)).toEqual(['St. Paul’s K-17']);
});

it('pages in name order without a gap or a repeat, and refuses a made-up cursor', async () => {
  const pm = await server.owner();
  for (const name of ['Echo', 'alpha', 'Delta', 'alpha', 'Charlie']) await pm.createVenue({ name });
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await pm.get(`/venues?limit=2&cursor=${cursor}`);
    names.push(...page.items.map((venue) => venue.name));
    cursor = page.nextCursor;
  }
  expect(names).toEqual(['alpha', 'alpha', 'Charlie', 'Delta', 'Echo']);
  expect((await pm.attempt('GET', '/venues?cursor=nonsense')).status).toBe(422);
});

it('an edit changes only what it names, and a blank clears a field', async () => {
  const pm = await server.owner();
  const venue = await pm.createVenue({ capacity: 1800, powerInfo: '400 A' });
  expect(await pm.patch(`/venues/${venue.id}`, { name: 'Pier Hall', powerInfo: ' ' })).toEqual({
    ...venue,
    name: 'Pier Hall',
    powerInfo: null,
  });
  expect((await pm.attempt('PATCH', `/venues/${venue.id}`, { timezone: 'Chicago' })).body.message).toMatch(
    /time zone/,
  );
});

it('notes stay with the venue, newest first, for every member, also once their show is deleted', async () => {
  const pm = await server.owner();
  const [author, reader] = [await pm.invite('Sam'), await pm.invite('Robin')];
  const show = await pm.createShow();
  await pm.assign(show, author);
  const path = `/venues/${show.venueId}/notes`;
  const first = await author.post(path, { showId: show.id, body: 'The dock floods' });
  server.clock.advance({ minutes: 1 });
  await author.post(path, { showId: show.id, body: 'Bring long cable' });
  await pm.delete(`/shows/${show.id}`);

  expect((await reader.get(path)).items).toMatchObject([
    { body: 'Bring long cable', authorName: 'Sam', showDate: '2027-03-12', showId: null },
    { body: 'The dock floods' },
  ]);
  expect((await pm.attempt('DELETE', `/venue-notes/${first.id}`)).status).toBe(403);
  await author.delete(`/venue-notes/${first.id}`);
  expect((await reader.get(path)).items).toHaveLength(1);
});

it('refuses a note from a show at another venue', async () => {
  const pm = await server.owner();
  const [show, elsewhere] = [await pm.createShow(), await pm.createVenue()];
  expect(
    (await pm.attempt('POST', `/venues/${elsewhere.id}/notes`, { showId: show.id, body: 'x' })).status,
  ).toBe(422);
});
