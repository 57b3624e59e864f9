import { getShareExtensionKey } from 'expo-share-intent';
import { APP_LINK_PREFIX } from '@/lib/device/links';
import type { FilesIn, RequestFor } from './intent.types';

interface IosFile {
  path: string;
  fileName?: string | null;
  mimeType?: string;
}

export const filesIn: FilesIn = (value) =>
  ((JSON.parse(value as string) as { files?: IosFile[] }).files ?? []).map(
    ({ path, fileName, mimeType }) => ({
      uri: path,
      name: fileName,
      mimeType,
      spareCopy: path,
    }),
  );

/** The share extension opens the app with a link. The module crashes on one of any other form. */
export const requestFor: RequestFor = (link) =>
  link?.startsWith(`${APP_LINK_PREFIX}dataUrl=${getShareExtensionKey()}?`) && link.endsWith('#file')
    ? link
    : undefined;
