import { fileAssetSchema } from '@crew/core/files/schemas';
import { Refusal } from '@crew/core/refusal';
import { File, UploadType } from 'expo-file-system';
import { readAnswer } from '@/lib/sync/answer';
import { addressOf, authHeaders, heed } from '@/lib/sync/api';
import { applyChangesOf } from '@/lib/sync/queries/changes';
import type { Transfer } from './transfer.types';

export const transfer: Transfer = async (route, target, { source, mimeType }, { signal, onProgress }) => {
  const reply = await new File(source as string).upload(addressOf(route, target), {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType,
    headers: authHeaders(),
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
  const answer = readAnswer('post', reply);
  await applyChangesOf(reply);
  if (answer instanceof Refusal) throw heed(answer);
  return fileAssetSchema.parse(answer);
};
