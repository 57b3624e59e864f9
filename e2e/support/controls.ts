import type { Locator, Page } from '@playwright/test';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Page | Locator, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

export const sheet = (page: Page, name: string | RegExp) => page.getByRole('dialog', { name, exact: true });

/** The address follows a frame after the tab is drawn, and a reload before that would open the old tab. */
export async function openShowTab(page: Page, name: 'Schedule' | 'Crew' | 'Files') {
  await page.getByRole('tab', { name }).click();
  await page.waitForURL(`**/${name.toLowerCase()}`);
}
