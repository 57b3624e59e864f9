import { offerFile } from '@/lib/device/share-sheet';
import { requireCopy } from './copies';
import type { HandOver } from './hand-over.types';

export const handOver: HandOver = {
  label: 'Share or save',
  icon: 'share',
  run: async (file) => offerFile(await requireCopy(file), file),
};
