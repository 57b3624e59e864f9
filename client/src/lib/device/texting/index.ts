import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Share } from 'react-native';
import { withSystemSheet } from '@/lib/helpers/modal-turns';

/** Hands the words to whichever app the person picks. */
export async function shareText(text: string): Promise<void> {
  await withSystemSheet(() => Share.share({ message: text }));
}

/** Opens the messaging app, filled in. The person sends it, so the app never learns whether it went. */
export async function composeText(numbers: string[], text: string): Promise<void> {
  if (!(await isAvailableAsync()))
    throw new Error('This device cannot send texts. Use Share as text instead.');
  await withSystemSheet(() => sendSMSAsync(numbers, text));
}
