import { checkForOldestBrowsers } from './browsers/check';
import { expoExport } from './expo-export';
import type { Target } from './freshness';
import { writeNotices } from './notices';
import { trimPage } from './page';
import { copyPdfJs } from './pdf-js';
import { precompress } from './precompress';
import { buildServiceWorker } from './service-worker';
import { writeZoneRules } from './zone-rules';

export const web: Target = {
  title: 'the web app (about a minute the first time)',
  output: 'client/dist',
  inputs: ['client'],
  settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  async build(output) {
    await expoExport('web', output);
    await trimPage(output);
    await copyPdfJs(output);
    await writeZoneRules(output);
    writeNotices(output);
    await buildServiceWorker(output);
    checkForOldestBrowsers(output);
    await precompress(output);
  },
};
