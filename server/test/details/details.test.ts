import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { createTour } from './tour';

const server = await serverForFile({ now: '2027-03-01T12:00:00Z' });
const read = async (person, day, field = 'label') =>
  (await person.get(`/shows/${day.id}/details`)).items.map((detail) => detail[field]);

test('each person reads the details of their audience, which is the party unless it is widened', async () => {
  const { pm, traveller, local, tour, days } = await createTour(server);
  const add = (fields) => pm.post(`/shows/${days[1].id}/details`, { text: 'Something', ...fields });
  const hotel = await add({ label: 'Hotel' });
  await add({ label: 'Wi-Fi', audience: 'crew' });
  await add({ label: 'Parking', audience: 'guests' });
  await add({ label: 'Catering', audience: 'guests', text: ' ' });

  expect(hotel.audience).toBe('party');
  expect(await read(pm, days[1])).toEqual(['Hotel', 'Wi-Fi', 'Parking', 'Catering']);
  expect(await read(traveller, days[1])).toEqual(['Hotel', 'Wi-Fi', 'Parking']);
  expect(await read(local, days[1])).toEqual(['Wi-Fi', 'Parking']);
  for (const query of [`tourId=${tour.id}`, `among=${days.map(({ id }) => id)}`]) {
    expect((await local.get(`/day-details?${query}`)).items).toEqual([
      { showId: days[1].id, details: (await local.get(`/shows/${days[1].id}/details`)).items },
    ]);
  }

  await pm.patch(`/details/${hotel.id}`, { audience: 'crew' });
  expect(await read(local, days[1])).toEqual(['Hotel', 'Wi-Fi', 'Parking']);
});

test('a show outside any tour has no party, so its party details are for managers', async () => {
  const { pm, traveller } = await createTour(server);
  const show = await pm.createShow();
  await pm.assign(show, traveller);
  await pm.post(`/shows/${show.id}/details`, { label: 'Hotel', text: 'The Alder' });
  expect(await read(traveller, show)).toEqual([]);
});

test('a hotel is on each of its nights, for the same audience, and its changes reach them all', async () => {
  const { pm, traveller, local, tour, days } = await createTour(server);
  await pm.post(`/shows/${days[1].id}/details`, { label: 'Hotel', text: '' });
  const hotel = await pm.post(`/shows/${days[0].id}/details`, {
    label: 'Hotel',
    text: 'The Alder',
    nights: 2,
  });
  const texts = async (person) =>
    (await person.get(`/day-details?tourId=${tour.id}`)).items.map(({ details }) =>
      details.map(({ text }) => text),
    );
  expect(await texts(pm)).toEqual([['The Alder'], ['The Alder'], []]);
  expect(await texts(traveller)).toEqual([['The Alder'], ['The Alder'], []]);
  expect(await texts(local)).toEqual([[]]);

  const phone = await local.connect();
  await pm.patch(`/details/${hotel.id}`, { audience: 'crew' });
  await phone.next('changed', ({ subject }) => subject === 'details');
  expect(await texts(local)).toEqual([['The Alder']]);

  await pm.patch(`/details/${hotel.id}`, { nights: 1 });
  await phone.next('changed', ({ subject }) => subject === 'details');
  expect(await texts(pm)).toEqual([['The Alder'], [''], []]);
});

test('a template and a duplicate carry labels and audiences, and never a text', async () => {
  const { pm, days } = await createTour(server);
  const [source, filled, empty] = days;
  await pm.post(`/shows/${source.id}/schedule-items`, { label: 'Doors', startsAt: '2027-03-12T23:00:00Z' });
  await pm.post(`/shows/${source.id}/details`, { label: 'Wi-Fi', text: 'Backstage', audience: 'crew' });
  await pm.post(`/shows/${source.id}/details`, { label: 'Hotel', text: 'The Alder' });
  await pm.post(`/shows/${filled.id}/details`, { label: 'wifi', text: 'Stage door' });
  const template = await pm.post('/templates', { name: 'Club day', showId: source.id });
  for (let use = 0; use < 2; use += 1) {
    await pm.post(`/templates/${template.id}/uses`, { showIds: [filled.id, empty.id] });
  }
  const copy = await pm.post(`/shows/${source.id}/duplicates`, {
    venueId: source.venueId,
    date: '2027-04-01',
    status: 'draft',
  });

  expect(await read(pm, filled, 'text')).toEqual(['Stage door', '']);
  for (const day of [empty, copy]) {
    expect((await pm.get(`/shows/${day.id}/details`)).items).toMatchObject([
      { label: 'Wi-Fi', text: '', audience: 'crew' },
      { label: 'Hotel', text: '', audience: 'party' },
    ]);
  }
});

test('the last visit is the latest earlier show at the venue that has details and was not cancelled', async () => {
  const pm = await server.owner();
  const { id: venueId } = await pm.createVenue();
  async function visit(date, text, fields = {}) {
    const show = await pm.createShow({ venueId, date, ...fields });
    await pm.post(`/shows/${show.id}/details`, { label: 'Wi-Fi', text });
    return show;
  }
  await visit('2025-01-01', 'Oldest');
  await visit('2026-01-01', 'Last');
  await visit('2026-06-01', '');
  await visit('2026-07-01', 'Cancelled', { status: 'cancelled' });
  await visit('2026-08-01', 'Elsewhere', { venueId: undefined });
  await visit('2028-01-01', 'Later');
  const today = await visit('2027-03-12', 'Today');
  expect((await pm.get(`/shows/${today.id}/last-visit-details`)).items).toMatchObject([
    { text: 'Last', date: '2026-01-01' },
  ]);
});

test('a hotel keeps its other nights when its first day is deleted', async () => {
  const { pm, traveller, days } = await createTour(server);
  await pm.post(`/shows/${days[0].id}/details`, { label: 'Hotel', text: 'The Alder', nights: 3 });
  await pm.post(`/shows/${days[1].id}/details`, { label: 'Hotel', text: '' });

  await pm.delete(`/shows/${days[0].id}`);
  expect((await pm.get(`/shows/${days[1].id}/details`)).items).toMatchObject([
    { text: 'The Alder', date: '2027-03-13', nights: 2 },
  ]);
  expect(await read(traveller, days[2], 'text')).toEqual(['The Alder']);
});
