// Takes the manifest's screenshots: `npm run build && npx tsx scripts/take-screenshots.ts`. They are committed.
import path from 'node:path';
import { openSampleApp } from '../bench/support/sample-app';

const FOLDER = path.join(import.meta.dirname, '../client/public/screenshots');
const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1360, height: 860 };

const { server, device, todaysShowPath } = await openSampleApp({ timezoneId: 'America/Chicago' });
const page = await device.newPage();
const today = new Date().toLocaleDateString('en-CA', { timeZone: 'America/Chicago' });
// Late afternoon in Chicago, in summer and in winter.
await page.clock.install({ time: `${today}T22:20:00Z` });

for (const [name, size, address] of [
  ['shows', PHONE, '/shows'],
  ['schedule', PHONE, todaysShowPath],
  ['desktop', DESKTOP, todaysShowPath],
] as const) {
  await page.setViewportSize(size);
  await page.goto(address, { waitUntil: 'networkidle' });
  await page.getByText('Crew dinner').last().waitFor();
  await page.screenshot({ path: path.join(FOLDER, `${name}.png`) });
}
await device.close();
await server.stop();
