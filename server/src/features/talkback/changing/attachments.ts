import { quoteOf } from '@crew/core/talkback/rules';
import { publish } from '../../../realtime/publish';
import type { Tx } from '../../../store/store';
import { publishUnread } from '../sending/message-notifications';
import { lockThread, type LockedThread } from '../thread/locked-thread';
import { toMessage, wordsColumn, type MessageRow } from '../thread/rows';

/** The messages that carried a deleted file stay, with their captions. Answers whether there were any. */
async function takeFromMessages(tx: Tx, thread: LockedThread, fileId: string): Promise<boolean> {
  const carriers = await tx.db.selectFrom('messages').selectAll().where('fileId', '=', fileId).execute();
  for (const carrier of carriers) {
    const detached = { fileId: null, file: null, words: wordsColumn(carrier.body) };
    const quote = JSON.stringify(quoteOf(toMessage({ ...carrier, ...detached })));
    await thread.change((eb) => eb('id', '=', carrier.id), detached);
    // Without a caption, a quote holds the file's name.
    if (carrier.body === '') await thread.change((eb) => eb('replyToId', '=', carrier.id), { quote });
  }
  return carriers.length > 0;
}

/** Has the thread's readers drop their copies of a deleted file. */
export function publishLostFile(tx: Tx, { audience: { readerRooms, subject } }: LockedThread): void {
  publish(tx, readerRooms, subject.showId ? { subject: 'files', ...subject } : { subject: 'threads' });
}

/** Takes a file out of every thread that has it, or could be getting it, except that of the day which keeps it. */
export async function detachFile(tx: Tx, fileId: string, keptOnShowId?: string): Promise<void> {
  const carrying = tx.db.selectFrom('messages').select('threadId').where('fileId', '=', fileId);
  const ofItsHome = tx.db
    .selectFrom('files')
    .innerJoin('threads', (join) =>
      join.on((eb) =>
        eb.or([
          eb('threads.showId', '=', eb.ref('files.showId')),
          eb('threads.id', '=', eb.ref('files.threadId')),
        ]),
      ),
    )
    .select('threads.id as threadId')
    .where('files.id', '=', fileId);
  for (const { threadId } of await carrying.union(ofItsHome).orderBy('threadId').execute()) {
    const thread = await lockThread(tx, threadId);
    if (keptOnShowId && thread.audience.subject.showId === keptOnShowId) continue;
    if (!(await takeFromMessages(tx, thread, fileId))) continue;
    await thread.publish('message');
    publishUnread(tx, threadId, thread.audience.memberIds);
  }
}

/**
 * Deletes the file that was uploaded with a message: its sender's, under the same client id. One that was
 * shared from Files, or has been given to the tour, stays. Answers with the key of the bytes, to be removed after the commit.
 */
export async function deleteOwnFile(
  tx: Tx,
  thread: LockedThread,
  { fileId, senderId, clientId }: MessageRow,
): Promise<string | undefined> {
  if (!fileId || !senderId || !clientId) return undefined;
  const own = { id: fileId, uploadedBy: senderId, clientId };
  const file = await tx.db
    .selectFrom('files')
    .select('storageKey')
    .where((eb) => eb.and({ ...own, ...thread.audience.fileHome }))
    .executeTakeFirst();
  if (!file) return undefined;
  await takeFromMessages(tx, thread, fileId);
  await tx.db.deleteFrom('files').where('id', '=', fileId).execute();
  publishLostFile(tx, thread);
  return file.storageKey;
}
