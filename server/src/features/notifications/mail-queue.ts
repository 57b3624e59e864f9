import { randomUUID } from 'node:crypto';
import { isTemporary, Refusal } from '@crew/core/refusal';
import type { Notification, NotificationKind } from '@crew/core/talkback/notifications';
import { later } from '@crew/core/time/instants';
import type { Selectable } from 'kysely';
import { isVisibleTo } from '../../access/shows';
import type { Context } from '../../context';
import { ORGANISATION_MAIL, type Mail } from '../../mail/mailer';
import type { Tx } from '../../store/store';
import type { Tables } from '../../store/tables';

export const MAIL_CHECK_SECONDS = 2;
export const MAIL_RETRY_SECONDS = 60;
/** Mail that could not be sent for this long is no longer news. */
const MAIL_KEPT_HOURS = 48;
const MAIL_PER_ROUND = 100;

type QueuedMail = Selectable<Tables['queuedMail']>;

const SUBJECTS: Partial<Record<NotificationKind, string>> = {
  announcement: 'Announcement',
  nudge: 'Please confirm',
  'time-change': 'Time change',
  'call-change': 'Call change',
};

/** Queues one mail for each of the members who has not turned mail off, and answers with them. */
export async function queueMail(
  tx: Tx,
  memberIds: string[],
  { id: notificationId, kind, showId, title, body }: Notification,
  dueAt: string,
): Promise<string[]> {
  if (memberIds.length === 0) return [];
  const willing = await tx.db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('members.id as memberId')
    .where('members.id', 'in', memberIds)
    .where('members.status', '=', 'active')
    .where('users.mailWhenAway', '=', 1)
    .execute();
  if (willing.length === 0) return [];
  const subject = `${SUBJECTS[kind] ?? body}: ${title}`;
  const mail = { notificationId, showId, subject, text: body, queuedAt: tx.now, dueAt };
  await tx.db
    .insertInto('queuedMail')
    .values(willing.map(({ memberId }) => ({ ...mail, id: randomUUID(), memberId })))
    .execute();
  return willing.map(({ memberId }) => memberId);
}

export async function dropQueuedMail(tx: Tx, notificationId: string, memberIds?: string[]): Promise<void> {
  if (memberIds?.length === 0) return;
  const drop = tx.db.deleteFrom('queuedMail').where('notificationId', '=', notificationId);
  await (memberIds ? drop.where('memberId', 'in', memberIds) : drop).execute();
}

/** Mail leaves the queue only once the mail server has taken it, so a crash may repeat one but loses none. */
export async function sendDueMail(context: Context): Promise<void> {
  const { db } = context.store;
  const due = await db
    .selectFrom('queuedMail')
    .selectAll()
    .where('dueAt', '<=', context.now().toISOString())
    .orderBy('dueAt')
    .limit(MAIL_PER_ROUND)
    .execute();
  for (const queued of due) {
    if (!(await claim(context, queued))) continue;
    try {
      await deliver(context, queued);
    } catch (error) {
      // One organisation at its daily limit must not hold up the others.
      if (error instanceof Refusal && error.status === 429) continue;
      if (isTemporary(error)) return;
    }
    await db.deleteFrom('queuedMail').where('id', '=', queued.id).execute();
  }
}

/** Putting it off keeps other processes from sending it too, and is the retry if this attempt fails. */
async function claim({ store, now }: Context, { id, dueAt }: QueuedMail): Promise<boolean> {
  const { numUpdatedRows } = await store.db
    .updateTable('queuedMail')
    .set({ dueAt: later(now(), { seconds: MAIL_RETRY_SECONDS }) })
    .where('id', '=', id)
    .where('dueAt', '=', dueAt)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Sends nothing to someone who has since lost the show or turned mail off. */
async function deliver(context: Context, queued: QueuedMail): Promise<void> {
  const { store, limiter, mailer, now } = context;
  if (later(queued.queuedAt, { hours: MAIL_KEPT_HOURS }) < now().toISOString()) return;
  const member = await store.db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id as userId', 'users.email', 'members.orgId', 'members.role', 'members.displayName'])
    .where('members.id', '=', queued.memberId)
    .where('members.status', '=', 'active')
    .where('users.mailWhenAway', '=', 1)
    .executeTakeFirst();
  if (!member) return;
  const show = await store.db
    .selectFrom('shows')
    .select('id')
    .where('id', '=', queued.showId)
    .where(isVisibleTo({ ...member, memberId: queued.memberId }))
    .executeTakeFirst();
  if (!show) return;
  await limiter.take(ORGANISATION_MAIL, member.orgId);
  await mailer
    .send(compose(queued, member.email, context.settings.publicUrl))
    .catch(async (error: unknown) => {
      await limiter.refund(ORGANISATION_MAIL, member.orgId);
      throw error;
    });
}

function compose({ subject, text, showId }: QueuedMail, to: string, publicUrl?: string): Mail {
  const link = publicUrl ? `Open the show: ${publicUrl}/shows/${showId}/talkback\n` : '';
  const footer = `${link}You got this because Crew Manager was not open on any of your devices. You can turn these off in its Settings.`;
  return { to, subject, text: `${text}\n\n${footer}` };
}
