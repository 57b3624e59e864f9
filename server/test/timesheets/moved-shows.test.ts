import { expect, it } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { crewedShow, shift } from './support';

const server = await serverForFile({ now: '2027-03-14T12:00:00Z' });
const asWorked = { showDate: '2027-03-12', timezone: 'America/Chicago', venueName: 'Harbour Hall' };
const asMoved = { showDate: '2027-05-22', timezone: 'Europe/London', venueName: 'The Granary' };

async function move(pm, show) {
  const venue = await pm.post('/venues', { name: 'The Granary', city: 'Leeds', timezone: 'Europe/London' });
  await pm.patch(`/shows/${show.id}`, { date: '2027-05-22', venueId: venue.id });
}

it('an entry keeps its date, venue and zone through a move and an edit, unless it is retimed to the new date', async () => {
  const { pm, sam, show } = await crewedShow(server);
  const entry = await sam.post('/time-entries', shift(show));
  await move(pm, show);
  expect((await pm.get('/time-entries')).items).toEqual([entry]);
  expect((await pm.get('/time-totals?from=2027-03-12&to=2027-03-12')).items).toHaveLength(1);

  const edit = (fields) => sam.patch(`/time-entries/${entry.id}`, fields);
  expect(await edit(shift(show, { start: '2027-03-12T17:00:00Z' }))).toMatchObject(asWorked);
  expect(await edit({ start: '2027-05-22T09:00:00Z', end: '2027-05-22T17:00:00Z' })).toMatchObject(asMoved);
});

it('hours that waited on a device keep a day that the show has had, and no other', async () => {
  const { pm, sam, show } = await crewedShow(server);
  await move(pm, show);
  const waited = await sam.post('/time-entries', shift(show, { workedOn: asWorked }));
  expect(waited).toMatchObject(asWorked);
  await sam.delete(`/time-entries/${waited.id}`);
  const workedOn = { ...asWorked, showDate: '2027-01-01' };
  expect(await sam.post('/time-entries', shift(show, { workedOn }))).toMatchObject(asMoved);
});
