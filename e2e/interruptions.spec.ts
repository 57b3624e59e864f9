import type { Page } from '@playwright/test';
import { PASSWORD } from '../server/test/support/person';
import { crewedShow, shift } from '../server/test/timesheets/support';
import { button, field, sheet } from './support/controls';
import { expectStored, storedKeys } from './support/device-storage';
import { untilWorkerControls } from './support/files';
import { follow } from './support/steps';
import { bodiesOnServer, crewOn, notifications, openNotification, row, say, write } from './support/talkback';
import { expect, test } from './support/test';

const card = (page: Page, text: string) => page.getByRole('group').filter({ hasText: text });

async function typeHours(page: Page, note: string) {
  await follow(page, ['Log hours', ['Start', '10:00am'], ['End', '2:00pm']]);
  await page.getByLabel(/^Note/).fill(note);
}

test.describe('on the day after a show', () => {
  test.use({ serverOptions: { now: '2027-03-13T18:00:00.000Z' } });

  test('a form that is open when the session ends is in Unsent after signing in', async ({
    server,
    open,
  }) => {
    const { sam } = await crewedShow(server);
    const page = await open(sam, '/timesheets');
    await typeHours(page, 'Stayed for the truck');
    await sam.post('/auth/sign-out');

    await field(page, 'Email').fill(sam.email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await button(page, 'Sign in').click();
    await button(page, 'See why').click();
    await expect(card(page, 'Unsaved form')).toContainText(/Start: 10:00am\sEnd: 2:00pm\s.*for the truck/);
  });

  test('a form that is open at a removal is kept, and shows after a restart offline', async ({
    server,
    open,
  }) => {
    const { pm, sam } = await crewedShow(server);
    const page = await open(sam, '/timesheets');
    await untilWorkerControls(page);
    await typeHours(page, 'Stayed for the truck');
    await pm.delete(`/members/${sam.memberId}`);
    await expect(card(page, 'Unsaved form')).toContainText('Stayed for the truck');
    await expect.poll(() => storedKeys(page, `${pm.orgId}/cache`)).toEqual([]);
    await expectStored(page, '"removed":{');

    await page.context().setOffline(true);
    await page.reload();
    await expect(card(page, 'Unsaved form')).toContainText('Stayed for the truck');
  });

  test('retried hours keep their place', async ({ server, open }) => {
    const { sam, show } = await crewedShow(server);
    const page = await open(sam, '/timesheets');
    await typeHours(page, 'Second shift');
    await page.context().setOffline(true);
    await button(page, 'Submit').click();
    const overlapping = await sam.post('/time-entries', shift(show));
    await page.context().setOffline(false);
    await expect(button(page, 'Retry')).toBeVisible();
    await sam.delete(`/time-entries/${overlapping.id}`);

    const { height } = await page.getByRole('group', { name: 'Unsent hours' }).boundingBox();
    await button(page, 'Retry').click();
    const sent = page.getByRole('group', { name: 'Sent hours', exact: true });
    await expect(sent).toBeVisible();
    expect((await sent.boundingBox()).height).toBeCloseTo(height, -1);
    expect((await sam.get('/time-entries')).items).toMatchObject([{ hours: 4 }]);
  });
});

test('a form that closes with its show, or with its writer’s rights, is kept', async ({ server, open }) => {
  const { pm, show } = await crewOn(server);
  const kim = await pm.invite('Kim Lee', { role: 'pm' });
  const page = await open(kim, `/shows/${show.id}/venue-notes`, { size: 'desktop' });
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('The dock is on the north side');
  await pm.delete(`/shows/${show.id}`);
  await expect(page.getByText('1 unsent item needs you')).toBeVisible();

  await page.goto('/venues/new');
  await field(page, 'Venue name').fill('The Foundry');
  await pm.patch(`/members/${kim.memberId}`, { role: 'crew' });
  await expect(page.getByText('2 unsent items need you')).toBeVisible();
  await button(page, 'See why').click();
  await expect(card(page, 'The dock is on the north side')).toBeVisible();
  await expect(card(page, 'Venue name: The Foundry')).toBeVisible();
});

test('opening a notification asks about an unsaved sheet, and then closes it', async ({ server, open }) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee');
  const page = await open(crew[0], '/timesheets', { permissions: ['notifications'] });
  await untilWorkerControls(page);
  await typeHours(page, 'Half a thought');
  const message = await say(pm, show, '@Sam Lee bring gaffer');
  await expect.poll(() => notifications(page)).toContain('gaffer');

  await openNotification(page, show, message);
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel(/^Note/)).toHaveValue('Half a thought');
  await expect(page).toHaveURL('/timesheets');
  await openNotification(page, show, message);
  await button(page, 'Discard').click();
  await expect(row(page, 'bring gaffer')).toHaveAttribute('aria-current', 'true');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an edit takes the place of a message that arrived without an answer', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const page = await open(crew[0], 'about:blank', { size: 'desktop' });
  let deaf = false;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    socket.connectToServer().onMessage((frame) => deaf || socket.send(frame)),
  );
  await page.goto(path);
  await write(page, 'Radio check');
  await expect(row(page, 'Radio check')).not.toContainText('sending');

  deaf = true;
  await write(page, 'Dock 3');
  await expect.poll(() => bodiesOnServer(pm, show)).toContain('Dock 3');
  await page.getByRole('link', { name: /Unsent/ }).click();
  await button(card(page, 'Dock 3'), 'Edit').click();
  await field(sheet(page, 'Edit message'), 'Message').fill('Dock 4');
  await button(sheet(page, 'Edit message'), 'Send').click();
  await expectStored(page, '"body":"Dock 4"');
  deaf = false;
  await page.reload();

  await expect(page.getByText('Your first wording had already arrived')).toBeVisible();
  expect((await bodiesOnServer(pm, show)).filter(Boolean)).toEqual(['Radio check', 'Dock 4']);
});
