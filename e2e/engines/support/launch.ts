import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Builder } from 'selenium-webdriver';
import BrowsingContext from 'selenium-webdriver/bidi/browsingContext';
import { vi } from 'vitest';
import { freePort } from '../../../scripts/lib/free-port';
import { findFirefox, findGeckodriver, findWebKit } from '../../../scripts/test/engines';

export const ENGINE = process.env.TEST_ENGINE as 'webkit' | 'firefox';

const SCREEN = '1400x1000x24';
const DRIVER_STARTS_MS = 30_000;

/** A browser that keeps its files in `home`. Ending it ends the programs that it took. */
export async function launch(home: string) {
  const programs: ChildProcess[] = [];
  const endPrograms = () => programs.forEach((program) => program.kill());
  process.once('exit', endPrograms);

  async function connect(command: string, env: object, capabilities: object) {
    const port = await freePort();
    const folders = { HOME: home, XDG_CONFIG_HOME: home, XDG_CACHE_HOME: home, XDG_DATA_HOME: home };
    const settings = { ...process.env, ...folders, TZ: 'Europe/Berlin', LANGUAGE: 'en_US', ...env };
    programs.unshift(spawn(command, [`--port=${port}`], { env: settings, stdio: 'ignore' }));
    const address = `http://127.0.0.1:${port}`;
    await vi.waitFor(() => fetch(`${address}/status`), DRIVER_STARTS_MS);
    return new Builder()
      .disableEnvironmentOverrides()
      .usingServer(address)
      .withCapabilities(capabilities)
      .build();
  }

  async function webkit() {
    const found = findWebKit();
    // Xvfb picks a free display, and prints its number once it is ready.
    const screen = spawn(found.display, ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', SCREEN], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    programs.push(screen);
    const [display] = await once(screen.stdout, 'data', { signal: AbortSignal.timeout(DRIVER_STARTS_MS) });
    // The toolbar would keep the window wider than a phone.
    mkdirSync(join(home, 'gtk-3.0'));
    writeFileSync(join(home, 'gtk-3.0/gtk.css'), 'button, entry { min-width: 0; padding: 0 }');
    const driver = await connect(
      found.driver,
      { DISPLAY: `:${String(display).trim()}`, GDK_BACKEND: 'x11', NO_AT_BRIDGE: '1' },
      {
        browserName: 'MiniBrowser',
        'webkitgtk:browserOptions': { binary: found.browser, args: ['--automation'] },
      },
    );
    async function resize({ width, height }) {
      const toolbar = await driver.executeScript('return outerHeight - innerHeight');
      await driver
        .manage()
        .window()
        .setRect({ width, height: height + toolbar });
    }
    return { driver, resize };
  }

  async function firefox() {
    const driver = await connect(
      findGeckodriver(),
      { MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
      {
        browserName: 'firefox',
        webSocketUrl: true,
        'moz:firefoxOptions': {
          binary: findFirefox(),
          args: ['-headless'],
          prefs: { 'services.settings.server': 'data:,#remote-settings-dummy/v1' },
        },
      },
    );
    // Its window cannot be as narrow as a phone, but its viewport can.
    const tab = await BrowsingContext(driver, { browsingContextId: await driver.getWindowHandle() });
    return { driver, resize: ({ width, height }) => tab.setViewport(width, height) };
  }

  try {
    const browser = await { webkit, firefox }[ENGINE]();
    return { ...browser, end: () => browser.driver.quit().finally(endPrograms) };
  } catch (error) {
    endPrograms();
    throw error;
  }
}
