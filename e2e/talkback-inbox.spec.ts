import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { crewOn, notifications, row, say, sayMany, talkbackOf } from './support/talkback';
import { expect, test } from './support/test';

test.use({ serverOptions: { env: { RATE_LIMITS: 'off' } } });

async function chooseInShowMenu(page: Page, name: string) {
  await button(page, 'Show menu').click();
  await page.getByRole('menuitem', { name, exact: true }).click();
}

test('the inbox puts what I owe on top, and unread counts follow me across devices', async ({
  server,
  open,
}) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee');
  await say(pm, show, 'Pyro test at 5:00', { kind: 'announcement' });
  const [laptop, phone] = await Promise.all([open(crew[0], '/talkback'), open(crew[0], '/talkback')]);
  await expect(laptop.getByText('Waiting for you to confirm')).toBeVisible();
  await say(pm, show, 'Catering is open');
  const thread = laptop.getByRole('button', { name: /Catering is open/ });
  await expect(thread.getByText('2', { exact: true })).toBeVisible();
  await expectAccessible(laptop);

  await phone.getByRole('button', { name: /To confirm/ }).click();
  await button(phone, 'Confirm').click();
  await expect(laptop.getByText('Waiting for you to confirm')).toHaveCount(0);
  await expect(thread.getByText(/^\d+$/)).toHaveCount(0);
});

test('search ignores case and accents, and opens the message in its place', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const other = await pm.createShow({ date: '2027-03-13' }, { name: 'Mill Theatre' });
  await pm.assign(other, crew[0]);
  await say(pm, other, 'No cafe here');
  await sayMany(pm, show, 30);
  await say(pm, show, 'The Café opens at noon');
  await sayMany(pm, show, 70);
  const page = await open(crew[0], path);

  await chooseInShowMenu(page, 'Search talkback');
  await page.getByRole('searchbox').fill('CAFE');
  await expect(page.getByRole('button', { name: /opens at noon/ })).toBeVisible();
  await expect(page.getByText('No cafe here')).toHaveCount(0);
  await page.getByRole('radio', { name: 'All threads' }).click();
  await expect(page.getByText('No cafe here')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /opens at noon/ }).click();
  await expect(row(page, 'opens at noon')).toBeInViewport();
  await expect(row(page, 'opens at noon')).toHaveAttribute('aria-current', 'true');
});

test('notifications come for my other shows, follow mute and deletion, and open their message', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const other = await pm.createShow({ date: '2027-03-13' }, { name: 'Mill Theatre' });
  await pm.assign(other, crew[0]);
  const page = await open(crew[0], talkbackOf(other), { permissions: ['notifications'] });
  await chooseInShowMenu(page, 'Mute talkback');
  await expect(page.getByText(/^Muted/)).toBeVisible();
  await page.goto(path);
  await say(pm, show, 'First word');
  await expect.poll(async () => (await crew[0].get(`/threads/${show.threadId}`)).unreadCount).toBe(0);

  await say(pm, show, 'On screen');
  await say(pm, other, 'Small talk');
  const mistake = await say(pm, other, '@everyone wrong dock');
  await say(pm, other, '@Sam Lee bring gaffer');
  await expect.poll(() => notifications(page)).toMatch(/wrong dock[^]*gaffer|gaffer[^]*wrong dock/);
  expect(await notifications(page)).not.toMatch(/On screen|Small talk/);
  await pm.delete(`/messages/${mistake.id}`);
  await expect.poll(() => notifications(page)).not.toContain('wrong dock');

  // A test cannot tap the system's notification, so it gives the worker the event that a tap would.
  await page.context().serviceWorkers()[0].evaluate(`self.registration.getNotifications().then((shown) => {
    const notification = shown.find(({ body }) => body.includes('gaffer'));
    const event = new NotificationEvent('notificationclick', { notification });
    event.waitUntil = (work) => work.catch(() => undefined);
    self.dispatchEvent(event);
  })`);
  await expect(row(page, 'bring gaffer')).toHaveAttribute('aria-current', 'true');
});

test('a second tab raises no notification for the thread on screen in the first', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const other = await pm.createShow({ date: '2027-03-13' });
  await pm.assign(other, crew[0]);
  const page = await open(crew[0], '/settings', { permissions: ['notifications'] });
  const reading = await page.context().newPage();
  await expect(async () => {
    await say(pm, show, 'While away');
    await expect.poll(() => notifications(page), { timeout: 2_000 }).toContain('While away');
  }).toPass();

  await reading.goto(path);
  await expect.poll(async () => (await crew[0].get(`/threads/${show.threadId}`)).unreadCount).toBe(0);
  await say(pm, show, 'On screen');
  await expect(row(reading, 'On screen')).toBeVisible();
  await say(pm, other, 'Elsewhere');
  await expect.poll(() => notifications(page)).toContain('Elsewhere');
  expect(await notifications(page)).not.toContain('On screen');
});

test('Settings turns a kind of notification off', async ({ server, open }) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee');
  const page = await open(crew[0], '/settings', { permissions: ['notifications'] });
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect(async () => {
    await say(pm, show, 'Small talk');
    await say(pm, show, 'Pyro test at 5:00', { kind: 'announcement' });
    await expect.poll(() => notifications(page), { timeout: 2_000 }).toContain('Pyro test');
  }).toPass();
  expect(await notifications(page)).not.toContain('Small talk');
});

test('refused notifications hide their toggles and leave a hint', async ({ server, open }) => {
  const page = await open(await server.owner(), '/settings', { permissions: [] });
  await expect(page.getByText(/Notifications are off\. Allow them/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Messages' })).toHaveCount(0);
});

test('a show’s card counts what is new until it is read', async ({ server, open }) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee');
  await pm.patch(`/shows/${show.id}`, { date: '2099-03-12' });
  const page = await open(crew[0], '/shows', { size: 'desktop' });
  const card = button(page, /Harbour Hall Chicago/);
  await expect(card).toContainText('1 new');
  await say(pm, show, 'Catering is open');
  await expect(card).toContainText('2 new');

  await card.click();
  await expect.poll(async () => (await crew[0].get(`/threads/${show.threadId}`)).unreadCount).toBe(0);
  await button(page, 'Back').click();
  await expect(card).not.toContainText('new');
});
