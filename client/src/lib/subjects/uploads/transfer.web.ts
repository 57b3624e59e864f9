import { call } from '@/lib/sync/api';
import type { Transfer } from './transfer.types';

export const transfer: Transfer = (route, target, { source, mimeType }, { signal, onProgress }) => {
  const form = new FormData();
  form.append('file', new Blob([source], { type: mimeType }));
  return call(
    route,
    { ...target, body: form },
    {
      timeout: 0,
      signal,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    },
  );
};
