import { openURL } from 'expo-linking';
import { copyText } from '@/lib/device/clipboard';

/** Call it straight from a tap. A browser with no share sheet copies the words instead. */
export async function shareText(text: string): Promise<void> {
  if (!('share' in navigator)) return copyText(text);
  await navigator
    .share({ text })
    .catch((error: Error) => (error.name === 'AbortError' ? undefined : copyText(text)));
}

export async function composeText(numbers: string[], text: string): Promise<void> {
  const [to, body] = [numbers.join(','), encodeURIComponent(text)];
  // Apple's Messages takes only the first number of the standard form. An iPad calls itself a Macintosh.
  const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
  await openURL(isApple ? `sms://open?addresses=${to}&body=${body}` : `sms:${to}?body=${body}`);
}
