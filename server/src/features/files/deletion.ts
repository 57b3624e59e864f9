import { mayDeleteFile } from '@crew/core/files/rights';
import { forbidden } from '@crew/core/refusal';
import type { Actor } from '../../access/actor';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { publishToHome } from '../../realtime/publish';
import { removeBytes } from '../../store/file-bytes';
import { detachFile, publishLostFile } from '../talkback/changing/attachments';
import { lockThread } from '../talkback/thread/locked-thread';
import { readFile } from './queries';

export async function deleteFile({ store, folder }: Context, actor: Actor, id: string): Promise<void> {
  const deleted = await checkedWrite(store, actor, async (tx) => {
    const file = await readFile(tx.db, actor, id);
    if (!mayDeleteFile(actor, file)) {
      throw forbidden(
        file.tourId
          ? "Only a production manager can delete one of the tour's files"
          : 'Only whoever uploaded a file, or a production manager, can delete it',
      );
    }
    await detachFile(tx, id);
    await publishToHome(tx, actor.orgId, file, 'files');
    if (file.threadId) publishLostFile(tx, await lockThread(tx, file.threadId));
    return tx.db.deleteFrom('files').where('id', '=', id).returning('storageKey').executeTakeFirst();
  });
  if (deleted) await removeBytes(folder, deleted.storageKey);
}
