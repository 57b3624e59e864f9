import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { expectToFit } from './fit';
import { hasSheetOpen } from './steps';
import { expect, SIZES } from './test';

/** A theme changes nothing else that axe checks. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

const themeOf = (page: Page) => page.evaluate(() => document.documentElement.style.colorScheme);

async function switchTheme(page: Page) {
  const colorScheme = (await themeOf(page)) === 'dark' ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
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

/** Checks that what is in front is accessible in both themes and fits at each size. It leaves the theme switched. */
export async function expectInEveryView(page: Page, name: string) {
  const original = page.viewportSize();

  async function picture(size: string) {
    const folder = process.env.SCREENSHOTS;
    if (folder) await page.screenshot({ path: `${folder}/${name}-${size}-${await themeOf(page)}.png` });
  }

  async function fits(size: keyof typeof SIZES) {
    await resize(page, SIZES[size]);
    await expectToFit(page);
    await picture(size);
  }

  await fits('narrow');
  await expectAccessible(page);
  await switchTheme(page);
  await expectAccessible(page, COLOUR_RULES);
  await picture('narrow');
  await fits('tablet');
  // A sheet grows no further, while a screen gains the drawer and talkback.
  if (!(await hasSheetOpen(page))) {
    await fits('desktop');
    await expectAccessible(page);
  }
  await resize(page, original);
}
