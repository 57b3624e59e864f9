import type { Page } from '@playwright/test';
import { startMailServer } from '../server/test/support/mail-server';
import { Person } from '../server/test/support/person';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { expect, test } from './support/test';

const row = (page: Page, name: string) => page.getByRole('button', { name });

test('a PM invites, resends and revokes', async ({ server, open }) => {
  const pm = await server.owner();
  const sam = await Person.signUp(server, 'Sam Okafor', 'sam@example.com');
  const codeOnServer = async () =>
    (await pm.get('/members')).items.find(({ email }) => email === sam.email).inviteCode;
  const page = await open(pm, '/roster');
  await expect(page.getByText('HOST=0.0.0.0')).toBeVisible();

  await button(page, 'Invite').click();
  await page.getByLabel('Email').fill(pm.email);
  await button(page, 'Create invite').click();
  await expect(page.getByText('already on the roster')).toBeVisible();
  await page.getByLabel('Email').fill(sam.email);
  await button(page, 'Create invite').click();

  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expect(page.getByText('No mail was sent')).toBeVisible();
  const first = await codeOnServer();
  await expect(page.getByText(`${server.url}/invite/${first}`)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Resend with a new code').click();
  await expect(page.getByText(first, { exact: true })).toBeHidden();
  const second = await codeOnServer();
  await expect(page.getByText(second, { exact: true })).toBeVisible();

  await button(page, 'Revoke invite').click();
  await button(page, 'Revoke').click();
  await expect(page.getByText(sam.email)).toHaveCount(0);
  expect((await sam.attempt('POST', '/invites/accept', { code: second })).status).toBe(422);
});

test('a new role shows on the member’s own device at once', async ({ server, open }) => {
  const pm = await server.owner();
  const zoe = await pm.invite('Zoë Laurent');
  const theirs = await open(zoe, '/', { size: 'desktop' });
  const page = await open(pm, '/roster', { size: 'desktop', colorScheme: 'dark' });

  await page.getByRole('searchbox').fill('zoe');
  await expect(row(page, 'Zoë Laurent')).toBeVisible();
  await expect(row(page, 'Pat Morgan')).toBeHidden();
  await expectAccessible(page);

  await row(page, 'Zoë Laurent').click();
  await page.getByRole('radio', { name: 'Production manager' }).click();
  await page.getByLabel('Department').fill('Lighting');
  await button(page, 'Save').click();
  await expect(row(page, 'Zoë Laurent')).toContainText(/Production manager.*Lighting/);
  await expect(theirs.getByRole('link', { name: 'Roster' })).toBeVisible();
});

test('the owner removes a member and hands over, and cannot be removed', async ({ server, open }) => {
  const pm = await server.owner();
  const sam = await pm.invite('Sam Okafor');
  await pm.invite('Lee Chen');
  const page = await open(pm, '/roster', { size: 'desktop' });

  await row(page, 'Sam Okafor').click();
  await button(page, 'Remove member').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Sam Okafor')).toHaveCount(0);
  expect((await sam.attempt('GET', '/venues')).status).toBe(403);

  await row(page, 'Lee Chen').click();
  await button(page, 'Make owner').click();
  await button(page, 'Hand over').click();
  await expect(row(page, 'Pat Morgan')).toContainText('Production manager');
  await row(page, 'Lee Chen').click();
  await expect(page.getByText('The owner stays until')).toBeVisible();
  await expect(button(page, 'Remove member')).toBeHidden();
});

test('making a PM crew says first that pending invites expire', async ({ server, open }) => {
  const pm = await server.owner();
  await pm.invite('Alex Kim', { role: 'pm' });
  await pm.post('/members', { email: 'sam@example.com', role: 'crew' });
  const page = await open(pm, '/roster');
  await row(page, 'Alex Kim').click();
  await page.getByRole('radio', { name: 'Crew' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('1 pending invite will expire')).toBeVisible();
  await button(page, 'Make crew').click();
  await expect(row(page, 'sam@example.com')).toContainText('Expired');
});

test('a removed member stays on the crew list of a show that is over', async ({ server, open }) => {
  const pm = await server.owner();
  const sam = await pm.invite('Sam Okafor');
  const show = await pm.createShow({ date: '2027-01-10' });
  await pm.assign(show, sam);
  const page = await open(pm, `/shows/${show.id}/crew`);
  await expect(page.getByText('1 assigned')).toBeVisible();
  await pm.delete(`/members/${sam.memberId}`);
  await expect(page.getByTestId('crew-member')).toContainText(/Sam Okafor.*Former member/);
});

const openTest = test.extend<{ mail: Awaited<ReturnType<typeof startMailServer>> }>({
  mail: async ({}, use) => {
    const mail = await startMailServer();
    await use(mail);
    await mail.stop();
  },
  serverOptions: ({ mail }, use) => use({ env: { SMTP_URL: mail.url, NEW_ORGANISATIONS: 'on' } }),
});

openTest(
  'a PM is told when an invite was not mailed, or mailed with no address',
  async ({ server, open, mail }) => {
    const pm = await server.owner();
    await pm.post('/members', { email: 'sam@example.com', role: 'crew' });
    const page = await open(pm, '/roster');
    async function resend() {
      await row(page, 'sam@example.com').click();
      await button(page, 'Resend with a new code').click();
    }
    await resend();
    await expect(page.getByText('the owner has not confirmed their address')).toBeVisible();

    await page.goto('/settings');
    await button(page, 'Mail me a code').click();
    await expect(page.getByLabel('Code')).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('Code').fill(/code is (\d{6})/.exec(mail.to(pm.email)[0].text)[1]);
    await button(page, 'Confirm address').click();
    await expect(page.getByText('Confirm your address')).toBeHidden();

    await page.goto('/roster');
    await resend();
    await expect(page.getByText('with the code but no address to open')).toBeVisible();
  },
);
