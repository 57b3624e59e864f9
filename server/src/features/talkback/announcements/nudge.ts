import { notFound, Refusal } from '@crew/core/refusal';
import { NUDGE_SECONDS, type Contact, type Nudge } from '@crew/core/talkback/schemas';
import { later } from '@crew/core/time/instants';
import type { Actor } from '../../../access/actor';
import { checkedWrite } from '../../../access/checked-write';
import type { Context, NotifyChannels } from '../../../context';
import type { Tx } from '../../../store/store';
import { notify } from '../../notifications/notify';
import { mailTextOf, notificationOf } from '../sending/message-notifications';
import { lockMessage } from '../thread/lock-message';
import { toMessage } from '../thread/rows';
import { listConfirmations, requireAnnouncement } from './counts';

async function notifyOwing(
  tx: Tx,
  channels: NotifyChannels,
  actor: Actor,
  id: string,
): Promise<Record<'notified' | 'away', Contact[]>> {
  const { thread, message: row } = await lockMessage(tx, actor, id);
  if (row.deleted) throw notFound('message');
  requireAnnouncement(row);
  thread.requireWritable();
  if (row.nudgedAt && later(row.nudgedAt, { seconds: NUDGE_SECONDS }) > tx.now) {
    throw new Refusal(429, 'They were nudged less than a minute ago. Wait before nudging again');
  }
  await tx.db.updateTable('messages').set({ nudgedAt: tx.now }).where('id', '=', id).execute();

  const owing = (await listConfirmations(tx.db, thread.id, id)).filter(
    ({ memberId, confirmedAt }) => !confirmedAt && memberId !== actor.memberId,
  );
  const notified = owing.filter(({ memberId }) => channels.presence.isConnected(memberId));
  const message = toMessage(row);
  await notify(
    tx,
    channels,
    owing.map(({ memberId }) => memberId),
    [{ notification: notificationOf('nudge', thread.audience, message), mailText: mailTextOf(message) }],
  );
  return { notified, away: owing.filter((person) => !notified.includes(person)) };
}

/** Someone counts as mailed only once the mail server has taken their mail. */
export async function nudge(context: Context, actor: Actor, id: string): Promise<Nudge> {
  const { notified, away } = await checkedWrite(context.store, actor, (tx) =>
    notifyOwing(tx, context, actor, id),
  );
  const progress = await context.mailSender.sendAtOnce(
    id,
    away.map(({ memberId }) => memberId),
  );
  return {
    notified,
    mailed: away.filter(({ memberId }) => progress.get(memberId) === 'taken'),
    stillMailing: away.filter(({ memberId }) => progress.get(memberId) === 'sending'),
    unreachable: away.filter(({ memberId }) => !progress.has(memberId)),
  };
}
