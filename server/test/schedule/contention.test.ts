import { expect, test } from 'vitest';
import { onPostgres } from '../support/database';
import { Person } from '../support/person';
import { serverForTest } from '../support/vitest-server';
import { NOW, ShowDay } from './show-day';

test('pushes, messages and crew changes at once, through two servers on PostgreSQL, all land once', async () => {
  const first = await serverForTest({ now: NOW });
  const second = onPostgres ? await serverForTest({ now: NOW, env: first.installation.env }) : first;
  const here = await ShowDay.create(first);
  const jo = await here.pm.invite('Jo', { role: 'pm' });
  const there = new ShowDay(new Person(second, jo.token), here.show);
  const doors = await here.add('Doors', '19:00');
  const follows = { itemId: doors.id, minutesBefore: 30 };
  const [ali, zed] = [await here.pm.invite('Ali'), await here.join('Zed', { follows })];
  await here.join('Sam', { follows });
  await here.say('Pyro at five', { kind: 'announcement' });

  await Promise.all([
    ...[here, there, here, there, here, there].flatMap((day) => [day.push(doors, 5), day.say('Standing by')]),
    there.pm.assign(here.show, ali, { follows }),
    here.pm.delete(`/members/${zed.memberId}`),
    there.pm.patch(`/venues/${here.show.venueId}`, { name: 'Harbour Rooms' }),
  ]);

  expect(await here.sheet()).toEqual(['19:30 Doors']);
  expect(await there.calls()).toEqual(['19:00 Ali', '19:00 Sam']);
  expect(await here.posts()).toEqual(['Doors moved 7:00 PM to 7:30 PM']);
  const { messages } = await there.thread();
  expect(messages).toHaveLength(8);
  expect(messages[0].assignedCount).toBe(2);
  const { items } = await here.pm.get(`${here.path}/schedule-history`);
  expect(items.map(({ revision }) => revision)).toEqual([7, 6, 5, 4, 3, 2, 1]);
});
