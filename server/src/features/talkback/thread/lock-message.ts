import { notFound } from '@crew/core/refusal';
import type { Actor } from '../../../access/actor';
import type { Tx } from '../../../store/store';
import { lockThread, type LockedThread } from './locked-thread';
import { findMessage, type VisibleMessage } from './reads';

/** The message, deleted or not, as it stands once its thread is locked. */
export async function lockMessage(
  tx: Tx,
  actor: Actor,
  id: string,
): Promise<{ thread: LockedThread; message: VisibleMessage }> {
  const unlocked = await findMessage(tx.db, actor, id);
  const thread = unlocked && (await lockThread(tx, unlocked.threadId));
  const message = thread && (await findMessage(tx.db, actor, id));
  if (!thread || !message) throw notFound('message');
  return { thread, message };
}
