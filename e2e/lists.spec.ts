import { addDays, formatDay } from '@crew/core/time/dates';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { expect, test } from './support/test';

const ROUTE = {
  'America/New_York': [
    'Portland, ME',
    'Boston, MA',
    'Brooklyn',
    'Knoxville, TN',
    'Atlanta',
    'Clearwater, FL',
  ],
  'America/Chicago': ['Pensacola, FL', 'New Orleans, LA', 'Houston', 'Austin, TX', 'Dallas', 'Tulsa, OK'],
  'America/Denver': ['El Paso, TX', 'Santa Fe, NM', 'Denver', 'Salt Lake City, UT'],
  'America/Phoenix': ['Tucson, AZ', 'Phoenix', 'Yuma, AZ'],
  'America/Los_Angeles': ['San Diego, CA', 'Los Angeles', 'Oakland, CA', 'Portland, OR', 'Seattle, WA'],
  'America/Vancouver': ['Vancouver, BC'],
};

test('a pasted routing of 25 dates becomes a tour with the right zones in five taps', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const stops = Object.entries(ROUTE).flatMap(([zone, cities]) => cities.map((city) => ({ zone, city })));
  const routing = stops.map(
    ({ city }, index) => `${formatDay(addDays('2027-03-12', index))} - ${city} - Hall ${index + 1}`,
  );
  const page = await open(pm, '/tours');
  await page.evaluate(() => {
    Object.assign(window, { taps: 0 });
    addEventListener('pointerdown', () => window['taps']++, true);
  });

  await button(page, 'New tour').click();
  await field(page, 'Tour name').fill('Coast to coast');
  await button(page, 'Add tour').click();
  await button(page, 'Add dates').click();
  await expect(field(page, 'Dates')).toBeFocused();
  await page.keyboard.insertText(routing.join('\n'));
  await button(page, 'Preview').click();
  await expect(page.getByText('25 new dates · 25 new venues')).toBeVisible();
  await button(page, 'Add 25 dates').click();
  await expect(page.getByText('Apr 5 · 25 shows').last()).toBeVisible();

  expect(await page.evaluate(() => window['taps'])).toBeLessThanOrEqual(5);
  expect((await pm.get('/shows')).items.map(({ timezone }) => timezone)).toEqual(
    stops.map(({ zone }) => zone),
  );
});

test('a routing is corrected in its preview, and two venues are merged', async ({ server, open }) => {
  const pm = await server.owner();
  const hall = await pm.createVenue({ name: 'Harbour Hall', city: 'Chicago' });
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-12', endDate: '2027-03-20' });
  const page = await open(pm, `/tours/${tour.id}`, { size: 'desktop' });

  await button(page, 'Add dates').click();
  await field(page, 'Dates').fill(
    'Mar 12 Chicago - Harbour\nMar 13 Springfield - Barn\nMar 14 Austin, TX - Lamp Room',
  );
  await button(page, 'Preview').click();
  await expect(button(page, 'Add 3 dates')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Use Harbour Hall').click();
  await button(page, /^Springfield, MA/).click();
  await button(page, 'Correct line 3').click();
  await field(page, 'City').fill('El Paso, TX');
  await expect(button(page, 'Time zone: Denver')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Add 3 dates').click();
  await expect(sheet(page, 'Add dates')).toBeHidden();
  const shows = (await pm.get('/shows')).items;
  expect(shows).toMatchObject([
    { venueId: hall.id },
    { timezone: 'America/New_York' },
    { timezone: 'America/Denver' },
  ]);

  await page.goto(`/venues/${shows[1].venueId}`);
  await button(page, 'Venue menu').click();
  await page.getByRole('menuitem', { name: 'Merge into another venue' }).click();
  await button(page, /^Harbour Hall/).click();
  await button(page, 'Merge').click();
  await expect(page.getByRole('heading', { name: 'Harbour Hall', exact: true })).toBeVisible();
  expect((await pm.get('/venues')).items).toHaveLength(2);
});

test('a crew list joins the party, with a column named by hand', async ({ server, open }) => {
  const pm = await server.owner();
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-12', endDate: '2027-03-20' });
  const page = await open(pm, `/tours/${tour.id}`);

  await button(page, 'Party').click();
  await button(page, 'Import a list').click();
  await field(page, 'Crew list').fill(
    'Name\tEmail\tDoes\nSam Lee\tsam@example.com\tMonitors\nAna Ruiz\tana@example.com\tRigger',
  );
  await button(page, 'Preview').click();
  await button(page, /^Does .* Not read/).click();
  await page.getByRole('radio', { name: 'Role' }).click();
  await expect(page.getByText('sam@example.com · Monitors').last()).toBeVisible();
  await expect(button(page, /^Does .* Role/)).toBeVisible();
  await button(page, 'Add 2 people').click();
  await expect(page.getByText('2 people travel with the tour')).toBeVisible();
  expect((await pm.get(`/tours/${tour.id}/party`)).items).toMatchObject([
    { displayName: 'Ana Ruiz', role: 'Rigger' },
    { displayName: 'Sam Lee', role: 'Monitors' },
  ]);
});
