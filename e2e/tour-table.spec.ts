import { addDays } from '@crew/core/time/dates';
import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { expectStored } from './support/device-storage';
import { untilLaterFilesStored } from './support/files';
import { expectToFit } from './support/fit';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

const viewport = { width: 1440, height: 900 };

async function tourOf(server, length: number) {
  const pm = await server.owner();
  const tour = await pm.post('/tours', {
    name: 'Spring tour',
    startDate: '2027-03-12',
    endDate: '2027-03-12',
  });
  const venueId = (await pm.createVenue()).id;
  const days: ShowDay[] = [];
  for (let index = 0; index < length; index++) {
    const day = new ShowDay(
      pm,
      await pm.createShow({ tourId: tour.id, venueId, date: addDays('2027-03-12', index) }),
    );
    await day.add('Doors', '19:00');
    days.push(day);
  }
  return { pm, days, path: `/tours/${tour.id}` };
}

test('24 days fit on a desktop, and their times and hotels are changed by keyboard', async ({
  server,
  open,
}) => {
  const { pm, days, path } = await tourOf(server, 24);
  await days[0].join('Sam');
  const page = await open(pm, path, { viewport });
  await expect(button(page, 'Doors, Sun Apr 4: 7:00 PM')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Crew, Fri Mar 12: 1')).toBeInViewport();
  await expect(page.getByText('Confirmed')).toHaveCount(0);
  await expectAccessible(page);
  await expectToFit(page);

  await button(page, 'Fri Mar 12').focus();
  for (let step = 0; step < 4; step++) await page.keyboard.press('ArrowRight');
  await page.keyboard.type('730');
  await expect(page.getByText('7:30 PM · Fri Mar 12 (CST)')).toBeVisible();
  await expectAccessible(page);
  expect(await days[0].posts()).toEqual([]);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Doors, Fri Mar 12: 7:30 PM')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await days[0].posts()))
    .toContain('Doors moved 7:00 PM to 7:30 PM');

  // What cannot be read is neither saved nor dropped.
  await expect(button(page, 'Doors, Sat Mar 13: 7:00 PM')).toBeFocused();
  await page.keyboard.type('7:99');
  await page.keyboard.press('Enter');
  await button(page, 'Doors, Sun Apr 4: 7:00 PM').click();
  await expect(field(page, 'Doors time')).toHaveValue('7:99');
  await page.keyboard.press('Escape');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('9a');
  await page.keyboard.press('Tab');
  await expect(button(page, 'Load In, Sat Mar 13: 9:00 AM')).toBeVisible();
  expect((await days[1].items()).map(({ label, startsAt }) => [label, startsAt])).toEqual([
    ['Load In', days[1].at('9:00')],
    ['Doors', days[1].at('19:00')],
  ]);

  for (let step = 0; step < 3; step++) await page.keyboard.press('ArrowRight');
  await page.keyboard.type('The Alder\nThe Birch\n');
  await expect(button(page, 'Hotel, Mon Mar 15: blank')).toBeFocused();
  await expect(button(page, 'Hotel, Sun Mar 14: The Birch')).toBeVisible();
  await button(page, 'Hotel, Sat Mar 13: The Alder').click();
  await button(page, 'Open').click();
  await field(sheet(page, 'Hotel'), 'Text').fill('The Alder\n1 Pier Road');
  await button(page, 'Save').click();

  // A new name leaves the hotel's other lines, and one that fails is kept.
  await expect(sheet(page, 'Hotel')).toHaveCount(0);
  await page.route('**/details/*', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await button(page, 'Hotel, Sat Mar 13: The Alder').press('T');
  await page.keyboard.type('he Elm\n');
  await button(page.getByRole('alert'), 'Edit').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Hotel, Sat Mar 13: The Elm')).toBeVisible();
  expect((await pm.get(`${days[1].path}/details`)).items).toMatchObject([{ text: 'The Elm\n1 Pier Road' }]);
});

test('a time that someone else changes meanwhile is compared, and touch keeps its targets', async ({
  server,
  open,
}) => {
  const { pm, days, path } = await tourOf(server, 2);
  const page = await open(pm, path, { viewport, hasTouch: true });
  const doors = button(page, 'Doors, Fri Mar 12: 7:00 PM');
  expect((await doors.boundingBox()).height).toBeGreaterThanOrEqual(48);
  await doors.tap();
  await field(page, 'Doors time').fill('8p');
  await days[0].retime((await days[0].items())[0], '19:15');
  await expect(button(page, 'Doors, Fri Mar 12: 7:15 PM')).toBeAttached();
  await button(page, 'Save').tap();
  await button(page, 'Compare').tap();
  await expect(sheet(page, 'Someone else changed Doors')).toContainText('8:00 PM');
  expect((await days[0].items())[0].startsAt).toBe(days[0].at('19:15'));
});

test('a tour that was never opened is edited offline, and today’s card has the edit', async ({
  server,
  open,
}) => {
  const { pm, days, path } = await tourOf(server, 1);
  const page = await open(pm, '/', { viewport, now: days[0].at('12:00') });
  await expectStored(page, 'crewCount');
  await untilLaterFilesStored(page);
  await server.pause();

  await page.goto(path);
  await expect(button(page, 'Warnings, Fri Mar 12: not loaded')).toHaveText('Not checked');
  await button(page, 'Doors, Fri Mar 12: 7:00 PM').press('8');
  await page.keyboard.type('p\n');
  await expect(button(page, '1 unsent')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('today')).toContainText(/Doors8:00\sPM.*The crew still see the old times/);
});
