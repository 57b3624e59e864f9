import { randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';
import { PASSWORD } from '../server/test/support/person';
import { expectAccessible } from './support/accessibility';
import {
  download,
  fileCard,
  keptFileCount,
  pick,
  sha256,
  share,
  textFile,
  untilWorkerControls,
  uploadCard,
} from './support/files';
import { expect, test } from './support/test';

const sheet = (page: Page) => page.getByRole('dialog', { name: 'Share into a show' });

async function crewOnShow(server) {
  const pm = await server.owner();
  const sam = await pm.invite('Sam');
  const show = await pm.createShow({ date: '2099-03-12' });
  await pm.assign(show, sam);
  const listed = async () => (await pm.get(`/shows/${show.id}/files`)).items.map((file) => file.name);
  return { pm, sam, show, listed };
}

async function uploadToHarbourHall(page: Page) {
  await sheet(page).getByRole('radio', { name: 'Harbour Hall' }).click();
  await sheet(page).getByRole('button', { name: 'Upload to Harbour Hall' }).click();
}

test('Acceptance check 10: Share-in from mail', async ({ server, open }) => {
  const { pm, sam } = await crewOnShow(server);
  await pm.assign(await pm.createShow({ date: '2099-03-10' }, { name: 'Union Chapel' }), sam);
  const design = {
    name: 'Théâtre Main PA.v2.dbpr',
    mimeType: 'application/x-unknown',
    buffer: randomBytes(3_500_000),
  };
  const scene = textFile('FOH.scn', '#4.0# "Harbour"\r\n/ch/01/config "Kick"\r\n');
  const page = await open(sam, '/shows');

  await share(page, [design, scene]);
  await expect(sheet(page).getByText(design.name)).toBeVisible();
  await expect(sheet(page).getByRole('radio', { name: 'Union Chapel' })).toBeVisible();
  await expect(sheet(page).getByRole('button', { name: 'Upload' })).toBeDisabled();
  await expectAccessible(page);
  await uploadToHarbourHall(page);

  await expect(fileCard(page, design.name)).toContainText('3.3 MB · Sam');
  await expect(fileCard(page, scene.name)).toContainText(`${scene.buffer.length} bytes · Sam`);
  for (const { name, buffer } of [design, scene]) {
    await fileCard(page, name).click();
    expect(await download(page)).toEqual({ name, hash: sha256(buffer) });
    await page.getByRole('button', { name: 'Close', exact: true }).click();
  }
  expect(await keptFileCount(page)).toBe(0);
});

test('a file shared while signed out waits for sign-in, even after the app is closed', async ({
  server,
  open,
}) => {
  const { sam, listed } = await crewOnShow(server);
  const page = await open(null);
  await share(page, [textFile('Patch.csv', '1,Kick', 'text/csv')]);
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();

  await page.goto('/');
  await page.getByLabel('Email').fill(sam.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  // The only show is chosen already.
  await sheet(page).getByRole('button', { name: 'Upload to Harbour Hall' }).click();
  await expect(fileCard(page, 'Patch.csv')).toBeVisible();
  expect(await listed()).toEqual(['Patch.csv']);
});

test('a file shared with the server out of reach is uploaded once it is back', async ({ server, open }) => {
  const { sam, listed } = await crewOnShow(server);
  const page = await open(sam, '/shows');
  await expect(page.getByText('Harbour Hall')).toBeVisible();
  await untilWorkerControls(page);
  await server.pause();

  await share(page, [textFile('Rigging.txt', 'Four points')]);
  await uploadToHarbourHall(page);
  await expect(uploadCard(page, 'Rigging.txt')).toContainText('Waiting for a connection');

  await server.resume();
  await expect(fileCard(page, 'Rigging.txt')).toBeVisible();
  expect(await listed()).toEqual(['Rigging.txt']);
});

test('a bare link is refused, the file picker stands in for sharing, and discarding keeps nothing', async ({
  server,
  open,
}) => {
  const { sam, listed } = await crewOnShow(server);
  const page = await open(sam, '/shows');
  await share(page, [], 'https://example.com/rider.pdf');
  await expect(sheet(page).getByRole('alert')).toContainText('Only files can be shared into a show');
  await sheet(page).getByRole('button', { name: 'OK' }).click();
  await expect(page).toHaveURL(/\/shows$/);

  await page.goto('/share');
  await expect(page.getByText('as with Safari')).toBeVisible();
  await pick(
    page,
    () => page.getByRole('button', { name: 'Choose files' }).click(),
    textFile('Rider.txt', 'Towels'),
  );
  await expect(sheet(page).getByText('Rider.txt')).toBeVisible();
  await sheet(page).getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL(/\/shows$/);
  expect(await keptFileCount(page)).toBe(0);
  expect(await listed()).toEqual([]);
});
