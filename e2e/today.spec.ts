import { ShowDay } from '../server/test/schedule/show-day';
import { createTour } from '../server/test/details/tour';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { fetchingAhead } from './support/reads';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: '2027-03-11T13:00:00Z' } });

test('Shows follows the tour from a flight to the hotel after load out, with no signal', async ({
  server,
  open,
}) => {
  const { pm, traveller, tour, days } = await createTour(server);
  const fields = { kind: 'travel', date: '2027-03-11', timezone: 'America/New_York' };
  const { id } = await pm.post(`/tours/${tour.id}/days`, fields);
  const travel = new ShowDay(pm, await pm.get(`/shows/${id}`));
  const [friday, saturday] = days.map((day) => new ShowDay(pm, day));
  await travel.add('Lobby call', '8:30');
  await travel.add('Flight', '10:15-13:32', { from: 'JFK', to: 'ORD', endTimezone: 'America/Chicago' });
  await travel.add('Van', '14:30-15:15', { from: 'ORD', to: 'Hotel' });
  await friday.add('Load In', '9:00-12:00');
  await friday.add('Load Out', '23:30-24:45');
  await saturday.add('Load In', '11:00');
  await pm.post(`${travel.path}/details`, { label: 'Hotel', text: 'The Alder\n21 Alder Street', nights: 2 });
  await pm.post(`${saturday.path}/details`, { label: 'Hotel', text: 'The Birch\n4 Birch Road' });

  const page = await open(traveller, '/', {
    size: 'small',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const fetchedAhead = fetchingAhead(page);
  const card = page.getByTestId('today');
  await expect(card).toContainText(/Today · Travel day.*Lobby call8:30 AM EST/);
  await expect(button(card, /^Flight/)).toContainText('JFK to ORD10:15 AM ET to 12:32 PM CT, 3 h 17 min');
  await expect(button(card, /^Tonight's hotel/)).toContainText('The Alder');
  await expect(button(card, /^Tomorrow/)).toContainText('9:00 AM CST');
  await expect(page.getByText(/^Spring ·/)).toBeInViewport();
  await expectAccessible(page);

  await fetchedAhead;
  await page.context().setOffline(true);
  await page.clock.setFixedTime(travel.at('14:00'));
  await expect(button(card, /^Van/)).toContainText('Starts 1:30 PM CT local time');
  await expect(card.getByTestId('now-next')).toContainText('Van1:30 PM CT');
  await page.clock.setFixedTime(friday.at('24:10'));
  await expect(card).toContainText(/^Tonight · .*NowLoad Out/, { timeout: 10_000 });
  await expect(button(card, /^Later today/)).toContainText('11:00 AM CST');
  await button(card, /^Address/).click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('1 Pier Road, Chicago');

  await page.clock.setFixedTime(friday.at('25:00'));
  await page.clock.runFor(5_000);
  await expect(card).toContainText(/^Today · .*Tonight's hotelThe Alder/);
  await page.clock.setFixedTime(saturday.at('8:00'));
  await page.clock.runFor(5_000);
  await expect(card).toContainText("Tonight's hotelThe Birch");
});

test('with several stages, today has Now and Next for each', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Opener', '18:00-18:45', { stage: 'Main' });
  await day.add('Folk set', '18:15-19:00', { stage: 'Tent' });
  await day.add('Headliner', '19:15-21:00', { stage: 'Main' });
  await day.add('Late DJ', '19:20', { stage: 'Tent' });
  const page = await open(await day.join('Sam Reyes'), '/', {
    now: day.at('18:50'),
    timezoneId: 'America/Chicago',
    userAgent: 'Mozilla/5.0 (Linux; Android 14) Chrome/140.0 Mobile',
  });
  await expect(page.getByTestId('today-stages')).toHaveText(
    'MainNext Headliner7:15 PMTentNow Folk setto 7:00 PMNext Late DJ7:20 PM',
  );
  await expect(button(page, /^Address 1 Pier Road Map/)).toBeVisible();
  await button(page, /^Today/).click();
  await expect(page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
});
