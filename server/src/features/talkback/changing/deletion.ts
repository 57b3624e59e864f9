import { forbidden } from '@crew/core/refusal';
import { mayDelete } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import type { Actor } from '../../../access/actor';
import { checkedWrite } from '../../../access/checked-write';
import type { Context } from '../../../context';
import { removeBytes } from '../../../store/file-bytes';
import type { Tx } from '../../../store/store';
import { publishOwed } from '../announcements/counts';
import { publishArrival, publishUnread } from '../sending/message-notifications';
import { lockMessage } from '../thread/lock-message';
import { lockThread, type LockedThread } from '../thread/locked-thread';
import { deleteOwnFile } from './attachments';
import { eraseMessage } from './erase';

export async function deleteMessage({ store, folder }: Context, actor: Actor, id: string): Promise<void> {
  const storageKey = await checkedWrite(store, actor, (tx) => withdraw(tx, actor, id));
  if (storageKey) await removeBytes(folder, storageKey);
}

/** Answers with the key of the file that went with the message, if one did. */
async function withdraw(tx: Tx, actor: Actor, id: string): Promise<string | undefined> {
  const { thread, message } = await lockMessage(tx, actor, id);
  if (!mayDelete(message, { id: actor.memberId, role: actor.role })) {
    throw forbidden(
      message.kind === 'system'
        ? 'An automatic post cannot be deleted'
        : 'You can delete only your own messages',
    );
  }
  if (message.deleted) return undefined;
  thread.requireWritable();
  await eraseMessage(tx, thread, id);
  const storageKey = await deleteOwnFile(tx, thread, message);
  await tellOfDeletion(tx, thread, message);
  return storageKey;
}

/** For an announcement that the server wrote and that no longer holds. It may have been deleted already. */
export async function withdrawAnnouncement(tx: Tx, threadId: string, id: string): Promise<void> {
  const thread = await lockThread(tx, threadId);
  await eraseMessage(tx, thread, id);
  await tellOfDeletion(tx, thread, { id, kind: 'announcement', body: '' });
}

async function tellOfDeletion(
  tx: Tx,
  thread: LockedThread,
  message: Pick<Message, 'id' | 'kind' | 'body'>,
): Promise<void> {
  await thread.publish('message');
  const { memberIds, confirmerIds, readerRooms: to } = thread.audience;
  tx.signal({ type: 'emit', to, event: 'withdrawn', payload: { threadId: thread.id, ids: [message.id] } });
  publishUnread(tx, thread.id, memberIds);
  publishArrival(tx, thread.audience, message);
  if (message.kind === 'announcement') publishOwed(tx, thread, confirmerIds);
}
