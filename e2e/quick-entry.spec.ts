import { randomUUID } from 'node:crypto';
import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, openShowTab } from './support/controls';
import { expectStored, holdStore, storedKeys } from './support/device-storage';
import { expectInEveryView } from './support/every-view';
import { expectRows, openItem, quickEnter, retype } from './support/schedule';
import { keepReadsApart } from './support/broken-calls';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

test('a day is typed line by line, and an overlap warns without blocking', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path, { size: 'desktop' });
  await expect(page.getByText('No schedule yet')).toBeVisible();

  await quickEnter(page, 'Rigging');
  await expect(page.getByRole('alert')).toContainText('Add a time');
  await quickEnter(page, '10-10:30 Rigging');
  await button(page, '10:00 AM to 10:30 AM').click();
  await quickEnter(page, '10:25-11 Line check');
  await quickEnter(page, '8p-8:45 Support @ Main TBC');
  await quickEnter(page, '12:30 Load Out');

  await expectRows(page, [
    '10:00 AM Rigging until 10:30 AM',
    '10:25 AM Line check until 11:00 AM Line check overlaps Rigging by 5 min',
    '8:00 PM Support Main · until 8:45 PM TBC',
    '12:30 AM +1 Load Out Sat Mar 13',
  ]);
  await expect(field(page, 'Quick entry')).toBeFocused();
  await expectAccessible(page);
});

test('a line says which day and whose clock it was read by, and its day can be switched', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Load Out', '26:00');
  const page = await open(day.pm, day.path);
  await expectRows(page, ['2:00 AM +1 Load Out']);
  const reading = (text: string) => page.getByRole('status').filter({ hasText: text });

  await quickEnter(page, '4:30am Bus call');
  await field(page, 'Quick entry').fill('5am Rigging');
  await expect(reading('5:00 AM +1 · Rigging')).toBeVisible();
  await page.getByRole('switch', { name: '+1, the day after' }).click();
  await field(page, 'Quick entry').press('Enter');
  await field(page, 'Quick entry').fill('7pm ET Stream');
  await expect(reading('6:00 PM Chicago time · Stream')).toBeVisible();
  await field(page, 'Quick entry').press('Enter');

  await expectRows(page, ['5:00 AM Rigging', '6:00 PM Stream', '2:00 AM +1 Load Out', '4:30 AM +1 Bus call']);

  const editor = await retype(page, 'Stream', '8pm ET');
  await expect(editor.getByText('7:00 PM · Fri Mar 12 (CST)')).toBeVisible();
  await field(editor, 'End').fill('6:30pm PT');
  await button(editor, 'Save').click();
  await expect.poll(() => day.sheet()).toContain('19:00-20:30 Stream');
});

test('on a slow link, a line runs on from one that is saved and not listed yet', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Rigging', '10:00');
  const page = await open(day.pm, day.path);
  await expectRows(page, ['10:00 AM Rigging']);
  const waiting = [];
  let slow = true;
  await keepReadsApart(page);
  await page.route('**/schedule-items', (route) =>
    slow && route.request().method() === 'GET' ? void waiting.push(route) : route.continue(),
  );

  await quickEnter(page, '8p Support');
  await expect.poll(() => waiting.length).toBeGreaterThan(0);
  // The notice of any change makes the device drop the answer that it was waiting for, and ask again.
  const asked = waiting.length;
  await day.add('Breakfast', '8:00');
  await expect.poll(() => waiting.length).toBeGreaterThan(asked);
  await quickEnter(page, '12:30 Load Out');

  slow = false;
  await Promise.all(waiting.map((route) => route.continue()));
  await expectRows(page, [
    '8:00 AM Breakfast',
    '10:00 AM Rigging',
    '8:00 PM Support',
    '12:30 AM +1 Load Out',
  ]);
});

test('a line that is not saved yet, and one half typed, outlast the tab and a reload', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  let breakOff;
  const broken = new Promise((resolve) => (breakOff = resolve));
  await expect(page.getByText('No schedule yet')).toBeVisible();
  await page.route('**/schedule-edits', (route) => broken.then(() => route.abort()));
  await quickEnter(page, '7p Doors');
  await field(page, 'Quick entry').fill('9p Head');
  await expectStored(page, '9p Head');
  await openShowTab(page, 'Crew');
  breakOff();

  for (const comeBack of [() => openShowTab(page, 'Schedule'), () => page.reload()]) {
    await comeBack();
    await expect(page.getByText('1 change waiting to be saved')).toBeVisible();
    await expectRows(page, ['7:00 PM Doors']);
    await expect(field(page, 'Quick entry')).toHaveValue('9p Head');
  }
  // Steps and a move name the item although the server has yet to hear of it.
  await quickEnter(page, '9p Headliner');
  for (const tap of ['15 minutes later', '5 minutes later', 'Move down']) {
    const details = await openItem(page, 'Doors');
    await button(details, tap).click();
    await button(details, 'Close').click();
  }
  await expect(page.getByText('5 changes waiting to be saved')).toBeVisible();
  await expectInEveryView(page, 'schedule-waiting');
  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => storedKeys(page, 'outbox/')).toEqual([]);
  expect(await day.items()).toMatchObject([{ label: 'Headliner' }, { startsAt: day.at('19:20') }]);
  await expectRows(page, ['9:00 PM Headliner', '7:20 PM Doors']);
});

test('lines that version 0.1 kept wait for Retry, and one that it saved is not added twice', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  await expect(page.getByText('No schedule yet')).toBeVisible();
  const lines = [
    ['5p', 17, 'Soundcheck'],
    ['7p', 19, 'Doors'],
    ['8p', 20, 'Support'],
  ].map(([time, hour, label]: any) => ({
    text: `${time} ${label}`,
    start: hour * 60,
    input: { label, startsAt: day.at(`${hour}:00`), stage: null, tbc: false, clientId: randomUUID() },
  }));
  await day.pm.post(`${day.path}/schedule-items`, lines[0].input);
  const root = `crew-manager.reserve/account/${(await day.pm.get('/me')).user.id}/${day.pm.orgId}`;
  for (const line of lines) {
    const stored = [`${root}/unsaved-lines/${day.show.id}/${line.input.clientId}`, JSON.stringify(line)];
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), stored);
  }
  await page.reload();

  const alert = page.getByRole('alert');
  await expect(alert).toHaveText(/“5p Soundcheck” was not added.*1 of 3/);
  await expectRows(page, ['5:00 PM Soundcheck']);
  await expect.poll(() => storedKeys(page, 'unsaved-lines')).toEqual([]);
  for (const next of [/“7p Doors” was not added/, /“8p Support” was not added/]) {
    await button(page, 'Retry').click();
    await expect(alert).toHaveText(next);
  }
  await button(page, 'Discard 8p Support').click();
  await button(page, 'Discard').click();
  await expect(alert).toHaveCount(0);
  await expect.poll(() => storedKeys(page, 'outbox/')).toEqual([]);
  await expectRows(page, ['5:00 PM Soundcheck', '7:00 PM Doors']);
});

test('a line typed while the device’s store is busy is listed at once, and sent afterwards', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  await expect(page.getByText('No schedule yet')).toBeVisible();
  const release = await holdStore(page);
  await quickEnter(page, '7p Doors');
  await expectRows(page, ['7:00 PM Doors']);
  await release();
  await expect.poll(() => day.items()).toMatchObject([{ label: 'Doors' }]);
});

test('a step that meets someone else’s change springs back and asks', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const doors = await day.add('Doors', '19:00');
  const other = await day.pm.invite('Robin Hale', { role: 'pm' });
  const page = await open(day.pm, day.path);
  await page.route(
    '**/schedule-edits',
    (route) => day.retime(doors, '20:00', other).then(() => route.continue()),
    { times: 1 },
  );
  const details = await openItem(page, 'Doors');
  await button(details, '15 minutes later').click();
  await button(details, 'Close').click();

  await expect(page.getByRole('alert')).toContainText('“Move Doors to 7:15 PM” was not saved. Someone else');
  await expectRows(page, ['8:00 PM Doors']);
  await expectInEveryView(page, 'schedule-refused');
  await button(page, 'Compare').click();
  await button(page, 'Keep mine').click();
  await expect.poll(() => day.items()).toMatchObject([{ startsAt: day.at('19:15') }]);
});
