import { create } from 'zustand';
import { newId } from '@/lib/ids';
import type { PickedFile } from '@/lib/pickers/picked-file';
import { deviceStorage } from '@/lib/storage';
import { keptFiles } from '@/lib/uploads/kept-files';
import { ShareInbox, type SharedFile } from './inbox';

export const shareInbox: ShareInbox = new ShareInbox(deviceStorage, keptFiles, newId);

interface ShareIn {
  /** Undefined until the device's storage has been read. */
  files?: SharedFile[];
  /** A share that the share-in sheet has not been opened for yet. */
  arrival?: 'files' | 'link';
}

export const useShareIn = create<ShareIn>(() => ({}));

export async function readShared(): Promise<SharedFile[]> {
  const files = await shareInbox.list();
  useShareIn.setState({ files });
  return files;
}

/** Takes a share from another app, signed in or not. One without files is a link or text, and is refused. */
export async function receiveShare(files: PickedFile[]): Promise<void> {
  await shareInbox.add(files);
  await readShared();
  useShareIn.setState({ arrival: files.length > 0 ? 'files' : 'link' });
}

export async function dropShared(files: SharedFile[]): Promise<void> {
  for (const file of files) await shareInbox.remove(file);
  await readShared();
}
