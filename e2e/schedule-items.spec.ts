import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { chooseFromMenu, expectRows, openItem, row } from './support/schedule';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

async function chooseZone(page, editor, city: string, end = 'arrival') {
  await button(editor, new RegExp(`^Time zone of ${end}`)).click();
  const zones = sheet(page, `Time zone of ${end}`);
  await zones.getByLabel('Search').fill(city);
  await button(zones, new RegExp(`^${city}`)).click();
}

test('a journey is typed as on its ticket, and each end stays in its own zone', async ({ server, open }) => {
  const day = await ShowDay.create(server, {}, { timezone: 'America/New_York' });
  const page = await open(day.pm, day.path);
  await button(page, 'Add item').click();
  const form = sheet(page, 'New item');
  await field(form, 'Label').fill('Flight');
  await field(form, 'Start').fill('10:15am');
  await field(form, 'End').fill('12:32pm');
  await form.getByRole('switch', { name: /Journey/ }).click();
  await field(form, 'From').fill('JFK');
  await field(form, 'To').fill('ORD');
  await expect(form).toContainText('An airport code sets no zone');
  await chooseZone(page, form, 'Chicago');
  await expect(form).toContainText('10:15 AM ET to 12:32 PM CT, 3 h 17 min');
  await expectAccessible(page);
  await button(form, 'Add').click();
  await expect(row(page, 'Flight')).toContainText('JFK to ORD 10:15 AM ET to 12:32 PM CT, 3 h 17 min');
  await expect.poll(() => day.items()).toMatchObject([{ endsAt: '2027-03-12T18:32:00.000Z' }]);

  // Correcting the zone keeps the time on the ticket, and a rival's arrival is shown in its own.
  await button(await openItem(page, 'Flight'), 'Edit').click();
  const editor = sheet(page, 'Edit Flight');
  await expect(field(editor, 'End')).toHaveValue('12:32 PM');
  await chooseZone(page, editor, 'Denver');
  await field(editor, 'End').fill('12:40pm');
  await day.edit((await day.items())[0], { endsAt: '2027-03-12T19:00:00Z' });
  await expect(editor).toContainText('Someone else has just changed the end');
  await button(editor, 'Save').click();
  const conflict = sheet(page, 'Someone else changed Flight');
  await expect(conflict).toContainText('1:00 PM CT');
  await expect(conflict).toContainText('12:40 PM MT');
  await button(conflict, /mine/i).click();
  await expect(row(page, 'Flight')).toContainText('10:15 AM ET to 12:40 PM MT, 4 h 25 min');

  await button(await openItem(page, 'Flight'), 'Edit').click();
  await chooseZone(page, editor, 'Los Angeles');
  await button(editor, 'Save').click();
  await expect(row(page, 'Flight')).toContainText('10:15 AM ET to 12:40 PM PT, 5 h 25 min');
  await day.add('Dinner', '22:00');
  await expect(row(page, 'Dinner')).toContainText('Starts 7:00 PM PT local time');
  await button(page, 'Day sheet').click();
  await button(page, 'Print').click();
  const printed = page.frameLocator('#printed-page').locator('body');
  await expect(printed).toContainText('JFK to ORD · 10:15 AM ET to 12:40 PM PT, 5 h 25 min');
  await expect(printed).toContainText('Starts 7:00 PM PT local time');
  await expect(printed).toContainText('All times are New York time unless marked');
  await chooseFromMenu(page, 'History');
  await expect(page.getByRole('dialog')).toContainText('Flight now ends at 12:40 PM PT');
});

test('a fly-in is typed and shown on the clocks where it leaves', async ({ server, open }) => {
  const day = await ShowDay.create(server, {}, { timezone: 'America/Chicago' });
  const page = await open(day.pm, day.path, { now: day.at('6:00') });
  await button(page, 'Add item').click();
  const form = sheet(page, 'New item');
  await field(form, 'Label').fill('Flight');
  await field(form, 'Start').fill('7am');
  await field(form, 'End').fill('1:05pm');
  await form.getByRole('switch', { name: /Journey/ }).click();
  await field(form, 'From').fill('LAX');
  await field(form, 'To').fill('ORD');
  await chooseZone(page, form, 'Denver', 'departure');
  await expect(form).toContainText('7:00 AM MT to 1:05 PM CT, 5 h 5 min');
  await button(form, 'Add').click();
  await expect.poll(() => day.items()).toMatchObject([{ startsAt: '2027-03-12T14:00:00.000Z' }]);

  // Correcting the zone keeps both times on the ticket.
  await button(await openItem(page, 'Flight'), 'Edit').click();
  const editor = sheet(page, 'Edit Flight');
  await chooseZone(page, editor, 'Los Angeles', 'departure');
  await expect(field(editor, 'Start')).toHaveValue('7:00 AM');
  await expect(editor).toContainText('7:00 AM PT to 1:05 PM CT, 4 h 5 min');
  await button(editor, 'Save').click();
  await expect
    .poll(() => day.items())
    .toMatchObject([{ startsAt: '2027-03-12T15:00:00.000Z', endsAt: '2027-03-12T19:05:00.000Z' }]);

  await button(page, '7:00 AM PT: change the time of Flight').click();
  await field(editor, 'Start').fill('7:20am');
  await day.edit((await day.items())[0], { startsAt: '2027-03-12T15:10:00Z' });
  await expect(editor).toContainText('Someone else has just changed the start');
  await button(editor, 'Save').click();
  const conflict = sheet(page, 'Someone else changed Flight');
  await expect(conflict).toContainText('7:10 AM PT');
  await expect(conflict).toContainText('7:20 AM PT');
  await button(conflict, /mine/i).click();
  await expectRows(page, ['7:20 AM PT Flight LAX to ORD 7:20 AM PT to 1:25 PM CT, 4 h 5 min']);
  await button(page, 'Day sheet').click();
  await button(page, 'Print').click();
  await expect(page.frameLocator('#printed-page').locator('.time').first()).toHaveText('7:20 AM PT');
  await button(await openItem(page, 'Flight'), 'Push').click();
  await expect(page.getByRole('list', { name: 'Preview' })).toContainText('7:20 AM PT');
  await page.goto(server.url);
  await expect(page.getByTestId('today').getByTestId('now-next')).toContainText('7:20 AM PT');
});

test('an item for a department is highlighted for it, and only Mine hides anything', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  const sam = await day.join('Sam Reyes');
  await day.pm.patch(`/members/${sam.assignment.memberId}`, { department: 'Audio' });
  await day.add('Line check', '14:00');
  await day.add('Focus', '15:00', { departments: ['Lighting'] });
  await day.add('Doors', '19:00');

  const desk = await open(day.pm, day.path);
  await button(await openItem(desk, 'Line check'), 'Edit').click();
  await button(desk, 'Department or person').click();
  await button(sheet(desk, 'Whom is it for?'), /^Audio/).click();
  await button(sheet(desk, 'Edit Line check'), 'Save').click();
  await expect(row(desk, 'Line check')).toContainText('For Audio');

  const phone = await open(sam, day.path);
  await expectRows(phone, [
    '2:00 PM Line check For Audio You',
    '3:00 PM Focus For Lighting$',
    '7:00 PM Doors',
  ]);
  await expectAccessible(phone);
  await phone.getByRole('checkbox', { name: 'Mine' }).click();
  await expectRows(phone, ['2:00 PM Line check', '7:00 PM Doors']);
});

for (const count of [30, 120]) {
  test(`a schedule of ${count} items opens at now, with the past above it`, async ({ server, open }) => {
    const day = await ShowDay.create(server);
    const rows = Array.from({ length: count }, (_, cue) => ({ label: `Cue ${cue}`, start: 900 + cue * 6 }));
    await day.pm.post(`${day.path}/schedule-imports`, { rows });
    const page = await open(await day.join('Sam Reyes'), day.path, { now: day.at('16:31') });
    await expect(row(page, 'Cue 15')).toContainText('Now');
    await expect(row(page, 'Cue 15')).toBeInViewport({ ratio: 1 });
    await expect(row(page, 'Cue 18')).toBeInViewport();
    await expect(row(page, 'Cue 12')).not.toBeInViewport();

    const ink = (label) =>
      page.getByText(label, { exact: true }).evaluate((text) => getComputedStyle(text).color);
    expect(await ink('Cue 14')).not.toBe(await ink('Cue 16'));
    await expectAccessible(page);
  });
}

test('each stage has its Now and Next, and a column on a wide screen', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Opener', '18:00-18:45', { stage: 'Main' });
  await day.add('Folk set', '18:15-19:00', { stage: 'Tent' });
  await day.add('Headliner', '19:15-21:00', { stage: 'Main' });
  await day.add('Late DJ', '19:20', { stage: 'Tent' });
  await day.add('Curfew', '23:00', { locked: true });
  const now = day.at('18:50');
  const running = [
    'MainNowNothingNextHeadliner7:15 PM',
    'TentNowFolk setto 7:00 PMNextLate DJ7:20 PM',
    'GeneralNowNothingNextCurfew11:00 PM',
  ];

  const phone = await open(await day.join('Sam Reyes'), day.path, { now });
  await expect(phone.getByTestId('stage-now-next')).toHaveText(running);
  await expect(row(phone, 'Headliner')).toContainText(/After a 30\smin changeover/);
  await expectAccessible(phone);

  const desk = await open(day.pm, day.path, { now, size: 'desktop' });
  await expect(desk.getByTestId('stage-now-next')).toHaveText(running);
  const tent = desk.getByRole('group', { name: 'Tent' }).getByTestId('schedule-item');
  await expect(tent).toHaveText([/Folk set/, /Late DJ/]);
  const [left, right] = [await row(desk, 'Opener').boundingBox(), await tent.first().boundingBox()];
  expect(right.x).toBeGreaterThan(left.x + left.width);
  await expectAccessible(desk);
  const details = await openItem(desk, 'Late DJ');
  await button(details, 'Move up').click();
  await button(details, 'Close').click();
  await expect(tent).toHaveText([/Late DJ/, /Folk set/]);
});
