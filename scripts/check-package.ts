// Installs the package outside the checkout, from a tarball and from a git URL, and does the main job on each.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import manifest from '../package.json';
import { printStep, npm, root } from './lib/run';
import { checkInstall } from './package/check-install';

const folder = mkdtempSync(join(tmpdir(), 'crew-package-'));
try {
  printStep('Installing from npm pack');
  await npm(['pack', '--loglevel=error', '--pack-destination', folder]);
  await checkInstall(join(folder, `${manifest.name}-${manifest.version}.tgz`), join(folder, 'from-tarball'));

  printStep('Installing the last commit from a git URL (npm builds it, which takes several minutes)');
  await checkInstall(`git+${pathToFileURL(root).href}`, join(folder, 'from-git'));

  printStep('Both installs serve the app and do the main job');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
