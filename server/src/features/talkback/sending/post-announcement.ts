import type { Message } from '@crew/core/talkback/schemas';
import type { Actor } from '../../../access/actor';
import type { Tx } from '../../../store/store';
import { listConfirmers } from '../announcements/addressees';
import { countsOf, publishOwed } from '../announcements/counts';
import { lockThread } from '../thread/locked-thread';
import { toMessage, wordsColumn } from '../thread/rows';

export interface PostAnnouncement {
  id: string;
  body: string;
  sender: Pick<Actor, 'memberId' | 'displayName'>;
}

/** Writes the announcement that follows an automatic post. It notifies nobody, since the two share one alert. */
export async function writePostAnnouncement(
  tx: Tx,
  threadId: string,
  { id, body, sender }: PostAnnouncement,
): Promise<Message> {
  const thread = await lockThread(tx, threadId);
  const row = thread.add({
    id,
    kind: 'announcement',
    senderId: sender.memberId,
    senderName: sender.displayName,
    body,
    words: wordsColumn(body),
    writtenAt: tx.now,
    ...countsOf((await listConfirmers(tx.db, threadId)).length, []),
  });
  await thread.publish('message');
  publishOwed(tx, thread, thread.audience.confirmerIds);
  return toMessage(row);
}
