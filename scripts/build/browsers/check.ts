import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { allowedIn } from './allowed';
import { listMissingApis } from './missing-apis';
import { findTooNew } from './too-new';

/** Fails a web app in which any script, a library's included, needs a newer browser than the oldest supported. */
export function checkForOldestBrowsers(webApp: string): void {
  const missing = listMissingApis();
  const faults = readdirSync(webApp, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.m?js$/.test(file))
    .flatMap((file) =>
      [...findTooNew(readFileSync(join(webApp, file), 'utf8'), missing)]
        .filter(([feature]) => !allowedIn(file).includes(feature))
        .map(([feature, around]) => `- ${file} has ${feature}: ${around}`),
    );
  if (faults.length === 0) return;
  throw new Error(
    [
      'The web app uses something that a browser in scripts/build/browsers/oldest.ts lacks.',
      'Do without it. If every use is guarded, or it only shares a name, list it in allowed.ts there.',
      ...faults,
    ].join('\n'),
  );
}
