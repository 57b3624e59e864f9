import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { expectStored, storedKeys } from './support/device-storage';
import { expectInEveryView } from './support/every-view';
import { loseNextAnswer } from './support/broken-calls';
import { expectRows, openItem, quickEnter, retype, row } from './support/schedule';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

test('Acceptance check 2: Automatic schedule post', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Load In', '9:00');
  const page = await open(day.pm, day.path);

  await button(await retype(page, 'Load In', '8:00 AM'), 'Save').click();
  await expectRows(page, ['8:00 AM Load In']);
  await page.getByRole('tab', { name: 'Talkback' }).click();
  await expect(page.getByText('Load In moved 9:00 AM to 8:00 AM', { exact: true })).toBeVisible();
});

test('a moved time reaches a crew member in another zone without a reload', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const loadIn = await day.add('Load In', '9:00');
  const sam = await day.join('Sam Reyes', { follows: { itemId: loadIn.id, minutesBefore: 30 } });
  const pm = await open(day.pm, day.path);
  await expect(pm.getByText('Sam Reyes has not seen this schedule')).toBeVisible();
  const crew = await open(sam, day.path, { size: 'desktop', timezoneId: 'Asia/Tokyo' });
  await expectRows(crew, ['9:00 AM Load In']);
  await expect(pm.getByText('has not seen this schedule')).toBeHidden();
  await expect(button(crew, 'Add item')).toHaveCount(0);

  await field(await retype(pm, 'Load In', '8'), 'Start').press('Enter');

  await expectRows(crew, ['8:00 AM Load In 9:00 AM · your call 7:30 AM Moved']);
  await expect(crew.getByText('Load In moved 9:00 AM to 8:00 AM', { exact: true }).first()).toBeVisible();
  await expect(crew.getByTestId('now-next')).toContainText('Your call7:30 AM CST');
  await expect(crew.getByText('Since you looked: Load In is 1 h earlier')).toBeVisible();
  await expectAccessible(crew);

  await button(pm, 'See who').click();
  await expect(pm.getByTestId('schedule-view')).toContainText('Not seen');
  await button(crew, 'Got it').click();
  await expect(row(crew, 'Load In')).not.toContainText('Moved');
  await expect(pm.getByTestId('schedule-view').getByText('Seen', { exact: true })).toBeVisible();
});

test('an item is added with every field, picked, switched a day and deleted', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  await button(page, 'Add item').click();
  const editor = sheet(page, 'New item');
  await button(editor, 'Add').click();
  await expect(editor.getByRole('alert')).toHaveText(['Label is required', /^Type a time/]);

  await field(editor, 'Label').fill('Bus call');
  await button(editor, 'Pick a time').first().click();
  await editor.getByRole('option', { name: '3:15 AM', exact: true }).click();
  await expect(editor).toContainText('3:15 AM +1 · Sat Mar 13');
  await field(editor, 'Start').fill('3-3:45am');
  await editor.getByRole('switch', { name: '+1' }).click();
  await expect(editor).toContainText('3:00 AM · Fri Mar 12');
  await expect(editor).toContainText('3:45 AM · Fri Mar 12');
  await field(editor, 'Stage or place').fill('Hotel');
  await field(editor, 'Note').fill('Bags by the door');
  await editor.getByRole('switch', { name: 'To be confirmed' }).click();
  await editor.getByRole('switch', { name: 'Locked' }).click();
  await expectAccessible(page);
  await button(editor, 'Add').click();
  await expectRows(page, ['3:00 AM Bus call Hotel · until 3:45 AM · Locked Bags by the door TBC']);
  await expect.poll(() => day.sheet()).toEqual(['03:00-03:45 Bus call']);

  await button(await openItem(page, 'Bus call'), 'Delete').click();
  await button(sheet(page, 'Delete Bus call?'), 'Delete').click();
  await expect(page.getByText('No schedule yet')).toBeVisible();
});

test('Doors at 7:00 PM retyped as 7:30 stays in the evening and keeps its length', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00-20:00');
  const page = await open(day.pm, day.path);
  const editor = await retype(page, 'Doors', '7:30');
  await expect(editor).toContainText('7:30 PM · Fri Mar 12 (CST)');
  await expect(field(editor, 'End')).toHaveValue('8:30 PM');
  await button(editor, 'Save').click();
  await expectRows(page, ['7:30 PM Doors until 8:30 PM']);
});

test('15:00, 00:00 and 12:00 reopen unchanged on both clocks', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  for (const line of ['15:00 Soundcheck', '00:00 Curfew', '12:00 Lunch']) await quickEnter(page, line);
  const saved = ['12:00 Lunch', '15:00 Soundcheck', '00:00 +1 Curfew'];
  await expect.poll(() => day.sheet()).toEqual(saved);

  async function resave(texts: Record<string, string>) {
    for (const [label, text] of Object.entries(texts)) {
      await button(page, new RegExp(`change the time of ${label}$`)).click();
      await expect(field(page, 'Start')).toHaveValue(text);
      await field(page, 'Start').clear();
      await field(page, 'Start').fill(text);
      await button(page, 'Save').click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  }
  await resave({ Lunch: '12:00 PM', Soundcheck: '3:00 PM', Curfew: '12:00 AM' });
  await page.goto('/settings');
  await page.getByRole('radio', { name: /24/ }).click();
  await expectStored(page, '"clock":"24h"');
  await page.goto(day.path);
  await expectRows(page, saved);
  await resave({ Lunch: '12:00', Soundcheck: '15:00', Curfew: '00:00' });
  await expect.poll(() => day.sheet()).toEqual(saved);
  expect(await day.posts()).toEqual([]);
});

test('a skipped time is refused with the reason, and a repeated one asks which', async ({ server, open }) => {
  const spring = await ShowDay.create(server, { date: '2027-03-13' });
  const autumn = new ShowDay(spring.pm, await spring.pm.createShow({ date: '2027-11-06' }));
  const page = await open(spring.pm, spring.path);
  const editor = sheet(page, 'New item');

  await quickEnter(page, '2:30am Load Out');
  await button(editor, 'Add').click();
  await expect(editor.getByRole('alert')).toHaveText(
    '2:30 AM does not exist on Sun Mar 14 in Chicago: the clocks go forward 1 h',
  );
  expect(await spring.items()).toEqual([]);
  await button(editor, '3:30 AM CDT').click();
  await button(editor, 'Add').click();
  await expectRows(page, ['3:30 AM +1 Load Out']);

  await page.goto(autumn.path);
  await quickEnter(page, '1:30am Load Out');
  await expect(editor).toContainText('1:30 AM happens twice on Sun Nov 7');
  await expect(button(editor, '1:30 AM CDT')).toBeVisible();
  await button(editor, '1:30 AM CST').click();
  await button(editor, 'Add').click();
  await expectRows(page, ['1:30 AM +1 CST Load Out']);
  await expect.poll(() => autumn.items()).toMatchObject([{ startsAt: '2027-11-07T07:30:00.000Z' }]);
});

test('a burst of nudges is one request, also when the sheet closes at once', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  const page = await open(day.pm, day.path);
  const edits = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/schedule-edits') && edits.push(...request.postDataJSON().edits),
  );
  const details = await openItem(page, 'Doors');
  await button(details, '5 minutes later').click({ trial: true });

  // With the device's clock held, the taps are a burst however slow the machine is.
  await page.clock.pauseAt('2027-03-01T12:05:00Z');
  for (const tap of ['15 minutes later', '15 minutes later', '5 minutes earlier'])
    await button(details, tap).click();
  await expect(details).toContainText('7:25 PM');
  await page.clock.resume();
  await expect.poll(() => day.posts()).toEqual(['Doors moved 7:00 PM to 7:25 PM']);
  expect(edits).toHaveLength(1);

  await button(details, '5 minutes later').click();
  await button(details, 'Close').click();
  await expectRows(page, ['7:30 PM Doors']);
});

test('two managers editing one item never overwrite each other silently', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const doors = await day.add('Doors', '19:00');
  const other = await day.pm.invite('Robin Hale', { role: 'pm' });
  const page = await open(day.pm, day.path);
  const choice = sheet(page, 'Someone else changed Doors');

  const editor = await retype(page, 'Doors', '7:30');
  await day.edit(doors, { note: 'Two queues' }, other);
  await expect(field(editor, 'Note')).toHaveValue('Two queues');
  await day.retime(doors, '19:15', other);
  await expect(editor).toContainText('Someone else has just changed the start');
  await button(editor, 'Save').click();
  await expect(choice.getByRole('group')).toHaveText([/7:15 PM/, /7:30 PM/]);
  await expectInEveryView(page, 'conflict');
  await button(choice, 'Keep mine').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect.poll(() => day.items()).toMatchObject([{ startsAt: day.at('19:30'), note: 'Two queues' }]);

  await field(await retype(page, 'Doors', '8'), 'Stage or place').fill('Foyer');
  await day.retime(doors, '19:45', other);
  await expect(editor).toContainText('Someone else has just changed the start');
  await button(editor, 'Save').click();
  await button(choice, 'Keep theirs').click();
  await expectRows(page, ['7:45 PM Doors']);
  await expect(row(page, 'Doors')).toContainText('Foyer');

  await retype(page, 'Doors', '9');
  await other.delete(`/schedule-items/${doors.id}`);
  await button(editor, 'Add it back').click();
  await expectRows(page, ['9:00 PM Doors']);
});

test('one tap keeps a line in the small hours on the show’s own date', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  await field(page, 'Quick entry').fill('3a Rigging call');
  await page.getByRole('switch', { name: '+1, the day after', checked: true }).click();
  await page.keyboard.press('Enter');
  await quickEnter(page, '1a Bus call');
  await expectRows(page, ['3:00 AM Rigging call', '1:00 AM +1 Bus call']);
});

test('a lost answer adds nothing twice, and once cancelled the schedule says why it cannot change', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  const page = await open(day.pm, day.path);
  await expectRows(page, ['7:00 PM Doors']);

  await loseNextAnswer(page, '**/schedule-edits');
  await quickEnter(page, '9 Headliner');
  await expect.poll(() => day.items()).toHaveLength(2);
  await expect.poll(() => storedKeys(page, 'outbox/')).toEqual([]);
  await expectRows(page, ['7:00 PM Doors', '9:00 PM Headliner']);

  await day.change({ status: 'cancelled' });
  await expect(page.getByText('This show is cancelled, so its schedule is closed')).toBeVisible({
    timeout: 30_000,
  });
  await expect(button(page, 'Add item')).toHaveCount(0);
  await expect(button(await openItem(page, 'Doors'), 'Edit')).toHaveCount(0);
});
