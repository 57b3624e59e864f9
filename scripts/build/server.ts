import { build, type BuildOptions } from 'esbuild';
import { copyFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import manifest from '../../package.json';
import { filesUnder } from '../lib/files';
import { root } from '../lib/run';
import type { Target } from './freshness';
import { TOWNS_FILE } from './towns';

// The bundled CommonJS packages expect these, which an ES module lacks.
const BANNER = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

const FONT_PACKAGE = join(root, 'node_modules/dejavu-fonts-ttf');
const PDF_FONTS = ['DejaVuSansCondensed.ttf', 'DejaVuSansCondensed-Bold.ttf'];
/** PDFKit's font reader opens this file beside its own code, which is then the bundle. */
const UNICODE_TABLE = join(root, 'node_modules/unicode-properties/data.trie');

export const server: Target = {
  title: 'the server',
  output: 'server/dist',
  inputs: ['server/src', 'package.json'],
  async build(output) {
    const source = join(root, 'server/src');
    const workers = filesUnder(source).filter((file) => file.endsWith('.worker.ts'));
    const options: BuildOptions = {
      entryNames: '[name]',
      outdir: output,
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      // The package depends on the native addons alone; everything else goes into the bundle.
      external: Object.keys(manifest.dependencies),
      banner: { js: BANNER },
      logLevel: 'warning',
    };
    await build({ ...options, entryPoints: [join(source, 'cli.ts')] });
    // A worker starts afresh for each file, so what it imports for only some files must not be parsed for all.
    for (const worker of workers) await build({ ...options, entryPoints: [worker], splitting: true });
    await copyFile(TOWNS_FILE, join(output, basename(TOWNS_FILE)));
    await copyFile(UNICODE_TABLE, join(output, basename(UNICODE_TABLE)));
    for (const font of PDF_FONTS) await copyFile(join(FONT_PACKAGE, 'ttf', font), join(output, font));
  },
};
