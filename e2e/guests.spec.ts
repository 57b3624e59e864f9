import { randomUUID } from 'node:crypto';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { expect, test } from './support/test';

test('a guest’s page follows a push, prints on one page and ends when it is revoked', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const show = await pm.createShow({ date: '2027-01-20' });
  const add = (label: string, time: string) =>
    pm.post(`/shows/${show.id}/schedule-items`, { label, startsAt: `2027-01-20T${time}:00Z` });
  await add('Load In', '16:00');
  const doors = await add('Doors', '23:00');
  const items = [{ type: 'mic', label: 'Vox', x: 0.5, y: 0.8 }];
  await pm.post(`/shows/${show.id}/plots`, { title: 'Band', items });

  const page = await open(pm, `/shows/${show.id}`);
  await button(page, 'Show menu').click();
  await page.getByRole('menuitem', { name: 'Guest links' }).click();
  await button(page, 'New link').click();
  await field(page, 'Who it is for').fill('Promoter');
  await page.getByRole('checkbox', { name: 'Band' }).click();
  await button(page, 'Make link').click();
  const made = sheet(page, 'Promoter');
  await expect(made.getByText('Not opened yet')).toBeVisible();

  // In a browser that has the app, whose service worker must leave the address alone.
  await page.evaluate(() => navigator.serviceWorker.ready);
  const guest = await page.context().newPage();
  await guest.goto(await made.getByText(/\/guest\//).innerText());
  await expect(guest.locator('.running')).toContainText(/NowLoad In.*NextDoors5:00 PM/s);
  await expect(guest.getByRole('img', { name: 'Stage plot: Band' })).toHaveJSProperty('complete', true);
  await expectAccessible(guest);
  await expect(made.getByText(/^Last opened/)).toBeVisible();

  await pm.post(`/shows/${show.id}/schedule-shifts`, {
    clientId: randomUUID(),
    fromItemId: doors.id,
    minutes: 15,
  });
  await expect(guest.locator('.row').last()).toHaveText(/5:15 PM\s+Doors\s+Moved from 5:00 PM/);
  expect((await guest.pdf()).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);

  await page.context().setOffline(true);
  await guest.clock.fastForward(3_000);
  await expect(guest.getByRole('alert')).toHaveText(/Not connected/);
  await page.context().setOffline(false);
  await expect(guest.getByRole('alert')).toBeHidden();

  await button(made, 'Revoke').click();
  await button(page, 'Revoke link').click();
  await expect(page.getByText('No links for this day yet')).toBeVisible();
  await expect(guest.getByRole('heading', { name: 'This link does not work' })).toBeVisible();
});
