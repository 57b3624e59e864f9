import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { testNow } from '../../server/test/support/clock';
import { TestServer } from '../../server/test/support/server';

export { expect };

const TOKEN_KEY = 'crew-manager.token';

export const SIZES = {
  small: { width: 320, height: 568 },
  narrow: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1360, height: 860 },
};

// Refusals and being offline are part of normal use, and Chromium logs both as errors.
// The last wording is its own for a service worker that could not be downloaded.
const FAILED_REQUEST =
  /^Failed to load resource|^WebSocket connection to .* failed|^An unknown error occurred when fetching the script\.$/;
// Chromium logs these when a send, or the service worker's download, crosses the server's stopping.
// In any other test they are faults.
const CROSSED_THE_STOP = [
  'WebSocket is already in CLOSING or CLOSED state.',
  'A bad HTTP response code (503) was received when fetching the script.',
];

interface DeviceOptions extends BrowserContextOptions {
  size?: keyof typeof SIZES;
  /** Where the device's clock starts, if not where the server's did. It then runs at normal speed. */
  now?: string;
}

interface Fixtures {
  /** Set with `test.use({ serverOptions: { env, now } })`. */
  serverOptions: Parameters<typeof TestServer.start>[0];
  /** A real server of this test's own, on an empty database. */
  server: TestServer;
  /** Console errors and uncaught errors. Any left here when the test ends fail it. */
  errors: string[];
  /** Opens the app on a new device, signed in as the person or, with null, signed out. */
  open: (person: { token?: string } | null, path?: string, options?: DeviceOptions) => Promise<Page>;
}

function collectErrors(context: BrowserContext, server: TestServer, errors: string[]) {
  const isExpected = (text: string) =>
    FAILED_REQUEST.test(text) || (server.hasPaused && CROSSED_THE_STOP.includes(text));
  context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isExpected(message.text())) errors.push(message.text());
  });
}

/** A race that a loaded machine loses now and then is lost often in a slow browser. */
async function slowDown(page: Page) {
  if (!process.env.CPU_SLOWDOWN) return;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: Number(process.env.CPU_SLOWDOWN) });
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await TestServer.start(serverOptions);
    await use(server);
    await server.stop();
  },

  errors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the browser').toEqual([]);
  },

  open: async ({ browser, server, serverOptions, errors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (person, path = '/', { size = 'phone', now = serverOptions?.now, ...options } = {}) => {
      const origin = options.baseURL ?? server.url;
      const localStorage = person?.token ? [{ name: TOKEN_KEY, value: person.token }] : [];
      const context = await browser.newContext({
        baseURL: origin,
        viewport: SIZES[size],
        locale: 'en-US',
        // Neither the server's zone nor a test show's.
        timezoneId: 'Europe/Berlin',
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      contexts.push(context);
      collectErrors(context, server, errors);
      await context.clock.install({ time: now ?? testNow() });
      const page = await context.newPage();
      await slowDown(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
