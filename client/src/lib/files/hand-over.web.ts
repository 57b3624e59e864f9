import { linkTo } from '.';
import type { HandOver } from './hand-over.types';

/** The browser streams the file to disk itself, so the page never holds it. */
export const handOver: HandOver = {
  label: 'Download',
  icon: 'download',
  async run({ id, name }) {
    const link = document.createElement('a');
    link.href = `${await linkTo(id)}?download=true`;
    link.download = name;
    link.click();
  },
};
