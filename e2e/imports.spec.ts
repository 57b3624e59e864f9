import { fileURLToPath } from 'node:url';
import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { chooseFromMenu, expectRows } from './support/schedule';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

// Run from source, the reader's thread compiles itself before it reads anything.
const READING = { timeout: 30_000 };

test('a pasted revision is checked, edited and applied as one change', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Load In', '9:00');
  await day.add('Radio visit', '14:00');
  const page = await open(day.pm, day.path);

  await chooseFromMenu(page, 'Paste or import');
  await field(page, 'Schedule text').fill(
    'Hi all,\n\n- 8am Load In\n- Meet and greet TBC\n- 5pm Café\n- Doors @ 7-8p',
  );
  await button(page, 'Preview').click();
  const review = sheet(page, 'Check before saving');
  await expect(button(review, '8:00 AM Load In was 9:00 AM Moved')).toBeVisible(READING);
  await expect(review.getByText('Line 4: “Meet and greet TBC” has no time')).toBeVisible();
  await expectAccessible(page);

  await button(review, /^7:00 PM Doors/).click();
  await field(page, 'Start').fill('7:30');
  await button(page, 'Done').click();
  await button(review, 'Leave out Café').click();
  await button(review, 'Put back Café').click();
  await button(review, 'Leave out Café').click();
  await expect(button(review, /Café.*Left out/)).toBeVisible();
  await review.getByRole('checkbox', { name: 'Remove Radio visit' }).click();
  await expect(review.getByText('1 to add, 1 to change, 1 to remove')).toBeVisible();
  expect(await day.sheet()).toEqual(['09:00 Load In', '14:00 Radio visit']);

  await button(review, 'Apply').click();
  await expectRows(page, ['8:00 AM Load In', '7:30 PM Doors']);
  expect((await day.sheet())[1]).toBe('19:30-20:30 Doors');
  expect(await day.posts()).toEqual(['Load In moved 9:00 AM to 8:00 AM']);
});

test('a workbook fills an empty schedule', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path, { size: 'desktop' });

  await button(page, 'Paste or import').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await choosing
  ).setFiles(fileURLToPath(new URL('../server/test/samples/rundown.xlsx', import.meta.url)));
  await button(page, 'Apply').click(READING);
  await expectRows(page, ['10:00 AM Walk in', '10:26 AM Welcome', '10:36 AM Keynote', '12:00 PM Lunch']);
});

test('a template is applied to one show through the same preview', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  await day.pm.post('/templates', { name: 'Club day', showId: day.show.id });
  const madrid = await day.pm.createShow({ date: '2027-08-01' }, { timezone: 'Europe/Madrid' });
  const page = await open(day.pm, `/shows/${madrid.id}`);

  await button(page, 'Apply a template').click();
  await page.getByRole('radio', { name: 'Club day' }).click();
  await button(page, 'Apply').click();
  await expectRows(page, ['7:00 PM Doors']);
});

test('reading a sheet as PM asks before it drops the edits to its preview', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  await button(page, 'Paste or import').click();
  await field(page, 'Schedule text').fill('7 Doors\n8-8:45 Support\n9:15 Headliner');
  await button(page, 'Preview').click();
  await button(page, 'Leave out Support').click(READING);

  await button(page, 'Use PM').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByText('2 to add')).toBeVisible();
  await button(page, 'Use PM').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Use AM')).toBeVisible(READING);
  await button(page, 'Apply').click();
  await expectRows(page, ['7:00 PM Doors', '8:00 PM Support', '9:15 PM Headliner']);
});
