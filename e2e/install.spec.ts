import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { chromium } from '@playwright/test';
import { Link } from '../bench/weak-link/link';
import { launchOptions } from './support/chromium';
import { hasLaterFiles, untilLaterFilesStored, untilWorkerControls } from './support/files';
import { expect, test } from './support/test';

const FIRST_SCREEN_BYTES = 450_000;
const FIRST_VISIT_BYTES = 750_000;
const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Version/18.0 Safari/604.1';

test('Chromium finds the app installable, and every picture in its manifest', async ({
  server,
}, testInfo) => {
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), launchOptions);
  try {
    const page = await context.newPage();
    await page.goto(server.url);
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
    const devtools = await context.newCDPSession(page);
    expect((await devtools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
    const { errors, data } = await devtools.send('Page.getAppManifest');
    expect(errors).toEqual([]);

    const { icons, screenshots } = JSON.parse(data);
    expect(icons.map(({ purpose }) => purpose)).toContain('maskable');
    expect(screenshots.map(({ form_factor }) => form_factor)).toEqual(
      expect.arrayContaining(['narrow', 'wide']),
    );
    const apple = {
      src: await page.locator('link[rel=apple-touch-icon]').getAttribute('href'),
      sizes: '180x180',
    };
    for (const { src, sizes } of [...icons, ...screenshots, apple]) {
      const png = Buffer.from(await (await fetch(server.url + src)).arrayBuffer());
      expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`, src).toBe(sizes);
    }
  } finally {
    await context.close();
  }
});

test('Install shows the browser’s prompt, and an iPhone gets the steps', async ({ server, open }) => {
  const pm = await server.owner();
  const page = await open(pm, '/settings');
  await expect(page.getByText('in the browser’s menu')).toBeVisible();
  // Headless Chromium never makes the offer itself.
  await page.evaluate(() => {
    const prompt = async () => window.dispatchEvent(new Event('appinstalled'));
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await page.getByRole('button', { name: 'Install', exact: true }).click();
  await expect(page.getByText('Installed on this device')).toBeVisible();

  const iphone = await open(pm, '/settings', { userAgent: IPHONE, hasTouch: true });
  await expect(iphone.getByText('Choose Add to Home Screen')).toBeVisible();
});

test('Settings opens the notices of the server, the app, their fonts and their data', async ({
  server,
  open,
}) => {
  const page = await open(await server.owner(), '/settings');
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  const opening = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Licences and credits' }).click();
  const notices = await (await opening).locator('pre').textContent();
  const credits = ['GeoNames', '© OpenStreetMap', 'IANA', 'Bitstream', 'Cole Bemis', 'Apache License'];
  const inner = ['Unicode, Inc.', 'Benoit Macq', 'github.com/kewisch/ical.js'];
  const packages = ['fastify', 'pdfkit', 'pdfjs-dist', 'react-native-web', 'workbox-routing', 'geo-tz'];
  for (const text of [...credits, ...inner, ...packages.map((name) => `\n${name} `)])
    expect(notices.includes(text), text).toBe(true);
});

test('the icon’s badge counts unread messages, and persistent storage is asked for', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const sam = await pm.invite('Sam Okafor');
  const show = await pm.createShow({ date: '2099-03-12' });
  await pm.assign(show, sam);
  const page = await open(sam);
  await page.addInitScript(() => {
    navigator.setAppBadge = async (count) => void sessionStorage.setItem('badge', String(count));
    navigator.storage.persist = async () => (sessionStorage.setItem('asked', 'yes'), true);
  });
  await page.reload();
  const noted = (name: string) => page.evaluate((key) => sessionStorage.getItem(key), name);
  await expect.poll(() => noted('asked')).toBe('yes');

  for (const body of ['Doors moved', 'Bus at midnight']) {
    await pm.post(`/threads/${show.threadId}/messages`, { clientId: randomUUID(), kind: 'text', body });
  }
  await expect.poll(() => noted('badge')).toBe('2');
  await page.goto(`/shows/${show.id}/talkback`);
  await expect(page.getByText('Bus at midnight')).toBeVisible();
  await expect.poll(() => noted('badge')).toBe('0');
});

test('the first screen needs at most 450 kB of gzipped JavaScript, cached for good', async ({
  server,
  open,
}) => {
  const html = await (await fetch(server.url)).text();
  const scripts = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  let bytes = 0;
  for (const path of scripts) {
    const response = await fetch(server.url + path, { headers: { 'accept-encoding': 'gzip' } });
    expect(response.headers.get('content-encoding')).toBe('gzip');
    expect(response.headers.get('cache-control')).toContain('immutable');
    bytes += gzipSync(await response.arrayBuffer(), { level: 9 }).length;
  }
  expect(bytes).toBeLessThanOrEqual(FIRST_SCREEN_BYTES);

  const pm = await server.owner();
  await pm.createShow({ date: '2099-03-12' });
  const page = await open(pm, '/api/health', { serviceWorkers: 'block' });
  let isReloaded = false;
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !scripts.includes(pathname),
    (route) => (isReloaded ? route.fallback() : route.abort()),
  );
  await page.goto('/');
  await page.getByText('Harbour Hall').click();
  await expect(page.getByText('This screen could not be loaded')).toBeVisible();

  // The app also tries again by itself, which would take the button away.
  page.on('request', (request) => (isReloaded ||= request.isNavigationRequest()));
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
});

test('a first visit can start offline after 750 kB, and stores the rest afterwards', async ({
  server,
  open,
}) => {
  const link = await Link.open(Number(new URL(server.url).port));
  const visitor = await open(null, '/', { baseURL: link.url });
  await untilWorkerControls(visitor);
  expect(link.bytes).toBeLessThanOrEqual(FIRST_VISIT_BYTES);
  link.close();

  const pm = await server.owner();
  const show = await pm.createShow({ date: '2099-03-12' });
  const page = await open(pm, '/api/health');
  await page.context().route('**/extras-chunk-*', (route) => route.abort());
  await page.goto(`/shows/${show.id}`);
  await page.getByRole('button', { name: 'Show menu' }).click();
  await page.getByText('Guest links').click();
  await expect(page.getByRole('dialog')).toContainText('not on this device yet');
  await untilWorkerControls(page);
  expect(await page.evaluate(hasLaterFiles)).toBe(false);

  await page.context().unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Guest links' })).toBeVisible();
  await untilLaterFilesStored(page);

  await server.pause();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto('/shows/new');
  await page.getByRole('button', { name: 'Show calendar' }).click();
  await expect(page.getByRole('button', { name: 'Next Month' })).toBeVisible();
});
