import { crewedShow } from '../server/test/timesheets/support';
import { storedKeys } from './support/device-storage';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: '2027-03-13T12:00:00Z' } });

test('hours queued before the app closed are sent without Timesheets being opened', async ({
  server,
  open,
}) => {
  const { sam } = await crewedShow(server);
  const page = await open(sam, '/timesheets');
  const device = page.context();
  await page.getByRole('button', { name: 'Log hours' }).click();
  await page.getByLabel('Start', { exact: true }).fill('10:00');
  await page.getByLabel('End', { exact: true }).fill('14:00');
  await device.setOffline(true);
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect.poll(() => storedKeys(page, 'outbox')).toHaveLength(1);
  await page.close();

  await device.setOffline(false);
  await (await device.newPage()).goto('/');
  await expect.poll(async () => (await sam.get('/time-entries')).items).toMatchObject([{ hours: 4 }]);
});
