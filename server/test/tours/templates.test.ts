import { randomUUID } from 'node:crypto';
import { describeRetiedCalls } from '@crew/core/schedule-files/removals';
import { expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });

/** A show with its own names for things, and a template of Load In, Soundcheck and Doors. */
async function showAndTemplate() {
  const model = await ShowDay.create(server, { date: '2027-03-05' });
  await model.add('Load In', '8:00');
  await model.add('Soundcheck', '16:00');
  await model.add('Doors', '19:00');
  const { id } = await model.pm.post('/templates', { name: 'Club day', showId: model.show.id });
  const day = new ShowDay(model.pm, await model.pm.createShow());
  const send = (action: string, body = {}) =>
    day.pm.post(`/templates/${id}/${action}`, { showIds: [day.show.id], ...body });
  const follow = async (name: string, label: string, time: string) =>
    day.join(name, { follows: { itemId: (await day.add(label, time)).id, minutesBefore: 30 } });
  return { day, send, follow };
}

test('"Load-in" is Load In and "Sound check" is Soundcheck, so their calls move with them', async () => {
  const { day, send, follow } = await showAndTemplate();
  await follow('Ali', 'Load-in', '9:00');
  await follow('Sam', 'Sound check', '15:00');
  expect(await send('uses', { removeOthers: true })).toEqual({ added: 1, changed: 2, removed: 0 });
  expect(await day.calls()).toEqual(['07:30 Ali', '15:30 Sam']);

  const rows = [{ label: 'LOADIN', start: 7 * 60 }];
  expect(await day.pm.post(`${day.path}/schedule-imports`, { rows })).toMatchObject({ added: 0, changed: 1 });
});

test('removing other items does what its preview said, and leaves every call following an item', async () => {
  const { day, send, follow } = await showAndTemplate();
  await follow('Ali', 'Get in', '9:00');
  await follow('Sam', 'Radio visit', '14:00');

  const [preview] = (await send('previews')).items;
  expect(preview).toMatchObject({ showId: day.show.id, added: 3, changed: 0, removed: 2 });
  expect(
    preview.removals.map((removal) => [removal.label, ...describeRetiedCalls(removal, day.show, 24)]),
  ).toEqual([
    ['Get in', '1 call will move from 08:30 to 07:30 (30 min before Load In)'],
    ['Radio visit', '1 call will stay at 13:30 (2 h 30 min before Soundcheck)'],
  ]);
  expect(await day.sheet()).toEqual(['09:00 Get in', '14:00 Radio visit']);

  await day.add('Lunch', '12:00');
  const removeIds = preview.removals.map(({ id }) => id);
  expect(await send('uses', { removeIds })).toEqual({ added: 3, changed: 0, removed: 2 });
  expect(await day.sheet()).toContain('12:00 Lunch');
  expect(await day.calls()).toEqual(['07:30 Ali', '13:30 Sam']);
  await day.push((await day.items())[0], 20);
  expect(await day.calls()).toEqual(['07:50 Ali', '13:50 Sam']);
});

test('tries of one save that arrive together make one template', async () => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  const input = { name: 'Club day', showId: day.show.id, clientId: randomUUID() };
  const tries = await Promise.all(
    Array.from({ length: 10 }, () => day.pm.attempt('POST', '/templates', input)),
  );
  expect(tries.map(({ status }) => status)).toEqual(Array(10).fill(200));
  expect((await day.pm.get('/templates')).items).toHaveLength(1);
});
