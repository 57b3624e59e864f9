import { Paths } from 'expo-file-system';
import type { FilesIn, RequestFor } from './intent.types';

interface AndroidFile {
  contentUri?: string;
  filePath?: string | null;
  fileName?: string | null;
  mimeType?: string | null;
}

function inCache(path: string | null | undefined): string | undefined {
  const uri = `file://${path?.split('/').map(encodeURIComponent).join('/')}`;
  return uri.startsWith(Paths.cache.uri) ? uri : undefined;
}

// A single file comes in a list with a stray second entry, which has no contentUri.
export const filesIn: FilesIn = (value) =>
  ((value as { files?: AndroidFile[] }).files ?? []).flatMap(
    ({ contentUri, filePath, fileName, mimeType }) =>
      contentUri
        ? // The path is sometimes the person's own file, which must stay.
          { uri: contentUri, name: fileName, mimeType: mimeType ?? undefined, spareCopy: inCache(filePath) }
        : [],
  );

/** Android holds the share that started the app until it is asked. Later ones come unasked. */
export const requestFor: RequestFor = () => '';
