import { randomUUID } from 'node:crypto';
import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { PASSWORD } from '../server/test/support/person';
import { expectStored, storedKeys } from './support/device-storage';
import { hasLaterFiles } from './support/files';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: '2027-03-01T12:00:00.000Z' } });

const composer = (page: Page) => page.getByPlaceholder('Message the crew');

async function crewOnShow(server) {
  const pm = await server.owner();
  const sam = await pm.invite('Sam Okafor');
  const show = await pm.createShow();
  await pm.assign(show, sam);
  const thread = `/threads/${show.threadId}/messages`;
  const bodies = async () => (await pm.get(thread)).messages.map(({ body }) => body);
  return { pm, sam, show, thread, bodies };
}

async function untilStartsOffline(page: Page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
}

/** Whether the browser refuses a write of this size for lack of room. */
function refusesWrite(page: Page, bytes: number) {
  return page.evaluate(async (length) => {
    const opening = indexedDB.open('crew-manager');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('entries', 'readwrite');
    writing.objectStore('entries').put(new Blob([new Uint8Array(length)]), 'filler');
    await new Promise((resolve) => (writing.oncomplete = writing.onabort = resolve));
    return writing.error?.name === 'QuotaExceededError';
  }, bytes);
}

async function queueMessage(page: Page, text: string) {
  await expect(page.getByText('Offline · last synced')).toBeVisible();
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(composer(page)).toHaveValue('');
  await expect(page.getByText(text)).toBeVisible();
  // It is listed a moment before it is stored, and a reload can be quicker than any hand.
  await expectStored(page, `"body":"${text}"`);
}

test('a week after the last sync, with the server stopped, a show that was never opened is there', async ({
  server,
  open,
}) => {
  const { pm, sam, show, thread } = await crewOnShow(server);
  await pm.post(`/shows/${show.id}/schedule-items`, { label: 'Load In', startsAt: '2027-03-12T15:00:00Z' });
  await pm.post(thread, { clientId: randomUUID(), kind: 'text', body: 'Trucks use the north dock' });
  await pm.post(`/venues/${show.venueId}/notes`, { showId: show.id, body: 'The lift is slow' });
  const first = await open(sam);
  await untilStartsOffline(first);
  for (const saved of ['schedule', '"thread"', '"files"', 'venue-notes', 'time-entries']) {
    await expect.poll(() => storedKeys(first, saved), { message: saved }).not.toEqual([]);
  }

  const device = first.context();
  await first.close();
  await server.pause();
  await device.clock.setSystemTime('2027-03-08T12:00:00Z');
  const page = await device.newPage();
  const screens = {
    '/': 'Harbour Hall',
    [`/shows/${show.id}`]: 'Load In',
    [`/shows/${show.id}/talkback`]: 'Trucks use the north dock',
    [`/shows/${show.id}/crew`]: 'Sam Okafor',
    [`/shows/${show.id}/files`]: 'No files yet',
    '/venues': 'Harbour Hall',
    [`/venues/${show.venueId}`]: 'The lift is slow',
  };
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(path);
    await expect(page.getByText(text).filter({ visible: true }).first(), path).toBeVisible();
    await expect(page.getByText('Offline · last synced Mon Mar 1')).toBeVisible();
  }

  // By now the token has expired too.
  await device.clock.setSystemTime('2027-04-10T12:00:00Z');
  await page.goto(`/shows/${show.id}`);
  await expect(page.getByText('Load In').filter({ visible: true })).toBeVisible();

  await server.resume();
  await expect(page.getByText('Offline')).toBeHidden();
});

test('an unassigned show leaves the screen and the device', async ({ server, open }) => {
  const { pm, sam, show } = await crewOnShow(server);
  const other = await pm.createShow({ date: '2027-03-13' }, { name: 'The Foundry' });
  await pm.assign(other, sam);
  const page = await open(sam, `/shows/${show.id}`);
  await expect.poll(() => storedKeys(page, `"schedule","${other.id}`)).not.toEqual([]);

  for (const { id } of [show, other]) {
    const [assignment] = (await pm.get(`/shows/${id}/assignments`)).items;
    await pm.delete(`/assignments/${assignment.id}`);
    await expect.poll(() => storedKeys(page, id)).toEqual([]);
  }
  await expect(page.getByText('You are no longer on this show’s crew')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  await page.getByRole('button', { name: 'Go to Shows' }).click();
  await expect(page).toHaveURL('/shows');
});

test('a new version waits for Reload, and loses neither typing nor a queued message', async ({
  server,
  open,
}, testInfo) => {
  const { sam, show, bodies } = await crewOnShow(server);
  const page = await open(sam, `/shows/${show.id}/talkback`);
  await untilStartsOffline(page);
  await composer(page).pressSequentially('Stuck at');

  const release = testInfo.outputPath('release');
  cpSync(server.webRoot, release, { recursive: true, filter: (file) => !/sw\.js\.(gz|br)$/.test(file) });
  appendFileSync(join(release, 'sw.js'), `\nself.release = 'next';`);
  await server.pause();
  await expect(page.getByText('Offline')).toBeVisible();
  server.webRoot = release;
  await server.resume();

  await expect(page.getByText('A new version is ready')).toBeVisible();
  // Unlike a first visit, an update is whole before it is offered.
  expect(await page.evaluate(hasLaterFiles)).toBe(true);
  await page.keyboard.type(' the dock');
  await expect(composer(page)).toHaveValue('Stuck at the dock');

  await server.pause();
  await queueMessage(page, 'Stuck at the dock');
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Reload' }).click()]);
  await expect(page.getByText('Stuck at the dock')).toBeVisible();
  await expect(page.getByText('A new version is ready')).toBeHidden();
  expect(await page.context().serviceWorkers().at(-1).evaluate('self.release')).toBe('next');

  await server.resume();
  await expect.poll(bodies).toEqual(['Stuck at the dock']);
});

test('a full store keeps the queue, and still takes a message', async ({ server, open }) => {
  const { sam, show, bodies } = await crewOnShow(server);
  const QUOTA = 20_000_000;
  const page = await open(sam, '/api/health');
  const devtools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize: number) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await setQuota(QUOTA);
  await page.goto(`/shows/${show.id}/talkback`);
  await untilStartsOffline(page);
  await expect.poll(() => storedKeys(page, 'time-entries')).not.toEqual([]);
  await server.pause();
  await queueMessage(page, 'Before it filled');

  await setQuota(1);
  // Chromium looks at the quota again only for a write beyond the room that it last saw.
  expect(await refusesWrite(page, QUOTA)).toBe(true);
  await expect.poll(() => refusesWrite(page, 1), { timeout: 60_000 }).toBe(true);
  await queueMessage(page, 'After it filled');

  await page.reload();
  await server.resume();
  await expect.poll(bodies).toEqual(['Before it filled', 'After it filled']);
});

test('a 401 keeps the queue for that account, and no other sends it', async ({ server, open }) => {
  const { pm, sam, show, bodies } = await crewOnShow(server);
  const page = await open(sam, `/shows/${show.id}/talkback`);
  await expect(composer(page)).toBeVisible();
  await server.pause();
  await queueMessage(page, 'On the bus');
  server.clock.advance({ days: 31 });
  await server.resume();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  pm.token = (await pm.post('/auth/sign-in', { email: pm.email, password: PASSWORD })).token;

  async function signIn({ email }) {
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password').fill(PASSWORD);
    await page.keyboard.press('Enter');
  }
  await signIn(pm);
  await expect.poll(() => storedKeys(page, 'time-entries')).not.toEqual([]);
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  expect(await bodies()).toEqual([]);

  await signIn(sam);
  await expect.poll(bodies).toEqual(['On the bus']);
});

test('signing out warns about what is unsent', async ({ server, open }) => {
  const { sam, show } = await crewOnShow(server);
  const page = await open(sam, `/shows/${show.id}/talkback`, { size: 'desktop' });
  await expect(composer(page)).toBeVisible();
  await server.pause();
  await queueMessage(page, 'On the bus');

  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 item has not been sent')).toBeVisible();
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  expect(await storedKeys(page, 'outbox/')).toHaveLength(1);

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => storedKeys(page, 'account/')).toEqual([]);
});
