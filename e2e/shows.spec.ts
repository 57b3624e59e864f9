import type { Page } from '@playwright/test';
import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { expectRows } from './support/schedule';
import { breakUntilRetry, failOnServer, loseNextAnswer } from './support/broken-calls';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

async function chooseForShow(page: Page, name: string) {
  await button(page, 'Show menu').click();
  await page.getByRole('menuitem', { name, exact: true }).click();
}

test('a show whose answer was lost is made once, as the form was last corrected', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  await pm.createVenue();
  const page = await open(pm, '/shows/new');
  await button(page, /^Venue:/).click();
  await button(page, /^Harbour Hall/).click();
  await field(page, 'Date').fill('3/12/2027');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a date as YYYY-MM-DD');
  await field(page, 'Date').fill('12 march');
  await expect(page.getByText('Fri Mar 12, 2027')).toBeVisible();
  await loseNextAnswer(page, '**/api/shows');
  await button(page, 'Save').click();
  await expect(page.getByText('No connection to the server')).toBeVisible();

  await field(page, 'Date').fill('2027-03-13');
  await button(page, 'Save').click();
  await expect(page.getByText('Sat Mar 13 · Chicago time (CST)')).toBeVisible();
  expect((await pm.get('/shows')).items).toMatchObject([{ date: '2027-03-13' }]);
});

test('the empty screens lead a new owner to a show with a schedule and crew', async ({ server, open }) => {
  const page = await open(await server.owner(), '/', { size: 'desktop' });
  async function typeInto(label: string, text: string) {
    await expect(field(page, label)).toBeFocused();
    await page.keyboard.insertText(text);
  }

  await button(page, 'Add a show').click();
  await button(page, /^Venue:/).click();
  await typeInto('Venue name', 'The Foundry');
  await field(page, 'City').fill('detroit');
  await expect(page.getByText(/^The zone of /)).toBeVisible();
  await button(page, 'Add venue').click();
  await button(page, 'Save').click();

  await button(page, 'Paste or import').click();
  await typeInto('Schedule text', '9am Load In\nDoors @ 7p');
  await button(page, 'Preview').click();
  await button(page, 'Apply').click();

  await button(page, 'Add crew').click();
  await button(page, 'Assign crew').click();
  await button(page, 'Invite someone').click();
  await typeInto('Name', 'Sam Lee');
  await field(page, 'Email').fill('sam@example.com');
  await page.keyboard.press('Enter');
  await button(page, 'Done').click();
  await button(page, 'Next, with 1').click();
  await button(page, 'Assign').click();
  await expect(page.getByTestId('crew-member')).toContainText(/8:30\sAM.*Sam Lee/);
  await expect(page.getByText('Detroit time')).toBeVisible();
});

test('venues that fail to load do not pass for none, and a search that finds none starts one', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  await pm.createVenue();
  const page = await open(pm, 'about:blank', { serviceWorkers: 'block' });
  await breakUntilRetry(page, '**/api/venues*', failOnServer);
  await page.goto('/shows/new');
  await button(page, /^Venue:/).click();
  await expect(sheet(page, 'Venue')).toContainText('Could not load this');

  await button(page, 'Retry').click();
  await expect(sheet(page, 'Venue')).toContainText('Harbour Hall');
  await page.getByRole('searchbox').fill('The Foundry');
  await button(page, 'New venue').click();
  await expect(field(page, 'Venue name')).toHaveValue('The Foundry');
});

test('a first show is made with its venue and tour, without leaving the editor', async ({ server, open }) => {
  const page = await open(await server.owner());
  await expect(page.getByText('No shows yet')).toBeVisible();
  await button(page, 'New show').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose a venue', { exact: true })).toBeVisible();

  await button(page, /^Venue:/).click();
  await field(page, 'Venue name').fill('Harbour Hall');
  await field(page, 'City').fill('Chicago');
  await button(sheet(page, 'New venue'), /^Time zone:/).click();
  await page.getByLabel('Search', { exact: true }).fill('Chicago');
  await page.getByLabel('Search', { exact: true }).press('Enter');
  await button(page, 'Add venue').click();
  await expect(button(page, 'Venue: Harbour Hall')).toBeVisible();

  await field(page, 'Date').fill('2027-03-12');
  await button(page, /^Tour:/).click();
  await button(page, 'New tour').click();
  await field(page, 'Tour name').fill('Spring tour');
  await field(page, 'First day').fill('Apr 1');
  await expect(field(page, 'Last day')).toHaveValue('2027-04-01');
  await field(page, 'Last day').fill('2027-04-18');
  await field(page, 'First day').fill('Mar 12');
  await expect(field(page, 'Last day')).toHaveValue('2027-04-18');
  await button(page, 'Add tour').click();
  await expect(button(page, 'Tour: Spring tour')).toBeVisible();
  await page.getByRole('radio', { name: 'Draft' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByText('Draft · Fri Mar 12 · Chicago time (CST)')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Spring tour · Mar 12 to Apr 18')).toBeVisible();
  await expect(button(page, 'Fri 12 Mar Harbour Hall Chicago Draft')).toBeVisible();
  await expectAccessible(page);
});

test('crew see their own call, and a late show leaves Upcoming on time with no connection', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Load Out', '23:30-24:30');
  await day.pm.createShow({ date: '2027-03-15' }, { name: 'Not theirs' });
  const sam = await day.join('Sam', { callTime: day.at('7:30') });
  server.clock.set(day.at('24:10'));
  const page = await open(sam, '/', { now: day.at('24:10') });

  const card = button(page, /^Fri 12 Mar Harbour Hall Chicago Your call 7:30 AM CST/);
  await expect(card).toBeVisible();
  await expect(page.getByText('Load Out')).toBeVisible();
  await expect(page.getByText('Not theirs')).toBeHidden();
  await expect(button(page, 'New show')).toBeHidden();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.clock.fastForward('21:00');
  await expect(page.getByText('No upcoming shows')).toBeVisible();
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(card).toBeVisible();
});

test('a show moved onto a clock change has its times settled first', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  await day.add('Bus call', '25:30');
  const page = await open(day.pm, day.path);

  await chooseForShow(page, 'Edit show');
  await field(page, 'Date').fill('2027-11-06');
  await button(page, 'Save').click();
  const settle = sheet(page, 'Times to settle');
  await expect(settle.getByText('1:30 AM happens twice on Sun Nov 7 in Chicago')).toBeVisible();
  await settle.getByRole('radio', { name: '1:30 AM CST' }).click();
  await button(settle, 'Use these times').click();

  await expect(page.getByText('Sat Nov 6 · Chicago time (CDT)')).toBeVisible();
  expect((await day.items()).map(({ startsAt }) => startsAt)).toEqual([
    '2027-11-07T00:00:00.000Z',
    '2027-11-07T07:30:00.000Z',
  ]);
});

test("a show's menu duplicates, cancels, reinstates and deletes it", async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  const page = await open(day.pm);
  await button(page, /Mar Harbour Hall/).click();

  await chooseForShow(page, 'Duplicate');
  await button(sheet(page, 'Duplicate show'), 'Duplicate').click();
  await expect(page.getByText('Sat Mar 13 · Chicago time')).toBeVisible();
  await expectRows(page, ['7:00 PM Doors']);

  await chooseForShow(page, 'Unfollow');
  await expect(page.getByText('You no longer follow this show')).toBeVisible();
  await chooseForShow(page, 'Cancel show');
  await button(page, 'Cancel show').click();
  await expect(page.getByText('Cancelled · Sat Mar 13')).toBeVisible();
  await chooseForShow(page, 'Reinstate show');
  await expect(page.getByText('Cancelled · Sat Mar 13')).toBeHidden();

  await chooseForShow(page, 'Delete show');
  await button(page, 'Delete').click();
  await expect(button(page, /Mar Harbour Hall/)).toHaveCount(1);
  await expect(button(page, /^Fri 12 Mar Harbour Hall/)).toBeVisible();
});

test('a toast goes on time, whatever opens over it', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  await chooseForShow(page, 'Unfollow');
  const toast = page.getByText('You no longer follow this show');
  await expect(toast).toBeVisible();

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3_000));
  await button(page, 'Show menu').click();
  await page.clock.fastForward(2_500);
  await expect(toast).toBeHidden();
});
