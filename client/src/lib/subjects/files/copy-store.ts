import { Directory, File, Paths } from 'expo-file-system';
import { NoAnswer } from '@/lib/sync/answer';
import type { FileSummary } from '.';
import type { CopyStore } from './copy-store.types';

// The cache, so that no backup of the phone holds a file after its owner has lost access to it.
const folderAt = (...path: string[]): Directory => new Directory(Paths.cache, 'downloads', ...path);

function fileAt(scope: string, { id, name }: Pick<FileSummary, 'id' | 'name'>): File {
  const folder = folderAt(scope, id).uri.replace(/\/?$/, '/');
  // Given a name to join, the library leaves [ ] | and ^ as they are, and Android then refuses the URI.
  return new File(folder + encodeURIComponent(name.replace(/[/\\]|^\.+$/g, '_')));
}

/** Under the file's own name, which the share sheet shows. */
function placeForCopy(scope: string, file: Pick<FileSummary, 'id' | 'name'>): File {
  const copy = fileAt(scope, file);
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  return copy;
}

function dropFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Not a copy of a show's file, so a sync, which drops the copies that the server does not list, leaves it alone. */
const SHARING = 'sharing';

/** For a file on its way to the share sheet. It stays until the next one, or until the account's copies go. */
export function placeForSharing(scope: string, name: string): File {
  dropFolder(folderAt(scope, SHARING));
  return placeForCopy(scope, { id: SHARING, name });
}

export const copyStore: CopyStore = {
  async list(scope) {
    const root = folderAt(scope);
    const ids = (root.exists ? root.list() : []).map(({ name }) => name).filter((id) => id !== SHARING);
    return ids.map((id) => {
      const copy = folderAt(scope, id)
        .list()
        .find((entry) => entry instanceof File);
      return { id, sizeBytes: copy?.size ?? 0, keptAt: copy?.modificationTime ?? 0 };
    });
  },
  async find(scope, file) {
    const copy = fileAt(scope, file);
    return copy.exists && copy.size === file.sizeBytes ? copy.uri : undefined;
  },
  async readText(scope, file, bytes) {
    const handle = fileAt(scope, file).open();
    try {
      return new TextDecoder().decode(handle.readBytes(Math.min(bytes, file.sizeBytes)));
    } finally {
      handle.close();
    }
  },
  async download(scope, file, link, signal) {
    try {
      const saved = await File.downloadFileAsync(link, placeForCopy(scope, file), {
        idempotent: true,
        signal,
      });
      // Cut short, or a portal's page in its place.
      if (saved.size !== file.sizeBytes) throw new NoAnswer();
    } catch (error) {
      dropFolder(folderAt(scope, file.id));
      throw error;
    }
  },
  async keep(scope, file, pieces) {
    const copy = placeForCopy(scope, file);
    copy.create({ overwrite: true });
    for (const piece of pieces) copy.write(piece, { append: true });
  },
  drop: async (scope, id) => dropFolder(folderAt(scope, id)),
  dropAll: async (scopePrefix) => dropFolder(folderAt(scopePrefix)),
};
