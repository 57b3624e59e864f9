// Who was sent which notification, and whether a device of theirs has said that it has it.
import { randomUUID } from 'node:crypto';
import type { TokenClaims } from '@crew/core/accounts/schemas';
import type { Refusal } from '@crew/core/refusal';
import type { Notification } from '@crew/core/talkback/notifications';
import { requireActor } from '../../access/actor';
import { readAudiences } from '../../access/threads';
import { publish } from '../../realtime/publish';
import { insertAll } from '../../store/insert-all';
import { orRefusal } from '../../store/shared-commit';
import type { Tx } from '../../store/store';
import { dropQueuedMail } from './mail-queue';

export type Sending = Notification & { sendingId: string };

/** Notes a notification as sent to these members. Any earlier one that it replaces no longer matters to them. */
export async function recordSending(
  tx: Tx,
  memberIds: string[],
  notification: Notification,
  mattersUntil: string,
): Promise<Sending> {
  const { id, kind, threadId, replacesId = id } = notification;
  const sending = { ...notification, sendingId: randomUUID() };
  const { sendingId } = sending;
  await tx.db
    .updateTable('deliveries')
    .set({ mattersUntil: tx.now })
    .where('memberId', 'in', memberIds)
    .where('mattersUntil', '>', tx.now)
    .where('notificationId', 'in', [id, replacesId])
    .execute();
  await tx.db
    .insertInto('sendings')
    .values({
      id: sendingId,
      notificationId: id,
      threadId,
      kind,
      notification: JSON.stringify(sending),
      sentAt: tx.now,
    })
    .execute();
  const rows = memberIds.map((memberId) => ({ sendingId, memberId, notificationId: id, mattersUntil }));
  await insertAll(tx.db, 'deliveries', rows).execute();
  return sending;
}

/** For a message that is erased, whose text its notifications and mail would otherwise keep. */
export async function forgetNotification(tx: Tx, id: string): Promise<void> {
  await dropQueuedMail(tx, id);
  await tx.db.deleteFrom('sendings').where('notificationId', '=', id).execute();
}

/** Files a notification's sendings under another id, so that who had it is still known once it is forgotten. */
export async function retireNotification(tx: Tx, id: string, retiredId: string): Promise<void> {
  const retired = { notificationId: retiredId };
  await tx.db.updateTable('sendings').set(retired).where('notificationId', '=', id).execute();
  await tx.db
    .updateTable('deliveries')
    .set({ ...retired, mattersUntil: tx.now })
    .where('notificationId', '=', id)
    .execute();
}

/** The members whose device has said that it has a notification. */
export async function listReceivers(tx: Tx, id: string): Promise<string[]> {
  const rows = await tx.db
    .selectFrom('deliveries')
    .select('memberId')
    .distinct()
    .where('notificationId', '=', id)
    .where('receivedAt', 'is not', null)
    .execute();
  return rows.map(({ memberId }) => memberId);
}

/** The production managers' lists of who was reached have changed. */
export async function publishReach(tx: Tx, sendingIds: string[]): Promise<void> {
  if (sendingIds.length === 0) return;
  const threads = await tx.db
    .selectFrom('sendings')
    .select('threadId')
    .distinct()
    .where('id', 'in', sendingIds)
    .where('kind', '!=', 'call-change')
    .execute();
  if (threads.length === 0) return;
  for (const { audience } of await readAudiences(
    tx,
    threads.map(({ threadId }) => threadId),
  )) {
    publish(tx, audience.managerRooms, { subject: 'reach', ...audience.subject });
  }
}

/** One device saying that it has some notifications. Each id is a notification's or a sending's. */
export interface Received {
  claims: TokenClaims;
  ids: string[];
}

/** Writes the acknowledgements that share a commit, and calls off their mail. Unknown ids are passed over. */
export async function markReceived(tx: Tx, all: Received[]): Promise<(void | Refusal)[]> {
  const { db } = tx;
  const changedIds = new Set<string>();

  async function mark({ claims, ids }: Received): Promise<void> {
    const { memberId } = await requireActor(db, claims, new Date(tx.now));
    if (ids.length === 0) return;
    const marked = await db
      .updateTable('deliveries')
      .set({ receivedAt: tx.now })
      .where('memberId', '=', memberId)
      .where((eb) => eb.or([eb('sendingId', 'in', ids), eb('notificationId', 'in', ids)]))
      .where('receivedAt', 'is', null)
      .returning('sendingId')
      .execute();
    if (marked.length === 0) return;
    const sendingIds = marked.map(({ sendingId }) => sendingId);
    await db
      .deleteFrom('queuedMail')
      .where('sendingId', 'in', sendingIds)
      .where('memberId', '=', memberId)
      .execute();
    for (const id of sendingIds) changedIds.add(id);
  }

  const results = [];
  for (const each of all) results.push(await orRefusal(() => mark(each)));
  await publishReach(tx, [...changedIds]);
  return results;
}
