import { randomUUID } from 'node:crypto';
import { expectAccessible } from './support/accessibility';
import { button, field, sheet } from './support/controls';
import { keepReadsApart } from './support/broken-calls';
import { expect, test } from './support/test';

test('a local hand scans the door’s code, works the day, and is removed', async ({ server, open }) => {
  const pm = await server.owner();
  const show = await pm.createShow({ date: '2027-01-20' });
  const day = `/shows/${show.id}`;
  const { id: itemId } = await pm.post(`${day}/schedule-items`, {
    label: 'Load In',
    startsAt: '2027-01-20T20:00:00Z',
  });
  await pm.post(`${day}/headcounts`, { role: 'Rigger', wanted: 2, itemId, minutesBefore: 30 });

  const page = await open(pm, `${day}/crew`);
  await button(page, 'Day pass').click();
  await button(page, 'Add a headcount call').click();
  await field(page, 'How many').fill('8');
  await field(page, 'Role').fill('Hand');
  await button(page, 'Save').click();
  const locals = sheet(page, 'Day pass');
  await button(page, 'Make a code').click();
  await button(page, 'Print for the door').click();
  await expect(page.frameLocator('#printed-page').locator('svg')).toBeAttached();

  const hand = await open(undefined, await locals.getByText(/\/pass\//).innerText());
  const refused = [];
  await keepReadsApart(hand);
  hand.on('response', (answer) => answer.status() === 403 && refused.push(answer.url()));
  await expectAccessible(hand);
  await hand.getByLabel('Your name').fill('Pat Morgan');
  await hand.getByRole('radio', { name: /^Hand/ }).check();
  await button(hand, 'Join').click();
  await expect(hand.getByRole('button', { name: /2:00 PM Load In/ })).toBeVisible();
  await expect(locals.getByTestId('headcount').last()).toContainText(/1:30.*8 × Hand1 of 8 here/s);

  const { id } = await pm.post(`/threads/${show.threadId}/messages`, {
    clientId: randomUUID(),
    kind: 'announcement',
    body: 'Hard hats on stage',
  });
  await hand.getByRole('tab', { name: /^Talkback/ }).click();
  await button(hand, 'Confirm').first().click();
  await expect
    .poll(async () => (await pm.get(`/messages/${id}/confirmations`)).items)
    .toMatchObject([{ displayName: '(Local) Pat Morgan', confirmedAt: expect.any(String) }]);
  expect(refused).toEqual([]);

  await locals.getByRole('button', { name: /^\(Local\) Pat Morgan/ }).click();
  await button(page, 'Remove').click();
  await button(sheet(page, /^Remove .*\?$/), 'Remove').click();
  await expect(hand.getByRole('heading', { name: 'Your day pass has ended' })).toBeVisible();
  await expect(locals.getByText('0 of 8 here')).toBeVisible();
});
