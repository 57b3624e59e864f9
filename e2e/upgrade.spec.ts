import type { Page } from '@playwright/test';
import { onPostgres } from '../server/test/support/database';
import { Person } from '../server/test/support/person';
import { copyStoredData, recording } from '../server/test/upgrade/release';
import { button, field } from './support/controls';
import { storedKeys } from './support/device-storage';
import { follow } from './support/steps';
import { bodiesOnServer, composer, row } from './support/talkback';
import { expect, test } from './support/test';
import { writeStorage } from './upgrade/browser-storage';

test.use({ serverOptions: { now: recording.now, prepare: copyStoredData } });

const { today } = recording;
const show = `/shows/${today.id}`;
const [plot] = recording.seen.pat.answers[`${show}/plots`].items;

/** This build, installed over what 0.1.0 stored in the person's browser, and with no signal since. */
async function upgradedBrowser(open, name: string): Promise<Page> {
  const page = await open(null, '/api/health');
  await page.evaluate(writeStorage, recording.browsers[name]);
  await page.evaluate(async () => {
    // An update, unlike a first visit, finds an earlier worker in place.
    await navigator.serviceWorker.register('/sw.js?earlier');
    await navigator.serviceWorker.ready;
    const { installing } = await navigator.serviceWorker.register('/sw.js');
    await new Promise((resolve) => {
      installing.onstatechange = () =>
        installing.state === 'activated' ? resolve(true) : installing.postMessage({ type: 'SKIP_WAITING' });
    });
  });
  await page.context().setOffline(true);
  return page;
}

/** No store has a part in an offline screen, so the second run, on PostgreSQL, opens only the last. */
async function expectScreens(page: Page, screens: Record<string, string>) {
  for (const [path, text] of Object.entries(screens).slice(onPostgres ? -1 : 0)) {
    await page.goto(path);
    await expect.soft(page.getByText(text).first(), path).toBeVisible();
  }
}

test('a crew member’s offline copy, queue and draft from 0.1.0 open offline, and are sent once', async ({
  server,
  open,
}) => {
  const sam = new Person(server, recording.seen.sam.token);
  const before = await bodiesOnServer(sam, today);
  const page = await upgradedBrowser(open, 'sam');
  await expectScreens(page, {
    '/': 'Foundry',
    '/talkback': 'Harbour Hall',
    '/timesheets': '3.5',
    [`/venues/${today.venueId}`]: 'The ramp is steep',
    [`${show}/schedule`]: 'Drums first',
    [`${show}/crew`]: 'Ana Núñez',
    [`${show}/files`]: 'Rider.txt',
    [`${show}/plots`]: 'Band',
    '/unsent': 'Half a thought',
    [`${show}/talkback`]: 'Patch.txt',
  });
  await expect(row(page, 'In the basement')).toContainText('sending');
  await expect(composer(page)).toHaveValue('Half a thought');

  await page.context().setOffline(false);
  await expect.poll(() => storedKeys(page, 'outbox')).toEqual([]);
  const { messages, pinned } = await sam.get(`/threads/${today.threadId}/messages`);
  const sent = messages.slice(before.length);
  expect(sent).toMatchObject([{ body: 'In the basement' }, { body: 'Copy' }, { kind: 'file' }]);
  expect(await sam.get(`/files/${sent[2].fileId}/content`)).toBe('Kick, snare');
  expect(pinned).toMatchObject([{ confirmedAt: expect.any(String) }]);
  expect((await sam.get(`/time-entries?showId=${today.id}`)).items).toMatchObject([{ hours: 3.5 }]);
  await expect(composer(page)).toHaveValue('Half a thought');
});

test('a manager’s offline copy and unsaved schedule lines from 0.1.0 open offline, and can be saved', async ({
  server,
  open,
}) => {
  const pat = new Person(server, recording.seen.pat.token);
  const page = await upgradedBrowser(open, 'pat');
  await page.goto('/timesheets');
  await follow(page, ['Review', { until: 'Sam Okafor' }]);
  await expectScreens(page, {
    '/': 'Foundry',
    '/roster': 'Ana Núñez',
    '/tours': 'Spring',
    [`${show}/plots/${plot.id}`]: 'Lead vocal',
    [`${show}/crew`]: 'Ana Núñez',
    [`${show}/schedule`]: '11p Curfew',
  });
  await expect(field(page, 'Quick entry')).toHaveValue('9p Head');

  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect
    .poll(async () => (await pat.get(`${show}/schedule-items`)).items.at(-1))
    .toMatchObject({ label: 'Curfew', startsAt: '2027-03-13T05:00:00.000Z' });
});
