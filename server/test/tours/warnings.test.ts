import { expect, test } from 'vitest';
import { insertAll } from '../../src/store/insert-all';
import { NOW } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });

test(
  '20 people on 200 shows of one date are each warned of, in a list of bounded length',
  { timeout: 120_000 },
  async () => {
    const pm = await server.owner();
    const date = '2027-03-12';
    const tour = await pm.post('/tours', { name: 'Everywhere', startDate: date, endDate: date });
    const venueId = (await pm.createVenue()).id;
    const shows = [];
    while (shows.length < 200) shows.push(await pm.createShow({ tourId: tour.id, venueId }));
    const crew = [];
    while (crew.length < 20) {
      crew.push(await pm.post('/members', { email: `hand${crew.length}@example.com`, role: 'crew' }));
    }
    const calls = shows.flatMap(({ id: showId }) =>
      crew.map(({ id: memberId }) => ({
        id: crypto.randomUUID(),
        showId,
        memberId,
        role: 'Hand',
        callTime: `${date}T14:00:00.000Z`,
      })),
    );
    await server.context.store.write((tx) => insertAll(tx.db, 'assignments', calls).execute());

    const ofTour = (await pm.get(`/tours/${tour.id}/crew-warnings`)).items;
    expect(ofTour).toHaveLength(200 * 50);
    expect(new Set(ofTour.map(({ showId }) => showId)).size).toBe(200);
    const ofShow = (await pm.get(`/shows/${shows[0].id}/crew-warnings`)).items;
    expect(ofShow).toHaveLength(20 * 3);
    expect(new Set(ofShow.map(({ memberId }) => memberId)).size).toBe(20);
  },
);
