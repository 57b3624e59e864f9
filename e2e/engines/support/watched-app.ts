import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildServiceWorker } from '../../../scripts/build/service-worker';
import { root } from '../../../scripts/lib/run';
import { testNow } from '../../../server/test/support/clock';

/** Runs in the page before the app. It does what Playwright does for the Chromium tests. */
function watch(aheadOfMachine: number) {
  const note = (error) =>
    (sessionStorage.errors = `${sessionStorage.errors ?? ''}${error}\n${error?.stack ?? ''}\n`);
  addEventListener('error', (event) => note(event.error ?? event.message));
  addEventListener('unhandledrejection', (event) => note(event.reason));
  addEventListener('securitypolicyviolation', (event) =>
    note(`${event.violatedDirective} ${event.blockedURI}`),
  );
  console.error = (...parts) => parts.forEach(note);

  const machineNow = Date.now;
  Date.now = () => machineNow() + aheadOfMachine;
  window.Date = new Proxy(Date, {
    construct: (target, parts, kind) =>
      Reflect.construct(target, parts.length > 0 ? parts : [Date.now()], kind),
  });

  // A driver cancels every file picker. The test hands the file to the picker's input instead.
  addEventListener('cancel', (event) => event.stopImmediatePropagation(), { capture: true });
}

/** WebKit's driver can neither run a script first nor read the console, so a copy of the built app carries `watch`. */
export async function copyWatchedApp(folder: string) {
  cpSync(join(root, 'client/dist'), folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  writeFileSync(join(folder, 'watch.js'), `(${watch})(${testNow().getTime() - Date.now()})`);
  const page = join(folder, 'index.html');
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('<title>', '<script src="/watch.js"></script><title>'),
  );
  await buildServiceWorker(folder);
}
