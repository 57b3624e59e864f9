import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/lib/helpers/overlays';

/** Says how it went, since a browser may refuse. */
export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? 'Copied' : 'Could not copy. Select the text instead.');
}
