import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { findProgram } from '../lib/programs';
import { printStep, root, succeeds } from '../lib/run';

const FETCHED_GECKODRIVER = join(root, '.cache/geckodriver');
const LIBRARIES = '/usr/lib';

/** Debian keeps the browser that WebKit's driver drives in the library's folder, which is named after the processor. */
function findMiniBrowser(): string | undefined {
  const processors = existsSync(LIBRARIES) ? readdirSync(LIBRARIES) : [];
  const folders = processors
    .filter((name) => name.includes('-linux-'))
    .flatMap((name) => ['4.1', '4.0'].map((api) => join(LIBRARIES, name, `webkit2gtk-${api}`)));
  return findProgram(['MiniBrowser'], folders);
}

export function findWebKit(): { driver: string; browser: string; display: string } | undefined {
  const [driver, browser, display] = [
    findProgram(['WebKitWebDriver']),
    findMiniBrowser(),
    findProgram(['Xvfb']),
  ];
  return driver && browser && display ? { driver, browser, display } : undefined;
}

export function findFirefox(): string | undefined {
  return findProgram(['firefox-esr', 'firefox'], ['/Applications/Firefox.app/Contents/MacOS']);
}

export function findGeckodriver(): string | undefined {
  return findProgram(['geckodriver'], [join(FETCHED_GECKODRIVER, 'bin')]);
}

/** Debian has no package of it. */
export async function tryToFetchGeckodriver(): Promise<void> {
  if (!findProgram(['micromamba'])) return;
  printStep('Fetching geckodriver with micromamba');
  const from = ['--override-channels', '--channel', 'conda-forge'];
  await succeeds('micromamba', [
    'create',
    '--yes',
    '--quiet',
    '--prefix',
    FETCHED_GECKODRIVER,
    ...from,
    'geckodriver',
  ]);
}
