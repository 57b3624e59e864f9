// Takes the README's and the manifest's screenshots: `npm run build:web && npx tsx scripts/take-screenshots.ts`.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { DEMO_PASSWORD, emailOf, HARBOUR_HALL, PEOPLE } from '../server/src/demo/sample';
import { seedDemo } from '../server/src/demo/seed';
import { startServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { findChromium } from './lib/programs';

const CLIENT = path.join(import.meta.dirname, '../client');
const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1360, height: 860 };
/** 4:33 PM in Chicago, during Soundcheck. */
const NOW = new Date('2027-03-12T22:33:00Z');

const [pm, crew] = PEOPLE;
const SHOTS = [
  { name: 'desktop', person: pm, viewport: DESKTOP, colorScheme: 'light', tab: 'Schedule' },
  { name: 'shows', person: crew, viewport: PHONE, colorScheme: 'light', tab: undefined },
  { name: 'schedule', person: crew, viewport: PHONE, colorScheme: 'light', tab: 'Schedule' },
  { name: 'talkback', person: crew, viewport: PHONE, colorScheme: 'dark', tab: 'Talkback' },
] as const;

const dataDir = mkdtempSync(path.join(tmpdir(), 'crew-screenshots-'));
const clock = { minutesAgo: 0 };
const server = await startServer({
  settings: readSettings({ PORT: '0', DATA_DIR: dataDir, RATE_LIMITS: 'off' }),
  webRoot: path.join(CLIENT, 'dist'),
  now: () => new Date(NOW.getTime() - clock.minutesAgo * 60_000),
});
await seedDemo(server.url, clock, NOW);
clock.minutesAgo = 0;

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, person, tab, ...device } of SHOTS) {
  const page = await browser.newPage({ ...device, timezoneId: HARBOUR_HALL.timezone });
  await page.clock.install({ time: NOW });
  await page.goto(server.url);
  await page.getByLabel('Email').fill(emailOf(person));
  await page.getByLabel('Password').fill(DEMO_PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByText('Crew dinner').waitFor();
  if (tab) {
    await page.getByText('Crew dinner').click();
    await page.getByRole('tab', { name: tab }).click();
    await page.waitForURL(`**/${tab.toLowerCase()}`);
  }
  // Loaded afresh, so that nothing is left pressed or focused.
  await page.mouse.move(0, 0);
  await page.reload({ waitUntil: 'networkidle' });
  await page.screenshot({ path: path.join(CLIENT, `public/screenshots/${name}.png`) });
  await page.close();
}
await browser.close();
await server.close();
rmSync(dataDir, { recursive: true });
