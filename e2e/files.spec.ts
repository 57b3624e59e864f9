import { randomBytes } from 'node:crypto';
import { open as openFile } from 'node:fs/promises';
import { FILE_LIMIT_BYTES } from '@crew/core/files/size';
import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import {
  download,
  fileCard,
  isUpload,
  keptFileCount,
  pdfOf,
  photo,
  pick,
  sha256,
  textFile,
  untilWorkerControls,
  upload,
  uploadCard,
} from './support/files';
import { expect, test } from './support/test';

async function crewOnShow(server) {
  const pm = await server.owner();
  const sam = await pm.invite('Sam');
  const show = await pm.createShow({ date: '2099-03-12' });
  await pm.assign(show, sam);
  const path = `/shows/${show.id}/files`;
  const listed = async () => (await pm.get(path)).items.map(({ name, status }) => `${name}: ${status}`);
  return { pm, sam, show, path, listed };
}

test('images, PDFs and text are previewed, and others only downloaded', async ({ server, open }) => {
  const { pm, sam, path } = await crewOnShow(server);
  const page = await open(sam, path);
  const watching = await open(pm, path);
  await expect(watching.getByText('No files yet')).toBeVisible();
  await upload(page, await photo(), 'Photo library');
  await upload(page, [
    textFile('Rider.pdf', pdfOf(['Stage', 'Power', 'Catering', 'Parking']), 'application/pdf'),
    textFile('Locked.pdf', 'not a PDF at all', 'application/pdf'),
    textFile('Cues.txt', `<b>House to half</b>\n${'Standby\n'.repeat(14_000)}Blackout`),
    textFile('Main PA.xmlp', 'design', 'application/octet-stream'),
  ]);
  await expect(fileCard(watching, 'Main PA.xmlp')).toContainText('6 bytes · Sam');
  await expectAccessible(page);

  async function preview(name: string, check: (sheet: Locator) => Promise<unknown>) {
    await fileCard(page, name).click();
    await check(page.getByRole('dialog', { name }));
    await button(page, 'Close').click();
  }
  const hasInk = (canvas: HTMLCanvasElement) =>
    canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.some((value, at, all) => at % 4 === 0 && value < 64 && all[at + 3] === 255);

  await preview('Dock door.png', (sheet) =>
    expect(sheet.getByRole('img', { name: 'Dock door.png' })).toHaveJSProperty('naturalWidth', 512),
  );
  await preview('Rider.pdf', async (sheet) => {
    for (const number of [1, 4]) {
      const canvas = sheet.getByRole('img', { name: `Page ${number} of 4` });
      await canvas.scrollIntoViewIfNeeded();
      await expect.poll(() => canvas.evaluate(hasInk)).toBe(true);
    }
    await expectAccessible(page);
  });
  await preview('Locked.pdf', (sheet) => expect(sheet).toContainText('Could not show this file'));
  await preview('Cues.txt', async (sheet) => {
    await expect(sheet).toContainText('<b>House to half</b>');
    await expect(sheet).toContainText('This is the first 100 KB');
    await expect(sheet).not.toContainText('Blackout');
  });
  await preview('Main PA.xmlp', (sheet) => expect(sheet).toContainText('No preview for this type'));
});

test('an uploaded web page or SVG is saved, never run', async ({ server, open }) => {
  const { pm, path } = await crewOnShow(server);
  const script = '<script>localStorage.setItem("ran", "yes")</script>';
  const files = [
    textFile('Day sheet.html', `<html>${script}</html>`, 'text/html'),
    textFile('Logo.svg', `<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`, 'image/svg+xml'),
  ];
  const page = await open(pm, path);
  for (const { name, buffer, mimeType } of files) {
    const { body: file } = await pm.upload(path, name, buffer, mimeType);
    await fileCard(page, name).click();
    await expect(page.getByText('No preview for this type')).toBeVisible();
    expect(await download(page)).toEqual({ name, hash: sha256(buffer) });
    await button(page, 'Close').click();

    const link = await pm.post(`/files/${file.id}/links`);
    await Promise.all([page.waitForEvent('download'), page.evaluate((to) => location.assign(to), link.path)]);
  }
  await expect(page).toHaveURL(path);
  expect(await page.evaluate(() => localStorage.getItem('ran'))).toBeNull();
});

test('uploads wait without a connection, through a reload, and then arrive once', async ({
  server,
  open,
}) => {
  const { pm, sam, path, listed } = await crewOnShow(server);
  const design = {
    name: 'Delay towers.mapp',
    mimeType: 'application/x-unknown',
    buffer: randomBytes(300_000),
  };
  const page = await open(sam, path);
  await expect(page.getByText('No files yet')).toBeVisible();
  await untilWorkerControls(page);
  await server.pause();

  await upload(page, [design, textFile('Wrong one.txt', 'oops')]);
  await expect(uploadCard(page, design.name)).toContainText('Waiting for a connection');
  await button(uploadCard(page, 'Wrong one.txt'), 'Discard').click();
  await button(page.getByRole('dialog', { name: 'Discard Wrong one.txt?' }), 'Discard').click();
  await expect.poll(() => keptFileCount(page)).toBe(1);
  await page.reload();
  await expect(uploadCard(page, design.name)).toContainText('Waiting for a connection');

  await server.resume();
  await expect(fileCard(page, design.name)).toBeVisible();
  expect(await listed()).toEqual([`${design.name}: ready`]);
  const [{ id }] = (await pm.get(path)).items;
  expect(sha256(await (await pm.fetch('GET', `/files/${id}/content`)).bytes())).toBe(sha256(design.buffer));
  expect(await keptFileCount(page)).toBe(0);
});

test('an upload shows progress, fails when it keeps breaking, and Retry sends it', async ({
  server,
  open,
}) => {
  const { sam, path, listed } = await crewOnShow(server);
  const page = await open(sam, path, { serviceWorkers: 'block' });
  let breakOff;
  const broken = new Promise((resolve) => (breakOff = resolve));
  await page.route(isUpload, (route) => broken.then(() => route.abort('connectionreset')));
  await upload(page, textFile('Patch.txt', 'Kick, snare'));
  const card = uploadCard(page, 'Patch.txt');
  await expect(card.getByRole('progressbar')).toBeVisible();

  breakOff();
  await expect(card).toContainText('Failed');
  await page.unroute(isUpload);
  await page.reload();
  await expect(card).toContainText('The connection broke');
  await button(card, 'Retry').click();
  await expect(fileCard(page, 'Patch.txt')).toBeVisible();
  expect(await listed()).toEqual(['Patch.txt: ready']);
});

test('an upload cut short on another device is failed, and its uploader can retry', async ({
  server,
  open,
}) => {
  const { pm, sam, path, listed } = await crewOnShow(server);
  await fetch(`${server.url}/api${path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${sam.token}`, 'content-type': 'multipart/form-data; boundary=cut' },
    body: '--cut\r\nContent-Disposition: form-data; name="file"; filename="Show.scn"\r\n\r\nhalf of a scene file',
  });
  await expect.poll(listed).toEqual(['Show.scn: failed']);
  await expect(uploadCard(await open(pm, path), 'Show.scn')).toContainText('Sam can retry it');

  const page = await open(sam, path);
  await pick(page, () => button(page, 'Retry').click(), textFile('Show.scn', 'a whole scene file'));
  await expect(fileCard(page, 'Show.scn')).toBeVisible();
  expect(await listed()).toEqual(['Show.scn: ready']);
});

test('a file one byte over 200 MB is refused before anything is sent', async ({ server, open }, testInfo) => {
  const { sam, path, listed } = await crewOnShow(server);
  const tooLarge = testInfo.outputPath('Multitrack.wav');
  const sparse = await openFile(tooLarge, 'w');
  await sparse.truncate(FILE_LIMIT_BYTES + 1);
  await sparse.close();
  const page = await open(sam, path);
  const sent = [];
  page.on('request', (request) => isUpload(new URL(request.url())) && sent.push(request.url()));

  await upload(page, tooLarge);
  await expect(page.getByText('A file can be at most 200 MB. Multitrack.wav is larger.')).toBeVisible();
  expect([sent, await listed()]).toEqual([[], []]);
});

test('crew delete their own files, and a PM anyone’s', async ({ server, open }) => {
  const { pm, sam, path, listed } = await crewOnShow(server);
  await pm.upload(path, 'Contract.doc', 'terms');
  await sam.upload(path, 'Mine.doc', 'one');
  await sam.upload(path, 'Spare.doc', 'two');
  async function remove(page: Page, name: string) {
    await fileCard(page, name).click();
    await button(page, 'Delete').click();
    await button(page.getByRole('dialog', { name: `Delete ${name}?` }), 'Delete').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  const page = await open(sam, path);
  await fileCard(page, 'Contract.doc').click();
  await expect(button(page, 'Download')).toBeVisible();
  await expect(button(page, 'Delete')).toBeHidden();
  await button(page, 'Close').click();
  await remove(page, 'Spare.doc');
  await remove(await open(pm, path), 'Mine.doc');
  await expect(fileCard(page, 'Mine.doc')).toBeHidden();
  expect(await listed()).toEqual(['Contract.doc: ready']);
});

test('signing out warns about a waiting upload, then drops its bytes', async ({ server, open }) => {
  const { sam, path } = await crewOnShow(server);
  const page = await open(sam, path, { size: 'desktop' });
  await expect(page.getByText('No files yet')).toBeVisible();
  await server.pause();
  const dataTransfer = await page.evaluateHandle(() => {
    const dragged = new DataTransfer();
    dragged.items.add(new File(['private'], 'Dropped.txt'));
    return dragged;
  });
  await page.getByText('No files yet').dispatchEvent('drop', { dataTransfer });
  await expect(uploadCard(page, 'Dropped.txt')).toBeVisible();

  await page.getByRole('link', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 item has not been sent')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect.poll(() => keptFileCount(page)).toBe(0);
});
