import { launchOptions } from './support/chromium';
import { expect, test } from './support/test';

// Browsers trust loopback addresses but not a name for one, which so behaves like a LAN address.
const HOST = 'production-office.test';
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--no-proxy-server', `--host-resolver-rules=MAP ${HOST} 127.0.0.1`],
  },
});

test('on plain HTTP all works but installing and offline start, and Settings says why', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const show = await pm.createShow();
  const bodies = async () =>
    (await pm.get(`/threads/${show.threadId}/messages`)).messages.map(({ body }) => body);
  const page = await open(pm, `/shows/${show.id}`, {
    baseURL: server.url.replace('127.0.0.1', HOST),
    size: 'desktop',
  });
  expect(await page.evaluate(() => [isSecureContext, 'serviceWorker' in navigator])).toEqual([false, false]);

  await page.getByRole('button', { name: 'On my way' }).click();
  await expect.poll(bodies).toEqual(['On my way']);

  await server.pause();
  await expect(page.getByText('Offline · last synced')).toBeVisible();
  await page.getByRole('button', { name: 'Running late' }).click();
  await server.resume();
  await expect.poll(bodies).toEqual(['On my way', 'Running late']);

  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByText('This address is plain HTTP')).toBeVisible();
});
