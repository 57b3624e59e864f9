import { Directory, File, Paths } from 'expo-file-system';
import { accountScope, onAccountCleared } from '@/lib/storage';
import { linkTo, type ShowFile } from '.';

const ROOT = 'downloads';

onAccountCleared((scopePrefix) => {
  const directory = new Directory(Paths.cache, ROOT, scopePrefix);
  if (directory.exists) directory.delete();
});

const accountFolder = (): Directory => new Directory(Paths.cache, ROOT, accountScope());

export function showsWithDownloads(): string[] {
  const folder = accountFolder();
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}

export function dropDownloads(showId: string): void {
  const directory = new Directory(accountFolder(), showId);
  if (directory.exists) directory.delete();
}

/** The URI of a whole copy on the device, under the file's own name. An earlier copy is used again. */
export async function downloadFile({ id, showId, name, sizeBytes }: ShowFile): Promise<string> {
  const directory = new Directory(accountFolder(), showId, id);
  const copy = new File(directory, name.replace(/[/\\]|^\.+$/g, '_'));
  if (copy.exists && copy.size === sizeBytes) return copy.uri;

  const link = await linkTo(id);
  try {
    directory.create({ intermediates: true, idempotent: true });
    return (await File.downloadFileAsync(link, copy, { idempotent: true })).uri;
  } catch (cause) {
    throw new Error(`Could not download ${name}. Check your connection and free space.`, { cause });
  }
}
