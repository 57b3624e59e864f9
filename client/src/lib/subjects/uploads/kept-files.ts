import { Directory, File, Paths } from 'expo-file-system';
import type { KeptFiles } from './kept-files.types';

// Not the cache, which the system may empty while an upload waits.
const ROOT = 'uploads';

const fileAt = (key: string): File => new File(Paths.document, ROOT, key);

export const keptFiles: KeptFiles = {
  async keep(key, source) {
    const copy = fileAt(key);
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(source as string).copy(copy, { overwrite: true });
  },
  async find(key) {
    const file = fileAt(key);
    return file.exists ? file.uri : undefined;
  },
  async drop(key) {
    const file = fileAt(key);
    if (file.exists) file.delete();
  },
  async dropFolder(folder) {
    const directory = new Directory(Paths.document, ROOT, folder);
    if (directory.exists) directory.delete();
  },
};
