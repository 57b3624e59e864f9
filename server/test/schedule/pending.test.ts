import { randomUUID } from 'node:crypto';
import {
  pendingAdd,
  pendingEdit,
  pendingPlace,
  pendingPush,
  pendingRemoval,
  withPendingEdits,
} from '@crew/core/schedule/pending';
import { addMinutes } from '@crew/core/time/instants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { NOW, ShowDay } from './show-day';

const server = await serverForFile({ now: NOW });

function send(person, { kind, showId, itemId, body }: any) {
  const [method, path] = {
    add: ['POST', `/shows/${showId}/schedule-items`],
    edit: ['PATCH', `/schedule-items/${itemId}`],
    remove: ['DELETE', `/schedule-items/${itemId}`],
    place: ['PUT', `/schedule-items/${itemId}/position`],
    push: ['POST', `/shows/${showId}/schedule-shifts`],
  }[kind];
  return person.attempt(method, path, body);
}

const itemsOf = async ({ pm }, show) => (await pm.get(`/shows/${show.id}/schedule-items`)).items;
const unversioned = (items) => items.map((item) => ({ ...item, version: 0 }));

test("one person's queued edits, sent twice each and then again, give the schedule that they were shown", async () => {
  const day = await ShowDay.create(server);
  const author = { orgId: day.pm.orgId, userId: (await day.pm.get('/me')).user.id };
  const step = fc.record({
    kind: fc.constantFrom('add', 'retime', 'rename', 'remove', 'place', 'push'),
    one: fc.nat(),
    other: fc.nat(),
    minutes: fc.constantFrom(-45, -5, 5, 20, 90),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
    const show = await day.pm.createShow({ venueId: day.show.venueId });
    const times = { startsAt: day.at('12:00'), endsAt: day.at('13:00') };
    await day.pm.post(`/shows/${show.id}/schedule-items`, { ...times, label: 'Lunch' });
    const saved = await itemsOf(day, show);
    const queue = [];
    for (const { kind, one, other, minutes } of steps) {
      const shown = withPendingEdits(saved, queue);
      const item = shown[one % shown.length];
      const startsAt = addMinutes(item?.startsAt ?? times.startsAt, minutes);
      const id = randomUUID();
      const edit = {
        add: () => pendingAdd(author, show.id, { label: 'Cue', startsAt }, id),
        retime: () => pendingEdit(item, { startsAt }, id),
        rename: () => pendingEdit(item, { label: `Cue ${other}` }, id),
        remove: () => pendingRemoval(item),
        place: () => pendingPlace(shown, item, shown[other % shown.length], id),
        push: () => pendingPush(show.id, shown, { fromItemId: item.id, minutes }, id),
      }[item ? kind : 'add']();
      queue.push(JSON.parse(JSON.stringify(edit)));
    }
    const shown = unversioned(withPendingEdits(saved, queue));

    for (const [at, edit] of queue.entries()) {
      expect((await send(day.pm, edit)).status).toBeLessThan(300);
      // The answer is lost, so the edit is still queued when the schedule arrives with it.
      expect(unversioned(withPendingEdits(await itemsOf(day, show), queue.slice(at)))).toEqual(shown);
      expect((await send(day.pm, edit)).status).toBe(edit.kind === 'remove' ? 404 : 200);
    }
    for (const edit of queue) await send(day.pm, edit);
    expect(unversioned(await itemsOf(day, show))).toEqual(shown);
  });
  await fc.assert(property, { seed: 15, numRuns: 12 });
});

test("a queued retime, push or deletion does not overwrite someone else's change", async () => {
  const day = await ShowDay.create(server);
  const ana = await day.pm.invite('Ana', { role: 'pm' });
  const doors = await day.add('Doors', '19:00');
  const mine = pendingEdit(doors, { startsAt: day.at('19:15') }, randomUUID());
  const [shown] = withPendingEdits([doors], [mine]);
  await send(day.pm, mine);
  await ana.patch(`/schedule-items/${doors.id}`, { startsAt: day.at('20:00'), version: 2 });

  for (const edit of [
    pendingEdit(shown, { startsAt: day.at('19:30') }, randomUUID()),
    pendingPush(day.show.id, [shown], { fromItemId: doors.id, minutes: 20 }, randomUUID()),
    pendingRemoval(shown),
  ]) {
    expect((await send(day.pm, edit)).status).toBe(409);
  }
  expect((await send(day.pm, pendingEdit(shown, { note: 'Early entry' }, randomUUID()))).status).toBe(200);
  expect(await itemsOf(day, day.show)).toMatchObject([{ startsAt: day.at('20:00'), note: 'Early entry' }]);
});
