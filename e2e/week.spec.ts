import { readFile } from 'node:fs/promises';
import { crewedShow, shift } from '../server/test/timesheets/support';
import { button, field } from './support/controls';
import { expectStored } from './support/device-storage';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: '2027-03-13T12:00:00Z' } });

/** Calls are at 8:00 AM, and the day ends at 6:00 PM. */
async function workedShow(server) {
  const day = await crewedShow(server);
  const times = { startsAt: '2027-03-12T23:00:00Z', endsAt: '2027-03-13T00:00:00Z' };
  const loadOut = await day.pm.post(`/shows/${day.show.id}/schedule-items`, { label: 'Load out', ...times });
  return { ...day, loadOut };
}

test('yesterday’s hours are logged offline in two taps, from the call to the real end', async ({
  server,
  open,
}) => {
  const { pm, sam, loadOut } = await workedShow(server);
  await pm.patch(`/schedule-items/${loadOut.id}/stamps`, { endedAt: '2027-03-13T00:30:00Z' });
  const page = await open(sam, '/shows');
  const reminder = page.getByText('Friday’s hours are not logged');
  await expect(reminder).toBeVisible();
  await expectStored(page, '["shows","worked"]');
  await page.context().setOffline(true);

  await button(page, 'Log them').click();
  await button(page, 'Submit').click();

  await expect(reminder).toBeHidden();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await sam.get('/time-entries')).items)
    .toMatchObject([{ start: '2027-03-12T14:00:00.000Z', end: '2027-03-13T00:30:00.000Z', hours: 10.5 }]);
});

test('a PM sets overtime, fills a gap, approves what is unremarkable and exports', async ({
  server,
  open,
}) => {
  const { pm, sam, show } = await workedShow(server);
  const zoe = await pm.invite('Zoë Brandt');
  const driver = await pm.post('/listed-members', { displayName: 'Dee Driver' });
  for (const person of [zoe, { memberId: driver.id }]) await pm.assign(show, person);
  await sam.post('/time-entries', shift(show));
  const { id } = await zoe.post('/time-entries', shift(show, { start: '2027-03-12T14:00:00Z' }));
  const page = await open(pm, '/timesheets', { size: 'desktop' });
  const sheet = page.getByRole('dialog').last();

  await button(page, 'Week and overtime').click();
  await field(page, 'Overtime after, in a day').fill('8');
  await button(page, 'Save').click();
  await expect(sheet).toBeHidden();
  await button(page, 'Approve Fri 12').focus();
  await page.keyboard.press('ArrowDown');
  await expect(button(page, 'Dee Driver, Fri Mar 12: Missing')).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, 'Enter hours').click();
  await button(page, 'Submit').click();
  await expect(sheet).toContainText('Entered by');
  await page.keyboard.press('Escape');

  await button(page, 'Approve everything unremarkable').click();
  await expect(sheet.getByRole('checkbox', { name: /Sam.*Starts 2 h after the call/ })).not.toBeChecked();
  await zoe.patch(`/time-entries/${id}`, { breakMinutes: 70 });
  await expect(sheet).toContainText('2 entries: 19.75 hours, 3.75 of them overtime');
  await button(page, 'Approve 2 entries').click();
  await expect(sheet).toContainText('none was approved');
  await expect(sheet).toContainText('2 entries: 19.00 hours');
  await button(page, 'Approve 2 entries').click();
  await expect(page.getByText('1 pending · 1 worth a look')).toBeVisible();
  await expect(page.getByRole('row', { name: 'Totals of Zoë' })).toContainText('9.008.001.00');

  await button(page, 'Export').click();
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('CSV, by person').click(),
  ]);
  expect(saved.suggestedFilename()).toBe('hours-by-person-2027-03-08-to-2027-03-14.csv');
  expect(await readFile(await saved.path(), 'utf8')).toContain('Zoë Brandt,,,9,8,1,9,0,1,0,0,0,0');
});
