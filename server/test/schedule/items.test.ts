import { randomUUID } from 'node:crypto';
import { ITEM_LIMIT } from '@crew/core/schedule/schemas';
import { describe, expect, test } from 'vitest';
import { requireActor } from '../../src/access/actor';
import { writeAs } from '../../src/access/checked-write';
import { lockShow } from '../../src/access/show-locks';
import { changeSchedule, openSchedule } from '../../src/features/schedule/change';
import { serverForFile } from '../support/vitest-server';
import { NOW, ShowDay } from './show-day';

const server = await serverForFile({ now: NOW });

describe('order', () => {
  test('a new or re-timed item takes its place by time and keeps its length', async () => {
    const day = await ShowDay.create(server);
    await day.add('Doors', '19:00');
    await day.add('Load Out', '24:30');
    const check = await day.add('Soundcheck', '16:00-17:00');
    expect(await day.sheet()).toEqual(['16:00-17:00 Soundcheck', '19:00 Doors', '00:30 +1 Load Out']);
    await day.retime(check, '23:30');
    expect(await day.sheet()).toEqual(['19:00 Doors', '23:30-00:30 +1 Soundcheck', '00:30 +1 Load Out']);
    expect((await day.items()).map(({ sortIndex }) => sortIndex)).toEqual([0, 1, 2]);
  });

  test('dragging changes no time or version, outlasts other edits, and sorting undoes it', async () => {
    const day = await ShowDay.create(server);
    const [a, b, c] = [await day.add('A', '9:00'), await day.add('B', '10:00'), await day.add('C', '11:00')];
    await day.pm.put(`/schedule-items/${c.id}/position`, { beforeId: a.id });
    const { items } = await day.pm.put(`/schedule-items/${a.id}/position`, { afterId: b.id });
    expect(items).toEqual([c, b, a].map((item, sortIndex) => ({ ...item, sortIndex })));
    await day.edit(a, { label: 'Arrive' });
    expect(await day.sheet()).toEqual(['11:00 C', '10:00 B', '09:00 Arrive']);
    await day.pm.post(`${day.path}/schedule-sort`);
    expect(await day.sheet()).toEqual(['09:00 Arrive', '10:00 B', '11:00 C']);
  });

  test("an item cannot be placed beside another show's", async () => {
    const day = await ShowDay.create(server);
    const mine = await day.add('A', '9:00');
    const other = await new ShowDay(day.pm, await day.pm.createShow()).add('B', '9:00');
    const place = (body) => day.pm.attempt('PUT', `/schedule-items/${mine.id}/position`, body);
    expect((await place({ beforeId: other.id })).status).toBe(404);
    expect((await place({})).status).toBe(422);
  });
});

describe('two production managers', () => {
  async function twoManagers() {
    const day = await ShowDay.create(server);
    const other = await day.pm.invite('Jo', { role: 'pm' });
    const item = await day.add('Doors', '19:00-20:00');
    const edit = (person, fields) =>
      person.attempt('PATCH', `/schedule-items/${item.id}`, { version: item.version, ...fields });
    return { day, other, item, edit };
  }

  test('edits to different fields both apply', async () => {
    const { day, other, edit } = await twoManagers();
    await Promise.all([edit(day.pm, { label: 'Doors open' }), edit(other, { startsAt: day.at('19:30') })]);
    expect(await day.sheet()).toEqual(['19:30-20:30 Doors open']);
  });

  test('of several edits to one field at once, one wins and the rest get 409 with the current item', async () => {
    const { day, other, edit } = await twoManagers();
    const times = ['19:05', '19:10', '19:15', '19:20', '19:25', '19:30'];
    const answers = await Promise.all(
      times.map((time, index) => edit(index % 2 ? day.pm : other, { startsAt: day.at(time) })),
    );
    const [current] = await day.items();
    const refused = { message: 'Someone else has just changed the start of Doors', current };
    expect(answers.filter(({ status }) => status === 200)).toEqual([{ status: 200, body: current }]);
    expect(answers.filter(({ status }) => status !== 200)).toEqual(
      Array(5).fill({ status: 409, body: refused }),
    );
  });

  test('a retried edit succeeds without a second revision, and a version from the future does not', async () => {
    const { day, edit } = await twoManagers();
    const first = await edit(day.pm, { startsAt: day.at('19:30') });
    expect(await edit(day.pm, { startsAt: day.at('19:30') })).toEqual(first);
    expect((await day.pm.get(`${day.path}/schedule-items`)).revision).toBe(2);
    expect((await edit(day.pm, { label: 'Late', version: 9 })).status).toBe(409);
  });

  test('deleting an item that has changed unseen is refused', async () => {
    const { day, other, item, edit } = await twoManagers();
    const { body: edited } = await edit(other, { note: 'VIPs first' });
    const remove = (version) => day.pm.attempt('DELETE', `/schedule-items/${item.id}`, { version });
    expect(await remove(item.version)).toMatchObject({ status: 409, body: { current: edited } });
    expect((await remove(edited.version)).status).toBe(204);
    expect((await edit(other, { label: 'Gone' })).status).toBe(404);
  });

  test('items added at once each get their own place, and the other sees them live', async () => {
    const { day, other } = await twoManagers();
    const device = await other.connect();
    await Promise.all([9, 3, 7, 1, 5].map((hour) => day.add(`At ${hour}`, `${hour}:00`)));
    const places = (await day.items()).map(({ sortIndex, label }) => `${sortIndex} ${label}`);
    expect(places).toEqual(['0 At 1', '1 At 3', '2 At 5', '3 At 7', '4 At 9', '5 Doors']);
    expect(await device.next('changed', ({ subject }) => subject === 'schedule')).toEqual({
      subject: 'schedule',
      showId: day.show.id,
    });
  });
});

test('stage, note, lock and TBC are kept and cleared, and a locked item can be edited', async () => {
  const day = await ShowDay.create(server);
  const details = { stage: 'Tent', note: 'Two\nlines', locked: true, tbc: true };
  const item = await day.add('Set', '15:00-16:00', details);
  expect(await day.retime(item, '12:00')).toMatchObject({ ...details, startsAt: day.at('12:00') });
  await day.edit(item, { stage: '', note: null, tbc: false, endsAt: null });
  expect(await day.items()).toMatchObject([
    { stage: null, note: null, tbc: false, endsAt: null, locked: true },
  ]);
});

test('bad items are refused in words, and a retried one is added once', async () => {
  const day = await ShowDay.create(server);
  const add = (fields) =>
    day.pm.attempt('POST', `${day.path}/schedule-items`, {
      label: 'Set',
      startsAt: day.at('20:00'),
      ...fields,
    });
  expect(await add({ endsAt: day.at('19:00') })).toEqual({
    status: 422,
    body: { message: 'Set must end after it starts' },
  });
  for (const fields of [{ label: ' ' }, { label: 'a\nb' }, { startsAt: '8pm' }, { note: 'x'.repeat(1001) }]) {
    expect((await add(fields)).status).toBe(422);
  }
  const clientId = randomUUID();
  await Promise.all([add({ clientId }), add({ clientId })]);
  expect(await day.sheet()).toEqual(['20:00 Set']);
});

test('a full schedule refuses one more, and is pushed in as many queries as a short one', async () => {
  // A background job's queries would be counted too.
  await server.context.jobs.stop();
  async function queriesToPush(day) {
    const [first] = await day.items();
    await day.join('Sam', { follows: { itemId: first.id, minutesBefore: 30 } });
    server.queries.length = 0;
    await day.push(first, 5);
    return server.queries.filter((sql) => !/processes|queuedMail/.test(sql)).length;
  }
  const [short, full] = [await ShowDay.create(server), await ShowDay.create(server)];
  await short.add('Only', '9:00');
  const add = Array.from({ length: ITEM_LIMIT }, (_, n) => ({
    id: randomUUID(),
    label: `Act ${n}`,
    startsAt: full.at(`9:${n}`),
  }));
  const { store, tokens, now } = server.context;
  const actor = await requireActor(store.db, await tokens.read(full.pm.token), now());
  await writeAs(server.context, actor, async (work) =>
    changeSchedule(await openSchedule(await lockShow(work, full.show.id)), { cause: 'import', add }),
  );
  await expect(full.add('One more', '9:00')).rejects.toThrow(
    '422 A show can have at most 500 schedule items',
  );
  expect(await queriesToPush(full)).toBe(await queriesToPush(short));
  expect((await full.posts())[0].split('\n')).toHaveLength(ITEM_LIMIT);
});

test("a cancelled show's schedule refuses every edit until it is reinstated", async () => {
  const day = await ShowDay.create(server);
  const [a, b] = [await day.add('A', '9:00'), await day.add('B', '10:00')];
  const { shiftId } = await day.push(b, 5);
  await day.change({ status: 'cancelled' });
  for (const write of [
    () => day.add('C', '11:00'),
    () => day.retime(a, '8:00'),
    () => day.push(a, 5),
    () => day.pm.post(`/schedule-shifts/${shiftId}/undo`),
    () => day.pm.put(`/schedule-items/${a.id}/position`, { afterId: b.id }),
    () => day.pm.post(`${day.path}/schedule-sort`),
    () => day.pm.delete(`/schedule-items/${a.id}`),
  ]) {
    await expect(write()).rejects.toThrow('422 This show is cancelled');
  }
  await day.change({ status: 'confirmed' });
  await day.pm.delete(`/schedule-items/${a.id}`);
  expect(await day.sheet()).toEqual(['10:05 B']);
});
