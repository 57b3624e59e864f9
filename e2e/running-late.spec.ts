import { ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { expectRows, openItem, row } from './support/schedule';
import { expect, test } from './support/test';

// 8:12 PM on the night of the default show.
test.use({ serverOptions: { now: '2027-03-13T02:12:00Z' } });

test('a late start offers its push, which warns of short rest and sends a reason to confirm', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Support', '20:00-20:45');
  await day.add('Headliner', '21:30-22:55');
  await day.add('Curfew', '23:00', { locked: true });
  await day.add('Load Out', '23:15-24:00');
  const sam = await day.join('Sam Reyes');
  const tomorrow = new ShowDay(
    day.pm,
    await day.pm.createShow({ date: '2027-03-13' }, { name: 'The Foundry' }),
  );
  await day.pm.assign(tomorrow.show, sam, { callTime: tomorrow.at('8:00') });
  const phone = await open(sam, `${day.path}/talkback`);
  const page = await open(day.pm, day.path);

  await button(page, 'Support started').click();
  await expect(row(page, 'Support')).toContainText(/started 8:12\sPM, 12 min late/);
  await expectRows(page, ['8:00 PM Support', '9:30 PM Headliner', '11:00 PM Curfew', '11:15 PM Load Out']);
  await button(page, 'Push 12 min').click();
  const push = sheet(page, 'Push from Support');
  await expect(push).toContainText('Headliner would end 7 min past Curfew');
  await expect(push).toContainText('Sam Reyes would have only 7 h 48 min of rest before The Foundry');
  await field(push, 'Reason').fill('Storm overhead');
  await expectAccessible(page);
  await button(push, 'Push 12 min').click();
  await expect(row(page, 'Support')).toContainText(/started 8:12\sPM, on time/);

  await expect(phone.getByText('Support moved 8:00 PM to 8:12 PM')).toBeVisible();
  await expect(phone.getByText('Support pushed 12 min: Storm overhead').first()).toBeVisible();
  await button(phone, /^Confirm/)
    .first()
    .click();
  await expect.poll(async () => (await day.thread()).messages.at(-1).confirmedCount).toBe(1);

  await button(page, 'Undo').click();
  await expect(phone.getByText('Push undone: Support moved back to 8:00 PM').first()).toBeVisible();
  await expect(phone.getByText('Storm overhead')).toHaveCount(0);
});

test('a stamp made offline keeps the time of its tap, is corrected, and shows on the next visit', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Load Out', '19:00-20:00');
  const page = await open(day.pm, day.path);
  const item = await openItem(page, 'Load Out');
  await page.context().setOffline(true);
  await button(item, 'Started now').click();
  await expect(item).toContainText('Not sent yet');
  server.clock.advance({ minutes: 90 });
  await page.clock.fastForward('01:30:00');
  await page.context().setOffline(false);
  await expect.poll(async () => (await day.items())[0].happenedAt).toMatch(/^2027-03-13T02:12/);

  await button(item, 'Ended now').click();
  await expect(item).toContainText('It took 1 h 30 min');
  await button(item, 'Correct').click();
  const form = sheet(page, 'Real times of Load Out');
  await field(form, 'Really started').fill('11pm');
  await button(form, 'Save').click();
  await expect(form).toContainText('The real start cannot be in the future');
  await field(form, 'Really started').fill('7:30pm');
  await button(form, 'Save').click();
  await expect(item).toContainText('It took 2 h 12 min');

  const { venueId } = day.show;
  const next = await day.pm.post('/shows', { venueId, date: '2027-09-04', status: 'confirmed' });
  const nextVisit = await open(day.pm, `/shows/${next.id}/venue-notes`);
  await expect(nextVisit.getByText('2 h 12 min')).toBeVisible();
  await expect(nextVisit.getByText('No notes yet')).toBeVisible();

  await button(item, 'Correct').click();
  await button(form, 'Take back').click();
  await expect(button(item, 'Started now')).toBeVisible();
  await expect(nextVisit.getByText('How long it really took')).toBeHidden();
});
