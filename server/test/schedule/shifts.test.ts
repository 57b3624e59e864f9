import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { NOW, ShowDay } from './show-day';

const server = await serverForFile({ now: NOW });
const undo = (day, shift) => day.pm.post(`/schedule-shifts/${shift.shiftId}/undo`);

async function evening() {
  const day = await ShowDay.create(server);
  await day.add('Dinner', '17:00');
  const doors = await day.add('Doors', '19:00');
  const headliner = await day.add('Headliner', '21:15-22:45');
  const curfew = await day.add('Curfew', '23:00', { locked: true });
  await day.add('Load Out', '24:30');
  return { day, doors, headliner, curfew };
}

test('a push moves that item and the later unlocked ones, their calls with them, in one post', async () => {
  const { day, doors } = await evening();
  await day.join('Sam', { follows: { itemId: doors.id, minutesBefore: 30 } });
  await day.join('Ali', { callTime: day.at('20:00') });
  const { items } = await day.push(doors, 20);
  expect(items.map(({ label }) => label)).toEqual(['Doors', 'Headliner', 'Load Out']);
  expect(await day.sheet()).toEqual([
    '17:00 Dinner',
    '19:20 Doors',
    '21:35-23:05 Headliner',
    '23:00 Curfew',
    '00:50 +1 Load Out',
  ]);
  expect(await day.calls()).toEqual(['18:50 Sam', '20:00 Ali']);
  expect(await day.posts()).toEqual([
    'Doors moved 7:00 PM to 7:20 PM\nHeadliner moved 9:15 PM to 9:35 PM\nLoad Out moved 12:30 AM to 12:50 AM',
  ]);
});

test('pushing the main stage leaves the Tent, unless it is widened', async () => {
  const day = await ShowDay.create(server);
  const first = await day.add('Opener', '14:00', { stage: 'Main' });
  await day.add('DJ', '15:00', { stage: 'Tent' });
  await day.add('Closer', '16:00', { stage: 'Main' });
  await day.push(first, 20);
  expect(await day.sheet()).toEqual(['14:20 Opener', '15:00 DJ', '16:20 Closer']);
  await day.push(first, -10, { allStages: true });
  expect(await day.sheet()).toEqual(['14:10 Opener', '14:50 DJ', '16:10 Closer']);
});

test('a retried push of 20 minutes never becomes 40, at once or after a cancellation', async () => {
  const { day, doors } = await evening();
  const clientId = randomUUID();
  const answers = await Promise.all([1, 2, 3, 4].map(() => day.push(doors, 20, { clientId })));
  await day.change({ status: 'cancelled' });
  answers.push(await day.push(doors, 20, { clientId }));
  expect(answers).toEqual(Array(5).fill(answers[0]));
  expect(await day.sheet()).toContain('19:20 Doors');
});

test("two pushes at once add up, and one member's client id does not replay another's", async () => {
  const { day, doors } = await evening();
  const jo = new ShowDay(await day.pm.invite('Jo', { role: 'pm' }), day.show);
  const clientId = randomUUID();
  await Promise.all([day.push(doors, 20, { clientId }), jo.push(doors, 5, { clientId })]);
  expect(await day.sheet()).toContain('19:25 Doors');
});

test('undo happens once, takes back a post that is seconds old, and is not redone by a retry', async () => {
  const { day, doors } = await evening();
  const before = await day.sheet();
  const clientId = randomUUID();
  const shift = await day.push(doors, 200, { clientId });
  await Promise.all([undo(day, shift), undo(day, shift)]);
  await day.push(doors, 200, { clientId });
  expect(await day.sheet()).toEqual(before);
  expect(await day.posts()).toEqual([]);
});

test('a later undo posts, and moves only what the push moved', async () => {
  const { day, doors, headliner, curfew } = await evening();
  const shift = await day.push(headliner, 20);
  await day.add('Encore', '22:55');
  await day.edit(curfew, { locked: false });
  await day.edit(headliner, { locked: true });
  await day.pm.delete(`/schedule-items/${shift.items[1].id}`);
  await day.pm.delete(`/schedule-items/${doors.id}`);
  server.clock.advance({ minutes: 1 });
  await undo(day, shift);
  expect(await day.sheet()).toEqual([
    '17:00 Dinner',
    '21:15-22:45 Headliner',
    '22:55 Encore',
    '23:00 Curfew',
  ]);
  expect((await day.posts())[1]).toBe('Headliner moved 9:35 PM to 9:15 PM');
});

test('undo does not overwrite a time that has changed since', async () => {
  const { day, doors, headliner } = await evening();
  const shift = await day.push(doors, 20);
  await day.retime(headliner, '21:00');
  await expect(undo(day, shift)).rejects.toThrow('409 Headliner has moved again since that push');
  expect(await day.sheet()).toContain('19:20 Doors');
});

test('an edit based on the time before a push conflicts', async () => {
  const { day, doors } = await evening();
  await day.push(doors, 20);
  const edit = { startsAt: day.at('18:00'), version: doors.version };
  expect((await day.pm.attempt('PATCH', `/schedule-items/${doors.id}`, edit)).status).toBe(409);
});

test('a push that can move nothing says why', async () => {
  const { day, doors, curfew } = await evening();
  await expect(day.push(curfew, 5, { onlyThisItem: true })).rejects.toThrow('422 Curfew is locked');
  await expect(day.push({ id: randomUUID() }, 5)).rejects.toThrow('404');
  for (const minutes of [0, 1.5, 1441, -1441]) await expect(day.push(doors, minutes)).rejects.toThrow('422');
});

test('any push over a clock change keeps lengths and locks, and its undo restores times and dragged order', async () => {
  const pm = await server.owner();
  const entry = fc.record({
    start: fc.nat(12),
    length: fc.nat(3),
    locked: fc.boolean(),
    stage: fc.constantFrom(null, 'Main'),
  });
  const nights = fc.constantFrom('2027-03-14T05:00:00Z', '2027-11-07T04:00:00Z');
  const pushes = fc.integer({ min: -300, max: 300 }).filter(Boolean);
  const runs = fc.asyncProperty(
    nights,
    fc.array(entry, { minLength: 2, maxLength: 6 }),
    pushes,
    async (night, entries, minutes) => {
      const day = new ShowDay(pm, await pm.createShow({ date: night.slice(0, 10) }));
      const time = (halfHours) => new Date(Date.parse(night) + halfHours * 1_800_000).toISOString();
      const added = [];
      for (const { start, length, ...fields } of [{ ...entries[0], locked: false }, ...entries.slice(1)]) {
        const times = { startsAt: time(start), endsAt: length ? time(start + length) : null };
        added.push(await pm.post(`${day.path}/schedule-items`, { label: 'Set', ...times, ...fields }));
      }
      const [from, dragged] = added;
      const { items: before } = await pm.put(`/schedule-items/${dragged.id}/position`, { beforeId: from.id });

      const shift = await day.push(from, minutes);
      const after = await day.items();
      for (const item of before) {
        const moves =
          !item.locked && item.startsAt >= from.startsAt && (!from.stage || item.stage === from.stage);
        const shifted = (text) =>
          text && new Date(Date.parse(text) + (moves ? minutes * 60_000 : 0)).toISOString();
        const times = { startsAt: shifted(item.startsAt), endsAt: shifted(item.endsAt) };
        expect(after.find(({ id }) => id === item.id)).toMatchObject(times);
      }
      await undo(day, shift);
      expect(await day.items()).toEqual(before.map((item) => ({ ...item, version: expect.any(Number) })));
    },
  );
  await fc.assert(runs, { seed: 8, numRuns: 24 });
});

test('a push that names its revision is repeated harmlessly, and never lands on a schedule that has changed', async () => {
  const day = await ShowDay.create(server);
  const doors = await day.add('Doors', '19:00');
  const push = { clientId: crypto.randomUUID(), revision: 1 };
  const { shiftId } = await day.push(doors, 20, push);
  expect(await day.push(doors, 20, push)).toMatchObject({ shiftId });
  await expect(day.push(doors, 20, { revision: 1 })).rejects.toThrow('409 Nothing was pushed');
  expect(await day.sheet()).toEqual(['19:20 Doors']);
});
