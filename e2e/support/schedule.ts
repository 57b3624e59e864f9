import type { Page } from '@playwright/test';
import { button, field, sheet } from './controls';
import { expect } from './test';

export const row = (page: Page, label: string) =>
  page.getByTestId('schedule-item').filter({ has: page.getByText(label, { exact: true }) });

/** Each row starts with its time and label, as in "9:00 AM Load In". */
export function expectRows(page: Page, rows: string[]) {
  const patterns = rows.map((text) => new RegExp(`^${text.replace(/\+/g, '\\+').replace(/ /g, '\\s*')}`));
  return expect(page.getByTestId('schedule-item')).toHaveText(patterns);
}

export async function openItem(page: Page, label: string) {
  await row(page, label).getByText(label, { exact: true }).click();
  return sheet(page, label);
}

/** Taps an item's time and types another, without saving. */
export async function retype(page: Page, label: string, text: string) {
  await button(page, new RegExp(`change the time of ${label}$`)).click();
  const editor = sheet(page, `Edit ${label}`);
  await field(editor, 'Start').fill(text);
  return editor;
}

export async function quickEnter(page: Page, line: string) {
  await field(page, 'Quick entry').fill(line);
  await field(page, 'Quick entry').press('Enter');
}

export async function chooseFromMenu(page: Page, name: string) {
  await button(page, 'More for the schedule').click();
  await page.getByRole('menuitem', { name }).click();
}
