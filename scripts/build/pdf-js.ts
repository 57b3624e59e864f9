import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const FILES = ['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs', 'LICENSE'];

/** Puts PDF.js beside an exported web app, which loads it with the first PDF that is opened. */
export async function copyPdfJs(webApp: string): Promise<void> {
  const fromClient = createRequire(path.join(import.meta.dirname, '../../client/package.json'));
  for (const file of FILES) {
    await cp(fromClient.resolve(`pdfjs-dist/${file}`), path.join(webApp, 'pdf', path.basename(file)));
  }
}
