import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';
import { ESBUILD_TARGET } from './browsers/oldest';

const SCRIPTS = ['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs'];

/** Puts PDF.js beside an exported web app, which loads it with the first PDF that is opened. */
export async function copyPdfJs(webApp: string): Promise<void> {
  const fromClient = createRequire(path.join(import.meta.dirname, '../../client/package.json'));
  const outdir = path.join(webApp, 'pdf');
  // Even its legacy build has static blocks, which Safari cannot parse before 16.4.
  await build({
    entryPoints: SCRIPTS.map((file) => fromClient.resolve(`pdfjs-dist/${file}`)),
    outdir,
    outExtension: { '.js': '.mjs' },
    minify: true,
    target: ESBUILD_TARGET,
  });
}
