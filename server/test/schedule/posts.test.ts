import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { NOW, ShowDay } from './show-day';

const server = await serverForFile({ now: NOW });
const wait = (seconds: number) => server.clock.advance({ seconds });

test('a moved start posts at once, with no sender and ordinary spaces, to everyone in the thread', async () => {
  const day = await ShowDay.create(server);
  const item = await day.add('Load In', '9:00');
  const device = await (await day.join('Sam')).connect();
  await device.ask('join', { threadId: day.show.threadId });
  await day.retime(item, '8:00');
  const post = { kind: 'system', senderId: null, body: 'Load In moved 9:00 AM to 8:00 AM' };
  expect((await day.thread()).messages).toMatchObject([post]);
  expect((await device.next('system-post')).messages).toMatchObject([post]);
});

test('labels, ends, reorders, additions, deletions and seconds do not post', async () => {
  const day = await ShowDay.create(server);
  const [a, b] = [await day.add('A', '9:00-10:00'), await day.add('B', '11:00')];
  await day.edit(a, { label: 'Arrive', endsAt: day.at('10:30'), startsAt: a.startsAt });
  await day.edit(b, { startsAt: b.startsAt.replace(':00.000', ':30.000') });
  await day.pm.put(`/schedule-items/${a.id}/position`, { afterId: b.id });
  await day.pm.delete(`/schedule-items/${b.id}`);
  expect(await day.posts()).toEqual([]);
});

test('changes within ten seconds of the one before merge, whoever made them, at the foot of the thread', async () => {
  const day = await ShowDay.create(server);
  const jo = await day.pm.invite('Jo', { role: 'pm' });
  const [loadIn, doors] = [await day.add('Load In', '9:00'), await day.add('Doors', '19:00')];
  await day.retime(doors, '19:30');
  wait(10);
  await day.retime(loadIn, '8:00', jo);
  await day.say('Noted');
  wait(10);
  await day.retime(loadIn, '7:30');
  const merged = 'Load In moved 9:00 AM to 7:30 AM\nDoors moved 7:00 PM to 7:30 PM';
  expect((await day.thread()).messages.map(({ body }) => body)).toEqual(['Noted', merged]);

  wait(10.001);
  await day.retime(loadIn, '7:00');
  expect(await day.posts()).toEqual([merged, 'Load In moved 7:30 AM to 7:00 AM']);
});

test('an edit that does not post does not keep the window open', async () => {
  const day = await ShowDay.create(server);
  const item = await day.add('Load In', '9:00');
  await day.retime(item, '8:00');
  wait(6);
  await day.edit(item, { note: 'North dock' });
  wait(6);
  await day.retime(item, '7:00');
  expect(await day.posts()).toHaveLength(2);
});

test('a time that goes back has no line, and the notification that replaces the last says so', async () => {
  const day = await ShowDay.create(server);
  const item = await day.add('Load In', '9:00');
  const device = await (await day.join('Sam')).connect();
  await day.retime(item, '8:00');
  const first = await device.next('notification');
  await day.retime(item, '9:00');
  expect(await day.posts()).toEqual([]);
  expect(await device.next('notification')).toMatchObject({
    body: 'Load In is back at 9:00 AM',
    replacesId: first.id,
  });
  await day.retime(item, '7:00');
  expect(await day.posts()).toEqual(['Load In moved 9:00 AM to 7:00 AM']);
});

test('pins and replies carry over to the merged post', async () => {
  const day = await ShowDay.create(server);
  const item = await day.add('Load In', '9:00');
  await day.retime(item, '8:00');
  const [first] = (await day.thread()).messages;
  await day.pm.put(`/messages/${first.id}/pin`);
  await day.say('Early!', { replyToId: first.id });
  await day.retime(item, '7:30');
  const { messages, pinned } = await day.thread();
  expect(pinned).toMatchObject([{ body: 'Load In moved 9:00 AM to 7:30 AM' }]);
  expect(messages).toMatchObject([{ body: 'Early!', replyToId: pinned[0].id }, { id: pinned[0].id }]);
});

test('a merge outlasts a restart, and edits at once leave one post', async () => {
  const day = await ShowDay.create(server);
  const items = [];
  for (const hour of [1, 2, 3, 4]) items.push(await day.add(`Act ${hour}`, `${hour + 12}:00`));
  await day.retime(items[0], '13:10');
  await server.restart();
  await Promise.all(items.map((item, index) => day.retime(item, `${index + 13}:15`)));
  expect(await day.posts()).toEqual([
    [1, 2, 3, 4].map((n) => `Act ${n} moved ${n}:00 PM to ${n}:15 PM`).join('\n'),
  ]);
});

test('the days and the zone names follow where the bare times would mislead', async () => {
  const day = await ShowDay.create(server, { date: '2027-11-06' });
  await day.retime(await day.add('Load Out', '22:00'), '34:00');
  expect(await day.posts()).toEqual([
    'Load Out moved 10:00 PM to 10:00 AM (Sat Nov 6 to Sun Nov 7) (CDT to CST)',
  ]);
});

const CLOCK_CHANGES = [
  { date: '2027-03-13', timezone: 'America/Chicago' },
  { date: '2027-11-06', timezone: 'America/Chicago' },
  { date: '2027-10-30', timezone: 'Europe/Madrid' },
  { date: '2027-04-03', timezone: 'Australia/Lord_Howe' },
  { date: '2027-09-04', timezone: 'America/Santiago' },
  { date: '2027-06-01', timezone: 'Asia/Kathmandu' },
];

// American English has no short names for these.
const IANA_NAMES = { 'Europe/Madrid': { 'GMT+1': 'CET', 'GMT+2': 'CEST' } };

/** The wording, worked out with Intl and none of the product's code. */
function expectedLine(label, from, to, timeZone) {
  const both = (options) =>
    [from, to].map((time) =>
      new Date(time).toLocaleString('en-US', { timeZone, ...options }).replace(/\s/g, ' '),
    );
  const days = both({ weekday: 'short', month: 'short', day: 'numeric' }).map((text) =>
    text.replace(',', ''),
  );
  const zones = both({ year: 'numeric', timeZoneName: 'short' })
    .map((text) => text.split(' ').at(-1))
    .map((name) => IANA_NAMES[timeZone]?.[name] ?? name);
  const far = Math.abs(Date.parse(to) - Date.parse(from)) >= 12 * 3_600_000;
  const suffixes = [far ? days : [], zones]
    .filter(([a, b]) => a !== b)
    .map((pair) => ` (${pair.join(' to ')})`);
  return `${label} moved ${both({ timeStyle: 'short' }).join(' to ')}${suffixes.join('')}`;
}

test('any run of pushes, in any zone, leaves one true post for each burst, and calls in step', async () => {
  const pm = await server.owner();
  const sam = await pm.invite('Sam');
  const step = fc.record({
    from: fc.nat(3),
    minutes: fc.constantFrom(-780, -60, -30, 30, 60, 780),
    onlyThisItem: fc.boolean(),
    pause: fc.constantFrom(0, 4, 10, 11),
  });
  const runs = fc.asyncProperty(
    fc.constantFrom(...CLOCK_CHANGES),
    fc.array(step, { minLength: 3, maxLength: 7 }),
    async (when, steps) => {
      const day = new ShowDay(pm, await pm.createShow(when));
      const added = [];
      for (const time of ['19:00', '21:00', '22:30', '23:50']) added.push(await day.add(`At ${time}`, time));
      await pm.assign(day.show, sam, { follows: { itemId: added[3].id, minutesBefore: 45 } });

      const bursts = [];
      let items = await day.items();
      for (const { from, minutes, onlyThisItem, pause } of steps) {
        wait(pause);
        if (pause > 10 || bursts.length === 0) bursts.push({ before: items });
        const chosen = items[from];
        await day.push(chosen, minutes, { onlyThisItem });
        const expected = items.map(({ id, startsAt }) => {
          const moves = onlyThisItem ? id === chosen.id : startsAt >= chosen.startsAt;
          return [id, Date.parse(startsAt) + (moves ? minutes * 60_000 : 0)];
        });
        items = bursts.at(-1).after = await day.items();
        const starts = items.map(({ id, startsAt }) => [id, Date.parse(startsAt)]);
        expect(Object.fromEntries(starts)).toEqual(Object.fromEntries(expected));
        expect(items.map(({ startsAt }) => startsAt)).toEqual(items.map(({ startsAt }) => startsAt).sort());
      }

      const posts = bursts.map(({ before, after }) =>
        after
          .map(({ id, label, startsAt }) => [label, before.find((item) => item.id === id).startsAt, startsAt])
          .filter(([, from, to]) => from !== to)
          .map(([label, from, to]) => expectedLine(label, from, to, when.timezone))
          .join('\n'),
      );
      expect(await day.posts()).toEqual(posts.filter(Boolean));
      const followed = items.find(({ id }) => id === added[3].id);
      expect(Date.parse(followed.startsAt) - Date.parse((await sam.get(day.path)).myCallTime)).toBe(
        45 * 60_000,
      );
    },
  );
  await fc.assert(runs, { seed: 14, numRuns: 24 });
});

test('a change of seconds alone neither posts nor replaces the last post', async () => {
  const day = await ShowDay.create(server);
  const doors = await day.add('Doors', '19:00');
  const { startsAt } = await day.retime(doors, '19:30');
  const before = await day.thread();
  await day.edit(doors, { startsAt: startsAt.replace(':00.000Z', ':20.000Z') });
  expect(await day.thread()).toEqual(before);
});
