import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const withSentry = test.extend<{ sentry: { dsn: string; received: string[] } }>({
  sentry: async ({}, use) => {
    const received: string[] = [];
    const endpoint = createServer(async (request, response) => {
      received.push(`${JSON.stringify(request.headers)}\n${await text(request)}`);
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(endpoint.listen(0, '127.0.0.1'), 'listening');
    await use({ dsn: `http://key@127.0.0.1:${(endpoint.address() as AddressInfo).port}/1`, received });
    endpoint.close().closeAllConnections();
  },
  serverOptions: ({ sentry }, use) => use({ env: { SENTRY_DSN: sentry.dsn } }),
});

/** Throws from a script of the page. Not from a timer, whose errors the test's clock catches. */
async function crash(page: Page, statement: string) {
  const thrown = page.waitForEvent('pageerror');
  await page.evaluate(`queueMicrotask(function openShow() { ${statement} })
//# sourceURL=${new URL('/faulty.js', page.url())}`);
  await thrown;
}

withSentry('a crash reaches Sentry with nothing personal in it', async ({ server, open, sentry, errors }) => {
  const pm = await server.owner('Pat Morgan');
  const page = await open(pm, '/?invite=SECRETCODE');
  await expect(page.getByRole('button', { name: 'Account' })).toBeVisible();
  await expect.poll(() => page.evaluate('Boolean(window.onerror)'), 'Sentry is listening').toBe(true);
  const personal = ['Gate code is 4471', pm.email, pm.token, pm.name, 'SECRETCODE'];

  await page.evaluate((line) => console.info(line), personal.join(' '));
  await crash(page, `throw new RangeError(${JSON.stringify(personal.join('\n'))})`);
  await crash(page, 'window.show.venue');

  await expect.poll(() => sentry.received.length).toBe(2);
  const sent = sentry.received.join('\n');
  expect(sent).toContain('"type":"RangeError","value":"(message withheld)"');
  expect(sent).toContain("Cannot read properties of undefined (reading 'venue')");
  expect(sent).toContain('"filename":"app:///faulty.js","function":"openShow"');
  for (const secret of personal) expect(sent).not.toContain(secret);
  expect(errors.splice(0)).toHaveLength(2);
});

test('without a DSN, Sentry is not loaded and a crash is sent nowhere', async ({ server, open, errors }) => {
  const page = await open(await server.owner(), 'about:blank');
  const requested: string[] = [];
  page.context().on('request', (request) => requested.push(request.url()));
  await Promise.all([page.waitForResponse('**/api/installation'), page.goto('/')]);
  await expect(page.getByRole('button', { name: 'Account' })).toBeVisible();

  await crash(page, 'window.show.venue');
  await page.evaluate(() => fetch('/api/health'));

  expect(requested.filter((url) => !url.startsWith(server.url) || url.includes('sentry'))).toEqual([]);
  expect(errors.splice(0)).toHaveLength(1);
});

test('a crash while drawing is logged with its cause, and offers a reload', async ({
  server,
  open,
  errors,
}) => {
  const page = await open(await server.owner(), 'about:blank');
  await page.addInitScript(() => {
    navigator.storage.persist = () => {
      throw new RangeError('No storage here');
    };
  });
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
  expect(errors.splice(0).join()).toContain('RangeError: No storage here');
});
