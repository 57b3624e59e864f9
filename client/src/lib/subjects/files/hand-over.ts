import { shareAsync } from 'expo-sharing';
import { requireCopy } from './copies';
import type { HandOver } from './hand-over.types';

export const handOver: HandOver = {
  label: 'Share or save',
  icon: 'share',
  run: async (file) =>
    shareAsync(await requireCopy(file), { mimeType: file.mimeType, dialogTitle: file.name }),
};
