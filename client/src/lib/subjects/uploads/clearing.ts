import { dropShared, shareInbox } from '@/lib/device/share-in';
import { useSession } from '@/lib/session/store';
import { keptFiles } from './kept-files';

/** Drops an account's waiting files, and at sign-out those shared in that no show was chosen for. */
export async function clearKeptFiles(scopePrefix: string): Promise<void> {
  await keptFiles.dropFolder(scopePrefix);
  if (!useSession.getState().token) await dropShared(await shareInbox.list());
}
