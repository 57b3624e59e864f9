import { saveAs } from '@/lib/subjects/files/save-as';

const LINK_LIFE_MS = 60_000;

export async function saveBytes(bytes: Uint8Array<ArrayBuffer>, name: string, type: string): Promise<void> {
  const address = URL.createObjectURL(new Blob([bytes], { type }));
  saveAs(address, name);
  setTimeout(() => URL.revokeObjectURL(address), LINK_LIFE_MS);
}
