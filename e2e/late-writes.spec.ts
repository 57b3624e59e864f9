import type { Page } from '@playwright/test';
import { ShowDay } from '../server/test/schedule/show-day';
import { follow, type Step } from './support/steps';
import { expect, test } from './support/test';

/** Taps a button twice. The first try is held up on its way, and is returned to be delivered later. */
async function holdFirstTry(page: Page, path: string, label: Step) {
  const asking = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith(path),
  );
  await page.route(`**${path}`, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await follow(page, [label]);
  await expect(page.getByRole('dialog').getByText('No connection')).toBeVisible();
  await page.unrouteAll();
  await follow(page, [label]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return (await asking).postDataJSON();
}

test('a first try that arrives late does not put back someone who was taken off', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  const page = await open(day.pm, `${day.path}/crew`, { serviceWorkers: 'block' });
  const path = `${day.path}/assignment-batches`;
  await follow(page, ['Assign crew', 'Pat Morgan', /^Next/]);
  const late = await holdFirstTry(page, path, 'Assign');

  const [call] = (await day.pm.get(`${day.path}/assignments`)).items;
  await day.pm.delete(`/assignments/${call.id}`);
  await day.pm.post(path, late);
  expect(await day.calls()).toEqual([]);
});

test('a first try that arrives late does not put back a deleted date', async ({ server, open }) => {
  const pm = await server.owner();
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-01', endDate: '2027-03-30' });
  const days = async () => (await pm.get(`/tour-days?tourId=${tour.id}`)).items;
  const page = await open(pm, `/tours/${tour.id}`, { serviceWorkers: 'block' });
  const path = `/tours/${tour.id}/routing-imports`;
  await follow(page, ['Add dates']);
  await page.getByRole('dialog').getByRole('textbox').fill('Mar 15 Day off');
  await follow(page, ['Preview']);
  const late = await holdFirstTry(page, path, 'Add 1 date');

  await pm.delete(`/tour-days/${(await days())[0].id}`);
  await pm.post(path, late);
  expect(await days()).toEqual([]);
});
