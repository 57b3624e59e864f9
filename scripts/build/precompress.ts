import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesUnder } from '../lib/files';

const COMPRESSIBLE = /\.(m?js|css|html|json|webmanifest|svg|ttf|txt)$/;
// Brotli's top level saves 8%, but takes over ten times as long, so these that a first visit skips do without it.
const RARELY_FETCHED = /pdf(\.worker)?\.min\.mjs$|sentry-\w+\.js$|\.txt$/;

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  const params = { [constants.BROTLI_PARAM_QUALITY]: RARELY_FETCHED.test(file) ? 9 : 11 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
}

/** Writes a .gz and a .br beside each text file, so that the server compresses nothing while serving. */
export async function precompress(folder: string): Promise<void> {
  const files = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map(compress));
}
