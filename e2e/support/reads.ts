import type { Page, Request } from '@playwright/test';

/** The paths that a call names, whether it is one read or many. */
export function pathsRead(request: Request): string[] {
  const path = request.url().split('/api')[1] ?? '';
  return path === '/reads' ? request.postDataJSON().paths : [path];
}

/** Resolves once the last step of a first sync has arrived. */
export async function fetchingAhead(page: Page) {
  const last = await page.waitForResponse((answer) =>
    pathsRead(answer.request()).includes('/venues?search='),
  );
  await last.finished();
}
