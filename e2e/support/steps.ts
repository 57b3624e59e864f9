import { expect, type Page } from '@playwright/test';

/** A control to tap, by its name; a field and the text to put in it; text to wait for; or a message to open the menu of. */
export type Step = string | RegExp | [field: string, text: string] | { until: string } | { menuOf: string };

const layers = (page: Page) => page.locator('[aria-modal]');

/** The topmost sheet, menu or question, or else the screen. */
const front = (page: Page) => page.getByRole('main').or(layers(page)).last();

async function untilLoaded(page: Page) {
  const waits = page.getByLabel('Loading', { exact: true }).or(front(page).locator('[aria-busy=true]'));
  await expect(waits.filter({ visible: true })).toHaveCount(0);
}

export async function follow(page: Page, steps: Step[]) {
  for (const step of steps) {
    if (Array.isArray(step)) {
      await front(page).getByLabel(step[0], { exact: true }).fill(step[1]);
    } else if (typeof step === 'object' && 'until' in step) {
      await expect(front(page).getByText(step.until).first()).toBeVisible();
    } else if (typeof step === 'object' && 'menuOf' in step) {
      await page
        .getByRole('article')
        .filter({ hasText: step.menuOf })
        .getByLabel('Message actions')
        .last()
        .click();
    } else {
      const controls = (['button', 'menuitem', 'tab', 'radio', 'checkbox'] as const).map((role) =>
        front(page).getByRole(role, { name: step, exact: true }),
      );
      await controls
        .reduce((some, more) => some.or(more))
        .first()
        .click();
    }
  }
  await untilLoaded(page);
}

export async function hasSheetOpen(page: Page) {
  return (await layers(page).count()) > 0;
}

/** Escapes from each open sheet, discarding what was typed in it. */
export async function closeSheets(page: Page) {
  const discard = front(page).getByRole('button', { name: 'Discard', exact: true });
  await expect(async () => {
    await ((await discard.isVisible()) ? discard.click() : page.keyboard.press('Escape'));
    expect(await hasSheetOpen(page)).toBe(false);
  }).toPass({ intervals: [50], timeout: 20_000 });
}
