import { addDays, formatDay } from '@crew/core/time/dates';
import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { expectRows, openItem } from './support/schedule';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

test('a 30-date tour is built from a template, 12 people and a newcomer are assigned, and doors are pushed 20 minutes', async ({
  server,
  open,
}) => {
  test.slow();
  const model = await ShowDay.create(server, { date: '2027-03-05' });
  const { pm } = model;
  await model.add('Load In', '9:00');
  await model.add('Doors', '19:00');
  await model.add('Headliner', '21:00-22:30');
  await model.add('Curfew', '23:00', { locked: true });
  await pm.createVenue({ name: 'Millrace Theatre', city: 'Denver', timezone: 'America/Denver' });
  const crew = await Promise.all(
    Array.from({ length: 12 }, (_, index) => pm.invite(`Hand ${index + 1}`, { department: 'Stage' })),
  );

  const page = await open(pm, model.path, { size: 'desktop' });
  await button(page, 'Show menu').click();
  await page.getByRole('menuitem', { name: 'Save as template' }).click();
  await field(page, 'Template name').fill('Club day');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved the template Club day')).toBeVisible();

  await page.goto('/tours');
  await button(page, 'New tour').click();
  await field(page, 'Tour name').fill('Spring tour');
  await field(page, 'First day').fill('2027-03-12');
  await button(page, 'Add tour').click();

  const routing = Array.from(
    { length: 30 },
    (_, index) =>
      `${formatDay(addDays('2027-03-12', index))} ${index % 2 ? 'Harbour Hall' : 'Millrace Theatre'}`,
  );
  await button(page, 'Add dates').click();
  await field(page, 'Dates').fill(routing.join('\n'));
  await button(page, 'Preview').click();
  await button(page, 'Add 30 dates').click();
  await expect(page.getByText('Mar 12 to Apr 10 · 30 shows').last()).toBeVisible();

  await button(page, 'Template').click();
  await page.getByRole('radio', { name: 'Club day' }).click();
  await button(page, 'Apply to 30 shows').click();
  await expect(page.getByText('Template applied: 120 added')).toBeVisible();

  await button(page, 'Party').click();
  await button(page, 'Add people').click();
  await page.getByLabel('Search by name or department').fill('Stage');
  await page.getByRole('checkbox', { name: 'Everyone found' }).click();
  await expectAccessible(page);
  await button(page, 'Invite someone').click();
  await field(page, 'Email').fill('driver@example.com');
  await button(page, 'Create invite').click();
  await button(page, 'Done').click();
  await button(page, 'Add 13 people').click();
  await expect(page.getByText('13 people travel with the tour')).toBeVisible();
  await page.getByRole('tab', { name: 'Calls' }).click();
  await button(page, /^Everyone/).click();
  await field(page, 'Minutes').fill('30');
  await button(page, 'Save').click();
  await expect(button(page, 'Everyone 30 min before the first item')).toBeVisible();
  await expect(sheet(page, 'Call for Everyone')).toBeHidden();
  await expectAccessible(page);
  await button(sheet(page, 'Party'), 'Close').click();

  await button(page, 'Millrace Theatre, Fri Mar 12').click();
  await button(await openItem(page, 'Doors'), 'Push').click();
  await button(sheet(page, 'Push from Doors'), '20 minutes later').click();
  await button(page, 'Push 20 min').click();
  await expectRows(page, ['9:00 AM Load In', '7:20 PM Doors', '9:20 PM Headliner', '11:00 PM Curfew']);
  await expect(page.getByText('Doors moved 7:00 PM to 7:20 PM').first()).toBeVisible();

  const { items } = await crew[11].get('/shows');
  expect(items).toHaveLength(30);
  expect(items.slice(0, 4).map(({ myCallTime }) => myCallTime)).toEqual([
    '2027-03-12T15:30:00.000Z',
    '2027-03-13T14:30:00.000Z',
    '2027-03-14T14:30:00.000Z',
    '2027-03-15T13:30:00.000Z',
  ]);
});

test('a tour has travel days and warnings, shows on the agenda, and is deleted without its shows', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const tour = await pm.post('/tours', {
    name: 'Spring tour',
    startDate: '2027-03-02',
    endDate: '2027-03-06',
  });
  const late = new ShowDay(pm, await pm.createShow({ tourId: tour.id, date: '2027-03-02' }));
  const early = new ShowDay(
    pm,
    await pm.createShow({ tourId: tour.id, date: '2027-03-03' }, { name: 'The Foundry' }),
  );
  await late.add('Load Out', '25:00');
  const sam = await late.join('Sam');
  await pm.assign(early.show, sam, { callTime: early.at('7:00') });
  const page = await open(pm, `/tours/${tour.id}`);
  await expect(page.getByText('Sam has only 6 h of rest before their call at The Foundry')).toBeVisible();

  await button(page, 'Tour menu').click();
  await page.getByRole('menuitem', { name: 'New travel, off or work day' }).click();
  await field(page, 'City').fill('Toronto');
  await button(page, 'Save').click();
  await expect(button(page, 'Thu 4 Mar Travel day Toronto')).toBeVisible();

  await pm.put(`/tours/${tour.id}/party`, { people: [{ memberId: sam.memberId, role: 'Audio' }] });
  const crewPage = await open(sam, `/tours/${tour.id}`);
  await expect(crewPage.getByText('Travel day')).toBeVisible();
  await expect(button(crewPage, 'Add dates')).toBeHidden();

  await page.goto('/agenda');
  const grid = page.getByRole('group', { name: 'Tours by day' });
  await expect(button(grid, 'Thu Mar 4 Travel day Toronto')).toBeAttached();
  await expectAccessible(page);
  await button(page, 'Next month').click();
  await expect(page.getByText('Nothing in these 15 days')).toBeVisible();
  await button(page, 'Today').click();
  await button(grid, 'Spring tour').click();

  await button(page, 'Tour menu').click();
  await page.getByRole('menuitem', { name: 'Delete tour' }).click();
  await button(page, 'Delete').click();
  await expect(grid.getByText('One-offs')).toBeVisible();
  await expect(grid.getByRole('button')).toHaveCount(2);
});

test('a routing adds the venue it names, a tour is renamed, and a template is deleted', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  const { pm, show } = day;
  await day.add('Doors', '19:00');
  await pm.post('/templates', { name: 'Club day', showId: show.id });
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-12', endDate: '2027-03-20' });
  const page = await open(pm, `/tours/${tour.id}`);

  await button(page, 'Add dates').last().click();
  await field(page, 'Dates').fill('Mar 13 The Van Buren, Phoenix');
  await button(page, 'Preview').click();
  await button(page, 'Add 1 date').click();
  await expect(button(page, /^Sat 13 Mar The Van Buren Phoenix/)).toBeVisible();

  await button(page, 'Tour menu').click();
  await page.getByRole('menuitem', { name: 'Edit tour' }).click();
  await field(page, 'Tour name').fill('Desert run');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Desert run' })).toBeVisible();

  await page.goto('/tours');
  await page.getByRole('radio', { name: 'Templates' }).click();
  await button(page, 'Delete Club day').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No templates yet')).toBeVisible();
});

test('a template that removes items shows them first, with what becomes of their calls', async ({
  server,
  open,
}) => {
  const model = await ShowDay.create(server, { date: '2027-03-05' });
  const { pm } = model;
  await model.add('Load In', '8:00');
  await model.add('Soundcheck', '16:00');
  await pm.post('/templates', { name: 'Club day', showId: model.show.id });
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-12', endDate: '2027-03-20' });
  const day = new ShowDay(pm, await pm.createShow({ tourId: tour.id }));
  const getIn = await day.add('Get in', '9:00');
  await day.add('Sound check', '15:00');
  await day.join('Sam', { follows: { itemId: getIn.id, minutesBefore: 30 } });
  const page = await open(pm, `/tours/${tour.id}`);

  await button(page, 'Template').click();
  await page.getByRole('radio', { name: 'Club day' }).click();
  await page.getByRole('checkbox', { name: /Remove other items/ }).click();
  await button(page, 'Preview').click();
  const preview = sheet(page, 'Check before saving');
  await expect(preview).toContainText('1 to add, 1 to change, 1 to remove');
  await expect(preview).toContainText('Remove Get in, 9:00 AM');
  await expect(preview).toContainText('1 call will move from 8:30 AM to 7:30 AM (30 min before Load In)');
  await expectAccessible(page);

  await day.add('Radio visit', '13:00');
  await button(preview, 'Apply to 1 show').click();
  await expect(page.getByText('Template applied: 1 added, 1 changed, 1 removed')).toBeVisible();
  expect(await day.sheet()).toEqual(['08:00 Load In', '13:00 Radio visit', '16:00 Sound check']);
  expect(await day.calls()).toEqual(['07:30 Sam']);
});
