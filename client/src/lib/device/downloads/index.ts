import axios from 'axios';
import { NoAnswer, readAnswer } from '@/lib/sync/answer';
import { authHeaders, ensureOwnToken, heed } from '@/lib/sync/api';
import { Refusal } from '@crew/core/refusal';
import { saveBytes } from './save-bytes';

const TIMEOUT_MS = 60_000;

/** Fetches a file that the server makes on request. A browser saves it, and a phone opens its share sheet. */
export async function download(address: string, name: string, type: string): Promise<void> {
  await ensureOwnToken();
  const { status, headers, data } = await axios
    .get<ArrayBuffer>(address, {
      headers: authHeaders(),
      responseType: 'arraybuffer',
      timeout: TIMEOUT_MS,
      validateStatus: null,
    })
    .catch((cause: unknown) => Promise.reject(new NoAnswer(undefined, { cause })));
  const bytes = new Uint8Array(data);
  const body = status < 300 ? '' : new TextDecoder().decode(bytes);
  const answer = readAnswer('GET', { status, headers, body }, true);
  if (answer instanceof Refusal) throw heed(answer);
  await saveBytes(bytes, name, type);
}
