import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

test("a department's call finds its item, a day can differ, and leaving the party leaves the day", async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-12', endDate: '2027-03-20' });
  const path = `/tours/${tour.id}`;
  const day = new ShowDay(pm, await pm.createShow({ tourId: tour.id }));
  const { memberId } = await pm.invite('Sam', { department: 'Audio' });
  await pm.put(`${path}/party`, { people: [{ memberId, role: 'Monitors' }] });
  await day.join('Lou', { callTime: day.at('12:00') });

  const crewTab = await open(pm, `${day.path}/crew`);
  const row = (name: string) => crewTab.getByTestId('crew-member').filter({ hasText: name });
  await expect(row('Sam')).toContainText('No call until the schedule has an item');
  await expect(row('Lou')).toContainText('Local');
  await expect(crewTab.getByText('1 party · 1 local')).toBeVisible();

  const page = await open(pm, path, { size: 'desktop' });
  await button(page, 'Party').click();
  await page.getByRole('tab', { name: 'Calls' }).click();
  await button(page, 'Add a call').click();
  await button(sheet(page, 'Add a call'), /^For/).click();
  await sheet(page, 'For').getByText('Audio').click();
  await field(page, 'Item').fill('Load In');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Audio 30 min before Load In')).toBeVisible();

  await day.add('Lobby call', '7:00');
  await day.add('Load-in', '9:00');
  await expect(row('Sam')).toContainText('8:30 AM');

  async function changeCall(kind: string, time?: string) {
    await row('Sam').getByText('Sam').click();
    await sheet(crewTab, 'Sam').getByText(kind).click();
    if (time) await field(crewTab, 'Call time').fill(time);
    await button(crewTab, 'Save').click();
  }
  await changeCall('Fixed time', '10am');
  await expect(row('Sam')).toContainText('10:00 AM');
  await expect(page.getByText('1 call was set on the day itself')).toBeVisible();
  await changeCall('Tour’s call');
  await expect(row('Sam')).toContainText('8:30 AM');

  await page.getByRole('tab', { name: 'People' }).click();
  await button(page, /^Sam/).click();
  await button(page, 'Take out').click();
  await button(sheet(page, 'Take Sam out of the party?'), 'Take out').click();
  await expect(page.getByText('No party yet')).toBeVisible();
  await expect(row('Sam')).toHaveCount(0);
});
