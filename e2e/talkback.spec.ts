import { BODY_LIMIT } from '@crew/core/talkback/schemas';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { expectStored } from './support/device-storage';
import { act, bodiesOnServer, composer, crewOn, row, say, sayMany, write } from './support/talkback';
import { expect, test } from './support/test';

test.use({ serverOptions: { env: { RATE_LIMITS: 'off' } } });

const ABOVE_KEYBOARD = { width: 360, height: 320 };

const pins = (page) => page.getByRole('group', { name: 'Pinned messages' });

test('Acceptance check 3: Pin limit', async ({ server, open }) => {
  const { pm, show, path } = await crewOn(server);
  for (const body of ['North dock', 'Hard hats', 'No haze'])
    await pm.put(`/messages/${(await say(pm, show, body)).id}/pin`);
  await say(pm, show, 'Bus at one');
  const page = await open(pm, path);

  await act(page, 'Bus at one', 'Pin');
  await expect(page.getByText('Unpin one first')).toBeVisible();
  await button(page, 'Show all pins').click();
  await expect(pins(page)).toHaveText(/No haze.*Hard hats.*North dock/);

  await act(page, 'Hard hats', 'Delete');
  await button(page, 'Delete').click();
  await expect(page.getByText('Hard hats')).toHaveCount(0);
  await act(page, 'Bus at one', 'Pin');
  await expect(pins(page)).toHaveText(/Bus at one.*No haze.*North dock/);

  await button(pins(page), 'Unpin').first().click();
  await expect(pins(page)).toHaveText(/Unpinned.*Bus at one.*1 of 2.*No haze.*North dock/);
  await button(page, 'Fold pins').click();
  await expect(pins(page)).not.toContainText('Bus at one');
});

test('Acceptance check 4: Crew cannot pin', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  await say(pm, show, 'North dock only');
  const page = await open(crew[0], path, { permissions: ['clipboard-read', 'clipboard-write'] });

  await page.getByText('North dock only').click({ delay: 900 });
  await expect(page.getByRole('menuitem')).toHaveText([
    /Reply/,
    /Copy text/,
    /Share as text/,
    /Save as venue note/,
  ]);

  await page.getByRole('menuitem', { name: 'Copy text' }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('North dock only');
});

test('Acceptance check 5: Confirmation count', async ({ server, open }) => {
  const { pm, crew, path } = await crewOn(server, 'Ana Ruiz', 'Bo Chen', 'Cy Okafor', 'Di Novak');
  const manager = await open(pm, path);
  await button(manager, 'Make it an announcement').click();
  await write(manager, 'Pyro test at 5:00');
  await expect(button(manager, '0/4 confirmed')).toBeVisible();

  for (const person of crew.slice(0, 2)) {
    const page = await open(person, path);
    await button(page, 'Confirm').click();
    await expect(page.getByText(/You confirmed at/)).toBeVisible();
    await expect(page.getByRole('button', { name: /confirmed/ })).toHaveCount(0);
    await page.close();
  }

  await button(manager, '2/4 confirmed').click();
  await expect(manager.getByRole('heading', { name: 'Confirmed · 2' })).toBeVisible();
  const people = manager.getByTestId('confirmation');
  for (const name of ['Ana Ruiz', 'Bo Chen'])
    await expect(people.filter({ hasText: name })).toContainText('Confirmed');
  for (const name of ['Cy Okafor', 'Di Novak'])
    await expect(people.filter({ hasText: name })).not.toContainText('Confirmed');
});

test('Acceptance check 6: Quick reply', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const [page, manager] = await Promise.all([open(crew[0], path), open(pm, path)]);
  await expect(page.getByText('No messages yet')).toBeVisible();

  await button(page, 'Running late').dblclick();
  await expect(row(page, 'Running late')).toContainText('Sam Lee');
  await expect(row(manager, 'Running late')).toContainText('Sam Lee');

  await button(page, '👍').click();
  await expect.poll(() => bodiesOnServer(pm, show)).toEqual(['Running late', '👍']);
});

test('an announcement is read once it is on screen, and a nudge says who was reached', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Ana Ruiz', 'Bo Chen');
  await crew[1].patch('/me', { phone: '+1 312 555 0142' });
  const { id } = await say(pm, show, 'Pyro test at 5:00', { kind: 'announcement' });
  await sayMany(pm, show, 14);
  const ana = await open(crew[0], path);
  await expect.poll(async () => (await crew[0].get(`/threads/${show.threadId}`)).unreadCount).toBe(0);
  expect((await crew[0].get(`/messages/${id}`)).readAt).toBeNull();

  const manager = await open(pm, `${path}?messageId=${id}`);
  await button(manager, '0/2 confirmed').click();
  await expect(manager.getByRole('heading', { name: 'Not seen · 2' })).toBeVisible();
  await button(ana, /new: go to the first$/).click();
  await expect(ana.getByText('New messages')).toBeInViewport();
  await expect(manager.getByRole('heading', { name: 'Read · 1' })).toBeVisible();
  await expectAccessible(ana);

  const nudge = button(manager.getByRole('dialog'), 'Nudge 2');
  await nudge.click();
  await expect(manager.getByText('Nudged in the app: Ana Ruiz')).toBeVisible();
  await expect(manager.getByText('Could not reach: Bo Chen')).toBeVisible();
  await expect(button(manager, /^Call Bo Chen/)).toBeVisible();
  await expect(button(ana, 'Open')).toBeVisible();
  await expectAccessible(manager);
});

test('a thread too short to scroll is read whole', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const { id } = await say(pm, show, 'Pyro test at 5:00', { kind: 'announcement' });
  await sayMany(pm, show, 3);
  const page = await open(crew[0], path, { size: 'desktop' });
  await expect.poll(async () => (await crew[0].get(`/messages/${id}`)).readAt).not.toBeNull();
  await expect.poll(async () => (await crew[0].get(`/threads/${show.threadId}`)).unreadCount).toBe(0);
  await expect(button(page, /new: go to the first$/)).toHaveCount(0);
});

test('history scrolls back without end, and a pin leads to its message however old', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  await pm.put(`/messages/${(await say(pm, show, 'North dock only')).id}/pin`);
  await sayMany(pm, show, 160);
  const page = await open(crew[0], path);
  await expect(row(page, 'Case 160.')).toBeInViewport();

  await pins(page).getByText('North dock only').click();
  await expect(row(page, 'North dock only')).toBeInViewport();
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  await button(page, 'Jump to latest').click();
  await expect(row(page, 'Case 160.')).toBeInViewport();
  await say(pm, show, 'Doors are open');
  await expect(row(page, 'Doors are open')).toBeInViewport();

  await page.getByTestId('thread').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2_000);
    await expect(row(page, 'Case 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await say(pm, show, 'House lights');
  await expectStored(page, 'House lights');
  await expect(row(page, 'Case 1.')).toBeInViewport();
});

test('a reply fits above the keyboard and quotes its message, mentions are offered and only safe links open', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee', 'Zoë Park');
  const first = await say(pm, show, 'Plot: example.com/plot javascript:alert(1) file:///etc <b>now</b>');
  const page = await open(crew[0], path);
  await expect(row(page, '<b>now</b>').getByRole('link')).toHaveAttribute('href', 'https://example.com/plot');

  await act(page, 'Plot:', 'Reply');
  await expect(composer(page)).toBeFocused();
  await page.setViewportSize(ABOVE_KEYBOARD);
  await page.keyboard.type('Ask @zoe');
  await expect(button(page, 'On my way')).toBeHidden();
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
  await button(page, 'Zoë Park').click();
  await page.keyboard.type('first');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('then me');
  await page.keyboard.press('Enter');
  await expect(row(page, 'then me')).toContainText('Pat Morgan');
  await expect(button(page, 'On my way')).toBeVisible();
  await expect
    .poll(async () => (await pm.get(`/threads/${show.threadId}/messages`)).messages[1])
    .toMatchObject({
      body: 'Ask @Zoë Park first\nthen me',
      replyToId: first.id,
      mentions: [{ memberId: crew[1].memberId }],
    });

  await pm.delete(`/messages/${first.id}`);
  await expect(row(page, 'then me')).toContainText('Reply to a deleted message');
  await expectStored(page, 'example.com/plot', false);
});

test('a message that is too long stays in the composer, and a draft outlasts a reload', async ({
  server,
  open,
}) => {
  const { pm, show, path } = await crewOn(server);
  const page = await open(pm, path);
  const tooLong = 'x'.repeat(BODY_LIMIT + 1);
  await write(page, tooLong);
  await expect(page.getByRole('alert')).toContainText('10,000');
  await expect(composer(page)).toHaveValue(tooLong);

  await composer(page).fill('Half a thought');
  await expectStored(page, 'Half a thought');
  await page.reload();
  await expect(composer(page)).toHaveValue('Half a thought');
  expect(await bodiesOnServer(pm, show)).toEqual([]);
});

test('typing loses nothing while messages arrive, and the thread stays at its foot', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const page = await open(crew[0], path);
  const text = 'The second truck is backing in to the north dock now';
  await composer(page).click();
  await Promise.all([sayMany(pm, show, 60), page.keyboard.type(text, { delay: 20 })]);
  await expect(composer(page)).toHaveValue(text);
  await expect(row(page, 'Case 60.')).toBeInViewport();
});

test('a removed member’s messages stay, with their name', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  await say(crew[0], show, 'Keys are in the desk');
  await pm.delete(`/members/${crew[0].memberId}`);
  await expect(row(await open(pm, path), 'Keys are in the desk')).toContainText('Sam Lee');
});

test('a post that arrives while the thread is watched is not marked as missed', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  await say(pm, show, 'North dock only');
  const page = await open(crew[0], path, { size: 'desktop' });
  const unread = async () => (await crew[0].get(`/threads/${show.threadId}`)).unreadCount;
  await expect.poll(unread).toBe(0);

  await pm.patch(`/shows/${show.id}`, { date: '2099-03-12' });
  await expect(row(page, 'Show moved')).toBeVisible();
  await expect.poll(unread).toBe(0);
  await expect(page.getByTestId('thread')).toHaveText(/New messages.*North dock only.*Show moved/);
  await expect(button(page, /new: go to the first$/)).toHaveCount(0);
});

test('the actions of a message that is still sending fill in once it arrives', async ({ server, open }) => {
  const { pm, path } = await crewOn(server);
  const page = await open(pm, path);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  await write(page, 'North dock only');
  await button(row(page, 'North dock only'), 'Message actions').click();
  await expect(page.getByRole('menuitem')).toHaveText([/Copy text/, /Share as text/]);

  await page.context().setOffline(false);
  await page.getByRole('menuitem', { name: 'Pin', exact: true }).click();
  await expect(pins(page)).toContainText('North dock only');
});
