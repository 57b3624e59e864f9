import { File } from 'expo-file-system';
import { offerFile } from '@/lib/device/share-sheet';
import { accountScope } from '@/lib/device/storage';
import { placeForSharing } from '@/lib/subjects/files/copy-store';
import { authHeaders, ensureOwnToken } from './api';
import type { ShareFile } from './share-file.types';

export const shareFile: ShareFile = async (address, { name, mimeType }) => {
  await ensureOwnToken();
  const place = placeForSharing(accountScope(), name);
  const saved = await File.downloadFileAsync(address, place, {
    headers: authHeaders(),
    idempotent: true,
  }).catch((cause: unknown) => {
    throw new Error(`Could not download ${name}. Check your connection, and try again.`, { cause });
  });
  await offerFile(saved.uri, { name, mimeType });
};
