import { Directory, File, Paths } from 'expo-file-system';
import { accountScope } from '@/lib/device/storage';
import { NoAnswer } from '@/lib/sync/answer';
import { fetchAll } from '@/lib/sync/api';
import { linkTo, type ShowFile } from '.';

const ROOT = 'downloads';

export function clearDownloads(scopePrefix: string): void {
  const directory = new Directory(Paths.cache, ROOT, scopePrefix);
  if (directory.exists) directory.delete();
}

const accountFolder = (): Directory => new Directory(Paths.cache, ROOT, accountScope());

export function showsWithDownloads(): string[] {
  const folder = accountFolder();
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}

export function dropDownloads(showId: string): void {
  const directory = new Directory(accountFolder(), showId);
  if (directory.exists) directory.delete();
}

/** Removes the copies of a show's files that the server no longer has. */
export async function dropErasedDownloads(showId: string): Promise<void> {
  const directory = new Directory(accountFolder(), showId);
  if (!directory.exists) return;
  const copies = directory.list();
  const files = await fetchAll('GET /shows/:id/files', { id: showId });
  for (const copy of copies) if (copy.exists && !files.some(({ id }) => id === copy.name)) copy.delete();
}

export function placeForDownload({ id, showId, name }: Pick<ShowFile, 'id' | 'showId' | 'name'>): File {
  return new File(accountFolder(), showId, id, name.replace(/[/\\]|^\.+$/g, '_'));
}

/** The URI of a whole copy on the device, under the file's own name. An earlier copy is used again. */
export async function downloadFile(file: ShowFile): Promise<string> {
  const { id, name, sizeBytes } = file;
  const copy = placeForDownload(file);
  if (copy.exists && copy.size === sizeBytes) return copy.uri;

  const link = await linkTo(id);
  try {
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    const saved = await File.downloadFileAsync(link, copy, { idempotent: true });
    if (saved.size === sizeBytes) return saved.uri;
    // Cut short, or a portal's page in its place.
    saved.delete();
    throw new NoAnswer();
  } catch (cause) {
    throw new Error(`Could not download ${name}. Check your connection and free space.`, { cause });
  }
}
