import { setZoneRules } from '@crew/core/time/zones';
import type { Page } from '@playwright/test';
import {
  NOW,
  OLDER,
  restartOn,
  SHIPPED,
  showIn,
  upgradeFromFirstRelease,
} from '../server/test/zones/support';
import { expectInEveryView } from './support/every-view';
import { button, field, sheet } from './support/controls';
import { expectStored } from './support/device-storage';
import { untilLaterFilesStored } from './support/files';
import { expectRows, retype } from './support/schedule';
import { follow } from './support/steps';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });
test.afterEach(() => setZoneRules(SHIPPED));

const VANCOUVER = 'America/Vancouver';
const EIGHT_AM = '2027-01-20T15:00:00.000Z';

async function untilKeptOffline(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  await expectStored(page, text);
}

/** Leaves the device as version 0.1 did: with an offline copy and no rules. */
function forgetRules(page: Page) {
  return page.evaluate(async () => {
    const opening = indexedDB.open('crew-manager');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('entries', 'readwrite');
    writing.objectStore('entries').delete('zone-rules');
    await new Promise((resolve) => (writing.oncomplete = resolve));
  });
}

test('in Vancouver, an imported Load In is moved, and every device and the post agree', async ({
  server,
  open,
}) => {
  const day = await showIn(server, VANCOUVER);
  const [sam, ana] = [await day.join('Sam Lee'), await day.join('Ana Ruiz')];
  const pm = await open(day.pm, day.path, { size: 'desktop', timezoneId: 'America/New_York' });
  const local = await open(sam, day.path, { timezoneId: VANCOUVER });
  const away = await open(ana, day.path, { timezoneId: 'Asia/Tokyo' });

  await button(pm, 'Paste or import').click();
  await field(pm, 'Schedule text').fill('9:00 AM Load In');
  await button(pm, 'Preview').click();
  // Run from source, the reader's thread compiles itself before it reads anything.
  await button(sheet(pm, 'Check before saving'), 'Apply').click({ timeout: 30_000 });
  for (const page of [pm, local, away]) await expectRows(page, ['9:00 AM Load In']);
  expect((await day.items())[0].startsAt).toBe('2027-01-20T16:00:00.000Z');

  await button(await retype(pm, 'Load In', '8'), 'Save').click();
  for (const page of [pm, local, away]) await expectRows(page, ['8:00 AM Load In']);
  expect((await day.items())[0].startsAt).toBe(EIGHT_AM);
  await expect(away.getByText('Vancouver time (MST)')).toBeVisible();
  // A desktop has the thread beside the schedule.
  await local.getByRole('tab', { name: /^Talkback/ }).click();
  for (const page of [pm, local]) {
    await expect(page.getByText('Load In moved 9:00 AM to 8:00 AM', { exact: true })).toBeVisible();
  }

  await untilKeptOffline(away, EIGHT_AM);
  await untilLaterFilesStored(away);
  await server.pause();
  for (const prepare of [async () => {}, forgetRules]) {
    await prepare(away);
    await away.reload();
    await expect(away.getByText('Offline · last synced')).toBeVisible();
    await expectRows(away, ['8:00 AM Load In']);
  }
});

test("a device follows its server's rules through an upgrade, offline too", async ({ server, open }) => {
  await restartOn(server, OLDER);
  const day = await showIn(server, VANCOUVER);
  await day.add('Load In', '8:00');
  const page = await open(await day.join('Sam Lee'), day.path);
  await expect(page.getByText('Vancouver time (PST)')).toBeVisible();
  await expectRows(page, ['8:00 AM Load In']);
  await untilKeptOffline(page, '2027-01-20T16:00:00.000Z');

  // The app's own copy of the rules is the newer one, and must not be used.
  await server.pause();
  await page.reload();
  await expectRows(page, ['8:00 AM Load In']);

  await restartOn(server, SHIPPED);
  await expect(page.getByText('Vancouver time (MST)')).toBeVisible({ timeout: 20_000 });
  await expectRows(page, ['8:00 AM Load In']);
  await expectStored(page, EIGHT_AM);
});

test('new rules drop the outdated copy of an organisation that is not open', async ({ server, open }) => {
  await restartOn(server, OLDER);
  const day = await showIn(server, VANCOUVER);
  await day.add('Load In', '8:00');
  const sam = await day.join('Sam Lee');
  const { token } = sam;
  await sam.createOrganisation('Side Project');
  const page = await open({ token }, day.path, { size: 'desktop' });
  const outdated = '2027-01-20T16:00:00.000Z';
  async function switchTo(name: RegExp) {
    await button(page, /switch organisation$/).click();
    await follow(page, [name]);
  }
  await untilKeptOffline(page, outdated);
  await switchTo(/Side Project/);
  await expect(button(page, /^Side Project, Owner/)).toBeVisible();
  await expectStored(page, outdated);

  await restartOn(server, SHIPPED);
  await page.reload();
  await expectStored(page, outdated, false);
  await switchTo(/Northern Lights/);
  await expectStored(page, EIGHT_AM);
});

test('a production manager checks the shows of version 0.1 with one tap each', async ({ server, open }) => {
  await restartOn(server, OLDER);
  const day = await showIn(server, VANCOUVER);
  await day.add('Load In', '8:00');
  await day.add('Doors', '18:00');
  const next = await day.pm.post(`${day.path}/duplicates`, {
    venueId: day.show.venueId,
    date: '2027-01-21',
    status: 'confirmed',
  });
  await upgradeFromFirstRelease(server);
  const page = await open(day.pm);

  await expect(page.getByText('Times may be wrong in 2 shows')).toBeVisible();
  await button(page, 'Check times').click();
  const [first, second] = ['Wed Jan 20', 'Thu Jan 21'].map((date) => page.getByRole('group', { name: date }));
  await expect(first.getByText('Reads 9:00 AM · move to 8:00 AM')).toBeVisible();
  await expectInEveryView(page, 'check-times');
  await first.getByRole('checkbox', { name: /^Doors/ }).click();
  await button(first, 'Move 1 h earlier').dblclick();
  await expect(first.getByText('1 time moved')).toBeVisible();
  await button(second, 'Right as they are').click();
  await expect(second.getByText('0 times moved')).toBeVisible();

  expect(await day.sheet()).toEqual(['08:00 Load In', '19:00 Doors']);
  expect(await day.posts()).toEqual(['Load In moved 9:00 AM to 8:00 AM']);
  day.show = next;
  expect(await day.sheet()).toEqual(['09:00 Load In', '19:00 Doors']);
  await page.reload();
  await expect(page.getByText('Nothing to check')).toBeVisible();
});

test('a show that runs past midnight stays on the agenda, and its tour on the road', async ({
  server,
  open,
}) => {
  const day = await showIn(server, 'America/Chicago', '2027-01-10');
  const tour = await day.pm.post('/tours', {
    name: 'Winter Run',
    startDate: '2027-01-08',
    endDate: '2027-01-10',
  });
  await day.change({ tourId: tour.id });
  await day.add('Load Out', '23:00-26:00');
  const now = day.at('24:30');
  server.clock.set(now);
  const page = await open(day.pm, '/tours', { timezoneId: 'America/Chicago', now });
  await expect(page.getByText('On the road')).toBeVisible();

  await page.goto('/agenda');
  const show = page.getByText('Harbour Hall').filter({ visible: true });
  await expect(show.first()).toBeVisible();
  await page.clock.fastForward('01:31:00');
  await expect(show).toHaveCount(0);
});

test('a time that the clocks skip can be settled by typing another', async ({ server, open }) => {
  const day = await showIn(server, 'America/Chicago');
  await day.add('Bus call', '26:30');
  const page = await open(day.pm, `${day.path}/edit`);
  await field(page, 'Date').fill('2027-03-13');
  await button(page, 'Save').click();

  const settle = sheet(page, 'Times to settle');
  await settle.getByRole('radio', { name: 'Another time' }).click();
  await field(settle, 'Time for Bus call').fill('2:15');
  await expect(button(settle, 'Use these times')).toBeDisabled();
  await field(settle, 'Time for Bus call').fill('1:45');
  await expect(settle.getByText('1:45 AM +1 · Sun Mar 14 (CST)')).toBeVisible();
  await button(settle, 'Use these times').click();
  await expect.poll(async () => (await day.items())[0].startsAt).toBe('2027-03-14T07:45:00.000Z');
});

test('a flight keeps its arrival when only the rules of where it lands change', async ({ server, open }) => {
  await restartOn(server, OLDER);
  const day = await showIn(server, 'America/Chicago');
  const outdated = '2027-01-20T21:00:00.000Z';
  await day.add('Flight', '10:00', {
    from: 'ORD',
    to: 'YVR',
    endsAt: outdated,
    endTimezone: 'America/Vancouver',
  });
  const sam = await day.join('Sam Lee');
  const { token } = sam;
  await sam.createOrganisation('Side Project');
  const page = await open({ token }, day.path, { size: 'desktop' });
  await untilKeptOffline(page, outdated);
  await button(page, /switch organisation$/).click();
  await follow(page, [/Side Project/]);
  await expect(button(page, /^Side Project, Owner/)).toBeVisible();
  await expectStored(page, outdated);

  await restartOn(server, SHIPPED);
  await page.reload();
  await expectStored(page, outdated, false);
  expect((await day.items())[0].endsAt).toBe('2027-01-20T20:00:00.000Z');
});
