import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { failOnServer } from './support/broken-calls';
import { button, field, openShowTab } from './support/controls';
import { expectStored, holdStore, storedKeys } from './support/device-storage';
import { expectRows, quickEnter, retype } from './support/schedule';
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

test('a line that was not added, and one half typed, outlast the tab and a reload', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  let breakOff;
  const broken = new Promise((resolve) => (breakOff = resolve));
  await expect(page.getByText('No schedule yet')).toBeVisible();
  await page.route('**/schedule-items', (route) =>
    route.request().method() === 'POST' ? broken.then(() => route.abort()) : route.fallback(),
  );
  await quickEnter(page, '7p Doors');
  await field(page, 'Quick entry').fill('9p Head');
  await expectStored(page, '9p Head');
  await openShowTab(page, 'Crew');
  breakOff();

  for (const comeBack of [() => openShowTab(page, 'Schedule'), () => page.reload()]) {
    await comeBack();
    await expect(page.getByRole('alert')).toContainText('“7p Doors” was not added');
    await expect(field(page, 'Quick entry')).toHaveValue('9p Head');
  }
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expectRows(page, ['7:00 PM Doors']);
  await expect.poll(() => storedKeys(page, 'unsaved-lines')).toEqual([]);
});

test('a line that fails while the device’s store is busy is shown, beside those kept from earlier', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  await page.route('**/schedule-items', (route) =>
    route.request().method() === 'POST' ? failOnServer(route) : route.fallback(),
  );
  await quickEnter(page, '5p Soundcheck');
  await expect.poll(() => storedKeys(page, 'unsaved-lines')).toHaveLength(1);
  await openShowTab(page, 'Crew');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Schedule' })).toBeVisible();

  const release = await holdStore(page);
  await openShowTab(page, 'Schedule');
  await quickEnter(page, '7p Doors');
  await expect(page.getByRole('alert')).toHaveText([/“7p Doors” was not added/]);
  await release();
  await expect(page.getByRole('alert')).toHaveText([/“5p Soundcheck” was not/, /“7p Doors” was not/]);

  await button(page, 'Discard 5p Soundcheck').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Keep|Cancel)/ })
    .click();
  await button(page, 'Discard 7p Doors').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storedKeys(page, 'unsaved-lines')).toHaveLength(1);
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText([/“5p Soundcheck” was not/]);
});
