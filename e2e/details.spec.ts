import { createTour } from '../server/test/details/tour';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { fileCard, pick, textFile } from './support/files';
import { fetchingAhead, pathsRead } from './support/reads';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: '2027-03-11T15:00:00Z' } });

const HOTEL = 'The Alder\n21 Alder Street\n312 555 0142\nBooking 8841 2207';
const detail = (page, label) => page.getByRole('group', { name: label, exact: true });
const schedule = (day) => `/shows/${day.id}/schedule`;

test('a hotel of two nights reaches the party, offline too, and no local hand', async ({ server, open }) => {
  const { pm, traveller, local, days } = await createTour(server);
  await pm.post(`/shows/${days[1].id}/details`, {
    label: 'Wi-Fi',
    text: 'Password: fader',
    audience: 'crew',
  });
  const desk = await open(pm, schedule(days[0]));
  await button(desk, /^Details/).click();
  await button(desk, 'Add detail').click();
  await button(desk, 'Hotel').click();
  await field(desk, 'Text').fill(HOTEL);
  await field(desk, 'Nights').fill('2');
  await expect(desk.getByText('In Fri Mar 12, out Sun Mar 14')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await expect(detail(desk, 'Hotel')).toContainText('Party only · Night 1 of 2');

  const hand = await open(local, schedule(days[1]));
  await button(hand, /^Details/).click();
  await expect(detail(hand, 'Wi-Fi')).toBeVisible();
  await expect(detail(hand, 'Hotel')).toHaveCount(0);

  const phone = await open(traveller, '/settings', {
    userAgent: 'Mozilla/5.0 (Linux; Android 14) Chrome/140.0 Mobile',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const asked = [];
  phone.on('request', (request) =>
    asked.push(...pathsRead(request).filter((path) => path.includes('details'))),
  );
  await phone.goto(server.url + schedule(days[0]));
  await fetchingAhead(phone);
  expect(asked.filter((url) => url.includes(days[1].id) && url.includes(days[2].id))).toHaveLength(1);
  await phone.context().setOffline(true);
  await button(phone, /^Day after/).click();
  await button(phone, /Details Wi-Fi/).click();
  const hotel = detail(phone, 'Hotel');
  await expect(hotel).toContainText('Night 2 of 2');
  await expect(hotel.getByRole('button')).toHaveText([/312 555 0142/, /Map/, /Copy address/]);
  await button(hotel, 'Copy address: Hotel').click();
  expect(await phone.evaluate(() => navigator.clipboard.readText())).toBe('21 Alder Street, Chicago');
});

test("a template's blanks are filled from the last visit", async ({ server, open }) => {
  const pm = await server.owner();
  const past = await pm.createShow({ date: '2026-03-12' });
  await pm.post(`/shows/${past.id}/schedule-items`, { label: 'Doors', startsAt: '2026-03-12T23:00:00Z' });
  await pm.post(`/shows/${past.id}/details`, { label: 'Wi-Fi', text: 'Backstage', audience: 'crew' });
  await pm.post(`/shows/${past.id}/details`, { label: 'Hotel', text: HOTEL });
  await pm.post('/templates', { name: 'Club day', showId: past.id });
  const page = await open(pm, schedule(await pm.createShow({ venueId: past.venueId })));
  await button(page, 'Apply a template').click();
  await page.getByText('Club day').click();
  await button(page.getByRole('dialog'), /^Apply/).click();

  await button(page, /^Details.*2 blank/).click();
  await button(page, 'Choose').click();
  await button(sheet(page, 'Details from last visit'), 'Copy 1').click();
  await expect(detail(page, 'Wi-Fi')).toContainText('Backstage');
  await button(page, 'Fill in Hotel').click();
  await field(page, 'Text').fill('The Birch');
  await button(page, 'Save').click();
  await expect(detail(page, 'Hotel')).toContainText('The Birch');
  await expect(page.getByText('from your last visit')).toHaveCount(0);
});

test('a day sheet has the details of its audience, and the sections that were ticked', async ({
  server,
  open,
}) => {
  const { pm, days } = await createTour(server);
  for (const audience of ['party', 'crew', 'guests']) {
    await pm.post(`/shows/${days[0].id}/details`, {
      label: `For ${audience}`,
      text: '<b>Text</b>',
      audience,
    });
  }
  const page = await open(pm, schedule(days[0]));
  const printed = page.frameLocator('#printed-page');
  async function print(audience?: string, untick?: string) {
    await button(page, 'Day sheet').click();
    if (audience) await page.getByRole('radio', { name: audience }).click();
    if (untick) await page.getByRole('checkbox', { name: untick }).click();
    await button(page, 'Print').click();
  }

  await print('Party', 'Schedule');
  await expect(printed.locator('h2')).toHaveText(['Calls', 'For party', 'For crew', 'For guests']);
  await expect(printed.locator('body')).toContainText(/Party only, do not post.*<b>Text<\/b>/s);
  await print();
  await expect(printed.locator('h2')).toHaveText(['Schedule', 'Calls', 'For crew', 'For guests']);
  await print('Guests');
  await expect(printed.locator('h2')).toHaveText(['Schedule', 'For guests']);
});

test('a rider and a plot are added once and are on every day', async ({ server, open }) => {
  const { pm, local, days } = await createTour(server);
  const plot = await pm.post(`/shows/${days[0].id}/plots`, { title: 'Band' });
  const hand = await open(local, `/shows/${days[1].id}/files`);
  const page = await open(pm, `/shows/${days[0].id}/files`);
  await button(page, 'Add to whole tour').click();
  await pick(
    page,
    () => page.getByRole('menuitem', { name: 'Choose files' }).click(),
    textFile('Rider.txt', 'Towels', 'text/plain'),
  );
  await expect(fileCard(hand, 'Rider.txt')).toContainText('Whole tour');
  await fileCard(hand, 'Rider.txt').click();
  await expect(hand.getByText('Towels')).toBeVisible();

  await fileCard(page, 'Rider.txt').click();
  await button(page, 'Keep on this day only').click();
  await expect(hand.getByText('No files yet')).toBeVisible();

  await page.goto(`${server.url}/shows/${days[0].id}/plots/${plot.id}`);
  await button(page, 'Plot menu').click();
  await page.getByText('Put on every day of the tour').click();
  await hand.getByRole('tab', { name: 'Plots' }).click();
  await expect(button(hand, /^Band/)).toContainText('Whole tour');
});
