import { expect, type Page } from '@playwright/test';
import { button, field } from '../support/controls';
import { expectStored } from '../support/device-storage';
import { composer, write } from '../support/talkback';

// These drive the screens of 0.1.0.

/** Opens each path, and waits until its text is kept for use offline. */
async function visit(page: Page, screens: Record<string, string>) {
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(path);
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
    await expect(page.getByRole('main')).toBeVisible();
    await expectStored(page, text);
  }
}

export async function leaveCrewWorkUnsent(page: Page, show) {
  await visit(page, { '/': 'The ramp is steep', [`/shows/${show.id}/talkback`]: 'gaffer' });
  await page.goto('/timesheets');
  await button(page, 'Log hours').click();
  await page.getByLabel('Start', { exact: true }).fill('8:00 AM');
  await page.getByLabel('End', { exact: true }).fill('11:30 AM');
  await page.context().setOffline(true);
  await button(page, 'Submit').click();
  await expectStored(page, '2027-03-12T17:30');

  await page.goto(`/shows/${show.id}/talkback`);
  await write(page, 'In the basement');
  await button(page, 'Copy').click();
  await button(page, 'Confirm').first().click();
  await button(page, 'Attach a file or photo').click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: 'Choose files' }).click();
  await (
    await choosing
  ).setFiles({ name: 'Patch.txt', mimeType: 'text/plain', buffer: Buffer.from('Kick, snare') });
  await expectStored(page, 'Patch.txt');
  await composer(page).fill('Half a thought');
  await expectStored(page, 'Half a thought');
}

export async function leaveManagerWorkUnsent(page: Page, show) {
  await visit(page, {
    '/': 'Drums first',
    '/roster': 'kim@example.com',
    '/timesheets': 'Long push',
    '/tours': 'startDate',
    [`/shows/${show.id}/schedule`]: 'schedule-views',
  });
  await page.route('**/schedule-items', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await field(page, 'Quick entry').fill('11p Curfew');
  await page.keyboard.press('Enter');
  await expect(page.getByText('“11p Curfew” was not added')).toBeVisible();
  await field(page, 'Quick entry').fill('9p Head');
  await expectStored(page, '9p Head');
  await page.context().setOffline(true);
}
