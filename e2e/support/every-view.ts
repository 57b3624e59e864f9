import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { expectToFit } from './fit';
import { hasSheetOpen } from './steps';
import { expect, SIZES } from './test';

/** A theme changes nothing else that axe checks. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** After a resize an open sheet slides to its new place. */
const SHEET_SETTLES_MS = 500;

const themeOf = (page: Page) =>
  page.evaluate(() => (matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light'));

async function switchTheme(page: Page) {
  const colorScheme = (await themeOf(page)) === 'dark' ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  // The app names the one in use, and a plain page names both.
  await expect(page.locator('html')).toHaveCSS('color-scheme', new RegExp(colorScheme));
  await page.evaluate(() => {
    for (const fade of document.getAnimations()) if (fade instanceof CSSTransition) fade.finish();
  });
}

async function resize(page: Page, viewport: typeof SIZES.phone) {
  await page.setViewportSize(viewport);
  // Two frames let the app hear of it and draw.
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
}

async function pictureBothThemes(page: Page, path: string) {
  await page.waitForTimeout(SHEET_SETTLES_MS);
  for (let taken = 0; taken < 2; taken++) {
    await page.screenshot({ path: `${path}-${await themeOf(page)}.png` });
    await switchTheme(page);
  }
}

/** Checks that what is in front is accessible in both themes and fits at each size. It leaves the theme switched. */
export async function expectInEveryView(page: Page, name: string) {
  const original = page.viewportSize();

  async function fits(size: keyof typeof SIZES) {
    await resize(page, SIZES[size]);
    await expectToFit(page);
    if (process.env.SCREENSHOTS) await pictureBothThemes(page, `${process.env.SCREENSHOTS}/${name}-${size}`);
  }

  await fits('narrow');
  await expectAccessible(page);
  await switchTheme(page);
  await expectAccessible(page, COLOUR_RULES);
  await fits('tablet');
  // A sheet grows no further, while a screen gains the drawer and talkback.
  if (!(await hasSheetOpen(page))) {
    await fits('desktop');
    await expectAccessible(page);
  }
  await resize(page, original);
}
