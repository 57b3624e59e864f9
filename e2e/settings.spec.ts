import { PASSWORD, Person } from '../server/test/support/person';
import { expectAccessible } from './support/accessibility';
import { storedKeys } from './support/device-storage';
import { expectStored } from './support/device-storage';
import { expect, test } from './support/test';

test('profile and password are saved', async ({ server, open }) => {
  const pm = await server.owner();
  const page = await open(pm, '/settings');
  await page.getByLabel('Name', { exact: true }).fill('Patricia Morgan');
  await page.getByLabel('Phone', { exact: true }).fill('+1 312 555 0142');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect((await pm.get('/me')).user).toMatchObject({
    displayName: 'Patricia Morgan',
    phone: '+1 312 555 0142',
  });
  await expectAccessible(page);

  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password').fill('a better password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('not your current password')).toBeVisible();
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Password saved')).toBeVisible();
  const signIn = await new Person(server).attempt('POST', '/auth/sign-in', {
    email: pm.email,
    password: 'a better password',
  });
  expect(signIn.status).toBe(200);
});

test('the clock and the theme hold after a reload', async ({ server, open }) => {
  const pm = await server.owner();
  await pm.assign(await pm.createShow({ date: '2099-01-12' }), pm, { callTime: '2099-01-12T20:30:00Z' });
  const page = await open(pm, '/settings', { colorScheme: 'light' });
  await page.getByRole('radio', { name: '24 hour' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expectAccessible(page);
  await expectStored(page, '"theme":"dark"');

  await page.goto('/shows');
  await expect(page.getByText('14:30')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('signing out ends the session, clears the device and reaches its other tabs', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const page = await open(pm, '/settings');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/roster');
  await expect.poll(() => storedKeys(page, 'members')).not.toEqual([]);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  await expect(otherTab).toHaveURL('/sign-in');
  await expect.poll(() => storedKeys(page, 'account/')).toEqual([]);
  expect((await pm.attempt('GET', '/me')).status).toBe(401);
});
