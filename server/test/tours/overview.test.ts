import { addDays } from '@crew/core/time/dates';
import type { KyselyPlugin } from 'kysely';
import { expect, test } from 'vitest';
import type { Actor } from '../../src/access/actor';
import { listTourOverview } from '../../src/features/tours/overview';
import { listTourWarnings } from '../../src/features/tours/warnings';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });

test('a tour’s overview has each day’s items and head count, and takes no more queries as the tour grows', async () => {
  const pm = await server.owner();
  const sam = await pm.invite('Sam');
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-12', endDate: '2027-03-12' });
  const days: ShowDay[] = [];
  async function queriesAt(length: number) {
    while (days.length < length) {
      const day = new ShowDay(
        pm,
        await pm.createShow({ tourId: tour.id, date: addDays('2027-03-12', days.length) }),
      );
      await day.add('Bus', '9:00-11:00', { from: 'Hotel', to: 'Venue' });
      await pm.assign(day.show, sam, { callTime: day.at('9:00') });
      days.push(day);
    }
    let count = 0;
    const counter: KyselyPlugin = {
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => (count++, result),
    };
    const db = server.context.store.db.withPlugin(counter);
    const actor = { orgId: tour.orgId, role: 'owner' } as Actor;
    await listTourOverview(db, actor, tour.id, { limit: 200 });
    await listTourWarnings(db, actor, tour.id, new Date(NOW));
    return count;
  }
  const few = await queriesAt(2);
  expect(few).toBeGreaterThan(0);
  expect(await queriesAt(8)).toBe(few);

  const empty = await pm.createShow({ tourId: tour.id, date: '2027-04-01' });
  const mark = expect.any(String);
  const { items: overview } = await pm.get(`/tours/${tour.id}/overview`);
  expect(overview).toEqual([
    ...(await Promise.all(
      days.map(async (day) => ({ showId: day.show.id, mark, items: await day.items(), crewCount: 1 })),
    )),
    { showId: empty.id, mark, items: [], crewCount: 0 },
  ]);

  // A stamp raises no revision, and is still sent to a caller that holds the day.
  const [stamped] = await days[1].items();
  await pm.patch(`/schedule-items/${stamped.id}/stamps`, { happenedAt: NOW });
  await days[2].add('Encore', '22:00');
  const again = await pm.get(`/tours/${tour.id}/overview?held=${overview.map((day) => day.mark).join()}`);
  expect(again.items.map(({ crewCount }) => crewCount)).toEqual(overview.map(({ crewCount }) => crewCount));
  expect(again.items.flatMap(({ items }) => (items ? [items] : []))).toEqual([
    await days[1].items(),
    await days[2].items(),
  ]);
});
