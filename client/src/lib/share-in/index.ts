import { create } from 'zustand';
import { newId } from '@/lib/ids';
import type { PickedFile } from '@/lib/pickers/picked-file';
import { deviceStorage } from '@/lib/storage/device';
import { keptFiles } from '@/lib/uploads/kept-files';
import { ShareInbox, type SharedFile } from './inbox';

export const shareInbox: ShareInbox = new ShareInbox(deviceStorage, keptFiles, newId);

/** What waits for a show to be chosen. Undefined until the device's storage has been read. */
export const useShareIn = create<{ files?: SharedFile[] }>(() => ({}));

export async function readShared(): Promise<void> {
  useShareIn.setState({ files: await shareInbox.list() });
}

/** Takes a share from another app, signed in or not. One without files is a link or text, and is refused. */
export async function receiveShare(files: PickedFile[]): Promise<void> {
  await shareInbox.add(files);
  await readShared();
}

export async function dropShared(files: SharedFile[]): Promise<void> {
  for (const file of files) await shareInbox.remove(file);
  await readShared();
}
