import type { Page } from '@playwright/test';
import { ShowDay } from '../server/test/schedule/show-day';
import { Person } from '../server/test/support/person';
import { button } from './support/controls';
import { follow, type Step } from './support/steps';
import { expect, test } from './support/test';

/** Taps a button whose write reaches the server, and whose answer does not come back. Then taps it again. */
async function submitTwice(page: Page, label: string, between = async () => {}) {
  await page.route('**/api/**', (route) =>
    route.request().method() === 'POST' && !route.request().url().endsWith('/api/reads')
      ? route.fetch().then(() => route.abort())
      : route.fallback(),
  );
  await follow(page, [label]);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.unrouteAll();
  await between();
  await follow(page, [label]);
}

test('a form sent again after its answer was lost makes one record', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  const { pm, path: show } = day;
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-01', endDate: '2027-03-30' });
  const forms: [screen: string, steps: Step[], submit: string, list: string][] = [
    ['/tours', ['New tour', ['Tour name', 'Autumn']], 'Add tour', '/tours'],
    [`/tours/${tour.id}`, ['Tour menu', 'New travel, off or work day'], 'Save', '/tour-days'],
    [show, ['Show menu', 'Save as template', ['Template name', 'Club day']], 'Save', '/templates'],
    [`${show}/plots`, ['New plot', ['Title', 'Main stage']], 'Create', `${show}/plots`],
    [`${show}/crew`, ['Assign crew', 'Pat Morgan', /^Next/], 'Assign', `${show}/assignments`],
    ['/roster', ['Invite', ['Email', 'sam@example.com']], 'Create invite', '/members'],
  ];
  const page = await open(pm, 'about:blank', { serviceWorkers: 'block' });
  // Assigning has no client id. Until the list has heard of the first try, a second is told "already on this show".
  const untilCrewIsListed = () => expect(page.getByText('No crew assigned')).toHaveCount(0);

  for (const [screen, steps, submit, list] of forms) {
    const before = (await pm.get(list)).items.length;
    await page.goto(screen);
    await follow(page, steps);
    await submitTwice(page, submit, untilCrewIsListed);
    await expect(button(page.getByRole('dialog'), submit)).toBeHidden();
    expect((await pm.get(list)).items, list).toHaveLength(before + 1);
  }
});

test('a lost answer on the way in makes one organisation, and leaves a way into the one joined', async ({
  server,
  open,
}) => {
  const pat = await Person.signUp(server, 'Pat Morgan');
  const founding = await open(pat, '/', { serviceWorkers: 'block' });
  await follow(founding, [['Organisation name', 'Paper Lanterns']]);
  await submitTwice(founding, 'Create organisation');
  await expect(founding.getByText('No shows yet')).toBeVisible();
  expect((await pat.get('/me')).memberships).toHaveLength(1);

  const sam = await Person.signUp(server, 'Sam Lee');
  const { inviteCode } = await (await server.owner()).post('/members', { email: sam.email, role: 'crew' });
  const joining = await open(sam, `/invite/${inviteCode}`, { serviceWorkers: 'block' });
  await joining.route('**/api/invites/accept', (route) => route.fetch().then(() => route.abort()));
  await button(joining, 'Accept invite').click();
  await expect(joining.getByText('No shows yet')).toBeVisible();
});
