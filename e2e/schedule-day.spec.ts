import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { expectAccessible } from './support/accessibility';
import { button, field, openShowTab, sheet } from './support/controls';
import { keepReadsApart, loseNextAnswer } from './support/broken-calls';
import { chooseFromMenu, expectRows, openItem, row } from './support/schedule';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

async function expectPreview(page: Page, lines: string[]) {
  const preview = page.getByRole('list', { name: 'Preview' }).getByRole('listitem');
  await expect.poll(() => preview.evaluateAll((rows) => rows.map((line) => line.ariaLabel))).toEqual(lines);
}

async function festival(server, count: number) {
  const day = await ShowDay.create(server);
  for (let act = 0; act < count; act++) {
    const minutes = 10 * 60 + Math.floor((act * 720) / count);
    await day.add(`Act ${act + 1}`, `0:${minutes}`, { stage: `Stage ${(act % 10) + 1}` });
  }
  return day;
}

test('a push holds a locked item, shows the overrun, posts once and is undone', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Soundcheck', '16:00');
  const doors = await day.add('Doors', '19:00');
  const headliner = await day.add('Headliner', '21:00-22:30');
  await day.add('Curfew', '23:00', { locked: true });
  await day.join('Sam Reyes', { follows: { itemId: doors.id, minutesBefore: 60 } });
  const page = await open(day.pm, day.path);

  await button(await openItem(page, 'Doors'), 'Push').click();
  const push = sheet(page, 'Push from Doors');
  await button(push, '20 minutes later').click();
  await day.retime(headliner, '21:15');
  await expect(push).toContainText('The schedule has just changed');
  await expectPreview(page, [
    'Doors from 7:00 PM to 7:20 PM',
    'Headliner from 9:15 PM to 9:35 PM',
    'Curfew stays at 11:00 PM',
  ]);
  await expect(push).toContainText('Headliner would end 5 min past Curfew');
  await expect(push).toContainText('Moves 2 items and 1 call time');
  await expectAccessible(page);

  server.clock.advance({ minutes: 1 });
  await loseNextAnswer(page, '**/schedule-edits');
  await button(push, 'Push 20 min').click();
  await expect(push).toBeHidden();
  await expectRows(page, ['4:00 PM Soundcheck', '7:20 PM Doors', '9:35 PM Headliner', '11:00 PM Curfew']);
  await expect(row(page, 'Headliner')).toContainText('Headliner ends 5 min past Curfew');
  await expect
    .poll(async () => (await day.posts()).slice(1))
    .toEqual(['Doors moved 7:00 PM to 7:20 PM\nHeadliner moved 9:15 PM to 9:35 PM']);

  await button(page, 'Undo').click();
  await expectRows(page, ['4:00 PM Soundcheck', '7:00 PM Doors', '9:15 PM Headliner', '11:00 PM Curfew']);
  await expect.poll(() => day.calls()).toEqual(['18:00 Sam Reyes']);

  await chooseFromMenu(page, 'History');
  await expect(page.getByTestId('revision').first()).toContainText(
    /Doors moved 7:20 PM to 7:00 PM.*Pat Morgan.*Push undone/s,
  );
});

test('a push is not made on top of someone else’s without asking', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const doors = await day.add('Doors', '19:00');
  const page = await open(day.pm, day.path);
  await button(page, 'Push').click();
  const push = page.getByRole('dialog');
  await button(push, '20 minutes later').click();
  await page.route('**/schedule-edits', (route) => day.push(doors, 20).then(() => route.continue()), {
    times: 1,
  });
  await button(push, 'Push 20 min').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Nothing was pushed' })).toBeVisible();
  await expect.poll(() => day.sheet()).toEqual(['19:20 Doors']);

  await button(page, 'Review').click();
  const question = sheet(page, 'Push the schedule as it is now?');
  await expect(question).toContainText('Doors 7:20 PM to 7:40 PM');
  await button(question, 'Push').click();
  await expect.poll(() => day.sheet()).toEqual(['19:40 Doors']);
});

test('pushing the main stage leaves the tent, which overlaps nothing on another stage', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Opener', '18:00-19:00', { stage: 'Main' });
  await day.add('Folk set', '18:30-19:30', { stage: 'Tent' });
  await day.add('Headliner', '20:00', { stage: 'Main' });
  const page = await open(day.pm, day.path);
  await expect(row(page, 'Folk set')).not.toContainText('overlaps');

  await page.getByRole('radio', { name: 'Main', exact: true }).click();
  await expectRows(page, ['6:00 PM Opener', '8:00 PM Headliner']);
  await button(page, 'Push').click();
  const push = sheet(page, 'Push from Opener');
  await button(push, 'Another amount').click();
  await field(push, 'Minutes').fill('20');
  await push.getByRole('radio', { name: 'All stages' }).click();
  await expect(push).toContainText('Moves 3 items');
  await push.getByRole('radio', { name: 'Rest of Main' }).click();
  await button(push, 'Push 20 min').click();
  await expect(push).toHaveCount(0);

  await page.getByRole('radio', { name: 'All stages' }).click();
  await expectRows(page, ['6:20 PM Opener', '6:30 PM Folk set', '8:20 PM Headliner']);
});

/** This notice comes with the crew, after the schedule, and moves the rows down. */
const untilRowsSettle = (page) => expect(page.getByText('Nobody is on this show yet')).toBeVisible();

test('items are reordered by mouse, touch and keyboard without changing a time', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const [a, b, c] = ['09:00 Load In', '16:00 Soundcheck', '19:00 Doors'];
  for (const line of [a, b, c]) await day.add(line.slice(6), line.slice(0, 5));
  const page = await open(day.pm, day.path, { hasTouch: true });
  const handle = (label: string) => button(page, `Reorder ${label}`);
  async function path(from: string, to: string) {
    await handle(from).hover();
    const [start, end] = [await handle(from).boundingBox(), await handle(to).boundingBox()];
    return Array.from({ length: 13 }, (_, step) => ({
      x: start.x + start.width / 2,
      y: start.y + start.height / 2 + ((end.y - start.y) * step) / 12,
    }));
  }
  const frame = () => page.evaluate(() => new Promise(requestAnimationFrame));

  await untilRowsSettle(page);
  const mouse = await path('Load In', 'Doors');
  await page.mouse.down();
  for (const { x, y } of mouse) await page.mouse.move(x, y).then(frame);
  await page.mouse.up();
  await expect.poll(() => day.sheet()).toEqual([b, c, a]);
  await expect(button(page, 'Sort by time')).toBeVisible();

  const screen = await page.context().newCDPSession(page);
  for (const [step, point] of (await path('Doors', 'Soundcheck')).entries()) {
    await screen.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: [point],
    });
    await frame();
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => day.sheet()).toEqual([c, b, a]);

  await handle('Doors').focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expect.poll(() => day.sheet()).toEqual([b, a, c]);

  await button(page, 'Sort by time').click();
  await expectRows(page, ['9:00 AM Load In', '4:00 PM Soundcheck', '7:00 PM Doors']);
  expect(await day.posts()).toEqual([]);
});

test('a moved row does not spring back as its save ends', async ({ server, open }) => {
  const day = await festival(server, 2);
  const page = await open(day.pm, day.path);
  await expect(page.getByTestId('schedule-item')).toHaveText([/Act 1/, /Act 2/]);
  const firstRows = await page.evaluateHandle(() => {
    const seen = ['Act 1'];
    new MutationObserver(() => {
      const [label] = document.querySelector('[data-testid=schedule-item]').textContent.match(/Act \d/);
      if (label !== seen.at(-1)) seen.push(label);
    }).observe(document.body, { childList: true, subtree: true });
    return seen;
  });

  await keepReadsApart(page);
  const moved = ['Act 1', 'Act 2', 'Act 1', 'Act 2', 'Act 1', 'Act 2', 'Act 1', 'Act 2'];
  for (const label of moved) {
    const listed = page.waitForResponse('**/schedule-items');
    await button(page, `Reorder ${label}`).press('ArrowDown');
    await expect.poll(async () => (await day.items())[1].label).toBe(label);
    await listed;
  }
  await day.add('Curfew', '23:00');
  await expect(row(page, 'Curfew')).toBeVisible();
  expect(await firstRows.jsonValue()).toEqual([...moved, 'Act 1']);
});

test('a day of 500 items draws only those in view, and can still be reordered', async ({ server, open }) => {
  const day = await festival(server, 500);
  const page = await open(day.pm, day.path);
  await untilRowsSettle(page);
  const details = await openItem(page, 'Act 2');
  expect(await page.getByTestId('schedule-item').count()).toBeLessThan(60);
  await button(details, 'Move up').click();
  await expect.poll(async () => (await day.items())[0].label).toBe('Act 2');
  await button(details, 'Close').click();

  // Held at the foot of the list, a row scrolls it until its own place has been recycled.
  await button(page, 'Reorder Act 2').hover();
  await page.mouse.down();
  const foot = await field(page, 'Quick entry').boundingBox();
  await page.mouse.move(foot.x + foot.width, foot.y, { steps: 5 });
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[aria-label^="Reorder Act"]')].some(
      ({ ariaLabel }) => Number(ariaLabel.split(' ').at(-1)) > 50,
    ),
  );
  await page.mouse.up();
  await expect
    .poll(async () => (await day.items()).findIndex(({ label }) => label === 'Act 2'))
    .toBeGreaterThan(25);

  // A row that scrolls far away gives up the focus, and Tab still goes down the rows in the order they are seen.
  const rows = page.getByTestId('schedule-item');
  await button(page, 'Reorder Act 45').focus();
  await rows.filter({ hasText: 'Act 45' }).hover();
  await page.mouse.wheel(0, 9_000);
  await expect(button(page, 'Reorder Act 45')).toHaveCount(0);
  await expect(rows.locator(':focus')).toHaveCount(0);
  await expect
    .poll(async () => {
      const tops = await rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().top));
      return tops.every((top, at) => at === 0 || top > tops[at - 1]);
    })
    .toBe(true);
  await page.keyboard.press('Tab');
  await expect(rows.first().locator(':focus')).toHaveCount(1);

  await page.getByRole('radio', { name: 'Stage 2', exact: true }).click();
  await expect(button(page, /^Reorder/)).toHaveCount(50);
});

test('under another tab the schedule keeps its place, is out of reach, and is not taken as seen', async ({
  server,
  open,
}) => {
  const day = await festival(server, 24);
  const sam = await day.join('Sam Reyes');
  async function hasSeen() {
    const { revision, seenRevision } = await sam.get(`${day.path}/schedule-changes`);
    return seenRevision === revision;
  }
  const page = await open(sam, day.path);
  await expect.poll(hasSeen).toBe(true);
  const last = button(page, /Act 24/);
  await last.scrollIntoViewIfNeeded();

  await openShowTab(page, 'Crew');
  await expect(last).toHaveCount(0);
  await page.keyboard.press('Tab');
  await expect(page.getByTestId('schedule-item').locator(':focus')).toHaveCount(0);
  // A move and a move back leave nothing to acknowledge, so only looking counts as seeing them.
  await day.retime((await day.items())[0], '10:05');
  await expect(row(page, 'Act 1')).toContainText('Moved');
  await day.retime((await day.items())[0], '10:00');
  await expect(row(page, 'Act 1')).not.toContainText('Moved');
  await openShowTab(page, 'Files');
  await expect(page.getByText('No files yet')).toBeVisible();
  expect(await hasSeen()).toBe(false);

  await openShowTab(page, 'Schedule');
  await expect(last).toBeInViewport();
  await expect.poll(hasSeen).toBe(true);

  await openShowTab(page, 'Crew');
  await page.clock.fastForward('05:01');
  await expect(page.getByTestId('schedule-item')).toHaveCount(0);
  await openShowTab(page, 'Schedule');
  await expect(row(page, 'Act 1')).toBeInViewport();
});

test('at 00:10 an item from 23:30 to 00:30 is Now, and the countdown runs on offline', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Load Out', '23:30-24:30');
  await day.add('Bus call', '25:00');
  const sam = await day.join('Sam Reyes');
  server.clock.set(day.at('24:10'));
  const page = await open(sam, day.path, { now: day.at('24:10') });
  await expect(row(page, 'Load Out')).toContainText('Now');

  await page.goto('/shows');
  const card = page.getByTestId('now-next');
  await expect(card).toContainText(/NowLoad Outuntil 12:30 AM \+1 CSTNext, in (50|49) minBus call/);
  await expect(page.getByRole('radio', { name: 'Upcoming' })).toBeChecked();
  await expect(page.getByRole('button', { name: /Harbour Hall.*Chicago/ })).toBeVisible();

  await server.pause();
  await page.clock.setFixedTime(day.at('24:45'));
  await expect(card).toContainText('Next, in 15 min');
  await expect(card).not.toContainText('Load Out');
});

test('the day sheet is one page, and what people typed stays text', async ({ server, open }) => {
  const day = await festival(server, 60);
  const markup = '<img src=x onerror="alert(1)"> & <b>co</b>';
  await day.add(markup, '23:00');
  await day.pm.patch(`/venues/${day.show.venueId}`, { contacts: '</p><h1>Dana</h1>' });
  const page = await open(await day.join('Sam Reyes'), day.path);
  await button(page, 'Day sheet').click();

  const printed = page.frameLocator('#printed-page');
  await expect(printed.locator('h1')).toHaveText(['Harbour Hall']);
  for (const text of [
    markup,
    '</p><h1>Dana</h1>',
    '1 Pier Road',
    'Fri Mar 12, 2027',
    'Sam Reyes',
    'Revision 61',
  ]) {
    await expect(printed.locator('body')).toContainText(text);
  }

  const paper = await page.context().newPage();
  await paper.setContent(await page.locator('#printed-page').getAttribute('srcdoc'));
  for (const format of ['A4', 'Letter']) {
    expect((await paper.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});

test('an item downloads as a calendar file, and the feed address can be replaced', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server, { date: '2027-08-14' }, { timezone: 'Europe/Madrid' });
  await day.add('Soundcheck', '16:00');
  const page = await open(await day.join('Sam Reyes'), day.path);

  const download = page.waitForEvent('download');
  await button(await openItem(page, 'Soundcheck'), 'Add to calendar').click();
  expect((await download).suggestedFilename()).toBe('Soundcheck.ics');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('DTSTART:20270814T140000Z');

  await page.goto('/settings');
  await button(page, 'Make an address').click();
  const address = field(page, 'Feed address');
  const first = await address.inputValue();
  expect(await (await fetch(first)).text()).toContain('DTSTART:20270814T140000Z');
  await button(page, 'Replace address').click();
  await button(page, 'Replace').click();
  await expect(address).not.toHaveValue(first);
  expect([(await fetch(first)).status, (await fetch(await address.inputValue())).status]).toEqual([404, 200]);
});
