import { shareAsync } from 'expo-sharing';
import { downloadFile } from './downloads';
import type { HandOver } from './hand-over.types';

export const handOver: HandOver = {
  label: 'Share or save',
  icon: 'share',
  run: async (file) =>
    shareAsync(await downloadFile(file), { mimeType: file.mimeType, dialogTitle: file.name }),
};
