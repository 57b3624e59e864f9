import { shareFile } from '@/lib/device/share-file';
import { requireCopy } from './copies';
import type { HandOver } from './hand-over.types';

export const handOver: HandOver = {
  label: 'Share or save',
  icon: 'share',
  run: async (file) => shareFile(await requireCopy(file), file),
};
