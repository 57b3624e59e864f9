import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function violationsOn(page: Page, rules: string[]) {
  const results = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ${JSON.stringify(rules)}, resultTypes: ['violations'] })`,
  );
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
}

/** Checks what is on screen against WCAG AA. It retries, since contrast is low while a sheet fades in. */
export async function expectAccessible(page: Page, rules = WCAG_AA) {
  // Evaluated, because the app's content security policy refuses an added script tag.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  await expect.poll(() => violationsOn(page, rules), { message: 'accessibility violations' }).toEqual([]);
}
