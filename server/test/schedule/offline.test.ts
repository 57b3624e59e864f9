import { randomUUID } from 'node:crypto';
import { pendingEdit, pendingRemoval, pendingUndo } from '@crew/core/schedule/pending';
import { formatTime } from '@crew/core/time/format';
import { addMinutes } from '@crew/core/time/instants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { Phone } from './phone';
import { NOW, ShowDay } from './show-day';

const server = await serverForFile({ now: NOW });

async function evening(day: ShowDay) {
  await day.add('Soundcheck', '16:00-17:00');
  await day.add('Doors', '19:00');
  await day.add('Headliner', '21:00-22:30');
  return day;
}

test('a queue survives a restart and a lost answer, and makes one post and one notification', async () => {
  const day = await evening(await ShowDay.create(server));
  const device = await (await day.join('Sam')).connect();
  const heard = [];
  device.socket.on('notification', ({ kind, body }) => kind === 'time-change' && heard.push(body));
  const phone = await Phone.of(server, day.pm, day);
  await phone.edit(phone.item('Doors'), { startsAt: day.at('19:30') });
  await phone.push(phone.item('Doors'), 20);
  await phone.queue(pendingUndo(phone.author, await phone.push(phone.item('Headliner'), 45, 'Rain')));
  await phone.add('Bus', day.at('23:30'));
  await phone.queue(pendingRemoval(phone.item('Soundcheck')));
  const shown = phone.shown.map(({ startsAt }) => startsAt);
  await phone.restart();
  await phone.findSignal(1);

  const post = 'Doors moved 7:00 PM to 7:50 PM\nHeadliner moved 9:00 PM to 9:20 PM';
  expect(phone.outbox.entries).toEqual([]);
  expect(phone.calls).toBe(2);
  expect(await day.sheet()).toEqual(['19:50 Doors', '21:20-22:50 Headliner', '23:30 Bus']);
  expect(phone.saved.map(({ startsAt }) => startsAt)).toEqual(shown);
  expect(await day.posts()).toEqual([post]);
  expect((await day.thread()).messages.filter(({ kind }) => kind === 'announcement')).toEqual([]);
  await expect.poll(() => heard).toEqual([post]);
});

test('an edit that waited over an hour is held, and one that is refused or malformed stops no other', async () => {
  const day = await evening(await ShowDay.create(server));
  const phone = await Phone.of(server, day.pm, day);
  await phone.edit(phone.item('Soundcheck'), { startsAt: day.at('15:00') });
  phone.clock += 61 * 60_000;
  const doors = phone.item('Doors');
  await phone.edit(doors, { startsAt: day.at('19:30') });
  await phone.edit(doors, { label: '' });
  await phone.edit(phone.item('Headliner'), { startsAt: day.at('21:15') });
  await day.retime(doors, '18:45');
  await phone.findSignal();

  expect(phone.outbox.entries.map(({ refusal }) => refusal.status)).toEqual([0, 409, 422]);
  expect(await day.sheet()).toEqual(['16:00-17:00 Soundcheck', '18:45 Doors', '21:15-22:45 Headliner']);
  await phone.outbox.retry(phone.outbox.entries[0].id);
  await phone.findSignal();
  expect(await day.sheet()).toContain('15:00-16:00 Soundcheck');
});

test('a run cannot reach the items or pushes of another show', async () => {
  const day = await evening(await ShowDay.create(server));
  const other = await evening(await ShowDay.create(server));
  const [item] = await other.items();
  const { shiftId } = await other.push(item, 10);
  const before = await other.sheet();
  const edits = [
    pendingEdit(item, { label: 'Mine' }, randomUUID()),
    pendingRemoval(item),
    { kind: 'undo', shiftId },
  ];
  const { refusals } = await day.pm.post(`${day.path}/schedule-edits`, { edits });
  expect(refusals.map((refusal) => refusal?.status)).toEqual([404, undefined, 404]);
  expect(await other.sheet()).toEqual(before);
});

/** A schedule, worked out without the product's own rules. */
type Model = Map<string, { label: string; startsAt: string }>;
const modelOf = (items): Model => new Map(items.map(({ id, label, startsAt }) => [id, { label, startsAt }]));
const startingFrom = (model: Model, id: string) =>
  [...model].filter(([, { startsAt }]) => startsAt >= model.get(id).startsAt);

function take(model: Model, { kind, itemId, body }) {
  const { label = model.get(itemId)?.label, startsAt = model.get(itemId)?.startsAt } = body;
  if (kind === 'remove') model.delete(itemId);
  else if (kind !== 'push') model.set(itemId, { label, startsAt });
  else {
    for (const [id, item] of startingFrom(model, itemId))
      model.set(id, { ...item, startsAt: addMinutes(item.startsAt, body.minutes) });
  }
}

/** Whether the edit would replace or move a value that its writer was not shown, in a field that `counts`. */
function meetsUnseen(model: Model, { kind, itemId, body }, seen: Model, counts = (_field: string) => true) {
  const current = model.get(itemId);
  if (kind === 'add') return false;
  if (!current) return kind !== 'remove';
  const starts = (each: Model) =>
    String(
      startingFrom(each, itemId)
        .map(([id, { startsAt }]) => id + startsAt)
        .sort(),
    );
  if (kind === 'push') return starts(model) !== starts(seen);
  return ['label', 'startsAt']
    .filter((field) => kind === 'remove' || (body[field] && body[field] !== current[field]))
    .some((field) => current[field] !== seen.get(itemId)[field] && counts(field));
}

test('two managers who edit offline against each other overwrite nothing unseen, and each signal makes one true post', async () => {
  const first = await ShowDay.create(server);
  const robin = await first.pm.invite('Robin', { role: 'pm' });
  const step = fc.record({
    kind: fc.constantFrom('add', 'retime', 'retime', 'rename', 'remove', 'push'),
    item: fc.nat(),
    minutes: fc.constantFrom(-45, -5, 5, 20, 35),
  });
  const spellOffline = fc.record({
    who: fc.nat(1),
    steps: fc.array(step, { minLength: 1, maxLength: 4 }),
    restarts: fc.boolean(),
    answersToLose: fc.nat(1),
  });
  const outcomes = { taken: 0, refused: 0, posts: 0 };

  const property = fc.asyncProperty(
    fc.array(spellOffline, { minLength: 3, maxLength: 5 }),
    async (spells) => {
      const day = await evening(
        new ShowDay(first.pm, await first.pm.createShow({ venueId: first.show.venueId })),
      );
      const phones = [await Phone.of(server, first.pm, day), await Phone.of(server, robin, day)];
      const model = modelOf(await day.items());
      const time = (instant) => formatTime(instant, day.show.timezone);
      let names = 0;

      for (const { who, steps, restarts, answersToLose } of spells) {
        const phone = phones[who];
        const made = [];
        for (const { kind, item: pick, minutes } of steps) {
          const { shown } = phone;
          const item = shown[pick % shown.length];
          const [label, startsAt] = [
            `Cue ${++names}`,
            addMinutes(item?.startsAt ?? day.at('18:00'), minutes),
          ];
          const edit = await {
            add: () => phone.add(label, startsAt),
            retime: () => phone.edit(item, { startsAt }),
            rename: () => phone.edit(item, { label }),
            remove: () => phone.queue(pendingRemoval(item)),
            push: () => phone.push(item, minutes),
          }[item ? kind : 'add']();
          made.push({ edit, seen: modelOf(shown), id: phone.outbox.entries.at(-1).id });
        }
        if (restarts) await phone.restart();
        const [fetched, before, postsBefore] = [
          modelOf(phone.saved),
          new Map(model),
          (await day.posts()).length,
        ];
        await phone.findSignal(answersToLose);

        for (const { edit, seen, id } of made) {
          const refused = phone.outbox.entries.some((entry) => entry.id === id);
          const theirs = (field) => before.get(edit.itemId)?.[field] !== fetched.get(edit.itemId)?.[field];
          // One that follows a refused edit of its writer's own may go either way.
          expect(meetsUnseen(model, edit, seen, refused ? undefined : theirs), JSON.stringify(edit)).toBe(
            refused,
          );
          outcomes[refused ? 'refused' : 'taken'] += 1;
          if (refused) await phone.outbox.discard(id);
          else take(model, edit);
        }
        expect(modelOf(phone.shown)).toEqual(model);

        const posts = (await day.posts()).slice(postsBefore);
        outcomes.posts += posts.length;
        expect(posts.length).toBeLessThanOrEqual(1);
        for (const [id, { startsAt }] of model) {
          const was = before.get(id)?.startsAt ?? startsAt;
          if (was !== startsAt) expect(posts[0]).toContain(`moved ${time(was)} to ${time(startsAt)}`);
        }
      }
    },
  );
  await fc.assert(property, { seed: 16, numRuns: 15, endOnFailure: true });
  expect(Math.min(...Object.values(outcomes))).toBeGreaterThan(5);
});
