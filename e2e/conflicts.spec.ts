import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { expectInEveryView } from './support/every-view';
import { expect, test } from './support/test';

test("two managers edit a venue's contacts, and neither's words are lost", async ({ server, open }) => {
  const pm = await server.owner();
  const path = `/venues/${(await pm.createShow({}, { contacts: 'Pat, house manager: 555 0101' })).venueId}`;
  const page = await open(pm, path);
  await button(page, 'Edit venue').click();
  await field(page, 'Contacts').fill('Pat, house manager: 555 0101\nLee, rigger: 555 0102');
  await field(page, 'Capacity').fill('2.000');
  await field(page, 'City').fill('Evanston');

  await pm.patch(path, {
    contacts: 'Pat, house manager: 555 0101\nJo, catering: 555 0103',
    city: 'Oak Park',
    powerInfo: '400 A',
  });
  await expect(field(page, 'Power')).toHaveValue('400 A');
  await expect(page.getByText('Someone else has just changed the city and contacts')).toBeVisible();
  await button(page, 'Save').click();
  const choice = sheet(page, 'Someone else changed this venue');
  await button(choice, 'Keep theirs: city').click();
  await expectInEveryView(page, 'venue-conflict');
  await button(choice, 'Keep both: contacts').click();

  await expect(button(page, 'Edit venue')).toBeVisible();
  expect(await pm.get(path)).toMatchObject({
    contacts: 'Pat, house manager: 555 0101\nJo, catering: 555 0103\nLee, rigger: 555 0102',
    city: 'Oak Park',
    powerInfo: '400 A',
    capacity: 2000,
  });
});

test('the editors of a show, a tour and a day follow other changes and ask about the same one', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-01', endDate: '2027-03-31' });
  const day = await pm.post(`/tours/${tour.id}/days`, { kind: 'off', date: '2027-03-13', city: 'Oslo' });
  const show = await pm.createShow();
  const page = await open(pm, `/shows/${show.id}/edit`);
  await field(page, 'Date').fill('2027-03-20');
  await pm.patch(`/shows/${show.id}`, { date: '2027-03-21', status: 'draft' });
  await button(page, 'Save').click();
  await expect(sheet(page, 'Someone else changed this show').getByRole('group')).toHaveText([
    /Sun Mar 21/,
    /Sat Mar 20/,
  ]);
  await expectAccessible(page);
  await button(page, 'Keep mine').click();
  await expect.poll(() => pm.get(`/shows/${show.id}`)).toMatchObject({ date: '2027-03-20', status: 'draft' });

  await page.goto(`/shows/${day.id}/edit`);
  await field(page, 'Title').fill('Laundry');
  await pm.patch(`/tour-days/${day.id}`, { city: 'Bergen', title: 'Press' });
  await expect(field(page, 'City')).toHaveValue('Bergen');
  await button(page, 'Save').click();
  await button(page, 'Keep mine').click();
  await expect(page.getByRole('heading', { name: 'Laundry, Bergen' })).toBeVisible();

  await page.goto(`/tours/${tour.id}`);
  await button(page, 'Tour menu').click();
  await page.getByText('Edit tour').click();
  await field(page, 'Tour name').fill('Spring, part one');
  await pm.patch(`/tours/${tour.id}`, { endDate: '2027-04-30' });
  await expect(field(page, 'Last day')).toHaveValue('2027-04-30');
  await button(page, 'Save').click();
  await expect
    .poll(() => pm.get(`/tours/${tour.id}`))
    .toMatchObject({ name: 'Spring, part one', endDate: '2027-04-30' });
});

test('a member and my profile are not overwritten from an open form', async ({ server, open }) => {
  const pm = await server.owner();
  const sam = await pm.invite('Sam Okafor');
  const page = await open(pm, '/roster');
  await page.getByRole('button', { name: /Sam Okafor/ }).click();
  await field(page, 'Department').fill('Audio');
  await pm.patch(`/members/${sam.memberId}`, { department: 'Lighting', role: 'pm' });
  await button(page, 'Save').click();
  await button(page, 'Keep mine').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await sam.get('/me')).member).toMatchObject({ department: 'Audio', role: 'pm' });

  await page.goto('/settings');
  await field(page, 'Name').fill('Patricia');
  await field(page, 'Phone').fill('555 0101');
  await pm.patch('/me', { displayName: 'Pat M' });
  await button(page, 'Save profile').click();
  await button(page, 'Keep theirs').click();
  await expect(field(page, 'Name')).toHaveValue('Pat M');
  expect((await pm.get('/me')).user).toMatchObject({ displayName: 'Pat M', phone: '555 0101' });
});
