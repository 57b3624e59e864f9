import type { Page } from '@playwright/test';
import { crewedShow, shift } from '../server/test/timesheets/support';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const row = (page: Page) => page.getByRole('button', { name: /Harbour Hall.*Hours/i });

async function typeHours(page: Page, start: string, end: string, breakMinutes: string) {
  await page.getByRole('button', { name: 'Log hours' }).click();
  await page.getByLabel('Start', { exact: true }).fill(start);
  await page.getByLabel('End', { exact: true }).fill(end);
  await page.getByLabel('Break in minutes').fill(breakMinutes);
}

test('Acceptance check 7: Timesheet calculation', async ({ server, open }) => {
  const { sam } = await crewedShow(server);
  const page = await open(sam, '/timesheets');
  await typeHours(page, '10:00', '18:10', '600');
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('The break cannot be longer than the time worked')).toBeVisible();
  await page.getByLabel('Break in minutes').fill('30');
  await expect(page.getByRole('dialog').getByText('7.75')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(row(page)).toContainText('7.75');
  await expect(row(page)).toContainText('Pending');
  expect((await sam.get('/time-entries')).items).toMatchObject([
    { start: '2027-03-12T16:00:00.000Z', hours: 7.75, status: 'pending' },
  ]);
});

test('Acceptance check 8: Locked entry', async ({ server, open }) => {
  const { pm, sam, show } = await crewedShow(server);
  await sam.post('/time-entries', shift(show));
  const [laptop, phone] = [
    await open(pm, '/timesheets', { size: 'desktop' }),
    await open(sam, '/timesheets'),
  ];
  await expect(laptop.getByRole('group', { name: 'Hours of Sam Okafor' })).toContainText(
    '10:00 AM to 6:10 PM CST',
  );
  await expectAccessible(laptop);
  await laptop.getByRole('button', { name: 'Approve' }).click();

  await expect(row(phone)).toContainText('Approved');
  await row(phone).click();
  const sheet = phone.getByRole('dialog');
  await expect(sheet).toContainText('This entry is approved, so it is locked');
  await expect(sheet.getByRole('textbox')).toHaveCount(0);
  await expect(sheet.getByRole('button')).toHaveCount(1);

  await laptop.getByRole('tab', { name: 'Totals' }).click();
  await expect(laptop.getByRole('group', { name: 'Totals of Sam Okafor' })).toContainText('7.75');
});

test('a rejected entry goes back with its reason, and a rejection is of the values seen', async ({
  server,
  open,
}) => {
  const { pm, sam, show } = await crewedShow(server);
  const { id } = await sam.post('/time-entries', shift(show));
  const laptop = await open(pm, '/timesheets', { size: 'desktop' });
  const sheet = laptop.getByRole('dialog');
  async function reject(meanwhile?: () => Promise<unknown>) {
    await laptop.getByRole('button', { name: 'Reject' }).click();
    await sheet.getByLabel('Reason').fill('Lunch was an hour');
    await meanwhile?.();
    await sheet.getByRole('button', { name: 'Reject' }).click();
  }
  await reject(() => sam.patch(`/time-entries/${id}`, { breakMinutes: 0 }));
  await expect(sheet).toContainText('edited after you opened it');
  await sheet.getByRole('button', { name: 'Cancel' }).click();
  await laptop.getByRole('button', { name: 'Discard' }).click();
  await reject();

  const phone = await open(sam, '/timesheets');
  await expect(row(phone)).toContainText('Lunch was an hour');
  await row(phone).click();
  await phone.getByLabel('Break in minutes').fill('60');
  await phone.getByRole('button', { name: 'Submit' }).click();
  await expect(row(phone)).toContainText('Pending');
  await expect(laptop.getByRole('group', { name: 'Hours of Sam Okafor' })).toContainText('7.25');
});

test('hours past midnight, logged offline, wait as sending and arrive once', async ({ server, open }) => {
  const { sam } = await crewedShow(server);
  const page = await open(sam, '/timesheets');
  await typeHours(page, '22:00', '02:00', '');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Submit' }).click();
  const waiting = page.getByRole('group', { name: 'Unsent hours' });
  await expect(waiting).toContainText('sending');
  await expect(waiting).toContainText('10:00 PM to 2:00 AM +1');

  await page.context().setOffline(false);
  await expect(row(page)).toContainText('Pending');
  await expect(waiting).toBeHidden();
  expect((await sam.get('/time-entries')).items).toMatchObject([{ hours: 4 }]);
});

test('an edit that arrives after the approval is refused and kept until discarded', async ({
  server,
  open,
}) => {
  const { pm, sam, show } = await crewedShow(server);
  const { id } = await sam.post('/time-entries', shift(show));
  const page = await open(sam, '/timesheets');
  await row(page).click();
  await page.getByLabel('Break in minutes').fill('0');
  await pm.post(`/time-entries/${id}/review`, { status: 'approved' });
  await page.getByRole('button', { name: 'Submit' }).click();

  const waiting = page.getByRole('group', { name: 'Unsent hours' });
  await expect(waiting).toContainText('it is locked');
  await expect(waiting).toContainText('8.25');
  await expect(row(page)).toContainText('7.75');
  await waiting.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(waiting).toBeHidden();
});
