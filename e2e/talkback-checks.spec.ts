import { expectAccessible } from './support/accessibility';
import { button, openShowTab, sheet } from './support/controls';
import { act, crewOn, row, say, sayMany } from './support/talkback';
import { expect, test } from './support/test';

test.use({ serverOptions: { env: { RATE_LIMITS: 'off' } } });

const dock = (page) => page.getByRole('group', { name: 'Waiting for you' });

test('a bus call is addressed, stays docked under replies, and is answered offline and changed', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Ana Ruiz', 'Bo Chen', 'Cy Okafor', 'Di Novak');
  const [ana, bo, cy, di] = crew;
  for (const { memberId } of [ana, bo]) await pm.patch(`/members/${memberId}`, { department: 'Audio' });
  await bo.patch('/me', { phone: '+1 312 555 0100' });
  const [manager, phone] = await Promise.all([open(pm, path), open(ana, path)]);

  await button(manager, 'Make it an announcement').click();
  await button(manager, 'Bus call: aboard?').click();
  await button(manager, 'Choose who').click();
  await manager.getByRole('checkbox', { name: 'Audio', exact: true }).click();
  await manager.getByRole('checkbox', { name: 'Cy Okafor' }).click();
  await button(manager, 'Ask 3 of 4').click();
  await button(manager, 'Send').click();
  await expect(row(manager, 'Bus call')).toContainText('For Audio and Cy Okafor');

  await expect(button(manager, '0/3 aboard')).toBeVisible();
  await sayMany(pm, show, 8);
  for (const person of [bo, cy]) await say(person, show, 'Copy', { kind: 'quick' });
  await button(phone, 'Copy').click();
  await expect(row(phone, 'Ana Ruiz')).not.toContainText('sending');
  await say(di, show, 'Copy', { kind: 'quick' });
  await expect(row(phone, 'Copy')).toHaveText([/Copy · Bo Chen, Cy Okafor and Di Novak/, /Copy.*Ana Ruiz/]);
  await expectAccessible(phone);

  const [{ id }] = (await pm.get(`/threads/${show.threadId}/messages`)).messages;
  await pm.post(`/messages/${id}/nudges`);
  await expect(phone.getByText(/Please (confirm|answer)/)).toBeVisible();
  await phone.context().setOffline(true);
  await button(dock(phone), /Bus call: aboard\?$/)
    .first()
    .click();
  // A forced click goes to whatever is on top, and so would not get past a toast.
  await button(dock(phone), /^Not yet/).click({ force: true });
  await expect(dock(phone)).toBeHidden();
  // A slow press answers, and does not open the message's own menu.
  await button(row(phone, 'Bus call'), 'Aboard').click({ delay: 700 });
  await expect(phone.getByRole('menu')).toHaveCount(0);
  await expect(row(phone, 'Bus call')).toContainText('Answer sending');

  await manager.goto(`${path}?messageId=${id}`);
  await button(manager, '0/3 aboard').click();
  await phone.context().setOffline(false);
  const answers = sheet(manager, '1/3 aboard');
  await expect(answers.getByRole('heading', { name: 'Audio · 1/2 aboard' })).toBeVisible();
  await expect(button(answers, /^Call Bo Chen/)).toBeVisible();
  await expect(row(phone, 'Bus call')).toContainText('You answered Aboard');
});

test('a scrolled thread reads in the order on screen, and keeps its place and what is owed', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  await say(pm, show, 'Passports tomorrow', { kind: 'announcement' });
  await sayMany(pm, show, 90);
  await say(pm, show, 'Dock code is 4471. Plot is in v2.zip, map at hall.com');
  const page = await open(crew[0], path);
  await expect(row(page, 'Dock code').getByRole('link')).toHaveText(['hall.com']);
  await act(page, 'Dock code', 'Save as venue note');
  const notes = async () => (await pm.get(`/venues/${show.venueId}/notes`)).items;
  await expect.poll(notes).toMatchObject([{ body: expect.stringContaining('Dock code is 4471') }]);
  await expect(dock(page)).toContainText('Passports tomorrow');

  await page.getByTestId('thread').hover();
  await expect(async () => {
    // A slow browser can draw the row too late to be seen in passing, so the wheel turns back for it.
    const isBelow = await row(page, 'Case 20.').evaluateAll(
      ([one]) => one?.getBoundingClientRect().top > innerHeight / 2,
    );
    await page.mouse.wheel(0, isBelow ? 200 : -400);
    await expect(row(page, 'Case 20.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  const tops = () =>
    page.getByRole('article').evaluateAll((all) => all.map((one) => one.getBoundingClientRect().top));
  await expect
    .poll(async () => (await tops()).every((top, at, all) => at === 0 || top > all[at - 1]))
    .toBe(true);
  await button(row(page, 'Case 20.'), 'Message actions').focus();
  for (let number = 21; number <= 40; number += 1) {
    await page.keyboard.press('Tab');
    await expect(button(row(page, `Case ${number}.`), 'Message actions')).toBeFocused();
  }
  await row(page, 'Case 38.').evaluate((one) => one.scrollIntoView({ block: 'center' }));
  await expect(row(page, 'Case 41.')).toBeInViewport();

  await openShowTab(page, 'Schedule');
  await page.getByRole('tab', { name: 'Talkback' }).click();
  await expect(row(page, 'Case 38.')).toBeInViewport();
  await button(dock(page), 'Confirm: Passports tomorrow').click();
  await expect.poll(async () => (await crew[0].get('/inbox/owed')).items).toEqual([]);
  await expect(dock(page)).toBeHidden();
  await expect(row(page, 'Case 38.')).toBeInViewport();
});
