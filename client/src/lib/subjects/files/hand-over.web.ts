import { linkTo } from '.';
import type { HandOver } from './hand-over.types';
import { saveAs } from './save-as';

/** The browser streams the file to disk itself, so the page never holds it. */
export const handOver: HandOver = {
  label: 'Download',
  icon: 'download',
  run: async ({ id, name }) => saveAs(`${await linkTo(id)}?download=true`, name),
};
