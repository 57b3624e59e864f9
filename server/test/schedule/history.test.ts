import { describeRevision } from '@crew/core/schedule/history';
import { describeUnseen } from '@crew/core/schedule/unseen';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { NOW, ShowDay } from './show-day';

const server = await serverForFile({ now: NOW });

async function look(day, person) {
  const { revision } = await person.get(`${day.path}/schedule-items`);
  return person.put(`${day.path}/schedule-view`, { revision });
}

async function unseenBy(day, person) {
  return describeUnseen(await person.get(`${day.path}/schedule-changes`), day.show, 12);
}

test('since you looked gives net changes only', async () => {
  const day = await ShowDay.create(server);
  const sam = await day.join('Sam');
  const [loadIn, lunch, check, doors] = [
    await day.add('Load In', '9:00-11:00'),
    await day.add('Lunch', '12:00'),
    await day.add('Soundcheck', '16:00-17:00'),
    await day.add('Doors', '19:00'),
  ];
  expect(await sam.get(`${day.path}/schedule-changes`)).toMatchObject({ seenRevision: null, changes: [] });
  await look(day, sam);

  await day.retime(loadIn, '8:30');
  await day.retime(loadIn, '8:00');
  await day.retime(check, '15:00');
  await day.edit(check, { startsAt: day.at('16:00'), locked: true });
  await day.edit(lunch, { label: 'Catering' });
  await day.pm.delete(`/schedule-items/${lunch.id}`);
  await day.pm.delete(`/schedule-items/${(await day.add('Mistake', '13:00')).id}`);
  await day.retime(await day.add('Bus', '24:00'), '25:00');
  await day.edit(doors, { stage: 'North gate' });

  expect(await unseenBy(day, sam)).toEqual([
    'Load In is 1 h earlier',
    'Lunch was removed',
    'Doors has new details',
    'Bus was added at 1:00 AM +1',
  ]);
  expect((await look(day, sam)).changes).toEqual([]);
});

test('a moved show is one change, beside the items that really moved', async () => {
  const day = await ShowDay.create(server);
  const sam = await day.join('Sam');
  await day.add('Load In', '9:00-11:00');
  const doors = await day.add('Doors', '19:00');
  await look(day, sam);
  await day.push(doors, 10);
  await day.change({ date: '2027-03-15' });
  await day.push(doors, 10);
  expect(await unseenBy(day, sam)).toEqual(['Show moved Fri Mar 12 to Mon Mar 15', 'Doors is 20 min later']);
});

test('dismissing an older revision keeps what came after it, and never goes back', async () => {
  const day = await ShowDay.create(server);
  const sam = await day.join('Sam');
  const doors = await day.add('Doors', '19:00');
  await day.push(doors, 10);
  await day.push(doors, 5);
  const see = (revision) => sam.put(`${day.path}/schedule-view`, { revision });
  await see(2);
  await see(1);
  expect(await unseenBy(day, sam)).toEqual(['Doors is 5 min later']);
  expect(await see(99)).toMatchObject({ revision: 3, seenRevision: 3 });
});

test("my own edits are not news to me, but they do not hide someone else's", async () => {
  const day = await ShowDay.create(server);
  const jo = await day.pm.invite('Jo', { role: 'pm' });
  const [loadIn, doors] = [await day.add('Load In', '9:00'), await day.add('Doors', '19:00')];
  await day.retime(doors, '19:30');
  expect(await day.pm.get(`${day.path}/schedule-changes`)).toMatchObject({ seenRevision: 3, changes: [] });
  await day.retime(loadIn, '8:00', jo);
  await day.edit(doors, { locked: true });
  expect(await unseenBy(day, day.pm)).toEqual(['Load In is 1 h earlier']);
});

test("my own edits stay out of what I am told, also after someone else's", async () => {
  const day = await ShowDay.create(server);
  const jo = await day.pm.invite('Jo', { role: 'pm' });
  const [loadIn, lunch, doors] = [
    await day.add('Load In', '9:00-11:00'),
    await day.add('Lunch', '12:00'),
    await day.add('Doors', '19:00'),
  ];
  await day.retime(loadIn, '8:00', jo);
  await day.retime(lunch, '12:30', jo);
  await day.retime(doors, '19:30');
  await day.pm.delete(`/schedule-items/${lunch.id}`);
  const bus = await day.add('Bus', '25:00');
  await day.change({ date: '2027-03-15' });
  expect(await unseenBy(day, day.pm)).toEqual(['Load In is 1 h earlier']);

  await day.retime(doors, '19:45', jo);
  await day.retime(bus, '24:30', jo);
  await day.retime(loadIn, '7:00');
  expect(await unseenBy(day, day.pm)).toEqual(['Doors is 15 min later', 'Bus is 30 min earlier']);
});

test('a change that is taken back leaves everyone as having seen the schedule', async () => {
  const day = await ShowDay.create(server);
  const sam = await day.join('Sam');
  const [loadIn, doors] = [await day.add('Load In', '9:00-11:00'), await day.add('Doors', '19:00')];
  await look(day, sam);
  const isCurrent = async () => (await day.pm.get(`${day.path}/schedule-views`)).items[0].current;

  await day.pm.put(`/schedule-items/${loadIn.id}/position`, { afterId: doors.id });
  await day.pm.put(`/schedule-items/${loadIn.id}/position`, { beforeId: doors.id });
  expect(await isCurrent()).toBe(true);
  await day.retime(loadIn, '9:30');
  expect(await isCurrent()).toBe(false);
  await day.retime(loadIn, '9:00');
  expect(await isCurrent()).toBe(true);
  await day.change({ date: '2027-03-15' });
  expect(await isCurrent()).toBe(false);
});

test('a production manager sees, live, who has not seen the current schedule', async () => {
  const day = await ShowDay.create(server);
  const [ali, sam] = [await day.join('Ali'), await day.join('Sam'), await day.join('Zed')];
  const doors = await day.add('Doors', '19:00');
  await look(day, ali);
  await day.push(doors, 20);
  const device = await day.pm.connect();
  await look(day, sam);
  await device.next('changed', ({ subject }) => subject === 'schedule-views');
  expect((await day.pm.get(`${day.path}/schedule-views`)).items).toMatchObject([
    { displayName: 'Ali', current: false, seenAt: NOW },
    { displayName: 'Sam', current: true },
    { displayName: 'Zed', current: false, seenAt: null },
  ]);
  expect((await sam.attempt('GET', `${day.path}/schedule-views`)).status).toBe(403);
});

test('the history says who changed what, newest first, a page at a time', async () => {
  const day = await ShowDay.create(server);
  const jo = await day.pm.invite('Jo', { role: 'pm' });
  const [set, bus] = [await day.add('Set', '21:00-22:00'), await day.add('Bus', '25:00')];
  await day.edit(set, { label: 'Headliner', endsAt: day.at('22:30'), tbc: true }, jo);
  await day.edit(set, { label: 'Headliner' });
  await day.push(set, 15, { onlyThisItem: true });
  await day.pm.put(`/schedule-items/${bus.id}/position`, { beforeId: set.id });
  await day.pm.post(`${day.path}/schedule-sort`);
  await jo.delete(`/schedule-items/${bus.id}`);
  await day.change({ date: '2027-03-13' });

  const first = await day.pm.get(`${day.path}/schedule-history?limit=4`);
  const second = await day.pm.get(`${day.path}/schedule-history?limit=4&cursor=${first.nextCursor}`);
  expect(second.nextCursor).toBeNull();
  expect(
    [...first.items, ...second.items].map((each) => [each.authorName, ...describeRevision(each, 12)]),
  ).toEqual([
    ['Pat Morgan', 'Show moved Fri Mar 12 to Sat Mar 13'],
    ['Jo', 'Bus removed (1:00 AM +1)'],
    ['Pat Morgan', 'Items sorted by time'],
    ['Pat Morgan', 'Bus changed place in the list'],
    ['Pat Morgan', 'Headliner moved 9:00 PM to 9:15 PM'],
    ['Jo', 'Set renamed Headliner', 'Headliner now ends at 10:30 PM', 'Headliner marked TBC'],
    ['Pat Morgan', 'Bus added (1:00 AM +1)'],
    ['Pat Morgan', 'Set added (9:00 PM)'],
  ]);
  expect((await day.pm.attempt('GET', `${day.path}/schedule-history?cursor=x`)).status).toBe(422);
});
