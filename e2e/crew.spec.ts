import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

const person = (page: Page, name: string) => page.getByTestId('crew-member').filter({ hasText: name });

test('several people are assigned at once, and a call follows its item until it is fixed', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  const loadIn = await day.add('Load In', '9:00');
  await day.pm.invite('Sam Reyes', { department: 'Audio' });
  await day.pm.invite('Zoë Lind', { department: 'Lighting' });
  const page = await open(day.pm, `${day.path}/crew`);
  await expect(page.getByText('No crew assigned')).toBeVisible();

  await button(page, 'Assign crew').click();
  await page.getByRole('checkbox', { name: 'Sam Reyes' }).click();
  await page.getByRole('searchbox').fill('zoe');
  await page.getByRole('checkbox', { name: 'Zoë Lind' }).click();
  await button(page, 'Next, with 2').click();
  await field(page, 'Minutes').fill('45');
  await expect(sheet(page, 'Assign 2 people')).toContainText('Call at 8:15 AM');
  await expectAccessible(page);
  await button(page, 'Assign').click();
  await expect(person(page, 'Sam Reyes')).toHaveText('8:15 AMSam ReyesAudio45 min before Load In');

  await person(page, 'Zoë Lind').getByRole('button').click();
  await field(page, 'Role').fill('Followspot');
  await page.getByRole('radio', { name: 'Fixed time' }).click();
  await field(page, 'Call time').fill('10');
  await button(page, 'Save').click();
  await expect(person(page, 'Zoë Lind')).toHaveText('10:00 AMZoë LindFollowspot · Lighting');

  await day.retime(loadIn, '8:00');
  await expect(person(page, 'Sam Reyes')).toContainText('7:15 AM');
  await expect(person(page, 'Zoë Lind')).toContainText('10:00 AM');

  await person(page, 'Sam Reyes').getByRole('button').click();
  await button(page, 'Unassign').click();
  await button(sheet(page, 'Take Sam Reyes off this show?'), 'Unassign').click();
  await expect(page.getByTestId('crew-member')).toHaveText([/Zoë Lind/]);
});

test("a manager chooses before overwriting another's change to the same call", async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const { assignment } = await day.join('Sam Reyes');
  const page = await open(day.pm, `${day.path}/crew`);
  await person(page, 'Sam Reyes').getByRole('button').click();
  await field(page, 'Call time').fill('10a');
  await day.pm.patch(`/assignments/${assignment.id}`, { callTime: day.at('7:00') });

  await button(page, 'Save').click();
  await expect(sheet(page, 'Someone else changed Sam Reyes').getByRole('group')).toHaveText([
    /7:00 AM/,
    /10:00 AM/,
  ]);
  expect(await day.calls()).toEqual(['07:00 Sam Reyes']);
  await button(page, 'Keep mine').click();
  await expect(person(page, 'Sam Reyes')).toContainText('10:00 AM');
});

test('everyone sees arrivals as they are sent, and only a manager sees warnings', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Load Out', '24:00-25:00');
  const sam = await day.join('Sam Reyes');
  const tomorrow = new ShowDay(
    day.pm,
    await day.pm.createShow({ date: '2027-03-13' }, { name: 'The Foundry' }),
  );
  await day.pm.assign(tomorrow.show, sam, { callTime: tomorrow.at('7:00') });
  server.clock.set(day.at('7:40'));
  const pm = await open(day.pm, `${day.path}/crew`);
  const crew = await open(sam, `${day.path}/crew`);
  const reply = (body: string) =>
    sam.post(`/threads/${day.show.threadId}/messages`, { clientId: randomUUID(), kind: 'quick', body });

  await expect(person(pm, 'Sam Reyes')).toContainText('only 6 h of rest before their call at The Foundry');
  await reply('On my way');
  await expect(person(pm, 'Sam Reyes')).toContainText('On my wayat 7:40 AM');
  server.clock.advance({ minutes: 12 });
  await reply('Running late');
  await expect(person(pm, 'Sam Reyes')).toContainText('Running lateat 7:52 AM');
  await expectAccessible(pm);

  await expect(person(crew, 'Sam Reyes')).toHaveText('8:00 AMSam ReyesYouStagehandRunning lateat 7:52 AM');
  await expect(button(crew, 'Assign crew')).toHaveCount(0);
});

test('a new owner invites their first crew member from the show', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Load In', '9:00');
  const page = await open(day.pm, `${day.path}/crew`);

  await button(page, 'Assign crew').click();
  await button(page, 'Invite someone').click();
  await field(page, 'Email').fill('sam@example.com');
  await button(page, 'Create invite').click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expect(page.getByText('HOST=0.0.0.0')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Next, with 1').click();
  await button(page, 'Assign').click();
  await expect(person(page, 'sam@example.com')).toContainText('before Load In');
});
