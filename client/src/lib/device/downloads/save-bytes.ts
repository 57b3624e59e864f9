import { shareAsync } from 'expo-sharing';
import { accountScope } from '@/lib/device/storage';
import { placeForCopy } from '@/lib/subjects/files/copy-store';

/** Kept with the account's downloads, so that it leaves the phone with them. */
export async function saveBytes(bytes: Uint8Array<ArrayBuffer>, name: string, type: string): Promise<void> {
  const file = placeForCopy(accountScope(), { id: 'made', name });
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
