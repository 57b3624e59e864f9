import type { Page } from '@playwright/test';
import { crewedShow, shift, storeCopyOf } from '../server/test/timesheets/support';
import { expectAccessible } from './support/accessibility';
import { button, field } from './support/controls';
import { expectInEveryView } from './support/every-view';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: '2027-03-13T12:00:00Z' } });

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
  await laptop.getByRole('tab', { name: 'Review' }).click();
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

  await laptop.getByRole('tab', { name: 'Week' }).click();
  await expect(laptop.getByRole('row', { name: 'Totals of Sam Okafor' })).toContainText('7.75');
});

test('a rejected entry goes back with its reason, and a rejection is of the values seen', async ({
  server,
  open,
}) => {
  const { pm, sam, show } = await crewedShow(server);
  const { id } = await sam.post('/time-entries', shift(show));
  const laptop = await open(pm, '/timesheets', { size: 'desktop' });
  await laptop.getByRole('tab', { name: 'Review' }).click();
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

test('a double tap on Approve decides one row, which stays where it was', async ({ server, open }) => {
  const { pm, sam, show } = await crewedShow(server);
  await sam.post(
    '/time-entries',
    shift(show, { start: '2027-03-13T01:00:00Z', end: '2027-03-13T05:00:00Z' }),
  );
  await storeCopyOf(server, await sam.post('/time-entries', shift(show)));
  const page = await open(pm, '/timesheets');
  await page.getByRole('tab', { name: 'Review' }).click();
  const rows = page.getByRole('group', { name: 'Hours of Sam Okafor' });
  await expect(rows.nth(1)).toContainText('Overlaps 10:00 AM to 6:10 PM at Harbour Hall on Fri Mar 12');
  const next = await rows.nth(1).boundingBox();
  const { x, y } = await button(rows.first(), 'Approve').boundingBox();

  await page.mouse.click(x + 20, y + 20);
  await expect(rows.first()).toContainText('Approved 3.50 hours');
  await page.mouse.click(x + 20, y + 20);
  expect(await rows.nth(1).boundingBox()).toEqual(next);
  await expectInEveryView(page, 'hours-decided');
  expect((await pm.get('/time-entries?status=approved')).items).toHaveLength(1);

  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(page.getByRole('button', { name: /Fri Mar 12: .*Overlaps another entry/ })).toBeVisible();
  await expectInEveryView(page, 'totals-overlap');
});

test('hours that overlap or have not ended are questioned, and refused ones can be corrected', async ({
  server,
  open,
}) => {
  const { sam, show } = await crewedShow(server);
  await sam.post('/time-entries', shift(show));
  const page = await open(sam, '/timesheets');
  await typeHours(page, '6pm', '10:30', '');
  await expect(page.getByRole('dialog').getByText('4.50')).toBeVisible();
  await page.getByRole('switch', { name: '+1, the day after' }).last().click();
  await expect(page.getByRole('dialog').getByText('16.50')).toBeVisible();
  await expectInEveryView(page, 'hours-next-day');
  await button(page, 'Submit').click();
  await expect(page.getByText('They run until Sat Mar 13, 10:30 AM')).toBeVisible();
  await button(page, 'Submit anyway').click();

  const waiting = page.getByRole('group', { name: 'Unsent hours' });
  await expect(waiting).toContainText('These hours overlap your entry for 10:00 AM to 6:10 PM');
  await expectInEveryView(page, 'hours-refused');
  await button(waiting, 'Edit').click();
  await field(page, 'Start').fill('19:00');
  await field(page, 'End').fill('23:00');
  await button(page, 'Submit').click();
  await expect(waiting).toBeHidden();
  await expect(row(page)).toHaveCount(2);
  await expect(row(page).filter({ hasText: '7:00 PM to 11:00 PM' })).toContainText('Pending');
});

test('hours corrected after their answer was lost end as one entry, as last typed', async ({
  server,
  open,
}) => {
  const { sam } = await crewedShow(server);
  const page = await open(sam, '/timesheets');
  await page.route('**/api/time-entries', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await typeHours(page, '10:00', '18:00', '');
  await button(page, 'Submit').click();
  await expect.poll(async () => (await sam.get('/time-entries')).items).toMatchObject([{ hours: 8 }]);
  await button(page, 'Edit').click();
  await field(page, 'Break in minutes').fill('60');
  await page.unroute('**/api/time-entries');
  await button(page, 'Submit').click();
  await expect(row(page)).toHaveText([/7\.00/]);
  expect((await sam.get('/time-entries')).items).toMatchObject([{ hours: 7 }]);
});

test('an edit queued offline asks before it replaces one from another device', async ({ server, open }) => {
  const { pm, sam, show } = await crewedShow(server);
  const { id } = await sam.post('/time-entries', shift(show));
  await pm.patch(`/shows/${show.id}`, { date: '2027-05-22' });
  const page = await open(sam, '/timesheets');
  await row(page).click();
  await expect(page.getByRole('dialog')).toContainText('10:00 AM · Fri Mar 12');
  await page.context().setOffline(true);
  await field(page, 'Break in minutes').fill('60');
  await button(page, 'Submit').click();
  await sam.patch(`/time-entries/${id}`, { breakMinutes: 45, note: 'Late truck' });
  await page.context().setOffline(false);

  await expect(page.getByText('The break of this entry changed after you opened it')).toBeVisible();
  await button(page, 'Edit').click();
  await button(page, 'Submit').click();
  await button(page, 'Keep mine').click();
  await expect
    .poll(async () => (await sam.get('/time-entries')).items)
    .toMatchObject([{ breakMinutes: 60, note: 'Late truck', showDate: '2027-03-12' }]);
});
