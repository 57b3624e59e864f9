import { ANSWER_HEADER } from '@crew/core/answer-header';
import type { Page, Route } from '@playwright/test';

/** Answers as the server does when it has a fault. Without its header, the app would go offline. */
export function failOnServer(route: Route, status = 500, message = 'Try again') {
  return route.fulfill({ status, json: { message }, headers: { [ANSWER_HEADER]: route.request().method() } });
}

/** Refuses the call that reads share, so that the app makes each alone and a test can catch it by its address. */
export function keepReadsApart(page: Page) {
  return page.route('**/api/reads', (route) => failOnServer(route, 429));
}

/**
 * Breaks these calls until Retry is pressed, so that no fetch in the background mends the screen first.
 * Call it before the app is opened.
 */
export async function breakUntilRetry(page: Page, url: string, breakCall: (route: Route) => unknown) {
  await keepReadsApart(page);
  await page.addInitScript(() => {
    const note = ({ target }) => (window['retried'] ||= /Retry/.test(target.closest('button')?.textContent));
    addEventListener('pointerdown', note, true);
  });
  await page.route(url, async (route) => {
    const retried = await page.evaluate('window.retried').catch(() => false);
    await (retried ? route.fallback() : breakCall(route));
  });
}

/** Lets the next POST to this address reach the server, and loses its answer. */
export async function loseNextAnswer(page: Page, url: string) {
  let lost = false;
  await page.route(url, (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback();
    lost = true;
    return route.fetch().then(() => route.abort());
  });
}
