import { mayDeleteFile } from '@crew/core/files/rights';
import { forbidden } from '@crew/core/refusal';
import type { Actor } from '../../access/actor';
import { requireShow } from '../../access/shows';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { publishToShow } from '../../realtime/publish';
import { detachFile } from '../talkback/attachments';
import { readFile } from './queries';
import { removeBytes } from './storage';

export async function deleteFile({ store, folder }: Context, actor: Actor, id: string): Promise<void> {
  const deleted = await checkedWrite(store, actor, async (tx) => {
    const file = await readFile(tx.db, actor, id);
    if (!mayDeleteFile(actor, file)) {
      throw forbidden('Only whoever uploaded a file, or a production manager, can delete it');
    }
    const show = await requireShow(tx.db, actor, { id: file.showId });
    await detachFile(tx, show.threadId, id);
    await publishToShow(tx, show, ['files']);
    return tx.db.deleteFrom('files').where('id', '=', id).returning('storageKey').executeTakeFirst();
  });
  if (deleted) await removeBytes(folder, deleted.storageKey);
}
