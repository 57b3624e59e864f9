import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { injectManifest } from 'workbox-build';
import { ESBUILD_TARGET } from './browsers/oldest';

const SOURCE = path.join(import.meta.dirname, '../../client/service-worker/index.ts');
const LARGEST_FILE_BYTES = 16 * 1024 * 1024;

/** The page has none, because some proxies add to it. */
function integrityOf(file: string): string | undefined {
  if (file.endsWith('.html')) return undefined;
  return `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;
}

/** Bundles the service worker into an exported web app, with the list of files that it keeps offline. */
export async function buildServiceWorker(webApp: string): Promise<void> {
  const worker = path.join(webApp, 'sw.js');
  await build({
    entryPoints: [SOURCE],
    outfile: worker,
    bundle: true,
    minify: true,
    target: ESBUILD_TARGET,
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const { warnings } = await injectManifest({
    swSrc: worker,
    swDest: worker,
    globDirectory: webApp,
    globPatterns: ['**/*.{html,js,mjs,css,ttf,png,svg,webmanifest}', 'zone-rules.json'],
    globIgnores: ['**/sentry-*.js', 'screenshots/**'],
    // These have a hash in their name, so the browser's own copy will do.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    manifestTransforms: [
      (files) => ({
        manifest: files.map((file) => ({ ...file, integrity: integrityOf(path.join(webApp, file.url)) })),
      }),
    ],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
  });
  // Workbox only warns when it leaves a file out, and the app would then not start offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
