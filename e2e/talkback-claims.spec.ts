import { button } from './support/controls';
import { expectStored } from './support/device-storage';
import { act, crewOn, notifications, row, say, sayMany, talkbackOf, write } from './support/talkback';
import { expect, test } from './support/test';

test.use({ serverOptions: { env: { RATE_LIMITS: 'off' } } });

const unreadOf = async (person, show) => (await person.get(`/threads/${show.threadId}`)).unreadCount;

test('an announcement behind an open file notifies, and is read only once uncovered', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const file = (await pm.upload(`/shows/${show.id}/files`, 'Patch.txt', 'Kick')).body;
  await say(pm, show, '', { kind: 'file', fileId: file.id });
  const page = await open(crew[0], path, { permissions: ['notifications'] });
  await expect.poll(() => unreadOf(crew[0], show)).toBe(0);
  await button(page, /Patch\.txt/).click();
  await expect(button(page, 'Download')).toBeVisible();

  const { id } = await say(pm, show, 'Pyro test at 5:00', { kind: 'announcement' });
  const readAt = async () => (await pm.get(`/messages/${id}/confirmations`)).items[0].readAt;
  await expect.poll(() => notifications(page)).toContain('Pyro test');
  // The badges are asked for every two seconds, so by the second one the first message has long been drawn.
  const tab = page.getByRole('tab', { name: /Talkback/, includeHidden: true });
  await expect(tab).toContainText('1');
  await say(pm, show, 'Stand clear');
  await expect(tab).toContainText('2');
  expect(await readAt()).toBeNull();

  await page.keyboard.press('Escape');
  await expect.poll(readAt).not.toBeNull();
  await expect.poll(() => notifications(page)).toBe('');
});

test('a mention below a thread that is scrolled up notifies and counts until it is seen', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  await sayMany(pm, show, 40);
  const page = await open(crew[0], path, { permissions: ['notifications'] });
  await expect.poll(() => unreadOf(crew[0], show)).toBe(0);
  await say(pm, show, '@Sam in view');
  await expect(row(page, 'in view')).toBeInViewport();
  await expect.poll(() => unreadOf(crew[0], show)).toBe(0);
  await row(page, 'in view').hover();
  await page.mouse.wheel(0, -900);
  await expect(button(page, 'Jump to latest')).toBeVisible();

  await say(pm, show, '@Sam bring gaffer');
  await expect.poll(() => notifications(page)).toMatch(/^[^\n]*gaffer$/);
  await expect(page.getByRole('tab', { name: /Talkback/ })).toContainText('1');
  await button(page, 'Jump to latest').click();
  await expect.poll(() => notifications(page)).toBe('');
  await expect(page.getByRole('tab', { name: /Talkback/ })).not.toContainText('1');
});

test('deleted text leaves the reply bar and an unsent reply', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const { id } = await say(pm, show, 'The fee is 9000');
  const page = await open(crew[0], path);
  await act(page, 'The fee is', 'Reply');
  await page.context().setOffline(true);
  await write(page, 'Wrong thread?');
  await expect(row(page, 'Wrong thread?')).toContainText('9000');
  await button(row(page, 'The fee is').first(), 'Message actions').click();
  await page.getByRole('menuitem', { name: 'Reply' }).click();
  await pm.delete(`/messages/${id}`);
  await page.context().setOffline(false);
  await expect(page.getByText('This message was deleted')).toBeVisible();
  await expect(page.getByText('9000')).toHaveCount(0);
});

test('what is deleted or lost leaves open search results and the tray', async ({ server, open }) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee');
  const other = await pm.createShow({ date: '2027-03-13' }, { name: 'Mill Theatre' });
  const assignment = await pm.assign(other, crew[0]);
  const page = await open(crew[0], '/talkback/search', { permissions: ['notifications'] });
  await expect(async () => {
    await say(pm, other, 'Hello');
    await expect.poll(() => notifications(page), { timeout: 2_000 }).toContain('Hello');
  }).toPass();
  const deleted = await say(pm, show, 'Code 1111');
  const missed = await say(pm, show, 'Code 2222');
  await say(pm, other, 'Code 3333');
  await say(pm, show, 'Code 4444');
  await page.getByRole('searchbox').fill('code');
  await expect(button(page, /Code \d+/)).toHaveCount(4);

  await pm.delete(`/messages/${deleted.id}`);
  await pm.delete(`/assignments/${assignment.id}`);
  await expect(button(page, /Code \d+/)).toHaveCount(2);
  await expect.poll(() => notifications(page)).not.toMatch(/1111|3333|Hello/);
  await page.context().setOffline(true);
  await expect(page.getByText(/Offline/)).toBeVisible();
  await pm.delete(`/messages/${missed.id}`);
  await page.context().setOffline(false);
  await expect(button(page, /Code \d+/)).toHaveText([/4444/]);
  await expect.poll(() => notifications(page)).toMatch(/^[^\n]*4444$/);
});

test('a second nudge within the minute keeps the list of who was not reached', async ({ server, open }) => {
  const { pm, show, path } = await crewOn(server, 'Sam Lee');
  await say(pm, show, 'Pyro test at 5:00', { kind: 'announcement' });
  const page = await open(pm, path);
  await button(page, 'Nudge 1').click();
  const sheet = page.getByRole('dialog', { name: 'Confirmations' });
  await expect(sheet).toContainText('Could not reach: Sam Lee');
  await button(sheet, 'Nudge 1').click();
  await expect(sheet).toContainText('less than a minute ago');
  await expect(sheet).toContainText('Could not reach: Sam Lee');
});

test('a long pin from far back reads whole offline', async ({ server, open }) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee');
  const { id } = await say(pm, show, `${'Parking is behind the hall. '.repeat(60)}The gate code is 4417.`);
  await pm.put(`/messages/${id}/pin`);
  await sayMany(pm, show, 70);
  const page = await open(crew[0], talkbackOf(show));
  await expect(row(page, 'Case 70.')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/Offline/)).toBeVisible();
  await button(page, /Parking is behind/).click();
  await expect(page.getByRole('dialog', { name: 'Pinned message' })).toContainText('The gate code is 4417.');
});

test('deleted text leaves the open inbox and the device', async ({ server, open }) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee');
  const { id } = await say(pm, show, 'Gate code 4471', { kind: 'announcement' });
  const page = await open(crew[0], '/talkback');
  await expect(page.getByText('Gate code 4471').first()).toBeVisible();
  await expectStored(page, 'Gate code 4471');
  await pm.delete(`/messages/${id}`);
  await expect(page.getByText('Gate code 4471')).toHaveCount(0);
  await expectStored(page, 'Gate code 4471', false);
});

test('a notification is raised behind an invite, and goes on signing out', async ({ server, open }) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee');
  const { inviteCode } = await (
    await server.owner()
  ).post('/members', { email: crew[0].email, role: 'crew' });
  const page = await open(crew[0], `/invite/${inviteCode}`, { permissions: ['notifications'] });
  await expect(button(page, 'Accept invite')).toBeVisible();
  // Nothing on this screen shows when the socket has connected.
  await expect(async () => {
    await say(pm, show, 'Pyro test at 5:00', { kind: 'announcement' });
    await expect.poll(() => notifications(page), { timeout: 2_000 }).toContain('Pyro test');
  }).toPass({ timeout: 30_000 });

  await button(page, 'Sign out').click();
  await expect.poll(() => notifications(page)).toBe('');
});
