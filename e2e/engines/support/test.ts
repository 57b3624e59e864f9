import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from 'vitest';
import { TestServer } from '../../../server/test/support/server';
import { launch } from './launch';
import { Tab } from './tab';
import { copyWatchedApp } from './watched-app';

const PHONE = { width: 390, height: 844 };

interface Fixtures {
  /** The browser's home, with the app in it. Tests may leave files here. */
  folder: string;
  browser: Awaited<ReturnType<typeof launch>>;
  /** Each has its own port, so the one browser is a new device to it. */
  server: TestServer;
  /** A console error or an uncaught error fails the test. */
  tab: Tab;
}

export const test = base.extend<Fixtures>({
  folder: [
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'crew-engine-'));
      await copyWatchedApp(join(folder, 'app'));
      await use(folder);
      rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    },
    { scope: 'file' },
  ],

  browser: [
    async ({ folder }, use) => {
      const browser = await launch(folder);
      // A script that is sent as the page changes gets no answer, and is then sent again.
      await browser.driver.manage().setTimeouts({ script: 10_000 });
      await use(browser);
      await browser.end();
    },
    { scope: 'file' },
  ],

  server: async ({ folder }, use) => {
    const server = await TestServer.start({ webRoot: join(folder, 'app') });
    await use(server);
    await server.stop();
  },

  tab: async ({ browser: { driver, resize }, server }, use) => {
    await resize(PHONE);
    const tab = new Tab(driver, resize, server.url);
    await use(tab);
    const errors = await tab.run(() => sessionStorage.errors ?? '');
    await driver.get('about:blank');
    expect(errors, 'errors in the browser').toBe('');
  },
});
