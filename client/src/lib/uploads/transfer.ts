import { fileAssetSchema } from '@crew/core/files/schemas';
import { File, UploadType } from 'expo-file-system';
import { apiUrl, authHeaders, refusalFrom } from '@/lib/api';
import type { Transfer } from './transfer.types';

function parseReply(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // A proxy's error page.
    return undefined;
  }
}

export const transfer: Transfer = async (path, { source, mimeType }, { signal, onProgress }) => {
  const { status, body } = await new File(source as string).upload(apiUrl(path), {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType,
    headers: authHeaders(),
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
  if (status >= 400) throw refusalFrom(status, parseReply(body));
  return fileAssetSchema.parse(parseReply(body));
};
