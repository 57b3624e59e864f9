import { randomUUID } from 'node:crypto';
import type { Notification, NotificationKind } from '@crew/core/talkback/notifications';
import { insertAll } from '../../store/insert-all';
import type { Tx } from '../../store/store';

/** How long a mail is put off while one process sends it, and the shortest wait before it is tried again. */
export const MAIL_RETRY_SECONDS = 60;

const SUBJECTS: Partial<Record<NotificationKind, string>> = {
  announcement: 'Announcement',
  nudge: 'Please confirm',
  'time-change': 'Time change',
  'call-change': 'Call change',
};

/** Queues one mail for each of the members who has not turned mail off. */
export async function queueMail(
  tx: Tx,
  memberIds: string[],
  { id: notificationId, sendingId, kind, threadId, title, body }: Notification,
  dueAt: string,
): Promise<void> {
  if (memberIds.length === 0) return;
  const willing = await tx.db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('members.id as memberId')
    .where('members.id', 'in', memberIds)
    .where('members.status', '=', 'active')
    .where('users.mailWhenAway', '=', 1)
    .execute();
  if (willing.length === 0) return;
  const subject = `${SUBJECTS[kind] ?? body}: ${title}`;
  const mail = { notificationId, sendingId, threadId, subject, text: body, queuedAt: tx.now, dueAt };
  const rows = willing.map(({ memberId }) => ({ ...mail, id: randomUUID(), memberId }));
  await insertAll(tx.db, 'queuedMail', rows).execute();
}

export async function dropQueuedMail(tx: Tx, notificationId: string, memberIds?: string[]): Promise<void> {
  if (memberIds?.length === 0) return;
  const drop = tx.db.deleteFrom('queuedMail').where('notificationId', '=', notificationId);
  await (memberIds ? drop.where('memberId', 'in', memberIds) : drop).execute();
}
