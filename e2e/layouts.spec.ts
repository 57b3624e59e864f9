import type { Locator, Page } from '@playwright/test';
import { ShowDay } from '../server/test/schedule/show-day';
import { Person } from '../server/test/support/person';
import { shift } from '../server/test/timesheets/support';
import { expect, test } from './support/test';

const bottomOf = async (locator: Locator) => {
  const { y, height } = await locator.boundingBox();
  return y + height;
};

const rightOf = async (locator: Locator) => {
  const { x, width } = await locator.boundingBox();
  return x + width;
};

/** Controls that reach past the side of the page, unless they are in a row that scrolls. */
function cutOffControls(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null) =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[role=main] :is(button, input, textarea, [role=tab])')]
      .filter(
        (control) =>
          control.getBoundingClientRect().right > document.body.getBoundingClientRect().right + 1 &&
          !scrollsSideways(control.parentElement),
      )
      .map((control) => control.getAttribute('aria-label') ?? control.textContent);
  });
}

test('the drawer stays open from 900 px, and talkback sits beside the tabs from 1200 px', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const page = await open(pm, `/shows/${(await pm.createShow()).id}`, { size: 'tablet' });
  const drawerEntry = page.getByRole('link', { name: 'Venues' });
  const talkbackTab = page.getByRole('tab', { name: 'Talkback' });
  await expect(talkbackTab).toBeVisible();
  await expect(drawerEntry).toBeHidden();

  await page.setViewportSize({ width: 900, height: 800 });
  await expect(drawerEntry).toBeInViewport();
  await expect(talkbackTab).toBeVisible();

  await page.setViewportSize({ width: 1200, height: 800 });
  await expect(talkbackTab).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Schedule', selected: true })).toBeVisible();
  await expect(
    page.getByRole('region', { name: 'Talkback' }).getByPlaceholder('Message the crew'),
  ).toBeInViewport();
});

test('content keeps clear of a notch and a home bar', async ({ server, open }) => {
  const pm = await server.owner();
  const page = await open(pm);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await page.goto(`/shows/${(await pm.createShow()).id}/talkback`);
  await expect
    .poll(async () => (await page.getByRole('button', { name: 'Back' }).boundingBox()).y)
    .toBeGreaterThan(59);
  expect(await bottomOf(page.getByPlaceholder('Message the crew'))).toBeLessThan(844 - 34);
});

test('the composer and a sheet’s field and buttons stay above a keyboard that covers the page', async ({
  server,
  open,
}) => {
  const ABOVE_KEYBOARD = 480;
  const pm = await server.owner();
  const page = await open(pm, `/shows/${(await pm.createShow()).id}/talkback`);
  // As Safari reports it: the window keeps its height, and the visual viewport shrinks.
  const raiseKeyboard = () =>
    page.evaluate((value) => {
      Object.defineProperty(visualViewport, 'height', { value });
      visualViewport.dispatchEvent(new Event('resize'));
    }, ABOVE_KEYBOARD);

  await page.getByPlaceholder('Message the crew').focus();
  await raiseKeyboard();
  await expect.poll(() => bottomOf(page.getByPlaceholder('Message the crew'))).toBeLessThan(ABOVE_KEYBOARD);

  await page.reload();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('textbox', { name: 'Note' }).click();
  await raiseKeyboard();
  await expect
    .poll(() => bottomOf(page.getByRole('button', { name: 'Add', exact: true })))
    .toBeLessThan(ABOVE_KEYBOARD);
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeInViewport({ ratio: 0.9 });
});

test('at 200% no control is cut off, on a phone or a laptop', async ({ server, open }) => {
  const pm = await server.owner();
  const show = await pm.createShow({ date: '2099-03-12' });
  const screens = {
    '/shows': 'Harbour Hall',
    [`/shows/${show.id}`]: 'Add item',
    [`/shows/${show.id}/talkback`]: 'Running late',
    '/roster': 'Everyone',
    '/settings': 'Save profile',
  };
  // A browser's text size is a zoom: at 200% a window holds half as many CSS pixels each way.
  for (const viewport of [
    { width: 195, height: 422 },
    { width: 680, height: 430 },
  ]) {
    const page = await open(pm, '/', { viewport, deviceScaleFactor: 2 });
    for (const [path, text] of Object.entries(screens)) {
      await page.goto(path);
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      expect.soft(await cutOffControls(page), `${path} at ${viewport.width} px`).toEqual([]);
    }
    await page.getByRole('button', { name: 'Account', exact: true }).click();
    await expect(page.getByRole('menuitem', { name: 'Sign out' })).toBeVisible();
  }
});

test('long names keep to their place, and a small phone fits the tabs and a time change', async ({
  server,
  open,
}) => {
  const viewport = { width: 360, height: 640 };
  const name = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff';
  const newcomer = await Person.signUp(server, name, `${name.replace(' ', '.')}@example.com`);
  const welcome = await open(newcomer, '/', { viewport });
  const signOut = welcome.getByRole('button', { name: 'Sign out' });
  await expect(signOut).toBeVisible();
  expect(await rightOf(signOut)).toBeLessThan(viewport.width);

  const day = await ShowDay.create(server);
  const crew = await day.join(name);
  await crew.post('/time-entries', shift(day.show));
  const laptop = await open(day.pm, '/timesheets', { size: 'desktop' });
  await laptop.getByRole('tab', { name: 'Review' }).click();
  const hours = laptop.getByRole('group', { name: `Hours of ${name}` });
  expect(await rightOf(hours.getByText(name))).toBeLessThan(
    (await hours.getByText('Harbour Hall').boundingBox()).x,
  );

  await day.retime(await day.add('Headliner', '21:15'), '21:35');
  const phone = await open(crew, `${day.path}/talkback`, { viewport });
  const post = await phone.getByText('Headliner moved 9:15 PM to 9:35 PM').boundingBox();
  expect(post.height).toBeLessThan(30);
  await expect(phone.getByRole('tab', { name: 'Venue notes' })).toBeInViewport({ ratio: 1 });
  await phone.setViewportSize({ width: 320, height: 568 });
  const tab = phone.getByRole('tab', { name: 'Schedule' });
  expect((await rightOf(tab)) - (await rightOf(tab.getByText('Schedule')))).toBeGreaterThan(3);
});

test('a toast leaves the quick replies clear', async ({ server, open }) => {
  const pm = await server.owner();
  const page = await open(pm, `/shows/${(await pm.createShow()).id}/talkback`);
  const replies = await page.getByRole('group', { name: 'Quick replies' }).boundingBox();
  await page.getByRole('button', { name: 'Show menu' }).click();
  await page.getByRole('menuitem', { name: 'Unfollow' }).click();
  const toast = page.getByRole('status').filter({ hasText: 'You no longer follow' });
  expect(await bottomOf(toast)).toBeLessThan(replies.y);
});
