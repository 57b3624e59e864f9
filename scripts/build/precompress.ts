import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesUnder } from '../lib/files';

const COMPRESSIBLE = /\.(m?js|css|html|json|webmanifest|svg|ttf|txt)$/;
// Brotli's top level takes over ten times as long, for a few percent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

/** Writes a .gz and a .br beside each text file, so that the server compresses nothing while serving. */
export async function precompress(folder: string): Promise<void> {
  const files = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map(compress));
}
