import type { Page } from '@playwright/test';
import { crewedShow } from '../server/test/timesheets/support';
import { button } from './support/controls';
import { expectStored, storedKeys } from './support/device-storage';
import { bodiesOnServer, crewOn, write } from './support/talkback';
import { expect, test } from './support/test';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function switchTo(page: Page, name: string) {
  await button(page, /switch organisation$/).click();
  await page.getByRole('menuitem', { name }).click();
}

/** Sam is crew on a show of Northern Lights, which is open, and owns Side Project. */
async function inTwoOrganisations(server) {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Okafor');
  const [sam] = crew;
  const { token, memberId } = sam;
  await pm.post(`/shows/${show.id}/schedule-items`, { label: 'Load In', startsAt: `${show.date}T15:00:00Z` });
  await sam.createOrganisation('Side Project');
  return { pm, show, path, sam: { token, memberId } };
}

test('every way out of an unsaved form asks before anything happens', async ({ server, open }) => {
  const { pm, show } = await crewedShow(server);
  const items = [{ type: 'mic', label: 'Lead', x: 0.5, y: 0.5, rotation: 0 }];
  const plot = await pm.post(`/shows/${show.id}/plots`, { title: 'Main stage', items });
  const { token } = pm;
  await pm.createOrganisation('Side Project');
  const url = `/shows/${show.id}/plots/${plot.id}`;
  const page = await open({ token }, url, { size: 'desktop' });
  await button(page, 'Previous shape').click();
  await page.getByLabel('Label', { exact: true }).fill('Backing');

  for (const leave of [
    () => page.getByRole('link', { name: 'Venues' }).click(),
    () => switchTo(page, 'Side Project'),
  ]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(page).toHaveURL(url);
    await expect(page.getByText('Unsaved changes')).toBeVisible();
  }
  await page.getByRole('link', { name: 'Settings' }).click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Settings')).toBeVisible();

  await page.getByLabel('Name', { exact: true }).fill('Someone Else');
  await button(page, 'Sign out').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Account').click();
  await page.getByRole('menuitem', { name: 'Organisations' }).click();
  await button(page, 'Discard').click();
  await page.getByRole('link', { name: 'Shows' }).click();
  await expect(heading(page, 'Shows')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Account').click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out while offline?')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await expect(page.getByText('Harbour Hall').first()).toBeVisible();
});

test('another organisation opens offline, and sends its own queue when the server is back', async ({
  server,
  open,
}) => {
  const { pm, show, sam } = await inTwoOrganisations(server);
  const page = await open(sam, `/shows/${show.id}`, { size: 'desktop' });
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  await expect.poll(() => storedKeys(page, 'recent-days')).not.toEqual([]);
  await switchTo(page, 'Side Project');
  await expect.poll(() => storedKeys(page, 'recent-days')).toHaveLength(2);

  await server.pause();
  await switchTo(page, 'Northern Lights Touring');
  await expect(button(page, /^Northern Lights Touring/)).toBeVisible();
  await expect.poll(() => storedKeys(page, 'opened-offline')).toHaveLength(1);
  await page.goto(`/shows/${show.id}`);
  await expect(page.getByText('Load In').first()).toBeVisible();
  await write(page, 'On the bus');
  await expectStored(page, '"body":"On the bus"');

  await switchTo(page, 'Side Project');
  await page.getByRole('link', { name: 'Unsent, 1 waiting' }).click();
  await expect(page.getByText('1 item waits until you open Northern Lights Touring')).toBeVisible();
  await expect(page.getByText('On the bus')).toBeHidden();
  await button(page, 'Open').click();
  await expect(button(page, /^Northern Lights Touring/)).toBeVisible();

  await server.resume();
  await expect.poll(() => bodiesOnServer(pm, show), { timeout: 20_000 }).toEqual(['On the bus']);
});

test('removal from an organisation that is not open clears it from the device', async ({ server, open }) => {
  const { pm, path, sam } = await inTwoOrganisations(server);
  const page = await open(sam, path, { size: 'desktop' });
  await page.getByPlaceholder('Message the crew').fill('Half a thought');
  await expect.poll(() => storedKeys(page, 'unsent-places')).toHaveLength(1);
  await switchTo(page, 'Side Project');
  await page.getByRole('link', { name: 'Unsent' }).click();
  await expect(page.getByText('Nothing is waiting here')).toBeVisible();

  await pm.delete(`/members/${sam.memberId}`);
  await expect(page.getByText('Half a thought')).toBeVisible();
  await expect.poll(() => storedKeys(page, `${pm.orgId}/cache`)).toEqual([]);
  await expectStored(page, 'Load In', false);
});

test('a show that is deleted while open says so, and offers a way on', async ({ server, open }) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Okafor');
  const page = await open(crew[0], `/shows/${show.id}`);
  await expect(page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
  await pm.delete(`/shows/${show.id}`);
  await expect(page.getByText('This show was deleted')).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();

  await page.goto('/venues/no-such-venue');
  await expect(page.getByText('That venue was not found')).toBeVisible();
  await button(page, 'Go to Venues').click();
  await expect(page).toHaveURL('/venues');
});

test('a tour that is deleted while open says so, and offers a way on', async ({ server, open }) => {
  const pm = await server.owner();
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-12', endDate: '2027-03-20' });
  const page = await open(pm, `/tours/${tour.id}`);
  await expect(heading(page, 'Spring')).toBeVisible();
  await pm.delete(`/tours/${tour.id}`);
  await expect(page.getByText('This tour was deleted')).toBeVisible();
  await page.reload();
  await expect(page.getByText(/This tour was deleted|That tour was not found/)).toBeVisible();
  await button(page, 'Go to Tours').click();
  await expect(heading(page, 'Tours')).toBeVisible();
  await expect(page.getByText('Spring')).toHaveCount(0);
});
