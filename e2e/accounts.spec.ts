import type { Page } from '@playwright/test';
import { PASSWORD, Person } from '../server/test/support/person';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { storedKeys } from './support/device-storage';
import { takeSignInCode } from './support/mail';
import { expect, test } from './support/test';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function signUp(page: Page, name: string, email: string) {
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign up').click();
}

async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.keyboard.press('Enter');
}

/** Reads the code as the operator of a server without mail would. */
async function signInByCode(page: Page, server, email: string) {
  await page.getByLabel('Email').fill(email);
  await button(page, 'Use a one-time code').click();
  await expect(page.getByText('Ask whoever runs it')).toBeVisible();
  await page.getByLabel('Code').fill(takeSignInCode(server));
  await button(page, 'Sign in').click();
}

test('Acceptance check 1: First organisation', async ({ open }) => {
  const page = await open(null);
  await expect(page).toHaveURL('/sign-in');
  await expectAccessible(page);
  await button(page, 'Create an account').click();
  await signUp(page, 'Pat Morgan', 'pat@example.com');
  await page.getByLabel('Organisation name').fill('Northern Lights');
  await expectAccessible(page);
  await button(page, 'Create organisation').click();

  await expect(page.getByText('No shows yet')).toBeVisible();
  await expect(page).toHaveURL('/shows');
  await page.goto('/settings');
  await expect(page.getByText('Owner at Northern Lights')).toBeVisible();
});

test('a wrong password keeps the form, and the right one leads to the link that was opened', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const page = await open(null, '/roster');
  await button(page, 'Sign in').click();
  await expect(page.getByText('Enter your password')).toBeVisible();

  await signIn(page, pm.email, 'not the password');
  await expect(page.getByText('do not match')).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveValue(pm.email);

  await signIn(page, pm.email);
  await expect(heading(page, 'Roster')).toBeVisible();
  await expect(page).toHaveURL('/roster');
});

test('a code signs up a new address and then asks for a name', async ({ server, open }) => {
  const page = await open(null);
  await signInByCode(page, server, 'new@example.com');
  await page.getByLabel('Name').fill('Noor Haddad');
  await button(page, 'Continue').click();
  await expect(page.getByLabel('Invite code')).toBeVisible();
  await expect(page).toHaveURL('/welcome');
});

test('the first code sign-in ends other sessions and asks for a new password', async ({ server, open }) => {
  const pm = await server.owner();
  const earlier = await open(pm, '/roster');
  await expect(earlier.getByText(pm.email)).toBeVisible();

  const page = await open(null);
  await signInByCode(page, server, pm.email);
  await page.getByLabel('New password').fill('a better password');
  await button(page, 'Save password').click();
  await expect(page.getByText('perhaps by someone else')).toBeVisible();
  await button(page, 'Open Northern Lights Touring').click();
  await expect(heading(page, 'Shows')).toBeVisible();

  await expect(earlier.getByText('Your session has ended')).toBeVisible();
  await signIn(earlier, pm.email, 'a better password');
  await expect(heading(earlier, 'Shows')).toBeVisible();
});

test('an invite link survives a reload and signing up', async ({ server, open }) => {
  const pm = await server.owner();
  const { inviteCode } = await pm.post('/members', { email: 'sam@example.com', role: 'crew' });
  const page = await open(null, `/invite/${inviteCode}`, { size: 'desktop' });
  await expect(page).toHaveURL('/sign-up');
  await page.reload();
  await expect(page.getByText('Northern Lights Touring has invited sam@example.com as crew.')).toBeVisible();
  await signUp(page, 'Sam Okafor', 'sam@example.com');
  await button(page, 'Accept invite').click();

  await expect(page.getByRole('link', { name: 'Timesheets' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Roster' })).toBeHidden();
  await page.goto('/roster');
  await expect(heading(page, 'Shows')).toBeVisible();

  await page.goto(`/invite/${inviteCode}`);
  await expect(heading(page, 'Shows')).toBeVisible();
  await expect(page).toHaveURL('/shows');
});

test('someone else’s invite is named as theirs, and is forgotten on signing out', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const [lee, robin] = [await Person.signUp(server, 'Lee'), await Person.signUp(server, 'Robin')];
  const { id, inviteCode } = await pm.post('/members', { email: 'sam@example.com', role: 'pm' });
  const page = await open(null, `/invite/${inviteCode}`);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await signIn(page, lee.email);
  for (const text of ['Northern Lights Touring', 'Production manager', 'sam@example.com']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(page.getByText(`You are signed in as ${lee.email}`)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.reload();
  await signIn(page, robin.email);
  await page.getByLabel('Invite code').fill(inviteCode);
  await button(page, 'Accept invite').click();
  await expect(button(page, 'Accept anyway')).toBeVisible();

  await pm.delete(`/members/${id}`);
  await page.reload();
  await expect(heading(page, 'This invite no longer works')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Join a crew')).toBeVisible();
});

test('the code screen survives a reload, and a code sign-in offers a new password', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  await pm.post('/auth/code', { email: pm.email });
  await pm.post('/me/address-proof', { code: takeSignInCode(server) });
  const page = await open(null);
  await page.getByLabel('Email').fill(pm.email);
  await button(page, 'Use a one-time code').click();
  await expect.poll(() => storedKeys(page, 'code-request')).not.toEqual([]);
  await page.reload();
  await page.getByLabel('Code').fill(takeSignInCode(server).replace(/.../, '$& '));
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Choose a new password')).toBeVisible();
  await button(page, 'Not now').click();
  await expect(heading(page, 'Shows')).toBeVisible();
});

test('an owner deletes their organisation, and then their account', async ({ server, open }) => {
  const pm = await server.owner();
  await pm.createShow();
  const page = await open(pm, '/settings');
  await button(page, 'Delete account').click();
  await expect(page.getByText('You own Northern Lights Touring')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await expect(button(page, 'Delete my account')).toBeInViewport();
  await button(page, 'Cancel').click();

  await button(page, 'Delete organisation').click();
  await page.getByLabel('Organisation name').fill('northern lights touring');
  await button(page, 'Delete for good').click();
  await expect(heading(page, 'Join a crew')).toBeVisible();

  await button(page, 'Delete account').click();
  await page.getByLabel('Your password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect.poll(() => storedKeys(page, 'account/')).toEqual([]);
  await signIn(page, pm.email);
  await expect(page.getByText('do not match')).toBeVisible();
});

test('a removed member loses access at once, and the device drops its copy', async ({ server, open }) => {
  const pm = await server.owner();
  const sam = await pm.invite('Sam Okafor');
  const show = await pm.createShow();
  await pm.assign(show, sam);
  const page = await open(sam, `/shows/${show.id}`);
  await expect.poll(() => storedKeys(page, show.id)).not.toEqual([]);

  await pm.delete(`/members/${sam.memberId}`);
  await expect(page.getByText('no longer a member')).toBeVisible();
  await expect.poll(() => storedKeys(page, pm.orgId)).toEqual([]);

  const { inviteCode } = await pm.post('/members', { email: sam.email, role: 'crew' });
  await page.getByLabel('Invite code').fill(`${server.url}/invite/${inviteCode}`);
  await button(page, 'Accept invite').click();
  await expect(heading(page, 'Shows')).toBeVisible();
  await expect.poll(() => storedKeys(page, pm.orgId)).not.toEqual([]);
});

test('each organisation shows its own data, and the drawer switches', async ({ server, open }) => {
  const pm = await server.owner();
  await pm.createShow({ date: '2099-03-12' });
  const other = await (await Person.signUp(server, 'Olu Ade')).createOrganisation('Southbound');
  const { inviteCode } = await other.post('/members', { email: pm.email, role: 'crew' });

  const page = await open(pm, `/invite/${inviteCode}`, { size: 'desktop' });
  await button(page, 'Accept invite').click();
  await expect(page.getByText('No shows yet')).toBeVisible();

  await button(page, 'Southbound, Crew: switch organisation').click();
  await page.getByRole('menuitem', { name: 'Northern Lights Touring' }).click();
  await expect(page.getByText('Harbour Hall')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Roster' })).toBeVisible();
});

test('a session in use is renewed', async ({ server, open }) => {
  server.clock.advance({ days: -20 });
  const pm = await server.owner();
  server.clock.advance({ days: 20 });
  const page = await open(pm);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('crew-manager.token'))).not.toBe(pm.token);

  server.clock.advance({ days: 20 });
  await page.goto('/roster');
  await expect(page.getByText(pm.email)).toBeVisible();
});

test('Back and reload follow the address, and a bad address opens Shows', async ({ server, open }) => {
  const pm = await server.owner();
  const show = await pm.createShow();
  const page = await open(pm, '/no/such/screen');
  await expect(page).toHaveURL('/shows');
  for (const name of ['Venues', 'Settings']) {
    await button(page, 'Menu').click();
    await page.getByRole('link', { name }).click();
    await expect(heading(page, name)).toBeVisible();
  }
  await page.goBack();
  await expect(heading(page, 'Venues')).toBeVisible();

  await page.goto(`/shows/${show.id}`);
  await page.getByRole('tab', { name: 'Files' }).click();
  await expect(page).toHaveURL(`/shows/${show.id}/files`);
  await button(page, 'Show menu').click();
  await page.getByRole('menuitem', { name: 'Venue details' }).click();
  await expect(page).toHaveURL(`/venues/${show.venueId}`);
  await page.reload();
  await expect(heading(page, 'Harbour Hall')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Files', selected: true })).toBeVisible();
  await expect(page.getByText('Fri Mar 12 · Chicago time (CST)')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/shows');
});
