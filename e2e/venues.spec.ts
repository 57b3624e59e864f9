import { ShowDay } from '../server/test/schedule/show-day';
import { crewedShow } from '../server/test/timesheets/support';
import { expectAccessible } from './support/accessibility';
import { storedKeys } from './support/device-storage';
import { breakUntilRetry } from './support/broken-calls';
import { expect, test } from './support/test';

test('Acceptance check 9: Venue notes carry over', async ({ server, open }) => {
  const { pm, sam, show } = await crewedShow(server);
  await pm.patch(`/venues/${show.venueId}`, { powerInfo: '400 A stage left' });
  const alex = await pm.invite('Alex Reyes');
  const nextVisit = await pm.createShow({ venueId: show.venueId, date: '2027-09-03' });
  await pm.assign(nextVisit, alex);

  const first = await open(sam, `/shows/${show.id}/venue-notes`);
  await first.getByRole('button', { name: 'Add note' }).click();
  await first.getByRole('textbox', { name: 'Note' }).fill('The freight lift needs a key');
  await first.getByRole('button', { name: 'Save note' }).click();
  await expect(first.getByRole('group', { name: 'Note by Sam Okafor' })).toContainText('This show');

  const second = await open(alex, `/shows/${nextVisit.id}`);
  await second.getByRole('tab', { name: 'Venue notes' }).click();
  await expect(second.getByRole('heading', { name: 'Last time here' })).toBeVisible();
  const note = second.getByRole('group', { name: 'Note by Sam Okafor' });
  await expect(note).toContainText('The freight lift needs a key');
  await expect(note).toContainText('Mar 12');
  await expect(second.getByText('400 A stage left')).toBeHidden();
  await expect(second.getByRole('button', { name: 'Delete note' })).toBeHidden();
  await expectAccessible(second);

  await first.getByRole('button', { name: 'Delete note' }).click();
  await first.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(second.getByText('No notes yet')).toBeVisible();
});

test('a manager adds a venue, and an edit keeps what someone else changed meanwhile', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const page = await open(pm, '/venues');
  await page.getByRole('button', { name: 'New venue' }).click();
  await page.getByLabel('Venue name').fill('Salle Métropole');
  await page.getByRole('textbox', { name: 'City', exact: true }).fill('Not known yet');
  await page.getByLabel('Capacity').fill('1,200');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('Choose a time zone');

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('switz');
  await page.getByRole('button', { name: /^Zurich/ }).click();
  await page.getByRole('textbox', { name: 'City', exact: true }).fill('Lausanne');
  await expect(page.getByText('The zone of Lausanne, Switzerland.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Zurich time')).toBeVisible();

  await page.getByRole('button', { name: 'Edit venue' }).click();
  await page.getByLabel('Power').fill('125 A');
  const [{ id }] = (await pm.get('/venues')).items;
  await pm.patch(`/venues/${id}`, { contacts: 'Marc' });
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL(`/venues/${id}`);
  expect(await pm.get(`/venues/${id}`)).toMatchObject({
    capacity: 1200,
    powerInfo: '125 A',
    contacts: 'Marc',
  });
});

test('search ignores case and accents, and the list and notes open offline', async ({ server, open }) => {
  const { pm, sam, show } = await crewedShow(server);
  await pm.createVenue({ name: 'Salle Métropole', city: 'Lausanne' });
  await sam.post(`/venues/${show.venueId}/notes`, { showId: show.id, body: 'Dock door is 3 m high' });
  const page = await open(sam, '/venues');
  const venue = (name: string) => page.getByRole('button', { name });

  await expect(venue('Harbour Hall')).toBeVisible();
  await expect(venue('New venue')).toBeHidden();
  await page.getByRole('searchbox').fill('METROP');
  await expect(venue('Harbour Hall')).toBeHidden();
  await expect(venue('Salle Métropole')).toBeVisible();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await venue('Harbour Hall').click();
  await expect(page.getByText('Dock door is 3 m high')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => storedKeys(page, 'venue-notes')).toHaveLength(1);
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.route('**/socket.io/**', (route) => route.abort());
  await page.reload();
  await page.getByRole('searchbox').fill('chicago');
  await expect(venue('Salle Métropole')).toBeHidden();
  await venue('Harbour Hall').click();
  await expect(page.getByText('1 Pier Road')).toBeVisible();
  await expect(page.getByText('Dock door is 3 m high')).toBeVisible();
});

test('a sheet holds the focus, asks before losing text, and gives the focus back', async ({
  server,
  open,
}) => {
  const { sam, show } = await crewedShow(server);
  const page = await open(sam);
  await page
    .getByRole('button', { name: /Harbour Hall/ })
    .last()
    .click();
  await page.getByRole('tab', { name: /notes$/i }).click();
  const add = page.getByRole('button', { name: 'Add note' });
  const note = page.getByRole('textbox', { name: 'Note' });

  await add.press('Enter');
  await expect(note).toBeFocused();
  await expect(page.getByRole('button', { name: 'Save note' })).toBeInViewport({ ratio: 1 });
  await note.fill('Half a thought');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(note).toHaveValue('Half a thought');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(note).toHaveValue('Half a thought');
  await expect(page).toHaveURL(`/shows/${show.id}/venue-notes`);

  await page.mouse.click(200, 100);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(note).toBeHidden();
  await expect(add).toBeFocused();
});

test('a slow call offers Retry, which starts it afresh', async ({ server, open }) => {
  const { sam, show } = await crewedShow(server);
  const page = await open(sam, 'about:blank', { now: '2027-01-10T12:00:00Z' });
  await breakUntilRetry(page, '**/api/**/plots*', () => undefined);
  await page.goto(`/shows/${show.id}/crew`);
  await page.getByRole('tab', { name: 'Plots' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await page.clock.fastForward(5_000);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No plots yet')).toBeVisible();
});

test('a new zone that skips a time offers the one that exists', async ({ server, open }) => {
  const day = await ShowDay.create(server, { date: '2099-03-07' }, { timezone: 'America/Phoenix' });
  await day.add('Bus call', '26:30');
  const page = await open(day.pm, `/venues/${day.show.venueId}/edit`);

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Denver');
  await page.getByRole('button', { name: /^Denver/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('radio', { name: '3:30 AM MDT' })).toBeChecked();
  await page.getByRole('button', { name: 'Use these times' }).click();
  await expect(page.getByText('Denver time')).toBeVisible();
  expect(await day.items()).toMatchObject([{ startsAt: '2099-03-08T09:30:00.000Z' }]);
});
