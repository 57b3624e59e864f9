import type { Page } from '@playwright/test';
import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { button, field, sheet } from './support/controls';
import { expectStored, storedKeys } from './support/device-storage';
import { expectInEveryView } from './support/every-view';
import {
  download,
  fileCard,
  pdfOf,
  photo,
  sha256,
  untilLaterFilesStored,
  untilWorkerControls,
} from './support/files';
import { expectRows, openItem, retype, row } from './support/schedule';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

async function loseSignal(server, page: Page) {
  await untilWorkerControls(page);
  await server.pause();
  await expect(page.getByText('Offline · last synced')).toBeVisible();
}

const copyCount = (page: Page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('crew-manager-copies'));
    return result(database.transaction('files').objectStore('files').count());
  });

test('a manager adds, retimes, pushes and deletes without a signal, and the crew get one post', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Soundcheck', '16:00');
  await day.add('Doors', '19:00');
  await day.add('Headliner', '21:00');
  const page = await open(day.pm, day.path);
  await expectStored(page, 'Headliner');
  await loseSignal(server, page);

  await button(await retype(page, 'Doors', '7:30'), 'Save').click();
  await button(page, 'Add item').click();
  await field(page, 'Label').fill('Bus call');
  await field(page, 'Start').fill('11pm');
  await button(page, 'Add').click();
  await button(await openItem(page, 'Soundcheck'), 'Delete').click();
  await button(sheet(page, 'Delete Soundcheck?'), 'Delete').click();
  await button(await openItem(page, 'Doors'), 'Push').click();
  await button(page, '20 minutes later').click();
  await button(page, 'Push 20 min').click();
  await expect.poll(() => storedKeys(page, 'outbox/')).toHaveLength(4);

  await page.reload();
  await expectRows(page, ['7:50 PM Doors', '9:20 PM Headliner', '11:20 PM Bus call']);
  await expect(row(page, 'Doors')).toContainText(/The crew still see 7:00\sPM/);
  await expect(row(page, 'Bus call')).toContainText('The crew do not see this yet');
  await expectInEveryView(page, 'schedule-offline');
  await button(page, '4 unsent').click();
  for (const text of [
    'Move Doors to 7:30 PM',
    'Add Bus call at 11:00 PM',
    'Delete Soundcheck',
    'Push Doors 20 min',
  ])
    await expect(page.getByText(text, { exact: true })).toBeVisible();

  await server.resume();
  await expect.poll(() => storedKeys(page, 'outbox/'), { timeout: 30_000 }).toEqual([]);
  expect(await day.sheet()).toEqual(['19:50 Doors', '21:20 Headliner', '23:20 Bus call']);
  expect(await day.posts()).toEqual([
    'Doors moved 7:00 PM to 7:50 PM\nHeadliner moved 9:00 PM to 9:20 PM\nBus call moved 11:00 PM to 11:20 PM',
  ]);
});

test('edits that waited over an hour ask before they apply', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  await day.add('Headliner', '21:00');
  const page = await open(day.pm, day.path);
  await expectStored(page, 'Headliner');
  await loseSignal(server, page);
  await button(await retype(page, 'Doors', '7:30'), 'Save').click();
  await button(await retype(page, 'Headliner', '9:30'), 'Save').click();
  await expect.poll(() => storedKeys(page, 'outbox/')).toHaveLength(2);

  await page.clock.setSystemTime('2027-03-01T13:30:00Z');
  await server.resume();
  await expect(page.getByText('2 changes waited over an hour')).toBeVisible({ timeout: 30_000 });
  await expectRows(page, ['7:00 PM Doors', '9:00 PM Headliner']);
  await button(page, 'Review').click();
  const question = sheet(page, 'Send 2 changes now?');
  await expect(question).toContainText('Move Headliner to 9:30 PM');
  await expectInEveryView(page, 'schedule-held');
  expect(await day.posts()).toEqual([]);
  await button(question, 'Send').click();
  await expect
    .poll(() => day.posts())
    .toEqual(['Doors moved 7:00 PM to 7:30 PM\nHeadliner moved 9:00 PM to 9:30 PM']);
});

test('crew find a coming venue that is past the first page, and leave a note, without a signal', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server, {}, { name: 'Zénith' });
  for (let count = 0; count < 101; count++) await day.pm.createVenue({ name: `Arena ${count}` });
  const page = await open(await day.join('Sam'), '/venues');
  await expect.poll(() => storedKeys(page, 'time-entries')).not.toEqual([]);
  await expectStored(page, 'Arena 0');
  await loseSignal(server, page);
  await page.reload();
  await page.getByRole('searchbox').fill('zenith');
  await expect(page.getByRole('button', { name: /Zénith/ })).toBeVisible();
  await expect(page.getByText('Arena 0')).toBeHidden();

  await page.goto(day.path);
  await page.getByRole('tab', { name: /notes$/i }).click();
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('The lift is slow');
  await button(page, 'Save note').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(page.getByRole('group', { name: 'Unsent note' })).toContainText('The lift is slow');
  await expectInEveryView(page, 'note-waiting');

  await server.resume();
  await expect(page.getByRole('group', { name: 'Note by Sam' })).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('The lift is slow')).toHaveCount(1);
  expect((await day.pm.get(`/venues/${day.show.venueId}/notes`)).items).toHaveLength(1);
});

test('coming and opened files open without a signal, and go with the file or with access', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  const later = new ShowDay(day.pm, await day.pm.createShow({ date: '2027-06-01' }));
  const sam = await day.join('Sam');
  await day.pm.assign(later.show, sam);
  const upload = async ({ path }, ...file) => (await day.pm.upload(`${path}/files`, ...file)).body;
  const patch = 'Kick\n'.repeat(4_000);
  await upload(day, 'Rider.pdf', pdfOf(['Stage', 'Power']), 'application/pdf');
  const list = await upload(day, 'Patch.txt', patch, 'text/plain');
  await upload(later, 'Dock.png', (await photo()).buffer, 'image/png');
  await upload(later, 'Unopened.txt', 'Snare', 'text/plain');

  const page = await open(sam, `${later.path}/files`);
  await fileCard(page, 'Dock.png').click();
  await expect(page.getByRole('dialog')).toContainText('On this device');
  await button(page, 'Close').click();
  await expect.poll(() => copyCount(page), { timeout: 60_000 }).toBe(3);
  await untilLaterFilesStored(page);
  await loseSignal(server, page);

  await page.reload();
  await fileCard(page, 'Dock.png').click();
  await expect(page.getByRole('img', { name: 'Dock.png' })).toHaveJSProperty('naturalWidth', 512);
  await button(page, 'Close').click();
  await fileCard(page, 'Unopened.txt').click();
  await expect(page.getByRole('dialog')).toContainText('This is not saved on this device');
  await page.goto(`${day.path}/files`);
  await expect(fileCard(page, 'Rider.pdf')).toContainText('On this device');
  await expectInEveryView(page, 'files-offline');
  await fileCard(page, 'Rider.pdf').click();
  await expect(page.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
  await button(page, 'Close').click();
  await fileCard(page, 'Patch.txt').click();
  await expect(page.getByRole('dialog')).toContainText('Kick');
  expect(await download(page)).toEqual({ name: 'Patch.txt', hash: sha256(Buffer.from(patch)) });

  await server.resume();
  await day.pm.delete(`/files/${list.id}`);
  await expect.poll(() => copyCount(page), { timeout: 30_000 }).toBe(2);
  await day.pm.delete(`/assignments/${sam.assignment.id}`);
  await expect.poll(() => copyCount(page)).toBe(1);
  await day.pm.delete(`/members/${sam.assignment.memberId}`);
  await expect.poll(() => copyCount(page)).toBe(0);
});

test('no file is fetched ahead while an edit waits to be sent', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, day.path);
  const [held, pieces] = [[], []];
  await page.route('**/schedule-edits', (route) => void held.push(route));
  page.on('request', (request) => request.url().endsWith('/content') && pieces.push(request.headers().range));
  await field(page, 'Quick entry').fill('7p Doors');
  await page.keyboard.press('Enter');
  await expect.poll(() => held).not.toEqual([]);

  await day.pm.upload(`${day.path}/files`, 'Patch.txt', 'Kick\n'.repeat(2_000), 'text/plain');
  await expectStored(page, 'Patch.txt');
  // The edit is sent a second time after ten seconds.
  await expect.poll(() => held.length, { timeout: 20_000 }).toBeGreaterThan(1);
  expect(pieces).toEqual([]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await Promise.all(held.map((route) => route.continue().catch(() => undefined)));
  await expect.poll(() => copyCount(page), { timeout: 60_000 }).toBe(1);
  expect(pieces[0]).toBe('bytes=0-4095');
});
