import { Refusal } from '@crew/core/refusal';
import { MINUTE_MS } from '@crew/core/time/dates';
import axios from 'axios';
import { saveAs } from '@/lib/subjects/files/save-as';
import { NoAnswer, readAnswer } from './answer';
import { authHeaders, ensureOwnToken, heed } from './api';
import type { ShareFile } from './share-file.types';

export const shareFile: ShareFile = async (address, { name }) => {
  await ensureOwnToken();
  const { status, headers, data } = await axios
    .get<Blob>(address, {
      responseType: 'blob',
      headers: authHeaders(),
      timeout: MINUTE_MS,
      validateStatus: null,
    })
    .catch((cause: unknown) => Promise.reject(new NoAnswer(undefined, { cause })));
  const answer = readAnswer('GET', { status, headers, body: status < 300 ? '' : await data.text() }, true);
  if (answer instanceof Refusal) throw heed(answer);
  await saveAs(data, name);
};
