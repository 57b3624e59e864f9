import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field } from './support/controls';
import { follow } from './support/steps';
import { fetchingAhead } from './support/reads';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

async function tourOf(server) {
  const pm = await server.owner();
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-02', endDate: '2027-03-06' });
  const first = await pm.createShow({ tourId: tour.id, date: '2027-03-02' });
  await pm.createShow(
    { tourId: tour.id, date: '2027-03-06' },
    { name: 'Red Barn', city: 'Denver', timezone: 'America/Denver' },
  );
  return { pm, tour, first };
}

test('a work day is added in its likely zone, opened as a show is, and moved to another', async ({
  server,
  open,
}) => {
  const { pm, tour } = await tourOf(server);
  const page = await open(pm, `/tours/${tour.id}`);
  await follow(page, ['Tour menu', 'New travel, off or work day', 'Work day', ['Date', '2027-03-04']]);
  await expect(button(page, 'Time zone: Chicago')).toBeVisible();
  await field(page, 'City').fill('Denver');
  await expect(button(page, 'Time zone: Denver')).toBeVisible();
  await follow(page, [['Title', 'Press'], 'Save']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const day = new ShowDay(pm, (await pm.get('/tour-days')).items[0]);
  await day.add('Radio interview', '9:00');

  await page.goto('/shows');
  await page.getByRole('button', { name: /Press Work day · Denver/ }).click();
  await expect(page.getByRole('heading', { name: 'Press, Denver' })).toBeVisible();
  await expectAccessible(page);
  await follow(page, ['Day menu', 'Edit work day', /^Time zone:/]);
  await page.getByRole('dialog').getByRole('searchbox').fill('Chicago');
  await follow(page, [/^Chicago/, 'Save']);
  await expect(page.getByText('Thu Mar 4 · Chicago time (CST)')).toBeVisible();
  await expect(page.getByRole('button', { name: /9:00 AM.*Radio interview/ }).first()).toBeVisible();
  expect(await day.posts()).toEqual(['Work day moved Denver time to Chicago time']);

  await follow(page, ['Day sheet', 'Print']);
  const printed = page.frameLocator('#printed-page');
  await expect(printed.locator('h1')).toHaveText('Press');
  await expect(printed.locator('body')).toContainText(
    /Work day · Denver.*Chicago time.*9:00 AM\s+Radio interview/s,
  );
  await expect(printed.locator('body')).not.toContainText('not available');
});

test('crew step from a show to a travel day on the same tab, and with no signal too', async ({
  server,
  open,
}) => {
  const { pm, tour, first } = await tourOf(server);
  const flight = { kind: 'travel', date: '2027-03-03', city: 'Denver' };
  const travel = new ShowDay(pm, await pm.post(`/tours/${tour.id}/days`, flight));
  await travel.add('Lobby call', '8:00');
  const sam = await travel.join('Sam', { role: 'Driver' });
  await pm.assign(first, sam);

  const page = await open(sam, 'about:blank');
  const fetchedAhead = fetchingAhead(page);
  await page.goto('/shows');
  await fetchedAhead;
  await page.getByRole('button', { name: /Mar Harbour Hall/ }).click();
  await page.getByRole('tab', { name: 'Crew' }).click();
  await page.context().setOffline(true);

  await expect(button(page, 'Day before')).toBeDisabled();
  await button(page, 'Day after: Travel day, Wed Mar 3').click();
  await expect(page.getByText('Driver')).toBeVisible();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(page.getByText('Lobby call').first()).toBeVisible();
  await expect(button(page, 'Day after')).toBeDisabled();
  await button(page, 'Day before: Harbour Hall, Tue Mar 2').click();
  await expect(page.getByRole('heading', { name: 'Harbour Hall, Chicago' })).toBeVisible();
});
