import { File } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { pickerHost } from '@/lib/device/pickers/host';
import { showToast } from '@/lib/helpers/overlays';
import { receiveShare } from '.';
import { filesIn, requestFor } from './intent';

const UNREADABLE =
  'That could not be read. Save the file on this device, then upload it from a show’s Files.';

function discard(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It is in a cache, which the system empties.
  }
}

async function take(value: unknown): Promise<void> {
  // Cleared first, or a share that arrives during a long copy would be cleared with it.
  void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
  const files = filesIn(value);
  await receiveShare(files.map((file) => pickerHost.describe({ ...file, name: file.name || 'Shared file' })));
  for (const { spareCopy } of files) if (spareCopy) discard(spareCopy);
}

async function ask(link: string | null): Promise<unknown> {
  const request = requestFor(link);
  return request !== undefined && ShareIntentModule?.getShareIntent(request);
}

/**
 * Takes the share that started the app, and later ones. The library's hook is not used: it forgets a share
 * when the app leaves the front, and gives two Android files of one name the same path.
 */
export function listenForShares(): void {
  const complain = (): void => showToast(UNREADABLE);
  ShareIntentModule?.addListener('onChange', ({ value }) => void take(value).catch(complain));
  ShareIntentModule?.addListener('onError', complain);
  addEventListener('url', ({ url }) => void ask(url).catch(complain));
  getInitialURL().then(ask).catch(complain);
}
