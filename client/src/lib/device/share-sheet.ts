import { shareAsync } from 'expo-sharing';
import { withSystemSheet } from '@/lib/helpers/modal-turns';

/** Offers a file on this device to the system's share sheet. */
export function offerFile(
  uri: string,
  { name, mimeType }: { name: string; mimeType: string },
): Promise<void> {
  return withSystemSheet(() => shareAsync(uri, { mimeType, dialogTitle: name }));
}
