import type { FileAsset } from '@crew/core/files/schemas';
import { api } from '@/lib/api';
import type { Transfer } from './transfer.types';

export const transfer: Transfer = (path, { source, mimeType }, { signal, onProgress }) => {
  const form = new FormData();
  form.append('file', new Blob([source], { type: mimeType }));
  return api.post<FileAsset>(path, form, {
    timeout: 0,
    signal,
    onUploadProgress: ({ loaded }) => onProgress(loaded),
  });
};
