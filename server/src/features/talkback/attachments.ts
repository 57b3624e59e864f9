import type { Tx } from '../../store/store';
import { announceUnread } from './message-notifications';
import { wordsColumn } from './rows';
import { lockThread } from './threads';

/** The messages that carried a deleted file stay, with their captions. */
export async function detachFile(tx: Tx, threadId: string, fileId: string): Promise<void> {
  const thread = await lockThread(tx, threadId);
  const carriers = await tx.db
    .selectFrom('messages')
    .select(['id', 'body'])
    .where('fileId', '=', fileId)
    .execute();
  if (carriers.length === 0) return;
  for (const { id, body } of carriers) {
    await thread.change((eb) => eb('id', '=', id), { fileId: null, file: null, words: wordsColumn(body) });
  }
  await thread.publish('message');
  announceUnread(tx, threadId, thread.audience.memberIds);
}
