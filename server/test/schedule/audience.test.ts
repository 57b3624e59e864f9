import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { NOW, ShowDay } from './show-day';

const server = await serverForFile({ now: NOW });

test('an item for others is still given to everyone on the day', async () => {
  const day = await ShowDay.create(server);
  const [sam, ana] = [await day.join('Sam Lee'), await day.join('Ana Ruiz')];
  const { memberId } = sam.assignment;
  await day.add('Line check', '15:00', { departments: ['Audio'], memberIds: [memberId, memberId] });
  await day.add('Doors', '19:00');
  expect((await ana.get(`${day.path}/schedule-items`)).items).toMatchObject([
    { label: 'Line check', departments: ['Audio'], memberIds: [memberId] },
    { label: 'Doors', departments: [], memberIds: [], from: null, to: null, endTimezone: null },
  ]);
});

test("an item cannot name another organisation's member", async () => {
  const [day, other] = [await ShowDay.create(server), await ShowDay.create(server)];
  const { memberId } = (await other.join('Sam Lee')).assignment;
  const item = { label: 'Focus', startsAt: day.at('14:00'), memberIds: [memberId] };
  expect((await day.pm.attempt('POST', `${day.path}/schedule-items`, item)).status).toBe(404);
  expect(await day.items()).toEqual([]);
});

test('the same list in another order is no edit, and a different one conflicts', async () => {
  const day = await ShowDay.create(server);
  const item = await day.add('Focus', '14:00');
  const patch = (departments) =>
    day.pm.attempt('PATCH', `/schedule-items/${item.id}`, { version: 1, departments });
  await patch(['Lighting', 'Video']);
  expect((await patch(['Video', 'Lighting'])).status).toBe(200);
  expect((await patch(['Audio'])).status).toBe(409);
  expect(await day.items()).toMatchObject([{ version: 2, departments: ['Lighting', 'Video'] }]);
});
