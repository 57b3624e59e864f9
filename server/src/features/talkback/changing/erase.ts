import type { Quote } from '@crew/core/talkback/schemas';
import type { Tx } from '../../../store/store';
import { forgetNotification } from '../../notifications/deliveries';
import type { LockedThread } from '../thread/locked-thread';

const ERASED = {
  deleted: 1,
  body: '',
  words: '',
  fileId: null,
  file: null,
  quote: null,
  mentions: null,
  pinnedBy: null,
  pinnedAt: null,
  addressees: null,
  answers: null,
  answerCounts: null,
  confirmedCount: null,
  assignedCount: null,
} as const;

/** Removes a message's text from wherever it is kept. Its replies move to `successor`, if there is one. */
export async function eraseMessage(
  tx: Tx,
  thread: LockedThread,
  id: string,
  successor?: { id: string; quote: Quote },
): Promise<void> {
  await thread.change((eb) => eb('id', '=', id), ERASED);
  await thread.change(
    (eb) => eb('replyToId', '=', id),
    successor ? { replyToId: successor.id, quote: JSON.stringify(successor.quote) } : { quote: null },
  );
  await tx.db.deleteFrom('confirmations').where('messageId', '=', id).execute();
  await forgetNotification(tx, id);
}
