import { linkTo } from '.';
import { openCopy } from './copies';
import type { HandOver } from './hand-over.types';
import { saveAs } from './save-as';

/** The browser itself streams a file that is too large to keep, so the page never holds it. */
export const handOver: HandOver = {
  label: 'Download',
  icon: 'download',
  run: async (file) => saveAs((await openCopy(file)) ?? `${await linkTo(file.id)}?download=true`, file.name),
};
