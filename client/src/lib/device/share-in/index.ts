import { create } from 'zustand';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { deviceStorage } from '@/lib/device/storage/device';
import { newId } from '@/lib/helpers/ids';
import { keptFiles } from '@/lib/subjects/uploads/kept-files';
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
